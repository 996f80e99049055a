import { limits, linesOf, type Order } from '@burger/domain';
import { pricedLineSchema } from '@burger/domain/schemas';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { AppDialog } from '../../../components/AppDialog';
import { PillButton } from '../../../components/PillButton';
import { Text } from '../../../components/Text';
import { useI18n } from '../../../locales';
import { useMe } from '../../../queries/me';
import { useAppDispatch, useAppSelector } from '../../../store';
import { linesAdded, linesReplaced } from '../../../store/cart';

/** The cart prices the lines at today's menu, and flags those that cannot be had. */
export function ReorderButton({ order, small }: { order: Order; small?: boolean }): ReactNode {
  const { t } = useI18n();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const linesInCart = useAppSelector((state) => state.cart.lines.length);
  const [asking, setAsking] = useState(false);
  const lines = linesOf(order, useMe().id);
  if (lines.length === 0) return null;

  function fillCart(action: typeof linesAdded | typeof linesReplaced): void {
    setAsking(false);
    dispatch(action(lines.map((line) => pricedLineSchema.parse(line))));
    navigation.navigate('Cart');
  }

  const choices = (
    <>
      <PillButton
        small
        variant="secondary"
        label={t('orders.reorder.replace')}
        onPress={() => fillCart(linesReplaced)}
      />
      {linesInCart + lines.length <= limits.cartLines && (
        <PillButton small label={t('orders.reorder.add')} onPress={() => fillCart(linesAdded)} />
      )}
    </>
  );
  return (
    <>
      <PillButton
        small={small}
        icon="repeat"
        label={t('orders.reorder.action')}
        onPress={() => (linesInCart > 0 ? setAsking(true) : fillCart(linesReplaced))}
      />
      <AppDialog
        visible={asking}
        title={t('orders.reorder.title')}
        actions={choices}
        onDismiss={() => setAsking(false)}
      >
        <Text>{t('orders.reorder.question')}</Text>
      </AppDialog>
    </>
  );
}

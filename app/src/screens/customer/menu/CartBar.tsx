import { sum } from '@burger/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { PillButton } from '../../../components/PillButton';
import { useI18n } from '../../../locales';
import { useCartQuote } from '../../../queries/cart';
import { useAppSelector } from '../../../store';

const ROOM_FOR_ICON = 360;

export function CartBar(): ReactNode {
  const { t, money } = useI18n();
  const navigation = useNavigation();
  const count = useAppSelector(({ cart }) => sum(cart.lines.map(({ qty }) => qty)));
  const quote = useCartQuote()?.quote;
  const roomy = useWindowDimensions().width >= ROOM_FOR_ICON;
  return (
    <PillButton
      icon={roomy ? 'shopping-outline' : undefined}
      label={`${t('menu.viewCart')} · ${t('common.items', { count })}`}
      trailing={quote && money(quote.total)}
      onPress={() => navigation.navigate('Cart')}
    />
  );
}

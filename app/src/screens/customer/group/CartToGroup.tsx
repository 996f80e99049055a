import type { GroupOrder } from '@burger/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ErrorBanner } from '../../../components/Banner';
import { PillButton } from '../../../components/PillButton';
import { Column } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useI18n } from '../../../locales';
import { useCartQuote } from '../../../queries/cart';
import { useOnline } from '../../../queries/connection';
import { useAddCartToGroup } from '../../../queries/groups';
import { useAppDispatch } from '../../../store';
import { cartCleared } from '../../../store/cart';

/** Moves the cart into this group, or into a new one. The cart is emptied only once the group has it. */
export function CartToGroup({ group }: { group?: GroupOrder }): ReactNode {
  const { t } = useI18n();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const online = useOnline();
  const cart = useCartQuote()?.cart;
  const add = useAddCartToGroup();

  function showGroup({ id }: GroupOrder): void {
    navigation.reset({ index: 1, routes: [{ name: 'Tabs' }, { name: 'Group', params: { groupId: id } }] });
    dispatch(cartCleared());
  }
  return (
    <Column gap="sm">
      <ErrorBanner error={add.error} />
      <PillButton
        variant={group ? 'primary' : 'secondary'}
        icon="account-group-outline"
        label={t(group ? 'groups.addCart' : 'groups.start')}
        disabled={!online}
        loading={add.isPending}
        onPress={() => cart && add.mutateAsync({ cart, group }).then(showGroup, () => {})}
      />
      {!group && (
        <Text variant="caption" color="muted" align="center">
          {t('groups.startHelp')}
        </Text>
      )}
    </Column>
  );
}

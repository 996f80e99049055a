import { space } from '@burger/theme';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { SettingsButton } from '../../../components/SettingsButton';
import { ShowMore } from '../../../components/ShowMore';
import { useBrowseMenu } from '../../../components/useBrowseMenu';
import { useI18n } from '../../../locales';
import { useOrders } from '../../../queries/orders';

import { OrderCard } from './OrderCard';

export function OrdersScreen(): ReactNode {
  const { t } = useI18n();
  const navigation = useNavigation();
  const history = useOrders();
  const browse = useBrowseMenu();
  return (
    <Screen title={t('common.screens.Orders')} actions={<SettingsButton />} scroll={false}>
      <QueryState query={history}>
        {(orders) => (
          <FlatList
            data={orders}
            renderItem={({ item }) => <OrderCard order={item} />}
            contentContainerStyle={styles.list}
            keyboardShouldPersistTaps="handled"
            ListEmptyComponent={
              <EmptyState
                icon="receipt-text-outline"
                title={t('orders.empty')}
                message={t('orders.emptyHelp')}
                action={browse}
              />
            }
            ListHeaderComponent={
              <ListRow
                icon="account-multiple-plus-outline"
                label={t('common.screens.JoinGroup')}
                onPress={() => navigation.navigate('JoinGroup', {})}
              />
            }
            ListFooterComponent={<ShowMore query={history} label={t('common.showMore')} />}
          />
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: space.md, padding: space.page, paddingTop: space.sm },
});

import { activeStatuses, type Order } from '@burger/domain';
import { space } from '@burger/theme';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Banner, ErrorBanner } from '../../../components/Banner';
import { EmptyState } from '../../../components/EmptyState';
import { FilterPills } from '../../../components/FilterPills';
import { IconButton } from '../../../components/IconButton';
import { PillButton } from '../../../components/PillButton';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { SearchField } from '../../../components/SearchField';
import { Row } from '../../../components/Stack';
import { Steady } from '../../../components/Steady';
import { useI18n } from '../../../locales';
import { useBranch } from '../../../queries/branch';
import { useEditBranch } from '../../../queries/editor';
import { useQueue } from '../../../queries/staff';
import { useIsWide } from '../useIsWide';
import { findOrders } from './findOrders';
import { TicketBoard } from './TicketBoard';

const filters = ['all', ...activeStatuses] as const;
type Filter = (typeof filters)[number];

function FilteredQueue({ orders }: { orders: Order[] }): ReactNode {
  const { t } = useI18n();
  const [filter, setFilter] = useState<Filter>('all');
  const [search, setSearch] = useState<string>();

  const under = (value: Filter): Order[] =>
    orders.filter(({ status }) => value === 'all' || status === value);
  const options = filters.map((value) => ({
    value,
    label: `${t(value === 'all' ? 'common.all' : `common.status.${value}`)} (${under(value).length})`,
  }));
  const shown = search === undefined ? under(filter) : findOrders(orders, search);
  function showAll(): void {
    setFilter('all');
    setSearch(undefined);
  }
  return (
    <>
      {search === undefined ? (
        <Row>
          <IconButton
            icon="magnify"
            fill="surface"
            label={t('staff.queue.find')}
            onPress={() => setSearch('')}
          />
          <View style={styles.fill}>
            <FilterPills
              label={t('staff.queue.filter')}
              options={options}
              value={filter}
              onChange={setFilter}
            />
          </View>
        </Row>
      ) : (
        <Row>
          <IconButton icon="arrow-left" label={t('staff.queue.endSearch')} onPress={showAll} />
          <SearchField
            autoFocus
            label={t('staff.queue.findBy')}
            value={search}
            onChangeText={setSearch}
            style={styles.fill}
          />
        </Row>
      )}
      {shown.length > 0 ? (
        <Steady orders={orders} style={styles.fill}>
          <TicketBoard orders={shown} inLanes={search === undefined && filter === 'all'} />
        </Steady>
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.grows}>
          <EmptyState
            icon="chef-hat"
            title={t(search ? 'staff.past.noMatch' : 'staff.queue.noneHere')}
            message={search ? t('staff.queue.noMatchHelp') : undefined}
            action={{ label: t('staff.queue.showAll'), onPress: showAll }}
          />
        </ScrollView>
      )}
    </>
  );
}

function PausedBanner({ isSetUp }: { isSetUp: boolean }): ReactNode {
  const { t, errorText } = useI18n();
  const navigation = useNavigation();
  if (isSetUp) return <Banner tone="warning" icon="pause" message={t('staff.queue.paused')} />;
  const onPress = (): void => navigation.navigate('Board', { screen: 'Branch' });
  return (
    <Banner
      tone="warning"
      message={errorText('branch_not_set_up')}
      action={{ label: t('common.screens.Branch'), onPress }}
    />
  );
}

export function QueueScreen(): ReactNode {
  const { t, time } = useI18n();
  const queue = useQueue();
  const branch = useBranch().data;
  const pause = useEditBranch();
  const compact = !useIsWide();
  const paused = branch?.isPaused ?? false;
  const toggle = {
    icon: paused ? 'play' : 'pause',
    label: t(paused ? 'staff.queue.resume' : 'staff.queue.pause'),
    onPress: () => pause.mutate({ isPaused: !paused }),
  } as const;
  const pauseButton = compact ? (
    <IconButton {...toggle} fill={paused ? 'primary' : 'surface'} disabled={pause.isPending} />
  ) : (
    <PillButton {...toggle} small variant={paused ? 'primary' : 'secondary'} loading={pause.isPending} />
  );
  return (
    <Screen
      wide
      scroll={false}
      title={t('common.screens.Queue')}
      actions={pauseButton}
      contentStyle={styles.content}
    >
      <ErrorBanner error={pause.error} />
      {branch?.isPaused && <PausedBanner isSetUp={branch.isSetUp} />}
      {branch && !branch.isOpen && !paused && (
        <Banner message={t('staff.queue.closed', { time: time(branch.nextOpensAt) })} />
      )}
      <QueryState query={queue}>
        {(orders) =>
          orders.length > 0 ? (
            <FilteredQueue orders={orders} />
          ) : (
            <EmptyState icon="chef-hat" title={t('staff.queue.empty')} message={t('staff.queue.emptyHelp')} />
          )
        }
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, paddingHorizontal: space.page, paddingTop: space.xs },
  fill: { flex: 1 },
  grows: { flexGrow: 1 },
});

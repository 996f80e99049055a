import { activeStatuses, type Order } from '@burger/domain';
import { useState, type ReactNode } from 'react';
import { Banner, ErrorBanner } from '../../../components/Banner';
import { EmptyState } from '../../../components/EmptyState';
import { FilterPills } from '../../../components/FilterPills';
import { PillButton } from '../../../components/PillButton';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { useI18n } from '../../../locales';
import { useBranch } from '../../../queries/branch';
import { usePauseOrdering, useQueue } from '../../../queries/staff';
import { TicketBoard } from './TicketBoard';

const filters = ['all', ...activeStatuses] as const;
type Filter = (typeof filters)[number];

function FilteredQueue({ orders }: { orders: Order[] }): ReactNode {
  const { t } = useI18n();
  const [filter, setFilter] = useState<Filter>('all');
  const under = (value: Filter): Order[] =>
    orders.filter(({ status }) => value === 'all' || status === value);
  const options = filters.map((value) => ({
    value,
    label: `${t(value === 'all' ? 'common.all' : `common.status.${value}`)} (${under(value).length})`,
  }));
  const shown = under(filter);
  if (orders.length === 0) {
    return <EmptyState icon="chef-hat" title={t('staff.queue.empty')} message={t('staff.queue.emptyHelp')} />;
  }
  return (
    <>
      <FilterPills label={t('staff.queue.filter')} options={options} value={filter} onChange={setFilter} />
      {shown.length > 0 ? (
        <TicketBoard orders={shown} inLanes={filter === 'all'} />
      ) : (
        <EmptyState
          icon="chef-hat"
          title={t('staff.queue.noneHere')}
          action={{ label: t('staff.queue.showAll'), onPress: () => setFilter('all') }}
        />
      )}
    </>
  );
}

export function QueueScreen(): ReactNode {
  const { t, time } = useI18n();
  const queue = useQueue();
  const branch = useBranch().data;
  const pause = usePauseOrdering();
  const paused = branch?.isPaused ?? false;
  const pauseButton = (
    <PillButton
      small
      variant={paused ? 'primary' : 'secondary'}
      icon={paused ? 'play' : 'pause'}
      label={t(paused ? 'staff.queue.resume' : 'staff.queue.pause')}
      loading={pause.isPending}
      onPress={() => pause.mutate(!paused)}
    />
  );
  return (
    <Screen wide title={t('common.screens.Queue')} actions={pauseButton}>
      <ErrorBanner error={pause.error} />
      {paused && <Banner tone="warning" icon="pause" message={t('staff.queue.paused')} />}
      {branch && !branch.isOpen && !paused && (
        <Banner message={t('staff.queue.closed', { time: time(branch.nextOpensAt) })} />
      )}
      <QueryState query={queue}>{(orders) => <FilteredQueue orders={orders} />}</QueryState>
    </Screen>
  );
}

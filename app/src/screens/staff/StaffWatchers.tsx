import type { Order } from '@burger/domain';
import type { ReactNode } from 'react';
import { AlertStrip } from '../../components/AlertStrip';
import { useScreenKeptAwake } from '../../device/keepAwake';
import { useI18n } from '../../locales';
import { useSocketEvent } from '../../queries/socket';
import { useLiveBoard } from '../../queries/staff';
import { LostServerBar, useServerLost } from './alerts/LostServerBar';
import { useAlarm } from './alerts/useAlarm';
import { useCalledOffOrders } from './alerts/useCalledOffOrders';
import { useNewOrderCount } from './alerts/useNewOrderCount';

/** One strip for each kind, however many orders it names, so that a bad night cannot push the board off the screen. */
function CalledOff({ orders, dismiss }: { orders: Order[]; dismiss: (seen: Order[]) => void }): ReactNode {
  const { t } = useI18n();
  return (['cancelled', 'rejected'] as const).map((status) => {
    const named = orders.filter((order) => order.status === status);
    if (named.length === 0) return null;
    const numbers = named.map(({ number }) => number).sort((first, second) => first - second);
    return (
      <AlertStrip
        key={status}
        tone="danger"
        message={t(`staff.alerts.${status}.${named.length === 1 ? 'single' : 'several'}`, {
          numbers: numbers.join(t('staff.listSeparator')),
        })}
        action={{ label: t('staff.alerts.seen'), onPress: () => dismiss(named) }}
      />
    );
  });
}

/** Mounted above every staff screen: the place for what must run, or show, whichever screen is open. */
export function StaffWatchers(): ReactNode {
  const { t } = useI18n();
  useScreenKeptAwake();
  useLiveBoard();
  const lost = useServerLost();
  const alarm = useAlarm(useNewOrderCount(), lost);
  const calledOff = useCalledOffOrders(alarm.ring);
  useSocketEvent('chat:message', ({ fromStaff }) => {
    if (!fromStaff) alarm.ring();
  });
  return (
    <>
      {lost && <LostServerBar />}
      {alarm.blocked && (
        <AlertStrip
          tone="warning"
          icon="volume-off"
          message={t('staff.alerts.soundBlocked')}
          action={{ label: t('staff.alerts.turnOnSound'), onPress: alarm.ring }}
        />
      )}
      <CalledOff {...calledOff} />
    </>
  );
}

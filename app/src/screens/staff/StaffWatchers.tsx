import { space } from '@burger/theme';
import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { useI18n } from '../../locales';
import { useLiveBoard } from '../../queries/staff';
import { LostServerBar, useServerLost } from './alerts/LostServerBar';
import { useAlarm } from './alerts/useAlarm';
import { useCalledOffOrders } from './alerts/useCalledOffOrders';
import { useNewOrderCount } from './alerts/useNewOrderCount';

/** Mounted above every staff screen: the place for what must run, or show, whichever screen is open. */
export function StaffWatchers(): ReactNode {
  const { t } = useI18n();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useLiveBoard();
  const lost = useServerLost();
  const alarm = useAlarm(useNewOrderCount(), lost);
  const calledOff = useCalledOffOrders(alarm.ring);
  return (
    <>
      {lost && <LostServerBar />}
      {alarm.blocked && (
        <Banner
          tone="warning"
          icon="volume-off"
          message={t('staff.alerts.soundBlocked')}
          action={{ label: t('staff.alerts.turnOnSound'), onPress: alarm.ring }}
          style={styles.banner}
        />
      )}
      {calledOff.orders.map(({ id, number, status }) => (
        <Banner
          key={id}
          tone="danger"
          message={t(status === 'cancelled' ? 'staff.alerts.cancelled' : 'staff.alerts.unanswered', {
            number,
          })}
          action={{ label: t('staff.alerts.seen'), onPress: () => calledOff.dismiss(id) }}
          style={styles.banner}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ banner: { borderRadius: 0, paddingHorizontal: space.page } });

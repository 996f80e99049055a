import { allowedMoves, nextStatus, type Order, type OrderStatus } from '@burger/domain';
import { space } from '@burger/theme';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ErrorBanner } from '../../../components/Banner';
import { PillButton } from '../../../components/PillButton';
import { Row } from '../../../components/Stack';
import { useI18n } from '../../../locales';
import type { TextKey } from '../../../locales/translator';
import { AcceptDialog } from './AcceptDialog';
import { CallOffDialog } from './CallOffDialog';
import { useStaffMove } from './useStaffMove';

const steps: Partial<Record<OrderStatus, TextKey>> = {
  accepted: 'staff.steps.accept',
  preparing: 'staff.steps.prepare',
  ready: 'staff.steps.ready',
  out_for_delivery: 'staff.steps.sendOut',
};

/** One button for the next step, and a quieter one for the way out. */
export function TicketActions({ order }: { order: Order }): ReactNode {
  const { t } = useI18n();
  const [asking, setAsking] = useState<'accepted' | 'rejected' | 'cancelled'>();
  const move = useStaffMove(order);
  const next = nextStatus(order);
  if (!next) return null;

  const exit = allowedMoves(order, 'staff').includes('rejected') ? 'rejected' : 'cancelled';
  const lastStep = order.fulfilment === 'delivery' ? 'staff.steps.delivered' : 'staff.steps.handOver';
  const close = (): void => setAsking(undefined);
  return (
    <>
      <ErrorBanner error={move.error} />
      <Row wrap gap="xs">
        <PillButton
          label={t(steps[next] ?? lastStep)}
          loading={move.pending}
          onPress={() => (next === 'accepted' ? setAsking(next) : move.send({ status: next }))}
          style={styles.next}
        />
        <PillButton
          small
          variant="text"
          label={t(`staff.callOff.${exit}.short`)}
          onPress={() => setAsking(exit)}
          style={styles.exit}
        />
      </Row>
      {asking === 'accepted' && <AcceptDialog order={order} onClose={close} />}
      {asking && asking !== 'accepted' && <CallOffDialog order={order} status={asking} onClose={close} />}
    </>
  );
}

const styles = StyleSheet.create({
  next: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.md },
  exit: { paddingHorizontal: space.sm },
});

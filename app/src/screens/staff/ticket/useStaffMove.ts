import { orderStatuses, type Order, type StatusChange } from '@burger/domain';
import { ApiError } from '../../../api/errors';
import { showToast } from '../../../components/toast';
import { useI18n } from '../../../locales';
import { useMoveOrder } from '../../../queries/orders';

type StaffMove = { send: (change: StatusChange) => void; pending: boolean; error: ApiError | null };

/** Moves an order. A conflict is told in a toast, because the ticket that asked has moved or gone by then. */
export function useStaffMove({ id, number }: Order, onDone?: () => void): StaffMove {
  const { t } = useI18n();
  const move = useMoveOrder();

  function explain(error: unknown): void {
    if (!(error instanceof ApiError) || error.code !== 'status_conflict') return;
    const current = orderStatuses.find((status) => status === error.details.status);
    const status = current ? t(`common.status.${current}`) : '';
    showToast({ kind: 'error', message: t('staff.ticket.conflict', { number, status }) });
    onDone?.();
  }

  function send(change: StatusChange): void {
    move.mutateAsync({ id, ...change }).then(() => onDone?.(), explain);
  }

  return { send, pending: move.isPending, error: move.error?.code === 'status_conflict' ? null : move.error };
}

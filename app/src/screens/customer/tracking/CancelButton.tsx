import { refundableAmount, sum, type Order } from '@burger/domain';
import { useState, type ReactNode } from 'react';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { PillButton } from '../../../components/PillButton';
import { showToast } from '../../../components/toast';
import { useI18n } from '../../../locales';
import { useMoveOrder } from '../../../queries/orders';

export function CancelButton({ order }: { order: Order }): ReactNode {
  const { t, money, errorText } = useI18n();
  const [asking, setAsking] = useState(false);
  const move = useMoveOrder();
  const paid = sum(order.payments.map(refundableAmount));

  const ownMoney = paid > 0 ? t('orders.cancel.refund', { amount: money(paid) }) : t('orders.cancel.free');

  // A toast, since this button and its dialog are gone if the kitchen accepted first.
  const cancel = (): void =>
    void move
      .mutateAsync({ id: order.id, status: 'cancelled' })
      .catch((error: unknown) =>
        showToast({ kind: 'error', title: t('orders.cancel.failed'), message: errorText(error) }),
      )
      .finally(() => setAsking(false));

  return (
    <>
      <PillButton variant="danger" label={t('orders.cancel.action')} onPress={() => setAsking(true)} />
      <ConfirmDialog
        danger
        visible={asking}
        title={t('orders.cancel.title')}
        message={order.groupId ? t('groups.refunds.cancel') : ownMoney}
        confirmLabel={t('orders.cancel.confirm')}
        cancelLabel={t('orders.cancel.keep')}
        loading={move.isPending}
        onConfirm={cancel}
        onDismiss={() => setAsking(false)}
      />
    </>
  );
}

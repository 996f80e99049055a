import {
  canRefundToOriginal,
  isCardMethod,
  refundableAmount,
  sum,
  type Order,
  type RefundTarget,
} from '@burger/domain';
import { reasonSchema } from '@burger/domain/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { FilterPills } from '../../../components/FilterPills';
import { FormField } from '../../../components/FormField';
import { useI18n } from '../../../locales';
import { usualReasons } from '../../../locales/reasonText';
import { RefundTargets } from '../refunds/RefundTargets';
import { StockSwitches } from './SoldOut';
import { useStaffMove } from './useStaffMove';

const formSchema = z.object({ reason: reasonSchema.min(1, 'reason_required') });

type Props = { order: Order; status: 'rejected' | 'cancelled'; onClose: () => void };

export function CallOffDialog({ order, status, onClose }: Props): ReactNode {
  const { t, money } = useI18n();
  const move = useStaffMove(order, onClose);
  const [refundTo, setRefundTo] = useState<RefundTarget>('balance');
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { reason: '' },
  });
  const reason = useWatch({ control, name: 'reason' });
  const reasons = usualReasons[status].map((key) => t(`staff.reasons.${key}`));
  const owed = sum(order.payments.map(refundableAmount));
  const card = order.payments.find(
    (payment) => isCardMethod(payment.method) && refundableAmount(payment) > 0,
  );
  const submit = handleSubmit((form) => move.send({ status, rejectReason: form.reason, refundTo }));

  return (
    <ConfirmDialog
      danger
      title={t(`staff.callOff.${status}.title`, { number: order.number })}
      message={
        owed
          ? t(`staff.callOff.${order.groupId ? 'shares' : 'refunds'}.${refundTo}`, { amount: money(owed) })
          : t('staff.callOff.unpaid')
      }
      confirmLabel={t(`staff.callOff.${status}.confirm`)}
      cancelLabel={t('staff.callOff.keep')}
      loading={move.pending}
      error={move.error}
      onConfirm={() => void submit()}
      onDismiss={onClose}
    >
      <FilterPills
        wrap
        label={t('staff.callOff.usual')}
        options={reasons.map((value) => ({ value, label: value }))}
        value={reason}
        onChange={(value) => setValue('reason', value, { shouldValidate: true })}
      />
      <FormField control={control} name="reason" label={t('staff.reason')} hint={t('staff.callOff.seen')} />
      {reason === t('staff.reasons.soldOut') && <StockSwitches order={order} />}
      {card && (
        <RefundTargets
          payment={card}
          originalAllowed={canRefundToOriginal(card, order.refunds, refundableAmount(card))}
          value={refundTo}
          onChange={setRefundTo}
        />
      )}
    </ConfirmDialog>
  );
}

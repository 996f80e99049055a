import {
  canRefundToOriginal,
  formatAmount,
  isStillOwed,
  parseAmount,
  refundableAmount,
  type Order,
  type Payment,
  type RefundTarget,
} from '@burger/domain';
import { reasonSchema } from '@burger/domain/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import type { RefundOrder } from '../../../api/staff';
import { Banner } from '../../../components/Banner';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { FilterPills } from '../../../components/FilterPills';
import { FormField } from '../../../components/FormField';
import { Text } from '../../../components/Text';
import { showToast } from '../../../components/toast';
import { useI18n } from '../../../locales';
import { useRefundOrder } from '../../../queries/staff';
import { typedAmount } from '../editing/typedValues';
import { payerName } from './payerName';
import { RefundTargets } from './RefundTargets';

const formSchema = (left: number) =>
  z.object({
    amount: typedAmount.pipe(z.number().min(1, 'amount_invalid').max(left, 'refund_too_large')),
    reason: reasonSchema.min(1, 'reason_required'),
  });

type Props = { order: Order; payment: Payment; onClose: () => void };

export function RefundDialog({ order, payment, onClose }: Props): ReactNode {
  const i18n = useI18n();
  const { t, money } = i18n;
  const refund = useRefundOrder();
  const left = refundableAmount(payment);
  // One key for the dialog, so that a double tap or a retry refunds once.
  const [key] = useState(randomUUID);
  const [to, setTo] = useState<RefundTarget>('balance');
  const { control, handleSubmit, setValue, setFocus } = useForm({
    resolver: zodResolver(formSchema(left)),
    defaultValues: { amount: formatAmount(left), reason: '' },
  });
  const amount = parseAmount(useWatch({ control, name: 'amount' })).value;

  function send(request: RefundOrder): void {
    refund.mutate(request, {
      onSuccess: ({ status, amount: sent }) => {
        const message = t(`staff.refund.outcome.${status}`, { amount: money(sent) });
        showToast({ kind: status === 'failed' ? 'error' : 'success', message });
        onClose();
      },
    });
  }
  const submit = handleSubmit((form) => send({ ...form, to, orderId: order.id, paymentId: payment.id, key }));

  function chooseExtent(extent: 'full' | 'part'): void {
    setValue('amount', extent === 'full' ? formatAmount(left) : '', { shouldValidate: extent === 'full' });
    if (extent === 'part') setFocus('amount');
  }

  const payer = payerName(order, payment, i18n);
  const owed = order.refunds.find((earlier) => earlier.paymentId === payment.id && isStillOwed(earlier));
  const title = t('staff.refund.title', { number: order.number });
  // With no answer the money may have moved, so the only thing on offer is the same request under the same key.
  const unanswered = refund.error && !refund.error.isRefusal ? refund.variables : undefined;
  if (unanswered) {
    return (
      <ConfirmDialog
        title={title}
        message={t('staff.refund.unanswered', { amount: money(unanswered.amount) })}
        confirmLabel={t('common.retry')}
        cancelLabel={t('common.close')}
        error={refund.error}
        onConfirm={() => send(unanswered)}
        onDismiss={onClose}
      />
    );
  }
  return (
    <ConfirmDialog
      title={title}
      message={payer && t('staff.refund.share', { name: payer })}
      confirmLabel={amount ? t('staff.refund.confirm', { amount: money(amount) }) : t('staff.refund.action')}
      loading={refund.isPending}
      error={refund.error}
      onConfirm={() => void submit()}
      onDismiss={onClose}
    >
      {owed && (
        <Banner tone="warning" message={t('staff.refund.countsToward', { amount: money(owed.amount) })} />
      )}
      <FilterPills
        wrap
        label={t('staff.refund.extent')}
        options={[
          { value: 'full', label: t('staff.refund.full') },
          { value: 'part', label: t('staff.refund.part') },
        ]}
        value={amount === left ? 'full' : 'part'}
        onChange={chooseExtent}
      />
      <FormField
        ltr
        control={control}
        name="amount"
        inputMode="decimal"
        label={t('staff.refund.amount')}
        hint={t('staff.refund.left', { amount: money(left) })}
        trailing={<Text color="muted">{t('common.currency')}</Text>}
      />
      <FormField control={control} name="reason" label={t('staff.reason')} />
      <RefundTargets
        payment={payment}
        originalAllowed={canRefundToOriginal(payment, order.refunds, amount ?? left)}
        value={to}
        onChange={setTo}
      />
    </ConfirmDialog>
  );
}

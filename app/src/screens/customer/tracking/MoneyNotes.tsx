import { isActive, refundTargets, sum, type Order } from '@burger/domain';
import type { ReactNode } from 'react';
import { Banner } from '../../../components/Banner';
import { useI18n } from '../../../locales';

/** Cash still to pay, and money that has come back. */
export function MoneyNotes({ order }: { order: Order }): ReactNode {
  const { t, money } = useI18n();
  const cash = order.payments.find(({ method, status }) => method === 'cash' && status === 'pending');
  return (
    <>
      {cash && isActive(order.status) && (
        <Banner icon="cash" message={t('orders.cashDue', { amount: money(cash.amount) })} />
      )}
      {refundTargets.map((target) => {
        const refunds = order.refunds.filter(({ to, status }) => to === target && status === 'succeeded');
        const amount = money(sum(refunds.map((refund) => refund.amount)));
        return (
          refunds.length > 0 && (
            <Banner
              key={target}
              tone="success"
              icon="cash-refund"
              message={t(`orders.refunded.${target}`, { amount })}
            />
          )
        );
      })}
    </>
  );
}

import type { Totals } from '@burger/domain';
import type { ReactNode } from 'react';
import { useI18n } from '../locales';
import { AmountRow } from './AmountRow';
import { Column } from './Stack';

export function TotalsRows({ totals }: { totals: Totals }): ReactNode {
  const { t } = useI18n();
  const { subtotal, discount, rewardDiscount, deliveryFee, total, vat } = totals;
  const offerDiscount = discount - rewardDiscount;
  return (
    <Column gap="sm">
      <AmountRow label={t('common.subtotal')} amount={subtotal} />
      {rewardDiscount > 0 && <AmountRow label={t('cart.freeMeal')} amount={-rewardDiscount} />}
      {offerDiscount > 0 && <AmountRow label={t('common.discount')} amount={-offerDiscount} />}
      {deliveryFee > 0 && <AmountRow label={t('common.deliveryFee')} amount={deliveryFee} />}
      <AmountRow variant="total" label={t('common.total')} amount={total} testID="total" />
      <AmountRow variant="note" label={t('common.vatIncluded')} amount={vat} />
    </Column>
  );
}

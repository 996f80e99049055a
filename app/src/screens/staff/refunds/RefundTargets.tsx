import type { Payment, RefundTarget } from '@burger/domain';
import type { ReactNode } from 'react';
import { RadioRow } from '../../../components/ChoiceRows';
import { Column } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useI18n } from '../../../locales';

type Props = {
  payment: Payment;
  originalAllowed: boolean;
  value: RefundTarget;
  onChange: (target: RefundTarget) => void;
};

export function RefundTargets({ payment, originalAllowed, value, onChange }: Props): ReactNode {
  const { t, errorText } = useI18n();
  const original = payment.method === 'cash' ? 'cash' : 'card';
  return (
    <Column role="radiogroup" aria-label={t('staff.refund.to')}>
      <Text variant="label" bold aria-hidden>
        {t('staff.refund.to')}
      </Text>
      <RadioRow
        label={t('staff.targets.balance')}
        description={t('staff.targets.balanceHelp')}
        checked={value === 'balance'}
        onPress={() => onChange('balance')}
      />
      {payment.method !== 'balance' && (
        <RadioRow
          label={t(`staff.targets.${original}`)}
          description={
            originalAllowed ? t(`staff.targets.${original}Help`) : errorText('card_refund_unavailable')
          }
          disabled={!originalAllowed}
          checked={value === 'original'}
          onPress={() => onChange('original')}
        />
      )}
    </Column>
  );
}

import { isStillOwed, type PaymentMethod, type Refund } from '@burger/domain';
import type { ReactNode } from 'react';
import { ErrorBanner } from '../../../components/Banner';
import { PillButton } from '../../../components/PillButton';
import { Column, Row } from '../../../components/Stack';
import { Tag } from '../../../components/StatusPill';
import { Text } from '../../../components/Text';
import { useI18n } from '../../../locales';
import { reasonText } from '../../../locales/reasonText';
import { useSendRefundToBalance } from '../../../queries/staff';

const statusTones = { pending: 'warning', succeeded: 'success', failed: 'danger' } as const;

type Props = { refund: Refund; method?: PaymentMethod; payer?: string; byName?: string | null };

export function RefundRow({ refund, method, payer, byName }: Props): ReactNode {
  const { t, money, dateTime } = useI18n();
  const toBalance = useSendRefundToBalance();
  const { status, cause, reason, replacedById } = refund;
  const original = method === 'cash' ? 'cash' : 'card';
  const target = refund.to === 'balance' || method === 'balance' ? 'balance' : original;
  const facts = [dateTime(refund.createdAt), t(`staff.causes.${cause}`), byName].filter(Boolean);
  return (
    <Column gap="xs">
      <Row wrap>
        <Text bold>{money(refund.amount)}</Text>
        <Tag label={t(`staff.targets.${target}`)} />
        <Tag
          tone={replacedById ? 'neutral' : statusTones[status]}
          label={t(replacedById ? 'staff.refund.replaced' : `staff.refund.status.${status}`)}
        />
      </Row>
      {payer && <Text>{t('staff.refund.share', { name: payer })}</Text>}
      {reason ? <Text>{reasonText(reason, t)}</Text> : null}
      <Text variant="label" color="muted">
        {facts.join(' · ')}
      </Text>
      {isStillOwed(refund) && (
        <Row>
          <PillButton
            small
            label={t('staff.refund.sendToBalance')}
            loading={toBalance.isPending}
            onPress={() => toBalance.mutate(refund.id)}
          />
        </Row>
      )}
      <ErrorBanner error={toBalance.error} />
    </Column>
  );
}

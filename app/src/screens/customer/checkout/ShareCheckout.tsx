import type { PaymentConfig } from '@burger/domain';
import type { ReactNode } from 'react';
import { AmountRow } from '../../../components/AmountRow';
import { Card } from '../../../components/Card';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { useI18n } from '../../../locales';
import { participantOf, useGroup } from '../../../queries/groups';
import { useMe } from '../../../queries/me';
import { PayForm } from './PayForm';

export function ShareCheckout({ groupId, config }: { groupId: string; config: PaymentConfig }): ReactNode {
  const { t } = useI18n();
  const me = useMe();
  const group = useGroup(groupId);
  const mine = group.data && participantOf(group.data, me.id);
  if (!mine) {
    return (
      <Screen title={t('common.screens.Checkout')}>
        <QueryState query={group}>{() => null}</QueryState>
      </Screen>
    );
  }
  const obstacle = group.data?.status === 'open' ? mine.problems[0]?.code : 'group_closed';
  return (
    <PayForm config={config} purchase={{ purpose: 'share', amount: mine.share, groupId }} obstacle={obstacle}>
      <Card tile>
        <AmountRow variant="total" label={t('groups.shareTotal')} amount={mine.share} />
      </Card>
    </PayForm>
  );
}

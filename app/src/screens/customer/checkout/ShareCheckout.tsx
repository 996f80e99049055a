import type { PaymentConfig } from '@burger/domain';
import type { ReactNode } from 'react';
import { AmountRow } from '../../../components/AmountRow';
import { Card } from '../../../components/Card';
import { QueryState } from '../../../components/QueryState';
import { useI18n } from '../../../locales';
import { participantOf, useGroup } from '../../../queries/groups';
import { useMe } from '../../../queries/me';
import { NotReady } from './NotReady';
import { PayForm } from './PayForm';

export function ShareCheckout({ groupId, config }: { groupId: string; config: PaymentConfig }): ReactNode {
  const { t } = useI18n();
  const me = useMe();
  const group = useGroup(groupId);
  const mine = group.data && participantOf(group.data, me.id);
  if (!mine) {
    return (
      <NotReady>
        <QueryState query={group}>{() => null}</QueryState>
      </NotReady>
    );
  }
  const ownObstacle = mine.paid ? 'share_paid' : mine.problems[0]?.code;
  const obstacle = group.data?.status === 'open' ? ownObstacle : 'group_closed';
  return (
    <PayForm config={config} purchase={{ purpose: 'share', amount: mine.share, groupId }} obstacle={obstacle}>
      <Card tile>
        <AmountRow variant="total" label={t('groups.yourShare')} amount={mine.share} />
      </Card>
    </PayForm>
  );
}

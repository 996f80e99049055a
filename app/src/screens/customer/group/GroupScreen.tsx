import type { GroupOrder } from '@burger/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Banner } from '../../../components/Banner';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { PillButton } from '../../../components/PillButton';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { useI18n } from '../../../locales';
import type { ScreenProps } from '../../../navigation/routes';
import { participantOf, useGroup, useGroupStep } from '../../../queries/groups';
import { useMe } from '../../../queries/me';
import { GroupFoot } from './GroupFoot';
import { GroupFulfilment } from './GroupFulfilment';
import { Invitation } from './Invitation';
import { ParticipantCard } from './ParticipantCard';

export function GroupScreen({ route }: ScreenProps<'Group'>): ReactNode {
  const { t } = useI18n();
  const query = useGroup(route.params.groupId);
  // Someone who was removed must not go on seeing the last copy.
  const group = query.error && 'status' in query.error && query.error.status === 404 ? undefined : query.data;
  const hasNextStep = group && (group.status === 'open' || group.orderId !== null);
  return (
    <Screen
      title={t('common.screens.Group')}
      subtitle={group && t(`common.fulfilment.${group.fulfilment}`)}
      foot={hasNextStep && <GroupFoot group={group} />}
    >
      <QueryState query={{ ...query, data: group }}>{(data) => <GroupContents group={data} />}</QueryState>
    </Screen>
  );
}

function GroupContents({ group }: { group: GroupOrder }): ReactNode {
  const { t } = useI18n();
  const navigation = useNavigation();
  const me = useMe();
  const mine = participantOf(group, me.id);
  const hasPaid = mine && mine.paid && mine.share > 0;
  const isHost = me.id === group.hostId;
  const browse = (): void => navigation.navigate('Tabs', { screen: 'Menu' }, { pop: true });
  const people = group.participants.map((person) => (
    <ParticipantCard key={person.id} group={group} person={person} onLeft={browse} />
  ));

  if (group.status !== 'open') {
    return (
      <>
        <Banner tone={group.orderId ? 'success' : 'warning'} message={t(`groups.ended.${group.status}`)} />
        {people}
      </>
    );
  }
  return (
    <>
      <Invitation group={group} />
      {isHost && !hasPaid && <GroupFulfilment group={group} />}
      {people}
      {hasPaid ? (
        <RefundingStep group={group} step="withdraw" />
      ) : (
        <PillButton variant="secondary" icon="plus" label={t('groups.addFood')} onPress={browse} />
      )}
      {isHost && <RefundingStep group={group} step="cancel" />}
    </>
  );
}

function RefundingStep({ group, step }: { group: GroupOrder; step: 'withdraw' | 'cancel' }): ReactNode {
  const { t } = useI18n();
  const [asking, setAsking] = useState(false);
  const { mutate, error, isPending } = useGroupStep(group.id);
  return (
    <>
      <PillButton variant="text" label={t(`groups.${step}`)} onPress={() => setAsking(true)} />
      <ConfirmDialog
        danger
        visible={asking}
        title={t(`groups.${step}`)}
        message={t('groups.refundNotice')}
        confirmLabel={t('common.continue')}
        cancelLabel={t('common.back')}
        loading={isPending}
        error={error}
        onConfirm={() => mutate(step, { onSuccess: () => setAsking(false) })}
        onDismiss={() => setAsking(false)}
      />
    </>
  );
}

import type { GroupOrder, Participant } from '@burger/domain';
import type { ReactNode } from 'react';
import { Banner } from '../../../components/Banner';
import { EmptyState } from '../../../components/EmptyState';
import { PillButton } from '../../../components/PillButton';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { useBrowseMenu } from '../../../components/useBrowseMenu';
import { useI18n } from '../../../locales';
import type { ScreenProps } from '../../../navigation/routes';
import { isFrozen, participantOf, useGroup, useGroupStep } from '../../../queries/groups';
import { useMe } from '../../../queries/me';
import { GroupFoot } from './GroupFoot';
import { GroupFulfilment } from './GroupFulfilment';
import { Invitation } from './Invitation';
import { ParticipantCard } from './ParticipantCard';
import { RefundingStep } from './RefundingStep';
import { useGroupName } from './useGroupName';

type Props = { group: GroupOrder; mine: Participant; onBrowse: () => void };

/** One's own card comes first, since it is the one to act on. */
function People({ group, mine, onBrowse }: Props): ReactNode {
  return [mine, ...group.participants.filter((person) => person !== mine)].map((person) => (
    <ParticipantCard key={person.id} group={group} person={person} onLeft={onBrowse} />
  ));
}

function GroupStep({ group, step }: { group: GroupOrder; step: 'withdraw' | 'cancel' }): ReactNode {
  const change = useGroupStep(group.id);
  return <RefundingStep kind={step} step={change} onConfirm={() => change.mutateAsync(step)} />;
}

function OpenGroup(props: Props): ReactNode {
  const { group, mine, onBrowse } = props;
  const { t } = useI18n();
  const isHost = mine.userId === group.hostId;
  const isNewGuest = !isHost && mine.lines.length === 0;
  return (
    <>
      {isNewGuest && <Banner icon="account-group-outline" message={t('groups.howItWorks')} />}
      <Invitation group={group} />
      {isHost && <GroupFulfilment group={group} fixed={isFrozen(mine)} />}
      <People {...props} />
      {isFrozen(mine) && <GroupStep group={group} step="withdraw" />}
      {!isFrozen(mine) && !isNewGuest && (
        <PillButton variant="secondary" icon="plus" label={t('groups.addFood')} onPress={onBrowse} />
      )}
      {isHost && <GroupStep group={group} step="cancel" />}
    </>
  );
}

function Member(props: Props): ReactNode {
  const { t } = useI18n();
  const { status, orderId, fulfilment } = props.group;
  return (
    <Screen
      title={useGroupName(props.group)}
      subtitle={t(`common.fulfilment.${fulfilment}`)}
      foot={<GroupFoot {...props} />}
    >
      {status === 'open' ? (
        <OpenGroup {...props} />
      ) : (
        <>
          <Banner tone={orderId ? 'success' : 'warning'} message={t(`groups.ended.${status}`)} />
          <People {...props} />
        </>
      )}
    </Screen>
  );
}

export function GroupScreen({ route }: ScreenProps<'Group'>): ReactNode {
  const { t } = useI18n();
  const me = useMe();
  const query = useGroup(route.params.groupId);
  const browse = useBrowseMenu();
  // Someone who was removed must not go on seeing the last copy.
  const isOutside = query.error?.code === 'not_found';
  const group = query.data;
  const mine = group && participantOf(group, me.id);
  if (mine && !isOutside) return <Member group={group} mine={mine} onBrowse={browse.onPress} />;
  return (
    <Screen title={t('common.screens.Group')}>
      {isOutside ? (
        <EmptyState
          icon="account-group-outline"
          title={t('groups.outside')}
          message={t('groups.outsideHelp')}
          action={browse}
        />
      ) : (
        <QueryState query={query}>{() => null}</QueryState>
      )}
    </Screen>
  );
}

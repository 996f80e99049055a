import type { GroupOrder, Participant } from '@burger/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Banner, ErrorBanner } from '../../../components/Banner';
import { PillButton } from '../../../components/PillButton';
import { useI18n } from '../../../locales';
import { useOnline } from '../../../queries/connection';
import { useGroupStep } from '../../../queries/groups';

function PayShare({ group, mine }: { group: GroupOrder; mine: Participant }): ReactNode {
  const { t, money } = useI18n();
  const navigation = useNavigation();
  const online = useOnline();
  const isFlagged = mine.problems.length > 0;
  return (
    <>
      {isFlagged && <Banner tone="warning" message={t('groups.fixBeforePaying')} />}
      <PillButton
        label={t('groups.pay')}
        trailing={money(mine.share)}
        disabled={isFlagged || !online}
        onPress={() => navigation.navigate('Checkout', { purpose: 'share', groupId: group.id })}
      />
    </>
  );
}

function FlaggedLine({ person, isMe }: { person: Participant; isMe: boolean }): ReactNode {
  const { t, name } = useI18n();
  const line = person.lines[person.problems[0]?.lineIndex ?? 0];
  const words = { name: person.name, item: line ? name(line) : '' };
  return <Banner tone="danger" message={t(isMe ? 'groups.flaggedMine' : 'groups.flagged', words)} />;
}

function Submit({ group: { id, hostId, participants } }: { group: GroupOrder }): ReactNode {
  const { t } = useI18n();
  const online = useOnline();
  const { mutate, error, isPending } = useGroupStep(id);
  const flagged = participants.find(({ problems }) => problems.length > 0);
  const allPaid = participants.every(({ paid }) => paid);
  // A refusal about one person is shown from the live group instead, so that it goes once they have put it right.
  const isAboutSomeone = error?.details.problems?.[0]?.participantId !== undefined;
  return (
    <>
      {flagged && <FlaggedLine person={flagged} isMe={flagged.userId === hostId} />}
      {!flagged && !allPaid && <Banner message={t('groups.waitingForShares')} />}
      {!isAboutSomeone && <ErrorBanner error={error} />}
      <PillButton
        label={t('groups.submit')}
        disabled={!allPaid || flagged !== undefined || !online}
        loading={isPending}
        onPress={() => mutate('submit')}
      />
    </>
  );
}

type Props = { group: GroupOrder; mine: Participant; onBrowse: () => void };

/** The one thing that this person can do next. */
export function GroupFoot({ group, mine, onBrowse }: Props): ReactNode {
  const { t } = useI18n();
  const navigation = useNavigation();
  const { orderId } = group;
  if (orderId)
    return (
      <PillButton label={t('groups.track')} onPress={() => navigation.navigate('Tracking', { orderId })} />
    );
  if (group.status !== 'open') return <PillButton label={t('common.browseMenu')} onPress={onBrowse} />;
  if (!mine.paid) return <PayShare group={group} mine={mine} />;
  if (mine.userId === group.hostId) return <Submit group={group} />;
  if (mine.lines.length === 0)
    return <PillButton icon="plus" label={t('groups.addFood')} onPress={onBrowse} />;
  if (mine.problems.length > 0) return <FlaggedLine isMe person={mine} />;
  return <Banner message={t('groups.waitingForHost')} />;
}

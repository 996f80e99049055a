import type { GroupOrder } from '@burger/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Banner } from '../../../components/Banner';
import { PillButton } from '../../../components/PillButton';
import { useI18n } from '../../../locales';
import { participantOf, useGroupStep } from '../../../queries/groups';
import { useMe } from '../../../queries/me';

/** The one thing that this person can do next. */
export function GroupFoot({ group }: { group: GroupOrder }): ReactNode {
  const { t, money, errorText } = useI18n();
  const navigation = useNavigation();
  const me = useMe();
  const { mutate, error, isPending } = useGroupStep(group.id);
  const { id: groupId, orderId, participants } = group;
  const mine = participantOf(group, me.id);

  if (orderId)
    return (
      <PillButton label={t('groups.track')} onPress={() => navigation.navigate('Tracking', { orderId })} />
    );
  if (mine && !mine.paid) {
    return (
      <PillButton
        label={t('groups.pay')}
        trailing={money(mine.share)}
        disabled={mine.problems.length > 0}
        onPress={() => navigation.navigate('Checkout', { purpose: 'share', groupId })}
      />
    );
  }
  if (me.id !== group.hostId) return <Banner message={t('groups.waitingForHost')} />;

  const allPaid = participants.every(({ paid }) => paid);
  const culprit = participants.find(({ id }) => id === error?.details.problems?.[0]?.participantId);
  return (
    <>
      {!allPaid && <Banner message={t('groups.waitingForShares')} />}
      {error && (
        <Banner
          tone="danger"
          message={
            culprit ? t('groups.causedBy', { name: culprit.name, cause: errorText(error) }) : errorText(error)
          }
        />
      )}
      <PillButton
        label={t('groups.submit')}
        disabled={!allPaid}
        loading={isPending}
        onPress={() => mutate('submit')}
      />
    </>
  );
}

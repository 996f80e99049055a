import type { GroupOrder } from '@burger/domain';
import { useI18n } from '../../../locales';
import { participantOf } from '../../../queries/groups';
import { useMe } from '../../../queries/me';

export function useGroupName(group: GroupOrder): string {
  const { t } = useI18n();
  const isHost = useMe().id === group.hostId;
  return isHost
    ? t('groups.yours')
    : t('groups.hostedBy', { name: participantOf(group, group.hostId)?.name ?? '' });
}

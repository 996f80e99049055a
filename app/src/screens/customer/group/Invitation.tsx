import type { GroupOrder } from '@burger/domain';
import type { ReactNode } from 'react';
import { serverUrl } from '../../../api/urls';
import { Card } from '../../../components/Card';
import { PillButton } from '../../../components/PillButton';
import { Column } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { showToast } from '../../../components/toast';
import { shareText } from '../../../device/share';
import { useI18n } from '../../../locales';

export function Invitation({ group: { code, expiresAt } }: { group: GroupOrder }): ReactNode {
  const { t, time } = useI18n();
  async function share(): Promise<void> {
    const { copied } = await shareText(t('groups.invitation', { code, link: `${serverUrl}/group/${code}` }));
    if (copied) showToast({ message: t('groups.copied') });
  }
  return (
    <Card tile>
      <Column gap="sm">
        <Text variant="display" bold ltr align="center" testID="group-code">
          {code}
        </Text>
        <Text variant="label" color="muted" align="center">
          {t('groups.openUntil', { time: time(expiresAt) })}
        </Text>
        <PillButton
          variant="secondary"
          icon="share-variant-outline"
          label={t('groups.share')}
          onPress={share}
        />
      </Column>
    </Card>
  );
}

import type { ReactNode } from 'react';
import type { IconName } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { Column } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useI18n } from '../../../locales';
import { useMe } from '../../../queries/me';

const kinds = [
  { kind: 'contact', icon: 'account-outline' },
  { kind: 'purchases', icon: 'receipt-text-outline' },
  { kind: 'location', icon: 'map-marker-outline' },
  { kind: 'content', icon: 'message-outline' },
  { kind: 'identifiers', icon: 'key-outline' },
] as const satisfies { kind: string; icon: IconName }[];

export function AccountDataScreen(): ReactNode {
  const { t } = useI18n();
  const { role } = useMe();
  return (
    <Screen title={t('common.screens.AccountData')}>
      <Text>{t('settings.data.intro')}</Text>
      <Column>
        {kinds.map(({ kind, icon }) => (
          <ListRow
            key={kind}
            icon={icon}
            label={t(`settings.data.${kind}.title`)}
            description={t(`settings.data.${kind}.detail`)}
          />
        ))}
      </Column>
      <Text variant="label" color="muted">
        {t(role === 'staff' ? 'settings.data.staff' : 'settings.data.deletion')}
      </Text>
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Column } from '../../../components/Stack';
import { ListRow } from '../../../components/ListRow';
import { useI18n } from '../../../locales';
import { useOpenGroups } from '../../../queries/groups';

/** The way back to an open group, and into someone else's. */
export function GroupEntry(): ReactNode {
  const { t } = useI18n();
  const navigation = useNavigation();
  const groups = useOpenGroups().data ?? [];
  return (
    <Column>
      {groups.map(({ id, code }) => (
        <ListRow
          key={id}
          icon="account-group-outline"
          label={t('groups.named', { code })}
          onPress={() => navigation.navigate('Group', { groupId: id })}
        />
      ))}
      <ListRow
        icon="account-multiple-plus-outline"
        label={t('common.screens.JoinGroup')}
        onPress={() => navigation.navigate('JoinGroup', {})}
      />
    </Column>
  );
}

import type { GroupOrder } from '@burger/domain';
import { space } from '@burger/theme';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../components/Banner';
import { useI18n } from '../../../locales';
import { useOpenGroups } from '../../../queries/groups';
import { useGroupName } from './useGroupName';

function OpenGroup({ group }: { group: GroupOrder }): ReactNode {
  const { t } = useI18n();
  const navigation = useNavigation();
  return (
    <Banner
      tone="success"
      icon="account-group-outline"
      message={useGroupName(group)}
      action={{ label: t('groups.open'), onPress: () => navigation.navigate('Group', { groupId: group.id }) }}
      style={styles.bar}
    />
  );
}

/** Above the tabs while a group is open, so that its members can always find their way back to it. */
export function GroupBar(): ReactNode {
  return useOpenGroups().data?.map((group) => <OpenGroup key={group.id} group={group} />);
}

const styles = StyleSheet.create({ bar: { borderRadius: 0, paddingHorizontal: space.page } });

import type { GroupOrder } from '@burger/domain';
import type { ReactNode } from 'react';
import { PillButton } from '../../../components/PillButton';
import { Text } from '../../../components/Text';
import { useI18n } from '../../../locales';
import { CartToGroup } from './CartToGroup';
import { useGroupName } from './useGroupName';

type Props = { group: GroupOrder; onOrderAlone: () => void };

/** Takes the place of Checkout for a group's member, who would otherwise order alone by mistake. */
export function GroupCartFoot({ group, onOrderAlone }: Props): ReactNode {
  const { t } = useI18n();
  return (
    <>
      <Text variant="label" color="muted" align="center">
        {useGroupName(group)}
      </Text>
      <CartToGroup group={group} />
      <PillButton small variant="text" label={t('groups.orderAlone')} onPress={onOrderAlone} />
    </>
  );
}

import { closedReason, shiftAt } from '@burger/domain';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useI18n } from '../locales';
import { useBranch, useServerNow } from '../queries/branch';
import { Banner } from './Banner';

/** Says that the branch is closed or paused, and nothing while it takes orders. */
export function ClosedBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { t, time } = useI18n();
  const branch = useBranch().data;
  const now = useServerNow();
  const reason = branch && closedReason(branch, now);
  if (!reason) return null;
  const words =
    reason === 'branch_paused'
      ? { title: t('menu.paused'), message: t('menu.pausedHelp') }
      : {
          title: t('menu.closed'),
          message: t('menu.opens', { time: time(shiftAt(branch, now).nextOpensAt) }),
        };
  return <Banner tone="warning" icon="clock-outline" style={style} {...words} />;
}

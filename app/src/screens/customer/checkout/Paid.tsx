import { SECOND } from '@burger/domain';
import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { useI18n } from '../../../locales';
import type { Attempt } from '../../../store/payment';

const TICK_SHOWS_FOR = 1.2 * SECOND;

function routesAfter({
  orderId,
  target,
}: Attempt): { name: 'Tabs' | 'Tracking' | 'Group'; params?: object }[] {
  if (target.purpose === 'topup') return [{ name: 'Tabs', params: { screen: 'Wallet' } }];
  if (target.purpose === 'share')
    return [{ name: 'Tabs' }, { name: 'Group', params: { groupId: target.groupId } }];
  return [{ name: 'Tabs' }, { name: 'Tracking', params: { orderId } }];
}

/** The tick, which leads on to the order, or back to the wallet or the group. */
export function Paid({ attempt }: { attempt: Attempt }): ReactNode {
  const { t, money } = useI18n();
  const navigation = useNavigation();
  const { target } = attempt;
  useEffect(() => {
    const routes = routesAfter(attempt);
    const timer = setTimeout(() => navigation.reset({ index: routes.length - 1, routes }), TICK_SHOWS_FOR);
    return () => clearTimeout(timer);
  }, [navigation, attempt]);
  const words =
    target.purpose === 'topup'
      ? {
          title: t('checkout.toppedUp'),
          message: t('checkout.toppedUpHelp', { amount: money(target.amount) }),
        }
      : target.purpose === 'share'
        ? { title: t('groups.paid') }
        : { title: t('checkout.placed'), message: t('checkout.placedHelp') };
  return (
    <Screen>
      <EmptyState icon="check-bold" {...words} />
    </Screen>
  );
}

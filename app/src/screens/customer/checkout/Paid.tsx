import { SECOND } from '@burger/domain';
import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { useI18n } from '../../../locales';
import type { Attempt } from '../../../store/payment';

const TICK_SHOWS_FOR = 1.2 * SECOND;

/** The tick, which leads on to the order, or back to the wallet after a top-up. */
export function Paid({ attempt: { orderId, target } }: { attempt: Attempt }): ReactNode {
  const { t, money } = useI18n();
  const navigation = useNavigation();
  useEffect(() => {
    const routes = orderId
      ? [{ name: 'Tabs' as const }, { name: 'Tracking' as const, params: { orderId } }]
      : [{ name: 'Tabs' as const, params: { screen: 'Wallet' } }];
    const timer = setTimeout(() => navigation.reset({ index: routes.length - 1, routes }), TICK_SHOWS_FOR);
    return () => clearTimeout(timer);
  }, [navigation, orderId]);
  const words =
    target.purpose === 'topup'
      ? { title: t('checkout.toppedUp'), message: t('checkout.toppedUpHelp', { amount: money(target.amount) }) }
      : { title: t('checkout.placed'), message: t('checkout.placedHelp') };
  return (
    <Screen>
      <EmptyState icon="check-bold" {...words} />
    </Screen>
  );
}

import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, type ReactNode } from 'react';
import { useAttempt, useFollowAttempt } from '../../../queries/checkout';

/** Follows a payment to its end, and brings the customer back to it after a restart or when it ends. */
export function PaymentWatcher(): ReactNode {
  const navigation = use(NavigationContainerRefContext);
  const attempt = useAttempt();
  useFollowAttempt();

  const reopen = useEffectEvent(() => {
    if (attempt && navigation?.getCurrentRoute()?.name !== 'Checkout')
      navigation?.navigate('Checkout', attempt.target);
  });
  useEffect(() => {
    if (navigation?.isReady()) return reopen();
    return navigation?.addListener('ready', () => reopen());
  }, [navigation, attempt?.status]);
  return null;
}

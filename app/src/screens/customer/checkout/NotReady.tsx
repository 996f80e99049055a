import type { PropsWithChildren, ReactNode } from 'react';
import { Screen } from '../../../components/Screen';
import { useI18n } from '../../../locales';
import { useAttempt } from '../../../queries/checkout';
import { Waiting } from './Waiting';

/** The checkout while it has nothing to pay for. A payment already under way still comes first. */
export function NotReady({ children }: PropsWithChildren): ReactNode {
  const { t } = useI18n();
  const attempt = useAttempt();
  if (attempt?.status === 'pending') return <Waiting attempt={attempt} />;
  return <Screen title={t('common.screens.Checkout')}>{children}</Screen>;
}

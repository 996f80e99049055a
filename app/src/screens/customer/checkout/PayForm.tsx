import type { PaymentConfig } from '@burger/domain';
import type { PropsWithChildren, ReactNode } from 'react';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { Screen } from '../../../components/Screen';
import { Heading } from '../../../components/Text';
import { useI18n } from '../../../locales';
import { useAttempt } from '../../../queries/checkout';
import { BankPage } from './BankPage';
import { PayFoot } from './PayFoot';
import { SimulatedSheet } from './SimulatedSheet';
import { usePayer, type Purchase } from './usePayer';
import { useRise } from './useRise';
import { useWays } from './useWays';
import { Waiting } from './Waiting';
import { WayRows } from './WayRows';

type Props = PropsWithChildren<{
  purchase: Purchase;
  config: PaymentConfig;
  /** The error code of whatever stops this purchase, however it is paid. */
  obstacle?: string | null;
  /** Shown after the ways to pay, which then stay in view on a small phone. */
  details?: ReactNode;
}>;

/** The ways to pay, under what is bought. It stays mounted while waiting, so a decline loses no typing. */
export function PayForm({ purchase, config, obstacle, details, children }: Props): ReactNode {
  const { t, errorText } = useI18n();
  const attempt = useAttempt();
  const ways = useWays(purchase, config);
  const payer = usePayer(purchase, config);
  const rise = useRise(purchase.amount);
  const { step } = payer;

  if (attempt?.status === 'pending') return <Waiting attempt={attempt} />;
  if (step?.kind === 'verification') {
    return (
      <BankPage
        url={step.url}
        note={t('checkout.bank.verifying')}
        onReturn={step.answer}
        onCancel={() => step.answer(null)}
      />
    );
  }
  return (
    <Screen
      title={t('common.screens.Checkout')}
      foot={<PayFoot purchase={purchase} obstacle={obstacle} rise={rise} ways={ways} payer={payer} />}
    >
      {children}
      {purchase.amount === 0 ? (
        !obstacle && <Banner message={t('checkout.nothingToPay')} />
      ) : (
        <Card>
          <Heading>{t('checkout.payWith')}</Heading>
          <WayRows ways={ways} payer={payer} />
          {!config.methods.includes('card') && <Banner message={errorText('cards_unavailable')} />}
        </Card>
      )}
      {details}
      {step && <SimulatedSheet amount={step.amount} onAnswer={step.answer} />}
    </Screen>
  );
}

import type { PaymentConfig } from '@burger/domain';
import type { PropsWithChildren, ReactNode } from 'react';
import { Banner, ErrorBanner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { PillButton } from '../../../components/PillButton';
import { Loading } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { Heading } from '../../../components/Text';
import { useI18n } from '../../../locales';
import { useAttempt } from '../../../queries/checkout';
import { useOnline } from '../../../queries/connection';
import { BankPage } from './BankPage';
import { CardForm } from './CardForm';
import { SimulatedSheet } from './SimulatedSheet';
import { usePayer, type Purchase } from './usePayer';
import { useWays } from './useWays';
import { Waiting } from './Waiting';
import { WayRows } from './WayRows';

const payLabels = { cart: 'checkout.placeOrder', topup: 'checkout.topUp', share: 'groups.pay' } as const;

type Props = PropsWithChildren<{
  purchase: Purchase;
  config: PaymentConfig;
  /** The error code of whatever stops this purchase, however it is paid. */
  obstacle?: string | null;
}>;

/** The ways to pay, under a summary of what is bought. It stays mounted while waiting, so a decline loses no typing. */
export function PayForm({ purchase, config, obstacle, children }: Props): ReactNode {
  const { t, money, errorText } = useI18n();
  const online = useOnline();
  const attempt = useAttempt();
  const ways = useWays(purchase, config);
  const payer = usePayer(purchase, config);
  const { step } = payer;
  const free = purchase.amount === 0;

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

  const foot = (
    <>
      {obstacle ? (
        <Banner tone="warning" message={errorText(obstacle)} />
      ) : (
        <ErrorBanner error={payer.failure ?? attempt?.failure} />
      )}
      <PillButton
        label={t(payLabels[purchase.purpose])}
        trailing={money(purchase.amount)}
        loading={payer.busy}
        disabled={!online || Boolean(obstacle) || (!free && (ways.loading || !ways.chosen))}
        onPress={() => {
          if (ways.chosen) ways.choose(ways.chosen.id);
          void payer.submit(ways.chosen);
        }}
      />
    </>
  );
  return (
    <Screen title={t('common.screens.Checkout')} foot={foot}>
      {children}
      {free ? (
        <Banner message={t('checkout.nothingToPay')} />
      ) : (
        <Card>
          <Heading>{t('checkout.payWith')}</Heading>
          {ways.loading ? (
            <Loading />
          ) : (
            <WayRows
              ways={ways}
              cardForm={<CardForm form={payer.form} save={payer.saveCard} onSaveChange={payer.setSaveCard} />}
            />
          )}
          {!config.methods.includes('card') && <Banner message={errorText('cards_unavailable')} />}
        </Card>
      )}
      {step && <SimulatedSheet amount={purchase.amount} onAnswer={step.answer} />}
    </Screen>
  );
}

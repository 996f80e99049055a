import { closedReason } from '@burger/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Banner, ErrorBanner, type Action } from '../../../components/Banner';
import { ClosedBanner } from '../../../components/ClosedBanner';
import { PillButton } from '../../../components/PillButton';
import { useI18n } from '../../../locales';
import { useBranch, useServerNow } from '../../../queries/branch';
import { useOnline } from '../../../queries/connection';
import type { Payer, Purchase } from './usePayer';
import type { Rise } from './useRise';
import type { Ways } from './useWays';

const payLabels = { cart: 'checkout.placeOrder', topup: 'checkout.topUp', share: 'groups.pay' } as const;

type Props = { purchase: Purchase; obstacle?: string | null; rise?: Rise; ways: Ways; payer: Payer };

/** Leads to the screen on which an obstacle can be removed. */
function useWayBack({ cart, groupId }: Purchase): Action {
  const { t } = useI18n();
  const navigation = useNavigation();
  const onPress = (): void => {
    if (cart) navigation.navigate('Cart', undefined, { pop: true });
    else if (groupId) navigation.navigate('Group', { groupId }, { pop: true });
    else navigation.navigate('Tabs', { screen: 'Wallet' }, { pop: true });
  };
  return { label: t('checkout.review'), onPress };
}

/** The pay button, under the first reason why it cannot be pressed, or else the last failure. */
export function PayFoot({ purchase, obstacle, rise, ways, payer }: Props): ReactNode {
  const { t, money, errorText } = useI18n();
  const online = useOnline();
  const branch = useBranch().data;
  const now = useServerNow();
  const wayBack = useWayBack(purchase);
  const { purpose, amount } = purchase;

  function stopper(): ReactNode {
    if (purpose !== 'topup' && branch && closedReason(branch, now)) return <ClosedBanner />;
    if (obstacle) return <Banner tone="warning" message={errorText(obstacle)} action={wayBack} />;
    if (!rise) return null;
    const accept = (): void => {
      rise.accept();
      payer.clearFailure();
    };
    return (
      <Banner
        tone="warning"
        message={t('checkout.totalRose', { before: money(rise.from), after: money(amount) })}
        action={{ label: t('checkout.acceptTotal'), onPress: accept }}
      />
    );
  }

  const stop = stopper();
  return (
    <>
      {stop ?? <ErrorBanner error={payer.failure} />}
      <PillButton
        label={t(payLabels[purpose])}
        trailing={money(amount)}
        loading={payer.busy}
        disabled={!online || stop !== null || (amount > 0 && (ways.loading || !ways.chosen))}
        onPress={() => {
          if (ways.chosen) ways.choose(ways.chosen.id);
          void payer.submit(ways.chosen);
        }}
      />
    </>
  );
}

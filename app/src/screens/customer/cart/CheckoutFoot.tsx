import type { Problem, Quote } from '@burger/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Banner } from '../../../components/Banner';
import { ClosedBanner } from '../../../components/ClosedBanner';
import { PillButton } from '../../../components/PillButton';
import { useI18n } from '../../../locales';
import { useBranch } from '../../../queries/branch';
import { useOnline } from '../../../queries/connection';
import { useMenu } from '../../../queries/menu';
import { useAppDispatch, useAppSelector } from '../../../store';
import { cartChanged } from '../../../store/cart';

/** The Checkout button, under the first reason why it cannot be pressed. */
export function CheckoutFoot({ quote }: { quote: Quote }): ReactNode {
  const { t, money } = useI18n();
  const navigation = useNavigation();
  const online = useOnline();
  const [problem] = quote.problems;
  return (
    <>
      {problem && <Obstacle problem={problem} subtotal={quote.subtotal} />}
      {!problem && !online && <Banner tone="neutral" message={t('cart.offline')} />}
      <PillButton
        label={t('common.screens.Checkout')}
        trailing={money(quote.total)}
        disabled={problem !== undefined || !online}
        onPress={() => navigation.navigate('Checkout', { purpose: 'cart' })}
      />
    </>
  );
}

function Obstacle({
  problem: { code, lineIndex },
  subtotal,
}: {
  problem: Problem;
  subtotal: number;
}): ReactNode {
  const { t, money, errorText } = useI18n();
  const dispatch = useAppDispatch();
  const minimum = useBranch().data?.minOrderHalalas ?? 0;
  const offerId = useAppSelector(({ cart }) => cart.offerId);
  const offer = useMenu().data?.offers.find(({ id }) => id === offerId);
  if (lineIndex !== undefined) return <Banner tone="warning" message={t('cart.fixLines')} />;
  switch (code) {
    case 'branch_closed':
    case 'branch_paused':
      return <ClosedBanner />;
    case 'below_minimum':
      return (
        <Banner tone="warning" message={t('cart.belowMinimum', { amount: money(minimum - subtotal) })} />
      );
    case 'offer_minimum':
    case 'offer_unavailable': {
      const drop = {
        label: t('cart.dropOffer'),
        onPress: () => dispatch(cartChanged({ offerId: undefined })),
      };
      const message =
        offer && code === 'offer_minimum'
          ? t('cart.offerShort', { amount: money(offer.minSubtotalHalalas - subtotal) })
          : errorText(code);
      return <Banner tone="warning" message={message} action={drop} />;
    }
    default:
      return <Banner tone="warning" message={errorText(code)} />;
  }
}

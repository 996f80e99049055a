import { type PaymentConfig } from '@burger/domain';
import { useEffect, type ReactNode } from 'react';
import { AmountRow } from '../../../components/AmountRow';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Loading, QueryState } from '../../../components/QueryState';
import { useBrowseMenu } from '../../../components/useBrowseMenu';
import { useI18n } from '../../../locales';
import type { ScreenProps } from '../../../navigation/routes';
import { useCartQuote } from '../../../queries/cart';
import { useAttempt } from '../../../queries/checkout';
import { useMenu } from '../../../queries/menu';
import { usePaymentConfig } from '../../../queries/payments';
import { useAppDispatch } from '../../../store';
import { outcomeSeen } from '../../../store/payment';
import { topUpProblem } from '../wallet/topUpRules';
import { CartBill, CartSummary } from './CartSummary';
import { NotReady } from './NotReady';
import { Paid } from './Paid';
import { PayForm } from './PayForm';
import { ShareCheckout } from './ShareCheckout';

function CartCheckout({ config }: { config: PaymentConfig }): ReactNode {
  const { t } = useI18n();
  const browse = useBrowseMenu();
  const priced = useCartQuote();
  const menu = useMenu();

  if (!priced || priced.cart.lines.length === 0) {
    return (
      <NotReady>
        <QueryState query={menu}>
          {() =>
            priced ? (
              <EmptyState icon="cart-outline" title={t('errors.cart_empty')} action={browse} />
            ) : (
              <Loading />
            )
          }
        </QueryState>
      </NotReady>
    );
  }
  const { cart, quote } = priced;
  return (
    <PayForm
      config={config}
      purchase={{ purpose: 'cart', amount: quote.total, fulfilment: cart.fulfilment, cart }}
      obstacle={quote.problems[0]?.code}
      details={<CartBill quote={quote} />}
    >
      <CartSummary cart={cart} quote={quote} />
    </PayForm>
  );
}

function TopUpCheckout({ amount, config }: { amount: number; config: PaymentConfig }): ReactNode {
  const { t } = useI18n();
  return (
    <PayForm config={config} purchase={{ purpose: 'topup', amount }} obstacle={topUpProblem(amount)}>
      <Card tile>
        <AmountRow variant="total" label={t('wallet.entries.topup')} amount={amount} />
      </Card>
    </PayForm>
  );
}

export function CheckoutScreen({ route: { params } }: ScreenProps<'Checkout'>): ReactNode {
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const config = usePaymentConfig();
  useEffect(() => () => void dispatch(outcomeSeen()), [dispatch]);

  if (attempt?.status === 'succeeded') return <Paid attempt={attempt} />;
  if (!config.data) {
    return (
      <NotReady>
        <QueryState query={config}>{() => null}</QueryState>
      </NotReady>
    );
  }
  // A link can carry any amount, or none.
  if (params.purpose === 'topup') return <TopUpCheckout amount={params.amount || 0} config={config.data} />;
  if (params.purpose === 'share') return <ShareCheckout groupId={params.groupId} config={config.data} />;
  return <CartCheckout config={config.data} />;
}

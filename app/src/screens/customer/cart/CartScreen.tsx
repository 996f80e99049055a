import type { Quote } from '@burger/domain';
import type { ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { PillButton } from '../../../components/PillButton';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { TotalsRows } from '../../../components/TotalsRows';
import { useBrowseMenu } from '../../../components/useBrowseMenu';
import { useI18n } from '../../../locales';
import { useBranch } from '../../../queries/branch';
import { useCartQuote } from '../../../queries/cart';
import { useMenu } from '../../../queries/menu';
import { useTakesCards } from '../../../queries/payments';
import { useAppSelector } from '../../../store';
import { CartToGroup } from '../group/CartToGroup';
import { GroupCartFoot } from '../group/GroupCartFoot';
import { useCartGroup } from '../group/useCartGroup';
import { CartLineCard } from './CartLineCard';
import { CheckoutFoot } from './CheckoutFoot';
import { FulfilmentSection } from './FulfilmentSection';
import { GiftSection } from './GiftSection';
import { OfferSection } from './OfferSection';

export function CartScreen(): ReactNode {
  const { t } = useI18n();
  const isEmpty = useAppSelector(({ cart }) => cart.lines.length === 0);
  const quote = useCartQuote()?.quote;
  const menu = useMenu();
  const branch = useBranch();
  const { group, orderAlone } = useCartGroup();
  const title = t('common.screens.Cart');
  const browse = useBrowseMenu();

  if (isEmpty) {
    return (
      <Screen title={title}>
        <EmptyState
          icon="shopping-outline"
          title={t('cart.empty')}
          message={t('cart.emptyHelp')}
          action={browse}
        />
      </Screen>
    );
  }
  const { error, refetch } = menu.data ? branch : menu;
  return (
    <Screen
      title={title}
      actions={
        <PillButton small variant="text" icon="plus" label={t('cart.addMore')} onPress={browse.onPress} />
      }
      foot={
        quote &&
        (group ? <GroupCartFoot group={group} onOrderAlone={orderAlone} /> : <CheckoutFoot quote={quote} />)
      }
    >
      <QueryState query={{ data: quote, error, refetch }}>
        {(data) => <CartContents quote={data} forGroup={group !== undefined} />}
      </QueryState>
    </Screen>
  );
}

function CartContents({ quote, forGroup }: { quote: Quote; forGroup: boolean }): ReactNode {
  const lines = useAppSelector(({ cart }) => cart.lines);
  // A share cannot be paid in cash, and a balance is topped up by card.
  const groupCanPay = useTakesCards();

  return (
    <>
      {lines.map((line, position) => (
        <CartLineCard
          key={line.key}
          seen={line}
          current={quote.lines[position] ?? line}
          position={position}
          problems={quote.problems.filter(({ lineIndex }) => lineIndex === position)}
        />
      ))}
      {!forGroup && (
        <>
          <FulfilmentSection />
          <GiftSection />
          <OfferSection subtotal={quote.subtotal} />
          <Card tile>
            <TotalsRows totals={quote} />
          </Card>
          {groupCanPay && <CartToGroup />}
        </>
      )}
    </>
  );
}

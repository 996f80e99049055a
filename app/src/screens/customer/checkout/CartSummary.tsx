import { sum, type Cart, type Quote } from '@burger/domain';
import type { ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { SwitchRow } from '../../../components/ChoiceRows';
import { describeAddress } from '../../../components/describeAddress';
import { ListRow } from '../../../components/ListRow';
import { BillTotals, ReceiptLine } from '../../../components/ReceiptBody';
import { Column } from '../../../components/Stack';
import { Heading, Text } from '../../../components/Text';
import { useI18n } from '../../../locales';
import { useAddresses } from '../../../queries/addresses';
import { useWallet } from '../../../queries/wallet';
import { useAppDispatch, useAppSelector } from '../../../store';
import { cartChanged } from '../../../store/cart';

function FreeMeal({ used, hasMeal }: { used: boolean; hasMeal: boolean }): ReactNode {
  const { t, errorText } = useI18n();
  const dispatch = useAppDispatch();
  const rewards = useWallet().data?.stampCard.rewardsAvailable;
  if (!rewards && !used) return null;
  return (
    <SwitchRow
      icon="gift-outline"
      label={t('checkout.freeMeal')}
      description={hasMeal ? t('checkout.freeMealHelp') : errorText('reward_needs_meal')}
      checked={used}
      disabled={!hasMeal && !used}
      onChange={(useStampReward) => dispatch(cartChanged({ useStampReward }))}
    />
  );
}

export function CartSummary({ cart, quote }: { cart: Cart; quote: Quote }): ReactNode {
  const i18n = useI18n();
  const { t } = i18n;
  const delivery = cart.fulfilment === 'delivery';
  const address = useAddresses().data?.find(({ id }) => delivery && id === cart.addressId);
  const details = [
    t('common.items', { count: sum(quote.lines.map((line) => line.qty)) }),
    address && describeAddress(address, i18n),
    cart.recipientName && t('checkout.giftFor', { name: cart.recipientName }),
  ];
  return (
    <Card>
      <ListRow
        icon={delivery ? 'moped-outline' : 'storefront-outline'}
        label={[t(`common.fulfilment.${cart.fulfilment}`), address?.label].filter(Boolean).join(' · ')}
        description={details.filter(Boolean).join(' · ')}
      />
      <FreeMeal
        used={cart.useStampReward === true}
        hasMeal={quote.lines.some((line) => line.countsForStamp)}
      />
    </Card>
  );
}

export function CartBill({ quote }: { quote: Quote }): ReactNode {
  const { t, money } = useI18n();
  const seenLines = useAppSelector((state) => state.cart.lines);
  return (
    <Card>
      <Heading>{t('checkout.yourOrder')}</Heading>
      {quote.lines.map((line, position) => {
        const seen = seenLines[position];
        return (
          <Column key={seen?.key}>
            <ReceiptLine line={line} />
            {seen && seen.lineTotal !== line.lineTotal && (
              <Text variant="label" tone="warning">
                {t('cart.priceChanged', { before: money(seen.lineTotal), after: money(line.lineTotal) })}
              </Text>
            )}
          </Column>
        );
      })}
      <BillTotals totals={quote} />
    </Card>
  );
}

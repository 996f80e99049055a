import type { PaymentMethod } from '@burger/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { cardName } from '../../../components/cardNames';
import { RadioRow } from '../../../components/ChoiceRows';
import type { IconName } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Loading } from '../../../components/QueryState';
import { useI18n } from '../../../locales';
import { CardForm } from './CardForm';
import type { Payer } from './usePayer';
import type { Ways } from './useWays';
import { isNewCard, type Way } from './ways';

const icons: Record<PaymentMethod, IconName> = {
  card: 'credit-card-outline',
  mada: 'credit-card-outline',
  applepay: 'contactless-payment',
  balance: 'wallet-outline',
  cash: 'cash',
};

type Props = { ways: Ways; payer: Payer };

export function WayRows({ ways, payer }: Props): ReactNode {
  const { t, money, errorText } = useI18n();
  const { all, chosen, balance } = ways;

  function wordsFor(way: Way): { label: string; description?: string } {
    const { method, card, problem } = way;
    const reason = problem ? errorText(problem) : undefined;
    if (card) return { label: cardName(t, card.brand, card.lastFour), description: reason };
    if (isNewCard(way)) return { label: t('checkout.newCard'), description: reason ?? t('checkout.brands') };
    const label = t(`common.method.${method}`);
    if (method === 'cash') return { label, description: t('checkout.cashHelp') };
    if (method !== 'balance') return { label, description: reason };
    return {
      label,
      description: t(problem ? 'checkout.balanceShort' : 'checkout.available', { amount: money(balance) }),
    };
  }

  function choose(way: Way): void {
    if (payer.busy) return;
    ways.choose(way.id);
    payer.clearFailure();
  }

  if (ways.loading) return <Loading />;
  return (
    <View role="radiogroup" aria-label={t('checkout.payWith')}>
      {all.map((way) => {
        const row = {
          ...wordsFor(way),
          icon: isNewCard(way) ? 'credit-card-plus-outline' : icons[way.method],
        } as const;
        // A plain row, since a dimmed one would make its reason hard to read.
        if (way.problem) return <ListRow key={way.id} {...row} />;
        return (
          <View key={way.id}>
            <RadioRow {...row} checked={way === chosen} onPress={() => choose(way)} />
            {way === chosen && isNewCard(way) && <CardForm payer={payer} />}
          </View>
        );
      })}
      {ways.retry && (
        <Banner
          tone="warning"
          message={t('checkout.waysMissing')}
          action={{ label: t('common.retry'), onPress: ways.retry }}
        />
      )}
    </View>
  );
}

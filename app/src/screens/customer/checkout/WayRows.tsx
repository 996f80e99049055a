import type { PaymentMethod } from '@burger/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cardName } from '../../../components/cardNames';
import { RadioRow } from '../../../components/ChoiceRows';
import type { IconName } from '../../../components/Icon';
import { useI18n } from '../../../locales';
import type { Ways } from './useWays';
import { isNewCard, type Way } from './ways';

const icons: Record<PaymentMethod, IconName> = {
  card: 'credit-card-outline',
  mada: 'credit-card-outline',
  applepay: 'contactless-payment',
  balance: 'wallet-outline',
  cash: 'cash',
};

type Props = { ways: Ways; cardForm: ReactNode };

export function WayRows({ ways: { all, chosen, choose, balance }, cardForm }: Props): ReactNode {
  const { t, money, errorText } = useI18n();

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

  return (
    <View role="radiogroup" aria-label={t('checkout.payWith')}>
      {all.map((way) => (
        <View key={way.id}>
          <RadioRow
            {...wordsFor(way)}
            icon={isNewCard(way) ? 'credit-card-plus-outline' : icons[way.method]}
            checked={way === chosen}
            disabled={way.problem !== null}
            onPress={() => choose(way.id)}
          />
          {way === chosen && isNewCard(way) && cardForm}
        </View>
      ))}
    </View>
  );
}

import { sum } from '@burger/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { PillButton } from '../../../components/PillButton';
import { useI18n } from '../../../locales';
import { useCartQuote } from '../../../queries/cart';
import { useAppSelector } from '../../../store';

export function CartBar(): ReactNode {
  const { t, money } = useI18n();
  const navigation = useNavigation();
  const count = useAppSelector(({ cart }) => sum(cart.lines.map(({ qty }) => qty)));
  const quote = useCartQuote()?.quote;
  return (
    <PillButton
      icon="shopping-outline"
      label={`${t('menu.viewCart')} · ${t('common.items', { count })}`}
      trailing={quote && money(quote.total)}
      onPress={() => navigation.navigate('Cart')}
    />
  );
}

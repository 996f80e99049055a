import { sum } from '@burger/domain';
import { largestText } from '@burger/theme';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { PillButton } from '../../../components/PillButton';
import { useTextRoom } from '../../../components/useTextRoom';
import { useI18n } from '../../../locales';
import { useCartQuote } from '../../../queries/cart';
import { useAppSelector } from '../../../store';

const ROOM_FOR_ICON = 380;
const ROOM_FOR_WORDS = 350;

export function CartBar(): ReactNode {
  const { t, money } = useI18n();
  const navigation = useNavigation();
  const count = useAppSelector(({ cart }) => sum(cart.lines.map(({ qty }) => qty)));
  const quote = useCartQuote()?.quote;
  const room = useTextRoom(0, largestText.bar);
  return (
    <PillButton
      icon={room >= ROOM_FOR_ICON ? 'shopping-outline' : undefined}
      label={`${t('menu.viewCart')} · ${room >= ROOM_FOR_WORDS ? t('common.items', { count }) : count}`}
      trailing={quote && money(quote.total)}
      onPress={() => navigation.navigate('Cart')}
    />
  );
}

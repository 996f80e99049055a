import { isOrderable, limits, withQuantity, type PricedLine, type Problem } from '@burger/domain';
import { size, space } from '@burger/theme';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { LineChoices } from '../../../components/LineChoices';
import { Photo } from '../../../components/Photo';
import { PillButton } from '../../../components/PillButton';
import { Column, Row } from '../../../components/Stack';
import { Stepper } from '../../../components/Stepper';
import { Text } from '../../../components/Text';
import { showToast } from '../../../components/toast';
import { useI18n, type Translator } from '../../../locales';
import { useMenu } from '../../../queries/menu';
import { useAppDispatch } from '../../../store';
import { lineEdited, lineRemoved, lineRestored, type CartLine } from '../../../store/cart';

type Props = {
  /** The line as the customer last saw it, and as the menu prices it now. */
  seen: CartLine;
  current: PricedLine;
  position: number;
  problems: Problem[];
};

function choiceProblemText(seen: PricedLine, problems: Problem[], { t, name }: Translator): string {
  const lost = seen.options.filter(({ id }) => problems.some(({ optionId }) => optionId === id));
  if (lost.length === 0) return t('cart.choicesChanged');
  return t('cart.choiceGone', { names: lost.map(name).join(t('cart.separator')) });
}

function changeText(seen: PricedLine, current: PricedLine, { t, name, money }: Translator): string {
  const prices = { before: money(seen.lineTotal), after: money(current.lineTotal) };
  return [
    name(seen) !== name(current) && t('cart.renamed', { name: name(seen) }),
    seen.lineTotal !== current.lineTotal && t('cart.priceChanged', prices),
  ]
    .filter(Boolean)
    .join(' ');
}

export function CartLineCard({ seen, current, position, problems }: Props): ReactNode {
  const i18n = useI18n();
  const { t, money } = i18n;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const item = useMenu().data?.items.find(({ id }) => id === seen.itemId);
  const flagged = problems.length > 0;
  const gone = flagged && !(item && isOrderable(item));
  // A flagged line may have lost its names with the menu, so it keeps the ones last seen.
  const shown = flagged ? seen : current;
  const name = i18n.name(shown);
  const change = changeText(seen, shown, i18n);

  const edit = (): void => navigation.navigate('Item', { itemId: seen.itemId, lineKey: seen.key });
  const accept = (): unknown => dispatch(lineEdited({ ...current, key: seen.key }));
  const remove = (): void => {
    dispatch(lineRemoved(seen.key));
    const undo = { label: t('common.undo'), onPress: () => dispatch(lineRestored({ line: seen, position })) };
    showToast({ message: t('cart.removed', { name }), action: undo });
  };

  return (
    <Card testID="cart-line" stripe={flagged ? 'danger' : undefined} style={styles.card}>
      <Row gap="md" style={styles.top}>
        <Photo photoKey={item?.photoKey} size={size.thumbnail} />
        <Column fill>
          <Row wrap spread style={styles.title}>
            <Text bold style={styles.name}>
              {name}
            </Text>
            <Text bold>{money(shown.lineTotal)}</Text>
          </Row>
          <LineChoices line={shown} />
        </Column>
      </Row>
      {flagged && (
        <Banner tone="danger" message={gone ? t('cart.itemGone') : choiceProblemText(seen, problems, i18n)} />
      )}
      {change ? (
        <Banner tone="warning" message={change} action={{ label: t('cart.acceptChange'), onPress: accept }} />
      ) : null}
      <Row wrap gap="xs">
        <Stepper
          label={name}
          value={seen.qty}
          min={1}
          max={limits.quantity}
          disabled={gone}
          onChange={(qty) => dispatch(lineEdited(withQuantity(seen, qty)))}
        />
        <Row style={styles.actions}>
          {!gone && (
            <PillButton
              small
              variant="text"

              label={t('common.edit')}
              aria-label={t('cart.editNamed', { name })}
              onPress={edit}
            />
          )}
          <IconButton
            icon="trash-can-outline"
            color={gone ? 'error' : 'muted'}
            label={t('common.removeNamed', { name })}
            onPress={remove}
          />
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md },
  actions: { gap: 0, marginStart: 'auto' },
  top: { alignItems: 'flex-start' },
  title: { alignItems: 'flex-start', rowGap: 0 },
  name: { flex: 1, minWidth: '55%' },
});

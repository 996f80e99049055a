import { isOrderable, limits, priceLine, sum, type MenuItem } from '@burger/domain';
import { largestText, opacity, radius, size, space } from '@burger/theme';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Photo } from '../../../components/Photo';
import { Column, Row } from '../../../components/Stack';
import { Tag } from '../../../components/StatusPill';
import { Text, TextLimit } from '../../../components/Text';
import { makeStyles } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import { useTextRoom } from '../../../components/useTextRoom';
import { useI18n } from '../../../locales';
import { useAppDispatch, useAppSelector } from '../../../store';
import { linesAdded } from '../../../store/cart';

export const ROW_PHOTO = size.photo + space.md;
const AROUND_FACTS = 2 * space.page + ROW_PHOTO + space.md + size.target;
const ROOM_FOR_CALORIES = 112;

export const ItemRow = memo(function ItemRow({ item }: { item: MenuItem }): ReactNode {
  const styles = useStyles();
  const { t, name, localised, money } = useI18n();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const inCart = useAppSelector(({ cart }) =>
    sum(cart.lines.filter(({ itemId }) => itemId === item.id).map(({ qty }) => qty)),
  );
  const orderable = isOrderable(item);
  const calories = useTextRoom(AROUND_FACTS) >= ROOM_FOR_CALORIES && orderable ? item.calories : null;
  const open = (): void => navigation.navigate('Item', { itemId: item.id });
  const addsAtOnce = item.optionGroups.length === 0 && inCart < limits.quantity;
  const add = (): unknown =>
    dispatch(linesAdded([priceLine({ itemId: item.id, qty: 1, optionIds: [] }, item)]));

  return (
    <View style={styles.frame}>
      <Touchable onPress={open} style={styles.row}>
        <Photo photoKey={item.photoKey} size={ROW_PHOTO} style={!orderable && styles.faded} />
        <Column fill style={styles.words}>
          <Column fill style={styles.about}>
            <Text bold numberOfLines={2}>
              {name(item)}
            </Text>
            <Text variant="label" color="muted" numberOfLines={2}>
              {localised(item, 'desc')}
            </Text>
          </Column>
          <Row style={[styles.facts, orderable && styles.besideButton]}>
            <Text bold color={orderable ? 'green' : 'muted'}>
              {money(item.priceHalalas)}
            </Text>
            <TextLimit value={largestText.bar}>
              <Text variant="caption" color="muted" numberOfLines={1} style={styles.calories}>
                {calories !== null && t('menu.calories', { count: calories })}
              </Text>
            </TextLimit>
            {!orderable && <Tag label={t('common.soldOut')} />}
          </Row>
        </Column>
        {inCart > 0 && (
          <View role="img" aria-label={t('menu.inCart', { count: inCart })} style={styles.count}>
            <Text variant="label" bold color="onInverse" align="center">
              {inCart}
            </Text>
          </View>
        )}
      </Touchable>
      {orderable && (
        <Touchable
          aria-label={t('menu.addNamed', { name: name(item) })}
          onPress={addsAtOnce ? add : open}
          style={styles.add}
        >
          <View style={styles.disc}>
            <Icon name="plus" color="onPrimary" />
          </View>
        </Touchable>
      )}
    </View>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  frame: { flex: 1 },
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, paddingHorizontal: space.page },
  faded: { opacity: opacity.disabled },
  words: {
    alignSelf: 'stretch',
    paddingVertical: space.xs,
    borderBottomWidth: size.hairline,
    borderColor: colors.hairline,
  },
  about: { justifyContent: 'flex-end' },
  facts: { minHeight: size.target },
  besideButton: { paddingEnd: size.target },
  calories: { flex: 1 },
  count: {
    position: 'absolute',
    top: space.lg,
    start: space.page + space.xs,
    minWidth: size.icon + space.xs,
    padding: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.inverse,
  },
  add: {
    position: 'absolute',
    end: space.md,
    bottom: space.xs,
    padding: (size.target - size.smallControl) / 2,
    borderRadius: radius.pill,
  },
  disc: {
    width: size.smallControl,
    height: size.smallControl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));

import type { MenuItem } from '@burger/domain';
import { radius, size } from '@burger/theme';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Photo } from '../../../components/Photo';
import { Column, Row } from '../../../components/Stack';
import { Tag } from '../../../components/StatusPill';
import { Text } from '../../../components/Text';
import { useI18n } from '../../../locales';

export const ItemSummary = memo(function ItemSummary({ item }: { item: MenuItem }): ReactNode {
  const { t, localised, money } = useI18n();
  const description = localised(item, 'desc');
  return (
    <Column gap="md">
      {item.photoKey && <Photo photoKey={item.photoKey} variant="detail" style={styles.photo} />}
      <Row wrap spread>
        <Text variant="title">{money(item.priceHalalas)}</Text>
        {item.countsForStamp && <Tag icon="star-circle-outline" tone="fresh" label={t('item.earnsStamp')} />}
      </Row>
      {description ? <Text color="muted">{description}</Text> : null}
      <Nutrition item={item} />
    </Column>
  );
});

/** What a Saudi menu must carry, as far as staff have entered it. */
function Nutrition({ item }: { item: MenuItem }): ReactNode {
  const { t } = useI18n();
  const { calories, activityMinutes, caffeineMg, highSalt, allergens } = item;
  const names = allergens.map((allergen) => t(`item.allergens.${allergen}`)).join(t('cart.separator'));
  return (
    <>
      <Row wrap>
        {calories !== null && <Tag icon="fire" label={t('menu.calories', { count: calories })} />}
        {activityMinutes !== null && (
          <Tag icon="walk" label={t('item.activity', { count: activityMinutes })} />
        )}
        {caffeineMg !== null && (
          <Tag icon="coffee-outline" label={t('item.caffeine', { count: caffeineMg })} />
        )}
        {highSalt && <Tag icon="shaker-outline" tone="warning" label={t('item.highSalt')} />}
      </Row>
      {names ? (
        <Text variant="caption" color="muted">
          {t('item.contains', { names })}
        </Text>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  photo: {
    width: '100%',
    maxWidth: size.dialog,
    aspectRatio: 3 / 2,
    alignSelf: 'center',
    borderRadius: radius.dialog,
  },
});

import type { Category } from '@burger/domain';
import { space } from '@burger/theme';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { FilterPill } from '../../../components/FilterPills';
import { makeStyles } from '../../../components/theme';
import { useI18n } from '../../../locales';

export type CategoryPillsProps = {
  categories: Category[];
  value: string | undefined;
  onChange: (categoryId: string) => void;
};

/** Slides sideways to keep the chosen category in the middle. */
export function CategoryPills({ categories, value, onChange }: CategoryPillsProps): ReactNode {
  const styles = useStyles();
  const { t, name, isRTL } = useI18n();
  const scroller = useRef<ScrollView>(null);
  const centres = useRef(new Map<string | undefined, number>());
  const [width, setWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);

  useEffect(() => {
    const centre = centres.current.get(value);
    // A right-to-left browser counts its scroll position down from zero.
    const origin = isRTL && Platform.OS === 'web' ? contentWidth - width : 0;
    if (centre !== undefined) scroller.current?.scrollTo({ x: centre - width / 2 - origin });
  }, [value, width, contentWidth, isRTL]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onContentSizeChange={setContentWidth}
      style={styles.bar}
    >
      <View role="radiogroup" aria-label={t('menu.categories')} style={styles.pills}>
        {categories.map((category) => (
          <View
            key={category.id}
            onLayout={({ nativeEvent: { layout } }) =>
              centres.current.set(category.id, layout.x + layout.width / 2)
            }
          >
            <FilterPill
              label={name(category)}
              selected={category.id === value}
              onPress={() => onChange(category.id)}
            />
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { backgroundColor: colors.page },
  pills: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingHorizontal: space.page },
}));

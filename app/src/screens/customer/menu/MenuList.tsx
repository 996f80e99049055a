import type { Menu } from '@burger/domain';
import { space } from '@burger/theme';
import { useRef, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View, type NativeScrollEvent } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { Heading } from '../../../components/Text';
import { useI18n } from '../../../locales';
import { CategoryPills } from './CategoryPills';
import { ItemRow } from './ItemRow';
import { Offers } from './Offers';
import { categoryInView, type MenuRow } from './rows';
import { useMenuRows } from './useMenuRows';

type Props = { menu: Menu; query: string; onClearSearch: () => void };

export function MenuList({ menu, query, onClearSearch }: Props): ReactNode {
  const { t } = useI18n();
  const rows = useMenuRows(menu, query);
  if (menu.items.length === 0) {
    return <EmptyState icon="silverware-fork-knife" title={t('menu.empty')} message={t('menu.emptyHelp')} />;
  }
  if (rows.length === 0) {
    const action = { label: t('common.clearSearch'), onPress: onClearSearch };
    return (
      <EmptyState
        icon="magnify"
        title={t('menu.noResults')}
        message={t('menu.noResultsHelp')}
        action={action}
      />
    );
  }
  // Keyed, so that each search starts from its first result.
  return <Rows key={query} rows={rows} offers={menu.offers} />;
}

function Rows({ rows, offers }: { rows: MenuRow[] } & Pick<Menu, 'offers'>): ReactNode {
  const { name } = useI18n();
  const list = useRef<FlatList<MenuRow>>(null);
  const [chosen, setChosen] = useState<string>();
  const headings = rows.filter((row) => row.kind === 'heading');
  const pillsIndex = rows.findIndex(({ kind }) => kind === 'pills');
  const covered = rows[pillsIndex]?.length ?? 0;

  const follow = ({ contentOffset: { y }, contentSize, layoutMeasurement }: NativeScrollEvent): void => {
    const atEnd = y > 0 && y + layoutMeasurement.height >= contentSize.height - space.xs;
    setChosen((current) => categoryInView(headings, { top: y + covered, atEnd }, current));
  };
  const jumpTo = (categoryId: string): void => {
    const offset = headings.find(({ key }) => key === categoryId)?.offset ?? 0;
    setChosen(categoryId);
    list.current?.scrollToOffset({ offset: offset - covered, animated: false });
  };

  const content = (row: MenuRow): ReactNode => {
    switch (row.kind) {
      case 'offers':
        return <Offers offers={offers} />;
      case 'pills':
        return (
          <CategoryPills
            categories={headings.map(({ category }) => category)}
            value={chosen ?? headings[0]?.key}
            onChange={jumpTo}
          />
        );
      case 'heading':
        return (
          <Heading numberOfLines={1} style={styles.heading}>
            {name(row.category)}
          </Heading>
        );
      case 'item':
        return <ItemRow item={row.item} />;
    }
  };

  return (
    <FlatList
      ref={list}
      testID="menu-list"
      data={rows}
      renderItem={({ item: row }) => <View style={{ height: row.length }}>{content(row)}</View>}
      getItemLayout={(_, index) => ({
        index,
        offset: rows[index]?.offset ?? 0,
        length: rows[index]?.length ?? 0,
      })}
      stickyHeaderIndices={pillsIndex < 0 ? undefined : [pillsIndex]}
      initialNumToRender={8}
      windowSize={7}
      removeClippedSubviews={false}
      onScroll={({ nativeEvent }) => follow(nativeEvent)}
      scrollEventThrottle={50}
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({ heading: { paddingHorizontal: space.page, paddingTop: space.md } });

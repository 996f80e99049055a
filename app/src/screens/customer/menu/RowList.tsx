import { size, space } from '@burger/theme';
import { createContext, memo, use, useLayoutEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import {
  FlatList,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
  type NativeScrollEvent,
} from 'react-native';
import { Heading } from '../../../components/Text';
import { useI18n } from '../../../locales';
import { CategoryPills, type CategoryPillsProps } from './CategoryPills';
import { ItemRow } from './ItemRow';
import { Offers } from './Offers';
import { categoryInView, type MenuRow } from './rows';

/** The header, the search field and the tabs. */
const AROUND_LIST = size.header + size.control + size.tabBar;

// Through a context, so that the pills follow the scroll without the list being drawn again.
const PillsContext = createContext<CategoryPillsProps | undefined>(undefined);

function Pills(): ReactNode {
  const pills = use(PillsContext);
  return pills && <CategoryPills {...pills} />;
}

const Content = memo(function Content({ row }: { row: MenuRow }): ReactNode {
  const { name } = useI18n();
  return (
    <View style={{ height: row.length }}>
      {row.kind === 'offers' && <Offers offers={row.offers} />}
      {row.kind === 'pills' && <Pills />}
      {row.kind === 'heading' && (
        <Heading numberOfLines={1} style={styles.heading}>
          {name(row.category)}
        </Heading>
      )}
      {row.kind === 'item' && <ItemRow item={row.item} />}
    </View>
  );
});

const renderRow = ({ item }: { item: MenuRow }) => <Content row={item} />;

function placeOf(rows: ArrayLike<MenuRow> | null | undefined, index: number) {
  return { index, offset: rows?.[index]?.offset ?? 0, length: rows?.[index]?.length ?? 0 };
}

/** A browser reports a hidden list as being at its top, so one hidden in mid-scroll would come back blank. */
function reportPosition(list: FlatList<MenuRow> | null): void {
  if (Platform.OS === 'web') list?.getScrollableNode()?.dispatchEvent(new Event('scroll'));
}

export function RowList({ rows, query }: { rows: MenuRow[]; query: string }): ReactNode {
  const list = useRef<FlatList<MenuRow>>(null);
  const [chosen, setChosen] = useState<string>();
  const listHeight = useWindowDimensions().height - AROUND_LIST;
  const headings = useMemo(() => rows.filter((row) => row.kind === 'heading'), [rows]);
  const pillsIndex = rows.findIndex(({ kind }) => kind === 'pills');
  const covered = rows[pillsIndex]?.length ?? 0;

  // Each search starts from its first result.
  const scrolled = useRef(false);
  useLayoutEffect(() => {
    if (scrolled.current) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  const pills = {
    categories: headings.map(({ category }) => category),
    value: chosen ?? headings[0]?.key,
    onChange(categoryId: string): void {
      const offset = headings.find(({ key }) => key === categoryId)?.offset ?? 0;
      setChosen(categoryId);
      list.current?.scrollToOffset({ offset: offset - covered, animated: false });
    },
  };

  const flatList = useMemo(() => {
    const follow = ({ contentOffset: { y }, contentSize, layoutMeasurement }: NativeScrollEvent): void => {
      if (layoutMeasurement.height === 0) return;
      const atEnd = y > 0 && y + layoutMeasurement.height >= contentSize.height - space.xs;
      scrolled.current = y > 0;
      setChosen((current) => categoryInView(headings, { top: y + covered, atEnd }, current));
    };
    return (
      <FlatList
        ref={list}
        testID="menu-list"
        data={rows}
        renderItem={renderRow}
        getItemLayout={placeOf}
        stickyHeaderIndices={pillsIndex < 0 ? undefined : [pillsIndex]}
        initialNumToRender={rows.filter(({ offset }) => offset < listHeight).length}
        maxToRenderPerBatch={3}
        updateCellsBatchingPeriod={16}
        windowSize={7}
        removeClippedSubviews={false}
        onScroll={({ nativeEvent }) => follow(nativeEvent)}
        onLayout={({ nativeEvent }) =>
          nativeEvent.layout.height > 0 && scrolled.current && reportPosition(list.current)
        }
        scrollEventThrottle={50}
        keyboardShouldPersistTaps="handled"
      />
    );
  }, [rows, headings, pillsIndex, covered, listHeight]);

  return <PillsContext value={pills}>{flatList}</PillsContext>;
}

const styles = StyleSheet.create({ heading: { paddingHorizontal: space.page, paddingTop: space.md } });

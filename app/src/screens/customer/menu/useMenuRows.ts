import { createSearch, type Menu } from '@burger/domain';
import { size, space } from '@burger/theme';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useTheme } from '../../../components/theme';
import { layOutRows, type MenuRow, type RowHeights } from './rows';

const LARGEST_TEXT = 2;
const OFFER_PHOTO_RATIO = 2.4;

/** Leaves the edge of the next offer showing. */
export function useOfferWidth(): number {
  return Math.min(useWindowDimensions().width - space.page - space.xxl, size.form);
}

/** Heights follow the script and the user's text size. */
function useRowHeights(): RowHeights {
  const { sizes } = useTheme().type;
  const scale = Math.min(useWindowDimensions().fontScale, LARGEST_TEXT);
  const offerWidth = useOfferWidth();
  return useMemo(() => {
    const line = (variant: keyof typeof sizes): number => Math.ceil(sizes[variant].lineHeight * scale);
    return {
      offers:
        Math.ceil(offerWidth / OFFER_PHOTO_RATIO) + line('body') + line('caption') + space.xxl + space.sm,
      pills: Math.max(size.target, line('label')) + space.lg,
      heading: line('heading') + space.lg,
      item: 2 * line('body') + 2 * line('label') + Math.max(size.target, line('body')) + space.md,
    };
  }, [sizes, scale, offerWidth]);
}

/** The whole menu, or only what matches the query. */
export function useMenuRows({ categories, items, offers }: Menu, query: string): MenuRow[] {
  const heights = useRowHeights();
  const search = useMemo(
    () =>
      createSearch(items, ({ nameAr, nameEn, descAr, descEn, categoryId }) => {
        const category = categories.find(({ id }) => id === categoryId);
        return [nameAr, nameEn, descAr, descEn, category?.nameAr ?? '', category?.nameEn ?? ''];
      }),
    [categories, items],
  );
  const hasOffers = offers.length > 0;
  return useMemo(
    () =>
      query
        ? layOutRows([], categories, search(query), heights)
        : layOutRows(hasOffers ? ['offers', 'pills'] : ['pills'], categories, items, heights),
    [query, search, categories, items, hasOffers, heights],
  );
}

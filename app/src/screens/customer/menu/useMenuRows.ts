import { createSearch, type Menu, type MenuItem } from '@burger/domain';
import { largestText, size, space, type TextSize } from '@burger/theme';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useTheme } from '../../../components/theme';
import { layOutRows, type MenuRow, type RowHeights } from './rows';

const OFFER_PHOTO_RATIO = 2.4;

/** Leaves the edge of the next offer showing. */
export function useOfferWidth(): number {
  return Math.min(useWindowDimensions().width - space.page - space.xxl, size.form);
}

/** Heights follow the script and the user's text size. */
function useRowHeights(): RowHeights {
  const { sizeUpTo } = useTheme().type;
  const { fontScale } = useWindowDimensions();
  const offerWidth = useOfferWidth();
  return useMemo(() => {
    const line = (variant: TextSize, limit: number = largestText.page): number =>
      Math.ceil(sizeUpTo(variant, limit).lineHeight * Math.min(fontScale, limit));
    const offerCaption = line('body', largestText.bar) + line('caption', largestText.bar);
    return {
      offers: Math.ceil(offerWidth / OFFER_PHOTO_RATIO) + offerCaption + space.xxl + space.sm,
      pills: Math.max(size.target, line('label')) + space.lg,
      heading: line('heading') + space.lg,
      item: 2 * line('body') + 2 * line('label') + Math.max(size.target, line('body')) + space.md,
    };
  }, [sizeUpTo, fontScale, offerWidth]);
}

function searchIn({ categories, items }: Menu): (query: string) => MenuItem[] {
  return createSearch(items, ({ nameAr, nameEn, descAr, descEn, categoryId }) => {
    const category = categories.find(({ id }) => id === categoryId);
    return [nameAr, nameEn, descAr, descEn, category?.nameAr ?? '', category?.nameEn ?? ''];
  });
}

// Built at the first keystroke, which keeps it out of the first screen's time.
const searches = new WeakMap<Menu, ReturnType<typeof searchIn>>();

function matches(menu: Menu, query: string): MenuItem[] {
  const search = searches.get(menu) ?? searchIn(menu);
  searches.set(menu, search);
  return search(query);
}

/** The whole menu, or only what matches the query. */
export function useMenuRows(menu: Menu, query: string): MenuRow[] {
  const heights = useRowHeights();
  return useMemo(() => {
    const { categories, items, offers } = menu;
    if (query) return layOutRows([], categories, matches(menu, query), heights);
    const carousel = offers.length > 0 ? [{ kind: 'offers', offers } as const] : [];
    return layOutRows([...carousel, { kind: 'pills' }], categories, items, heights);
  }, [menu, query, heights]);
}

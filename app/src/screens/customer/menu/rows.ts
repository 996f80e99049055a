import type { Category, MenuItem, Offer } from '@burger/domain';

type Content =
  | { kind: 'offers'; offers: Offer[] }
  | { kind: 'pills' }
  | { kind: 'heading'; category: Category }
  | { kind: 'item'; item: MenuItem };

/** Every row's place is known beforehand, so the list can jump to a category that it has not drawn yet. */
export type MenuRow = Content & { key: string; offset: number; length: number };
export type HeadingRow = Extract<MenuRow, { kind: 'heading' }>;
export type RowHeights = Record<Content['kind'], number>;

export function layOutRows(
  top: readonly Content[],
  categories: readonly Category[],
  items: readonly MenuItem[],
  heights: RowHeights,
): MenuRow[] {
  const rows: MenuRow[] = [];
  const add = (key: string, content: Content): void => {
    const last = rows.at(-1);
    rows.push({
      ...content,
      key,
      offset: last ? last.offset + last.length : 0,
      length: heights[content.kind],
    });
  };
  for (const content of top) add(content.kind, content);
  for (const category of categories) {
    const own = items.filter(({ categoryId }) => categoryId === category.id);
    if (own.length > 0) add(category.id, { kind: 'heading', category });
    for (const item of own) add(item.id, { kind: 'item', item });
  }
  return rows;
}

type View = { top: number; atEnd: boolean };

/** The last categories may never reach the top, so at the list's end one that was chosen stays chosen. */
export function categoryInView(
  headings: readonly HeadingRow[],
  { top, atEnd }: View,
  chosen: string | undefined,
): string | undefined {
  if (!atEnd) return headings.findLast(({ offset, length }) => offset - length <= top)?.key;
  const stillShown = headings.some(({ key, offset, length }) => key === chosen && offset + length >= top);
  return stillShown ? chosen : headings.at(-1)?.key;
}

import type { PageQuery } from '@burger/domain';

/** Newest first: a page holds the rows below its cursor. One row more than asked shows whether another page follows. */
export const pageWindow = ({ limit, cursor }: PageQuery): { below: number; take: number } => ({
  below: cursor ? Number(cursor) : Number.MAX_SAFE_INTEGER,
  take: limit + 1,
});

export function toPage<Row extends { seq: number }>(
  fetched: Row[],
  { limit }: PageQuery,
): { rows: Row[]; nextCursor: string | null } {
  const rows = fetched.slice(0, limit);
  return { rows, nextCursor: fetched.length > limit ? String(rows.at(-1)?.seq) : null };
}

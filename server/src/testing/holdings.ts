import { sql } from 'drizzle-orm';
import type { Database } from '../platform/database';

/** Each payment of which the processor holds another amount than the books say, both ways round. */
export async function holdingsThatDiffer(
  { db }: Pick<Database, 'db'>,
  atProcessor: { id: string; held: number }[],
) {
  const inBooks = await db.select({ id: sql<string>`id`, held: sql<number>`held::int` }).from(
    sql`(select p.id, p.amount - coalesce(sum(r.amount), 0) as held from payments p
        left join refunds r on r.payment_id = p.id and r."to" = 'original' and r.status = 'succeeded'
        where p.provider_ref is not null and p.captured_at is not null group by p.id) cards`,
  );
  const processor = new Map(atProcessor.map(({ id, held }) => [id, held]));
  const books = new Map(inBooks.map(({ id, held }) => [id, held]));
  return [...new Set([...processor.keys(), ...books.keys()])]
    .map((id) => ({ id, processor: processor.get(id) ?? 0, books: books.get(id) ?? 0 }))
    .filter((holding) => holding.processor !== holding.books);
}

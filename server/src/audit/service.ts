import { sql } from 'drizzle-orm';
import type { Context } from '../platform/context';

/** Each query lists the ids of the records that break its rule. */
const faults = {
  'Balance differs from its ledger': `
    select user_id as id from balances
    full join (select user_id, sum(amount) as total from balance_entries group by user_id) ledger using (user_id)
    where coalesce(halalas, 0) <> coalesce(total, 0)`,
  "Order's payments differ from its total": `
    select o.id from orders o left join payments p on p.order_id = o.id
    group by o.id having coalesce(sum(p.amount), 0) <> o.total`,
  "Order's lines differ from its subtotal": `
    select o.id from orders o left join order_lines l on l.order_id = o.id
    group by o.id having coalesce(sum(l.line_total), 0) <> o.subtotal`,
  'Order stands without its money': `
    select o.id from orders o join payments p on p.order_id = o.id
    where p.captured_at is null and (p.method <> 'cash' or o.status = 'completed')`,
  'Order was called off but not refunded': `
    select o.id from orders o join payments p on p.order_id = o.id
    where o.status in ('rejected', 'cancelled') and p.captured_at is not null and p.refunded < p.amount`,
  'Order was called off but keeps its stamp or free meal': `
    select id from orders where status in ('rejected', 'cancelled') and stamp_effect <> 'none'`,
  'Checkout and its payment disagree': `
    select id from checkouts c left join payments p using (id)
    where c.amount > 0 and (p.amount is null or c.order_id <> p.order_id
      or (c.status = 'pending' and p.status <> 'pending')
      or (c.status = 'succeeded' and p.captured_at is null and p.method <> 'cash'))`,
  'Payment bought nothing and has not gone back': `
    select id from payments p where captured_at is not null and order_id is null and refunded < amount
    and not exists (select from balance_entries where source_id = p.id and type = 'topup' and amount = p.amount)
    and not exists (select from participants m join group_orders g on g.id = m.group_id where m.payment_id = p.id and g.status = 'open')`,
  "Payment's refunds differ from its record or pass its amount": `
    select p.id from payments p left join refunds r on r.payment_id = p.id and r.status <> 'failed'
    left join balance_entries e on e.source_id = r.id and e.type = 'returned'
    group by p.id having least(coalesce(sum(r.amount), 0), p.amount) <> p.refunded
      or sum(r.amount + coalesce(e.amount, 0)) > p.amount`,
  'Balance payment is missing from the ledger': `
    select id from payments p where method = 'balance'
    and not exists (select from balance_entries where source_id = p.id and type = 'spend' and amount = -p.amount)`,
  'Refund is missing from the ledger': `
    select id from refunds r where "to" = 'balance'
    and not exists (select from balance_entries where source_id = r.id and type = 'refund' and amount = r.amount)`,
  'Ledger credit has no payment or refund behind it': `
    select e.id from balance_entries e
    left join payments p on p.id = e.source_id and p.captured_at is not null and p.order_id is null
    left join refunds r on r.id = e.source_id and r."to" = 'balance'
    where e.amount > 0 and e.amount is distinct from coalesce(p.amount, r.amount)`,
};

/** One line for each record that does not add up; none when the books are clean. */
export async function auditMoney(ctx: Context): Promise<string[]> {
  const findings: string[] = [];
  for (const [fault, query] of Object.entries(faults)) {
    const broken = await ctx.db.select({ id: sql<string>`id` }).from(sql.raw(`(${query}) broken`));
    findings.push(...broken.map(({ id }) => `${fault}: ${id}`));
  }
  return findings;
}

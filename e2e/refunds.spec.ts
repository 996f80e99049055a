import { HOUR } from '@burger/domain';
import { answerBank, newCard } from '../server/src/demo/sandbox/testing/payer';
import { expect, test } from './testing';
import { openCounter } from './testing/counter';
import { readerOf } from './testing/payer';
import { ordersOf } from './testing/paying';
import { openProcessor } from './testing/processor';

const locale = 'ar';

test('staff refund by each way and count the shift', async ({ demo, openAs }) => {
  // Orders that other tests left waiting are refunded before the shift that is counted here.
  await demo.clock.advance(24 * HOUR);
  await demo.clock.skipToTime('18:00');
  const customer = await demo.signIn();
  const processor = await openProcessor(demo);
  const counter = await openCounter(demo);
  const paidInCash = await counter.order(customer);
  await counter.complete(paidInCash);
  const paidByCard = await counter.order(customer, undefined, 'applepay');
  const failing = await counter.order(customer, undefined, 'applepay');
  for (const id of [paidByCard, failing]) await counter.complete(id);

  const page = await openAs('staff', { locale, path: `/staff/orders/${paidInCash}` });
  const { t, money, press, button, radio, field, sees } = readerOf(page, locale);
  async function refund(halalas: number, to: 'cash' | 'card' | 'balance', typed?: string) {
    if (typed) await field('staff.refund.amount').fill(typed);
    await field('staff.reason').fill('Cold fries');
    await radio(`staff.targets.${to}`).click();
    await button('staff.refund.confirm', { amount: money(halalas) }).click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }

  await test.step('cash, in part and then the rest', async () => {
    await press('staff.refund.action');
    await field('staff.refund.amount').fill('26');
    await press('staff.refund.confirm', { amount: money(2600) });
    await sees('errors.refund_too_large');
    await sees('errors.reason_required');
    await refund(550, 'cash', '٥٫٥');
    await press('staff.refund.action');
    await refund(1950, 'cash');
    await sees('staff.refund.nothing');
  });

  await test.step('a card takes one refund, and the next goes to the balance', async () => {
    await page.goto(`/staff/orders/${paidByCard}`);
    await press('staff.refund.action');
    await refund(1000, 'card', '10');
    await press('staff.refund.action');
    await expect(radio('staff.targets.card')).toBeDisabled();
    await refund(500, 'balance', '5');
  });

  await test.step('a full card refund fails, and goes to the balance', async () => {
    await page.goto(`/staff/orders/${failing}`);
    await press('staff.refund.action');
    await processor.failNext('refund', 'refuse');
    await refund(2500, 'card');
    await sees('staff.refund.outcome.failed', { amount: money(2500) });
    await press('staff.refund.sendToBalance');
    await sees('staff.refund.replaced');
  });
  expect((await customer.get('/wallet')).body.balanceHalalas).toBe(3000);

  await test.step('money for a cancelled checkout is reversed', async () => {
    const { id, actionUrl } = await counter.checkOut(customer, await newCard(processor));
    await customer.post(`/checkouts/${id}/cancel`);
    await answerBank(actionUrl);
    const takings = async () => (await counter.staff.get('/staff/takings')).body.refunds;
    await expect
      .poll(takings)
      .toContainEqual(expect.objectContaining({ cause: 'reversal', status: 'succeeded' }));
    expect(await ordersOf(customer)).toHaveLength(3);
  });

  await test.step('the takings of this shift and the one before', async () => {
    await demo.clock.advance(24 * HOUR);
    await page.goto('/staff/takings');
    const group = (key: Parameters<typeof t>[0]) => page.getByRole('group', { name: t(key), exact: true });
    await sees('staff.takings.noRefunds');
    await expect(button('staff.takings.next')).toBeDisabled();
    await press('staff.takings.previous');
    await expect(group('staff.takings.net')).toContainText(money(1000));
    await expect(group('staff.takings.inTill')).toHaveText(t('staff.takings.inTill') + money(0));
    await expect(group('staff.takings.reversals')).toContainText(money(2500));
    await expect(group('staff.refund.heading')).toContainText(counter.staff.user.name);
    await press('staff.takings.next');
    await sees('staff.takings.noRefunds');
  });
});

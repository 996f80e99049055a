import { TEST_CARDS, type TestCardBrand, type TestCardResult } from '@burger/domain';
import { expect, test } from './testing';
import { openCounter } from './testing/counter';
import { payerOf } from './testing/payer';
import { bankButton, ordersOf } from './testing/paying';
import { openProcessor } from './testing/processor';
import { locales } from './testing/words';

for (const locale of locales) {
  test(`each failure has its own message and keeps the cart (${locale})`, async ({ demo, openAs }) => {
    const customer = await demo.signIn();
    const processor = await openProcessor(demo);
    const page = await openAs(customer, { locale });
    const sara = payerOf(page, customer, locale);
    const bankPage = bankButton(page, /Approve/);
    await sara.reachCheckout();

    await test.step("the browser's back button cancels at the bank", async () => {
      await sara.payByTestCard('approved');
      await expect(bankPage).toBeVisible();
      await page.goBack();
      await sara.sees('errors.checkout_cancelled');
      await expect(sara.field('checkout.card.number')).toHaveValue('4201 3201 1111 1010');
    });

    for (const [card, answer, code] of [
      ['declined', 'Approve', 'card_declined'],
      ['insufficient_funds', 'Approve', 'insufficient_funds'],
      ['approved', 'Fail', 'challenge_failed'],
      ['approved', 'Cancel', 'challenge_cancelled'],
    ] as const) {
      await test.step(code, async () => {
        await sara.payByTestCard(card);
        await sara.answerBank(answer);
        await sara.sees(`errors.${code}`);
      });
    }

    await test.step('Apple Pay is cancelled without a word, then declined', async () => {
      await sara.radio('common.method.applepay').click();
      await sara.pay.click();
      await sara.press('common.close');
      await expect(sara.pay).toBeEnabled();
      await expect(page.getByRole('alert')).toHaveCount(0);
      await sara.pay.click();
      await sara.press('checkout.simulated.decline');
      await sara.sees('errors.card_declined');
    });

    await test.step('a request that never arrives', async () => {
      await page.route('**/api/checkouts', (route) => route.abort(), { times: 1 });
      await sara.payByTestCard('approved');
      await sara.sees('errors.payment_not_sent');
    });
    expect(await ordersOf(customer)).toEqual([]);
    expect(await processor.charges()).toEqual([]);

    await test.step("a reload returns to the bank, though the processor's first reply was dropped", async () => {
      await processor.failNext('charge', 'drop');
      await sara.pay.click();
      await expect(bankPage).toBeVisible();
      await page.goto('/');
      await sara.press('checkout.bank.reload');
      await sara.answerBank('Approve');
      await sara.tracksOrder(1);
    });
    expect(await processor.charges()).toEqual([2500]);
  });

  test(`Visa and Mastercard pay, and say why when they cannot (${locale})`, async ({ demo, openAs }) => {
    const customer = await demo.signIn();
    const processor = await openProcessor(demo);
    const page = await openAs(customer, { locale });
    const sara = payerOf(page, customer, locale);
    const saveCard = page.getByRole('checkbox', { name: sara.t('checkout.card.save') });
    async function payBy(brand: TestCardBrand, result: TestCardResult) {
      await sara.typeCard(TEST_CARDS.find((card) => card.brand === brand && card.result === result)!.number);
      await expect(page.getByText(sara.t(`receipt.brands.${brand}`), { exact: true })).toBeVisible();
      await sara.pay.click();
    }
    await sara.reachCheckout();

    await test.step('an expired card', async () => {
      await payBy('master', 'expired');
      await sara.answerBank('Approve');
      await sara.sees('errors.card_expired');
    });

    await test.step('a card without 3-D Secure', async () => {
      await payBy('visa', 'not_enrolled');
      await sara.sees('errors.challenge_unavailable');
    });

    await test.step('a processor that is down', async () => {
      await processor.failNext('token', 'error');
      await payBy('visa', 'approved');
      await sara.sees('errors.bank_unreachable');
    });

    await test.step('a card to be saved that the bank does not confirm', async () => {
      await saveCard.click();
      await payBy('visa', 'approved');
      await sara.answerBank('Fail');
      await sara.sees('errors.card_not_verified');
    });

    await test.step('a reload while the bank confirms that card', async () => {
      await payBy('visa', 'approved');
      await sara.sees('checkout.bank.title');
      await page.reload();
      await sara.sees('errors.challenge_cancelled');
    });
    expect(await processor.charges()).toEqual([]);

    for (const [index, brand] of (['visa', 'master'] as const).entries()) {
      if (index > 0) await sara.startAgain();
      await payBy(brand, 'approved');
      await sara.answerBank('Approve');
      expect((await sara.tracksOrder(index + 1)).payments).toMatchObject([{ method: 'card', brand }]);
    }
    expect(await processor.charges()).toEqual([2500, 2500]);
  });

  test(`a changed price, a slow bank and a lost answer end in one charge (${locale})`, async ({
    demo,
    openAs,
  }) => {
    const customer = await demo.signIn();
    const processor = await openProcessor(demo);
    const { staff, item } = await openCounter(demo);
    const setPrice = (priceHalalas: number) =>
      staff.patch(`/staff/items/${item('Classic Burger').id}`, { priceHalalas });
    const page = await openAs(customer, { locale });
    const sara = payerOf(page, customer, locale);
    const payByApplePay = async () => {
      await sara.pay.click();
      await sara.press('checkout.simulated.approve');
    };
    await sara.reachCheckout();

    await test.step('a price that rises as the customer pays is refused, and must be accepted', async () => {
      await page.route('**/api/checkouts', (route) => setPrice(2700).then(() => route.continue()), {
        times: 1,
      });
      try {
        await payByApplePay();
        await sara.sees('checkout.totalRose', { before: sara.money(2500), after: sara.money(2700) });
        await expect(sara.pay).toBeDisabled();
        await sara.press('checkout.acceptTotal');
        await expect(sara.pay).toBeEnabled();
      } finally {
        await setPrice(2500);
      }
      await expect(sara.pay).toContainText(sara.money(2500));
      expect(await processor.charges()).toEqual([]);
    });

    await test.step('the bank is slow, then the connection goes, then the app is closed', async () => {
      await processor.failNext('charge', 'late');
      await page.route('**/api/checkouts', async (route) => {
        await route.fetch();
        await page.route('**/api/**', (later) => later.abort());
        await route.abort();
      });
      await payByApplePay();
      await sara.sees('checkout.waiting.slow.title');
      await sara.sees('checkout.waiting.lost.title');
      await page.goto('about:blank');
      await page.unrouteAll();
      await page.goto('/');
      await sara.tracksOrder(1);
    });
    expect(await processor.charges()).toEqual([2500]);
  });
}

test('a share cannot be paid while the branch is paused, nor twice', async ({ demo, openAs }) => {
  const customer = await demo.signIn();
  const { staff, line, topUp } = await openCounter(demo);
  const group = (await customer.post('/groups', { fulfilment: 'pickup' })).body;
  await customer.put(`/groups/${group.id}/lines`, { lines: [line('Classic Burger')] });
  const page = await openAs(customer, { path: `/checkout/share?groupId=${group.id}` });
  const sara = payerOf(page, customer, 'en');
  const pay = page.getByRole('button', { name: sara.t('groups.pay') });
  await expect(pay).toBeEnabled();

  await staff.patch('/staff/branch', { isPaused: true });
  await sara.sees('menu.paused');
  await expect(pay).toBeDisabled();
  await staff.patch('/staff/branch', { isPaused: false });

  await topUp(customer, 5000);
  await customer.post(`/groups/${group.id}/payments`, {
    expectedTotal: 2500,
    payment: { method: 'balance' },
  });
  await sara.sees('errors.share_paid');
  await expect(pay).toBeDisabled();
  await sara.press('checkout.review');
  await expect(page).toHaveURL(`/groups/${group.id}`);
});

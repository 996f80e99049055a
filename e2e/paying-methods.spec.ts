import { expect, test } from './testing';
import { payerOf } from './testing/payer';
import { openProcessor } from './testing/processor';
import { locales } from './testing/words';

for (const locale of locales) {
  test(`Acceptance 5 (${locale}): cash is pending and for pickup only, and a typed card pays for delivery`, async ({
    demo,
    openAs,
  }) => {
    const customer = await demo.signIn();
    const { lat, lng, deliveryFeeHalalas } = (await demo.anonymous.get('/branch')).body;
    await customer.post('/addresses', { label: 'Home', lat: lat + 0.01, lng });
    const processor = await openProcessor(demo);
    const page = await openAs(customer, { locale, viewport: { width: 320, height: 568 } });
    const sara = payerOf(page, customer, locale);
    const { t } = sara;

    await test.step('a double tap on cash places one order', async () => {
      await sara.reachCheckout();
      await sara.radio('common.method.cash').click();
      await sara.pay.dblclick();
      expect(await sara.tracksOrder(1)).toMatchObject({
        status: 'placed',
        subtotal: 2500,
        payments: [{ method: 'cash', status: 'pending' }],
      });
    });

    await test.step('delivery offers no cash', async () => {
      await sara.startAgain();
      await sara.press('common.back');
      await page.getByRole('button', { name: t('common.increase', { name: '' }).trim() }).click();
      await page.getByRole('radio', { name: t('common.fulfilment.delivery'), exact: true }).click();
      await page.getByRole('radio', { name: 'Home' }).click();
      await page.getByRole('button', { name: t('common.screens.Checkout') }).click();
      await sara.radio('checkout.newCard').click();
      await expect(sara.radio('common.method.cash')).toHaveCount(0);
    });

    await test.step('a card typed in Arabic digits is saved and charged', async () => {
      await sara.pay.click();
      await sara.sees('errors.card_number_invalid');
      const typed = { number: '٤٢٠١٣٢٠١11111010', expiry: '١٢٧٩', code: '۱۲۳', name: 'Sara Ali' };
      for (const [field, text] of Object.entries(typed)) {
        await expect(sara.field(`checkout.card.${field as keyof typeof typed}`)).toBeFocused();
        await page.keyboard.type(text);
      }
      await expect(sara.field('checkout.card.number')).toHaveValue('4201 3201 1111 1010');
      await page.getByRole('checkbox', { name: t('checkout.card.save') }).click();
      await sara.pay.click();
      await sara.answerBank('Approve');
      await expect(page.frameLocator('iframe').getByText('Food order')).toBeVisible();
      await sara.answerBank('Approve');
      expect(await sara.tracksOrder(2)).toMatchObject({
        fulfilment: 'delivery',
        payments: [{ method: 'mada', status: 'captured', lastFour: '1010' }],
      });
      expect(await processor.charges()).toEqual([5000 + deliveryFeeHalalas]);
    });
  });

  test(`Acceptance 7 (${locale}): top-up, a saved card in six taps, Apple Pay, and a rejected order back in the balance`, async ({
    demo,
    openAs,
  }) => {
    const customer = await demo.signIn();
    const processor = await openProcessor(demo);
    const page = await openAs(customer, { locale, path: '/wallet' });
    const sara = payerOf(page, customer, locale);
    const { t, money } = sara;
    const balance = page.getByTestId('balance');
    const card = t('receipt.cardEnding', { brand: t('receipt.brands.mada'), lastFour: '1010' });

    await test.step('a top-up saves its card', async () => {
      await sara.press('wallet.topUp');
      await sara.field('wallet.amount').fill('٩');
      await sara.press('common.continue');
      await expect(page.getByRole('alert')).toHaveText(t('errors.topup_out_of_range'));
      await sara.field('wallet.amount').fill('١٠٠');
      await sara.press('common.continue');
      await sara.radio('checkout.newCard').click();
      await sara.press('checkout.card.testCard', { kind: t('checkout.card.test.approved') });
      await page.getByRole('checkbox', { name: t('checkout.card.save') }).click();
      await page.getByRole('button', { name: `${t('checkout.topUp')} ${money(10_000)}` }).click();
      await sara.answerBank('Approve');
      await expect(page.frameLocator('iframe').getByText('Balance top-up')).toBeVisible();
      await sara.answerBank('Approve');
      await expect(balance).toHaveText(money(10_000));
    });

    await test.step('the saved card pays on the sixth tap', async () => {
      await page.getByRole('tab', { name: t('common.screens.Menu') }).click();
      await sara.reachCheckout();
      await sara.pay.click();
      expect((await sara.tracksOrder(1)).payments).toMatchObject([{ lastFour: '1010', status: 'captured' }]);
    });

    await test.step('Apple Pay', async () => {
      await sara.startAgain();
      await sara.radio('common.method.applepay').click();
      await sara.pay.click();
      await sara.press('checkout.simulated.approve');
      expect((await sara.tracksOrder(2)).payments).toMatchObject([
        { method: 'applepay', status: 'captured' },
      ]);
    });

    await test.step('the balance pays, and gets a rejected order back', async () => {
      await sara.startAgain();
      await sara.radio('common.method.balance').click();
      await sara.pay.click();
      const order = await sara.tracksOrder(3);
      await sara.press('common.back');
      await page.getByRole('tab', { name: t('common.screens.Wallet') }).click();
      await expect(balance).toHaveText(money(7500));
      const staff = await demo.signIn('staff');
      await staff.post(`/orders/${order.id}/status`, { status: 'rejected', rejectReason: 'Too busy' });
      await expect(balance).toHaveText(money(10_000));
      await page.getByRole('button', { name: new RegExp(`^${t('wallet.entries.refund')}`) }).click();
      await sara.sees('receipt.refundTo.balance');
    });
    expect(await processor.charges()).toEqual([10_000, 2500, 2500]);

    await page.goto('/cards');
    await sara.press('common.removeNamed', { name: card });
    await sara.press('common.remove');
    await sara.sees('wallet.cards.none');
  });
}

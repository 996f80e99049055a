import type { Locale } from '@burger/domain';
import { expect, type Page } from '@playwright/test';
import type { TextKey } from '../../app/src/locales/translator';
import type { Account } from './demo';
import { bankButton, fillTestCard, ordersOf, payButton, reachCheckout } from './paying';
import { translators } from './words';

type Values = Record<string, string | number>;

/** Finds things on a page by the keys of their texts, in one language. */
export function readerOf(page: Page, locale: Locale) {
  const { t, money } = translators[locale];
  const button = (key: TextKey, values?: Values) =>
    page.getByRole('button', { name: t(key, values), exact: true });
  return {
    t,
    money,
    button,
    press: (key: TextKey, values?: Values) => button(key, values).last().click(),
    radio: (key: TextKey) => page.getByRole('radio').filter({ has: page.getByText(t(key), { exact: true }) }),
    field: (key: TextKey) => page.getByRole('textbox', { name: t(key) }),
    sees: (key: TextKey, values?: Values) =>
      expect(page.getByText(t(key, values)).filter({ visible: true }).first()).toBeVisible(),
  };
}

/** A customer's moves at the checkout, in one language. */
export function payerOf(page: Page, customer: Account, locale: Locale) {
  const reader = readerOf(page, locale);
  const { t, press } = reader;
  const pay = payButton(page, locale);
  return {
    ...reader,
    pay,
    reachCheckout: () => reachCheckout(page, locale),
    answerBank: (answer: 'Approve' | 'Fail' | 'Cancel') => bankButton(page, new RegExp(answer)).click(),

    async payByTestCard(result: 'approved' | 'declined' | 'insufficient_funds') {
      const name = t('checkout.card.testCard', { kind: t(`checkout.card.test.${result}`) });
      await fillTestCard(page, name, locale);
      await pay.click();
    },

    async typeCard(number: string) {
      await reader.radio('checkout.newCard').click();
      for (const [field, text] of Object.entries({ number, expiry: '1279', code: '123', name: 'Sara Ali' }))
        await reader.field(`checkout.card.${field}` as TextKey).fill(text);
    },

    /** Waits for the tracking screen, and gives its order, which must be the customer's nth. */
    async tracksOrder(nth: number) {
      await expect.poll(() => ordersOf(customer)).toHaveLength(nth);
      const [order] = await ordersOf(customer);
      await expect(page).toHaveURL(`/orders/${order.id}`);
      return order;
    },

    async startAgain() {
      await press('common.back');
      await reachCheckout(page, locale);
    },
  };
}

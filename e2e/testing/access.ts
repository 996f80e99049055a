import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';

export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.filter(({ impact }) => impact === 'serious' || impact === 'critical')).toEqual([]);
}

/** Reaches a control with Tab alone, and presses a key on it. */
export async function tabTo(control: Locator, key: 'Enter' | 'Space') {
  const { keyboard } = control.page();
  const focused = control.and(control.page().locator(':focus-visible'));
  await expect(control).toBeVisible();
  for (let presses = 0; presses < 60 && (await focused.count()) === 0; presses++) await keyboard.press('Tab');
  await expect(control).toBeFocused();
  await keyboard.press(key);
}

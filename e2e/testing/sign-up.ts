import type { Page } from '@playwright/test';
import { newPhone } from '../../server/src/testing/client';

/** Makes a new account from the welcome screen. */
export async function signUp(page: Page, name: string) {
  await page.getByRole('textbox', { name: 'Mobile number' }).fill(newPhone());
  await page.getByRole('button', { name: 'Send code' }).click();
  const shown = await page.getByText(/\b\d{6}\b/).innerText();
  await page.getByLabel('Verification code').fill(/\d{6}/.exec(shown)![0]);
  await page.getByRole('textbox', { name: 'Your name' }).fill(name);
  await page.getByRole('button', { name: 'Continue' }).click();
}

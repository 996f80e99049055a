import { expect, test } from './testing';

test('a pill jumps to its category, whose rows are still there after an item opened in mid-scroll', async ({
  openAs,
}) => {
  const page = await openAs('customer');
  const drinks = page.getByRole('radio', { name: 'Drinks' });
  const heading = page.getByRole('heading', { name: 'Drinks' });
  await drinks.click();
  await expect(heading).toBeInViewport();

  await page.getByTestId('menu-list').evaluate((list) => {
    const row = list.querySelector<HTMLElement>('[aria-label="Add Classic Burger"]');
    list.addEventListener('scroll', () => row?.click(), { once: true });
    list.scrollTop += 2;
  });
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(heading).toBeInViewport();
  await expect(drinks).toBeChecked();
});

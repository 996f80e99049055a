import type { Locale, Role } from '@burger/domain';
import {
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
  test as base,
} from '@playwright/test';
import { type Account, type Demo, startDemo } from './demo';

export { type Account, type Demo, expect };

type Opening = Omit<BrowserContextOptions, 'locale'> & {
  locale?: Locale;
  scheme?: 'light' | 'dark';
  path?: string;
};

type Fixtures = {
  /** Opens the app in a browser of its own: as a role, as an account from `demo.signIn`, or signed out. */
  openAs(who: Role | Account | 'visitor', options?: Opening): Promise<Page>;
};

const PHONE = { width: 390, height: 844 };
const TABLET = { width: 1180, height: 820 };

const savedSession = ({ token, user }: Account) => [
  { name: 'burger:token', value: token },
  { name: 'burger:session', value: JSON.stringify({ user }) },
];

/** Each worker has one demo server, which every test finds open for orders. */
export const test = base.extend<Fixtures, { demo: Demo }>({
  demo: [
    async ({}, use) => {
      const demo = await startDemo();
      await use(demo);
      await demo.close();
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  baseURL: async ({ demo }, use) => {
    await demo.reopen();
    await use(demo.url);
  },

  openAs: async ({ browser, demo, baseURL }, use) => {
    const contexts: BrowserContext[] = [];
    const crashes: Error[] = [];

    await use(async (who, { locale = 'en', scheme = 'light', path = '/', ...options } = {}) => {
      const account = who === 'visitor' ? undefined : typeof who === 'string' ? await demo.signIn(who) : who;
      const context = await browser.newContext({
        baseURL,
        locale,
        colorScheme: scheme,
        viewport: account?.user.role === 'staff' ? TABLET : PHONE,
        storageState: {
          cookies: [],
          origins: account ? [{ origin: demo.url, localStorage: savedSession(account) }] : [],
        },
        ...options,
      });
      contexts.push(context);
      context.on('weberror', (crash) => crashes.push(crash.error()));
      // What the crash screen catches, and what the content policy blocks, shows only in the console.
      context.on('console', (message) => {
        if (
          message.type() === 'error' &&
          /^(Reference|Type)Error|Content Security Policy/.test(message.text())
        )
          crashes.push(new Error(message.text()));
      });
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(crashes, 'uncaught errors in the app').toEqual([]);
  },
});

import {
  type BrowserContext,
  type BrowserContextOptions,
  test as base,
  expect,
  type Page,
} from '@playwright/test';

import { getTestApiUrl } from '../../scripts/testAccount';
import { type Credentials, signIn } from './actions';

/** The logins of the development seed. Tests share them, so they only read. */
export const SEEDED_PRO: Credentials = { email: 'pro@example.com', password: 'hoofnote-dev' };
export const SEEDED_FREE: Credentials = { email: 'free@example.com', password: 'hoofnote-dev' };

const PHONE_SAFE_AREA = { top: 44, bottom: 20 };

/** Opens the app on a new phone, and signs in if given `credentials`. */
type OpenDevice = (credentials?: Credentials | null, options?: BrowserContextOptions) => Promise<Page>;

export const test = base.extend<{ openDevice: OpenDevice }>({
  async openDevice({ browser }, provide) {
    const contexts: BrowserContext[] = [];
    const pageErrors: string[] = [];
    await provide(async (credentials, options) => {
      const context = await browser.newContext({ baseURL: process.env.TEST_PREVIEW_URL, ...options });
      contexts.push(context);
      await context.addInitScript((apiUrl) => localStorage.setItem('apiUrl', apiUrl), getTestApiUrl());
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
      const devTools = await context.newCDPSession(page);
      await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: PHONE_SAFE_AREA });
      await page.goto('/');
      if (credentials) await signIn(page, credentials);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
export { TestAccount } from '../../scripts/testAccount';

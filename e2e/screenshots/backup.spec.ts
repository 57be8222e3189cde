import type { Page } from '@playwright/test';

import { getButton, getField, getText, openTab, pressButton, signIn, tapRating } from '../support/actions';
import { captureScreen } from '../support/capture';
import { expect, test, TestAccount } from '../support/fixtures';

const LONG_NAME = 'Wintermoor’s Midsummer Night’s Dream III';

async function createAccountWithHorse(): Promise<TestAccount> {
  const account = await TestAccount.create();
  await account.putRecord('ride', { horseId: await account.putRecord('horse') });
  return account;
}

async function logRide(page: Page): Promise<void> {
  await pressButton(page, 'Log ride');
  await tapRating(page, 8);
  await pressButton(page, 'Save ride');
}

test('first sync', async ({ openDevice }) => {
  const account = await createAccountWithHorse();
  const page = await openDevice();
  // The first page holds one record, and the second is held back until the pictures are taken.
  let releasePage = (): void => undefined;
  const pageReleased = new Promise<void>((resolve) => (releasePage = resolve));
  await page.route('**/sync?*', async (route) => {
    const url = route.request().url();
    if (!url.endsWith('since=')) await pageReleased;
    await route.continue({ url: `${url}&limit=1` });
  });
  await signIn(page, account);
  await captureScreen(page, 'banner-first-sync');
  await pressButton(page, /^Getting your records/);
  await captureScreen(page, 'backup-first-sync');
  releasePage();
  await expect(getText(page, 'Everything is backed up')).toBeVisible();
  await captureScreen(page, 'backup');
});

test('slow and offline', async ({ openDevice }) => {
  const page = await openDevice(await createAccountWithHorse());
  await page.route('**/rides/*', () => undefined);
  await logRide(page);
  await expect(getButton(page, 'Syncing…')).toBeVisible();
  await captureScreen(page, 'banner-syncing');
  await page.context().setOffline(true);
  await captureScreen(page, 'banner-offline');
  await pressButton(page, /^Offline/);
  await captureScreen(page, 'backup-offline');
});

test('refused records', async ({ openDevice }) => {
  const account = await createAccountWithHorse();
  const page = await openDevice(account);
  const refusal = { code: 'validation_failed', message: 'startedAt is in the future.' };
  await page.route('**/rides/*', (route) =>
    route.fulfill({ status: 422, json: refusal, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await page.context().setOffline(true);
  await openTab(page, 'Horses');
  await pressButton(page, 'Add horse');
  await getField(page, 'Name').fill(LONG_NAME);
  await pressButton(page, /^Save/);
  await expect(getButton(page, 'Skip')).toBeVisible();
  await account.putRecord('horse', { name: 'Atlas' });
  await page.context().setOffline(false);
  await page.goto('/');
  await logRide(page);
  await expect(getButton(page, '2 changes not backed up')).toBeVisible();
  await captureScreen(page, 'banner-refused');
  await pressButton(page, '2 changes not backed up');
  await captureScreen(page, 'backup-refused', { height: 1000 });
  await getButton(page, 'Discard').first().click();
  await captureScreen(page, 'backup-discard');
});

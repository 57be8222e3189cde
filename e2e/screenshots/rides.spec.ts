import { buildRecord } from '@hoofnote/domain/testing/factories';
import type { Page } from '@playwright/test';

import { fillCredentials, getButton, getField, getText, openTab, pressButton } from '../support/actions';
import { captureScreen } from '../support/capture';
import { expect, SEEDED_FREE, SEEDED_PRO, test, TestAccount } from '../support/fixtures';

const LONG_NAME = 'Bartholomew Fitzwilliam of Thistledowne!';
const DISCIPLINES = [
  'Flatwork',
  'Hack',
  'Lesson',
  'Show jumping',
  'Trail',
  'Hunter',
  'Driving',
  'Barrels',
  'Reining',
  'Pole work',
  'Groundwork',
];
const LARGE_SYNC_TIMEOUT_MS = 120_000;
const STATS_HEIGHT = 1750;

async function openFromRidesTab(page: Page, name: string) {
  await openTab(page, 'Rides');
  await pressButton(page, name);
}

function setBillingMode(page: Page, mode: string) {
  return page.evaluate((value) => localStorage.setItem('fakeBillingMode', value), mode);
}

test('rides, stats and recap', async ({ openDevice }) => {
  const page = await openDevice(SEEDED_PRO);
  await openTab(page, 'Rides');
  await expect(getText(page, /this month/)).toBeVisible();
  await captureScreen(page, 'rides');
  await pressButton(page, 'Search rides');
  await getField(page, 'Search rides').fill('polo');
  await expect(getText(page, 'No rides match')).toBeVisible();
  await captureScreen(page, 'rides-no-match');
  await pressButton(page, 'Stats');
  await captureScreen(page, 'stats', { height: STATS_HEIGHT });
  await page.getByRole('tab', { name: 'All time' }).click();
  await pressButton(page, 'Rides as a table');
  await captureScreen(page, 'stats-all-time', { height: STATS_HEIGHT });
  await pressButton(page, 'Back');
  await pressButton(page, 'Year in the Saddle');
  await page
    .getByRole('radio', { name: /^\d{4}$/ })
    .nth(1)
    .click();
  await captureScreen(page, 'recap');
});

test('a large barn with one ride', async ({ openDevice }) => {
  const account = await TestAccount.create({ isPro: true });
  const horseId = await account.putRecord('horse', { name: LONG_NAME });
  for (let index = 1; index < 50; index++) await account.putRecord('horse', { name: `Pony ${index}` });
  const discipline = 'Working equitation, ease of handling';
  await account.putRecord('ride', { horseId, discipline, isCompetition: true, placing: 'First' });
  const page = await openDevice(account);
  await openTab(page, 'Rides');
  await pressButton(page, 'Horse: All horses');
  await captureScreen(page, 'rides-horse-sheet');
  await page.getByRole('radio', { name: LONG_NAME }).click();
  await captureScreen(page, 'rides-long-name');
  await pressButton(page, 'Stats');
  await captureScreen(page, 'stats-one-ride', { height: STATS_HEIGHT });
  await pressButton(page, 'Back');
  await pressButton(page, 'Year in the Saddle');
  await captureScreen(page, 'recap-one-ride');
});

test('ten thousand rides', async ({ openDevice }) => {
  const account = await TestAccount.create({ isPro: true });
  const horseId = await account.putRecord('horse');
  const rides = Array.from({ length: 10_000 }, (_, index) => ({
    ...buildRecord('ride', {
      horseId,
      startedAt: new Date(Date.now() - index ** 1.2 * 7_500_000).toISOString(),
      discipline: DISCIPLINES[index ** 2 % 13] ?? 'Dressage',
      rating: 9 - (index % 3) - Math.floor(index / 2000),
      durationMin: 30 + (index % 45),
    }),
    deleted: false,
  }));
  const page = await openDevice();
  // Added to the first sync page, which is much faster than 10,000 requests.
  await page.route(
    /\/sync\b/,
    async (route) => route.fulfill({ json: { ...(await account.pullAll()), rides } }),
    { times: 1 },
  );
  await fillCredentials(page, account);
  await pressButton(page, 'Sign in');
  await expect(getText(page, /Last ride/)).toBeVisible({ timeout: LARGE_SYNC_TIMEOUT_MS });
  await openFromRidesTab(page, 'Stats');
  await page.getByRole('tab', { name: 'All time' }).click();
  await expect(getText(page, /^10000 rides in/)).toBeVisible();
  await captureScreen(page, 'stats-many-rides', { height: STATS_HEIGHT });
});

test('no rides', async ({ openDevice }) => {
  const account = await TestAccount.create({ isPro: true });
  await account.putRecord('horse');
  const page = await openDevice(account);
  await openTab(page, 'Rides');
  await expect(getButton(page, 'Log your first ride')).toBeVisible();
  await captureScreen(page, 'rides-empty');
  await pressButton(page, 'Year in the Saddle');
  await captureScreen(page, 'recap-empty');
  await page.goto('/paywall');
  await expect(getText(page, 'You have Pro')).toBeVisible();
  await captureScreen(page, 'paywall-pro');
});

test('locked screens', async ({ openDevice }) => {
  const page = await openDevice(SEEDED_FREE);
  await openTab(page, 'Rides');
  await captureScreen(page, 'rides-free');
  await page.goto('/stats');
  await expect(getText(page, 'Part of Pro')).toBeVisible();
  await captureScreen(page, 'stats-locked');
});

test('paywall', async ({ openDevice }) => {
  const page = await openDevice(await TestAccount.create());
  await openFromRidesTab(page, 'Year in the Saddle, Pro');
  await captureScreen(page, 'paywall');
  await pressButton(page, 'Restore');
  await captureScreen(page, 'paywall-nothing-to-restore');
  await page.context().setOffline(true);
  await captureScreen(page, 'paywall-offline');
  await page.context().setOffline(false);
  await page.route('**/entitlements/verify', (route) => route.abort());
  await pressButton(page, 'Purchase');
  await expect(getText(page, /Your purchase is safe/)).toBeVisible();
  await captureScreen(page, 'paywall-pending');
});

test('paywall when the store does not approve', async ({ openDevice }) => {
  const page = await openDevice(SEEDED_FREE);
  await openFromRidesTab(page, 'Stats, Pro');
  for (const mode of ['cancel', 'fail']) {
    await setBillingMode(page, mode);
    await pressButton(page, 'Purchase');
    await captureScreen(page, `paywall-${mode}`);
  }
  await setBillingMode(page, 'hang');
  await page.reload();
  await expect(getText(page, 'Loading prices…')).toBeVisible();
  await captureScreen(page, 'paywall-loading');
  await setBillingMode(page, 'unreachable');
  await page.reload();
  await expect(getText(page, 'Couldn’t get the prices from the store.')).toBeVisible();
  await captureScreen(page, 'paywall-no-prices');
  await setBillingMode(page, 'none');
  await page.reload();
  await expect(getText(page, /unavailable|aren’t available/)).toBeVisible();
  await captureScreen(page, 'paywall-no-store');
});

test('paywall after Pro has lapsed', async ({ openDevice }) => {
  const page = await openDevice(await TestAccount.create({ isPro: true }));
  await page.clock.setSystemTime(Date.now() + 400 * 86_400_000);
  await page.goto('/paywall?reason=horse');
  await expect(getText(page, /Your Pro plan ended/)).toBeVisible();
  await captureScreen(page, 'paywall-lapsed');
});

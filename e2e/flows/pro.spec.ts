import { readFileSync } from 'node:fs';

import { getButton, getText, openTab, pressButton } from '../support/actions';
import { expect, test, TestAccount } from '../support/fixtures';

test('a purchase made during an outage outlasts a restart, and starts Pro', async ({ openDevice }) => {
  const account = await TestAccount.create();
  const page = await openDevice(account);
  await openTab(page, 'Rides');
  await pressButton(page, 'Stats, Pro');
  await page.route('**/entitlements/verify', (route) => route.abort());
  await pressButton(page, 'Purchase');
  await expect(getText(page, /Your purchase is safe/)).toBeVisible();
  await page.goto('/paywall');
  await expect(getText(page, /Your purchase is safe/)).toBeVisible();
  await page.unrouteAll();
  await page.goto('/rides');
  await expect(getButton(page, 'Stats')).toBeVisible();
  expect((await account.pullAll()).user.plan).toBe('pro');
});

test('Share offers the recap card as a PNG', async ({ openDevice }) => {
  const account = await TestAccount.create({ isPro: true });
  const horseId = await account.putRecord('horse');
  for (const month of ['03', '04', '04', '05', '05', '05', '09'])
    await account.putRecord('ride', { horseId, startedAt: `2025-${month}-10T10:00:00Z` });
  const page = await openDevice(account);
  await openTab(page, 'Rides');
  await pressButton(page, 'Year in the Saddle');
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Share')]);
  const path = test.info().outputPath(download.suggestedFilename());
  await download.saveAs(path);
  expect(download.suggestedFilename()).toBe('year-in-the-saddle-2025.png');
  expect(readFileSync(path).toString('latin1', 1, 4)).toBe('PNG');
});

import { getButton, pressButton } from '../support/actions';
import { captureScreen } from '../support/capture';
import { expect, SEEDED_FREE, SEEDED_PRO, test } from '../support/fixtures';

test('Providers', async ({ openDevice }) => {
  const page = await openDevice(SEEDED_PRO);
  await page.goto('/providers');
  await expect(getButton(page, /^Valley Equine/)).toBeVisible();
  await captureScreen(page, 'providers');
  await pressButton(page, /^Valley Equine/);
  await captureScreen(page, 'provider');
  await pressButton(page, 'Edit provider');
  await captureScreen(page, 'provider-form');
});

test('Providers of a new account', async ({ openDevice }) => {
  const page = await openDevice(SEEDED_FREE);
  await page.goto('/providers');
  await expect(getButton(page, 'Add provider')).toBeVisible();
  await captureScreen(page, 'providers-empty');
});

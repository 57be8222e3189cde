import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { getButton, getText, openTab, pressButton } from '../support/actions';
import { captureScreen } from '../support/capture';
import { expect, test, TestAccount } from '../support/fixtures';
import { choosePhoto, drawPhoto } from '../support/photos';

const LONG_NAME = 'Wandering Westfold Moonlight Serenade II';

function refuseUploads(page: Page, status: number, code: string) {
  return page.route('**/files/*', (route) =>
    route.fulfill({ status, json: { code }, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
}

async function openHorseForm(page: Page, name: string) {
  await pressButton(page, new RegExp(`^${name}`));
  await pressButton(page, 'Edit horse');
}

async function savePhoto(page: Page, photo: Buffer) {
  await choosePhoto(page, photo);
  await expect(getButton(page, 'Remove photo')).toBeVisible();
  await pressButton(page, 'Save horse');
  await expect(getButton(page, 'Edit horse')).toBeVisible();
}

test('photos', async ({ openDevice }) => {
  const account = await TestAccount.create({ isPro: true });
  await account.putRecord('horse', { color: 'Bay', breed: 'Irish Sport Horse' });
  await account.putRecord('horse', { name: LONG_NAME, color: 'Grey', breed: 'Connemara' });
  await account.putRecord('horse', { name: 'Zephyr', photoUri: `/files/${randomUUID()}` });
  // Granting one permission denies all others, and so the camera.
  const page = await openDevice(account, { permissions: ['notifications'] });
  await openTab(page, 'Horses');

  await openHorseForm(page, 'Juniper');
  await pressButton(page, 'Take photo');
  await expect(getButton(page, 'Open settings')).toBeVisible();
  await captureScreen(page, 'photo-denied');
  await choosePhoto(page, Buffer.from('not an image'));
  await expect(getText(page, /Couldn’t open that photo/)).toBeVisible();
  await captureScreen(page, 'photo-unreadable');
  await savePhoto(page, await drawPhoto(page));
  await pressButton(page, 'Back');

  await openHorseForm(page, LONG_NAME);
  await refuseUploads(page, 422, 'unsupported_file');
  await savePhoto(page, await drawPhoto(page, 'white'));
  await captureScreen(page, 'photo-detail');
  await pressButton(page, 'Edit horse');
  await expect(getButton(page, 'Try the backup again')).toBeVisible();
  await captureScreen(page, 'photo-refused');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await captureScreen(page, 'photo-cards');

  await openHorseForm(page, 'Zephyr');
  await captureScreen(page, 'photo-awaited');
});

test('recent exports', async ({ openDevice }) => {
  const account = await TestAccount.create({ isPro: true });
  await account.putRecord('healthEvent', { horseId: await account.putRecord('horse', { name: LONG_NAME }) });
  await account.putRecord('horse');
  const page = await openDevice(account);
  await page.goto('/exports');
  await expect(getText(page, 'No recent exports')).toBeVisible();
  await captureScreen(page, 'exports-empty');

  async function exportEvents() {
    const upload = page.waitForResponse((response) => response.request().method() === 'PUT');
    await pressButton(page, 'Export CSV');
    await upload;
  }

  await pressButton(page, 'Go to Health');
  await exportEvents();
  await captureScreen(page, 'export-saved');
  await pressButton(page, /All horses/);
  await page.getByRole('radio', { name: LONG_NAME }).click();
  await exportEvents();
  await refuseUploads(page, 402, 'pro_required');
  await exportEvents();
  await expect(getText(page, /only on this phone/)).toBeVisible();
  await page.goto('/exports');
  await expect(getText(page, 'Backed up')).toBeVisible();
  await captureScreen(page, 'exports');

  await page.route('**/files?*', () => undefined);
  await page.reload();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'exports-loading');

  await page.route('**/files?*', (route) => route.abort());
  await page.reload();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'exports-failed');
  await page.context().setOffline(true);
  await pressButton(page, 'Back up again');
  await expect(getText(page, /Waiting to back up/)).toBeVisible();
  await captureScreen(page, 'exports-offline');
});

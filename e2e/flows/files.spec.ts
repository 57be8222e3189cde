import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import { parse } from 'csv-parse/sync';

import { getButton, getText, openTab, pressButton } from '../support/actions';
import { expect, test, TestAccount } from '../support/fixtures';
import { choosePhoto, drawPhoto } from '../support/photos';

function getCardPhoto(page: Page) {
  return getButton(page, /^Juniper/).locator('img');
}

async function savePhoto(page: Page) {
  await openTab(page, 'Horses');
  await pressButton(page, /^Juniper/);
  await pressButton(page, 'Edit horse');
  await choosePhoto(page, await drawPhoto(page));
  await expect(getButton(page, 'Remove photo')).toBeVisible();
  await pressButton(page, 'Save horse');
}

async function readSharedFile(page: Page, buttonName: string | RegExp) {
  const download = page.waitForEvent('download');
  await pressButton(page, buttonName);
  return readFile(await (await download).path());
}

test('a resized photo appears on a second device without a refresh, also after its horse', async ({
  openDevice,
}) => {
  const account = await TestAccount.create();
  await account.putRecord('horse');
  const [first, second] = [await openDevice(account), await openDevice(account)];
  await openTab(second, 'Horses');
  const missingPhoto = second.waitForResponse((response) => response.status() === 404);
  await first.route('**/files/*', (route) => missingPhoto.then(() => route.continue()));

  await savePhoto(first);

  await expect(getCardPhoto(second)).toHaveJSProperty('naturalWidth', 1600);
});

test('a photo saved offline reaches a second device on reconnect', async ({ openDevice }) => {
  const account = await TestAccount.create();
  await account.putRecord('horse');
  const [first, second] = [await openDevice(account), await openDevice(account)];
  await openTab(second, 'Horses');
  await first.context().setOffline(true);
  await savePhoto(first);
  await expect(getText(first, 'Juniper saved')).toBeVisible();

  await first.context().setOffline(false);

  await expect(getCardPhoto(second)).toBeVisible();
});

test('an export downloads unchanged on a second device', async ({ openDevice }) => {
  const account = await TestAccount.create({ isPro: true });
  const notes = 'She said "steady", then\nbolted';
  await account.putRecord('healthEvent', {
    horseId: await account.putRecord('horse', { name: 'Éowyn' }),
    notes,
  });
  const first = await openDevice(account);
  await openTab(first, 'Health');
  const upload = first.waitForResponse((response) => response.request().method() === 'PUT');
  const exported = await readSharedFile(first, 'Export CSV');
  await upload;

  const second = await openDevice(account);
  await second.goto('/exports');
  const downloaded = await readSharedFile(second, /^Hoofnote health records/);

  expect(downloaded).toEqual(exported);
  expect(parse(downloaded, { bom: true, columns: true })).toMatchObject([{ horse: 'Éowyn', notes }]);
});

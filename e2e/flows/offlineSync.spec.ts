import { randomUUID } from 'node:crypto';

import {
  fillCredentials,
  getButton,
  getField,
  getText,
  openTab,
  pickDate,
  pressButton,
  selectOption,
  tapRating,
} from '../support/actions';
import { expect, test, TestAccount } from '../support/fixtures';

function getMostRecentFirstOfMarch(): string {
  const now = new Date();
  return `${now.getFullYear() - (now.getMonth() < 2 ? 1 : 0)}-03-01`;
}

test('acceptance 2 and 11: records logged offline reach a second device', async ({ openDevice }) => {
  const credentials = { email: `${randomUUID()}@example.com`, password: 'correct horse battery' };
  const phone = await openDevice();
  await pressButton(phone, 'New here? Create an account');
  await fillCredentials(phone, credentials);
  await pressButton(phone, 'Create account');
  await pressButton(phone, 'Add your first horse');
  await getField(phone, 'Name').fill('Juniper');
  await pressButton(phone, 'Save horse');
  await pressButton(phone, 'Skip');
  const secondPhone = await openDevice(credentials);
  await expect(getButton(secondPhone, 'Log ride')).toBeVisible();

  await phone.context().setOffline(true);
  await expect(getText(phone, 'Offline. Changes are saved on this phone.')).toBeVisible();
  await pressButton(phone, 'Log ride');
  await selectOption(phone, 'Discipline', 'Dressage');
  await tapRating(phone, 8);
  await pressButton(phone, 'Save ride');
  await pressButton(phone, 'Log health event');
  await pickDate(phone, 'Date', getMostRecentFirstOfMarch());
  await expect(getText(phone, /^Next due 12 Apr/)).toBeVisible();
  await pressButton(phone, 'Save event');
  await expect(getButton(phone, /^Farrier · Juniper, 12 Apr/)).toBeVisible();
  await expect(getButton(secondPhone, /^Farrier · Juniper/)).toBeHidden();

  await phone.context().setOffline(false);
  await expect(getButton(secondPhone, /^Farrier · Juniper, 12 Apr/)).toBeVisible();
  await openTab(secondPhone, 'Rides');
  await expect(getButton(secondPhone, /^Dressage · 45 min.*rated 8 of 10/)).toBeVisible();
});

test('a ride survives a restart without the server, and uploads afterwards', async ({ openDevice }) => {
  const account = await TestAccount.create();
  await account.putRecord('ride', { horseId: await account.putRecord('horse') });
  const phone = await openDevice(account);
  await phone.route(`${process.env.TEST_API_URL}/**`, (route) => route.abort());
  await pressButton(phone, 'Log ride');
  await tapRating(phone, 3);
  await pressButton(phone, 'Save ride');
  await expect(getText(phone, 'Ride saved')).toBeVisible();

  await phone.goto('/');
  await openTab(phone, 'Rides');
  await expect(getButton(phone, /rated 3 of 10/)).toBeVisible();
  await phone.unrouteAll();
  await expect.poll(async () => (await account.pullAll()).rides.length, { timeout: 60_000 }).toBe(2);
});

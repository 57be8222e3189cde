import { addCalendarDays, toCalendarDate } from '@hoofnote/domain/calendar';

import {
  fillCredentials,
  getButton,
  getField,
  getText,
  pressButton,
  waitForDashboard,
} from '../support/actions';
import { captureScreen } from '../support/capture';
import { expect, test, TestAccount } from '../support/fixtures';

const LONG_NAME = 'Wintergreen Meadowlark of Hollow Brook I';
const LONG_EMAIL = 'wintergreen.meadowlark.stables@example.com';
const SETTINGS_HEIGHT = 1560;

test('signed out', async ({ openDevice }) => {
  const page = await openDevice();
  await expect(getButton(page, 'Continue with Test account')).toBeVisible();
  await fillCredentials(page, { email: LONG_EMAIL, password: 'wrong password' });
  await pressButton(page, 'Sign in');
  await expect(getText(page, /don’t match/)).toBeVisible();
  await captureScreen(page, 'sign-in-error');

  await pressButton(page, 'Forgot password?');
  await captureScreen(page, 'reset-request');
  await pressButton(page, 'Send code');
  await getField(page, 'Code').fill('12345678');
  await getField(page, 'New password').fill('a new long password');
  await pressButton(page, 'Save and sign in');
  await expect(getText(page, /^That code is wrong/)).toBeVisible();
  await captureScreen(page, 'reset-code');

  await pressButton(page, 'Back');
  await pressButton(page, 'New here? Create an account');
  await captureScreen(page, 'sign-up');
});

test('settings', async ({ openDevice }) => {
  const account = await TestAccount.create({ isPro: true });
  const today = toCalendarDate(new Date());
  const horseId = await account.putRecord('horse');
  await account.putRecord('healthEvent', { horseId, nextDueDate: addCalendarDays(today, 2) });
  await account.putRecord('healthEvent', {
    horseId: await account.putRecord('horse', { name: LONG_NAME }),
    type: 'vaccination',
    vaccineName: 'Influenza',
    nextDueDate: addCalendarDays(today, 9),
  });
  const page = await openDevice(account);
  await expect(getButton(page, /^Farrier · Juniper/)).toBeVisible();
  await page.waitForFunction(() => localStorage.getItem('notificationPermission') === 'granted');
  await page.goto('/settings');
  await expect(getText(page, 'Next reminders')).toBeVisible();
  await captureScreen(page, 'settings', { height: SETTINGS_HEIGHT });

  await pressButton(page, /^Time of day: /);
  await captureScreen(page, 'settings-hour');
  await pressButton(page, 'Dismiss');
  await pressButton(page, /^Next reminders: /);
  await captureScreen(page, 'reminders');
  await pressButton(page, 'Back');
  await pressButton(page, 'Change password');
  await captureScreen(page, 'change-password');
  await pressButton(page, 'Close');
  await pressButton(page, 'Delete account');
  await captureScreen(page, 'delete-account');
  await pressButton(page, 'Delete my account');
  await captureScreen(page, 'delete-account-confirmation');
  await pressButton(page, 'Delete for good');
  await expect(getButton(page, 'Continue with Test account')).toBeVisible();
  await captureScreen(page, 'sign-in-deleted');
});

test('settings of a new account', async ({ openDevice }) => {
  const page = await openDevice();
  await pressButton(page, 'New here? Create an account');
  await fillCredentials(page, { email: `new.${LONG_EMAIL}`, password: 'a long password' });
  await pressButton(page, 'Create account');
  await waitForDashboard(page);
  await page.evaluate(() => localStorage.setItem('notificationPermission', 'denied'));
  await page.goto('/settings');
  await expect(getButton(page, 'Open system settings')).toBeVisible();
  await captureScreen(page, 'settings-denied');

  await page.evaluate(() => localStorage.removeItem('notificationPermission'));
  await page.reload();
  await pressButton(page, 'Allow notifications');
  await expect(getText(page, 'No reminders yet')).toBeVisible();
  await captureScreen(page, 'settings-empty', { height: SETTINGS_HEIGHT });

  await page.context().setOffline(true);
  await page.getByRole('switch', { name: 'Remind me', exact: true }).click();
  await pressButton(page, 'Sign out');
  await expect(getButton(page, 'Sign out anyway')).toBeVisible();
  await captureScreen(page, 'sign-out-unsynced');
});

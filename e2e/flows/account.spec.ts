import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { getTestApiUrl } from '../../scripts/testAccount';
import {
  fillCredentials,
  getButton,
  getField,
  getText,
  pressButton,
  signIn,
  waitForDashboard,
} from '../support/actions';
import { expect, test, TestAccount } from '../support/fixtures';

const NEW_PASSWORD = 'a new long password';

async function readResetCode(email: string): Promise<string> {
  const response = await fetch(`${getTestApiUrl()}/dev/mail?${new URLSearchParams({ to: email })}`);
  const [{ body }] = (await response.json()) as [{ body: string }];
  return /\d{8}/.exec(body)![0];
}

async function answerIssuer(page: Page, email: string, buttonName = 'Continue'): Promise<void> {
  const [popup] = await Promise.all([
    page.waitForEvent('popup'),
    pressButton(page, 'Continue with Test account'),
  ]);
  await getField(popup, 'Email').fill(email);
  await pressButton(popup, buttonName);
}

test('a mailed code resets the password, and ends the other sessions', async ({ openDevice }) => {
  const account = await TestAccount.create();
  const otherPhone = await openDevice(account);
  const page = await openDevice();
  await getField(page, 'Email').fill(account.email);
  await pressButton(page, 'Forgot password?');
  await pressButton(page, 'Send code');
  await getField(page, 'New password').fill(NEW_PASSWORD);
  await getField(page, 'Code').fill(await readResetCode(account.email));
  await pressButton(page, 'Save and sign in');
  await waitForDashboard(page);

  await otherPhone.reload();
  await expect(getText(otherPhone, /^Please sign in again/)).toBeVisible();
  await signIn(otherPhone, { email: account.email, password: NEW_PASSWORD });
});

test('a changed password works after signing out', async ({ openDevice }) => {
  const account = await TestAccount.create();
  const page = await openDevice(account);
  await page.goto('/settings');
  await pressButton(page, 'Change password');
  await getField(page, 'Current password').fill(account.password);
  await getField(page, 'New password').fill(NEW_PASSWORD);
  await pressButton(page, 'Save password');
  await pressButton(page, 'Sign out');
  await pressButton(page, 'Sign out of this phone');
  await signIn(page, { email: account.email, password: NEW_PASSWORD });
});

test('the local issuer creates an account without a password', async ({ openDevice }) => {
  const email = `platform-${randomUUID().slice(0, 8)}@example.com`;
  const page = await openDevice();
  await answerIssuer(page, email);
  await waitForDashboard(page);
  await page.goto('/settings');
  await expect(getText(page, email)).toBeVisible();
  await expect(getButton(page, 'Change password')).toBeHidden();
});

test('a platform identity is not linked to an account by its email', async ({ openDevice }) => {
  const account = await TestAccount.create();
  const page = await openDevice();
  await answerIssuer(page, account.email);
  await expect(getText(page, /^That email already has an account/)).toBeVisible();
});

test('a setting changed offline reaches a second phone', async ({ openDevice }) => {
  const account = await TestAccount.create();
  const [page, otherPhone] = [await openDevice(account), await openDevice(account)];
  await Promise.all([page.goto('/settings'), otherPhone.goto('/settings')]);
  await expect(getText(page, 'Everything is backed up')).toBeVisible();
  await page.context().setOffline(true);
  await page.getByRole('radio', { name: '7 days before' }).click();
  await expect(getText(page, '1 change waiting to sync')).toBeVisible();
  await page.context().setOffline(false);
  await expect(otherPhone.getByRole('radio', { name: '7 days before' })).toBeChecked();
});

test('deleting the account clears a second phone, and its sign-in stops working', async ({ openDevice }) => {
  const account = await TestAccount.create();
  await account.putRecord('horse');
  const [page, otherPhone] = [await openDevice(account), await openDevice(account)];
  await page.goto('/settings');
  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete for good');
  await expect(getText(page, /^This account was deleted/)).toBeVisible();
  await expect(getText(otherPhone, /^This account was deleted/)).toBeVisible();

  await fillCredentials(page, account);
  await pressButton(page, 'Sign in');
  await expect(getText(page, 'That email and password don’t match.')).toBeVisible();
});

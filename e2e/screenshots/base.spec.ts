import {
  getButton,
  openTab,
  pressButton,
  selectOption,
  swipeLeft,
  tapRating,
  fillCredentials,
  getText,
} from '../support/actions';
import { captureScreen } from '../support/capture';
import { expect, SEEDED_PRO, test, TestAccount } from '../support/fixtures';

test('base', async ({ openDevice }) => {
  const page = await openDevice(SEEDED_PRO);
  await captureScreen(page, 'dashboard');
  await pressButton(page, /^Farrier · Juniper/);
  await captureScreen(page, 'due-sheet');
  await pressButton(page, 'Dismiss');
  await pressButton(page, 'Log ride');
  await tapRating(page, 8);
  await captureScreen(page, 'ride-form');
  await pressButton(page, /^Horse: /);
  await captureScreen(page, 'ride-form-horse');
  await page.getByRole('dialog').getByLabel('Atlas').click();
  await selectOption(page, 'Discipline', 'Hack');
  await pressButton(page, 'Close');
  await captureScreen(page, 'discard');
  await pressButton(page, 'Discard');
  for (const tab of ['Horses', 'Health', 'Rides']) {
    await openTab(page, tab);
    await captureScreen(page, tab);
  }
  await swipeLeft(page, getButton(page, /rated/).first());
  await captureScreen(page, 'swipe');
});

test('empty', async ({ openDevice }) => {
  const page = await openDevice();
  await fillCredentials(page, { email: 'a@example.com', password: 'x' });
  await pressButton(page, 'Sign in');
  await expect(getText(page, /don’t match/)).toBeVisible();
  await captureScreen(page, 'sign-in');
  await fillCredentials(page, await TestAccount.create());
  await pressButton(page, 'Sign in');
  await expect(getButton(page, 'Add your first horse')).toBeVisible();
  await page.context().setOffline(true);
  await captureScreen(page, 'empty');
});

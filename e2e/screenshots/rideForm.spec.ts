import { getButton, getField, getText, openTab, pressButton, swipeLeft, tapRating } from '../support/actions';
import { captureScreen } from '../support/capture';
import { expect, test, TestAccount } from '../support/fixtures';

const LONG_NAME = 'Bartholomew Fitzwilliam of Thistledowne!';
const FORM_HEIGHT = 1200;

test('a first ride', async ({ openDevice }) => {
  const account = await TestAccount.create();
  await account.putRecord('horse', { color: 'Bay' });
  await account.putRecord('horse', { name: LONG_NAME, color: 'Gray' });
  const page = await openDevice(account);
  await pressButton(page, 'Log ride');
  await captureScreen(page, 'ride-form');
  await page.getByRole('radio', { name: 'Other' }).click();
  await getField(page, 'Minutes').fill('0');
  await pressButton(page, 'Save ride');
  await expect(getText(page, /^Rate the ride/)).toBeVisible();
  await captureScreen(page, 'ride-form-errors', { height: FORM_HEIGHT });
  await pressButton(page, /^Date: /);
  await captureScreen(page, 'ride-form-date');
  await pressButton(page, 'Done');
  await pressButton(page, /^Horse: /);
  await captureScreen(page, 'ride-form-horses');
  await page.getByRole('dialog').getByLabel(LONG_NAME, { exact: true }).click();
  await pressButton(page, /^Discipline: /);
  await captureScreen(page, 'ride-form-disciplines');
});

test('a saved ride', async ({ openDevice }) => {
  const account = await TestAccount.create();
  const horseId = await account.putRecord('horse', { color: 'Bay' });
  await account.putRecord('ride', {
    horseId,
    isCompetition: true,
    placing: '2nd',
    notes: 'Softer in left canter',
  });
  const page = await openDevice(account);
  await openTab(page, 'Rides');
  await pressButton(page, /^Dressage/);
  await tapRating(page, 9);
  await captureScreen(page, 'ride-form-edit', { height: FORM_HEIGHT });
  await pressButton(page, 'Save ride');
  await swipeLeft(page, getButton(page, /^Dressage/));
  await pressButton(page, 'Delete');
  await expect(getButton(page, 'Undo')).toBeVisible();
  await captureScreen(page, 'ride-deleted');
});

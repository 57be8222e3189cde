import { getButton, getField, getText, openTab, pickDate, pressButton, swipeLeft } from '../support/actions';
import { captureScreen } from '../support/capture';
import { getDateFromToday } from '../support/dates';
import { expect, SEEDED_PRO, test, TestAccount } from '../support/fixtures';

const LONG_NAME = 'Midnight Serenade of Willowbrook Meadows';

test('Dashboard', async ({ openDevice }) => {
  const page = await openDevice(SEEDED_PRO);
  await captureScreen(page, 'dashboard');
  await pressButton(page, /^Farrier · Juniper/);
  await captureScreen(page, 'due-actions');
  await pressButton(page, 'Dismiss');
  await pressButton(page, /vaccines · 3 horses/);
  await captureScreen(page, 'due-actions-group');
  await pressButton(page, 'Log visit');
  await captureScreen(page, 'event-form-group', { height: 1900 });
});

test('Dashboard and Health of a new account', async ({ openDevice }) => {
  const account = await TestAccount.create();
  const page = await openDevice(account);
  await page.context().setOffline(true);
  await captureScreen(page, 'dashboard-empty-offline');
  await openTab(page, 'Health');
  await captureScreen(page, 'health-empty');
  await pressButton(page, 'Costs');
  await captureScreen(page, 'costs-empty');
  await pressButton(page, 'Back');
  await page.context().setOffline(false);
  await account.putRecord('horse');
  await openTab(page, 'Dashboard');
  await expect(getButton(page, 'Log ride')).toBeVisible();
  await captureScreen(page, 'dashboard-nothing-due');
});

test('Health', async ({ openDevice }) => {
  const page = await openDevice(SEEDED_PRO);
  await openTab(page, 'Health');
  await captureScreen(page, 'health');
  await swipeLeft(page, getButton(page, /^Vet · Pippin/));
  await expect(getButton(page, 'Delete')).toBeVisible();
  await captureScreen(page, 'health-swiped');
  await pressButton(page, 'Type: All types');
  await captureScreen(page, 'health-filter');
  await pressButton(page, 'Dismiss');
  await pressButton(page, 'Search health');
  await getField(page, 'Search health').fill('colic');
  await captureScreen(page, 'health-no-match');
  await pressButton(page, 'Costs');
  await page.getByRole('radio').nth(1).click();
  await captureScreen(page, 'costs', { height: 1300 });
});

test('Health Event Form', async ({ openDevice }) => {
  const page = await openDevice(SEEDED_PRO);
  const chooseType = (name: string) => page.getByRole('radio', { name, exact: true }).click();
  await pressButton(page, 'Log health event');
  await getField(page, 'Cost').fill('80-90');
  await pressButton(page, 'Save event');
  await captureScreen(page, 'event-form-errors');
  await getField(page, 'Cost').fill('180');
  await page.getByRole('checkbox', { name: 'Juniper' }).click();
  await captureScreen(page, 'event-form-farrier', { height: 1100 });
  await chooseType('Deworming');
  await chooseType('Egg count');
  await getField(page, 'Eggs per gram').fill('150');
  await captureScreen(page, 'event-form-egg-count', { height: 1100 });
  await chooseType('Weight');
  await getField(page, 'Weight').fill('');
  await pressButton(page, 'Estimate from girth and length');
  await getField(page, 'Heart girth').fill('198');
  await getField(page, 'Body length').fill('170');
  await captureScreen(page, 'event-form-weight', { height: 1100 });
  await pressButton(page, 'Close');
  await captureScreen(page, 'discard-changes');
});

test('long names and a reminder’s screen', async ({ openDevice }) => {
  const account = await TestAccount.create();
  const horseId = await account.putRecord('horse', { name: LONG_NAME });
  const providerId = await account.putRecord('provider', {
    name: 'Greater Willowbrook Equine Hospital',
    phone: '202 555 0117',
  });
  const dates = { date: getDateFromToday(-38), nextDueDate: getDateFromToday(-3) };
  const id = await account.putRecord('healthEvent', {
    horseId,
    providerId,
    cost: 1250.5,
    shoeType: 'Full set',
    ...dates,
  });
  const page = await openDevice(account);
  await captureScreen(page, 'dashboard-long-name');
  await page.goto(`/due-item?id=${id}`);
  await expect(getButton(page, 'Log visit')).toBeVisible();
  await captureScreen(page, 'due-item');
  await pressButton(page, 'Log visit');
  await pickDate(page, 'Date', getDateFromToday(-1));
  await captureScreen(page, 'event-form-long-name', { height: 1200 });
  await pressButton(page, 'Save event');
  await expect(getText(page, 'No longer due')).toBeVisible();
  await captureScreen(page, 'due-item-done');
  await page.goto('/health-event-form?id=unknown');
  await expect(getText(page, 'Not found')).toBeVisible();
  await captureScreen(page, 'not-found');
});

import { getButton, getField, openTab, pickDate, pressButton } from '../support/actions';
import { getDateFromToday } from '../support/dates';
import { expect, test, TestAccount } from '../support/fixtures';

test('a first horse and its last farrier date fill the Dashboard of a second phone', async ({
  openDevice,
}) => {
  const account = await TestAccount.create();
  const page = await openDevice(account);
  await pressButton(page, 'Add your first horse');
  await getField(page, 'Name').fill('Juniper');
  await pressButton(page, 'Save horse');
  await pickDate(page, 'Farrier', getDateFromToday(-44));
  await pressButton(page, 'Save dates');

  const secondPage = await openDevice(account);
  await expect(getButton(secondPage, /^Farrier · Juniper.*2 days overdue/)).toBeVisible();
});

test('acceptance 10: a horse deleted offline takes its rides and events off the server', async ({
  openDevice,
}) => {
  const account = await TestAccount.create();
  const horseId = await account.putRecord('horse');
  await account.putRecord('ride', { horseId });
  await account.putRecord('healthEvent', { horseId });
  const page = await openDevice(account);
  await openTab(page, 'Horses');
  await pressButton(page, /^Juniper/);
  await pressButton(page, 'Edit horse');

  await page.context().setOffline(true);
  await pressButton(page, 'Delete horse');
  await pressButton(page, 'Delete permanently');
  await expect(getButton(page, 'Add horse')).toBeVisible();
  await page.context().setOffline(false);

  await expect
    .poll(async () => {
      const { horses, rides, healthEvents } = await account.pullAll();
      return [...horses, ...rides, ...healthEvents].filter((record) => !record.deleted);
    })
    .toEqual([]);
});

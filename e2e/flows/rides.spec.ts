import { getButton, openTab, pressButton, swipeLeft } from '../support/actions';
import { expect, test, TestAccount } from '../support/fixtures';

async function createAccountWithRide() {
  const account = await TestAccount.create();
  await account.putRecord('ride', { horseId: await account.putRecord('horse'), discipline: 'Hack' });
  return account;
}

test('a swiped ride is deleted once Undo has expired', async ({ openDevice }) => {
  const account = await createAccountWithRide();
  const page = await openDevice(account);
  await openTab(page, 'Rides');
  await swipeLeft(page, getButton(page, /^Hack/));
  await pressButton(page, 'Delete');
  await expect.poll(async () => (await account.pullAll()).rides.filter((ride) => !ride.deleted)).toEqual([]);
});

test('Undo brings a swiped ride back', async ({ openDevice }) => {
  const page = await openDevice(await createAccountWithRide());
  await openTab(page, 'Rides');
  await swipeLeft(page, getButton(page, /^Hack/));
  await pressButton(page, 'Delete');
  await expect(getButton(page, /^Hack/)).toBeHidden();
  await pressButton(page, 'Undo');
  await expect(getButton(page, /^Hack/)).toBeVisible();
});

import { readAppState, writeAppState } from '@/lib/database/appState';
import { listRides } from '@/lib/database/rides';

import { Device } from './device';
import { createSyncedPair, expectConvergence, freezeTimers, TestAccount } from './support';

freezeTimers();

/** A new phone that needs one page for each of the account's four records. */
async function createNewPhone() {
  const account = await TestAccount.create();
  const horseId = await account.putRecord('horse');
  for (const rating of [1, 2, 3]) await account.putRecord('ride', { horseId, rating });
  const phone = await Device.create(account);
  phone.network.pageSize = 1;
  return { account, horseId, phone };
}

test('a first sync reports its progress page by page', async () => {
  const { phone } = await createNewPhone();
  await phone.sync();
  expect(phone.statuses).toEqual([
    ...[null, 0.25, 0.5, 0.75].map((progress) => ({ phase: 'syncing', progress })),
    { phase: 'idle' },
  ]);
});

test('a ride that arrives before its horse is kept, and shown once the horse arrives', async () => {
  const { account, horseId, phone } = await createNewPhone();
  await account.putRecord('horse', { id: horseId, name: 'Atlas' });
  phone.network.pageSize = 3;
  phone.network.runDuringNext(/^GET/, () => (phone.network.isOnline = false));
  await phone.sync();
  expect(await phone.listRecords('ride')).toHaveLength(3);
  expect(await listRides(phone.database, {})).toEqual([]);
  phone.network.isOnline = true;
  await phone.sync();
  expect(await listRides(phone.database, {})).toHaveLength(3);
});

test('an interrupted first sync resumes at its next page after a restart', async () => {
  const { account, phone } = await createNewPhone();
  phone.network.runDuringNext(/^GET/, () => (phone.network.isOnline = false));
  await phone.sync();
  await phone.restart();
  phone.network.isOnline = true;
  await phone.sync();
  await expectConvergence(account, phone);
  expect(phone.network.requests).toHaveLength(4);
});

test('a save made during a first sync is uploaded before the next page', async () => {
  const { phone } = await createNewPhone();
  phone.network.runDuringNext(/^GET/, () => phone.createRecord('provider'));
  await phone.sync();
  expect(phone.network.requests[1]).toMatch(/^PUT \/providers/);
});

test('a page leaves a record with a pending edit alone', async () => {
  const { account, horseId, phone } = await createSyncedPair();
  await account.putRecord('horse', { id: horseId, name: 'From the server' });
  phone.network.runDuringNext(/^GET/, async () => {
    await phone.updateRecord('horse', horseId, { name: 'From the phone' });
    phone.network.isOnline = false;
  });
  await phone.sync();
  expect(await phone.getRecord('horse', horseId)).toMatchObject({ name: 'From the phone' });
});

test('a tombstone removes a record together with its pending edit', async () => {
  const { account, horseId, phone } = await createSyncedPair();
  await account.deleteRecord('horse', horseId);
  phone.network.runDuringNext(/^GET/, () => phone.updateRecord('horse', horseId, { name: 'Atlas' }));
  await phone.sync();
  expect(await expectConvergence(account, phone)).toEqual({});
  expect(phone.network.deliveredBodies).toEqual([]);
});

test('an upload does not advance the cursor', async () => {
  const { horseId, phone } = await createSyncedPair();
  const cursor = await readAppState(phone.database, 'cursor');
  await phone.createRecord('ride', { horseId });
  phone.network.loseNextResponse(/^GET/);
  await phone.sync();
  expect(await readAppState(phone.database, 'cursor')).toBe(cursor);
});

test('after a migration resets the cursor, the pull fills the new column and uploads nothing', async () => {
  const { account, phone } = await createNewPhone();
  await phone.sync();
  await phone.database.query('UPDATE rides SET rating = 0');
  await writeAppState(phone.database, 'cursor', null);
  await phone.sync();
  await expectConvergence(account, phone);
  expect(phone.network.deliveredBodies).toEqual([]);
});

/** The server's database is restored with pg_restore, as docs/deployment.md says. */
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { getUser, saveSettings } from '@/lib/database/user';

import { Device } from './device';
import {
  createSyncedPair,
  DedicatedApi,
  expectConvergence,
  freezeTimers,
  syncInTurn,
  TestAccount,
} from './support';

const directory = mkdtempSync(join(tmpdir(), 'hoofnote-backup-'));
const backupPath = join(directory, 'hoofnote.dump');
let api: DedicatedApi;
beforeAll(async () => void (api = await DedicatedApi.create()));
afterAll(async () => {
  await api.destroy();
  rmSync(directory, { recursive: true });
});
freezeTimers();

/** Two synced phones, and a backup that holds their one horse and its ride. */
async function createBackedUpPair() {
  const pair = await createSyncedPair({ apiUrl: api.url });
  const rideId = await pair.phone.createRecord('ride', { horseId: pair.horseId, rating: 5 });
  await syncInTurn(pair.phone, pair.otherPhone);
  await api.createBackup(backupPath);
  return { ...pair, rideId };
}

test('creates, edits and deletes made since the backup are uploaded again, and nothing else', async () => {
  const { account, phone, otherPhone, horseId, rideId } = await createBackedUpPair();
  const newHorseId = await phone.createRecord('horse');
  await phone.createRecord('healthEvent', { horseId: newHorseId, cost: 85.5, followUpDone: true });
  await phone.deleteRecord('ride', rideId);
  await syncInTurn(phone, otherPhone);
  const recordsBefore = await expectConvergence(account, phone, otherPhone);

  await api.restoreBackup(backupPath);
  otherPhone.network.pageSize = 1;
  await syncInTurn(otherPhone, phone);
  expect(await expectConvergence(account, phone, otherPhone)).toEqual(recordsBefore);
  expect(otherPhone.network.requests).not.toContain(`PUT /horses/${horseId}`);
});

test('a phone with an older version does not overwrite the latest one', async () => {
  const { account, phone, otherPhone, rideId } = await createBackedUpPair();
  await phone.updateRecord('ride', rideId, { rating: 6 });
  await syncInTurn(phone, otherPhone);
  await phone.updateRecord('ride', rideId, { rating: 7 });
  await phone.sync();

  await api.restoreBackup(backupPath);
  await syncInTurn(phone, otherPhone);
  expect((await expectConvergence(account, phone, otherPhone))[rideId]).toMatchObject({ rating: 7 });
});

test('a ride that was pending for a horse that the backup lacks follows its horse', async () => {
  const { account, phone } = await createBackedUpPair();
  const newHorseId = await phone.createRecord('horse');
  await phone.sync();
  const pendingRideId = await phone.createRecord('ride', { horseId: newHorseId });

  await api.restoreBackup(backupPath);
  await phone.sync();
  expect(await expectConvergence(account, phone)).toHaveProperty(pendingRideId);
});

test.each(['synced', 'pending'])('a moved ride survives the %s delete of its former horse', async (state) => {
  const { account, phone, horseId, rideId } = await createBackedUpPair();
  await phone.updateRecord('ride', rideId, { horseId: await phone.createRecord('horse') });
  await phone.sync();
  await phone.deleteRecord('horse', horseId);
  if (state === 'synced') await phone.sync();

  await api.restoreBackup(backupPath);
  await phone.sync();
  expect(await expectConvergence(account, phone)).toHaveProperty(rideId);
});

test('settings return to their latest values, whichever phone syncs last', async () => {
  const { phone, otherPhone } = await createBackedUpPair();
  await saveSettings(otherPhone.database, { reminderHour: 5, currency: 'EUR' });
  await otherPhone.sync();
  await saveSettings(phone.database, { reminderHour: 6 });
  await syncInTurn(phone, otherPhone);

  await api.restoreBackup(backupPath);
  await syncInTurn(phone, otherPhone);
  expect(await getUser(otherPhone.database)).toMatchObject({ reminderHour: 6, currency: 'EUR' });
});

test('a phone that had pushed but never pulled uploads its records again', async () => {
  const { account } = await createBackedUpPair();
  const newPhone = await Device.create(account);
  const providerId = await newPhone.createRecord('provider');
  newPhone.network.loseNextResponse(/^GET/);
  await newPhone.sync();

  await api.restoreBackup(backupPath);
  await newPhone.sync();
  expect(await expectConvergence(account, newPhone)).toHaveProperty(providerId);
});

test('a phone whose session is newer than the backup uploads its records and settings after signing in', async () => {
  const { account } = await createBackedUpPair();
  const newPhone = await Device.create(await account.signInAgain());
  await newPhone.sync();
  const providerId = await newPhone.createRecord('provider');
  await saveSettings(newPhone.database, { reminderHour: 6 });
  await newPhone.sync();

  await api.restoreBackup(backupPath);
  await newPhone.sync();
  expect(newPhone.phase).toBe('sessionExpired');
  await newPhone.signIn((await account.signInAgain()).session);
  await newPhone.sync();
  expect(await expectConvergence(account, newPhone)).toHaveProperty(providerId);
  expect((await account.pullAll()).user.reminderHour).toBe(6);
});

test('an account that the backup lacks is not reported as deleted', async () => {
  await api.createBackup(backupPath);
  const phone = await Device.create(await TestAccount.create({ apiUrl: api.url }));

  await api.restoreBackup(backupPath);
  await phone.sync();
  expect(phone.phase).toBe('sessionExpired');
});

import { readAppState } from '@/lib/database/appState';

import { createSyncedPair, EMPTY_OUTBOX, expectConvergence, freezeTimers, waitUntil } from './support';

freezeTimers();

test.each([/INSERT INTO outbox/, /COMMIT/])('a save that fails at %s changes nothing', async (statement) => {
  const { horseId, phone } = await createSyncedPair();
  phone.disk.failingStatements = statement;
  await expect(phone.updateRecord('horse', horseId, { name: 'Atlas' })).rejects.toThrow('disk is full');
  expect(await phone.getRecord('horse', horseId)).toMatchObject({ name: 'Juniper' });
  expect(await phone.getOutboxSummary()).toEqual(EMPTY_OUTBOX);
});

test('a failed acknowledgement keeps the entry, and says that storage failed', async () => {
  const { horseId, phone } = await createSyncedPair();
  await phone.createRecord('ride', { horseId });
  phone.disk.failingStatements = /INSERT INTO rides/;
  await phone.sync();
  expect(phone.phase).toBe('storageFailed');
  expect((await phone.getOutboxSummary()).unsyncedCount).toBe(1);
});

test('a page that fails part way stores neither its records nor its cursor', async () => {
  const { account, horseId, phone } = await createSyncedPair();
  const cursor = await readAppState(phone.database, 'cursor');
  await account.putRecord('ride', { horseId });
  await account.putRecord('healthEvent', { horseId });
  phone.disk.failingStatements = /INSERT INTO health_events/;
  await phone.sync();
  expect(await phone.listRecords('ride')).toEqual([]);
  expect(await readAppState(phone.database, 'cursor')).toBe(cursor);
});

test('sync recovers by itself once the disk has space', async () => {
  const { account, horseId, phone } = await createSyncedPair();
  await phone.createRecord('ride', { horseId });
  await account.putRecord('ride', { horseId });
  phone.disk.failingStatements = /COMMIT/;
  await phone.sync();
  phone.disk.failingStatements = null;
  jest.advanceTimersToNextTimer();
  await waitUntil(() => phone.phase === 'idle');
  await expectConvergence(account, phone);
  expect(await phone.listRecords('ride')).toHaveLength(2);
});

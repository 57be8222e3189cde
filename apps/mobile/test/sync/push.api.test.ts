import { listDueItems } from '@/lib/database/dueItems';

import { buildErrorResponse } from '../fakes/responses';
import {
  createSyncedPair,
  expectConvergence,
  freezeTimers,
  getServerRecords,
  HOUR_MS,
  syncInTurn,
} from './support';

freezeTimers();

test('a record saved offline reaches a second phone after reconnecting', async () => {
  const { horseId, phone, otherPhone } = await createSyncedPair();
  phone.network.isOnline = false;
  const rideId = await phone.createRecord('ride', { horseId, isCompetition: true, notes: 'Tölt 🐴' });
  await phone.sync();
  phone.network.isOnline = true;
  await syncInTurn(phone, otherPhone);
  expect(await otherPhone.getRecord('ride', rideId)).toMatchObject({ isCompetition: true, notes: 'Tölt 🐴' });
});

test('entries go out in the order of the saves, and none is coalesced', async () => {
  const { horseId, phone } = await createSyncedPair();
  const rideId = await phone.createRecord('ride', { horseId });
  await phone.updateRecord('horse', horseId, { name: 'Atlas' });
  await phone.updateRecord('ride', rideId, { rating: 3 });
  await phone.deleteRecord('ride', rideId);
  await phone.sync();
  expect(phone.network.requests.filter((request) => request !== 'GET /sync')).toEqual([
    `PUT /rides/${rideId}`,
    `PUT /horses/${horseId}`,
    `PUT /rides/${rideId}`,
    `DELETE /rides/${rideId}`,
  ]);
});

test('a sync requested during an upload starts no second request', async () => {
  const { horseId, phone } = await createSyncedPair();
  await phone.createRecord('ride', { horseId });
  phone.network.runDuringNext(/^PUT/, () => void phone.sync());
  await phone.sync();
  expect(phone.network.deliveredBodies).toHaveLength(1);
});

test('a lost response leaves the entry queued, and the retry creates no duplicate', async () => {
  const { account, horseId, phone } = await createSyncedPair();
  await phone.createRecord('ride', { horseId });
  phone.network.loseNextResponse(/^PUT/);
  await phone.sync();
  expect((await phone.getOutboxSummary()).unsyncedCount).toBe(1);
  await phone.sync();
  await expectConvergence(account, phone);
  expect(await phone.listRecords('ride')).toHaveLength(1);
});

test('the retry after a lost response does not overwrite a later edit from another phone', async () => {
  const { account, horseId, phone, otherPhone } = await createSyncedPair();
  await phone.updateRecord('horse', horseId, { name: 'Earlier' });
  phone.network.loseNextResponse(/^PUT/);
  await syncInTurn(phone, otherPhone);
  await otherPhone.updateRecord('horse', horseId, { name: 'Later' });
  await syncInTurn(otherPhone, phone);
  expect((await expectConvergence(account, phone, otherPhone))[horseId]).toMatchObject({ name: 'Later' });
});

test('an edit made during an upload is uploaded too', async () => {
  const { account, horseId, phone } = await createSyncedPair();
  const rideId = await phone.createRecord('ride', { horseId, rating: 5 });
  phone.network.runDuringNext(/^PUT/, () => phone.updateRecord('ride', rideId, { rating: 9 }));
  await phone.sync();
  expect((await expectConvergence(account, phone))[rideId]).toMatchObject({ rating: 9 });
});

test('a delete made during an upload is not undone by the response', async () => {
  const { account, horseId, phone } = await createSyncedPair();
  const rideId = await phone.createRecord('ride', { horseId });
  phone.network.runDuringNext(/^PUT/, () => phone.deleteRecord('ride', rideId));
  await phone.sync();
  expect(await expectConvergence(account, phone)).not.toHaveProperty(rideId);
});

test('an edit that loses takes the winner from the response, without a pull', async () => {
  const { horseId, phone, otherPhone } = await createSyncedPair();
  await phone.updateRecord('horse', horseId, { name: 'Earlier' });
  otherPhone.clockSkewMs = 60_000;
  await otherPhone.updateRecord('horse', horseId, { name: 'Later' });
  await otherPhone.sync();
  phone.network.loseNextResponse(/^GET/);
  await phone.sync();
  expect(await phone.getRecord('horse', horseId)).toMatchObject({ name: 'Later' });
});

test('a delete wins over a later edit', async () => {
  const { account, horseId, phone, otherPhone } = await createSyncedPair();
  await otherPhone.deleteRecord('horse', horseId);
  await otherPhone.sync();
  await phone.updateRecord('horse', horseId, { name: 'Atlas' });
  await phone.createRecord('ride', { horseId });
  await syncInTurn(phone, otherPhone);
  expect(await expectConvergence(account, phone, otherPhone)).toEqual({});
});

test('a ride moved on one phone survives the delete of its former horse on another', async () => {
  const { account, horseId, phone, otherPhone } = await createSyncedPair();
  const rideId = await phone.createRecord('ride', { horseId });
  await syncInTurn(phone, otherPhone);
  await phone.updateRecord('ride', rideId, { horseId: await phone.createRecord('horse') });
  await otherPhone.deleteRecord('horse', horseId);
  await syncInTurn(phone, otherPhone, phone);
  expect(await expectConvergence(account, phone, otherPhone)).toHaveProperty(rideId);
});

test('two offline phones that log the farrier on 1 Mar and 13 Apr both end with one item, due 25 May', async () => {
  const { horseId, phone, otherPhone } = await createSyncedPair();
  await phone.createRecord('healthEvent', { horseId, date: '2025-03-01', nextDueDate: '2025-04-12' });
  await otherPhone.createRecord('healthEvent', { horseId, date: '2025-04-13', nextDueDate: '2025-05-25' });
  expect(await listDueItems(phone.database)).toMatchObject([{ nextDueDate: '2025-04-12' }]);
  await syncInTurn(otherPhone, phone, otherPhone);
  expect(await listDueItems(phone.database)).toMatchObject([{ nextDueDate: '2025-05-25' }]);
  expect(await listDueItems(otherPhone.database)).toMatchObject([{ nextDueDate: '2025-05-25' }]);
});

test.each([
  ['429', () => buildErrorResponse(429, 'rate_limited')],
  ['500', () => buildErrorResponse(500, 'internal_error')],
  ['404 from a proxy', () => new Response('<h1>Not Found</h1>', { status: 404 })],
  ['200 from a captive portal', () => new Response('<h1>Barn Wi-Fi</h1>')],
])('a %s neither blocks nor acknowledges the entry', async (_name, createResponse) => {
  const { horseId, phone } = await createSyncedPair();
  await phone.createRecord('ride', { horseId });
  phone.network.interceptNext(/^PUT/, async () => createResponse());
  await phone.sync();
  expect(phone.phase).toBe('unreachable');
  expect(await phone.getOutboxSummary()).toEqual({ unsyncedCount: 1, blockedIds: [] });
});

test('an outbox that waited 100 days still uploads', async () => {
  const { account, horseId, phone } = await createSyncedPair();
  phone.clockSkewMs = -100 * 24 * HOUR_MS;
  const rideId = await phone.createRecord('ride', { horseId });
  phone.clockSkewMs = 0;
  await phone.sync();
  expect(await getServerRecords(account)).toHaveProperty(rideId);
});

import { createSyncedPair, expectConvergence, freezeTimers, getServerRecords, syncInTurn } from './support';

freezeTimers();

const INVALID_RATING = 11;

/** Another phone took the free plan's second slot first, so the new horse is refused once this phone syncs. */
async function createHorseOverLimit() {
  const pair = await createSyncedPair();
  const rivalHorseId = await pair.account.putRecord('horse');
  const blockedHorseId = await pair.phone.createRecord('horse', { name: 'Pippin' });
  return { ...pair, rivalHorseId, blockedHorseId };
}

async function createRefusedEdit() {
  const pair = await createSyncedPair();
  const rideId = await pair.phone.createRecord('ride', { horseId: pair.horseId, rating: 5 });
  await pair.phone.sync();
  await pair.phone.updateRecord('ride', rideId, { rating: INVALID_RATING });
  await pair.phone.sync();
  return { ...pair, rideId };
}

test('a refused record stays on the phone with its reason', async () => {
  const { phone, blockedHorseId } = await createHorseOverLimit();
  await phone.sync();
  expect(await phone.getRecord('horse', blockedHorseId)).toMatchObject({ name: 'Pippin' });
  expect(await phone.listRefusedWrites()).toMatchObject([
    { targetId: blockedHorseId, refusal: 'plan_limit_reached', isNew: true },
  ]);
});

test('a refused horse holds back its children, and the rest go on', async () => {
  const { account, phone, horseId, blockedHorseId } = await createHorseOverLimit();
  const heldRideId = await phone.createRecord('ride', { horseId: blockedHorseId });
  const otherRideId = await phone.createRecord('ride', { horseId });
  await phone.sync();
  expect((await phone.getOutboxSummary()).blockedIds.sort()).toEqual([blockedHorseId, heldRideId].sort());
  expect(await getServerRecords(account)).toHaveProperty(otherRideId);
});

test('a refused entry is not sent again by an ordinary sync', async () => {
  const { phone, blockedHorseId } = await createHorseOverLimit();
  await phone.sync();
  phone.network.requests.length = 0;
  await phone.sync();
  expect(phone.network.requests).not.toContain(`PUT /horses/${blockedHorseId}`);
});

test('an upgrade uploads a refused horse and its children', async () => {
  const { account, phone, blockedHorseId } = await createHorseOverLimit();
  const rideId = await phone.createRecord('ride', { horseId: blockedHorseId });
  await phone.sync();
  await account.purchasePro();
  await phone.sync();
  expect(await expectConvergence(account, phone)).toHaveProperty(rideId);
});

test('a slot freed on another phone uploads a refused horse', async () => {
  const { account, phone, rivalHorseId, blockedHorseId } = await createHorseOverLimit();
  await phone.sync();
  await account.deleteRecord('horse', rivalHorseId);
  await phone.sync();
  expect(await expectConvergence(account, phone)).toHaveProperty(blockedHorseId);
});

test('a slot freed on this phone uploads a refused horse', async () => {
  const { account, phone, horseId, blockedHorseId } = await createHorseOverLimit();
  await phone.sync();
  await phone.deleteRecord('horse', horseId);
  await phone.sync();
  expect(await expectConvergence(account, phone)).toHaveProperty(blockedHorseId);
});

test('a ride moved to a refused horse survives the delete of its former horse', async () => {
  const { account, phone, otherPhone, horseId, blockedHorseId } = await createHorseOverLimit();
  const rideId = await phone.createRecord('ride', { horseId, notes: 'First canter' });
  await phone.sync();
  await phone.updateRecord('ride', rideId, { horseId: blockedHorseId });
  await phone.deleteRecord('horse', horseId);
  await syncInTurn(phone, otherPhone);
  await expectConvergence(account, phone, otherPhone);
  expect(await otherPhone.listRecords('ride')).toMatchObject([
    { horseId: blockedHorseId, notes: 'First canter' },
  ]);
});

test('a ride moved away from a horse before that horse is refused does not wait for it', async () => {
  const { account, phone, horseId, blockedHorseId } = await createHorseOverLimit();
  const rideId = await phone.createRecord('ride', { horseId: blockedHorseId });
  await phone.updateRecord('ride', rideId, { horseId });
  await phone.sync();
  expect((await getServerRecords(account))[rideId]).toMatchObject({ horseId });
});

test('editing a refused record replaces its entry', async () => {
  const { account, phone, rideId } = await createRefusedEdit();
  await phone.updateRecord('ride', rideId, { rating: 10 });
  await phone.sync();
  expect((await expectConvergence(account, phone))[rideId]).toMatchObject({ rating: 10 });
});

test('an edit made before the refusal arrives also replaces the refused entry', async () => {
  const { account, phone, horseId } = await createSyncedPair();
  const rideId = await phone.createRecord('ride', { horseId, rating: INVALID_RATING });
  await phone.updateRecord('ride', rideId, { rating: 10 });
  await phone.sync();
  expect((await expectConvergence(account, phone))[rideId]).toMatchObject({ rating: 10 });
});

test.each(['after', 'before'])('deleting a horse %s its refusal leaves nothing blocked', async (order) => {
  const { account, phone, blockedHorseId } = await createHorseOverLimit();
  const rideId = await phone.createRecord('ride', { horseId: blockedHorseId });
  if (order === 'after') await phone.sync();
  await phone.deleteRecord('horse', blockedHorseId);
  await phone.sync();
  expect(await expectConvergence(account, phone)).not.toHaveProperty(rideId);
});

test('discarding a refused edit restores the version that the server has now', async () => {
  const { account, phone, horseId, rideId } = await createRefusedEdit();
  await account.putRecord('ride', { id: rideId, horseId, rating: 7 });
  await phone.sync();
  await phone.discardWrites('ride', rideId);
  expect((await expectConvergence(account, phone))[rideId]).toMatchObject({ rating: 7 });
});

test('discarding a refused horse removes its new rides, and returns a moved one', async () => {
  const { account, phone, horseId, blockedHorseId } = await createHorseOverLimit();
  const movedRideId = await phone.createRecord('ride', { horseId });
  await phone.sync();
  await phone.updateRecord('ride', movedRideId, { horseId: blockedHorseId });
  await phone.createRecord('ride', { horseId: blockedHorseId });
  await phone.discardWrites('horse', blockedHorseId);
  await expectConvergence(account, phone);
  expect(await phone.listRecords('ride')).toMatchObject([{ id: movedRideId, horseId }]);
});

test('a discard confirmed after the record was accepted keeps the record', async () => {
  const { account, phone, blockedHorseId } = await createHorseOverLimit();
  await phone.sync();
  await account.purchasePro();
  await phone.sync();
  await phone.discardWrites('horse', blockedHorseId);
  expect(await expectConvergence(account, phone)).toHaveProperty(blockedHorseId);
});

test('a restart sends a refused entry once more', async () => {
  const { phone, rideId } = await createRefusedEdit();
  await phone.restart();
  phone.network.requests.length = 0;
  await phone.sync();
  expect(phone.network.requests.filter((request) => request.startsWith('PUT'))).toEqual([
    `PUT /rides/${rideId}`,
  ]);
});

test('a retry without network keeps the reason', async () => {
  const { phone } = await createRefusedEdit();
  phone.network.isOnline = false;
  await phone.engine.retryRefusals();
  expect(await phone.listRefusedWrites()).toMatchObject([{ refusal: 'validation_failed', isNew: false }]);
});

import type { AnyRecord } from '@hoofnote/domain/records';

import { createSyncedPair, expectConvergence, freezeTimers, HOUR_MS, syncInTurn } from './support';

freezeTimers();

const TOLERANCE_MS = 60_000;

function getErrorMs(record: AnyRecord | null | undefined) {
  return Math.abs(Date.parse(record!.updatedAt) - Date.now());
}

test('saves made with a clock a year ahead are accepted with the server’s time', async () => {
  const { account, horseId, phone } = await createSyncedPair();
  phone.clockSkewMs = 365 * 24 * HOUR_MS;
  const rideId = await phone.createRecord('ride', { horseId });
  await phone.updateRecord('ride', rideId, { rating: 2 });
  await phone.sync();
  const ride = (await expectConvergence(account, phone))[rideId];
  expect(ride).toMatchObject({ rating: 2 });
  expect(getErrorMs(ride)).toBeLessThan(TOLERANCE_MS);
});

test('an edit from a fast clock does not beat a later edit from another phone', async () => {
  const { account, horseId, phone, otherPhone } = await createSyncedPair();
  phone.clockSkewMs = HOUR_MS;
  await phone.updateRecord('horse', horseId, { name: 'Earlier' });
  otherPhone.clockSkewMs = TOLERANCE_MS;
  await otherPhone.updateRecord('horse', horseId, { name: 'Later' });
  await syncInTurn(otherPhone, phone);
  expect((await expectConvergence(account, phone, otherPhone))[horseId]).toMatchObject({ name: 'Later' });
});

test('the correction is stored before the retry', async () => {
  const { horseId, phone } = await createSyncedPair();
  phone.clockSkewMs = HOUR_MS;
  const rideId = await phone.createRecord('ride', { horseId });
  phone.network.runDuringNext(/^PUT/, () => (phone.network.isOnline = false));
  await phone.sync();
  await phone.restart();
  expect(getErrorMs(await phone.getRecord('ride', rideId))).toBeLessThan(TOLERANCE_MS);
});

test('a save is accepted when the clock was set right before the upload', async () => {
  const { account, horseId, phone } = await createSyncedPair();
  phone.clockSkewMs = HOUR_MS;
  await phone.updateRecord('horse', horseId, { name: 'Atlas' });
  phone.clockSkewMs = 0;
  await phone.sync();
  expect((await expectConvergence(account, phone))[horseId]).toMatchObject({ name: 'Atlas' });
});

test('a clock that was set back still replaces the version that was edited', async () => {
  const { account, horseId, phone } = await createSyncedPair();
  phone.clockSkewMs = -24 * HOUR_MS;
  await phone.updateRecord('horse', horseId, { name: 'Atlas' });
  await phone.sync();
  expect((await expectConvergence(account, phone))[horseId]).toMatchObject({ name: 'Atlas' });
});

test('a slow clock stamps the server’s time once a pull has measured it', async () => {
  const { horseId, phone } = await createSyncedPair();
  phone.clockSkewMs = -24 * HOUR_MS;
  await phone.sync();
  const rideId = await phone.createRecord('ride', { horseId });
  expect(getErrorMs(await phone.getRecord('ride', rideId))).toBeLessThan(TOLERANCE_MS);
});

test('a correction leaves alone a blocked save from before the clock went wrong', async () => {
  const { horseId, phone } = await createSyncedPair();
  const blockedRideId = await phone.createRecord('ride', { horseId, rating: 11 });
  await phone.sync();
  phone.clockSkewMs = 24 * HOUR_MS;
  await phone.createRecord('provider');
  await phone.sync();
  expect(getErrorMs(await phone.getRecord('ride', blockedRideId))).toBeLessThan(TOLERANCE_MS);
});

test('a skewed edit that replaced another skewed edit is not stamped in the future', async () => {
  const { account, horseId, phone } = await createSyncedPair();
  await phone.updateRecord('horse', horseId, { name: '' });
  const rideId = await phone.createRecord('ride', { horseId });
  await phone.sync();
  phone.clockSkewMs = HOUR_MS;
  await phone.updateRecord('ride', rideId, { rating: 1 });
  await phone.updateRecord('ride', rideId, { rating: 2 });
  await phone.discardWrites('horse', horseId);
  await phone.sync();
  expect(getErrorMs((await expectConvergence(account, phone))[rideId])).toBeLessThan(TOLERANCE_MS);
});

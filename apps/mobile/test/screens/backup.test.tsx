import { randomUUID } from 'node:crypto';

import type { RecordFields, RecordType } from '@hoofnote/domain/records';
import { buildFields } from '@hoofnote/domain/testing/factories';
import { screen } from '@testing-library/react-native';

import { type RecordChange, saveChanges } from '@/lib/database/changes';
import { addUpload } from '@/lib/database/fileUploads';
import { getRecord } from '@/lib/database/recordTables';
import { getUser, saveSettings } from '@/lib/database/user';
import { buildErrorResponse } from '@/test/fakes/responses';
import type { Phone } from '@/test/phone';
import { press, renderApp, typeText } from '@/test/renderApp';
import { serveRoutes } from '@/test/sessions';
import { acceptRecord, buildPageResponse, changeConnectivity, createSyncedPhone } from '@/test/syncServer';

const BACKED_UP_TEXT = 'Everything is backed up';

async function saveNewRecord<Type extends RecordType>(
  phone: Phone,
  type: Type,
  fields: Partial<RecordFields<Type>>,
) {
  const change = { action: 'create', type, id: randomUUID(), fields: buildFields(type, fields) };
  await saveChanges(phone.database, [change as RecordChange], new Date());
  return change.id;
}

function serveWrites(phone: Phone, handleWrite: (request: Request) => Response | Promise<Response>) {
  serveRoutes(phone, {
    'GET /sync': () => buildPageResponse(phone),
    'PUT /horses/:id': handleWrite,
    'PUT /rides/:id': handleWrite,
    'PATCH /account': handleWrite,
  });
}

/** A new horse, with one ride, that is over the free limit. */
async function openWithRefusedHorse(url = '/backup') {
  const phone = await createSyncedPhone();
  const refusedHorseId = await saveNewRecord(phone, 'horse', { name: 'Pippin' });
  const rideId = await saveNewRecord(phone, 'ride', { horseId: refusedHorseId });
  serveWrites(phone, () => buildErrorResponse(402, 'plan_limit_reached'));
  return { phone, refusedHorseId, rideId, ...(await renderApp(phone, url)) };
}

async function openWithRefusedEdit() {
  const phone = await createSyncedPhone();
  const change: RecordChange = {
    action: 'update',
    type: 'horse',
    id: phone.horseId,
    fields: { name: 'Atlas' },
  };
  await saveChanges(phone.database, [change], new Date());
  serveWrites(phone, () => buildErrorResponse(422, 'validation_failed'));
  await renderApp(phone, '/backup');
  return phone;
}

async function discardChange() {
  await press('Discard');
  await press('Discard change');
}

test('a synced phone says when it last synced', async () => {
  const phone = await createSyncedPhone();
  serveWrites(phone, acceptRecord);
  await renderApp(phone, '/backup');
  expect(screen.getByText(BACKED_UP_TEXT)).toBeOnTheScreen();
  expect(screen.getByText('Last synced: Today, 10:00')).toBeOnTheScreen();
});

test('changes made offline are counted as waiting', async () => {
  const phone = await createSyncedPhone();
  await saveNewRecord(phone, 'ride', { horseId: phone.horseId });
  await renderApp(phone, '/backup');
  await changeConnectivity(phone, false);
  expect(screen.getByText('1 change waiting to sync')).toBeOnTheScreen();
  expect(screen.getByText(/^You’re offline/)).toBeOnTheScreen();
});

test('a photo that is still on the phone does not count as backed up', async () => {
  const phone = await createSyncedPhone();
  const id = randomUUID();
  await phone.addRecord('horse', { photoUri: `/files/${id}` });
  await addUpload(phone.database, { id, contentType: 'image/jpeg', fileName: null, refusal: null });
  await renderApp(phone, '/backup');
  expect(screen.getByText('1 photo not backed up yet')).toBeOnTheScreen();
});

test('the banner counts blocked records, and leads to their reason', async () => {
  await openWithRefusedHorse('/');
  await press('2 changes not backed up');
  expect(
    screen.getByText(/^The free plan holds 2 horses\..* Its 1 record will back up with it\.$/),
  ).toBeOnTheScreen();
});

test('a blocked ride is marked in the Rides tab', async () => {
  await openWithRefusedHorse('/rides');
  expect(screen.getByText('Not backed up')).toBeOnTheScreen();
});

test('Go Pro opens the Paywall', async () => {
  const { getPathname } = await openWithRefusedHorse();
  await press('Go Pro');
  expect(getPathname()).toBe('/paywall');
});

test('Sync now sends refused records again', async () => {
  const { phone } = await openWithRefusedHorse();
  serveWrites(phone, acceptRecord);
  await press('Sync now');
  expect(screen.getByText(BACKED_UP_TEXT)).toBeOnTheScreen();
});

test('discarding a new horse deletes it with its ride', async () => {
  const { phone, rideId } = await openWithRefusedHorse();
  await discardChange();
  expect(screen.getByText(BACKED_UP_TEXT)).toBeOnTheScreen();
  expect(await getRecord(phone.database, 'ride', rideId)).toBeNull();
});

test('cancelling a discard keeps the record', async () => {
  const { phone, refusedHorseId } = await openWithRefusedHorse();
  await press('Discard');
  expect(screen.getByText(/deleted for good, along with the records/)).toBeOnTheScreen();
  await press('Cancel');
  expect(await getRecord(phone.database, 'horse', refusedHorseId)).toMatchObject({ name: 'Pippin' });
});

test('discarding an edit restores the version that was backed up', async () => {
  const { database, horseId } = await openWithRefusedEdit();
  await discardChange();
  expect(await getRecord(database, 'horse', horseId)).toMatchObject({ name: 'Juniper' });
});

test('Edit opens the form, and saving it backs the record up', async () => {
  const phone = await openWithRefusedEdit();
  await press('Edit');
  serveWrites(phone, acceptRecord);
  await typeText('Name', 'Atlas II');
  await press(/^Save/);
  expect(screen.getByText(BACKED_UP_TEXT)).toBeOnTheScreen();
});

test('a refused setting is named, and can be discarded', async () => {
  const phone = await createSyncedPhone();
  await saveSettings(phone.database, { currency: 'euro' });
  serveWrites(phone, () => buildErrorResponse(422, 'validation_failed'));
  await renderApp(phone, '/backup');
  expect(screen.getByRole('heading', { name: 'Currency' })).toBeOnTheScreen();
  await discardChange();
  expect(await getUser(phone.database)).toMatchObject({ currency: 'USD' });
});

import type { User } from '@hoofnote/domain/records';
import { PRO_EXPIRES_AT } from '@hoofnote/domain/testing/factories';
import { act, screen } from '@testing-library/react-native';

import { saveRecords } from '@/store/recordThunks';
import { createPhone } from '@/test/phone';
import { advanceTime, press, renderApp, typeText } from '@/test/renderApp';

async function createPhoneWithRides(userFields: Partial<User> = {}) {
  const phone = await createPhone(userFields);
  const juniperId = await phone.addRecord('horse', { name: 'Juniper' });
  const atlasId = await phone.addRecord('horse', { name: 'Atlas' });
  const rides = [
    { horseId: juniperId, discipline: 'Dressage', startedAt: '2027-04-13T09:00:00Z', notes: 'Belle foulée' },
    { horseId: atlasId, discipline: 'Trail', startedAt: '2027-04-01T00:00:00Z' },
    { horseId: atlasId, discipline: 'Hack', startedAt: '2027-03-31T23:59:00Z' },
  ];
  for (const ride of rides) await phone.addRecord('ride', ride);
  return { ...phone, atlasId };
}

async function openRides(userFields: Partial<User> = {}) {
  const phone = await createPhoneWithRides(userFields);
  return { ...phone, ...(await renderApp(phone, '/rides')) };
}

function listShownDisciplines() {
  return screen.queryAllByText(/^\w+ · 45 min$/).map((title) => String(title.props.children).split(' ')[0]);
}

async function searchRides(text: string) {
  await press('Search rides');
  await typeText('Search rides', text);
  await advanceTime(200);
}

test('the header sums the calendar month', async () => {
  await openRides();
  expect(screen.getByText('2 this month · 1 h 30 min')).toBeOnTheScreen();
});

test.each([
  ['Stats, Pro', 'See your ride stats'],
  ['Year in the Saddle, Pro', 'Your Year in the Saddle'],
])('on the free plan, "%s" opens the Paywall', async (button, heading) => {
  await openRides();
  await press(button);
  expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
});

test.each([
  ['Stats', '/stats'],
  ['Year in the Saddle', '/recap'],
])('on Pro, "%s" opens %s', async (button, pathname) => {
  const { getPathname } = await openRides({ proExpiresAt: PRO_EXPIRES_AT });
  await press(button);
  expect(getPathname()).toBe(pathname);
});

test('a horse chip filters the history', async () => {
  await openRides();
  await press('Atlas', 'radio');
  expect(listShownDisciplines()).toEqual(['Trail', 'Hack']);
});

test('a new ride is for the filtered horse', async () => {
  await openRides();
  await press('Atlas', 'radio');
  await press('Log ride');
  expect(screen.getByRole('button', { name: 'Horse: Atlas' })).toBeOnTheScreen();
});

test('with 50 horses, the filter is a sheet', async () => {
  const phone = await createPhoneWithRides();
  for (let index = 0; index < 48; index++) await phone.addRecord('horse', { name: `Pony ${index}` });
  await renderApp(phone, '/rides');
  await press('Horse: All horses');
  await press('Juniper', 'radio');
  expect(listShownDisciplines()).toEqual(['Dressage']);
});

test('an archived horse leaves the filter, and its rides stay in the history', async () => {
  const { store, atlasId } = await openRides();
  await act(() =>
    store.dispatch(
      saveRecords([{ action: 'update', type: 'horse', id: atlasId, fields: { archiveReason: 'sold' } }]),
    ),
  );
  await advanceTime();
  expect(screen.queryByRole('radio', { name: /Atlas/ })).toBeNull();
  expect(listShownDisciplines()).toEqual(['Dressage', 'Trail', 'Hack']);
});

test('deleting the filtered horse shows all horses again', async () => {
  const { store, atlasId } = await openRides();
  await press('Atlas', 'radio');
  await act(() => store.dispatch(saveRecords([{ action: 'delete', type: 'horse', id: atlasId }])));
  await advanceTime();
  expect(listShownDisciplines()).toEqual(['Dressage']);
});

test('search ignores case and accents', async () => {
  await openRides();
  await searchRides('FOULEE');
  expect(listShownDisciplines()).toEqual(['Dressage']);
});

test('a search without matches offers to show all rides', async () => {
  await openRides();
  await searchRides('polo');
  await press('Show all rides');
  await advanceTime(200);
  expect(listShownDisciplines()).toHaveLength(3);
});

test('an empty history leads to the Ride Form', async () => {
  const phone = await createPhone();
  await phone.addRecord('horse');
  const { getPathname } = await renderApp(phone, '/rides');
  await press('Log your first ride');
  expect(getPathname()).toBe('/ride-form');
});

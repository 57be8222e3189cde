import type { Horse } from '@hoofnote/domain/records';
import { act, screen } from '@testing-library/react-native';

import * as stackOptions from '@/hooks/useStackOptions';
import { recordQueries } from '@/store/queries/recordQueries';
import { createPhone } from '@/test/phone';
import { advanceTime, press, renderApp } from '@/test/renderApp';

jest.mock('@/hooks/useStackOptions', () => ({
  __esModule: true,
  ...jest.requireActual('@/hooks/useStackOptions'),
}));

// React logs every error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
afterEach(() => jest.restoreAllMocks());

/** Formatting the stored due date makes the Dashboard throw. */
async function startWithCorruptRecord() {
  const phone = await createPhone();
  await phone.addRecord('provider', { phone: '+1 202 555 0117' });
  await phone.addRecord('healthEvent', { horseId: await phone.addRecord('horse'), nextDueDate: 'corrupt' });
  await renderApp(phone);
  return phone;
}

test('a render error shows the recovery screen', async () => {
  await startWithCorruptRecord();
  expect(await screen.findByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
});

test('Try again reads the records again and shows the app', async () => {
  const { database } = await startWithCorruptRecord();
  await database.query("UPDATE health_events SET nextDueDate = '2027-04-20'");
  await press('Try again');
  expect(screen.getByRole('heading', { name: '1 due soon' })).toBeOnTheScreen();
});

test('the vet can still be called from the Emergency Card', async () => {
  const { services } = await startWithCorruptRecord();
  await press('Emergency Card');
  await press('Call Valley Equine');
  expect(services.openUrl).toHaveBeenCalledWith('tel:+12025550117');
});

test('Back leads from the Emergency Card to the recovery screen', async () => {
  await startWithCorruptRecord();
  await press('Emergency Card');
  await press('Back');
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('the Emergency Card opens when the navigator throws', async () => {
  jest.spyOn(stackOptions, 'useStackOptions').mockImplementation(() => {
    throw new Error('The navigator failed.');
  });
  await renderApp(await createPhone());
  await press('Emergency Card');
  expect(screen.getByRole('heading', { name: 'Colic' })).toBeOnTheScreen();
});

test('the Emergency Card keeps its first aid when the account’s data on it throws', async () => {
  const phone = await createPhone();
  const horse = {
    id: 'corrupt',
    name: { length: 0 },
    medicalAlerts: 'Allergic to penicillin',
    archiveReason: null,
  };
  const { store } = await renderApp(phone, '/emergency');
  await act(() =>
    store.dispatch(recordQueries.util.upsertQueryData('listHorses', undefined, [horse as unknown as Horse])),
  );
  await advanceTime();
  expect(console.error).toHaveBeenCalled();
  expect(screen.getByRole('heading', { name: 'Colic' })).toBeOnTheScreen();
});

import { act, fireEvent, screen } from '@testing-library/react-native';

import { listRides } from '@/lib/database/rides';
import { buildErrorResponse } from '@/test/fakes/responses';
import { createPhone } from '@/test/phone';
import { advanceTime, pickDate, press, renderApp, selectOption, typeText } from '@/test/renderApp';

async function openRideForm() {
  const phone = await createPhone();
  const horseId = await phone.addRecord('horse');
  await phone.addRecord('ride', {
    horseId,
    discipline: 'Trail',
    durationMin: 60,
    startedAt: '2027-04-10T09:00:00Z',
  });
  const app = await renderApp(phone);
  await press('Log ride');
  return { ...phone, ...app };
}

async function rateRide(rating: number) {
  fireEvent(screen.getByLabelText('Rating'), 'valueChange', rating);
  await advanceTime();
}

test('a new ride repeats the last one', async () => {
  const { database } = await openRideForm();
  await rateRide(7);
  await press('Save ride');
  expect((await listRides(database, {}))[0]).toMatchObject({
    discipline: 'Trail',
    durationMin: 60,
    rating: 7,
  });
});

test('acceptance 4: saving without a rating shows an error', async () => {
  const { database } = await openRideForm();
  await press('Save ride');
  expect(screen.getByText('Rate the ride from 1 to 10.')).toBeOnTheScreen();
  expect(await listRides(database, {})).toHaveLength(1);
});

test('acceptance 4: the slider ends at 10', async () => {
  await openRideForm();
  expect(screen.getByLabelText('Rating')).toHaveProp('maximumValue', 10);
});

test('a typed discipline is saved', async () => {
  const { database } = await openRideForm();
  await selectOption('Discipline', 'Type your own…');
  await typeText('Discipline', ' Polocrosse ');
  await rateRide(7);
  await press('Save ride');
  expect((await listRides(database, {}))[0]?.discipline).toBe('Polocrosse');
});

test('changing the date keeps the time', async () => {
  const { database } = await openRideForm();
  await pickDate(/^Date: /, '2027-04-12');
  await rateRide(7);
  await press('Save ride');
  expect((await listRides(database, {}))[0]?.startedAt).toBe('2027-04-12T10:00:00.000Z');
});

test('a double tap saves once', async () => {
  const { database } = await openRideForm();
  await rateRide(7);
  const button = screen.getByRole('button', { name: 'Save ride' });
  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime();
  expect(await listRides(database, {})).toHaveLength(2);
});

test('a changed form asks before it is discarded', async () => {
  const { getPathname } = await openRideForm();
  await rateRide(7);
  await press('Close');
  expect(getPathname()).toBe('/ride-form');
  await press('Discard');
  expect(getPathname()).toBe('/');
});

test('a failed write is shown, and the form keeps what was typed', async () => {
  const { disk } = await openRideForm();
  await rateRide(7);
  await typeText('Training notes', 'Soft in the bridle');
  disk.failingStatements = /INSERT INTO outbox/;
  await press('Save ride');
  expect(screen.getByText(/Couldn’t save on this phone/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Soft in the bridle')).toBeOnTheScreen();
});

test('recent disciplines come first, each in its latest spelling', async () => {
  const phone = await createPhone();
  const horseId = await phone.addRecord('horse');
  for (const [index, discipline] of ['hack ', 'Polocrosse', 'hack', 'Hack'].entries())
    await phone.addRecord('ride', { horseId, discipline, startedAt: `2027-04-0${index + 1}T09:00:00Z` });
  await renderApp(phone, '/ride-form');
  await press(/^Discipline: /);
  const options = screen.getAllByLabelText(/^(hack ?|Polocrosse|Flatwork)$/i, {
    includeHiddenElements: true,
  });
  expect(options.map((option) => option.props.accessibilityLabel)).toEqual([
    'Hack',
    'Polocrosse',
    'Flatwork',
  ]);
});

test('an expired session waits until the open form is saved', async () => {
  const { services, database, setOnline, getPathname } = await openRideForm();
  await rateRide(7);
  services.fetch.mockImplementation(async () => buildErrorResponse(401, 'invalid_token'));
  act(() => setOnline(true));
  await advanceTime();
  await press('Save ride');
  expect((await listRides(database, {}))[0]?.rating).toBe(7);
  expect(getPathname()).toBe('/sign-in');
});

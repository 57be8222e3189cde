import type { RecordFields } from '@hoofnote/domain/records';
import { PRO_EXPIRES_AT } from '@hoofnote/domain/testing/factories';
import { fireEvent, screen } from '@testing-library/react-native';

import { createPhone } from '@/test/phone';
import { advanceTime, press, renderApp } from '@/test/renderApp';

type RideFields = Partial<RecordFields<'ride'>>;

async function createPhoneWithRides(rides: RideFields[], proExpiresAt: string | null = PRO_EXPIRES_AT) {
  const phone = await createPhone({ proExpiresAt });
  const horseId = await phone.addRecord('horse');
  for (const ride of rides) await phone.addRecord('ride', { horseId, ...ride });
  return phone;
}

async function openStats(rides: RideFields[]) {
  await renderApp(await createPhoneWithRides(rides), '/stats');
}

test('a free account that opens the address sees a lock and no statistics', async () => {
  await renderApp(await createPhoneWithRides([{}], null), '/stats');
  expect(screen.getByRole('heading', { name: 'Part of Pro' })).toBeOnTheScreen();
  expect(screen.queryByText('Rating over time')).toBeNull();
});

test('an account without rides is asked for its first', async () => {
  await openStats([]);
  expect(screen.getByRole('button', { name: 'Log your first ride' })).toBeOnTheScreen();
});

test('a streak may end with the previous week', async () => {
  await openStats(['04-11', '03-29', '03-15'].map((day) => ({ startedAt: `2027-${day}T09:00:00Z` })));
  expect(screen.getByLabelText('Streak: 2 weeks')).toBeOnTheScreen();
});

test('the average duration is in whole minutes', async () => {
  await openStats([{ durationMin: 30 }, { durationMin: 45 }]);
  expect(screen.getByLabelText('Avg duration: 38 min')).toBeOnTheScreen();
});

test('a longer period includes older rides', async () => {
  await openStats([{ startedAt: '2026-08-01T09:00:00Z' }]);
  expect(screen.getByText('No rides in this period')).toBeOnTheScreen();
  await press('1 year', 'tab');
  expect(screen.getByText('1 ride in 52 weeks')).toBeOnTheScreen();
});

test('a horse chip limits the statistics to that horse', async () => {
  const phone = await createPhoneWithRides([{ rating: 9 }]);
  await phone.addRecord('ride', { horseId: await phone.addRecord('horse', { name: 'Atlas' }), rating: 4 });
  await renderApp(phone, '/stats');
  await press('Atlas', 'radio');
  expect(screen.getByLabelText('Avg rating: 4.0')).toBeOnTheScreen();
});

test('an archived horse keeps its statistics', async () => {
  const phone = await createPhoneWithRides([{ rating: 9 }]);
  const horseId = await phone.addRecord('horse', { name: 'Atlas', archiveReason: 'sold' });
  await phone.addRecord('ride', { horseId, rating: 4 });
  await renderApp(phone, '/stats');
  await press('Atlas (archived)', 'radio');
  expect(screen.getByLabelText('Avg rating: 4.0')).toBeOnTheScreen();
});

test('the table of rides includes empty weeks', async () => {
  await openStats([{}]);
  await press('Rides as a table');
  expect(screen.getAllByText('0 rides')).toHaveLength(11);
});

test.each([/^Chart of average rating/, /^Chart of rides per week/])(
  '%s draws an axis for one ride',
  async (label) => {
    await openStats([{}]);
    fireEvent(screen.getByLabelText(label), 'layout', { nativeEvent: { layout: { width: 320 } } });
    await advanceTime();
    expect(screen.getByLabelText(label)).toHaveTextContent(/^(10864|3210)/);
  },
);

test('spellings of a discipline are one share', async () => {
  await openStats(['Hack', 'hack', 'hack ', 'Trail'].map((discipline) => ({ discipline })));
  expect(screen.getByLabelText(/^hack ?: 75%, 3 rides$/i)).toBeOnTheScreen();
});

test('spellings of first place are all wins', async () => {
  await openStats(['1', '1st', 'First', '2nd'].map((placing) => ({ isCompetition: true, placing })));
  expect(screen.getByLabelText('Wins: 3')).toBeOnTheScreen();
});

test('trends compare with the previous period', async () => {
  await openStats([
    { durationMin: 30 },
    { durationMin: 30 },
    { durationMin: 40, startedAt: '2026-12-29T09:00:00Z' },
  ]);
  expect(screen.getByText('Down 10 min')).toBeOnTheScreen();
});

test('a few rides give no insights', async () => {
  await openStats([{ rating: 2 }, { discipline: 'Trail', rating: 10 }]);
  expect(screen.queryByText('Insights')).toBeNull();
});

test('enough rides give an insight', async () => {
  await openStats(
    Array.from({ length: 10 }, (_, index) => (index < 5 ? { discipline: 'Trail', rating: 9 } : {})),
  );
  expect(screen.getByText(/^Trail goes best/)).toBeOnTheScreen();
});

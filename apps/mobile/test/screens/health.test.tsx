import { screen } from '@testing-library/react-native';

import { SEARCH_DELAY_MS } from '@/hooks/useAppliedSearch';
import { createPhone } from '@/test/phone';
import { advanceTime, press, renderApp, typeText } from '@/test/renderApp';

async function openHealth() {
  const phone = await createPhone();
  const juniperId = await phone.addRecord('horse');
  const atlasId = await phone.addRecord('horse', { name: 'Atlas' });
  const providerId = await phone.addRecord('provider', { name: 'Clinique Équine' });
  await phone.addRecord('healthEvent', {
    horseId: juniperId,
    date: '2027-04-02',
    nextDueDate: '2027-05-14',
    cost: 180.1,
  });
  await phone.addRecord('healthEvent', {
    horseId: atlasId,
    type: 'dental',
    date: '2027-02-03',
    nextDueDate: '2027-05-15',
    cost: 20.2,
    providerId,
  });
  await phone.addRecord('healthEvent', {
    horseId: atlasId,
    type: 'deworming',
    date: '2026-12-31',
    product: 'Moxidectin',
    notes: '100% taken',
    cost: 14,
  });
  await renderApp(phone, '/health');
}

function listRowTitles() {
  return screen.queryAllByText(/ · (Juniper|Atlas)$/).map((title) => title.props.children);
}

test('Due Soon covers 30 days and precedes the timeline', async () => {
  await openHealth();
  expect(listRowTitles()).toEqual([
    'Farrier · Juniper',
    'Farrier · Juniper',
    'Dental · Atlas',
    'Deworming · Atlas',
  ]);
});

test('the horse filter applies to Due Soon and the timeline', async () => {
  await openHealth();
  await press('Horse: All horses');
  await press('Atlas', 'radio');
  expect(listRowTitles()).toEqual(['Dental · Atlas', 'Deworming · Atlas']);
});

test('the type filter applies to Due Soon and the timeline', async () => {
  await openHealth();
  await press('Type: All types');
  await press('Dental', 'radio');
  expect(listRowTitles()).toEqual(['Dental · Atlas']);
});

test.each([
  ['EQUINE', 'Dental · Atlas'],
  ['moxi atlas', 'Deworming · Atlas'],
  ['%', 'Deworming · Atlas'],
])('searching for "%s" finds %s', async (search, expectedTitle) => {
  await openHealth();
  await press('Search health');
  await typeText('Search health', search);
  await advanceTime(SEARCH_DELAY_MS);
  expect(listRowTitles()).toEqual([expectedTitle]);
});

test('a search without results offers to clear it', async () => {
  await openHealth();
  await press('Search health');
  await typeText('Search health', 'colic');
  await advanceTime(SEARCH_DELAY_MS);
  await press('Clear filters');
  await advanceTime(SEARCH_DELAY_MS);
  expect(listRowTitles()).toHaveLength(4);
});

test('Costs totals the year by horse, type and month', async () => {
  await openHealth();
  await press('Costs');
  expect(screen.getAllByText(/^\$/).map((amount) => amount.props.children)).toEqual([
    '$200.30',
    ...['$180.10', '$20.20'],
    ...['$180.10', '$20.20'],
    ...['$20.20', '$180.10'],
  ]);
});

test('Costs shows an earlier year', async () => {
  await openHealth();
  await press('Costs');
  await press('2026', 'radio');
  expect(screen.getAllByText('$14')).toHaveLength(4);
});

test('a failed read offers a retry', async () => {
  const phone = await createPhone();
  phone.disk.failingStatements = /FROM health_events/;
  await renderApp(phone, '/health');
  phone.disk.failingStatements = null;
  await press('Try again');
  expect(screen.getByText('No health events yet')).toBeOnTheScreen();
});

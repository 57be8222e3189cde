import { screen } from '@testing-library/react-native';

import { listDueItems } from '@/lib/database/dueItems';
import { getHorseTotals, listHorses } from '@/lib/database/horses';
import { createPhoneWithHorse, openHorseDetail, openHorseForm } from '@/test/horses';
import { press, typeText } from '@/test/renderApp';

async function createHistory(horseFields: Parameters<typeof createPhoneWithHorse>[0] = {}) {
  const phone = await createPhoneWithHorse(horseFields);
  await phone.addRecord('ride', { horseId: phone.horseId });
  await phone.addRecord('ride', { horseId: phone.horseId });
  await phone.addEvent({ date: '2027-03-01', nextDueDate: '2027-04-12' });
  return phone;
}

async function deleteHorse() {
  await press('Delete horse');
  await press('Delete permanently');
}

test('the delete confirmation says how many records go with the horse', async () => {
  await openHorseForm(await createHistory());
  await press('Delete horse');
  expect(screen.getByText(/also deletes 2 rides and 1 health event,/)).toBeOnTheScreen();
});

test('acceptance 10: deleting a horse removes its rides and events', async () => {
  const phone = await createHistory();
  await openHorseForm(phone);
  await deleteHorse();
  expect(await listHorses(phone.database)).toEqual([]);
  expect(await getHorseTotals(phone.database, phone.horseId)).toMatchObject({
    rideCount: 0,
    healthEventCount: 0,
  });
});

test('deleting a horse keeps the records of the others', async () => {
  const phone = await createHistory();
  const horseId = await phone.addRecord('horse', { name: 'Atlas' });
  await phone.addRecord('ride', { horseId });
  await openHorseForm(phone);
  await deleteHorse();
  expect((await getHorseTotals(phone.database, horseId)).rideCount).toBe(1);
});

test('deleting a horse ends on the Horses tab, with its free slot back', async () => {
  const { getPathname } = await openHorseForm(await createHistory());
  await deleteHorse();
  expect(getPathname()).toBe('/horses');
  expect(screen.getByText('2 of 2 free horses left')).toBeOnTheScreen();
});

test('cancelling the confirmation deletes nothing', async () => {
  const phone = await createHistory();
  await openHorseForm(phone);
  await press('Delete horse');
  await press('Cancel');
  expect(await listHorses(phone.database)).toHaveLength(1);
});

test('the delete confirmation leads to Archive', async () => {
  const phone = await createHistory();
  await openHorseForm(phone);
  await press('Delete horse');
  await press('Archive instead');
  await press('Retired');
  expect(await listHorses(phone.database)).toMatchObject([{ archiveReason: 'retired' }]);
});

test('an archived horse leaves the due list', async () => {
  const phone = await createHistory();
  await openHorseForm(phone);
  await press('Archive horse');
  await press('Sold');
  expect(await listDueItems(phone.database)).toEqual([]);
});

test('archiving also saves what was typed', async () => {
  const phone = await createHistory();
  await openHorseForm(phone);
  await typeText('Ownership', 'Sold in April');
  await press('Archive horse');
  await press('Sold');
  expect(await listHorses(phone.database)).toMatchObject([{ ownership: 'Sold in April' }]);
});

test('the history of an archived horse stays readable', async () => {
  await openHorseDetail(await createHistory({ archiveReason: 'died' }));
  expect(screen.getByRole('button', { name: 'Farrier, 1 Mar' })).toBeOnTheScreen();
});

test('restoring a horse brings its due items back', async () => {
  await openHorseDetail(await createHistory({ archiveReason: 'sold' }));
  await press('Restore horse');
  await press('Upcoming', 'tab');
  expect(screen.getByText('2 days overdue')).toBeOnTheScreen();
});

import { suggestNextDueDate } from '@hoofnote/domain/followUps';

import { createPhone } from '@/test/phone';

import { type RecordChange, saveChanges } from './changes';
import { listDueItems } from './dueItems';

async function createFarrierSeries(...dates: string[]) {
  const phone = await createPhone();
  const horseId = await phone.addRecord('horse');
  const eventIds: string[] = [];
  for (const date of dates) {
    const nextDueDate = suggestNextDueDate({ type: 'farrier', date, vaccineName: null });
    eventIds.push(await phone.addRecord('healthEvent', { horseId, date, nextDueDate }));
  }
  // Fills the cache that each test then has to invalidate.
  await listDueItems(phone.database);

  async function listDueAfter(change: RecordChange) {
    await saveChanges(phone.database, [change], new Date());
    return (await listDueItems(phone.database)).map((item) => `${item.horseName} ${item.nextDueDate}`);
  }
  return { ...phone, horseId, secondId: eventIds[1]!, listDueAfter };
}

test('deleting the later visit opens the earlier follow-up again', async () => {
  const { secondId, listDueAfter } = await createFarrierSeries('2027-03-01', '2027-04-13');
  expect(await listDueAfter({ action: 'delete', type: 'healthEvent', id: secondId })).toEqual([
    'Juniper 2027-04-12',
  ]);
});

test('moving the later visit to another horse opens the earlier follow-up again', async () => {
  const { secondId, addRecord, listDueAfter } = await createFarrierSeries('2027-03-01', '2027-04-13');
  const horseId = await addRecord('horse', { name: 'Atlas' });
  expect(
    await listDueAfter({ action: 'update', type: 'healthEvent', id: secondId, fields: { horseId } }),
  ).toEqual(['Juniper 2027-04-12', 'Atlas 2027-05-25']);
});

test('deleting a visit in the middle leaves one open item', async () => {
  const { secondId, listDueAfter } = await createFarrierSeries('2027-03-01', '2027-04-13', '2027-05-25');
  expect(await listDueAfter({ action: 'delete', type: 'healthEvent', id: secondId })).toEqual([
    'Juniper 2027-07-06',
  ]);
});

test('an archived horse has nothing due', async () => {
  const { horseId, listDueAfter } = await createFarrierSeries('2027-03-01');
  expect(
    await listDueAfter({ action: 'update', type: 'horse', id: horseId, fields: { archiveReason: 'sold' } }),
  ).toEqual([]);
});

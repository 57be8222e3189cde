import { addCalendarDays } from '@hoofnote/domain/calendar';
import { findOpenFollowUps } from '@hoofnote/domain/followUps';
import { buildRecord } from '@hoofnote/domain/testing/factories';
import fc from 'fast-check';

import { createPhone } from '@/test/phone';

import { listDueItems } from './dueItems';
import { removeRecords, storeRecords } from './recordTables';

const dateArbitrary = fc.nat(12).map((dayCount) => addCalendarDays('2027-03-01', dayCount));
const fieldsArbitrary = fc.record({
  type: fc.constantFrom('vaccination', 'vaccination', 'farrier', 'vet'),
  vaccineName: fc.constantFrom(null, 'Tetanus', 'tetanus', 'EWT', 'Rabies'),
  date: dateArbitrary,
  nextDueDate: fc.option(dateArbitrary, { freq: 3 }),
  followUpDone: fc.constantFrom(false, false, true),
  completesFollowUp: fc.constantFrom(true, true, false),
});

test('reading only the deciding events gives the same follow-ups as reading the whole series', async () => {
  const { database, addRecord } = await createPhone();
  const horseId = await addRecord('horse');
  const property = fc.asyncProperty(
    fc.array(fieldsArbitrary, { maxLength: 30, size: 'max' }),
    async (fieldsList) => {
      const events = fieldsList.map((fields) => buildRecord('healthEvent', { ...fields, horseId }));
      const listIds = (records: { id: string }[]) => records.map((record) => record.id).sort();
      await storeRecords(database, 'healthEvent', events);
      const items = await listDueItems(database);
      await removeRecords(database, 'healthEvent', listIds(events));
      expect(listIds(items)).toEqual(listIds(findOpenFollowUps(events)));
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 500 });
});

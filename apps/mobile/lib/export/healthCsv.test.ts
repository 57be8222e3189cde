import { parse } from 'csv-parse/sync';

import { createPhone } from '@/test/phone';

import { PAGE_SIZE } from '../database/conditions';
import type { Sql } from '../database/database';
import type { HealthEventFilter } from '../database/healthEvents';
import { buildHealthCsv } from './healthCsv';

async function exportRows(sql: Sql, filter: HealthEventFilter = {}) {
  return parse<Record<string, string>>(await buildHealthCsv(sql, filter), { bom: true, columns: true });
}

async function createBarn() {
  const { database, addRecord } = await createPhone();
  const horseId = await addRecord('horse', { name: 'Éowyn' });
  const archivedId = await addRecord('horse', { name: 'Atlas', archiveReason: 'sold' });
  const providerId = await addRecord('provider', { name: 'Oakridge Forge' });
  await addRecord('healthEvent', { horseId, date: '2027-01-05', providerId });
  await addRecord('healthEvent', { horseId, date: '2027-03-05', type: 'vet', notes: 'Cough' });
  await addRecord('healthEvent', { horseId: archivedId, date: '2027-02-05' });
  return { database, horseId, addRecord };
}

test('every event is exported newest first, an archived horse’s too', async () => {
  expect(await exportRows((await createBarn()).database)).toMatchObject([
    { horse: 'Éowyn', date: '2027-03-05', provider: '' },
    { horse: 'Atlas', date: '2027-02-05', provider: '' },
    { horse: 'Éowyn', date: '2027-01-05', provider: 'Oakridge Forge' },
  ]);
});

test('the export follows the horse and type filters', async () => {
  const { database, horseId } = await createBarn();
  expect(await exportRows(database, { horseId, type: 'farrier' })).toMatchObject([{ date: '2027-01-05' }]);
});

test('the export follows the search', async () => {
  expect(await exportRows((await createBarn()).database, { search: 'cough' })).toMatchObject([
    { notes: 'Cough' },
  ]);
});

test('the export is not limited to one page of the timeline', async () => {
  const { database, horseId, addRecord } = await createBarn();
  for (let count = 0; count < PAGE_SIZE; count += 1) await addRecord('healthEvent', { horseId });
  expect(await exportRows(database)).toHaveLength(PAGE_SIZE + 3);
});

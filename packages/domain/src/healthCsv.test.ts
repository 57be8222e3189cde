import { parse } from 'csv-parse/sync';
import fc from 'fast-check';

import { type CsvEvent, formatHealthCsv } from './healthCsv';
import type { Units } from './records';
import { buildFields } from './testing/factories';

function buildEvent(fields: Partial<CsvEvent> = {}): CsvEvent {
  return {
    ...buildFields('healthEvent'),
    date: '2027-03-01',
    horseName: 'Juniper',
    providerName: null,
    ...fields,
  };
}

function readBack(fields: Partial<CsvEvent>, units: Units = 'metric') {
  const rows = parse<Record<string, string>>(formatHealthCsv([buildEvent(fields)], units), {
    bom: true,
    columns: true,
  });
  expect(rows).toHaveLength(1);
  return rows[0]!;
}

test('the file has a byte order mark, quoted fields and CRLF', () => {
  const event = buildEvent({ shoeType: 'Steel', cost: 85.5, nextDueDate: '2027-04-12' });
  expect(formatHealthCsv([event], 'metric')).toBe(
    '\ufeff"horse","date","type","details","provider","cost","nextDueDate","notes"\r\n' +
      '"Juniper","2027-03-01","Farrier","Steel","","85.5","2027-04-12",""\r\n',
  );
});

test('accents, quotes, a comma and a line break read back unchanged', () => {
  const notes = 'She said "steady", then\nbolted 🐴';
  expect(readBack({ horseName: 'Éowyn', notes })).toMatchObject({ horse: 'Éowyn', notes });
});

test('a cost of 0 is not left empty', () => {
  expect(readBack({ cost: 0 }).cost).toBe('0');
});

test.each<[Partial<CsvEvent>, string]>([
  [{ type: 'vaccination', vaccineName: 'Rabies', lotNumber: 'A12' }, 'Rabies, lot A12'],
  [{ type: 'deworming', product: 'Ivermectin' }, 'Ivermectin'],
  [{ type: 'deworming', eggsPerGram: 0 }, 'Egg count: 0 eggs/g (Low shedder)'],
  [{ type: 'weight', weightKg: 540 }, '540 kg'],
])('the details of %j are "%s"', (fields, expectedDetails) => {
  expect(readBack(fields).details).toBe(expectedDetails);
});

test('a weight is in the user’s units', () => {
  expect(readBack({ type: 'weight', weightKg: 500 }, 'imperial').details).toBe('1102 lb');
});

test.each([
  '=1+1',
  '=1+1\nsecond line',
  '+1+1',
  '-1+1',
  '- 1+1',
  '@SUM(A1:A2)',
  '＝1+1',
  '\t=1+1',
  '  =1+1',
  '- SUM(A1:A2)',
  '- first item\n+ Sheet2!A1',
])('the formula %j is kept as text', (notes) => {
  expect(readBack({ notes }).notes).toBe(`'${notes}`);
});

test('every column of user text is protected', () => {
  expect(readBack({ horseName: '=1+1', shoeType: '=2+2', providerName: '=3+3' })).toMatchObject({
    horse: "'=1+1",
    details: "'=2+2",
    provider: "'=3+3",
  });
});

test('a list gains only a leading space', () => {
  const notes = '- Sore heel\n- Recheck in 2 weeks';
  expect(readBack({ notes }).notes).toBe(` ${notes}`);
});

test.each(['Lame - left fore', 'Dose = 1 tube', '1+1', "'Tis fine"])('the text %j is unchanged', (notes) => {
  expect(readBack({ notes }).notes).toBe(notes);
});

test('any note reads back whole, and never starts as a formula', () => {
  const unit = fc.constantFrom(...'=+-@ \t\r\n",;\'(aÉ1');
  fc.assert(
    fc.property(fc.string({ unit }), (notes) => {
      const cell = readBack({ notes }).notes;
      expect([notes, ` ${notes}`, `'${notes}`]).toContain(cell);
      expect(cell).not.toMatch(/^[=+\-@\t\r]/);
    }),
  );
});

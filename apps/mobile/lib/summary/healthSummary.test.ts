import type { RecordFields, Units } from '@hoofnote/domain/records';

import { createFileContext } from '@/test/fileContext';
import { createPhone } from '@/test/phone';

import { printHealthSummary } from './healthSummary';

type EventFields = Partial<RecordFields<'healthEvent'>>;

async function printSummary(
  horse: Partial<RecordFields<'horse'>>,
  events: EventFields[] = [],
  units: Units = 'metric',
) {
  const phone = await createPhone();
  const horseId = await phone.addRecord('horse', horse);
  const providerId = await phone.addRecord('provider', { name: '<i>Valley</i> Equine' });
  for (const event of events) await phone.addRecord('healthEvent', { horseId, providerId, ...event });
  await phone.addRecord('healthEvent', { horseId: await phone.addRecord('horse'), notes: 'Another horse' });
  const file = await printHealthSummary(createFileContext(phone), {
    id: 'id',
    horseId,
    units,
    today: '2027-04-14',
  });
  const [{ html, page }] = phone.services.files.printPdf.mock.lastCall!;
  return { file, html, page, text: html.replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' ') };
}

test('the file is named after the horse and the day', async () => {
  expect((await printSummary({ name: 'Éowyn' })).file.fileName).toBe('Éowyn health summary 2027-04-14.pdf');
});

test('the identity lists only what is recorded', async () => {
  const { text } = await printSummary({ sex: 'mare', heightHands: 15.2, microchip: '985141000000001' });
  expect(text).toContain('Juniper Sex Mare Height 15.2 hh Microchip 985141000000001 Allergies');
});

test('the weight is that of the newest check', async () => {
  const { text } = await printSummary({ weightKg: 500 }, [
    { type: 'weight', date: '2027-03-01', weightKg: 540 },
    { type: 'weight', date: '2026-03-01', weightKg: 520 },
  ]);
  expect(text).toContain('Weight 540 kg on 1 Mar 2027');
});

test('alerts are shown', async () => {
  expect((await printSummary({ medicalAlerts: 'Penicillin' })).text).toContain(
    'Allergies and conditions Penicillin',
  );
});

test.each([
  ['2027-04-13', 'Rabies 1 Apr 2026 13 Apr 2027 Overdue'],
  ['2027-04-14', 'Rabies 1 Apr 2026 14 Apr 2027 Up to date'],
  [null, 'Rabies 1 Apr 2026 – No due date set'],
])('a vaccine due on %s reads "%s"', async (nextDueDate, expectedRow) => {
  const { text } = await printSummary({}, [
    { type: 'vaccination', vaccineName: 'Rabies', date: '2026-04-01', nextDueDate },
  ]);
  expect(text).toContain(expectedRow);
});

test('a core vaccine without a dose reads "Never recorded"', async () => {
  expect((await printSummary({})).text).toContain('Tetanus – – Never recorded');
});

test('the history holds this horse’s events only', async () => {
  const { text } = await printSummary({}, [{ type: 'vet', date: '2027-02-03', notes: 'Cough' }]);
  expect(text).toContain('3 Feb 2027 Vet Cough');
  expect(text).not.toContain('Another horse');
});

test('costs and ownership notes are left out', async () => {
  const { text } = await printSummary({ ownership: 'Bought for 9000' }, [{ cost: 9000 }]);
  expect(text).not.toContain('9000');
});

test('markup in any field stays text', async () => {
  const markup = '</title><i>x</i>';
  const { html } = await printSummary({ name: markup, breed: markup, medicalAlerts: markup }, [
    { type: 'vaccination', vaccineName: markup, lotNumber: markup, notes: `${markup} &amp;` },
  ]);
  expect(html).not.toContain('<i>');
  expect(html).toContain('&#60;i&#62;x&#60;/i&#62; &#38;amp;');
});

test('imperial units print on US Letter', async () => {
  expect((await printSummary({}, [], 'imperial')).page).toMatchObject({ width: 612, height: 792 });
});

import { computeCareStatus } from './careStatus';
import type { RecordFields } from './records';
import { buildRecord } from './testing/factories';

type Fields = Partial<RecordFields<'healthEvent'>>;

function computeStatuses(...events: Fields[]) {
  return computeCareStatus(events.map((fields) => buildRecord('healthEvent', fields)));
}

function findStatus(title: string, ...events: Fields[]) {
  return computeStatuses(...events).find((status) => status.title === title);
}

function buildDose(vaccineName: string | null, date: string, nextDueDate: string): Fields {
  return { type: 'vaccination', vaccineName, date, nextDueDate };
}

const MARCH_FARRIER = { date: '2027-03-01', nextDueDate: '2027-04-12' };
const FIVE_WAY = buildDose('5-way', '2026-10-01', '2027-04-01');

test('a horse without history lists routine care and the core vaccines as never recorded', () => {
  expect(computeStatuses().map(({ title, lastDate }) => [title, lastDate])).toEqual(
    ['Farrier', 'Deworming', 'Dental', 'Tetanus', 'EEE/WEE', 'West Nile', 'Rabies'].map((title) => [
      title,
      null,
    ]),
  );
});

test('the latest visit gives the last and the next date', () => {
  expect(
    findStatus('Farrier', MARCH_FARRIER, { date: '2027-04-13', nextDueDate: '2027-05-25' }),
  ).toMatchObject({ lastDate: '2027-04-13', nextDueDate: '2027-05-25' });
});

test('a refitted shoe keeps the earlier due date', () => {
  expect(findStatus('Farrier', MARCH_FARRIER, { date: '2027-03-15' })).toMatchObject({
    lastDate: '2027-03-15',
    nextDueDate: '2027-04-12',
  });
});

test('the earliest of two open follow-ups is next', () => {
  const extraVisit = { date: '2027-03-15', nextDueDate: '2027-03-22', completesFollowUp: false };
  expect(findStatus('Farrier', MARCH_FARRIER, extraVisit)?.nextDueDate).toBe('2027-03-22');
});

test('a follow-up that was marked done leaves no next date', () => {
  expect(findStatus('Farrier', { ...MARCH_FARRIER, followUpDone: true })?.nextDueDate).toBeNull();
});

test('a combination counts for each vaccine that it covers', () => {
  const covered = computeStatuses(FIVE_WAY).filter((status) => status.combinationName === '5-way');
  expect(covered.map((status) => status.title)).toEqual([
    'Tetanus',
    'EEE/WEE',
    'Influenza',
    'EHV-1/4 (rhino)',
  ]);
});

test('a single booster renews only its part of a combination', () => {
  const doses = [FIVE_WAY, buildDose('Flu', '2027-04-05', '2027-10-04')];
  expect(findStatus('Influenza', ...doses)?.nextDueDate).toBe('2027-10-04');
  expect(findStatus('Tetanus', ...doses)?.nextDueDate).toBe('2027-04-01');
});

test('a typed vaccine has one row, whatever its case', () => {
  const statuses = computeStatuses(
    buildDose('Rotavirus', '2026-01-01', '2027-01-01'),
    buildDose('rotavirus', '2027-01-02', '2028-01-02'),
  );
  expect(statuses.slice(7)).toMatchObject([{ title: 'Rotavirus', lastDate: '2027-01-02' }]);
});

test('a vaccination without a name has a row of its own', () => {
  expect(findStatus('Vaccination', buildDose(null, '2027-01-02', '2028-01-02'))?.lastDate).toBe('2027-01-02');
});

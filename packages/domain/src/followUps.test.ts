import fc from 'fast-check';

import { addCalendarDays } from './calendar';
import { completesFollowUp, findOpenFollowUps, type SeriesEvent, suggestNextDueDate } from './followUps';
import { buildFields } from './testing/factories';
import { setTimeZone, TEST_TIME_ZONES } from './testing/timeZones';

function buildEvent(date: string, fields: Partial<SeriesEvent> = {}): SeriesEvent {
  const event = buildFields('healthEvent', { horseId: 'juniper', date, ...fields });
  return { ...event, nextDueDate: suggestNextDueDate(event), ...fields };
}

function buildVaccination(vaccineName: string, date: string) {
  return buildEvent(date, { type: 'vaccination', vaccineName });
}

function listDueDates(...events: SeriesEvent[]) {
  return findOpenFollowUps(events).map((event) => event.nextDueDate);
}

function listDueVaccines(...events: SeriesEvent[]) {
  return findOpenFollowUps(events).map((event) => event.vaccineName);
}

describe.each(TEST_TIME_ZONES)('suggested due dates in %s', (timeZone) => {
  test.each([
    ['farrier', null, '2027-03-01', '2027-04-12'],
    ['farrier', null, '2027-08-20', '2027-10-01'],
    ['farrier', null, '2027-10-01', '2027-11-12'],
    ['vaccination', 'Rabies', '2027-03-01', '2028-02-29'],
    ['vaccination', 'flu', '2027-03-01', '2027-08-30'],
    ['vaccination', '5-way', '2027-03-01', '2027-08-30'],
    ['vaccination', 'Snake bite', '2027-03-01', '2028-02-29'],
    ['deworming', null, '2027-03-01', '2027-05-31'],
    ['dental', null, '2027-03-01', '2028-02-29'],
    ['vet', null, '2027-03-01', null],
  ] as const)('%s %s on %s is due %s', (type, vaccineName, date, expectedDate) => {
    setTimeZone(timeZone);
    expect(suggestNextDueDate({ type, vaccineName, date })).toBe(expectedDate);
  });
});

describe('open follow-ups', () => {
  test('a visit after the due date completes the earlier one', () => {
    expect(listDueDates(buildEvent('2027-03-01'), buildEvent('2027-04-13'))).toEqual(['2027-05-25']);
  });

  test('an early visit with its own due date completes the earlier one', () => {
    expect(listDueDates(buildEvent('2027-03-01'), buildEvent('2027-04-05'))).toEqual(['2027-05-17']);
  });

  test('an early visit without a due date completes nothing', () => {
    expect(listDueDates(buildEvent('2027-03-01'), buildEvent('2027-03-15', { nextDueDate: null }))).toEqual([
      '2027-04-12',
    ]);
  });

  test('a backfilled visit is completed by the one saved before it', () => {
    expect(listDueDates(buildEvent('2027-04-13'), buildEvent('2027-03-01'))).toEqual(['2027-05-25']);
  });

  test('a visit of another horse completes nothing', () => {
    expect(listDueDates(buildEvent('2027-03-01'), buildEvent('2027-04-13', { horseId: 'atlas' }))).toEqual([
      '2027-04-12',
      '2027-05-25',
    ]);
  });

  test('a visit with completion switched off completes nothing', () => {
    expect(
      listDueDates(buildEvent('2027-03-01'), buildEvent('2027-04-13', { completesFollowUp: false })),
    ).toEqual(['2027-04-12', '2027-05-25']);
  });

  test('an early vet visit leaves a booked check open', () => {
    const booked = buildEvent('2027-03-01', { type: 'vet', nextDueDate: '2027-06-01' });
    expect(
      listDueDates(booked, buildEvent('2027-04-01', { type: 'vet', nextDueDate: '2027-04-08' })),
    ).toEqual(['2027-06-01', '2027-04-08']);
  });

  test('influenza leaves rabies overdue', () => {
    expect(
      listDueVaccines(buildVaccination('Rabies', '2026-04-01'), buildVaccination('Influenza', '2027-04-05')),
    ).toEqual(['Rabies', 'Influenza']);
  });

  test('EWT completes tetanus', () => {
    expect(
      listDueVaccines(buildVaccination('Tetanus', '2026-04-01'), buildVaccination('EWT', '2027-04-05')),
    ).toEqual(['EWT']);
  });

  test('tetanus leaves EWT open', () => {
    expect(
      listDueVaccines(buildVaccination('EWT', '2026-04-01'), buildVaccination('Tetanus', '2027-04-05')),
    ).toEqual(['EWT', 'Tetanus']);
  });

  test('typed vaccine names match without regard to case', () => {
    expect(
      listDueVaccines(buildVaccination('Hendra', '2026-04-01'), buildVaccination('hendra ', '2027-04-05')),
    ).toEqual(['hendra ']);
  });

  test('the result equals comparing every pair of events', () => {
    const eventArbitrary = fc
      .record({
        horseId: fc.constantFrom('juniper', 'atlas'),
        type: fc.constantFrom('farrier', 'vaccination', 'vet'),
        vaccineName: fc.constantFrom('Tetanus', 'EWT', 'Rabies'),
        date: fc.nat(40).map((dayCount) => addCalendarDays('2027-01-01', dayCount)),
        intervalDays: fc.option(fc.integer({ min: 1, max: 20 }), { freq: 2 }),
        followUpDone: fc.boolean(),
        completesFollowUp: fc.boolean(),
      })
      .map((event) => ({
        ...event,
        nextDueDate: event.intervalDays ? addCalendarDays(event.date, event.intervalDays) : null,
      }));
    fc.assert(
      fc.property(fc.array(eventArbitrary, { maxLength: 30, size: 'max' }), (events) => {
        const expected = events.filter(
          (event) =>
            event.nextDueDate &&
            !event.followUpDone &&
            !events.some((other) => completesFollowUp(other, event)),
        );
        expect(findOpenFollowUps(events)).toEqual(expected);
      }),
    );
  });
});

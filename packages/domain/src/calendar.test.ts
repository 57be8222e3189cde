import { addCalendarDays, countDaysBetween, getStartOfDay, getWeekStart, toCalendarDate } from './calendar';
import { formatDate } from './formatDates';
import { setTimeZone, TEST_TIME_ZONES } from './testing/timeZones';

describe.each(TEST_TIME_ZONES)('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test('a date reads as the day that was saved', () => {
    expect(formatDate('2027-03-01', '2027-04-14')).toBe('1 Mar');
  });

  test('every day of a year with clock changes follows the one before', () => {
    const expectedDates = Array.from({ length: 365 }, (_, index) =>
      new Date(Date.UTC(2027, 0, index + 1)).toISOString().slice(0, 10),
    );
    expect(expectedDates.map((_, index) => addCalendarDays('2027-01-01', index))).toEqual(expectedDates);
  });

  test('a clock change adds no day and drops none', () => {
    expect([
      countDaysBetween('2027-03-01', '2027-04-12'),
      countDaysBetween('2027-09-01', '2027-11-30'),
    ]).toEqual([42, 90]);
  });

  test('a day whose midnight is skipped starts on that day', () => {
    expect(toCalendarDate(getStartOfDay('2027-09-05'))).toBe('2027-09-05');
  });

  test('a Sunday belongs to the week of the Monday before', () => {
    expect(getWeekStart('2027-01-03')).toBe('2026-12-28');
  });
});

test.each([
  ['America/Los_Angeles', '2027-03-01'],
  ['Australia/Sydney', '2027-03-02'],
])('an instant falls on the local day in %s', (timeZone, expectedDate) => {
  setTimeZone(timeZone);
  expect(toCalendarDate('2027-03-02T03:00:00Z')).toBe(expectedDate);
});

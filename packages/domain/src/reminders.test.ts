import { addCalendarDays, toCalendarDate } from './calendar';
import {
  describeReminder,
  getReminderTime,
  listReminders,
  type ReminderSettings,
  selectPendingReminders,
} from './reminders';
import { buildUser } from './testing/factories';
import { setTimeZone, TEST_TIME_ZONES } from './testing/timeZones';

const NOW = new Date('2027-03-01T12:00:00Z');

function buildDailyItems(count: number) {
  return Array.from({ length: count }, (_, index) => ({ nextDueDate: addCalendarDays('2027-04-01', index) }));
}

function planReminders(
  items: { nextDueDate: string }[],
  settings: Partial<ReminderSettings> = {},
  now = NOW,
) {
  return selectPendingReminders(listReminders(items, buildUser(settings)), now);
}

function listFireDates(...parameters: Parameters<typeof planReminders>) {
  return planReminders(...parameters).map(({ fireAt }) => toCalendarDate(fireAt));
}

describe('getReminderTime', () => {
  test('in London, 12 April with a lead of 1 day at 09:00 fires on 11 April at 08:00 UTC', () => {
    setTimeZone('Europe/London');
    const fireAt = getReminderTime('2027-04-12', { reminderLeadDays: 1, reminderHour: 9 });
    expect(fireAt.toISOString()).toBe('2027-04-11T08:00:00.000Z');
  });

  test.each(TEST_TIME_ZONES)('keeps the local day and hour all year in %s', (timeZone) => {
    setTimeZone(timeZone);
    for (const { nextDueDate } of buildDailyItems(366)) {
      const fireAt = getReminderTime(nextDueDate, { reminderLeadDays: 7, reminderHour: 9 });
      expect([toCalendarDate(fireAt), fireAt.getHours()]).toEqual([addCalendarDays(nextDueDate, -7), 9]);
    }
  });

  test.each([
    ['Europe/London', '2027-03-28', 1, '2027-03-28T01:00:00.000Z'],
    ['America/Santiago', '2027-09-05', 0, '2027-09-05T04:00:00.000Z'],
  ])('an hour that a clock change skips in %s fires right after the change', (zone, date, hour, expected) => {
    setTimeZone(zone);
    expect(getReminderTime(date, { reminderLeadDays: 0, reminderHour: hour }).toISOString()).toBe(expected);
  });
});

describe('pending reminders', () => {
  const items = [{ nextDueDate: '2027-04-12' }];

  test('overdue notices come the day after, and then weekly, three times in all', () => {
    expect(listFireDates(items)).toEqual(['2027-04-11', '2027-04-13', '2027-04-20', '2027-04-27']);
  });

  test('overdue notices have their own switch', () => {
    expect(listFireDates(items, { overdueReminderEnabled: false })).toEqual(['2027-04-11']);
  });

  test('the main switch also turns overdue notices off', () => {
    expect(listFireDates(items, { reminderEnabled: false })).toEqual([]);
  });

  test('past times are skipped', () => {
    expect(listFireDates(items, {}, new Date('2027-04-13T09:00:00Z'))).toEqual(['2027-04-20', '2027-04-27']);
  });

  test('of 100 items, the soonest 60 get their first reminder', () => {
    const reminders = planReminders(buildDailyItems(100).reverse());
    expect(reminders.map(({ item }) => item)).toEqual(buildDailyItems(60));
  });

  test('the soonest overdue notices take the slots that first reminders leave', () => {
    const overdueNotices = planReminders(buildDailyItems(58)).filter(({ dayOffset }) => dayOffset > 0);
    expect(overdueNotices.map(({ fireAt }) => toCalendarDate(fireAt))).toEqual(['2027-04-02', '2027-04-03']);
  });
});

test.each([
  [-7, 'Due in 7 days, on Monday 12 April.'],
  [-1, 'Due tomorrow, Monday 12 April.'],
  [0, 'Due today.'],
  [8, 'Overdue since Monday 12 April.'],
])('a reminder with dayOffset %i reads "%s"', (dayOffset, expected) => {
  expect(describeReminder({ item: { nextDueDate: '2027-04-12' }, fireAt: NOW, dayOffset })).toBe(expected);
});

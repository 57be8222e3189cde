import { filterDueSoon, getDueStatus } from './dueStatus';

test.each([
  ['2027-04-13', 'overdue', '1 day overdue'],
  ['2027-04-14', 'thisWeek', 'Due today'],
  ['2027-04-15', 'thisWeek', 'Tomorrow'],
  ['2027-04-21', 'thisWeek', 'In 7 days'],
  ['2027-04-28', 'later', 'In 2 weeks'],
  ['2027-10-13', 'later', 'In 6 months'],
])('on 14 April, %s is %s and reads "%s"', (dueDate, urgency, label) => {
  expect(getDueStatus(dueDate, '2027-04-14')).toEqual({ urgency, label });
});

test('Due Soon has the overdue items and the next 30 days', () => {
  const items = ['2020-01-01', '2027-05-14', '2027-05-15'].map((nextDueDate) => ({ nextDueDate }));
  expect(filterDueSoon(items, '2027-04-14')).toEqual(items.slice(0, 2));
});

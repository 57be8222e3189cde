import { addCalendarDays } from '@hoofnote/domain/calendar';
import type { User } from '@hoofnote/domain/records';
import { setTimeZone } from '@hoofnote/domain/testing/timeZones';

import { loadSqlite } from '@/test/fakes/sqlite';
import { createPhone } from '@/test/phone';

import { type RecordChange, saveChanges } from '../database/changes';
import { clearReminders, reconcileReminders } from './reconcileReminders';

beforeAll(loadSqlite);
beforeEach(() => jest.useFakeTimers({ now: new Date('2027-03-01T12:00:00Z') }));

/** A phone with one farrier visit that is due on 12 April. */
async function createPhoneWithDueItem(settings: Partial<User> = {}) {
  const phone = await createPhone({ overdueReminderEnabled: false, ...settings });
  const { notifier } = phone.services;
  const horseId = await phone.addRecord('horse');
  const eventId = await phone.addRecord('healthEvent', { horseId, nextDueDate: '2027-04-12' });
  const reconcile = (options?: { shouldRenew: boolean }) =>
    reconcileReminders(notifier, phone.database, options);
  const saveChange = (change: RecordChange) => saveChanges(phone.database, [change], new Date());
  return { ...phone, notifier, horseId, eventId, reconcile, saveChange };
}

test('a notification names the horse and the care', async () => {
  const { notifier, eventId, reconcile } = await createPhoneWithDueItem();
  await reconcile();
  expect(await notifier.listScheduled()).toMatchObject([
    { eventId, title: 'Farrier · Juniper', body: 'Due tomorrow, Monday 12 April.' },
  ]);
});

test('saved in London on 1 March, it fires on 11 April at 08:00 UTC', async () => {
  setTimeZone('Europe/London');
  const { notifier, reconcile } = await createPhoneWithDueItem();
  await reconcile();
  expect(notifier.listFireTimes()).toEqual(['2027-04-11T08:00:00.000Z']);
});

test.each([
  ['America/Los_Angeles', '2027-04-11T16:00:00.000Z'],
  ['Asia/Kolkata', '2027-04-11T03:30:00.000Z'],
  ['Pacific/Kiritimati', '2027-04-10T19:00:00.000Z'],
])('after a move to %s it fires at 09:00 there', async (timeZone, expected) => {
  const { notifier, reconcile } = await createPhoneWithDueItem();
  await reconcile();
  setTimeZone(timeZone);
  await reconcile();
  expect(notifier.listFireTimes()).toEqual([expected]);
});

test('an early farrier visit cancels the old reminder', async () => {
  const { notifier, horseId, addRecord, reconcile } = await createPhoneWithDueItem();
  await reconcile();
  await addRecord('healthEvent', { horseId, date: '2027-04-05', nextDueDate: '2027-05-17' });
  await reconcile();
  expect(notifier.listFireTimes()).toEqual(['2027-05-16T09:00:00.000Z']);
});

test('renaming the horse rewrites its notification', async () => {
  const { notifier, horseId, reconcile, saveChange } = await createPhoneWithDueItem();
  await reconcile();
  await saveChange({ action: 'update', type: 'horse', id: horseId, fields: { name: 'Atlas' } });
  await reconcile();
  expect(await notifier.listScheduled()).toMatchObject([{ title: 'Farrier · Atlas' }]);
});

test('with 100 open items the soonest 60 are pending, and the next takes a freed slot', async () => {
  const { notifier, addRecord, reconcile } = await createPhoneWithDueItem();
  for (let index = 1; index < 100; index += 1) {
    const horseId = await addRecord('horse');
    await addRecord('healthEvent', { horseId, nextDueDate: addCalendarDays('2027-04-12', index) });
  }
  const listExpectedTimes = (firstDate: string) =>
    Array.from({ length: 60 }, (_, index) => `${addCalendarDays(firstDate, index)}T09:00:00.000Z`);

  await reconcile();
  expect(notifier.listFireTimes()).toEqual(listExpectedTimes('2027-04-11'));

  jest.setSystemTime(new Date('2027-04-11T10:00:00Z'));
  notifier.deliverDueNotifications();
  await reconcile();
  expect(notifier.listFireTimes()).toEqual(listExpectedTimes('2027-04-12'));
});

test('a run that finds nothing changed schedules nothing', async () => {
  const { notifier, reconcile } = await createPhoneWithDueItem();
  await reconcile();
  await reconcile();
  expect(notifier.schedule).toHaveBeenCalledTimes(1);
});

test('shouldRenew schedules an unchanged reminder again', async () => {
  const { notifier, reconcile } = await createPhoneWithDueItem();
  await reconcile();
  await reconcile({ shouldRenew: true });
  expect(notifier.schedule).toHaveBeenCalledTimes(2);
});

test('a reminder that the phone has yet to deliver is not cancelled when its time passes', async () => {
  const { notifier, reconcile } = await createPhoneWithDueItem();
  await reconcile();
  jest.setSystemTime(new Date('2027-04-11T09:05:00Z'));
  await reconcile();
  expect(notifier.cancel).not.toHaveBeenCalled();
});

test('a delivered reminder is not scheduled again', async () => {
  const { notifier, reconcile } = await createPhoneWithDueItem();
  await reconcile();
  jest.setSystemTime(new Date('2027-04-11T09:05:00Z'));
  notifier.deliverDueNotifications();
  await reconcile({ shouldRenew: true });
  expect(notifier.listFireTimes()).toEqual([]);
});

test('nothing is scheduled without permission', async () => {
  const { notifier, reconcile } = await createPhoneWithDueItem();
  notifier.permission = 'denied';
  await reconcile();
  expect(notifier.schedule).not.toHaveBeenCalled();
});

test('simultaneous runs schedule a reminder once', async () => {
  const { notifier, reconcile } = await createPhoneWithDueItem();
  const storeNotification = notifier.schedule.getMockImplementation()!;
  notifier.schedule.mockImplementation(async (notification) => {
    await new Promise((resolve) => setTimeout(resolve, 100));
    await storeNotification(notification);
  });
  await Promise.all([reconcile(), reconcile(), jest.advanceTimersByTimeAsync(200)]);
  expect(notifier.schedule).toHaveBeenCalledTimes(1);
});

test('clearing during a run leaves nothing scheduled', async () => {
  const { notifier, reconcile } = await createPhoneWithDueItem();
  await Promise.all([reconcile(), clearReminders(notifier)]);
  expect(notifier.listFireTimes()).toEqual([]);
});

test('the next run completes one that failed', async () => {
  const { notifier, reconcile } = await createPhoneWithDueItem();
  notifier.schedule.mockRejectedValueOnce(new Error('Scheduling failed.'));
  await expect(reconcile()).rejects.toThrow('Scheduling failed.');
  await reconcile();
  expect(notifier.listFireTimes()).toHaveLength(1);
});

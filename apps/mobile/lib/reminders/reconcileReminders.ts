import { getGroupTitle } from '@hoofnote/domain/dueGroups';
import type { EventType } from '@hoofnote/domain/records';
import {
  describeReminder,
  listReminders,
  type Reminder,
  selectPendingReminders,
} from '@hoofnote/domain/reminders';
import { Mutex } from 'async-mutex';
import isEqual from 'lodash.isequal';

import type { Database } from '../database/database';
import { type DueItem, listDueItems } from '../database/dueItems';
import { getUser } from '../database/user';
import type { NotificationPermission, Notifier, ReminderNotification } from '../services/notifier';

export type PlannedReminder = ReminderNotification & { eventType: EventType; isOverdueNotice: boolean };

export interface ReminderStatus {
  permission: NotificationPermission;
  /** Soonest first. They are scheduled only if `permission` is granted. */
  reminders: PlannedReminder[];
}

/** The phone has one queue of notifications, and overlapping runs would restore what the other cancelled. */
const mutex = new Mutex();

function getNotificationId({ item, fireAt }: Reminder<DueItem>): string {
  return `${item.id}/${fireAt.getTime()}`;
}

function buildNotification(reminder: Reminder<DueItem>): ReminderNotification {
  return {
    id: getNotificationId(reminder),
    eventId: reminder.item.id,
    fireAt: reminder.fireAt.toISOString(),
    title: getGroupTitle([reminder.item]),
    body: describeReminder(reminder),
  };
}

/**
 * Makes the phone's scheduled notifications match the due items and settings in `database`, and cancels all others.
 * `shouldRenew` also schedules the unchanged ones again: a force stop on Android drops alarms that stay listed.
 */
export function reconcileReminders(
  notifier: Notifier,
  database: Database,
  { shouldRenew = false } = {},
): Promise<ReminderStatus> {
  return mutex.runExclusive(async () => {
    const allReminders = listReminders(await listDueItems(database), await getUser(database));
    const permission = await notifier.getPermission();
    const scheduled = await notifier.listScheduled();
    const now = new Date();
    const pendingReminders = selectPendingReminders(allReminders, now);

    // Android may deliver an alarm late, so a past reminder stays for as long as its item is open.
    const pastReminders = allReminders.filter(({ fireAt }) => fireAt <= now);
    const validIds = new Set([...pendingReminders, ...pastReminders].map(getNotificationId));
    for (const { id } of scheduled) {
      if (!validIds.has(id)) await notifier.cancel(id);
    }

    const reminders: PlannedReminder[] = [];
    for (const reminder of pendingReminders) {
      const notification = buildNotification(reminder);
      const isCurrent = !shouldRenew && scheduled.some((other) => isEqual(other, notification));
      if (permission === 'granted' && !isCurrent) await notifier.schedule(notification);
      reminders.push({
        ...notification,
        eventType: reminder.item.type,
        isOverdueNotice: reminder.dayOffset > 0,
      });
    }
    return { permission, reminders };
  });
}

/** Waits for the runs of `reconcileReminders` that have been requested, so that none schedules afterwards. */
export function clearReminders(notifier: Notifier): Promise<void> {
  return mutex.runExclusive(() => notifier.cancelAll());
}

import type { NotificationPermission, Notifier, ReminderNotification } from '@/lib/services/notifier';

/** Records its calls, and keeps a schedule as the phone does. */
export class FakeNotifier implements Notifier {
  permission: NotificationPermission = 'granted';
  /** The permission after the user has answered the prompt. */
  promptResult: NotificationPermission = 'granted';
  private readonly scheduled = new Map<string, ReminderNotification>();
  private tapListener: ((eventId: string) => void) | null = null;
  private unreportedTap: string | null = null;

  getPermission = async () => this.permission;
  requestPermission = jest.fn(async () => void (this.permission = this.promptResult));
  listScheduled = async () => [...this.scheduled.values()];
  schedule = jest.fn(
    async (notification: ReminderNotification) => void this.scheduled.set(notification.id, notification),
  );
  cancel = jest.fn(async (id: string) => void this.scheduled.delete(id));
  cancelAll = jest.fn(async () => this.scheduled.clear());

  subscribeToTaps(listener: (eventId: string) => void) {
    this.tapListener = listener;
    if (this.unreportedTap) listener(this.unreportedTap);
    this.unreportedTap = null;
    return () => void (this.tapListener = null);
  }

  deliverDueNotifications() {
    for (const { id, fireAt } of this.scheduled.values()) {
      if (new Date(fireAt) <= new Date()) this.scheduled.delete(id);
    }
  }

  tapReminder(eventId: string) {
    if (this.tapListener) this.tapListener(eventId);
    else this.unreportedTap = eventId;
  }

  /** The ISO instants of the scheduled notifications, soonest first. */
  listFireTimes() {
    return [...this.scheduled.values()].map(({ fireAt }) => fireAt).sort();
  }
}

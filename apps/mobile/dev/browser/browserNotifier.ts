import type { NotificationPermission, Notifier, ReminderNotification } from '@/lib/services/notifier';

const PERMISSION_KEY = 'notificationPermission';

/** Keeps the schedule in memory and shows nothing. Flow tests set the permission in local storage. */
export function createBrowserNotifier(): Notifier {
  const scheduled = new Map<string, ReminderNotification>();
  return {
    getPermission: async () =>
      (localStorage.getItem(PERMISSION_KEY) as NotificationPermission | null) ?? 'undetermined',
    requestPermission: async () => localStorage.setItem(PERMISSION_KEY, 'granted'),
    listScheduled: async () => [...scheduled.values()],
    schedule: async (notification) => void scheduled.set(notification.id, notification),
    cancel: async (id) => void scheduled.delete(id),
    cancelAll: async () => scheduled.clear(),
    subscribeToTaps: () => () => undefined,
  };
}

/** `undetermined` means that the system would still show its prompt. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface ReminderNotification {
  id: string;
  eventId: string;
  /** ISO 8601. */
  fireAt: string;
  title: string;
  body: string;
}

/** The phone's local notifications. */
export interface Notifier {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<void>;
  listScheduled(): Promise<ReminderNotification[]>;
  /** Replaces a scheduled notification with the same `id`. */
  schedule(notification: ReminderNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Also removes the notifications that were already delivered. */
  cancelAll(): Promise<void>;
  /** Reports each tap once, starting with one made before the call. Returns the function that unsubscribes. */
  subscribeToTaps(listener: (eventId: string) => void): () => void;
}

import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationPermission, Notifier, ReminderNotification } from './notifier';

const CHANNEL_ID = 'reminders';

/** iOS reports a date trigger as an interval, so `fireAt` travels in the notification's data. */
type ReminderData = Pick<ReminderNotification, 'eventId' | 'fireAt'>;

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Care reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Android reports `status` denied before its first prompt, and also when a granted app is switched off. */
async function getPermission(): Promise<NotificationPermission> {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

async function requestPermission(): Promise<void> {
  // Android 13 shows no prompt for an app without a channel.
  await createChannel();
  await Notifications.requestPermissionsAsync();
}

function parseRequest({ identifier, content }: Notifications.NotificationRequest): ReminderNotification {
  const { eventId, fireAt } = content.data as ReminderData;
  return { id: identifier, eventId, fireAt, title: content.title ?? '', body: content.body ?? '' };
}

async function scheduleReminder({ id, eventId, fireAt, title, body }: ReminderNotification): Promise<void> {
  // Before Android 13 permission needs no prompt, so the channel may not exist yet.
  await createChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { eventId, fireAt } satisfies ReminderData },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: new Date(fireAt),
      channelId: CHANNEL_ID,
    },
  });
}

function subscribeToTaps(listener: (eventId: string) => void): () => void {
  function reportTap({ notification }: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    listener(parseRequest(notification.request).eventId);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) reportTap(launchResponse);
  return () => subscription.remove();
}

export function createDeviceNotifier(): Notifier {
  // Without a handler, a reminder that fires while the app is open is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return {
    getPermission,
    requestPermission,
    listScheduled: async () => (await Notifications.getAllScheduledNotificationsAsync()).map(parseRequest),
    schedule: scheduleReminder,
    cancel: Notifications.cancelScheduledNotificationAsync,
    async cancelAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    subscribeToTaps,
  };
}

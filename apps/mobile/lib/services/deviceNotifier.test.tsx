import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createDeviceNotifier } from './deviceNotifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);
const REMINDER = {
  id: 'reminder-1',
  eventId: 'event-1',
  fireAt: '2027-04-15T09:00:00.000Z',
  title: 'Farrier · Juniper',
  body: 'Due today.',
};
const TAP = {
  notification: { request: { content: { data: { eventId: 'event-1' } } } },
} as unknown as Notifications.NotificationResponse;

beforeEach(() => jest.clearAllMocks());

test.each([
  ['allowed', { status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  ['not asked on iOS', { status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  ['not asked on Android 13', { status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  ['refused', { status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  ['allowed but switched off on Android', { status: 'denied', granted: true, canAskAgain: true }, 'denied'],
])('reads the permission when %s', async (_name, response, expected) => {
  library.getPermissionsAsync.mockResolvedValue(response as Notifications.NotificationPermissionsStatus);
  expect(await createDeviceNotifier().getPermission()).toBe(expected);
});

test('Android gets its channel before the prompt, and iOS gets none', async () => {
  let channelCountAtPrompt;
  library.requestPermissionsAsync.mockImplementation(async () => {
    channelCountAtPrompt = library.setNotificationChannelAsync.mock.calls.length;
    return {} as Notifications.NotificationPermissionsStatus;
  });
  await createDeviceNotifier().requestPermission();
  expect(channelCountAtPrompt).toBe(Platform.OS === 'android' ? 1 : 0);
});

test('schedules for the instant, in the reminders channel', async () => {
  await createDeviceNotifier().schedule(REMINDER);
  expect(library.scheduleNotificationAsync.mock.lastCall?.[0].trigger).toEqual({
    type: 'date',
    date: new Date(REMINDER.fireAt),
    channelId: 'reminders',
  });
});

test('lists a reminder as it was scheduled', async () => {
  const notifier = createDeviceNotifier();
  await notifier.schedule(REMINDER);
  const requests = library.scheduleNotificationAsync.mock.calls.flat() as Notifications.NotificationRequest[];
  library.getAllScheduledNotificationsAsync.mockResolvedValue(requests);
  expect(await notifier.listScheduled()).toEqual([REMINDER]);
});

test('cancels by identifier', async () => {
  await createDeviceNotifier().cancel(REMINDER.id);
  expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith(REMINDER.id);
});

test('cancelAll removes scheduled and delivered notifications', async () => {
  await createDeviceNotifier().cancelAll();
  expect(library.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(library.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test('a reminder that fires while the app is open is shown', async () => {
  createDeviceNotifier();
  const handler = library.setNotificationHandler.mock.lastCall?.[0];
  expect(await handler?.handleNotification(TAP.notification)).toMatchObject({ shouldShowBanner: true });
});

test('reports a tap while the app runs', () => {
  const listener = jest.fn();
  createDeviceNotifier().subscribeToTaps(listener);
  library.addNotificationResponseReceivedListener.mock.lastCall?.[0](TAP);
  expect(listener.mock.calls).toEqual([['event-1']]);
});

test('reports the tap that launched the app to the first subscriber only', () => {
  library.getLastNotificationResponse.mockReturnValue(TAP);
  library.clearLastNotificationResponse.mockImplementation(() =>
    library.getLastNotificationResponse.mockReturnValue(null),
  );
  const listener = jest.fn();
  const notifier = createDeviceNotifier();
  notifier.subscribeToTaps(listener);
  notifier.subscribeToTaps(listener);
  expect(listener.mock.calls).toEqual([['event-1']]);
});

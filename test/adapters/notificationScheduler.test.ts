import * as Notifications from 'expo-notifications';

import { notificationScheduler } from '@/adapters/notificationScheduler';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getAllScheduledNotificationsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const GRANTED_RESPONSE = { status: 'granted', granted: true, canAskAgain: true };
const REQUEST = {
  identifier: 'item:1:2027-01-09T17:30',
  title: 'Candles',
  body: 'From your list “Weekly”',
  triggerAtMs: Date.parse('2027-01-09T17:30-05:00'),
  url: 'tuckbox://list/1',
};

const [[foregroundHandler]] = (Notifications.setNotificationHandler as jest.Mock).mock.calls;

function mockPermission(response, channel = { importance: Notifications.AndroidImportance.HIGH }) {
  (Notifications.getPermissionsAsync as jest.Mock).mockResolvedValue(response);
  (Notifications.setNotificationChannelAsync as jest.Mock).mockResolvedValue(channel);
}

async function scheduleNativeRequest() {
  await notificationScheduler.scheduleRequest(REQUEST);
  return (Notifications.scheduleNotificationAsync as jest.Mock).mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

test.each([
  ['granted', GRANTED_RESPONSE],
  // Android 13+ reports `denied` before the first request too.
  ['requestable', { status: 'denied', granted: false, canAskAgain: true }],
  ['blocked', { status: 'denied', granted: false, canAskAgain: false }],
])('reports the permission as %s', async (expectedPermission, response) => {
  mockPermission(response);

  expect(await notificationScheduler.getPermission()).toBe(expectedPermission);
});

test('reports the permission as blocked when the Android channel is turned off', async () => {
  mockPermission(GRANTED_RESPONSE, { importance: Notifications.AndroidImportance.NONE });

  expect(await notificationScheduler.getPermission()).toBe('blocked');
});

test('creates the Android channel before it requests the permission', async () => {
  const { setNotificationChannelAsync, requestPermissionsAsync } = jest.mocked(Notifications);

  await notificationScheduler.requestPermission();

  expect(setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

test('schedules a date trigger on the reminders channel', async () => {
  const { trigger } = await scheduleNativeRequest();

  expect(trigger).toEqual({ type: 'date', date: REQUEST.triggerAtMs, channelId: 'reminders' });
});

test('reads a scheduled request back unchanged, although iOS reports an interval', async () => {
  const { identifier, content } = await scheduleNativeRequest();
  (Notifications.getAllScheduledNotificationsAsync as jest.Mock).mockResolvedValue([
    { identifier, content, trigger: { type: 'timeInterval', seconds: 120_600, repeats: false } },
  ]);

  expect(await notificationScheduler.getPendingRequests()).toEqual([REQUEST]);
});

test('shows a notification that is due while the app is open', async () => {
  expect(await foregroundHandler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationScheduler } from '@/interfaces/NotificationScheduler';

import { convertPermission } from './convertPermission';

const CHANNEL_ID = 'reminders';
// iOS keeps 64 pending requests, and Android allows 500 alarms for each app.
const MAX_PENDING_COUNT = Platform.OS === 'ios' ? 60 : 400;

// Without a handler, a notification that is due while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Returns the channel with the user's settings, or null on iOS and before Android 8. */
async function createChannel(): Promise<Notifications.NotificationChannel | null> {
  if (Platform.OS !== 'android') return null;
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export const notificationScheduler: NotificationScheduler = {
  maxPendingCount: MAX_PENDING_COUNT,
  async getPermission() {
    // Turning off the channel hides every reminder, and leaves the app's permission granted.
    const channel = await createChannel();
    if (channel?.importance === Notifications.AndroidImportance.NONE) return 'blocked';
    return convertPermission(await Notifications.getPermissionsAsync());
  },
  async requestPermission() {
    // Android 13+ shows the prompt only when a channel exists.
    await createChannel();
    await Notifications.requestPermissionsAsync();
  },
  async getPendingRequests() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(({ identifier, content }) => ({
      identifier,
      title: content.title ?? '',
      body: content.body ?? '',
      // iOS reports a DATE trigger as an interval, so the time is also stored in `data`.
      triggerAtMs: Number(content.data?.triggerAtMs),
      url: String(content.data?.url),
    }));
  },
  async scheduleRequest({ identifier, title, body, triggerAtMs, url }) {
    await Notifications.scheduleNotificationAsync({
      identifier,
      content: { title, body, sound: true, data: { triggerAtMs, url } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: triggerAtMs,
        channelId: CHANNEL_ID,
      },
    });
  },
  cancelRequest: (identifier) => Notifications.cancelScheduledNotificationAsync(identifier),
};

import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import type { LinkSource } from '@/interfaces/LinkSource';

export const linkSource: LinkSource = {
  subscribe(listener) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      // Otherwise the same response is reported again when Android recreates the activity.
      Notifications.clearLastNotificationResponse();
      listener(String(response.notification.request.content.data?.url));
    }

    const urlSubscription = Linking.addEventListener('url', ({ url }) => listener(url));
    const tapSubscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    handleResponse(Notifications.getLastNotificationResponse());
    void Linking.getInitialURL().then((url) => url && listener(url));
    return () => {
      urlSubscription.remove();
      tapSubscription.remove();
    };
  },
};

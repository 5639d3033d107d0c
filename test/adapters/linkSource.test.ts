import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import { linkSource } from '@/adapters/linkSource';

jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
}));

test('reports the notification tap that started the app', () => {
  const response = {
    notification: { request: { content: { data: { url: 'tuckbox://list/1' } } } },
  };
  jest.mocked(Notifications.getLastNotificationResponse).mockReturnValue(response);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
  const listener = jest.fn();

  linkSource.subscribe(listener);

  expect(listener.mock.calls).toEqual([['tuckbox://list/1']]);
});

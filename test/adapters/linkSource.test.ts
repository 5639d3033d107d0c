import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import { linkSource } from '@/adapters/linkSource';

jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
}));

const LIST_URL = 'tuckbox://list/1';
const TAP_RESPONSE = { notification: { request: { content: { data: { url: LIST_URL } } } } };

async function subscribeToLinks(launch: { response?: unknown; url?: string } = {}) {
  (Notifications.getLastNotificationResponse as jest.Mock).mockReturnValue(launch.response ?? null);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(launch.url ?? null);
  const listener = jest.fn();
  linkSource.subscribe(listener);
  await jest.advanceTimersByTimeAsync(0);
  return listener;
}

beforeEach(() => jest.clearAllMocks());

test.each([
  ['notification tap', { response: TAP_RESPONSE }],
  ['link', { url: LIST_URL }],
])('reports the %s that started the app', async (_, launch) => {
  const listener = await subscribeToLinks(launch);

  expect(listener.mock.calls).toEqual([[LIST_URL]]);
});

test('clears a reported notification tap', async () => {
  await subscribeToLinks({ response: TAP_RESPONSE });

  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

test('reports a notification tap while the app is running', async () => {
  const listener = await subscribeToLinks();
  const addListener = Notifications.addNotificationResponseReceivedListener as jest.Mock;
  const [emitResponse] = addListener.mock.lastCall;

  emitResponse(TAP_RESPONSE);

  expect(listener.mock.calls).toEqual([[LIST_URL]]);
});

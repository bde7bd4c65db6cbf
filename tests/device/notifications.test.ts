import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createPushGateway, localNotifier } from '@/device/notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);
const notification = { request: { content: { data: { kind: 'check_requested' } } } } as never;

async function register({ granted }: { granted: boolean }) {
  library.requestPermissionsAsync.mockResolvedValue({ granted } as never);
  library.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'first' } as never);
  const onToken = jest.fn();
  await createPushGateway().register(onToken);
  return onToken;
}

beforeEach(() => jest.resetAllMocks());

test('passes on the native device token and each replacement', async () => {
  const onToken = await register({ granted: true });

  library.addPushTokenListener.mock.lastCall![0]({ type: Platform.OS, data: 'second' } as never);

  expect(onToken.mock.calls).toEqual([
    [{ token: 'first', platform: Platform.OS }],
    [{ token: 'second', platform: Platform.OS }],
  ]);
});

test('passes on no token without permission', async () => {
  expect(await register({ granted: false })).not.toHaveBeenCalled();
});

test('reports a notification that arrives as not opened', () => {
  const handler = jest.fn();
  createPushGateway().onReceive(handler);

  library.addNotificationReceivedListener.mock.lastCall![0](notification);

  expect(handler).toHaveBeenCalledWith({ data: { kind: 'check_requested' }, isOpened: false });
});

test('reports the tap that started the app, and clears it', () => {
  library.getLastNotificationResponse.mockReturnValue({ notification } as never);
  const handler = jest.fn();

  createPushGateway().onReceive(handler);

  expect(handler).toHaveBeenCalledWith({ data: { kind: 'check_requested' }, isOpened: true });
  expect(library.clearLastNotificationResponse).toHaveBeenCalled();
});

test('cancels and dismisses the reminder that it scheduled', async () => {
  await localNotifier.scheduleReminder({ title: 'Title', body: 'Body', delaySeconds: 900 });
  const { identifier } = library.scheduleNotificationAsync.mock.lastCall![0];

  await localNotifier.cancelReminder();

  expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith(identifier);
  expect(library.dismissNotificationAsync).toHaveBeenCalledWith(identifier);
});

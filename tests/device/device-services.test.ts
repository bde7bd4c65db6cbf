import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import * as ScreenCapture from 'expo-screen-capture';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import { networkMonitor } from '@/device/network-monitor';
import { screenPrivacy } from '@/device/screen-privacy';
import { secureStorage } from '@/device/secure-storage';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));
jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));
jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
  setItemAsync: jest.fn(),
}));

test('the network monitor reports the current state and then each change', async () => {
  const currentState = Promise.resolve({ isConnected: false });
  jest.mocked(getNetworkStateAsync).mockReturnValue(currentState);
  const listener = jest.fn();
  networkMonitor.subscribe(listener);
  await currentState;

  jest
    .mocked(addNetworkStateListener)
    .mock.lastCall![0]({ isConnected: true, isInternetReachable: false });

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('screen privacy uses the call that this platform supports', async () => {
  const supportedCall = Platform.select<unknown>({
    ios: ScreenCapture.enableAppSwitcherProtectionAsync,
    android: ScreenCapture.preventScreenCaptureAsync,
  });

  await screenPrivacy.enable();

  expect(supportedCall).toHaveBeenCalledTimes(1);
});

test('secrets stay on this device', async () => {
  await secureStorage.setItem('session.token', 'token-1');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session.token', 'token-1', {
    keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  });
});

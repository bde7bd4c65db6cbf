import { maybeCompleteAuthSession } from 'expo-web-browser';
import { Platform } from 'react-native';

import { registerApp } from '@/register-app';
import type { Services } from '@/services/services';

import { API_URL } from './api-url';
import { deviceControls } from './device-controls';
import { DevPanelLayout } from './panel/dev-panel-layout';
import { isOffline, meter, push } from './simulation';
import { createBrowserServices } from './stand-ins/browser-services';
import { createSwitchableNetwork } from './stand-ins/switchable-network';

function createPhoneServices(): Services {
  // Loaded on demand, because some of the native modules behind it fail in a browser.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const device: typeof import('@/device/device-services') = require('@/device/device-services');
  return device.createDeviceServices(API_URL);
}

function createDevServices(): Services {
  return {
    ...(Platform.OS === 'web' ? createBrowserServices() : createPhoneServices()),
    ...createSwitchableNetwork(isOffline),
    push: push.gateway,
    notifier: push.notifier,
    bluetooth: meter.bluetooth,
  };
}

// In a browser, the sign-in window loads this entry point only to hand its result to the app's tab.
const isSignInWindow = maybeCompleteAuthSession().type === 'success';

if (!isSignInWindow) {
  Object.assign(globalThis, { roundwellDevice: deviceControls });
  registerApp(createDevServices(), DevPanelLayout);
}

import AsyncStorage from '@react-native-async-storage/async-storage';

import { createHttpClient } from '@/services/http-client';
import { browserIdentityProvider } from '@/services/identity-provider';
import { createSocketOpener } from '@/services/live-socket';
import type { Services } from '@/services/services';

import { createBluetooth } from './bluetooth';
import { camera } from './camera';
import { DateTimePicker } from './date-time-picker';
import { fileCache, fileSharing } from './files';
import { networkMonitor } from './network-monitor';
import { createPushGateway, localNotifier } from './notifications';
import { screenPrivacy } from './screen-privacy';
import { secureStorage } from './secure-storage';

export function createDeviceServices(apiUrl: string): Services {
  return {
    http: createHttpClient(apiUrl),
    openLiveSocket: createSocketOpener(apiUrl),
    network: networkMonitor,
    secureStorage,
    bulkStorage: AsyncStorage,
    identityProvider: browserIdentityProvider,
    push: createPushGateway(),
    notifier: localNotifier,
    bluetooth: createBluetooth(),
    camera,
    fileSharing,
    fileCache,
    DateTimePicker,
    screenPrivacy,
  };
}

import { Platform } from 'react-native';

import { createSimulatedMeter } from './meter/simulated-meter';
import { createFakePush } from './stand-ins/fake-push';
import { createObservable } from './stand-ins/observable';

const OFFLINE_STORAGE_KEY = 'dev:isOffline';
const METER_LATENCY_MS = 600;

/** In a browser the switch survives a reload, so that a restart without a signal can be tried. */
function createOfflineSwitch() {
  if (Platform.OS !== 'web') return createObservable(false);
  const observable = createObservable(sessionStorage.getItem(OFFLINE_STORAGE_KEY) === 'true');
  observable.subscribe((value) => sessionStorage.setItem(OFFLINE_STORAGE_KEY, String(value)));
  return observable;
}

// The state that the stand-ins read and the dev panel changes.
export const isOffline = createOfflineSwitch();
export const push = createFakePush(isOffline);
export const meter = createSimulatedMeter({ latencyMs: METER_LATENCY_MS });

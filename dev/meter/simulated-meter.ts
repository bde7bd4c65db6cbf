import { type Advertisement, type Bluetooth, BluetoothError } from '@/services/bluetooth';

import { buildObservations } from './observations';
import { createPeripheral } from './peripheral';
import { DEFAULT_METER_SETTINGS, type MeterSettings } from './settings';

const ADVERTISEMENT: Advertisement = {
  peripheralId: 'simulated-meter',
  name: 'INR meter 4471',
  rssi: -52,
  serviceData: Uint8Array.of(0x01, 0x12, 0x10),
};

export type MeterControl = {
  /** Returns the same object until a setting changes, as `useSyncExternalStore` requires. */
  getSettings(): MeterSettings;
  /** Setting `value` or `situation`, even to its current value, takes a new test. */
  updateSettings(changes: Partial<MeterSettings>): void;
  subscribe(listener: () => void): () => void;
  getActivity(): { isScanning: boolean; isConnected: boolean; settingsOpenCount: number };
};

/** A phone's Bluetooth with one INR meter in range. It uses no platform API. */
export function createSimulatedMeter({ latencyMs = 0 } = {}): {
  bluetooth: Bluetooth;
  control: MeterControl;
} {
  const listeners = new Set<() => void>();
  const activity = { isScanning: false, isConnected: false, settingsOpenCount: 0 };
  let settings = DEFAULT_METER_SETTINGS;
  // The test is taken at the first connection, so that its result is recent.
  let testedAt: number | undefined;

  async function waitForLatency() {
    if (latencyMs > 0) await new Promise((resolve) => setTimeout(resolve, latencyMs));
  }

  function subscribe(listener: () => void) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }

  /** Calls `listener` after the latency and after each change of the settings. */
  function observeSettings(listener: () => void) {
    void waitForLatency().then(() => listeners.has(listener) && listener());
    return subscribe(listener);
  }

  const bluetooth: Bluetooth = {
    observeAvailability: (listener) =>
      observeSettings(() => {
        if (settings.bluetoothState !== 'prompting') listener(settings.bluetoothState);
      }),

    startScan(_serviceUuid, observer) {
      activity.isScanning = true;
      const unsubscribe = observeSettings(() => {
        if (settings.situation === 'scanFailed') {
          observer.onError(new BluetoothError('operationFailed', 'Scan could not be started'));
        } else if (settings.situation !== 'noMeter') {
          observer.onValue(ADVERTISEMENT);
        }
      });
      return () => {
        activity.isScanning = false;
        unsubscribe();
      };
    },

    createClient() {
      testedAt ??= Date.now();
      return createPeripheral({
        situation: settings.situation,
        observations: buildObservations(settings, testedAt),
        waitForLatency,
        onConnectionChange: (isConnected) => (activity.isConnected = isConnected),
      });
    },

    async openSettings() {
      activity.settingsOpenCount += 1;
    },
  };

  const control: MeterControl = {
    getSettings: () => settings,
    updateSettings(changes) {
      settings = { ...settings, ...changes };
      if ('value' in changes || 'situation' in changes) testedAt = undefined;
      [...listeners].forEach((listener) => listener());
    },
    subscribe,
    getActivity: () => ({ ...activity }),
  };

  return { bluetooth, control };
}

import { Linking } from 'react-native';
import { BleManager, State, type Device } from 'react-native-ble-plx';

import { decodeBase64 } from '@/services/base64';
import type { Advertisement, Bluetooth, BluetoothAvailability } from '@/services/bluetooth';

import { convertBleError } from './bluetooth-conversion';
import { createGattClient } from './bluetooth-gatt-client';
import { requestBluetoothPermission } from './bluetooth-permission';

/** iOS stays in `Unknown` for as long as its permission prompt is open. */
const STATE_TIMEOUT_MS = 60_000;

/** `Unknown` and `Resetting` are transient: another state follows them. */
const AVAILABILITY_BY_STATE: Partial<Record<State, BluetoothAvailability>> = {
  [State.PoweredOn]: 'ready',
  [State.PoweredOff]: 'off',
  [State.Unauthorized]: 'denied',
  [State.Unsupported]: 'unsupported',
};

function observeAdapterState(
  manager: BleManager,
  listener: (availability: BluetoothAvailability) => void,
): () => void {
  const timer = setTimeout(() => listener('off'), STATE_TIMEOUT_MS);
  const subscription = manager.onStateChange((state) => {
    const availability = AVAILABILITY_BY_STATE[state];
    if (!availability) return;
    clearTimeout(timer);
    listener(availability);
  }, true);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

function convertDevice(device: Device, serviceUuid: string): Advertisement {
  const serviceData = device.serviceData?.[serviceUuid];
  return {
    peripheralId: device.id,
    name: device.localName ?? device.name,
    rssi: device.rssi,
    serviceData: serviceData ? decodeBase64(serviceData) : null,
  };
}

export function createBluetooth(): Bluetooth {
  // Created on first use, because construction opens the iOS permission prompt.
  let manager: BleManager | undefined;
  const getManager = () => (manager ??= new BleManager());

  return {
    observeAvailability(listener) {
      let isObserving = true;
      let stopObservingState: (() => void) | undefined;
      void requestBluetoothPermission()
        .catch(() => false)
        .then((isGranted) => {
          if (!isObserving) return;
          if (isGranted) stopObservingState = observeAdapterState(getManager(), listener);
          else listener('denied');
        });
      return () => {
        isObserving = false;
        stopObservingState?.();
      };
    },

    startScan(serviceUuid, observer) {
      getManager()
        .startDeviceScan([serviceUuid], { legacyScan: false }, (error, device) => {
          if (error) observer.onError(convertBleError(error));
          else if (device) observer.onValue(convertDevice(device, serviceUuid));
        })
        .catch((error: unknown) => observer.onError(convertBleError(error)));
      return () => {
        // Rejects when the adapter is off, which has ended the scan already.
        getManager()
          .stopDeviceScan()
          .catch(() => undefined);
      };
    },

    createClient: (peripheralId) => createGattClient(getManager(), peripheralId),
    openSettings: () => Linking.openSettings(),
  };
}

import type { BleManager } from 'react-native-ble-plx';

import { decodeBase64, encodeBase64 } from '@/services/base64';
import type { GattClient } from '@/services/bluetooth';

import { convertBleError } from './bluetooth-conversion';

const CONNECT_TIMEOUT_MS = 15_000;

function rethrowBleError(error: unknown): never {
  throw convertBleError(error);
}

export function createGattClient(manager: BleManager, peripheralId: string): GattClient {
  async function connectAndDiscover(): Promise<string[]> {
    // No MTU request: a failed one fails the whole attempt on Android, and GHS segments messages.
    await manager.connectToDevice(peripheralId, { timeout: CONNECT_TIMEOUT_MS });
    await manager.discoverAllServicesAndCharacteristicsForDevice(peripheralId);
    const services = await manager.servicesForDevice(peripheralId);
    const characteristics = await Promise.all(
      services.map((service) => manager.characteristicsForDevice(peripheralId, service.uuid)),
    );
    return characteristics.flat().map((characteristic) => characteristic.uuid.toLowerCase());
  }

  return {
    connect: () => connectAndDiscover().catch(rethrowBleError),

    async read({ serviceUuid, uuid }) {
      const { value } = await manager
        .readCharacteristicForDevice(peripheralId, serviceUuid, uuid)
        .catch(rethrowBleError);
      return decodeBase64(value ?? '');
    },

    async write({ serviceUuid, uuid }, bytes) {
      const value = encodeBase64(bytes);
      await manager
        .writeCharacteristicWithResponseForDevice(peripheralId, serviceUuid, uuid, value)
        .catch(rethrowBleError);
    },

    subscribe({ serviceUuid, uuid }, observer) {
      let isSubscribed = true;
      const subscription = manager.monitorCharacteristicForDevice(
        peripheralId,
        serviceUuid,
        uuid,
        (error, characteristic) => {
          // Removing a subscription calls its listener with OperationCancelled.
          if (!isSubscribed) return;
          if (error) observer.onError(convertBleError(error));
          else observer.onValue(decodeBase64(characteristic?.value ?? ''));
        },
      );
      return () => {
        isSubscribed = false;
        subscription.remove();
      };
    },

    disconnect() {
      // Rejects when there is no connection, which is the intended state.
      manager.cancelDeviceConnection(peripheralId).catch(() => undefined);
    },
  };
}

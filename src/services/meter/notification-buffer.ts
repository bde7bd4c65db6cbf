import { BluetoothError, type GattCharacteristic, type GattClient } from '../bluetooth';

export type NotificationBuffer = {
  /** The packets of `characteristic` since the last `clear`, in order of arrival. */
  getPackets(characteristic: GattCharacteristic): Uint8Array[];
  clear(): void;
  /**
   * Resolves with the first defined value of `select`, which runs after each packet. Rejects when a
   * subscription fails or no packet arrives for `idleTimeoutMs`.
   */
  waitFor<Value>(select: () => Value | undefined, idleTimeoutMs: number): Promise<Value>;
  close(): void;
};

/** Subscribes to `characteristics` and collects their packets. */
export function openNotificationBuffer(
  client: GattClient,
  characteristics: GattCharacteristic[],
): NotificationBuffer {
  const packetsByUuid = new Map<string, Uint8Array[]>();
  let subscriptionError: BluetoothError | undefined;
  let notifyWaiter: (() => void) | undefined;

  const getPackets = ({ uuid }: GattCharacteristic) => packetsByUuid.get(uuid) ?? [];

  const unsubscribeFunctions = characteristics.map((characteristic) =>
    client.subscribe(characteristic, {
      onValue(packet) {
        packetsByUuid.set(characteristic.uuid, [...getPackets(characteristic), packet]);
        notifyWaiter?.();
      },
      onError(error) {
        subscriptionError = error;
        notifyWaiter?.();
      },
    }),
  );

  function waitForEvent(timeoutMs: number): Promise<void> {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(
        () => reject(new BluetoothError('timeout', `No notification within ${timeoutMs} ms`)),
        timeoutMs,
      );
      notifyWaiter = () => {
        clearTimeout(timer);
        resolve();
      };
    });
  }

  return {
    getPackets,
    clear: () => packetsByUuid.clear(),
    async waitFor(select, idleTimeoutMs) {
      let value = select();
      while (value === undefined) {
        if (subscriptionError) throw subscriptionError;
        await waitForEvent(idleTimeoutMs);
        value = select();
      }
      return value;
    },
    close: () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe()),
  };
}

import { CHARACTERISTICS, OBSERVATION_TYPES } from '@/models/ghs/constants';
import { BluetoothError, type GattClient, type Observer } from '@/services/bluetooth';

import { encodeTimestamp, encodeUnsigned, segmentMessages } from './encoding';
import type { MeterSituation } from './settings';

const METER_SERIAL_NUMBER = 'RW-4471';

const COMBINED_REPORT = 0x07;
const LAST_RECORD = 0x06;
const OPCODE_NOT_SUPPORTED = 0x02;
const NO_RECORDS = 0x06;
const BODY_TEMPERATURE_TYPE = 150364;

const { clock, features, serialNumber } = CHARACTERISTICS;
const { controlPoint, liveObservations } = CHARACTERISTICS;
const { recordAccessControlPoint, storedObservations } = CHARACTERISTICS;

type PeripheralOptions = {
  situation: MeterSituation;
  observations: number[][];
  waitForLatency(): Promise<void>;
  onConnectionChange(isConnected: boolean): void;
};

/** One connection to a Generic Health Sensor that holds `observations`. */
export function createPeripheral(options: PeripheralOptions): GattClient {
  const { situation, observations } = options;
  const supportedType = situation === 'otherDevice' ? BODY_TEMPERATURE_TYPE : OBSERVATION_TYPES.inr;
  const observers = new Map<string, Observer<Uint8Array>>();
  let isClosed = false;
  let rejectPendingConnect: ((error: BluetoothError) => void) | undefined;

  const createDisconnectedError = () => new BluetoothError('disconnected', 'Connection is closed');

  function assertConnected() {
    if (isClosed) throw createDisconnectedError();
  }

  function notify(uuid: string, packet: number[]) {
    observers.get(uuid)?.onValue(Uint8Array.from(packet));
  }

  function disconnect() {
    if (isClosed) return;
    isClosed = true;
    options.onConnectionChange(false);
    rejectPendingConnect?.(createDisconnectedError());
    observers.forEach((observer) => observer.onError(createDisconnectedError()));
  }

  function reportRecords([opcode = 0, operator]: Uint8Array) {
    const respond = (packet: number[]) => notify(recordAccessControlPoint.uuid, packet);
    if (opcode !== COMBINED_REPORT) return respond([0x06, 0x00, opcode, OPCODE_NOT_SUPPORTED]);
    if (observations.length === 0) return respond([0x06, 0x00, opcode, NO_RECORDS]);

    const records = observations.map((body, index) => [...encodeUnsigned(index + 1, 4), ...body]);
    const selectedRecords = operator === LAST_RECORD ? records.slice(-1) : records;
    for (const packet of segmentMessages(selectedRecords)) {
      notify(storedObservations.uuid, packet);
      if (situation === 'connectionLost') return disconnect();
    }
    respond([0x08, 0x00, ...encodeUnsigned(selectedRecords.length, 4)]);
  }

  function reportLiveObservation() {
    notify(controlPoint.uuid, [0x80]);
    for (const packet of segmentMessages(observations.slice(-1))) {
      notify(liveObservations.uuid, packet);
    }
  }

  function getValue(uuid: string): number[] {
    switch (uuid) {
      case clock.uuid:
        return [...encodeTimestamp(Date.now()), 0, 0];
      case features.uuid:
        return [0, 1, ...encodeUnsigned(supportedType, 4)];
      case serialNumber.uuid:
        return Array.from(`${METER_SERIAL_NUMBER}\0`, (character) => character.charCodeAt(0));
      default:
        throw new BluetoothError('operationFailed', `Characteristic ${uuid} is not readable`);
    }
  }

  return {
    async connect() {
      options.onConnectionChange(true);
      if (situation === 'connecting') {
        await new Promise((_, reject) => (rejectPendingConnect = reject));
      }
      await options.waitForLatency();
      assertConnected();
      const transferCharacteristics =
        situation === 'liveResult'
          ? [controlPoint, liveObservations]
          : [recordAccessControlPoint, storedObservations];
      return [clock, features, serialNumber, ...transferCharacteristics].map(({ uuid }) => uuid);
    },

    async read({ uuid }) {
      assertConnected();
      if (situation === 'pairingRefused') throw new BluetoothError('notPaired', 'ATT error 5');
      return Uint8Array.from(getValue(uuid));
    },

    async write({ uuid }, value) {
      await options.waitForLatency();
      assertConnected();
      if (!observers.has(uuid)) throw new BluetoothError('operationFailed', 'ATT error 0xFD');
      if (situation === 'readRefused')
        throw new BluetoothError('operationFailed', 'ATT error 0xFE');
      if (situation === 'unresponsive') return;
      if (uuid === controlPoint.uuid) reportLiveObservation();
      else reportRecords(value);
    },

    subscribe({ uuid }, observer) {
      observers.set(uuid, observer);
      return () => void observers.delete(uuid);
    },

    disconnect,
  };
}

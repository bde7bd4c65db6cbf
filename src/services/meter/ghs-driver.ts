import { decodeOrNull } from '@/models/ghs/byte-reader';
import {
  CHARACTERISTICS,
  COAGULATION_SPECIALIZATION,
  GHS_SERVICE_UUID,
  OBSERVATION_TYPES,
} from '@/models/ghs/constants';
import type { InrResult } from '@/models/ghs/decode-latest-inr-result';
import {
  decodeSerialNumber,
  decodeSpecializations,
  decodeSupportedTypes,
} from '@/models/ghs/device-information';
import { decodeMeterClock, resolveMeasuredAt } from '@/models/ghs/timestamp';
import type { MeterReading } from '@/models/meter-reading';

import type { GattCharacteristic, GattClient } from '../bluetooth';
import { readLiveResult, readStoredResult } from './ghs-transfer';
import type { MeterDriver, ReadOptions } from './meter-driver';
import { retryOperation } from './retry-operation';

/** The record number alone repeats after a meter's memory is cleared. */
function createRecordId({ recordNumber, timestamp }: InrResult): string | null {
  if (recordNumber === null && timestamp === null) return null;
  return `${recordNumber ?? 'live'}:${timestamp?.rawValue ?? 'none'}`;
}

async function connectAndRead(client: GattClient, options: ReadOptions): Promise<MeterReading> {
  const characteristicUuids = await client.connect();

  async function readOptional<Value>(
    characteristic: GattCharacteristic,
    decode: (bytes: Uint8Array) => Value,
  ): Promise<Value | null> {
    if (!characteristicUuids.includes(characteristic.uuid)) return null;
    const bytes = await retryOperation(() => client.read(characteristic));
    return decodeOrNull(() => decode(bytes));
  }

  const supportedTypes = await readOptional(CHARACTERISTICS.features, decodeSupportedTypes);
  if (supportedTypes && !supportedTypes.includes(OBSERVATION_TYPES.inr)) {
    return { kind: 'otherType' };
  }
  const serialNumber = await readOptional(CHARACTERISTICS.serialNumber, decodeSerialNumber);
  const clock = await readOptional(CHARACTERISTICS.clock, decodeMeterClock);
  const reference = { clock, readAt: options.getNow(), timeZone: options.timeZone };

  const hasRecords = characteristicUuids.includes(CHARACTERISTICS.storedObservations.uuid);
  const decoded = await (hasRecords ? readStoredResult(client) : readLiveResult(client));
  if (decoded.kind !== 'result') return decoded;
  return {
    kind: 'result',
    value: decoded.value,
    decimalCount: decoded.decimalCount,
    measuredAt: resolveMeasuredAt(decoded.timestamp, reference),
    serialNumber,
    recordId: createRecordId(decoded),
    isManuallyEntered: decoded.isManuallyEntered,
    hasLaterControlTest: decoded.hasLaterControlTest,
  };
}

/** The Bluetooth SIG's Generic Health Sensor service. It never sets the clock or deletes records. */
export const ghsDriver: MeterDriver = {
  serviceUuid: GHS_SERVICE_UUID,

  canBeInrMeter({ serviceData }) {
    const specializations = serviceData && decodeOrNull(() => decodeSpecializations(serviceData));
    return !specializations?.length || specializations.includes(COAGULATION_SPECIALIZATION);
  },

  readLatestResult: (client, options) =>
    connectAndRead(client, options).finally(() => client.disconnect()),
};

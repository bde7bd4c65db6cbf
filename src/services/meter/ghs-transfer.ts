import { decodeOrNull } from '@/models/ghs/byte-reader';
import { CHARACTERISTICS } from '@/models/ghs/constants';
import { decodeLatestInrResult, type DecodedInr } from '@/models/ghs/decode-latest-inr-result';
import {
  REPORT_ALL_RECORDS,
  REPORT_LAST_RECORD,
  decodeReportResponse,
  type ReportResponse,
} from '@/models/ghs/record-access';
import { countLastSegments } from '@/models/ghs/segments';

import { BluetoothError, type GattClient } from '../bluetooth';
import { openNotificationBuffer, type NotificationBuffer } from './notification-buffer';
import { retryOperation } from './retry-operation';

const STORED_IDLE_TIMEOUT_MS = 10_000;
const LIVE_IDLE_TIMEOUT_MS = 30_000;
const START_LIVE_OBSERVATIONS = Uint8Array.of(0x01);

const { controlPoint, liveObservations, recordAccessControlPoint, storedObservations } =
  CHARACTERISTICS;

function findReportResponse(buffer: NotificationBuffer): ReportResponse | undefined {
  return buffer
    .getPackets(recordAccessControlPoint)
    .flatMap((packet) => decodeOrNull(() => decodeReportResponse(packet)) ?? [])
    .find((response) => response.kind !== 'unrelated');
}

/** Resolves null if the meter does not support the operator of `request`. */
async function requestRecords(
  client: GattClient,
  buffer: NotificationBuffer,
  request: Uint8Array,
): Promise<DecodedInr | null> {
  buffer.clear();
  await retryOperation(() => client.write(recordAccessControlPoint, request));
  const response = await buffer.waitFor(() => findReportResponse(buffer), STORED_IDLE_TIMEOUT_MS);
  if (response.kind === 'operatorNotSupported') return null;
  if (response.kind !== 'recordsSent') {
    throw new BluetoothError('operationFailed', `RACP response: ${JSON.stringify(response)}`);
  }

  // On Android the response can overtake the last segments.
  const packets = await buffer.waitFor(() => {
    const receivedPackets = buffer.getPackets(storedObservations);
    return countLastSegments(receivedPackets) >= response.recordCount ? receivedPackets : undefined;
  }, STORED_IDLE_TIMEOUT_MS);
  return decodeLatestInrResult(packets, 'stored');
}

export async function readStoredResult(client: GattClient): Promise<DecodedInr> {
  const buffer = openNotificationBuffer(client, [storedObservations, recordAccessControlPoint]);
  try {
    const last = await requestRecords(client, buffer, REPORT_LAST_RECORD);
    if (last && last.kind !== 'controlSolution' && last.kind !== 'otherType') return last;

    const latest = (await requestRecords(client, buffer, REPORT_ALL_RECORDS)) ?? last;
    if (!latest) throw new BluetoothError('operationFailed', 'RACP supports neither operator');
    return latest;
  } finally {
    buffer.close();
  }
}

/** For a meter that keeps no records. It may send other types, such as PT, before the INR. */
export async function readLiveResult(client: GattClient): Promise<DecodedInr> {
  const buffer = openNotificationBuffer(client, [liveObservations, controlPoint]);
  try {
    await retryOperation(() => client.write(controlPoint, START_LIVE_OBSERVATIONS));
    return await buffer.waitFor(() => {
      const packets = buffer.getPackets(liveObservations);
      const isMessageComplete = countLastSegments(packets.slice(-1)) === 1;
      if (!isMessageComplete) return undefined;
      const decoded = decodeLatestInrResult(packets, 'live');
      return decoded.kind === 'otherType' ? undefined : decoded;
    }, LIVE_IDLE_TIMEOUT_MS);
  } finally {
    buffer.close();
  }
}

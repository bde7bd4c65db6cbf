import { moment } from '../zoned-moment';
import { MINUTE_MS } from '../time';
import { ByteReader, isBitSet } from './byte-reader';
import { GHS_EPOCH_MS } from './constants';

const RESOLUTIONS_MICROSECONDS = [1_000_000, 100_000, 1000, 100] as const;
const OFFSET_UNIT_MINUTES = 15;
/** NTP, GPS, radio, manual, atomic clock and cellular network. */
const SYNCHRONIZED_SOURCES = [1, 2, 3, 4, 5, 6];
const FUTURE_TOLERANCE_MS = 2 * MINUTE_MS;

export type MeterTimestamp = {
  kind: 'tick' | 'utc' | 'local';
  rawValue: number;
  resolutionMicroseconds: number;
  syncSource: number;
  offsetMinutes: number | null;
  /** False if the meter's clock was set or reset after this timestamp. */
  isCurrentTimeline: boolean;
};

export type MeterClock = { timestamp: MeterTimestamp; needsSetting: boolean };

function getTimestampKind(flags: number): MeterTimestamp['kind'] {
  if (isBitSet(flags, 0)) return 'tick';
  return isBitSet(flags, 1) ? 'utc' : 'local';
}

export function readTimestamp(reader: ByteReader): MeterTimestamp {
  const flags = reader.readUnsigned(1);
  const rawValue = reader.readUnsigned(6);
  const syncSource = reader.readUnsigned(1);
  const offset = reader.readSigned(1);
  return {
    kind: getTimestampKind(flags),
    rawValue,
    resolutionMicroseconds: RESOLUTIONS_MICROSECONDS[((flags >> 2) & 0b11) as 0 | 1 | 2 | 3],
    syncSource,
    offsetMinutes: isBitSet(flags, 4) ? offset * OFFSET_UNIT_MINUTES : null,
    isCurrentTimeline: isBitSet(flags, 5),
  };
}

/** Decodes the Current Elapsed Time characteristic. */
export function decodeMeterClock(bytes: Uint8Array): MeterClock {
  const reader = new ByteReader(bytes);
  return { timestamp: readTimestamp(reader), needsSetting: isBitSet(reader.readUnsigned(1), 0) };
}

/** Milliseconds since the meter's epoch, with a known offset removed from a local time. */
function getElapsedMs(timestamp: MeterTimestamp): number {
  const offsetMinutes = timestamp.kind === 'local' ? (timestamp.offsetMinutes ?? 0) : 0;
  return timestamp.rawValue * (timestamp.resolutionMicroseconds / 1000) - offsetMinutes * MINUTE_MS;
}

function isSameTimeScale(first: MeterTimestamp, second: MeterTimestamp): boolean {
  if (first.kind !== second.kind) return false;
  return (
    first.kind !== 'local' || (first.offsetMinutes === null) === (second.offsetMinutes === null)
  );
}

type TimeReference = {
  clock: MeterClock | null;
  /** The server-corrected instant at which `clock` was read. */
  readAt: number;
  /** The zone of a local timestamp that has no offset. */
  timeZone: string;
};

function estimateInstant(timestamp: MeterTimestamp, reference: TimeReference): number | null {
  const { clock, readAt, timeZone } = reference;
  if (clock && timestamp.isCurrentTimeline && isSameTimeScale(timestamp, clock.timestamp)) {
    // The age on the meter's own clock is right even when that clock is wrong.
    return readAt - (getElapsedMs(clock.timestamp) - getElapsedMs(timestamp));
  }

  const isSynchronized = SYNCHRONIZED_SOURCES.includes(timestamp.syncSource);
  if (timestamp.kind === 'tick' || !isSynchronized || clock?.needsSetting) return null;
  const instant = GHS_EPOCH_MS + getElapsedMs(timestamp);
  const isWallClockTime = timestamp.kind === 'local' && timestamp.offsetMinutes === null;
  return isWallClockTime ? moment.utc(instant).tz(timeZone, true).valueOf() : instant;
}

/** The instant of a measurement, or null if it is missing, implausible or not resolvable. */
export function resolveMeasuredAt(
  timestamp: MeterTimestamp | null,
  reference: TimeReference,
): number | null {
  const instant = timestamp && estimateInstant(timestamp, reference);
  if (instant === null) return null;
  const isPlausible = instant >= GHS_EPOCH_MS && instant <= reference.readAt + FUTURE_TOLERANCE_MS;
  return isPlausible ? Math.min(Math.round(instant), reference.readAt) : null;
}

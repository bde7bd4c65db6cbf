import { GHS_EPOCH_MS } from '@/models/ghs/constants';

const SEGMENT_PAYLOAD_SIZE = 19;
const UTC_MILLISECONDS_CURRENT_TIMELINE = 0x2a;
const SYNC_SOURCE_NTP = 1;
const MEDFLOAT_NAN = [0xff, 0xff, 0x7f, 0x00];

export const MEDFLOAT_POSITIVE_INFINITY = [0xfe, 0xff, 0x7f, 0x00];

export function encodeUnsigned(value: number, byteCount: number): number[] {
  return Array.from({ length: byteCount }, (_, index) => Math.floor(value / 256 ** index) % 256);
}

export function encodeMedfloat(text: string): number[] {
  const match = /^(\d{1,2})(?:[.,](\d{1,4}))?$/.exec(text.trim());
  if (!match) return MEDFLOAT_NAN;
  const [, integerDigits, fractionDigits = ''] = match;
  const mantissa = Number(`${integerDigits}${fractionDigits}`);
  return [...encodeUnsigned(mantissa, 3), -fractionDigits.length & 0xff];
}

export function encodeTimestamp(instant: number): number[] {
  const value = encodeUnsigned(instant - GHS_EPOCH_MS, 6);
  return [UTC_MILLISECONDS_CURRENT_TIMELINE, ...value, SYNC_SOURCE_NTP, 0];
}

type ObservationFields = {
  classType: number;
  type: number;
  measuredAt: number | null;
  status: number;
  value: number[];
};

export function encodeObservation(fields: ObservationFields): number[] {
  const flags = fields.measuredAt === null ? 0b1001 : 0b1011;
  const content = [
    ...encodeUnsigned(flags, 2),
    ...encodeUnsigned(fields.type, 4),
    ...(fields.measuredAt === null ? [] : encodeTimestamp(fields.measuredAt)),
    ...encodeUnsigned(fields.status, 2),
    ...fields.value,
  ];
  return [fields.classType, ...encodeUnsigned(content.length + 3, 2), ...content];
}

/** Splits messages into the 20-byte packets of the default ATT MTU. */
export function segmentMessages(messages: number[][]): number[][] {
  const packets: number[][] = [];
  for (const message of messages) {
    for (let offset = 0; offset < message.length; offset += SEGMENT_PAYLOAD_SIZE) {
      const end = offset + SEGMENT_PAYLOAD_SIZE;
      const firstFlag = offset === 0 ? 1 : 0;
      const lastFlag = end >= message.length ? 2 : 0;
      const counter = packets.length % 64;
      packets.push([(counter << 2) | lastFlag | firstFlag, ...message.slice(offset, end)]);
    }
  }
  return packets;
}

import { ByteReader, MalformedDataError, isBitSet } from './byte-reader';

const FIRST_SEGMENT_BIT = 0;
const LAST_SEGMENT_BIT = 1;
const COUNTER_MODULUS = 64;

export function countLastSegments(packets: Uint8Array[]): number {
  return packets.filter(([header = 0]) => isBitSet(header, LAST_SEGMENT_BIT)).length;
}

/** Joins segments into messages. Their counters must be consecutive only within a message. */
export function reassembleMessages(packets: Uint8Array[]): Uint8Array[] {
  const messages: Uint8Array[] = [];
  let partial: { bytes: number[]; nextCounter: number } | null = null;

  for (const packet of packets) {
    const header = new ByteReader(packet).readUnsigned(1);
    const counter = header >> 2;
    if (isBitSet(header, FIRST_SEGMENT_BIT)) {
      if (partial) throw new MalformedDataError('incomplete', 'First segment inside a message');
      partial = { bytes: [], nextCounter: counter };
    }
    if (partial?.nextCounter !== counter) {
      throw new MalformedDataError('segmentGap', `Segment ${counter} has no predecessor`);
    }

    for (const byte of packet.subarray(1)) partial.bytes.push(byte);
    partial.nextCounter = (counter + 1) % COUNTER_MODULUS;
    if (isBitSet(header, LAST_SEGMENT_BIT)) {
      messages.push(Uint8Array.from(partial.bytes));
      partial = null;
    }
  }

  if (partial) throw new MalformedDataError('incomplete', 'The last segment is missing');
  return messages;
}

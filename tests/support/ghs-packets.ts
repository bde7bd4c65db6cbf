/** Decodes hexadecimal text; spaces separate fields for the reader. */
export function decodeHex(text: string) {
  return Uint8Array.from(Buffer.from(text.replaceAll(' ', ''), 'hex'));
}

/** 2026-03-14T08:30:00Z in UTC seconds, synchronized by NTP, on the current timeline. */
export const TIMESTAMP = '22 08d947310000 01 00';

export const TYPES = { inr: '04720200', prothrombinTime: '08720200', control: '14720200' };

/** The body of a numeric observation: INR 2.5 at `TIMESTAMP` unless overridden. */
export function buildBody({
  type = TYPES.inr,
  timestamp = TIMESTAMP,
  status = '0000',
  unit = '802c',
  value = '190000ff',
} = {}) {
  return `01 1a00 0b00 ${type} ${timestamp} ${status} ${unit} ${value}`;
}

/** A stored record in one segment. */
export function buildStoredPacket(recordNumber: number, body = buildBody()) {
  return decodeHex(`03 ${recordNumber.toString(16).padStart(2, '0')}000000 ${body}`);
}

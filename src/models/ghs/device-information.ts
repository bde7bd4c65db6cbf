import { ByteReader } from './byte-reader';

/** The limit of the API's `meterSerial` field. */
const MAX_SERIAL_NUMBER_LENGTH = 200;

/** The device specializations that a sensor advertises as its service data. */
export function decodeSpecializations(serviceData: Uint8Array): number[] {
  const reader = new ByteReader(serviceData);
  return reader.readList(() => reader.readUnsigned(2));
}

/** The observation types that the Health Sensor Features characteristic lists. */
export function decodeSupportedTypes(features: Uint8Array): number[] {
  const reader = new ByteReader(features);
  // The flags only announce fields that follow the list.
  reader.readBytes(1);
  return reader.readList(() => reader.readUnsigned(4));
}

/** Keeps printable ASCII, which drops the NUL padding that some meters send. */
export function decodeSerialNumber(bytes: Uint8Array): string | null {
  const printableBytes = bytes.filter((byte) => byte >= 0x20 && byte < 0x7f);
  const text = String.fromCharCode(...printableBytes).trim();
  return text.slice(0, MAX_SERIAL_NUMBER_LENGTH) || null;
}

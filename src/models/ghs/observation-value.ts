import { MalformedDataError, type ByteReader } from './byte-reader';
import { readMedfloat32, type Medfloat } from './medfloat';

export const CLASS_TYPES = {
  numeric: 1,
  simpleDiscrete: 2,
  string: 3,
  sampleArray: 4,
  compoundDiscreteEvent: 5,
  compoundState: 6,
  compound: 7,
  tlv: 8,
  bundle: 255,
} as const;

export type ObservationValue =
  | ({ kind: 'numeric'; unit: number } & Medfloat)
  | { kind: 'state'; hasSetBit: boolean }
  | { kind: 'other' };

export function readCodes(reader: ByteReader): number[] {
  return reader.readList(() => reader.readUnsigned(4));
}

export function skipTlvs(reader: ByteReader): void {
  reader.readList(() => {
    const typeSize = 4;
    const formatSize = 1;
    reader.readBytes(typeSize);
    reader.readBytes(reader.readUnsigned(2) + formatSize);
  });
}

function skipSampleArray(reader: ByteReader): void {
  // Unit, scale, offset, period and samples per period.
  reader.readBytes(2 + 4 + 4 + 4 + 1);
  const sampleSize = reader.readUnsigned(1);
  reader.readBytes(sampleSize * reader.readUnsigned(4));
}

function readState(reader: ByteReader): ObservationValue {
  const fieldSize = reader.readUnsigned(1);
  // The supported mask and the state-or-event mask precede the value.
  reader.readBytes(2 * fieldSize);
  return { kind: 'state', hasSetBit: reader.readBytes(fieldSize).some((byte) => byte !== 0) };
}

/** Reads a value that has no members. Classes that cannot affect an INR result are skipped. */
export function readSimpleValue(reader: ByteReader, classType: number): ObservationValue {
  switch (classType) {
    case CLASS_TYPES.numeric:
      return { kind: 'numeric', unit: reader.readUnsigned(2), ...readMedfloat32(reader) };
    case CLASS_TYPES.compoundState:
      return readState(reader);
    case CLASS_TYPES.simpleDiscrete:
      reader.readBytes(4);
      break;
    case CLASS_TYPES.string:
      reader.readBytes(reader.readUnsigned(2));
      break;
    case CLASS_TYPES.sampleArray:
      skipSampleArray(reader);
      break;
    case CLASS_TYPES.compoundDiscreteEvent:
      readCodes(reader);
      break;
    case CLASS_TYPES.tlv:
      skipTlvs(reader);
      break;
    default:
      throw new MalformedDataError('unsupportedClass', `Unexpected class type ${classType}`);
  }
  return { kind: 'other' };
}

import { ByteReader, MalformedDataError, isBitSet } from './byte-reader';
import {
  CLASS_TYPES,
  readCodes,
  readSimpleValue,
  skipTlvs,
  type ObservationValue,
} from './observation-value';
import { readTimestamp, type MeterTimestamp } from './timestamp';

/** The size of the class type and Length fields. */
const HEADER_SIZE = 3;

const FLAG_BITS = {
  type: 0,
  timestamp: 1,
  duration: 2,
  status: 3,
  observationId: 4,
  patient: 5,
  supplementalCodes: 6,
  derivedFrom: 7,
  memberOf: 8,
  tlvs: 9,
} as const;

type Attributes = {
  type: number | null;
  timestamp: MeterTimestamp | null;
  status: number;
  supplementalCodes: number[];
};

export type Observation = Attributes & { value: ObservationValue };

/** Bundles and compounds are flattened: each member carries the attributes that it inherits. */
export type ObservationRecord = { recordNumber: number | null; observations: Observation[] };

export type ObservationCharacteristic = 'live' | 'stored';

function readAttributes(reader: ByteReader, bundle: Attributes | null): Attributes {
  const flags = reader.readUnsigned(2);
  const hasField = (field: keyof typeof FLAG_BITS) => isBitSet(flags, FLAG_BITS[field]);

  const type = hasField('type') ? reader.readUnsigned(4) : null;
  const timestamp = hasField('timestamp') ? readTimestamp(reader) : null;
  if (hasField('duration')) reader.readBytes(4);
  const status = hasField('status') ? reader.readUnsigned(2) : 0;
  if (hasField('observationId')) reader.readBytes(4);
  if (hasField('patient')) reader.readBytes(1);
  const supplementalCodes = hasField('supplementalCodes') ? readCodes(reader) : [];
  if (hasField('derivedFrom')) readCodes(reader);
  if (hasField('memberOf')) readCodes(reader);
  if (hasField('tlvs')) skipTlvs(reader);

  if (!bundle) return { type, timestamp, status, supplementalCodes };
  return {
    type: type ?? bundle.type,
    timestamp: timestamp ?? bundle.timestamp,
    status: status | bundle.status,
    supplementalCodes: [...getInheritedCodes(bundle), ...supplementalCodes],
  };
}

/** A container's own type counts too, so that a member of a control test remains recognizable. */
function getInheritedCodes({ type, supplementalCodes }: Attributes): number[] {
  return type === null ? supplementalCodes : [...supplementalCodes, type];
}

function readComponent(reader: ByteReader, compound: Attributes): Observation {
  const type = reader.readUnsigned(4);
  const value = readSimpleValue(reader, reader.readUnsigned(1));
  return { ...compound, type, supplementalCodes: getInheritedCodes(compound), value };
}

function readBody(reader: ByteReader, bundle: Attributes | null): Observation[] {
  const startOffset = reader.offset;
  const classType = reader.readUnsigned(1);
  const length = reader.readUnsigned(2);
  const attributes = readAttributes(reader, bundle);

  let observations: Observation[];
  if (classType === CLASS_TYPES.bundle && bundle === null) {
    observations = reader.readList(() => readBody(reader, attributes)).flat();
  } else if (classType === CLASS_TYPES.compound) {
    observations = reader.readList(() => readComponent(reader, attributes));
  } else {
    observations = [{ ...attributes, value: readSimpleValue(reader, classType) }];
  }

  // Implementations disagree on whether Length includes the header.
  const size = reader.offset - startOffset;
  if (size !== length && size !== length + HEADER_SIZE) {
    throw new MalformedDataError('lengthMismatch', `Length is ${length}, body has ${size} bytes`);
  }
  return observations;
}

export function decodeObservationRecord(
  message: Uint8Array,
  characteristic: ObservationCharacteristic,
): ObservationRecord {
  const reader = new ByteReader(message);
  const recordNumber = characteristic === 'stored' ? reader.readUnsigned(4) : null;
  const observations = readBody(reader, null);
  if (reader.remainingCount > 0) {
    throw new MalformedDataError(
      'lengthMismatch',
      `${reader.remainingCount} bytes follow the body`,
    );
  }
  return { recordNumber, observations };
}

import { MIN_INR, isValidInr } from '../inr-value';
import { decodeOrNull } from './byte-reader';
import { INR_UNITS, OBSERVATION_TYPES } from './constants';
import {
  decodeObservationRecord,
  type Observation,
  type ObservationCharacteristic,
  type ObservationRecord,
} from './observation-record';
import { reassembleMessages } from './segments';
import type { MeterTimestamp } from './timestamp';

/** Invalid, questionable, not available, calibrating, test data, early estimate and setting. */
const UNUSABLE_STATUS_MASK = 0x00bf;
const MANUALLY_ENTERED_STATUS = 0x0040;

export type InrResult = {
  kind: 'result';
  /** Not rounded. */
  value: number;
  decimalCount: number;
  timestamp: MeterTimestamp | null;
  recordNumber: number | null;
  isManuallyEntered: boolean;
  /** True if the meter ran a control solution after this result. */
  hasLaterControlTest: boolean;
};

export type UnusableResultKind =
  | 'noRecords'
  | 'otherType'
  | 'controlSolution'
  | 'invalid'
  | 'aboveRange'
  | 'belowRange'
  | 'meterFault'
  | 'malformed';

export type DecodedInr = InrResult | { kind: UnusableResultKind };

function isControlSolution({ type, supplementalCodes }: Observation): boolean {
  const { controlSolution } = OBSERVATION_TYPES;
  return type === controlSolution || supplementalCodes.includes(controlSolution);
}

function isPatientInr(observation: Observation): boolean {
  return observation.type === OBSERVATION_TYPES.inr && !isControlSolution(observation);
}

/** The order of the status bits is not verified, so any set bit counts as a fault. */
function isMeterFault({ type, value }: Observation): boolean {
  return type === OBSERVATION_TYPES.meterStatus && (value.kind !== 'state' || value.hasSetBit);
}

function evaluatePatientInr(
  { value, status, timestamp }: Observation,
  context: Pick<InrResult, 'recordNumber' | 'hasLaterControlTest'>,
): DecodedInr {
  if (value.kind !== 'numeric' || !INR_UNITS.includes(value.unit)) return { kind: 'invalid' };
  if (Number.isNaN(value.value) || (status & UNUSABLE_STATUS_MASK) !== 0) {
    return { kind: 'invalid' };
  }
  if (!isValidInr(value.value))
    return { kind: value.value < MIN_INR ? 'belowRange' : 'aboveRange' };
  return {
    kind: 'result',
    value: value.value,
    decimalCount: value.decimalCount,
    timestamp,
    isManuallyEntered: (status & MANUALLY_ENTERED_STATUS) !== 0,
    ...context,
  };
}

function selectLatestResult(recordsNewestFirst: ObservationRecord[]): DecodedInr {
  let hasLaterControlTest = false;
  for (const { recordNumber, observations } of recordsNewestFirst) {
    if (observations.some(isMeterFault)) return { kind: 'meterFault' };
    const [inr, ...otherInrs] = observations.filter(isPatientInr);
    // Choosing between two values in one record would be a guess.
    if (otherInrs.length > 0) return { kind: 'invalid' };
    if (inr) return evaluatePatientInr(inr, { recordNumber, hasLaterControlTest });
    hasLaterControlTest ||= observations.some(isControlSolution);
  }
  if (hasLaterControlTest) return { kind: 'controlSolution' };
  return { kind: recordsNewestFirst.length > 0 ? 'otherType' : 'noRecords' };
}

/**
 * Decodes the notifications of one observation characteristic and selects the latest patient INR.
 * If that result is unusable, an older one never replaces it. Never throws.
 */
export function decodeLatestInrResult(
  packets: Uint8Array[],
  characteristic: ObservationCharacteristic,
): DecodedInr {
  const records = decodeOrNull(() =>
    reassembleMessages(packets).map((message) => decodeObservationRecord(message, characteristic)),
  );
  // One unreadable record could be the latest, so it invalidates the whole transfer.
  if (!records) return { kind: 'malformed' };
  // The sort is stable: live records have no number and stay in order of arrival.
  records.sort((first, second) => (first.recordNumber ?? 0) - (second.recordNumber ?? 0));
  return selectLatestResult(records.reverse());
}

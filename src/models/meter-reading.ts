import { roundInr } from './inr-value';
import type { UnusableResultKind } from './ghs/decode-latest-inr-result';
import type { PatientView } from './patient-view';
import { MINUTE_MS } from './time';

const RECENT_RESULT_MS = 30 * MINUTE_MS;

/** A patient result as any meter driver reports it. */
export type MeterResult = {
  kind: 'result';
  /** Not rounded. */
  value: number;
  decimalCount: number;
  /** Null if the meter's time is missing or cannot be trusted. */
  measuredAt: number | null;
  serialNumber: string | null;
  /** Identifies the result on its meter. */
  recordId: string | null;
  isManuallyEntered: boolean;
  hasLaterControlTest: boolean;
};

export type MeterReading = MeterResult | { kind: UnusableResultKind };

export type TimeConcern = 'missing' | 'old';

/** The value with every decimal that the meter shows, and at least one. */
export function formatMeterValue({ value, decimalCount }: MeterResult): string {
  return value.toFixed(Math.max(1, decimalCount));
}

export function isRoundedWhenSent({ value }: MeterResult): boolean {
  return roundInr(value) !== value;
}

/** Why the user must confirm the time of `result`, or null if it is recent. */
export function getTimeConcern({ measuredAt }: MeterResult, now: number): TimeConcern | null {
  if (measuredAt === null) return 'missing';
  return now - measuredAt > RECENT_RESULT_MS ? 'old' : null;
}

/** The patient for whom `result` is already stored. The server also checks other teams. */
export function findResultOwner(
  result: MeterResult,
  patients: PatientView[],
): PatientView | undefined {
  if (result.recordId === null) return undefined;
  return patients.find((patient) =>
    patient.anticoagulation.measurements.some(
      ({ retractedAt, value, meterSerial, meterRecordId }) =>
        retractedAt === null &&
        value === roundInr(result.value) &&
        meterSerial === result.serialNumber &&
        meterRecordId === result.recordId,
    ),
  );
}

import type { Administration, AdministrationStatus, NotGivenReason, Schemas } from './api';
import { HOUR_MS, toMilliseconds } from './time';

// The server cancels an as-needed dose that stays unsigned for this long.
const PREPARED_DOSE_LIFETIME_MS = 2 * HOUR_MS;

export const STATUS_LABELS: Record<AdministrationStatus, string> = {
  due: 'Due',
  postponed: 'Postponed',
  given: 'Given',
  not_given: 'Not given',
  missed: 'Missed',
  cancelled: 'Cancelled',
};

export const NOT_GIVEN_REASON_LABELS: Record<NotGivenReason, string> = {
  refused: 'Patient refused',
  absent: 'Patient not at home',
  unavailable: 'Medicine not available',
  clinical_hold: 'Held on clinical advice',
  other: 'Other',
};

export const CANCELLATION_LABELS: Record<Schemas['CancellationCause'], string> = {
  order_stopped: 'Stopped by the pharmacy',
  schedule_changed: 'Schedule changed by the pharmacy',
  unlinked: 'Patient was not linked to a team',
  hospital: 'In hospital',
  leave: 'On leave',
};

export const REPORT_WARNINGS: Record<Schemas['ReportKind'], string> = {
  possible_double_dose: 'Possible double dose',
  without_check: 'Reported as given without a double check. Do not repeat.',
  conflict: 'Reported as given. Do not repeat.',
};

export const SCHEDULED_BEFORE_LINK_TEXT =
  'Scheduled before this patient was linked. Check whether it was already given.';

/** The status at `now`. A snapshot's own status is as old as the snapshot. */
export function getCurrentStatus(
  { status, missedAfter, isAsNeeded, dueAt }: Administration,
  now: number,
): AdministrationStatus {
  if (!isOpenStatus(status)) return status;
  if (isAsNeeded && now >= toMilliseconds(dueAt) + PREPARED_DOSE_LIFETIME_MS) return 'cancelled';
  return missedAfter !== null && now > toMilliseconds(missedAfter) ? 'missed' : status;
}

export function isOpenStatus(status: AdministrationStatus): boolean {
  return status === 'due' || status === 'postponed';
}

export function isUnsignedStatus(status: AdministrationStatus): boolean {
  return isOpenStatus(status) || status === 'missed';
}

export function isSignedStatus(status: AdministrationStatus): boolean {
  return status === 'given' || status === 'not_given';
}

/** True for a scheduled dose that someone still has to give. An advised 0 mg is not one. */
export function isAwaitingSignature(administration: Administration, now: number): boolean {
  const isOpen = isOpenStatus(getCurrentStatus(administration, now));
  return isOpen && !administration.isAsNeeded && administration.dose !== 0;
}

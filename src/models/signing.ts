import { getCurrentStatus, isAwaitingSignature, isUnsignedStatus } from './administration-status';
import { isUrgentAnnouncement } from './announcements';
import type { Administration } from './api';
import { findDoseWithinInterval } from './dose-interval';
import { findLastGiven, type GivenDose } from './last-given';
import type { PatientView } from './patient-view';
import { HOUR_MS, MINUTE_MS, toMilliseconds, type ZonedNow } from './time';

// A previous dose this recent is a reason to read "Last given" before giving the next one.
const RECENT_DOSE_MS = 3 * HOUR_MS;

export type MinuteRange = { min: number; max: number };

/** True if "Given" or "Not given" may be recorded now, a late entry included. */
export function isSignable(administration: Administration, now: number): boolean {
  const status = getCurrentStatus(administration, now);
  return isUnsignedStatus(status) && now >= toMilliseconds(administration.signableFrom);
}

export function isEarly(administration: Administration, now: number): boolean {
  return now < toMilliseconds(administration.earlyBefore);
}

/** A previous dose that the nurse must know of before giving this one. */
export function findRecentDose(
  patient: PatientView,
  administration: Administration,
  { now, timeZone }: ZonedNow,
): GivenDose | undefined {
  const lastGiven = findLastGiven(patient, administration);
  if (lastGiven && now - toMilliseconds(lastGiven.actedAt) < RECENT_DOSE_MS) return lastGiven;
  return findDoseWithinInterval(patient, administration, timeZone);
}

/** True for a normal dose that is due now and has nothing that the nurse must read first. */
export function canSignOnRow(
  patient: PatientView,
  administration: Administration,
  clock: ZonedNow,
): boolean {
  const { now } = clock;
  const isDueNow = isAwaitingSignature(administration, now) && !isEarly(administration, now);
  if (!isDueNow) return false;

  const hasDoseWarning =
    administration.highRisk ||
    administration.doseSource === 'advice' ||
    administration.instructions !== null ||
    administration.isChanged ||
    administration.isOutdated ||
    administration.isScheduledBeforeLink ||
    administration.reports.length > 0;
  const hasPatientWarning =
    patient.feedRefusals.length > 0 || patient.announcements.some(isUrgentAnnouncement);
  return !hasDoseWarning && !hasPatientWarning && !findRecentDose(patient, administration, clock);
}

/** The minutes by which all these doses can be postponed, or null if there are none. */
export function getPostponeRange(
  administrations: Administration[],
  now: number,
): MinuteRange | null {
  let min = 1;
  let max = Infinity;
  for (const administration of administrations) {
    const { postponeUntil } = administration;
    const isDue = getCurrentStatus(administration, now) === 'due';
    if (postponeUntil === null || !isDue || !isSignable(administration, now)) return null;
    const dueAt = toMilliseconds(administration.dueAt);
    min = Math.max(min, Math.floor((now - dueAt) / MINUTE_MS) + 1);
    max = Math.min(max, Math.floor((toMilliseconds(postponeUntil) - dueAt) / MINUTE_MS));
  }
  return administrations.length > 0 && min <= max ? { min, max } : null;
}

/** The quarters of an hour within `range`, and its maximum. */
export function getPostponeChoices({ min, max }: MinuteRange): number[] {
  return [...[15, 30, 45].filter((minutes) => minutes >= min && minutes < max), max];
}

import { getCurrentStatus, isAwaitingSignature, isSignedStatus } from './administration-status';
import { memoizePerPatient } from './memoize-per-patient';
import type { AdministrationView, PatientView } from './patient-view';
import {
  addDays,
  DAY_MS,
  getLocalDate,
  getStartOfDate,
  HOUR_MS,
  toMilliseconds,
  type ZonedNow,
} from './time';

export const DUE_SOON_MS = 2 * HOUR_MS;

/** The clock and today's bounds, converted once because zone conversions are slow for thousands of doses. */
export type DayWindow = ZonedNow & { startsAt: number; endsAt: number };

export type DoseCounts = {
  given: number;
  notGiven: number;
  missed: number;
  left: number;
  /** The part of `left` that is due within `DUE_SOON_MS`. */
  dueSoon: number;
  signed: number;
  total: number;
};

export function getDayWindow({ now, timeZone }: ZonedNow): DayWindow {
  const today = getLocalDate(now, timeZone);
  return {
    now,
    timeZone,
    startsAt: getStartOfDate(today, timeZone),
    endsAt: getStartOfDate(addDays(today, 1), timeZone),
  };
}

function isListed(administration: AdministrationView, { now, startsAt, endsAt }: DayWindow) {
  if (administration.isAsNeeded) return false;
  const dueAt = toMilliseconds(administration.dueAt);
  if (dueAt >= endsAt) return dueAt <= now + DUE_SOON_MS;
  if (dueAt >= startsAt) return true;
  if (dueAt < now - DAY_MS) return false;

  const { actedAt, recordedAt, isUnsent, reports } = administration;
  const status = getCurrentStatus(administration, now);
  const signedAt = isUnsent ? now : (recordedAt ?? actedAt ?? dueAt);
  const isSignedToday = isSignedStatus(status) && toMilliseconds(signedAt) >= startsAt;
  const isUnresolved = isAwaitingSignature(administration, now) || status === 'missed';
  return isSignedToday || isUnresolved || reports.length > 0;
}

/**
 * Today's scheduled doses, those of tomorrow that are due soon, and those of the last 24 hours
 * that are unresolved or were signed today.
 */
export function listDoses(patient: PatientView, day: DayWindow): AdministrationView[] {
  return patient.administrations.filter((administration) => isListed(administration, day));
}

/** Cancelled doses and an advised 0 mg are not counted. */
export function countDoses(administrations: AdministrationView[], now: number): DoseCounts {
  const counts = { given: 0, notGiven: 0, missed: 0, left: 0, dueSoon: 0 };
  for (const administration of administrations) {
    const status = getCurrentStatus(administration, now);
    if (status === 'given') counts.given += 1;
    if (status === 'not_given') counts.notGiven += 1;
    if (status === 'missed') counts.missed += 1;
    if (isAwaitingSignature(administration, now)) {
      counts.left += 1;
      if (toMilliseconds(administration.dueAt) <= now + DUE_SOON_MS) counts.dueSoon += 1;
    }
  }
  const signed = counts.given + counts.notGiven;
  return { ...counts, signed, total: signed + counts.missed + counts.left };
}

export function sumCounts(parts: DoseCounts[]): DoseCounts {
  const sum = (key: keyof DoseCounts) => parts.reduce((total, part) => total + part[key], 0);
  return {
    given: sum('given'),
    notGiven: sum('notGiven'),
    missed: sum('missed'),
    left: sum('left'),
    dueSoon: sum('dueSoon'),
    signed: sum('signed'),
    total: sum('total'),
  };
}

export const countPatientDoses = memoizePerPatient((patient, day: DayWindow) =>
  countDoses(listDoses(patient, day), day.now),
);

export function countTeamDoses(patients: PatientView[], day: DayWindow): DoseCounts {
  return sumCounts(patients.map((patient) => countPatientDoses(patient, day)));
}

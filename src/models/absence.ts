import { CANCELLATION_LABELS } from './administration-status';
import type { Absence } from './api';
import { formatInlineDateAndTime, toMilliseconds, type ZonedNow } from './time';

export function findCurrentAbsence(absences: Absence[], now: number): Absence | undefined {
  return absences.find(
    ({ startsAt, endsAt }) =>
      toMilliseconds(startsAt) <= now && (endsAt === null || now < toMilliseconds(endsAt)),
  );
}

export function getAbsenceLabel({ kind }: Absence): string {
  return CANCELLATION_LABELS[kind];
}

export function describeExpectedReturn({ endsAt }: Absence, clock: ZonedNow): string {
  return endsAt === null
    ? 'No return date yet.'
    : `Expected back ${formatInlineDateAndTime(endsAt, clock)}.`;
}

/** The current absence and the planned ones. A cached snapshot can also hold one that has ended. */
export function listOpenAbsences(absences: Absence[], now: number): Absence[] {
  return absences.filter(({ endsAt }) => endsAt === null || now < toMilliseconds(endsAt));
}

import {
  CANCELLATION_LABELS,
  NOT_GIVEN_REASON_LABELS,
  STATUS_LABELS,
  isSignedStatus,
} from './administration-status';
import type { Administration, Profile } from './api';
import { capitalize, formatAdministrationDose } from './dose-format';
import { findLastGiven } from './last-given';
import { formatPatientLabel } from './patient-identity';
import type { AdministrationView, PatientView } from './patient-view';
import { formatInlineRecentTime, formatRecentTime, type ZonedNow } from './time';

/** One dose with the patient that it belongs to. */
export type AdministrationRecord = { patient: PatientView; administration: AdministrationView };

export type RecordState =
  | ({ kind: 'ready' } & AdministrationRecord)
  | { kind: 'patientUnavailable' }
  | { kind: 'loading' }
  | { kind: 'failed'; message: string; retry: () => void };

export type RecordFact = { label: string; value: string };

/** The dose on one line and the patient on the next, for a sheet that covers the screen. */
export function formatRecordSubtitle(
  { patient, administration }: AdministrationRecord,
  clock: ZonedNow,
): string {
  const dueTime = formatInlineRecentTime(administration.dueAt, clock);
  const dose = administration.dose ? ` ${formatAdministrationDose(administration)}` : '';
  return `${administration.drug}${dose}, ${dueTime}\n${formatPatientLabel(patient)}`;
}

export function canCorrect({ status, actedBy }: Administration, user: Profile): boolean {
  return isSignedStatus(status) && (actedBy === user.id || user.isCoordinator);
}

export function getRecordFacts(record: AdministrationRecord, clock: ZonedNow): RecordFact[] {
  const { administration } = record;
  const { status, actedAt, reason, cancellationCause, doubleCheckId } = administration;
  const signer = administration.isUnsent ? 'waiting to send' : administration.actedByName;
  const checker = administration.doubleChecks.find(({ id }) => id === doubleCheckId)?.checkerName;
  // On an unsigned dose, `actedAt` is the time of its postponement.
  const actionLabel = STATUS_LABELS[isSignedStatus(status) ? status : 'postponed'];
  const facts: [string, string | false | null | undefined][] = [
    [getDueLabel(administration), formatRecentTime(administration.dueAt, clock)],
    ['Route', capitalize(administration.route)],
    ['Needed for', administration.indication],
    [actionLabel, actedAt && `${formatRecentTime(actedAt, clock)} · ${signer}`],
    ['Checked by', status === 'given' && checker],
    ['Reason', reason && NOT_GIVEN_REASON_LABELS[reason]],
    ['Note', administration.note],
    ['Effect', administration.effect],
    ['Cancelled', cancellationCause && CANCELLATION_LABELS[cancellationCause]],
    ['Last given', status !== 'given' && formatLastGiven(record, clock)],
  ];
  return facts.flatMap(([label, value]) => (value ? [{ label, value }] : []));
}

function getDueLabel({ isAsNeeded, status }: Administration): string {
  if (isAsNeeded) return 'Prepared';
  return status === 'postponed' ? 'Postponed to' : 'Due';
}

export function formatLastGiven(
  { patient, administration }: AdministrationRecord,
  clock: ZonedNow,
): string {
  const lastGiven = findLastGiven(patient, administration);
  if (!lastGiven) return 'None recorded';
  const text = `${formatRecentTime(lastGiven.actedAt, clock)} · ${lastGiven.userName}`;
  return lastGiven.isReport ? `${text} (reported)` : text;
}

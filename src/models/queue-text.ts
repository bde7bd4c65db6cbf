import { isSignedStatus } from './administration-status';
import type { Administration, Schemas } from './api';
import { formatDoseTitle, formatInr } from './dose-format';
import { getErrorCodeText } from './error-text';
import type { PatientView } from './patient-view';
import type { WriteDraft } from './queued-write';
import { getDoseRoute, getPatientRoute } from './routes';
import { formatInlineRecentTime, formatRecentTime, type ZonedNow } from './time';
import type { QueueEntry, Refusal } from './write-queue';

export type QueueItem = {
  id: string;
  patientName: string;
  /** What the user recorded, such as "Given at 12:04". */
  action: string;
  /** The dose that it is about, such as "Metformin 500 mg, due 12:00". */
  doseName: string | null;
  /** The screen that shows the record as it stands, or null if this phone no longer has it. */
  route: string | null;
  refusal: { cause: string; consequence: string } | null;
};

const ACTION_LABELS: Record<Schemas['Action'], string> = {
  given: 'Given',
  not_given: 'Not given',
  postpone: 'Postponed',
  report_given: 'Reported as given',
};

const CORRECTION_LABELS: Record<Schemas['CorrectionRequest']['status'], string> = {
  given: 'Corrected to given',
  not_given: 'Corrected to not given',
  due: 'Reopened',
};

const CONFLICT_CODES = ['version_conflict', 'already_signed', 'already_postponed'];

function describeAction({ draft, queuedAt }: QueueEntry, clock: ZonedNow): string {
  const addTime = (label: string, instant = queuedAt) =>
    `${label} · ${formatRecentTime(instant, clock)}`;
  switch (draft.kind) {
    case 'act':
      return addTime(ACTION_LABELS[draft.body.action], draft.body.actedAt);
    case 'correct':
      return addTime(CORRECTION_LABELS[draft.body.status]);
    case 'noteEffect':
      return addTime('Effect noted');
    case 'prepareAsNeeded':
      return addTime('As-needed dose prepared');
    case 'recordInr':
      return addTime(`INR ${formatInr(draft.body.value)}`, draft.body.measuredAt);
    case 'readAdvice':
      return addTime('Dosing advice read');
    case 'readAnnouncement':
      return addTime('Announcement read');
    case 'acknowledge':
      return addTime('Marked as handled');
  }
}

function getAdministrationId(draft: WriteDraft): string | null {
  if (draft.kind === 'prepareAsNeeded') return draft.body.id;
  return 'administrationId' in draft ? draft.administrationId : null;
}

function getRoute(draft: WriteDraft, dose: Administration | undefined): string {
  const patientRoute = getPatientRoute(draft.patientId);
  if (dose) return getDoseRoute(draft.patientId, dose.id);
  return draft.kind === 'recordInr' ? `${patientRoute}/inr` : patientRoute;
}

/** The name comes from the snapshot, since a stored refusal holds none. */
function getActorName(
  actedBy: string | null,
  entry: QueueEntry,
  dose: Administration | undefined,
): string {
  if (actedBy === entry.authorId) return 'You';
  return (dose?.actedBy === actedBy && dose?.actedByName) || 'A colleague';
}

function describeCause({ code, current }: Refusal, actorName: string, clock: ZonedNow): string {
  if (!current || !CONFLICT_CODES.includes(code)) return getErrorCodeText(code);
  if (current.actedAt && isSignedStatus(current.status)) {
    const outcome = current.status === 'given' ? 'given' : 'not given';
    const time = formatInlineRecentTime(current.actedAt, clock);
    return `${actorName} recorded this dose as ${outcome} (${time}). That record stands.`;
  }
  if (current.status === 'postponed') {
    return `${actorName} postponed this dose to ${formatInlineRecentTime(current.dueAt, clock)}. That stands.`;
  }
  return getErrorCodeText(current.status === 'cancelled' ? 'cancelled' : code);
}

function describeConsequence({ status, current }: Refusal, draft: WriteDraft): string {
  if (draft.kind === 'correct') {
    return 'Your correction was not applied. Check the dose and correct it again if needed.';
  }
  const isGiven = draft.kind === 'act' && ['given', 'report_given'].includes(draft.body.action);
  if (!isGiven) return 'Your record was not saved. Check whether you need to record it again.';
  // The server stores a report for a conflict, and for no other refusal.
  if (status !== 409)
    return 'Your record was not saved. Record it again, or tell your coordinator that you gave this dose.';
  return current?.status === 'given'
    ? 'Your record is kept as a report, and your team sees a possible double dose. Tell your coordinator now.'
    : 'Your record is kept as a report, so your team sees that you gave this dose.';
}

export function describeQueueEntry(
  entry: QueueEntry,
  patient: PatientView | undefined,
  clock: ZonedNow,
): QueueItem {
  const { draft, refusal } = entry;
  const dose = patient?.administrations.find(({ id }) => id === getAdministrationId(draft));
  return {
    id: entry.id,
    patientName: patient?.name ?? 'Patient not on this phone',
    action: describeAction(entry, clock),
    doseName: dose
      ? `${formatDoseTitle(dose)}, due ${formatInlineRecentTime(dose.dueAt, clock)}`
      : null,
    route: patient ? getRoute(draft, dose) : null,
    refusal: refusal && {
      cause: describeCause(
        refusal,
        getActorName(refusal.current?.actedBy ?? null, entry, dose),
        clock,
      ),
      consequence: describeConsequence(refusal, draft),
    },
  };
}

import type { Order, Schemas } from './api';
import { findApproval } from './double-check';
import type { AdministrationView, PatientView } from './patient-view';
import { reopenDose, UNSIGNED_FIELDS } from './reopen-dose';
import { MINUTE_MS, getLocalDate, toIsoInstant, toMilliseconds } from './time';

export type WriteAuthor = { id: string; name: string; timeZone: string };

type SignedEntry = Pick<Schemas['ActRequest'], 'actedAt' | 'reason' | 'note' | 'dose'>;

export function applyAction(
  administration: AdministrationView,
  request: Schemas['ActRequest'],
  author: WriteAuthor,
): AdministrationView {
  if (request.action === 'report_given') {
    return addReport(
      administration,
      request,
      administration.highRisk ? 'without_check' : 'conflict',
      author,
    );
  }
  if (administration.version !== request.version) {
    // The server has this write already, or will refuse it and keep a "Given" as a report.
    const isLostDose = request.action === 'given' && !isRecorded(administration, request, author);
    return isLostDose ? addReport(administration, request, 'conflict', author) : administration;
  }
  if (request.action === 'postpone') return postpone(administration, request.postponeMinutes ?? 0);
  return sign(administration, request.action, request, author);
}

export function applyCorrection(
  administration: AdministrationView,
  request: Schemas['CorrectionRequest'],
  author: WriteAuthor,
  patient: PatientView,
): AdministrationView {
  if (administration.version !== request.version) return administration;
  const corrected =
    request.status === 'due'
      ? reopenDose(administration, patient)
      : sign(administration, request.status, request, author);
  return { ...corrected, isCorrected: true };
}

export function createAsNeededAdministration(
  order: Order,
  patientId: string,
  request: Schemas['AsNeededDoseRequest'],
  author: WriteAuthor,
): AdministrationView {
  return {
    ...order,
    ...UNSIGNED_FIELDS,
    id: request.id,
    orderId: order.id,
    patientId,
    strength: request.strength ?? order.strength,
    unit: request.unit ?? order.unit,
    dose: request.dose,
    indication: request.indication,
    scheduledDate: getLocalDate(request.preparedAt, author.timeZone),
    scheduledTime: null,
    dueAt: request.preparedAt,
    earlyBefore: request.preparedAt,
    signableFrom: request.preparedAt,
    missedAfter: null,
    postponeUntil: null,
    version: 1,
    isChanged: false,
    isOutdated: false,
    isScheduledBeforeLink: false,
    isCorrected: false,
    cancellationCause: null,
    doubleCheckId: null,
    doubleChecks: [],
    reports: [],
  };
}

function isRecorded(
  { actedBy, actedAt, isCorrected }: AdministrationView,
  entry: SignedEntry,
  author: WriteAuthor,
): boolean {
  const isSameTime = actedAt !== null && toMilliseconds(actedAt) === toMilliseconds(entry.actedAt);
  return isCorrected || (actedBy === author.id && isSameTime);
}

function sign(
  administration: AdministrationView,
  status: 'given' | 'not_given',
  entry: SignedEntry,
  author: WriteAuthor,
): AdministrationView {
  const approval =
    status === 'given'
      ? findApproval(administration, author.id, toMilliseconds(entry.actedAt))
      : undefined;
  return {
    ...administration,
    status,
    version: administration.version + 1,
    actedAt: entry.actedAt,
    actedBy: author.id,
    actedByName: author.name,
    reason: entry.reason ?? null,
    note: entry.note ?? null,
    dose: entry.dose ?? administration.dose,
    doubleCheckId: approval?.id ?? administration.doubleCheckId,
  };
}

function postpone(administration: AdministrationView, minutes: number): AdministrationView {
  const delay = (instant: string) => toIsoInstant(toMilliseconds(instant) + minutes * MINUTE_MS);
  return {
    ...administration,
    status: 'postponed',
    version: administration.version + 1,
    dueAt: delay(administration.dueAt),
    earlyBefore: delay(administration.earlyBefore),
    missedAfter: administration.missedAfter && delay(administration.missedAfter),
    postponeUntil: null,
  };
}

function addReport(
  administration: AdministrationView,
  { id, actedAt, note = null }: Schemas['ActRequest'],
  cause: 'without_check' | 'conflict',
  author: WriteAuthor,
): AdministrationView {
  if (administration.reports.some((report) => report.id === id)) return administration;
  const kind: Schemas['ReportKind'] =
    administration.status === 'given' ? 'possible_double_dose' : cause;
  const report = { id, kind, actedAt, note, userId: author.id, userName: author.name };
  return { ...administration, reports: [...administration.reports, report] };
}

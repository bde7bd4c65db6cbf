import { getCurrentStatus } from './administration-status';
import { getPendingAdvice, isMeasurementOverdue } from './anticoagulation';
import type { Advice, Report, Schemas } from './api';
import { memoizePerPatient } from './memoize-per-patient';
import type { AdministrationView, MeasurementView, PatientView } from './patient-view';
import { DAY_MS, toMilliseconds, type ZonedNow } from './time';

export type AttentionKind = Schemas['AttentionKind'];

type Subject =
  | {
      kind: 'missed_dose' | 'limit_exceeded' | 'advice_differs';
      administration: AdministrationView;
    }
  | { kind: 'report'; administration: AdministrationView; report: Report }
  | { kind: 'inr_send_failed' | 'advice_late'; measurement: MeasurementView }
  | { kind: 'measurement_overdue'; advice: Advice }
  | { kind: 'feed_refused'; refusal: Schemas['FeedRefusalResponse'] };

/** `kind` and `subjectId` identify an item, and are what an acknowledgement refers to. */
type Finding = Subject & { subjectId: string; occurredAt: string };

export type AttentionItem = Finding & { patient: PatientView };

export type HandoverNote = {
  patient: PatientView;
  acknowledgement: Schemas['AcknowledgementResponse'];
  /** Undefined if the cause was resolved since, or its record has left the snapshot. */
  item: AttentionItem | undefined;
};

const KINDS_BY_URGENCY: readonly AttentionKind[] = [
  'report',
  'missed_dose',
  'feed_refused',
  'inr_send_failed',
  'limit_exceeded',
  'advice_differs',
  'advice_late',
  'measurement_overdue',
];

function listDoseFindings(administration: AdministrationView, now: number): Finding[] {
  const { id, dueAt, reports, exceedsLimit, laterAdvisedDose } = administration;
  const findings = reports.map((report): Finding => {
    return {
      kind: 'report',
      subjectId: report.id,
      occurredAt: report.actedAt,
      administration,
      report,
    };
  });
  const dose = { subjectId: id, occurredAt: dueAt, administration };
  if (getCurrentStatus(administration, now) === 'missed') {
    findings.push({ ...dose, kind: 'missed_dose' });
  }
  if (exceedsLimit) findings.push({ ...dose, kind: 'limit_exceeded' });
  if (laterAdvisedDose !== null) findings.push({ ...dose, kind: 'advice_differs' });
  return findings;
}

function listInrFindings({ anticoagulation }: PatientView, clock: ZonedNow): Finding[] {
  const toSubject = (measurement: MeasurementView) => ({
    subjectId: measurement.id,
    occurredAt: measurement.measuredAt,
    measurement,
  });
  // This includes a retraction that failed, because the service then still relies on the value.
  const findings = anticoagulation.measurements
    .filter(({ sendStatus }) => sendStatus === 'failed')
    .map((measurement): Finding => ({ ...toSubject(measurement), kind: 'inr_send_failed' }));

  const pendingAdvice = getPendingAdvice(anticoagulation, clock);
  if (pendingAdvice?.expected === 'late') {
    findings.push({ ...toSubject(pendingAdvice.measurement), kind: 'advice_late' });
  }
  const advice = anticoagulation.currentAdvice;
  if (advice && isMeasurementOverdue(anticoagulation, clock)) {
    const { id: subjectId, issuedAt: occurredAt } = advice;
    findings.push({ kind: 'measurement_overdue', subjectId, occurredAt, advice });
  }
  return findings;
}

/** Every unresolved cause, acknowledged or not. */
const listPatientItems = memoizePerPatient((patient, clock: ZonedNow): AttentionItem[] => {
  const refusals = patient.feedRefusals.map((refusal): Finding => {
    return { kind: 'feed_refused', subjectId: refusal.id, occurredAt: refusal.receivedAt, refusal };
  });
  return [
    ...patient.administrations.flatMap((dose) => listDoseFindings(dose, clock.now)),
    ...listInrFindings(patient, clock),
    ...refusals,
  ].map((finding) => ({ ...finding, patient }));
});

export function getAttentionKey(item: { kind: AttentionKind; subjectId: string }): string {
  return `${item.kind}:${item.subjectId}`;
}

export function isHighRiskItem(item: AttentionItem): boolean {
  return 'administration' in item && item.administration.highRisk;
}

function compareByUrgency(a: AttentionItem, b: AttentionItem): number {
  return (
    KINDS_BY_URGENCY.indexOf(a.kind) - KINDS_BY_URGENCY.indexOf(b.kind) ||
    Number(isHighRiskItem(b)) - Number(isHighRiskItem(a)) ||
    toMilliseconds(b.occurredAt) - toMilliseconds(a.occurredAt)
  );
}

/** What is neither resolved nor acknowledged, most urgent first. */
export function listAttentionItems(patients: PatientView[], clock: ZonedNow): AttentionItem[] {
  return patients
    .flatMap((patient) => {
      const acknowledgedKeys = new Set(patient.acknowledgements.map(getAttentionKey));
      return listPatientItems(patient, clock).filter(
        (item) => !acknowledgedKeys.has(getAttentionKey(item)),
      );
    })
    .sort(compareByUrgency);
}

/** The acknowledgements of the last 24 hours, newest first. */
export function listHandoverNotes(patients: PatientView[], clock: ZonedNow): HandoverNote[] {
  const getTime = (note: HandoverNote) => toMilliseconds(note.acknowledgement.acknowledgedAt);
  return patients
    .filter(({ acknowledgements }) => acknowledgements.length > 0)
    .flatMap((patient) => {
      const items = listPatientItems(patient, clock);
      const itemsByKey = new Map(items.map((item) => [getAttentionKey(item), item]));
      return patient.acknowledgements.map((acknowledgement) => ({
        patient,
        acknowledgement,
        item: itemsByKey.get(getAttentionKey(acknowledgement)),
      }));
    })
    .filter((note) => getTime(note) >= clock.now - DAY_MS)
    .sort((a, b) => getTime(b) - getTime(a));
}

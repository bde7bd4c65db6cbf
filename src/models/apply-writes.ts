import type { PatientSnapshot, Schemas } from './api';
import {
  applyAction,
  applyCorrection,
  createAsNeededAdministration,
  type WriteAuthor,
} from './apply-administration-write';
import type { AdministrationView, MeasurementView, PatientView } from './patient-view';
import type { PendingWrite } from './queued-write';
import { toMilliseconds } from './time';

/**
 * Returns the snapshot as it will be once `writes` are accepted. Untouched records keep their
 * identity, and a write that the snapshot already contains is not applied again.
 */
export function applyPendingWrites(
  snapshot: PatientSnapshot,
  writes: readonly PendingWrite[],
  author: WriteAuthor,
): PatientView {
  return writes.reduce<PatientView>((view, write) => applyWrite(view, write, author), snapshot);
}

function applyWrite(patient: PatientView, write: PendingWrite, author: WriteAuthor): PatientView {
  const { draft, queuedAt } = write;
  const isUnsent = !write.isSent;
  const updateAdministration = (
    id: string,
    update: (administration: AdministrationView) => AdministrationView,
  ): PatientView => ({
    ...patient,
    administrations: sortByDueTime(
      patient.administrations.map((row) => (row.id === id ? { ...update(row), isUnsent } : row)),
    ),
  });

  switch (draft.kind) {
    case 'act':
      return updateAdministration(draft.administrationId, (row) =>
        applyAction(row, draft.body, author),
      );
    case 'correct':
      return updateAdministration(draft.administrationId, (row) =>
        applyCorrection(row, draft.body, author, patient),
      );
    case 'noteEffect':
      return updateAdministration(draft.administrationId, (row) => ({
        ...row,
        effect: draft.body.effect,
      }));
    case 'prepareAsNeeded':
      return addAsNeededDose(patient, draft.body, author, isUnsent);
    case 'recordInr':
      return addMeasurement(patient, draft.body, author, isUnsent);
    case 'readAdvice':
      return markAdviceRead(patient, draft.adviceId, author, queuedAt);
    case 'readAnnouncement':
      return markAnnouncementRead(patient, draft.announcementId, draft.body.version);
    case 'acknowledge':
      return addAcknowledgement(patient, draft.body, author, queuedAt);
  }
}

function sortByDueTime(administrations: AdministrationView[]): AdministrationView[] {
  return administrations.sort((a, b) => toMilliseconds(a.dueAt) - toMilliseconds(b.dueAt));
}

function addAsNeededDose(
  patient: PatientView,
  request: Schemas['AsNeededDoseRequest'],
  author: WriteAuthor,
  isUnsent: boolean,
): PatientView {
  const order = patient.orders.find(({ id }) => id === request.orderId);
  if (!order || patient.administrations.some(({ id }) => id === request.id)) return patient;
  const dose = { ...createAsNeededAdministration(order, patient.id, request, author), isUnsent };
  return { ...patient, administrations: sortByDueTime([...patient.administrations, dose]) };
}

function addMeasurement(
  patient: PatientView,
  request: Schemas['InrRequest'],
  author: WriteAuthor,
  isUnsent: boolean,
): PatientView {
  const { anticoagulation } = patient;
  if (anticoagulation.measurements.some(({ id }) => id === request.id)) return patient;
  const measurement: MeasurementView = {
    meterSerial: null,
    meterRecordId: null,
    remarks: [],
    note: null,
    isSharedWithPharmacy: false,
    ...request,
    enteredBy: author.id,
    enteredByName: author.name,
    sendStatus: 'queued',
    sentAt: null,
    adviceExpectedOn: null,
    retractedAt: null,
    isUnsent,
  };
  const measurements = [measurement, ...anticoagulation.measurements].sort(
    (a, b) => toMilliseconds(b.measuredAt) - toMilliseconds(a.measuredAt),
  );
  return { ...patient, anticoagulation: { ...anticoagulation, measurements } };
}

function markAdviceRead(
  patient: PatientView,
  adviceId: string,
  author: WriteAuthor,
  readAt: string,
): PatientView {
  const advice = patient.anticoagulation.currentAdvice;
  if (advice?.id !== adviceId) return patient;
  const firstReader = advice.readBy ? {} : { readBy: author.id, readByName: author.name, readAt };
  const currentAdvice = { ...advice, ...firstReader, isNew: false };
  return { ...patient, anticoagulation: { ...patient.anticoagulation, currentAdvice } };
}

function markAnnouncementRead(patient: PatientView, id: string, version: number): PatientView {
  const announcements = patient.announcements.map((announcement) =>
    announcement.id === id && announcement.version === version
      ? { ...announcement, isRead: true }
      : announcement,
  );
  return { ...patient, announcements };
}

function addAcknowledgement(
  patient: PatientView,
  { id, kind, subjectId, note }: Schemas['AcknowledgementRequest'],
  author: WriteAuthor,
  acknowledgedAt: string,
): PatientView {
  if (patient.acknowledgements.some((existing) => existing.id === id)) return patient;
  const acknowledgement = { id, kind, subjectId, note, userName: author.name, acknowledgedAt };
  return { ...patient, acknowledgements: [acknowledgement, ...patient.acknowledgements] };
}

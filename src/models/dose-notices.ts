import { REPORT_WARNINGS } from './administration-status';
import { findAnticoagulationService } from './anticoagulation';
import { NO_ADVICE_TEXT, getNewerInrWarning } from './anticoagulation-notices';
import type { Administration } from './api';
import { formatDose } from './dose-format';
import type { PatientView } from './patient-view';
import { OUTDATED_WARNING } from './signing-warnings';
import { formatRecentTime, type ZonedNow } from './time';

export type DoseNotice = {
  tone: 'danger' | 'warning' | 'info';
  title: string;
  message?: string;
  call?: { label: string; phone: string };
};

/** What the nurse or checker must read before this dose, most serious first. */
export function getDoseNotices(
  patient: PatientView,
  administration: Administration,
  clock: ZonedNow,
): DoseNotice[] {
  const isUnsigned = ['due', 'postponed', 'missed'].includes(administration.status);
  const recordNotices = getRecordNotices(patient, administration, clock);
  if (!isUnsigned) return recordNotices;
  return [
    ...recordNotices,
    ...getAdviceNotices(patient, administration, clock),
    ...getOrderNotices(patient, administration),
  ];
}

function createCall(label: string, phone: string | null | undefined): DoseNotice['call'] {
  return phone ? { label, phone } : undefined;
}

function createServiceCall(patient: PatientView): DoseNotice['call'] {
  return createCall('Call the anticoagulation service', findAnticoagulationService(patient)?.phone);
}

function getRecordNotices(
  patient: PatientView,
  { reports, exceedsLimit, laterAdvisedDose }: Administration,
  clock: ZonedNow,
): DoseNotice[] {
  const notices = reports.map(({ kind, actedAt, userName, note }): DoseNotice => {
    const origin = `${formatRecentTime(actedAt, clock)} · ${userName}`;
    const message = note ? `${origin} · ${note}` : origin;
    return { tone: 'danger', title: REPORT_WARNINGS[kind], message };
  });
  if (exceedsLimit) notices.push({ tone: 'warning', title: 'Given over the order’s limit' });
  if (laterAdvisedDose !== null) {
    notices.push({
      tone: 'warning',
      title: 'New advice arrived after this dose was given',
      message: `It advises ${formatDose(laterAdvisedDose, 'mg')} for this day. Give no extra dose.`,
      call: createServiceCall(patient),
    });
  }
  return notices;
}

function getAdviceNotices(
  patient: PatientView,
  { doseSource, dose }: Administration,
  clock: ZonedNow,
): DoseNotice[] {
  if (doseSource !== 'advice') return [];
  const call = createServiceCall(patient);
  if (dose === null) return [{ tone: 'danger', title: NO_ADVICE_TEXT, call }];
  const message = getNewerInrWarning(patient.anticoagulation, clock);
  return message ? [{ tone: 'warning', title: 'There is a newer INR', message, call }] : [];
}

function getOrderNotices(patient: PatientView, administration: Administration): DoseNotice[] {
  const notices = patient.feedRefusals
    .slice(0, 1)
    .map(({ pharmacyName, pharmacyPhone }): DoseNotice => ({
      tone: 'danger',
      title: 'A pharmacy update could not be processed. Call the pharmacy.',
      call: createCall(`Call ${pharmacyName}`, pharmacyPhone),
    }));
  if (administration.isScheduledBeforeLink) {
    const title = 'Scheduled before this patient was linked. Check whether it was already given.';
    notices.push({ tone: 'warning', title });
  }
  if (administration.isOutdated) {
    const { title, message } = OUTDATED_WARNING;
    notices.push({ tone: 'warning', title, message });
  }
  if (administration.isChanged) {
    const source = administration.doseSource === 'advice' ? 'New advice' : 'The pharmacy';
    const message = `${source} changed this dose. Read it again before you give it.`;
    notices.push({ tone: 'info', title: 'Changed', message });
  }
  return notices;
}

import {
  REPORT_WARNINGS,
  SCHEDULED_BEFORE_LINK_TEXT,
  isUnsignedStatus,
} from './administration-status';
import { findAnticoagulationService } from './anticoagulation';
import { NO_ADVICE_TEXT, getNewerInrWarning } from './anticoagulation-notices';
import type { Administration } from './api';
import { formatDose } from './dose-format';
import { groupBy } from './group-by';
import type { PatientView } from './patient-view';
import { createCall, type PhoneCall } from './phone-call';
import { OUTDATED_WARNING, findIntervalWarning } from './signing-warnings';
import { formatDateAndTime, formatRecentTime, toMilliseconds, type ZonedNow } from './time';

export type DoseNotice = {
  tone: 'danger' | 'warning' | 'info';
  title: string;
  message?: string;
  call?: PhoneCall;
};

/** What the nurse or checker must read before this dose, most serious first. */
export function getDoseNotices(
  patient: PatientView,
  administration: Administration,
  clock: ZonedNow,
): DoseNotice[] {
  const recordNotices = getRecordNotices(patient, administration, clock);
  if (!isUnsignedStatus(administration.status)) return recordNotices;
  return [
    ...recordNotices,
    ...getAdviceNotices(patient, administration, clock),
    ...getOrderNotices(patient, administration, clock),
  ];
}

function createServiceCall(patient: PatientView): PhoneCall | undefined {
  return createCall('Call the service', findAnticoagulationService(patient)?.phone);
}

function createPharmacyCall(
  { orders, providers }: PatientView,
  { orderId }: Administration,
): PhoneCall | undefined {
  const pharmacyName = orders.find(({ id }) => id === orderId)?.pharmacyName;
  return createCall(
    'Call the pharmacy',
    providers.find(({ name }) => name === pharmacyName)?.phone,
  );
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

/** The latest update of each pharmacy that could not be processed. */
export function getPharmacyNotices({ feedRefusals }: PatientView, clock: ZonedNow): DoseNotice[] {
  const newestFirst = [...feedRefusals].sort(
    (a, b) => toMilliseconds(b.receivedAt) - toMilliseconds(a.receivedAt),
  );
  return groupBy(newestFirst, ({ pharmacyName }) => pharmacyName).map(([name, [latest]]) => ({
    tone: 'danger',
    title: 'A pharmacy update could not be processed. Call the pharmacy.',
    message: `${name} · ${formatDateAndTime(latest.receivedAt, clock)}`,
    call: createCall(`Call ${name}`, latest.pharmacyPhone),
  }));
}

function getOrderNotices(
  patient: PatientView,
  administration: Administration,
  clock: ZonedNow,
): DoseNotice[] {
  const notices = getPharmacyNotices(patient, clock);
  const intervalWarning = findIntervalWarning(patient, administration, clock);
  if (intervalWarning) {
    const { title, message } = intervalWarning;
    notices.push({
      tone: 'danger',
      title,
      message,
      call: createPharmacyCall(patient, administration),
    });
  }
  if (administration.isScheduledBeforeLink) {
    notices.push({ tone: 'warning', title: SCHEDULED_BEFORE_LINK_TEXT });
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

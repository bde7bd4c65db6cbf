import {
  findFailedMeasurement,
  findNewerMeasurement,
  getNextMeasurementDate,
  getPendingAdvice,
  isMeasurementOverdue,
  type PendingAdvice,
} from './anticoagulation';
import { formatInr } from './dose-format';
import type { PatientView } from './patient-view';
import { formatDateAndTime, formatLocalDate, getLocalDate, type ZonedNow } from './time';

type Anticoagulation = PatientView['anticoagulation'];

export const NO_ADVICE_TEXT = 'No dosing advice for today. Call the anticoagulation service.';

export type InrNotice = {
  kind:
    | 'sendFailed'
    | 'advicePending'
    | 'adviceLate'
    | 'measurementOverdue'
    | 'measurementDue'
    | 'newAdvice';
  tone: 'danger' | 'warning' | 'info' | 'accent';
  /** Short enough for a badge. */
  label: string;
  detail: string;
};

function getSendNotice(anticoagulation: Anticoagulation): InrNotice | null {
  const measurement = findFailedMeasurement(anticoagulation);
  if (!measurement) return null;
  const detail = `INR ${formatInr(measurement.value)} has not reached the anticoagulation service.`;
  return { kind: 'sendFailed', tone: 'danger', label: 'INR not sent', detail };
}

function getPendingNotice(pending: PendingAdvice | null): InrNotice | null {
  if (!pending) return null;
  if (pending.expected === 'late') {
    const detail = 'It should have arrived by now. Call the anticoagulation service.';
    return { kind: 'adviceLate', tone: 'warning', label: 'Advice pending, late', detail };
  }
  const detail = `Expected ${pending.expected}.`;
  return { kind: 'advicePending', tone: 'info', label: 'Advice pending', detail };
}

function getMeasurementNotice(anticoagulation: Anticoagulation, clock: ZonedNow): InrNotice | null {
  const date = getNextMeasurementDate(anticoagulation);
  if (date === null) return null;
  if (isMeasurementOverdue(anticoagulation, clock)) {
    const detail = `The measurement was due on ${formatLocalDate(date, 'ddd D MMM')}.`;
    return { kind: 'measurementOverdue', tone: 'warning', label: 'INR overdue', detail };
  }
  if (date !== getLocalDate(clock.now, clock.timeZone)) return null;
  const detail = 'The anticoagulation service expects a new value.';
  return { kind: 'measurementDue', tone: 'accent', label: 'INR due today', detail };
}

function getNewAdviceNotice({ currentAdvice }: Anticoagulation): InrNotice | null {
  if (!currentAdvice?.isNew) return null;
  const detail = `Based on INR ${formatInr(currentAdvice.inrValue)}.`;
  return { kind: 'newAdvice', tone: 'accent', label: 'New advice', detail };
}

/** What the team must know about a patient's anticoagulation, most urgent first. */
export function getInrNotices(anticoagulation: Anticoagulation, clock: ZonedNow): InrNotice[] {
  return [
    getSendNotice(anticoagulation),
    getPendingNotice(getPendingAdvice(anticoagulation, clock)),
    getMeasurementNotice(anticoagulation, clock),
    getNewAdviceNotice(anticoagulation),
  ].filter((notice) => notice !== null);
}

/** The warning that accompanies an advised dose wherever it shows; null if there is no newer INR. */
export function getNewerInrWarning(
  anticoagulation: Anticoagulation,
  clock: ZonedNow,
): string | null {
  const measurement = findNewerMeasurement(anticoagulation);
  if (!measurement) return null;
  const time = formatDateAndTime(measurement.measuredAt, clock);
  return `This dose was advised before the newest INR: ${formatInr(measurement.value)} (${time}).`;
}

import {
  findFailedMeasurement,
  findLatestMeasurement,
  findNewerMeasurement,
  getNextMeasurementDate,
  getPendingAdvice,
  isMeasurementOverdue,
} from './anticoagulation';
import type { Badge } from './badge';
import { formatInr } from './dose-format';
import { formatDay } from './inr-format';
import type { Anticoagulation } from './patient-view';
import { formatInlineDateAndTime, getLocalDate, type ZonedNow } from './time';

export const NO_ADVICE_TEXT = 'No dosing advice for today. Call the anticoagulation service.';

/** A badge in lists; a banner with its `detail` on the INR screens. */
export type InrNotice = Badge & {
  kind: 'sendFailed' | 'advicePending' | 'measurementOverdue' | 'measurementDue' | 'newAdvice';
  tone: 'danger' | 'warning' | 'info' | 'accent';
  detail: string;
  /** True if the user should call the anticoagulation service. */
  needsCall?: boolean;
};

function getSendNotice(anticoagulation: Anticoagulation): InrNotice | null {
  const measurement = findFailedMeasurement(anticoagulation);
  if (!measurement) return null;
  return {
    kind: 'sendFailed',
    tone: 'danger',
    icon: 'alert',
    label: 'INR not sent',
    detail: `INR ${formatInr(measurement.value)} has not reached the anticoagulation service. Roundwell keeps trying. If it is urgent, call them.`,
    needsCall: true,
  };
}

function getPendingNotice(anticoagulation: Anticoagulation, clock: ZonedNow): InrNotice | null {
  const pending = getPendingAdvice(anticoagulation, clock);
  if (!pending) return null;
  const notice = { kind: 'advicePending', icon: 'pending' } as const;
  if (pending.expected === 'late') {
    const detail = 'It should have arrived by now. Call the anticoagulation service.';
    return { ...notice, tone: 'warning', label: 'Advice pending, late', detail, needsCall: true };
  }
  const isForLatest = pending.measurement === findLatestMeasurement(anticoagulation);
  const detail = isForLatest
    ? `Expected ${pending.expected}.`
    : `Expected ${pending.expected} for the earlier INR ${formatInr(pending.measurement.value)}, not for the newest.`;
  return { ...notice, tone: 'info', label: 'Advice pending', detail };
}

function getMeasurementNotice(anticoagulation: Anticoagulation, clock: ZonedNow): InrNotice | null {
  const date = getNextMeasurementDate(anticoagulation);
  if (date === null) return null;
  if (isMeasurementOverdue(anticoagulation, clock)) {
    const detail = `The measurement was due on ${formatDay(date)}.`;
    return {
      kind: 'measurementOverdue',
      tone: 'warning',
      icon: 'inr',
      label: 'INR overdue',
      detail,
    };
  }
  if (date !== getLocalDate(clock.now, clock.timeZone)) return null;
  const detail = 'The anticoagulation service expects a new value.';
  return { kind: 'measurementDue', tone: 'accent', icon: 'inr', label: 'INR due today', detail };
}

function getNewAdviceNotice({ currentAdvice }: Anticoagulation): InrNotice | null {
  if (!currentAdvice?.isNew) return null;
  const detail = `Based on INR ${formatInr(currentAdvice.inrValue)}.`;
  return { kind: 'newAdvice', tone: 'accent', icon: 'instructions', label: 'New advice', detail };
}

/** What the team must know about a patient's anticoagulation, most urgent first. */
export function getInrNotices(anticoagulation: Anticoagulation, clock: ZonedNow): InrNotice[] {
  return [
    getSendNotice(anticoagulation),
    getPendingNotice(anticoagulation, clock),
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
  const time = formatInlineDateAndTime(measurement.measuredAt, clock);
  return `The dosing advice is older than the newest INR: ${formatInr(measurement.value)} (${time}).`;
}

import { formatInr } from './dose-format';
import { HIGH_INR_THRESHOLD, LOW_INR_THRESHOLD, isHighInr, isLowInr } from './inr-value';
import { formatMeterValue, getTimeConcern, type MeterResult } from './meter-reading';
import { formatInlineDateAndTime, type ZonedNow } from './time';

export type InrConfirmation = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
};

type Entry = {
  patientName: string;
  /** Not rounded. */
  value: number;
  measuredAt: number;
  meterResult: MeterResult | undefined;
};

export function getValueWarning(value: number): { title: string; message: string } | null {
  if (isHighInr(value)) {
    return {
      title: `High INR: above ${formatInr(HIGH_INR_THRESHOLD)}`,
      message: 'The risk of bleeding is raised. Check the value and ask about bleeding.',
    };
  }
  if (isLowInr(value)) {
    return {
      title: `Low INR: below ${formatInr(LOW_INR_THRESHOLD)}`,
      message: 'The risk of a clot is raised. Check the value and ask about missed doses.',
    };
  }
  return null;
}

function getTimeConfirmation(entry: Entry, clock: ZonedNow): InrConfirmation | null {
  const concern = entry.meterResult && getTimeConcern(entry.meterResult, clock.now);
  if (!concern) return null;
  const time = formatInlineDateAndTime(entry.measuredAt, clock);
  const question = `Is this the test of ${entry.patientName} (${time})?`;
  return {
    title:
      concern === 'old' ? 'This result is over 30 minutes old' : 'Confirm the time of the test',
    message: concern === 'old' ? question : `The meter gave no reliable time. ${question}`,
    confirmLabel: 'Yes, that is correct',
    cancelLabel: 'Go back',
  };
}

function getHighValueConfirmation(entry: Entry): InrConfirmation | null {
  if (!isHighInr(entry.value)) return null;
  const valueText = entry.meterResult
    ? formatMeterValue(entry.meterResult)
    : formatInr(entry.value);
  return {
    title: `INR ${valueText} is high`,
    message: `Check that this is what the meter shows for ${entry.patientName}. If there is bleeding, call the anticoagulation service now.`,
    confirmLabel: `Send ${valueText}`,
    cancelLabel: 'Check again',
  };
}

/** The questions that the user must answer, in order, before `entry` is sent. */
export function getInrConfirmations(entry: Entry, clock: ZonedNow): InrConfirmation[] {
  return [getTimeConfirmation(entry, clock), getHighValueConfirmation(entry)].filter(
    (confirmation) => confirmation !== null,
  );
}

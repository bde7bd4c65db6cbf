import { isUnsignedStatus } from './administration-status';
import type { Administration, Schemas } from './api';
import { getNextAllowedTime } from './as-needed-limits';
import { formatAdministrationDose, formatDoseTitle } from './dose-format';
import { findDoseWithinInterval } from './dose-interval';
import type { PatientView } from './patient-view';
import { isEarly } from './signing';
import { formatInlineDateAndTime, formatInlineRecentTime, type ZonedNow } from './time';

export type ConfirmationFlags = Pick<
  Schemas['ActRequest'],
  'isEarlyConfirmed' | 'isOutdatedConfirmed' | 'isLimitConfirmed'
>;

/** Something that the nurse must confirm. `flags` tells the server that they did. */
export type SigningWarning = { title: string; message: string; flags: ConfirmationFlags };

export const OUTDATED_WARNING: SigningWarning = {
  title: 'The order or advice has changed since',
  message: 'This dose is as it was at its due time. Check the current medication first.',
  flags: { isOutdatedConfirmed: true },
};

export function findIntervalWarning(
  patient: PatientView,
  administration: Administration,
  clock: ZonedNow,
): SigningWarning | undefined {
  const previousDose = findDoseWithinInterval(patient, administration, clock.timeZone);
  if (!previousDose) return undefined;
  return {
    title: 'Sooner than its schedule allows',
    message: `${previousDose.drug} was last given ${formatInlineDateAndTime(previousDose.actedAt, clock)}. Ask the pharmacy before you give it again.`,
    flags: {},
  };
}

/** What must be confirmed before this dose is signed as given at `actedAt`. */
export function getGivenWarnings(
  patient: PatientView,
  administration: Administration,
  actedAt: number,
  clock: ZonedNow,
): SigningWarning[] {
  const warnings: SigningWarning[] = administration.reports.slice(-1).map((report) => ({
    title: 'Already reported as given',
    message: `${report.userName} reported this dose as given (${formatInlineRecentTime(report.actedAt, clock)}). Giving it again would be a double dose.`,
    flags: {},
  }));
  const intervalWarning = findIntervalWarning(patient, administration, clock);
  if (intervalWarning) warnings.push(intervalWarning);
  if (!administration.isAsNeeded && isEarly(administration, actedAt)) {
    warnings.push({
      title: 'More than an hour early',
      message: `This dose is not due until ${formatInlineRecentTime(administration.dueAt, clock)}.`,
      flags: { isEarlyConfirmed: true },
    });
  }
  if (administration.isOutdated) warnings.push(OUTDATED_WARNING);

  const order = patient.orders.find(({ id }) => id === administration.orderId);
  const nextAllowedTime = order?.isAsNeeded ? getNextAllowedTime(patient, order, actedAt) : null;
  if (nextAllowedTime !== null) warnings.push(createLimitWarning(nextAllowedTime, clock));
  return warnings;
}

function describeMedication(administration: Administration): string {
  const dose = formatAdministrationDose(administration);
  return `${formatDoseTitle(administration)}, ${dose}, ${administration.route}`;
}

/** The nurse may have prepared `shown`, the dose as it was when its screen opened. */
export function getChangeWarnings(
  shown: Administration,
  current: Administration,
): SigningWarning[] {
  const shownText = describeMedication(shown);
  const currentText = describeMedication(current);
  if (shownText === currentText || !isUnsignedStatus(current.status)) return [];
  const message = `It was ${shownText}. It is now ${currentText}. If you gave the earlier dose, report it instead.`;
  return [{ title: 'This dose has just changed', message, flags: {} }];
}

export function createLimitWarning(nextAllowedTime: number, clock: ZonedNow): SigningWarning {
  return {
    title: 'Over the order’s limit',
    message: `Next dose allowed: ${formatInlineRecentTime(nextAllowedTime, clock)}. If you give it sooner, your team is told.`,
    flags: { isLimitConfirmed: true },
  };
}

export function mergeConfirmationFlags(warnings: SigningWarning[]): ConfirmationFlags {
  return warnings.reduce((merged, { flags }) => ({ ...merged, ...flags }), {});
}

import { type AsNeededOrder, formatAllowedDose } from './as-needed';
import { getNextAllowedTime } from './as-needed-limits';
import { formatDrugName } from './dose-format';
import type { PatientView } from './patient-view';
import { createLimitWarning, type SigningWarning } from './signing-warnings';
import type { ZonedNow } from './time';

function describeOrder(order: AsNeededOrder): string {
  return `${formatDrugName(order)}, ${formatAllowedDose(order)}, ${order.route}`;
}

function findChangeWarning(shown: AsNeededOrder, current: AsNeededOrder): SigningWarning | null {
  const shownText = describeOrder(shown);
  const currentText = describeOrder(current);
  if (shownText === currentText) return null;
  const message = `It was ${shownText}. It is now ${currentText}. If you gave the earlier dose, tell your coordinator.`;
  return { title: 'This order has just changed', message, flags: {} };
}

/** What must be confirmed before a dose of `order`, which was `shownOrder` when its screen opened. */
export function getAsNeededWarnings(
  patient: PatientView,
  { order, shownOrder }: { order: AsNeededOrder; shownOrder: AsNeededOrder },
  clock: ZonedNow,
): SigningWarning[] {
  const nextAllowedTime = getNextAllowedTime(patient, order, clock.now);
  return [
    findChangeWarning(shownOrder, order),
    nextAllowedTime === null ? null : createLimitWarning(nextAllowedTime, clock),
  ].filter((warning) => warning !== null);
}

import type { Order } from './api';
import { listGivenDoses } from './last-given';
import type { PatientView } from './patient-view';
import { DAY_MS, MINUTE_MS, toMilliseconds } from './time';

/**
 * The time from which the order's minimum interval and rolling 24-hour maximum allow another
 * dose, or null if they allow one at `actedAt`.
 */
export function getNextAllowedTime(
  patient: PatientView,
  order: Order,
  actedAt: number,
): number | null {
  const givenTimes = listGivenDoses(patient)
    .filter(({ orderId }) => orderId === order.id)
    .map((dose) => toMilliseconds(dose.actedAt));
  const { minIntervalMinutes, maxAdministrationsPer24Hours } = order;

  const latestTime = givenTimes[0] ?? -Infinity;
  const intervalEnd = minIntervalMinutes ? latestTime + minIntervalMinutes * MINUTE_MS : -Infinity;
  const oldestCountedTime = maxAdministrationsPer24Hours
    ? givenTimes[maxAdministrationsPer24Hours - 1]
    : undefined;
  const nextAllowedTime = Math.max(intervalEnd, (oldestCountedTime ?? -Infinity) + DAY_MS);
  return nextAllowedTime > actedAt ? nextAllowedTime : null;
}

import type { Administration, Order } from './api';
import { listGivenDosesOfDrug, type GivenDose } from './last-given';
import { excludeEndedOrders } from './order-period';
import type { PatientView } from './patient-view';
import { DAY_MS, HOUR_MS, addDays, formatLocalDate, getLocalDate, toMilliseconds } from './time';

// One dose may be given an hour late, and the next an hour early.
const TOLERANCE_MS = 2 * HOUR_MS;
const DAYS_PER_WEEK = 7;

/** The number of days from the schedule's previous dosing day to `date`. */
function getIntervalDays({ intervalDays, weekdays }: Order, date: string): number {
  const step = intervalDays ?? 1;
  const candidates = Array.from({ length: DAYS_PER_WEEK }, (_, index) => (index + 1) * step);
  const isDosingDay = (dayCount: number) => {
    const weekday = formatLocalDate(addDays(date, -dayCount), 'ddd').toLowerCase();
    return weekdays?.some((day) => day === weekday);
  };
  return (weekdays && candidates.find(isDosingDay)) ?? step;
}

/**
 * The last dose of this drug, if it was given later than the schedule's previous dosing day.
 * That happens when the pharmacy moves a weekly dose or replaces an order.
 */
export function findDoseWithinInterval(
  patient: PatientView,
  administration: Administration,
  timeZone: string,
): GivenDose | undefined {
  const { orderId, scheduledDate, dueAt, reports } = administration;
  const order = patient.orders.find(({ id }) => id === orderId);
  // A report on this dose has a warning of its own.
  if (!order || order.isAsNeeded || reports.length > 0) return undefined;
  const intervalDays = getIntervalDays(order, scheduledDate);
  const isOnceADay = order.schedule.length === 1;
  if (intervalDays === 1 && !isOnceADay) return undefined;

  // Another active order for the same drug is given beside this one, on its own schedule.
  const otherOrderIds = excludeEndedOrders(patient.orders, scheduledDate)
    .map(({ id }) => id)
    .filter((id) => id !== orderId);
  const lastGiven = listGivenDosesOfDrug(patient, administration).find(
    (dose) => !otherOrderIds.includes(dose.orderId),
  );
  if (!lastGiven) return undefined;

  const givenDate = getLocalDate(lastGiven.actedAt, timeZone);
  const lastDate = isOnceADay ? scheduledDate : addDays(scheduledDate, -1);
  const isInInterval = givenDate > addDays(scheduledDate, -intervalDays) && givenDate <= lastDate;
  const elapsedMs = toMilliseconds(dueAt) - toMilliseconds(lastGiven.actedAt);
  return isInInterval && elapsedMs < intervalDays * DAY_MS - TOLERANCE_MS ? lastGiven : undefined;
}

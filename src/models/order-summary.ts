import type { Order, Schemas } from './api';
import { type Badge, highRiskBadge } from './badge';
import { capitalize, formatCount, formatDose, formatDrugName } from './dose-format';
import { excludeEndedOrders } from './order-period';
import { formatLocalDate, formatMinutes, getLocalDate, type ZonedNow } from './time';

/** What one order's card on the Medication tab shows. */
export type OrderSummary = {
  order: Order;
  title: string;
  dose: string;
  schedule: string;
  period: string;
  badges: Badge[];
  warnings: string[];
};

const WEEKDAYS: readonly Schemas['Weekday'][] = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];

/** "08:00, 12:00 and 18:00". */
function joinWords(words: string[]): string {
  return words.length < 2 ? words.join('') : `${words.slice(0, -1).join(', ')} and ${words.at(-1)}`;
}

function describeDays({ weekdays, intervalDays }: Order): string {
  const interval = intervalDays && intervalDays > 1 ? `Every ${intervalDays} days` : null;
  if (!weekdays || weekdays.length === WEEKDAYS.length) return interval ?? 'Every day';
  const names = joinWords(WEEKDAYS.filter((day) => weekdays.includes(day)).map(capitalize));
  return interval ? `${interval}, only on ${names}` : `Every ${names}`;
}

function describeAsNeeded(order: Order): string {
  const { indication, maxDose, minIntervalMinutes, maxAdministrationsPer24Hours } = order;
  return [
    indication ? `As needed (${indication})` : 'As needed',
    maxDose && `at most ${formatDose(maxDose, order.unit)} at a time`,
    minIntervalMinutes && `at least ${formatMinutes(minIntervalMinutes)} apart`,
    maxAdministrationsPer24Hours &&
      `at most ${formatCount(maxAdministrationsPer24Hours, 'time')} in 24\u00a0hours`,
  ]
    .filter(Boolean)
    .join(', ');
}

export function describeSchedule(order: Order): string {
  if (order.isAsNeeded) return describeAsNeeded(order);
  return `${describeDays(order)} at ${joinWords(order.schedule)}`;
}

function formatBoundary(date: string, time: string | null): string {
  const day = formatLocalDate(date, 'D MMM YYYY');
  return time ? `${day} ${time.slice(0, 5)}` : day;
}

function describePeriod({ startDate, startTime, endDate, endTime }: Order): string {
  const start = `From ${formatBoundary(startDate, startTime)}`;
  return endDate ? `${start} through ${formatBoundary(endDate, endTime)}` : start;
}

function isSameDrugAtSameTime(first: Order, second: Order): boolean {
  const endsBefore = (order: Order, other: Order) =>
    order.endDate !== null && order.endDate < other.startDate;
  return (
    first.id !== second.id &&
    first.drug.toLowerCase() === second.drug.toLowerCase() &&
    !endsBefore(first, second) &&
    !endsBefore(second, first)
  );
}

/** Sorted by drug, so that two orders for the same drug are adjacent. */
export function summarizeOrders(
  cachedOrders: Order[],
  { now, timeZone }: ZonedNow,
): OrderSummary[] {
  const today = getLocalDate(now, timeZone);
  const orders = excludeEndedOrders(cachedOrders, today);
  return orders
    .sort((a, b) => a.drug.localeCompare(b.drug) || a.startDate.localeCompare(b.startDate))
    .map((order) => {
      const badges: Badge[] = order.highRisk ? [highRiskBadge] : [];
      if (order.startDate > today) badges.push({ label: 'Not started', tone: 'info', icon: 'due' });
      const hasDuplicate = orders.some((other) => isSameDrugAtSameTime(order, other));
      return {
        order,
        title: formatDrugName(order),
        dose: order.dose === null ? 'Dose from dosing advice' : formatDose(order.dose, order.unit),
        schedule: describeSchedule(order),
        period: describePeriod(order),
        badges,
        warnings: hasDuplicate ? [`${order.drug} is also on another order.`] : [],
      };
    });
}

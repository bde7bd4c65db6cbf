import { getCurrentStatus, isOpenStatus } from './administration-status';
import type { Order } from './api';
import { getNextAllowedTime } from './as-needed-limits';
import { type Badge, highRiskBadge } from './badge';
import { formatAmount, formatDose, formatDrugName } from './dose-format';
import { type DoseSummary, summarizeDose } from './dose-summary';
import { findLastGiven } from './last-given';
import type { AdministrationView, PatientView } from './patient-view';
import {
  DAY_MS,
  formatInlineRecentTime,
  formatInstant,
  getLocalDate,
  toMilliseconds,
  type ZonedNow,
} from './time';

export type AsNeededOrder = Order & { dose: number };

function isWithinPeriod(order: Order, { now, timeZone }: ZonedNow): boolean {
  const localNow = formatInstant(now, timeZone, 'YYYY-MM-DD HH:mm:ss');
  const hasStarted = `${order.startDate} ${order.startTime ?? '00:00:00'}` <= localNow;
  const hasEnded =
    order.endDate !== null && `${order.endDate} ${order.endTime ?? '23:59:59'}` < localNow;
  return hasStarted && !hasEnded;
}

/** The as-needed orders from which a dose may be given now, sorted by drug. */
export function listAsNeededOrders({ orders }: PatientView, clock: ZonedNow): AsNeededOrder[] {
  return orders
    .filter((order): order is AsNeededOrder => order.isAsNeeded && order.dose !== null)
    .filter((order) => isWithinPeriod(order, clock))
    .sort((a, b) => a.drug.localeCompare(b.drug));
}

/** True for a dose that was prepared, and cancelled without anyone reporting it as given. */
export function isUnusedPreparation(dose: AdministrationView, now: number): boolean {
  return (
    dose.isAsNeeded && getCurrentStatus(dose, now) === 'cancelled' && dose.reports.length === 0
  );
}

function isEffectPending({ status, effect }: AdministrationView): boolean {
  return status === 'given' && effect === null;
}

/** Today's as-needed doses and the unfinished ones of the last 24 hours, newest first. */
export function listAsNeededDoses(patient: PatientView, clock: ZonedNow): AdministrationView[] {
  const today = getLocalDate(clock.now, clock.timeZone);
  return patient.administrations
    .filter((dose) => dose.isAsNeeded && !isUnusedPreparation(dose, clock.now))
    .filter((dose) => {
      const isRecent = toMilliseconds(dose.dueAt) >= clock.now - DAY_MS;
      const isUnfinished = isEffectPending(dose) || isOpenStatus(getCurrentStatus(dose, clock.now));
      return dose.scheduledDate === today || (isRecent && isUnfinished);
    })
    .reverse();
}

/** A dose of this order that someone prepared and has not signed yet. */
export function findPreparedDose(
  patient: PatientView,
  order: Order,
  now: number,
): AdministrationView | undefined {
  return patient.administrations.findLast(
    (dose) => dose.orderId === order.id && isOpenStatus(getCurrentStatus(dose, now)),
  );
}

/** Null if the order allows one quantity only. */
export function getDoseRange({ dose, maxDose }: AsNeededOrder) {
  return maxDose !== null && maxDose > dose ? { min: dose, max: maxDose } : null;
}

/** "1 tablet" or "1 to 2 tablets". */
export function formatAllowedDose(order: AsNeededOrder): string {
  const range = getDoseRange(order);
  if (!range) return formatDose(order.dose, order.unit);
  return `${formatAmount(range.min)} to ${formatDose(range.max, order.unit)}`;
}

function describeLastGiven(patient: PatientView, order: Order, clock: ZonedNow): string {
  const lastGiven = findLastGiven(patient, { orderId: order.id, drug: order.drug });
  if (!lastGiven) return 'No earlier dose recorded';
  const label = lastGiven.isReport ? 'Last reported as given' : 'Last given';
  const source = lastGiven.orderId === order.id ? '' : ', on another order';
  return `${label} ${formatInlineRecentTime(lastGiven.actedAt, clock)}${source} · ${lastGiven.userName}`;
}

function getAvailabilityBadge(patient: PatientView, order: Order, clock: ZonedNow): Badge {
  const nextAllowedTime = getNextAllowedTime(patient, order, clock.now);
  if (nextAllowedTime === null) return { label: 'Allowed now', tone: 'accent', icon: 'due' };
  const label = `Next allowed ${formatInlineRecentTime(nextAllowedTime, clock)}`;
  return { label, tone: 'warning', icon: 'pending' };
}

export function summarizeAsNeededOrder(
  patient: PatientView,
  order: AsNeededOrder,
  clock: ZonedNow,
) {
  const title = formatDrugName(order);
  const dose = formatAllowedDose(order);
  const detail = order.indication ? `${order.route} · ${order.indication}` : order.route;
  const note = describeLastGiven(patient, order, clock);
  const availability = getAvailabilityBadge(patient, order, clock);
  const badges = order.highRisk ? [highRiskBadge, availability] : [availability];
  const labels = badges.map(({ label }) => label);
  const accessibilityLabel = [`Record a dose: ${title}`, dose, detail, note, ...labels].join(', ');
  return { title, dose, detail, note, badges, accessibilityLabel };
}

export function summarizeAsNeededDose(
  patient: PatientView,
  administration: AdministrationView,
  clock: ZonedNow,
): Omit<DoseSummary, 'action'> {
  const summary = summarizeDose(patient, administration, clock);
  const { indication, effect, exceedsLimit, dueAt } = administration;
  const isOpen = isOpenStatus(getCurrentStatus(administration, clock.now));

  const addedBadges: Badge[] = [];
  if (isEffectPending(administration)) {
    addedBadges.push({ label: 'Effect not noted yet', tone: 'info', icon: 'pending' });
  }
  if (exceedsLimit) addedBadges.push({ label: 'Over the limit', tone: 'warning', icon: 'warning' });
  const addedNotes = [
    isOpen && `Prepared ${formatInlineRecentTime(dueAt, clock)}, not signed yet`,
    indication && `Reason: ${indication}`,
    effect && `Effect: ${effect}`,
  ].filter(Boolean);

  const addedLabels = [...addedNotes, ...addedBadges.map(({ label }) => label)];
  return {
    ...summary,
    note: [summary.note, ...addedNotes].filter(Boolean).join('\n'),
    badges: [...summary.badges, ...addedBadges],
    accessibilityLabel: [summary.accessibilityLabel, ...addedLabels].join(', '),
  };
}

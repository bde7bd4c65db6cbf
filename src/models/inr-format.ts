import { getRangePosition, type RangePosition, type TargetRange } from './anticoagulation';
import type { Advice, Schemas } from './api';
import type { Badge } from './badge';
import { formatInr } from './dose-format';
import type { MeasurementView } from './patient-view';
import {
  formatDateAndTime,
  formatInlineDateAndTime,
  formatLocalDate,
  type LocalDate,
  type ZonedNow,
} from './time';

export type InrRemark = Schemas['InrRemark'];

export const REMARK_LABELS: Record<InrRemark, string> = {
  bleeding: 'Bleeding',
  missed_doses: 'Missed doses',
  new_medicine: 'New medicine',
};

export const SOURCE_LABELS: Record<MeasurementView['source'], string> = {
  meter: 'Meter',
  manual: 'Manual entry',
};

const RANGE_BADGES: Record<RangePosition, Badge> = {
  below: { label: 'Below range', tone: 'warning', icon: 'warning' },
  within: { label: 'In range', tone: 'success', icon: 'given' },
  above: { label: 'Above range', tone: 'warning', icon: 'warning' },
};

const SEND_BADGES: Record<MeasurementView['sendStatus'], Badge> = {
  queued: { label: 'Sending', tone: 'info', icon: 'pending' },
  sent: { label: 'Sent', tone: 'success', icon: 'check' },
  failed: { label: 'Not sent', tone: 'danger', icon: 'alert' },
};

/** "Tue 26 Jan". */
export function formatDay(date: LocalDate): string {
  return formatLocalDate(date, 'ddd D MMM');
}

export function formatTargetRange({ min, max }: TargetRange): string {
  return `${formatInr(min)}–${formatInr(max)}`;
}

/** "Today 09:40 · target 2.0–3.0". */
export function formatMeasurementSummary(
  measurement: MeasurementView,
  range: TargetRange | null,
  clock: ZonedNow,
): string {
  const time = formatDateAndTime(measurement.measuredAt, clock);
  return range ? `${time} · target\u00a0${formatTargetRange(range)}` : time;
}

/** "Based on INR 2.7 (today 09:40)". */
export function formatAdviceBasis(advice: Advice, clock: ZonedNow): string {
  const time = formatInlineDateAndTime(advice.inrMeasuredAt, clock);
  return `Based on INR\u00a0${formatInr(advice.inrValue)} (${time})`;
}

export function getRangeBadge(value: number, range: TargetRange): Badge {
  return RANGE_BADGES[getRangePosition(value, range)];
}

export function getMeasurementBadge(measurement: MeasurementView): Badge {
  if (measurement.retractedAt !== null) {
    return { label: 'Retracted', tone: 'neutral', icon: 'cancelled' };
  }
  if (measurement.isUnsent) return { label: 'Waiting to send', tone: 'warning', icon: 'unsent' };
  return SEND_BADGES[measurement.sendStatus];
}

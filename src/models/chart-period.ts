import { addDays, formatLocalDate, type LocalDate } from './time';
import { moment } from './zoned-moment';

export const CHART_DAY_COUNT = 7;

const MONTH_FORMAT = 'YYYY-MM';

/** A calendar month: YYYY-MM. */
export type LocalMonth = string;

/** Seven consecutive dates. Both bounds are inclusive. */
export type ChartWeek = { from: LocalDate; to: LocalDate; dates: LocalDate[] };

/** The seven days that end `weeksAgo` weeks before today. */
export function getChartWeek(today: LocalDate, weeksAgo: number): ChartWeek {
  const to = addDays(today, -weeksAgo * CHART_DAY_COUNT);
  const from = addDays(to, 1 - CHART_DAY_COUNT);
  const dates = Array.from({ length: CHART_DAY_COUNT }, (_, index) => addDays(from, index));
  return { from, to, dates };
}

export function getMonth(date: LocalDate): LocalMonth {
  return formatLocalDate(date, MONTH_FORMAT);
}

export function addMonths(month: LocalMonth, monthCount: number): LocalMonth {
  return moment.utc(month, MONTH_FORMAT).add(monthCount, 'months').format(MONTH_FORMAT);
}

export function formatMonth(month: LocalMonth): string {
  return moment.utc(month, MONTH_FORMAT).format('MMMM YYYY');
}

/** "6–12 January" or "30 Dec – 5 Jan", with the year if the week ends in an earlier one. */
export function formatChartWeek({ from, to }: ChartWeek, today: LocalDate): string {
  const year = formatLocalDate(to, 'YYYY');
  const suffix = today.startsWith(year) ? '' : ` ${year}`;
  return getMonth(from) === getMonth(to)
    ? `${formatLocalDate(from, 'D')}–${formatLocalDate(to, 'D MMMM')}${suffix}`
    : `${formatLocalDate(from, 'D MMM')} – ${formatLocalDate(to, 'D MMM')}${suffix}`;
}

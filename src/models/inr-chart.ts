import { getRangePosition, type TargetRange } from './anticoagulation';
import { formatCount, formatInr } from './dose-format';
import type { MeasurementView } from './patient-view';
import { toMilliseconds, type ZonedNow } from './time';
import { moment } from './zoned-moment';

const MONTH_COUNT = 6;
const DEFAULT_DOMAIN = { min: 1, max: 4 };

/** A point without a value positions a month label or one end of the time axis. */
export type InrChartPoint = {
  time: Date;
  value: number | null;
  label: string;
  isOutOfRange: boolean;
  isLatest: boolean;
};

export type InrChartModel = {
  points: InrChartPoint[];
  domain: [number, number];
  accessibilityLabel: string;
};

function createAxisPoint(instant: number, label = ''): InrChartPoint {
  return { time: new Date(instant), value: null, label, isOutOfRange: false, isLatest: false };
}

function createMonthPoints({ now, timeZone }: ZonedNow): InrChartPoint[] {
  return Array.from({ length: MONTH_COUNT }, (_, monthsAgo) => {
    const month = moment.tz(now, timeZone).startOf('month').subtract(monthsAgo, 'months');
    return createAxisPoint(month.valueOf(), month.format('MMM'));
  });
}

function describeValues(values: number[]): string {
  if (values.length === 0) return 'INR chart of the last six months: no values';
  const extent = `lowest ${formatInr(Math.min(...values))}, highest ${formatInr(Math.max(...values))}`;
  return `INR chart of the last six months: ${formatCount(values.length, 'value')}, ${extent}`;
}

/** `measurements` are valid ones, newest first. */
export function buildInrChart(
  measurements: MeasurementView[],
  range: TargetRange | null,
  clock: ZonedNow,
): InrChartModel {
  const start = moment.tz(clock.now, clock.timeZone).subtract(MONTH_COUNT, 'months').valueOf();
  const visibleMeasurements = measurements.filter(
    ({ measuredAt }) => toMilliseconds(measuredAt) >= start,
  );
  const valuePoints = visibleMeasurements.map(({ measuredAt, value }, index) => ({
    time: new Date(measuredAt),
    value,
    label: '',
    isOutOfRange: range !== null && getRangePosition(value, range) !== 'within',
    isLatest: index === 0,
  }));
  const axisPoints = [
    createAxisPoint(start),
    ...createMonthPoints(clock),
    createAxisPoint(clock.now),
  ];

  const values = visibleMeasurements.map(({ value }) => value);
  const { min, max } = range ?? DEFAULT_DOMAIN;
  return {
    points: [...axisPoints, ...valuePoints].sort((a, b) => a.time.getTime() - b.time.getTime()),
    domain: [
      Math.floor(Math.min(DEFAULT_DOMAIN.min, min, ...values)),
      Math.ceil(Math.max(DEFAULT_DOMAIN.max, max, ...values)),
    ],
    accessibilityLabel: describeValues(values),
  };
}

import { buildInrChart } from '@/models/inr-chart';

import { NOW, TIME_ZONE, buildMeasurement, toInstant } from '../support/builders';

const CLOCK = { now: NOW, timeZone: TIME_ZONE };
const RANGE = { min: 2, max: 3 };

test('the time axis spans six months, whatever the measurements', () => {
  const { points } = buildInrChart([buildMeasurement()], RANGE, CLOCK);

  expect([points[0]?.time.toISOString(), points.at(-1)?.time.toISOString()]).toEqual([
    '2026-07-12T10:05:00.000Z',
    '2027-01-12T11:05:00.000Z',
  ]);
});

test('each month has one label', () => {
  const { points } = buildInrChart([buildMeasurement()], RANGE, CLOCK);

  expect(points.map(({ label }) => label).filter(Boolean)).toEqual([
    'Aug',
    'Sep',
    'Oct',
    'Nov',
    'Dec',
    'Jan',
  ]);
});

test('a value older than six months is left out', () => {
  const old = buildMeasurement({ value: 6, measuredAt: toInstant('09:00', '2026-06-01') });

  expect(buildInrChart([buildMeasurement(), old], RANGE, CLOCK).accessibilityLabel).toBe(
    'INR chart of the last six months: 1 value, lowest 2.7, highest 2.7',
  );
});

test('the value axis grows to hold extreme values', () => {
  const measurements = [buildMeasurement({ value: 6.2 }), buildMeasurement({ value: 0.9 })];

  expect(buildInrChart(measurements, RANGE, CLOCK).domain).toEqual([0, 7]);
});

test('no value is out of range without a target from the service', () => {
  const { points } = buildInrChart([buildMeasurement({ value: 6.2 })], null, CLOCK);

  expect(points.filter(({ isOutOfRange }) => isOutOfRange)).toEqual([]);
});

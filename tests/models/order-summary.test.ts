import { describeSchedule, summarizeOrders } from '@/models/order-summary';

import { buildOrder, NOW, TIME_ZONE } from '../support/builders';

const clock = { now: NOW, timeZone: TIME_ZONE };

test.each([
  [{ schedule: ['08:00', '12:00', '18:00'] }, 'Every day at 08:00, 12:00 and 18:00'],
  [{ weekdays: ['thu', 'mon'] }, 'Every Mon and Thu at 12:00'],
  [{ intervalDays: 3 }, 'Every 3 days at 12:00'],
  [{ intervalDays: 1 }, 'Every day at 12:00'],
  [{ isAsNeeded: true, schedule: [] }, 'As needed'],
  [
    {
      isAsNeeded: true,
      indication: 'pain',
      minIntervalMinutes: 240,
      maxAdministrationsPer24Hours: 4,
    },
    'As needed (pain), at least 4\u00a0h apart, at most 4 times in 24\u00a0hours',
  ],
])('the schedule %j reads "%s"', (overrides, expected) => {
  expect(describeSchedule(buildOrder(overrides))).toBe(expected);
});

test('two orders for the same drug both carry a notice', () => {
  const summaries = summarizeOrders([buildOrder(), buildOrder({ id: 'order-2' })], clock);

  expect(summaries.map(({ warnings }) => warnings)).toEqual([
    ['Metformin is also on another order.'],
    ['Metformin is also on another order.'],
  ]);
});

test('consecutive steps of a taper carry no notice', () => {
  const orders = [
    buildOrder({ endDate: '2027-01-13' }),
    buildOrder({ id: 'order-2', startDate: '2027-01-14' }),
  ];

  expect(summarizeOrders(orders, clock).flatMap(({ warnings }) => warnings)).toEqual([]);
});

test('a future order is marked as not started', () => {
  const [summary] = summarizeOrders([buildOrder({ startDate: '2027-01-14' })], clock);

  expect(summary.badges.map(({ label }) => label)).toEqual(['Not started']);
});

test('the period includes the last day and time', () => {
  const [summary] = summarizeOrders(
    [buildOrder({ endDate: '2027-01-20', endTime: '12:00:00' })],
    clock,
  );

  expect(summary.period).toBe('From 1 Dec 2026 through 20 Jan 2027 12:00');
});

test('an order is listed through its last day and no longer', () => {
  const orders = [
    buildOrder({ id: 'ended-yesterday', endDate: '2027-01-11' }),
    buildOrder({ id: 'ends-today', endDate: '2027-01-12' }),
  ];

  expect(summarizeOrders(orders, clock).map(({ order }) => order.id)).toEqual(['ends-today']);
});

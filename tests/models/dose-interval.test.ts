import { findDoseWithinInterval } from '@/models/dose-interval';

import {
  TIME_ZONE,
  buildAdministration,
  buildOrder,
  buildReport,
  buildSnapshot,
  toInstant,
} from '../support/builders';

/** The dose under test is due on Tuesday 12 January at 12:00, unless `dose` overrides it. */
function isTooSoon({ order = {}, otherOrders = [], dose = {}, givenAt, givenOrderId = 'order-1' }) {
  const [date, time] = givenAt.split(' ');
  const lastGiven = {
    orderId: givenOrderId,
    drug: 'Metformin',
    actedAt: toInstant(time, date),
    userName: 'Sam de Wit',
    isReport: false,
  };
  const orders = [buildOrder(order), ...otherOrders];
  const patient = buildSnapshot({ orders, lastGiven: [lastGiven] });
  return findDoseWithinInterval(patient, buildAdministration(dose), TIME_ZONE) !== undefined;
}

test.each([
  ['weekly', '2027-01-11 12:00', true, { weekdays: ['tue'] }],
  ['weekly', '2027-01-06 12:00', true, { weekdays: ['tue'] }],
  ['weekly', '2027-01-05 18:00', false, { weekdays: ['tue'] }],
  ['every 3 days', '2027-01-10 12:00', true, { intervalDays: 3 }],
  ['every 3 days', '2027-01-09 12:00', false, { intervalDays: 3 }],
  ['Tuesday and Friday', '2027-01-09 12:00', true, { weekdays: ['tue', 'fri'] }],
  ['Tuesday and Friday', '2027-01-08 12:00', false, { weekdays: ['tue', 'fri'] }],
  ['every 14 days on Tuesday', '2027-01-05 12:00', true, { intervalDays: 14, weekdays: ['tue'] }],
  ['daily', '2027-01-11 20:00', false, {}],
])('a dose (%s) after one at %s is too soon: %s', (_, givenAt, expected, order) => {
  expect(isTooSoon({ order, givenAt })).toBe(expected);
});

test('a daily dose is too soon if the order that it replaces was given today', () => {
  expect(isTooSoon({ givenAt: '2027-01-12 08:00', givenOrderId: 'stopped-order' })).toBe(true);
});

test('another active order for the same drug does not count', () => {
  const otherOrders = [buildOrder({ id: 'order-2', schedule: ['08:00'] })];

  expect(isTooSoon({ otherOrders, givenAt: '2027-01-12 08:00', givenOrderId: 'order-2' })).toBe(
    false,
  );
});

test('an order that ended yesterday counts, although the cached snapshot still holds it', () => {
  const order = { weekdays: ['tue'] };
  const otherOrders = [buildOrder({ id: 'order-2', endDate: '2027-01-11' })];

  expect(
    isTooSoon({ order, otherOrders, givenAt: '2027-01-11 12:00', givenOrderId: 'order-2' }),
  ).toBe(true);
});

test.each([
  ['daily', null],
  ['weekly', ['tue']],
])('the second %s dose of one day is not too soon', (_, weekdays) => {
  const order = { weekdays, schedule: ['08:00', '12:00'] };

  expect(isTooSoon({ order, givenAt: '2027-01-12 08:00' })).toBe(false);
});

test('a late evening dose that was given after midnight does not make the next too soon', () => {
  const dose = { dueAt: toInstant('23:30') };

  expect(isTooSoon({ dose, givenAt: '2027-01-12 00:10' })).toBe(false);
});

test('a late entry is not too soon after a dose of a later day', () => {
  const dose = { dueAt: toInstant('12:00', '2027-01-11') };

  expect(isTooSoon({ dose, givenAt: '2027-01-12 12:00' })).toBe(false);
});

test('a dose that was reported as given is not too soon after itself', () => {
  const dose = { reports: [buildReport()] };

  expect(isTooSoon({ dose, givenAt: '2027-01-12 12:01' })).toBe(false);
});

test('an as-needed dose is left to its own limits', () => {
  const order = { isAsNeeded: true };

  expect(isTooSoon({ order, givenAt: '2027-01-12 08:00' })).toBe(false);
});

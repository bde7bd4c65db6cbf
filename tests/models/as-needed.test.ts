import { listAsNeededDoses, listAsNeededOrders, summarizeAsNeededOrder } from '@/models/as-needed';
import { createAsNeededSchema } from '@/models/as-needed-form';

import { buildAsNeededDose, buildAsNeededOrder } from '../support/as-needed-builders';
import { NOW, TIME_ZONE, buildSnapshot, toInstant } from '../support/builders';

const clock = { now: NOW, timeZone: TIME_ZONE };

test.each([
  ['starts tomorrow', { startDate: '2027-01-13' }],
  ['starts later today', { startDate: '2027-01-12', startTime: '18:00:00' }],
  ['ended earlier today', { endDate: '2027-01-12', endTime: '12:00:00' }],
  ['is scheduled', { isAsNeeded: false }],
])('an order that %s is not offered', (_title, overrides) => {
  const patient = buildSnapshot({ orders: [buildAsNeededOrder(overrides)] });

  expect(listAsNeededOrders(patient, clock)).toEqual([]);
});

test('an order is offered all through its end date', () => {
  const patient = buildSnapshot({ orders: [buildAsNeededOrder({ endDate: '2027-01-12' })] });

  expect(listAsNeededOrders(patient, clock)).toHaveLength(1);
});

test('a dose of last night stays listed only until its effect is noted', () => {
  const dueAt = toInstant('23:00', '2027-01-11');
  const administrations = [
    buildAsNeededDose({ id: 'pending', dueAt }),
    buildAsNeededDose({ id: 'noted', dueAt, effect: 'Helped' }),
  ];

  expect(listAsNeededDoses(buildSnapshot({ administrations }), clock)).toMatchObject([
    { id: 'pending' },
  ]);
});

test('an unsigned preparation is listed for less than two hours', () => {
  const administrations = [
    buildAsNeededDose({ id: 'expired', status: 'due', dueAt: toInstant('10:05') }),
    buildAsNeededDose({ id: 'open', status: 'due', dueAt: toInstant('10:06') }),
  ];

  expect(listAsNeededDoses(buildSnapshot({ administrations }), clock)).toMatchObject([
    { id: 'open' },
  ]);
});

test('the last dose includes the same drug on another order', () => {
  const patient = buildSnapshot({ administrations: [buildAsNeededDose({ orderId: 'other' })] });

  const { note } = summarizeAsNeededOrder(patient, buildAsNeededOrder(), clock);

  expect(note).toBe('Last given 10:00, on another order · Sam de Wit');
});

describe('the quantity of an order for 1 to 2 tablets', () => {
  const schema = createAsNeededSchema(buildAsNeededOrder());

  test.each([
    ['1', 1],
    [' 1,5 ', 1.5],
    ['2', 2],
  ])('accepts "%s"', (quantity, dose) => {
    expect(schema.parse({ reason: 'Pain', quantity })).toEqual({ indication: 'Pain', dose });
  });

  test.each(['', '0.5', '2.01', 'two'])('refuses "%s"', (quantity) => {
    expect(schema.safeParse({ reason: 'Pain', quantity }).success).toBe(false);
  });
});

import type { Administration, Order } from '@/models/api';

import { buildGivenAdministration, buildOrder, toInstant } from './builders';

const PARACETAMOL = { drug: 'Paracetamol', isAsNeeded: true } as const;

/** One or two tablets for pain, 4 hours apart, at most 4 times in 24 hours. */
export function buildAsNeededOrder(overrides: Partial<Order> = {}): Order {
  return buildOrder({
    ...PARACETAMOL,
    id: 'order-paracetamol',
    schedule: [],
    indication: 'pain',
    maxDose: 2,
    minIntervalMinutes: 240,
    maxAdministrationsPer24Hours: 4,
    ...overrides,
  });
}

/** A dose of that order, which Sam gave at 10:00. */
export function buildAsNeededDose(overrides: Partial<Administration> = {}): Administration {
  return buildGivenAdministration({
    ...PARACETAMOL,
    id: 'as-needed-1',
    orderId: 'order-paracetamol',
    dueAt: toInstant('10:00'),
    scheduledTime: null,
    missedAfter: null,
    indication: 'Headache',
    ...overrides,
  });
}

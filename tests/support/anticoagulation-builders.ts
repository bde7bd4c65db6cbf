import type { PatientSnapshot } from '@/models/api';
import type { MeterResult } from '@/models/meter-reading';

import { buildOrder, buildSnapshot, toEpoch } from './builders';

type Anticoagulation = PatientSnapshot['anticoagulation'];

export const PHENPROCOUMON = {
  drug: 'Phenprocoumon',
  strength: '3 mg',
  dose: null,
  unit: 'mg',
  doseSource: 'advice',
  tabletMg: 3,
} as const;

export function buildAnticoagulation(overrides: Partial<Anticoagulation> = {}): Anticoagulation {
  return { measurements: [], currentAdvice: null, timeInRangePercent: null, ...overrides };
}

/** Maria Visser, with phenprocoumon by advice. */
export function buildAnticoagulatedSnapshot(
  anticoagulation: Partial<Anticoagulation> = {},
  overrides: Partial<PatientSnapshot> = {},
): PatientSnapshot {
  return buildSnapshot({
    anticoagulant: true,
    orders: [buildOrder({ ...PHENPROCOUMON, schedule: ['18:00'] })],
    administrations: [],
    anticoagulation: buildAnticoagulation(anticoagulation),
    ...overrides,
  });
}

export function buildMeterResult(overrides: Partial<MeterResult> = {}): MeterResult {
  return {
    kind: 'result',
    value: 2.7,
    decimalCount: 1,
    measuredAt: toEpoch('12:00'),
    serialNumber: 'RW-4471',
    recordId: '2:100',
    isManuallyEntered: false,
    hasLaterControlTest: false,
    ...overrides,
  };
}

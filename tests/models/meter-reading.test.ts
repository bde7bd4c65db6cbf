import { findResultOwner } from '@/models/meter-reading';

import { buildAnticoagulatedSnapshot, buildMeterResult } from '../support/anticoagulation-builders';
import { buildMeasurement, toInstant } from '../support/builders';

function findOwnerName(overrides) {
  const stored = buildMeasurement({ meterSerial: 'RW-4471', meterRecordId: '2:100', ...overrides });
  const patients = [buildAnticoagulatedSnapshot({ measurements: [stored] })];
  return findResultOwner(buildMeterResult(), patients)?.name;
}

test('a stored result belongs to its patient', () => {
  expect(findOwnerName({})).toBe('Maria Visser');
});

test.each([
  ['was retracted', { retractedAt: toInstant('12:01') }],
  ['came from another meter', { meterSerial: 'RW-9000' }],
  ['is another record', { meterRecordId: '1:50' }],
  ['has another value', { value: 3.1 }],
])('a measurement that %s does not claim the result', (_name, overrides) => {
  expect(findOwnerName(overrides)).toBeUndefined();
});

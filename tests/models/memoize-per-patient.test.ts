import { memoizePerPatient } from '@/models/memoize-per-patient';

import { buildSnapshot, TIME_ZONE, toEpoch } from '../support/builders';

const PATIENT = buildSnapshot();
const CLOCK = { now: toEpoch('12:05:10'), timeZone: TIME_ZONE };

function countDerivations(secondPatient, secondClock) {
  const derive = jest.fn();
  const deriveMemoized = memoizePerPatient(derive);
  deriveMemoized(PATIENT, CLOCK);
  deriveMemoized(secondPatient, secondClock);
  return derive.mock.calls.length;
}

test('reuses a result within the minute', () => {
  expect(countDerivations(PATIENT, { ...CLOCK, now: toEpoch('12:05:50') })).toBe(1);
});

test.each([
  ['in the next minute', PATIENT, { ...CLOCK, now: toEpoch('12:06:10') }],
  ['in another time zone', PATIENT, { ...CLOCK, timeZone: 'Europe/London' }],
  ['for a changed patient', buildSnapshot({ revision: 2 }), CLOCK],
])('derives a result again %s', (_name, patient, clock) => {
  expect(countDerivations(patient, clock)).toBe(2);
});

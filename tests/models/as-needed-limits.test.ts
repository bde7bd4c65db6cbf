import { getNextAllowedTime } from '@/models/as-needed-limits';

import {
  buildAdministration,
  buildGivenAdministration,
  buildOrder,
  buildReport,
  buildSnapshot,
  toEpoch,
  toInstant,
} from '../support/builders';

const order = buildOrder({
  isAsNeeded: true,
  minIntervalMinutes: 240,
  maxAdministrationsPer24Hours: 4,
});

function buildPatient(givenTimes) {
  const administrations = givenTimes.map((time) =>
    buildGivenAdministration({ id: time, dueAt: toInstant(time) }),
  );
  return buildSnapshot({ administrations });
}

test('a first dose is allowed', () => {
  expect(getNextAllowedTime(buildPatient([]), order, toEpoch('08:00'))).toBeNull();
});

test('a second dose waits for the minimum interval', () => {
  expect(getNextAllowedTime(buildPatient(['08:00']), order, toEpoch('11:59'))).toBe(
    toEpoch('12:00'),
  );
});

test('a dose is allowed at the end of the minimum interval', () => {
  expect(getNextAllowedTime(buildPatient(['08:00']), order, toEpoch('12:00'))).toBeNull();
});

test('a fifth dose at 00:30 waits until the first is 24 hours old', () => {
  const patient = buildPatient(['08:00', '12:00', '16:00', '20:00']);

  const nextAllowedTime = getNextAllowedTime(patient, order, toEpoch('00:30', '2027-01-13'));

  expect(nextAllowedTime).toBe(toEpoch('08:00', '2027-01-13'));
});

test('a report counts as a dose', () => {
  const patient = buildSnapshot({
    administrations: [buildAdministration({ reports: [buildReport()] })],
  });

  expect(getNextAllowedTime(patient, order, toEpoch('13:00'))).toBe(toEpoch('16:01'));
});

test('a dose of another order does not count', () => {
  const patient = buildSnapshot({
    administrations: [buildGivenAdministration({ orderId: 'order-2' })],
  });

  expect(getNextAllowedTime(patient, order, toEpoch('13:00'))).toBeNull();
});

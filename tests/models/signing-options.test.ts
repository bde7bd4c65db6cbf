import { getSigningOptions } from '@/models/signing-options';

import {
  INSULIN,
  NOW,
  buildAdministration,
  buildApprovedCheck,
  buildGivenAdministration,
  toEpoch,
} from '../support/builders';

function getOptions(overrides) {
  return getSigningOptions(buildAdministration(overrides), 'user-sam', NOW);
}

test('a high-risk dose can only be dated within its approval', () => {
  const options = getOptions({ ...INSULIN, doubleChecks: [buildApprovedCheck()] });

  expect(options.approvalPeriod).toEqual({ start: toEpoch('12:04'), end: toEpoch('13:04') });
});

test('a dose named by phone is the one that the checker approved', () => {
  const doubleChecks = [buildApprovedCheck({ dose: 1.5 })];

  const options = getOptions({ highRisk: true, dose: null, doubleChecks });

  expect(options).toMatchObject({ checkedDose: 1.5, needsDose: false });
});

test('a cancelled dose can only be reported', () => {
  expect(getOptions({ status: 'cancelled' })).toMatchObject({ canGive: false, canReport: true });
});

test('a normal dose needs no report, because it can be signed', () => {
  expect(getOptions({})).toMatchObject({ canGive: true, canReport: false });
});

test.each([
  ['a changed dose', true, buildAdministration({ isChanged: true })],
  ['a dose that a colleague gave', true, buildGivenAdministration({ actedBy: 'user-noor' })],
  ['a dose that the user gave', false, buildGivenAdministration()],
  ['a dose that can simply be signed', false, buildAdministration()],
])('for %s, canReport is %s', (_name, expected, dose) => {
  expect(getSigningOptions(dose, 'user-sam', NOW).canReport).toBe(expected);
});

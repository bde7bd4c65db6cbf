import { summarizeDose } from '@/models/dose-summary';

import {
  buildAdministration,
  buildAdvice,
  buildApprovedCheck,
  buildDoubleCheck,
  buildGivenAdministration,
  buildMeasurement,
  buildReport,
  buildSnapshot,
  INSULIN,
  NOW,
  TIME_ZONE,
  toInstant,
} from '../support/builders';

const ADVISED = { drug: 'Phenprocoumon', doseSource: 'advice', unit: 'mg', tabletMg: 3 } as const;

function summarize(administration, patientOverrides = {}) {
  const patient = buildSnapshot({ administrations: [administration], ...patientOverrides });
  return summarizeDose(patient, administration, { now: NOW, timeZone: TIME_ZONE });
}

test('a given dose names the time and the signer', () => {
  expect(summarize(buildGivenAdministration()).note).toBe('12:00 · Sam de Wit');
});

test('an unsent dose says that it is waiting', () => {
  const dose = { ...buildGivenAdministration(), isUnsent: true };

  expect(summarize(dose).note).toBe('12:00 · waiting to send');
});

test('a dose that was not given names the reason', () => {
  const dose = buildGivenAdministration({ status: 'not_given', reason: 'refused' });

  expect(summarize(dose).note).toBe('Patient refused · 12:00 · Sam de Wit');
});

test('a cancelled dose names the cause', () => {
  const dose = buildAdministration({ status: 'cancelled', cancellationCause: 'hospital' });

  expect(summarize(dose).note).toBe('In hospital');
});

test('a dose after a late entry says when the drug was last given', () => {
  const late = buildGivenAdministration({ dueAt: toInstant('08:30'), actedAt: toInstant('11:19') });
  const next = buildAdministration({ id: 'next', dueAt: toInstant('12:30') });

  expect(summarize(next, { administrations: [late, next] }).note).toBe('Last given 11:19');
});

test.each([
  [buildDoubleCheck(), ['High risk', 'Check pending']],
  [buildApprovedCheck(), ['High risk', 'Check approved']],
  [buildDoubleCheck({ status: 'rejected' }), ['High risk', 'Check rejected']],
  [buildDoubleCheck({ expiresAt: toInstant('12:04') }), ['High risk']],
  [buildApprovedCheck({ approvalExpiresAt: toInstant('12:04') }), ['High risk']],
])('a high-risk dose shows only a check that still counts (%#)', (check, expected) => {
  const dose = buildAdministration({ ...INSULIN, doubleChecks: [check] });

  expect(summarize(dose).badges.map(({ label }) => label)).toEqual(expected);
});

test('a report is a warning on the row', () => {
  expect(summarize(buildAdministration({ reports: [buildReport()] })).warnings).toEqual([
    'Reported as given without a double check. Do not repeat.',
  ]);
});

test('an advised dose adds its tablet count', () => {
  expect(summarize(buildAdministration({ ...ADVISED, dose: 1.5 })).detail).toBe(
    'half a tablet of 3\u00a0mg · oral',
  );
});

test('an advised 0 mg is not shown as due', () => {
  const dose = buildAdministration({ ...ADVISED, dose: 0, missedAfter: null });

  expect(summarize(dose).status.label).toBe('Do not give');
});

test('a day without advice asks for a call', () => {
  expect(summarize(buildAdministration({ ...ADVISED, dose: null }))).toMatchObject({
    warnings: ['No dosing advice for today. Call the anticoagulation service.'],
    action: 'callService',
  });
});

test('an advised dose warns of a newer INR', () => {
  const anticoagulation = {
    measurements: [buildMeasurement({ id: 'newer', value: 4.2, measuredAt: toInstant('11:50') })],
    currentAdvice: buildAdvice(),
    timeInRangePercent: null,
  };

  const summary = summarize(buildAdministration({ ...ADVISED, dose: 1.5 }), { anticoagulation });

  expect(summary.warnings).toEqual([expect.stringContaining('4.2')]);
});

test('a given dose says when later advice differs', () => {
  const dose = buildGivenAdministration({ ...ADVISED, dose: 1.5, laterAdvisedDose: 3 });

  expect(summarize(dose).warnings).toEqual([
    'The advice changed to 3\u00a0mg after this dose was given.',
  ]);
});

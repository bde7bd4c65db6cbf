import { buildRounds, isFinished, listRemainingDoses } from '@/models/rounds';

import {
  buildAdministration,
  buildGivenAdministration,
  buildReport,
  buildSnapshot,
  NOW,
  TIME_ZONE,
  toEpoch,
  toInstant,
} from '../support/builders';

const clock = { now: NOW, timeZone: TIME_ZONE };

function buildPatientRounds(administrations, now = NOW) {
  return buildRounds([buildSnapshot({ administrations })], { ...clock, now });
}

describe('buildRounds', () => {
  test('groups patients with the same due time into one round', () => {
    const patients = [buildSnapshot(), buildSnapshot({ id: 'patient-henk', name: 'Henk Bakker' })];

    const rounds = buildRounds(patients, clock);

    expect(
      rounds.map(({ patientRounds }) => patientRounds.map(({ patient }) => patient.name)),
    ).toEqual([['Maria Visser', 'Henk Bakker']]);
  });

  test('orders rounds by time and marks the first with doses left as now', () => {
    const rounds = buildPatientRounds([
      buildAdministration({ dueAt: toInstant('18:00') }),
      buildAdministration(),
      buildGivenAdministration({ dueAt: toInstant('08:00') }),
    ]);

    expect(rounds.map(({ title }) => title)).toEqual(['08:00', '12:00 · now', '18:00']);
  });

  test('marks a future round as next once the current one is signed', () => {
    const rounds = buildPatientRounds([
      buildGivenAdministration(),
      buildAdministration({ dueAt: toInstant('18:00') }),
    ]);

    expect(rounds.map(({ title }) => title)).toEqual(['12:00', '18:00 · next']);
  });

  test('tells last night’s round from tonight’s', () => {
    const rounds = buildPatientRounds(
      [
        buildAdministration({ dueAt: toInstant('23:30', '2027-01-11') }),
        buildAdministration({ dueAt: toInstant('23:30') }),
      ],
      toEpoch('00:10'),
    );

    expect(rounds.map(({ title }) => title)).toEqual(['Yesterday 23:30 · now', '23:30']);
  });
});

describe('isFinished', () => {
  const morning = { dueAt: toInstant('08:00') };

  test('a signed round is finished after its hour', () => {
    expect(buildPatientRounds([buildGivenAdministration(morning)]).map(isFinished)).toEqual([true]);
  });

  test.each([
    ['within its hour', buildGivenAdministration()],
    ['with a missed dose', buildAdministration(morning)],
    ['with a report', buildGivenAdministration({ ...morning, reports: [buildReport()] })],
    ['with an unsent record', { ...buildGivenAdministration(morning), isUnsent: true }],
    ['with changed advice', buildGivenAdministration({ ...morning, laterAdvisedDose: 3 })],
    ['with an advised 0 mg', buildAdministration({ ...morning, dose: 0, missedAfter: null })],
  ])('a round %s is not finished', (_description, administration) => {
    expect(buildPatientRounds([administration]).map(isFinished)).toEqual([false]);
  });
});

test('the remaining doses exclude signed, early and reported ones', () => {
  const doses = [
    buildAdministration({ id: 'open' }),
    buildGivenAdministration({ id: 'signed' }),
    buildAdministration({ id: 'early', dueAt: toInstant('18:00') }),
    buildAdministration({ id: 'reported', reports: [buildReport()] }),
  ];

  expect(listRemainingDoses(doses, NOW).map(({ id }) => id)).toEqual(['open']);
});

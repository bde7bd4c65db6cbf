import { countDoses, getDayWindow, listDoses } from '@/models/listed-doses';

import {
  buildAdministration,
  buildGivenAdministration,
  buildSnapshot,
  NOW,
  TIME_ZONE,
  toEpoch,
  toInstant,
} from '../support/builders';

const MONDAY = '2027-01-11';
const WEDNESDAY = '2027-01-13';

function isListedAt(time, administration) {
  const patient = buildSnapshot({ administrations: [administration] });
  return listDoses(patient, getDayWindow({ now: toEpoch(time), timeZone: TIME_ZONE })).length === 1;
}

describe('listDoses', () => {
  test('lists a dose at 00:30 on its day in the organisation’s zone', () => {
    expect(isListedAt('12:05', buildGivenAdministration({ dueAt: toInstant('00:30') }))).toBe(true);
  });

  test('keeps last night’s open dose after midnight', () => {
    expect(isListedAt('00:10', buildAdministration({ dueAt: toInstant('23:30', MONDAY) }))).toBe(
      true,
    );
  });

  test('keeps last night’s dose once it is missed', () => {
    expect(isListedAt('07:00', buildAdministration({ dueAt: toInstant('23:30', MONDAY) }))).toBe(
      true,
    );
  });

  test('keeps last night’s dose that was signed after midnight', () => {
    const dose = buildGivenAdministration({
      dueAt: toInstant('23:30', MONDAY),
      actedAt: toInstant('00:10'),
    });

    expect(isListedAt('00:15', dose)).toBe(true);
  });

  test('omits a dose that was signed yesterday', () => {
    const dose = buildGivenAdministration({ dueAt: toInstant('23:30', MONDAY) });

    expect(isListedAt('00:10', dose)).toBe(false);
  });

  test('omits a dose that was missed more than 24 hours ago', () => {
    expect(isListedAt('12:05', buildAdministration({ dueAt: toInstant('08:00', MONDAY) }))).toBe(
      false,
    );
  });

  test.each([
    ['22:29', false],
    ['22:30', true],
  ])('at %s, tomorrow’s 00:30 dose is listed: %s', (time, expected) => {
    const dose = buildAdministration({ dueAt: toInstant('00:30', WEDNESDAY) });

    expect(isListedAt(time, dose)).toBe(expected);
  });

  test('omits an as-needed dose', () => {
    expect(isListedAt('12:05', buildGivenAdministration({ isAsNeeded: true }))).toBe(false);
  });
});

describe('countDoses', () => {
  test.each([
    ['11:05', 1],
    ['11:04', 0],
    ['14:05', 1],
    ['14:06', 0],
  ])('at 12:05, an open dose of %s counts as %i due soon', (time, expected) => {
    expect(countDoses([buildAdministration({ dueAt: toInstant(time) })], NOW).dueSoon).toBe(
      expected,
    );
  });

  test('counts an overdue dose as missed before the server says so', () => {
    expect(countDoses([buildAdministration({ dueAt: toInstant('08:00') })], NOW).missed).toBe(1);
  });

  test('counts given and not given doses as signed', () => {
    const doses = [buildGivenAdministration(), buildAdministration({ status: 'not_given' })];

    expect(countDoses(doses, NOW)).toMatchObject({ signed: 2, left: 0, total: 2 });
  });

  test('counts neither a cancelled dose nor an advised 0 mg', () => {
    const doses = [
      buildAdministration({ status: 'cancelled' }),
      buildAdministration({ dose: 0, missedAfter: null }),
    ];

    expect(countDoses(doses, NOW).total).toBe(0);
  });
});

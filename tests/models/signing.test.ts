import { getCurrentStatus } from '@/models/administration-status';
import { findApproval, getCheckStatus } from '@/models/double-check';
import { findLastGiven } from '@/models/last-given';
import { canSignOnRow, getPostponeRange, isSignable } from '@/models/signing';

import {
  NOW,
  TIME_ZONE,
  buildAdministration,
  buildAnnouncement,
  buildApprovedCheck,
  buildDoubleCheck,
  buildGivenAdministration,
  buildReport,
  buildSnapshot,
  toEpoch,
  toInstant,
} from '../support/builders';

describe('status', () => {
  test.each([
    ['09:00:00', 'due'],
    ['09:00:01', 'missed'],
  ])('an 08:00 dose read at %s is %s', (time, expected) => {
    const administration = buildAdministration({ dueAt: toInstant('08:00') });

    expect(getCurrentStatus(administration, toEpoch(time))).toBe(expected);
  });

  test('a given dose never becomes missed', () => {
    expect(getCurrentStatus(buildGivenAdministration(), toEpoch('18:00'))).toBe('given');
  });

  test("tomorrow's dose can't be signed", () => {
    const administration = buildAdministration({ dueAt: toInstant('08:00', '2027-01-13') });

    expect(isSignable(administration, NOW)).toBe(false);
  });
});

describe('signing on the row', () => {
  const clock = { now: NOW, timeZone: TIME_ZONE };

  test('is offered for a normal dose that is due now', () => {
    expect(canSignOnRow(buildSnapshot(), buildAdministration(), clock)).toBe(true);
  });

  test.each([
    ['is high-risk', { highRisk: true }],
    ['has instructions', { instructions: 'With food.' }],
    ['comes from advice', { doseSource: 'advice' }],
    ['has changed', { isChanged: true }],
    ['is outdated', { isOutdated: true }],
    ['was scheduled before linking', { isScheduledBeforeLink: true }],
    ['has a report', { reports: [buildReport()] }],
    ['is early', { dueAt: toInstant('13:06') }],
    ['is missed', { dueAt: toInstant('11:04') }],
  ] as const)('is not offered for a dose that %s', (_, overrides) => {
    expect(canSignOnRow(buildSnapshot(), buildAdministration(overrides), clock)).toBe(false);
  });

  test('is not offered while an important announcement is unread', () => {
    const announcements = [buildAnnouncement({ priority: 'important' })];

    expect(canSignOnRow(buildSnapshot({ announcements }), buildAdministration(), clock)).toBe(
      false,
    );
  });

  test('is not offered after a refused pharmacy message', () => {
    const feedRefusals = [
      {
        id: 'refusal-1',
        pharmacyName: 'Canal',
        pharmacyPhone: null,
        receivedAt: toInstant('09:00'),
      },
    ];

    expect(canSignOnRow(buildSnapshot({ feedRefusals }), buildAdministration(), clock)).toBe(false);
  });

  test('is not offered soon after a late previous dose', () => {
    const lateDose = buildGivenAdministration({ id: 'late', actedAt: toInstant('11:19') });
    const patient = buildSnapshot({ administrations: [lateDose] });

    expect(canSignOnRow(patient, buildAdministration(), clock)).toBe(false);
  });
});

describe('postponing', () => {
  test('must end in the future', () => {
    expect(getPostponeRange([buildAdministration()], NOW)).toEqual({ min: 6, max: 60 });
  });

  test('of several doses stops at the earliest limit', () => {
    const limitedDose = buildAdministration({ postponeUntil: toInstant('12:29') });

    expect(getPostponeRange([buildAdministration(), limitedDose], NOW)?.max).toBe(29);
  });

  test('is not possible a second time', () => {
    expect(getPostponeRange([buildAdministration({ status: 'postponed' })], NOW)).toBeNull();
  });
});

describe('last given', () => {
  test('counts a report', () => {
    const administration = buildAdministration({ reports: [buildReport()] });
    const patient = buildSnapshot({ administrations: [administration] });

    expect(findLastGiven(patient, administration)?.userName).toBe('Noor Haddad');
  });

  test('counts the same drug under another order', () => {
    const otherDose = buildGivenAdministration({ orderId: 'order-2', drug: 'METFORMIN' });
    const patient = buildSnapshot({ administrations: [otherDose] });

    expect(findLastGiven(patient, buildAdministration())?.orderId).toBe('order-2');
  });
});

describe('double check', () => {
  const approvedDose = buildAdministration({ doubleChecks: [buildApprovedCheck()] });

  test('a pending check expires at 30:00', () => {
    expect(getCheckStatus(buildDoubleCheck(), toEpoch('12:33'))).toBe('expired');
  });

  test('an approval serves its requester', () => {
    expect(findApproval(approvedDose, 'user-sam', NOW)?.id).toBe('check-1');
  });

  test('an approval does not serve a colleague', () => {
    expect(findApproval(approvedDose, 'user-eva', NOW)).toBeUndefined();
  });

  test('an approval lapses at its deadline', () => {
    expect(findApproval(approvedDose, 'user-sam', toEpoch('13:04:01'))).toBeUndefined();
  });

  test('an approval serves once', () => {
    const signedDose = { ...approvedDose, doubleCheckId: 'check-1' };

    expect(findApproval(signedDose, 'user-sam', NOW)).toBeUndefined();
  });
});

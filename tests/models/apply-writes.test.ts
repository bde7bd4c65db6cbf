import { applyPendingWrites } from '@/models/apply-writes';

import {
  INSULIN,
  buildAdministration,
  buildAdvice,
  buildAnnouncement,
  buildApprovedCheck,
  buildGivenAdministration,
  buildMeasurement,
  buildProfile,
  buildReport,
  buildSnapshot,
  toInstant,
} from '../support/builders';

function applyDrafts(snapshot, drafts, { isSent = false } = {}) {
  const writes = drafts.map((draft) => ({
    draft: { patientId: snapshot.id, ...draft },
    queuedAt: toInstant('12:05'),
    isSent,
  }));
  return applyPendingWrites(snapshot, writes, buildProfile());
}

function buildAction(overrides = {}) {
  const body = { id: 'event-1', version: 1, action: 'given', actedAt: toInstant('12:05') };
  return { kind: 'act', administrationId: 'administration-1', body: { ...body, ...overrides } };
}

const INR_DRAFT = {
  kind: 'recordInr',
  body: { id: 'measurement-1', value: 2.7, measuredAt: toInstant('12:00'), source: 'manual' },
};

test('a queued "Given" shows as given and unsent', () => {
  const patient = applyDrafts(buildSnapshot(), [buildAction()]);

  expect(patient.administrations[0]).toMatchObject({
    status: 'given',
    actedByName: 'Sam de Wit',
    isUnsent: true,
  });
});

test('a queued "Given" uses up its approval', () => {
  const dose = buildAdministration({ ...INSULIN, doubleChecks: [buildApprovedCheck()] });

  const patient = applyDrafts(buildSnapshot({ administrations: [dose] }), [buildAction()]);

  expect(patient.administrations[0].doubleCheckId).toBe('check-1');
});

test('a queued "Given" shows the mg that were named by phone', () => {
  const dose = buildAdministration({ doseSource: 'advice', dose: null });

  const patient = applyDrafts(buildSnapshot({ administrations: [dose] }), [
    buildAction({ dose: 1.5 }),
  ]);

  expect(patient.administrations[0].dose).toBe(1.5);
});

test('a sent "Given" stays applied without the unsent mark', () => {
  const patient = applyDrafts(buildSnapshot(), [buildAction()], { isSent: true });

  expect(patient.administrations[0]).toMatchObject({ status: 'given', isUnsent: false });
});

test('postponing moves the due time and its deadline', () => {
  const patient = applyDrafts(buildSnapshot(), [
    buildAction({ action: 'postpone', postponeMinutes: 30 }),
  ]);

  expect(patient.administrations[0]).toMatchObject({
    dueAt: toInstant('12:30'),
    missedAfter: toInstant('13:30'),
  });
});

test('a postponed dose cannot be postponed again', () => {
  const patient = applyDrafts(buildSnapshot(), [
    buildAction({ action: 'postpone', postponeMinutes: 30 }),
  ]);

  expect(patient.administrations[0].postponeUntil).toBeNull();
});

test('"Given" follows a queued "Postpone"', () => {
  const patient = applyDrafts(buildSnapshot(), [
    buildAction({ action: 'postpone', postponeMinutes: 30 }),
    buildAction({ id: 'event-2', version: 2 }),
  ]);

  expect(patient.administrations[0]).toMatchObject({ status: 'given', version: 3 });
});

test('a write that the snapshot already contains is not applied again', () => {
  const givenDose = buildGivenAdministration({ actedAt: toInstant('12:05') });

  const patient = applyDrafts(buildSnapshot({ administrations: [givenDose] }), [buildAction()]);

  expect(patient.administrations[0]).toMatchObject({ version: 2, reports: [] });
});

test('a queued "Given" on a dose that has changed shows as a report', () => {
  const changedDose = buildAdministration({ version: 2, dose: 2 });

  const patient = applyDrafts(buildSnapshot({ administrations: [changedDose] }), [buildAction()]);

  expect(patient.administrations[0]).toMatchObject({ status: 'due', reports: [{ id: 'event-1' }] });
});

test('a report of a dose given without a check leaves the status', () => {
  const snapshot = buildSnapshot({ administrations: [buildAdministration(INSULIN)] });

  const patient = applyDrafts(snapshot, [buildAction({ action: 'report_given' })]);

  expect(patient.administrations[0]).toMatchObject({
    status: 'due',
    reports: [{ kind: 'without_check' }],
  });
});

test('a report that the snapshot contains is not listed twice', () => {
  const dose = buildAdministration({ reports: [buildReport({ id: 'event-1' })] });

  const patient = applyDrafts(buildSnapshot({ administrations: [dose] }), [
    buildAction({ action: 'report_given' }),
  ]);

  expect(patient.administrations[0].reports).toHaveLength(1);
});

test('other doses keep their identity', () => {
  const otherDose = buildAdministration({ id: 'other', dueAt: toInstant('18:00') });
  const snapshot = buildSnapshot({ administrations: [buildAdministration(), otherDose] });

  const patient = applyDrafts(snapshot, [buildAction()]);

  expect(patient.administrations[1]).toBe(otherDose);
});

test('a correction to due reopens the dose', () => {
  const body = { id: 'event-2', version: 2, status: 'due', actedAt: toInstant('12:05') };

  const patient = applyDrafts(buildSnapshot({ administrations: [buildGivenAdministration()] }), [
    { kind: 'correct', administrationId: 'administration-1', body },
  ]);

  expect(patient.administrations[0]).toMatchObject({ status: 'due', actedBy: null });
});

test('a correction of an entry that has changed since is not applied', () => {
  const body = { id: 'event-2', version: 2, status: 'due', actedAt: toInstant('12:05') };
  const snapshot = buildSnapshot({ administrations: [buildGivenAdministration({ version: 3 })] });

  const patient = applyDrafts(snapshot, [
    { kind: 'correct', administrationId: 'administration-1', body },
  ]);

  expect(patient.administrations[0].status).toBe('given');
});

test('an as-needed dose that the snapshot contains is not listed twice', () => {
  const body = { id: 'administration-1', orderId: 'order-1', preparedAt: toInstant('12:05') };

  const patient = applyDrafts(buildSnapshot(), [{ kind: 'prepareAsNeeded', body }]);

  expect(patient.administrations).toHaveLength(1);
});

test('an as-needed dose appears and can be signed', () => {
  const body = { id: 'dose-1', orderId: 'order-1', dose: 2, preparedAt: toInstant('12:05') };

  const patient = applyDrafts(buildSnapshot({ administrations: [] }), [
    { kind: 'prepareAsNeeded', body },
    { ...buildAction(), administrationId: 'dose-1' },
  ]);

  expect(patient.administrations).toMatchObject([{ id: 'dose-1', dose: 2, status: 'given' }]);
});

test('an as-needed dose keeps the strength that the nurse saw', () => {
  const body = {
    id: 'dose-1',
    orderId: 'order-1',
    strength: '250 mg',
    preparedAt: toInstant('12:05'),
  };

  const patient = applyDrafts(buildSnapshot({ administrations: [] }), [
    { kind: 'prepareAsNeeded', body },
  ]);

  expect(patient.administrations[0].strength).toBe('250 mg');
});

test('a queued INR value shows as queued', () => {
  const patient = applyDrafts(buildSnapshot(), [INR_DRAFT]);

  expect(patient.anticoagulation.measurements).toMatchObject([
    { value: 2.7, sendStatus: 'queued' },
  ]);
});

test('an INR value that the snapshot contains is not listed twice', () => {
  const anticoagulation = { measurements: [buildMeasurement()], currentAdvice: null };

  const patient = applyDrafts(buildSnapshot({ anticoagulation }), [INR_DRAFT]);

  expect(patient.anticoagulation.measurements).toHaveLength(1);
});

test('reading advice keeps its first reader', () => {
  const currentAdvice = buildAdvice({ readBy: 'user-noor', readByName: 'Noor Haddad' });
  const snapshot = buildSnapshot({ anticoagulation: { measurements: [], currentAdvice } });

  const patient = applyDrafts(snapshot, [{ kind: 'readAdvice', adviceId: 'advice-1' }]);

  expect(patient.anticoagulation.currentAdvice).toMatchObject({
    readBy: 'user-noor',
    isNew: false,
  });
});

test('reading advice does not cover its replacement', () => {
  const currentAdvice = buildAdvice({ id: 'advice-2' });
  const snapshot = buildSnapshot({ anticoagulation: { measurements: [], currentAdvice } });

  const patient = applyDrafts(snapshot, [{ kind: 'readAdvice', adviceId: 'advice-1' }]);

  expect(patient.anticoagulation.currentAdvice.isNew).toBe(true);
});

test('a read mark does not cover a later edit', () => {
  const snapshot = buildSnapshot({ announcements: [buildAnnouncement({ version: 2 })] });

  const patient = applyDrafts(snapshot, [
    { kind: 'readAnnouncement', announcementId: 'announcement-1', body: { version: 1 } },
  ]);

  expect(patient.announcements[0]?.isRead).toBe(false);
});

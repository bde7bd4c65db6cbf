import type { Administration } from '@/models/api';
import { describeQueueEntry } from '@/models/queue-text';
import type { WriteDraft } from '@/models/queued-write';
import type { Refusal } from '@/models/write-queue';

import { buildAdministration, buildSnapshot, NOW, TIME_ZONE, toInstant } from '../support/builders';
import { buildActDraft } from '../support/store';

const CLOCK = { now: NOW, timeZone: TIME_ZONE };
const BY_NOOR = { actedBy: 'user-noor', actedByName: 'Noor Haddad', actedAt: toInstant('12:02') };

function buildEntry(draft: WriteDraft, refusal: Refusal | null) {
  return {
    id: 'entry-1',
    authorId: 'user-sam',
    sequenceNumber: 1,
    queuedAt: toInstant('12:04'),
    draft,
    refusal,
  };
}

function describeConflict(overrides: Partial<Administration>, draft = buildActDraft()) {
  const current = buildAdministration(overrides);
  const entry = buildEntry(draft, { code: 'version_conflict', status: 409, current });
  return describeQueueEntry(entry, buildSnapshot({ administrations: [current] }), CLOCK).refusal;
}

test.each<[Partial<Administration>, string]>([
  [
    { ...BY_NOOR, status: 'not_given' },
    'Noor Haddad recorded this dose as not given (12:02). That record stands.',
  ],
  [
    { ...BY_NOOR, status: 'given', actedBy: 'user-sam' },
    'You recorded this dose as given (12:02). That record stands.',
  ],
  [
    { ...BY_NOOR, status: 'postponed', dueAt: toInstant('12:30') },
    'Noor Haddad postponed this dose to 12:30. That stands.',
  ],
  [{ status: 'cancelled' }, 'This dose was cancelled.'],
  [{ status: 'due' }, 'This dose changed in the meantime.'],
])('a conflict with %j says "%s"', (current, expectedCause) => {
  expect(describeConflict(current)?.cause).toBe(expectedCause);
});

test('a Given that met another Given warns of a possible double dose', () => {
  expect(describeConflict({ ...BY_NOOR, status: 'given' })?.consequence).toMatch(
    /possible double dose/,
  );
});

test('a refused Not given does not claim to be kept as a report', () => {
  const draft = buildActDraft({ action: 'not_given', reason: 'refused' });

  expect(describeConflict({ status: 'cancelled' }, draft)?.consequence).toMatch(
    /^Your record was not saved/,
  );
});

test('a Given that was refused as invalid asks to record it again', () => {
  const entry = buildEntry(buildActDraft(), {
    code: 'validation_failed',
    status: 422,
    current: null,
  });

  expect(describeQueueEntry(entry, buildSnapshot(), CLOCK).refusal?.consequence).toMatch(
    /Record it again/,
  );
});

test('a record of a patient who left the team has its time and no link', () => {
  expect(describeQueueEntry(buildEntry(buildActDraft(), null), undefined, CLOCK)).toMatchObject({
    patientName: 'Patient not on this phone',
    action: 'Given · 12:04',
    route: null,
  });
});

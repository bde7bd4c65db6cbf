import type { Administration } from './api';
import type { ApiFailure } from './api-failure';
import type { PendingWrite, WriteDraft } from './queued-write';

/** Why the server refused a write. It outlives sign-out, so it holds ids and no names. */
export type Refusal = {
  code: string;
  status: number | null;
  current: Pick<Administration, 'status' | 'dueAt' | 'actedAt' | 'actedBy'> | null;
};

/** A write that is waiting to be sent, or that was refused and awaits acknowledgement. */
export type QueueEntry = {
  id: string;
  authorId: string;
  sequenceNumber: number;
  queuedAt: string;
  draft: WriteDraft;
  refusal: Refusal | null;
};

export type WriteReceipt = { patientRevision: number; eventVersion?: number };

/** An accepted write, kept until the patient's snapshot reaches `receipt.patientRevision`. */
export type SentWrite = { entry: QueueEntry; receipt: WriteReceipt };

type VersionedDraft = Extract<WriteDraft, { kind: 'act' | 'correct' }>;

/** A report is accepted whatever its version, so its success proves nothing about the dose. */
function isVersioned(draft: WriteDraft): draft is VersionedDraft {
  return draft.kind === 'correct' || (draft.kind === 'act' && draft.body.action !== 'report_given');
}

function isSameDose(draft: WriteDraft, other: VersionedDraft): draft is VersionedDraft {
  return isVersioned(draft) && draft.administrationId === other.administrationId;
}

function hasSameBaseVersion(draft: WriteDraft, other: VersionedDraft): draft is VersionedDraft {
  return isSameDose(draft, other) && draft.body.version === other.body.version;
}

function setVersion<Draft extends VersionedDraft>(draft: Draft, version: number): Draft {
  return { ...draft, body: { ...draft.body, version } };
}

/**
 * Gives a new draft the version that the user's earlier writes on the same dose build on.
 * Waiting writes share one base version, so all of them conflict if a colleague was first.
 */
export function assignBaseVersion(
  draft: WriteDraft,
  waitingEntries: QueueEntry[],
  sentWrites: SentWrite[],
): WriteDraft {
  if (!isVersioned(draft)) return draft;
  const predecessor = waitingEntries
    .map((entry) => entry.draft)
    .findLast((other) => isSameDose(other, draft));
  if (predecessor) return setVersion(draft, predecessor.body.version);

  const sentVersions = sentWrites
    .filter(({ entry }) => isSameDose(entry.draft, draft))
    .map(({ receipt }) => receipt.eventVersion ?? 0);
  return setVersion(draft, Math.max(draft.body.version, ...sentVersions));
}

/** The waiting entries that shared the sent write's base version, moved to the version it produced. */
export function rebaseSuccessors(waitingEntries: QueueEntry[], sent: SentWrite): QueueEntry[] {
  const sentDraft = sent.entry.draft;
  const { eventVersion } = sent.receipt;
  if (!isVersioned(sentDraft) || eventVersion === undefined) return [];
  return waitingEntries.flatMap((entry) =>
    entry.id !== sent.entry.id && hasSameBaseVersion(entry.draft, sentDraft)
      ? [{ ...entry, draft: setVersion(entry.draft, eventVersion) }]
      : [],
  );
}

/** The writes to show on a snapshot. Each waiting one has the version it will be sent with. */
export function toPendingWrites(
  sentWrites: SentWrite[],
  waitingEntries: QueueEntry[],
): PendingWrite[] {
  const sent = sentWrites.map(({ entry: { draft, queuedAt } }) => ({
    draft,
    queuedAt,
    isSent: true,
  }));
  const waiting = waitingEntries.map(({ draft, queuedAt }, index) => ({
    draft: predictVersion(draft, waitingEntries.slice(0, index)),
    queuedAt,
    isSent: false,
  }));
  return [...sent, ...waiting];
}

function predictVersion(draft: WriteDraft, earlierEntries: QueueEntry[]): WriteDraft {
  if (!isVersioned(draft)) return draft;
  const predecessors = earlierEntries.filter((entry) => hasSameBaseVersion(entry.draft, draft));
  return setVersion(draft, draft.body.version + predecessors.length);
}

export function createRefusal({ code, status, current }: ApiFailure): Refusal {
  if (!current) return { code, status, current: null };
  const { dueAt, actedAt, actedBy } = current;
  return { code, status, current: { status: current.status, dueAt, actedAt, actedBy } };
}

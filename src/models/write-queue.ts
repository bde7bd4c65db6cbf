/**
 * Consecutive writes on one dose form a chain. While they wait, they share one base version, so
 * all of them conflict if a colleague was first. Each success moves the rest to its new version.
 */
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

type WriteReceipt = { patientRevision: number; eventVersion?: number };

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

function isSameChain(draft: WriteDraft, other: VersionedDraft): draft is VersionedDraft {
  return isSameDose(draft, other) && draft.body.version === other.body.version;
}

function setVersion<Draft extends VersionedDraft>(draft: Draft, version: number): Draft {
  return { ...draft, body: { ...draft.body, version } };
}

/** The dose's version once the writes of `draft`'s chain among `entries` have succeeded. */
function predictVersion(draft: VersionedDraft, entries: QueueEntry[]): number {
  return draft.body.version + entries.filter((entry) => isSameChain(entry.draft, draft)).length;
}

/** Gives a new draft its chain's base version, if it builds on a write that is still waiting. */
export function assignBaseVersion(draft: WriteDraft, waitingEntries: QueueEntry[]): WriteDraft {
  if (!isVersioned(draft)) return draft;
  const predecessor = waitingEntries
    .map((entry) => entry.draft)
    .findLast((other) => isSameDose(other, draft));
  return predecessor && predictVersion(predecessor, waitingEntries) === draft.body.version
    ? setVersion(draft, predecessor.body.version)
    : draft;
}

/** The rest of the sent write's chain, moved to the version that it produced. */
export function rebaseSuccessors(waitingEntries: QueueEntry[], sent: SentWrite): QueueEntry[] {
  const sentDraft = sent.entry.draft;
  const { eventVersion } = sent.receipt;
  if (!isVersioned(sentDraft) || eventVersion === undefined) return [];
  return waitingEntries.flatMap((entry) =>
    entry.id !== sent.entry.id && isSameChain(entry.draft, sentDraft)
      ? [{ ...entry, draft: setVersion(entry.draft, eventVersion) }]
      : [],
  );
}

/** The writes to show on a snapshot, each with the version that it is expected to be sent with. */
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
    draft: isVersioned(draft)
      ? setVersion(draft, predictVersion(draft, waitingEntries.slice(0, index)))
      : draft,
    queuedAt,
    isSent: false,
  }));
  return [...sent, ...waiting];
}

export function createRefusal({ code, status, current }: ApiFailure): Refusal {
  if (!current) return { code, status, current: null };
  const { dueAt, actedAt, actedBy } = current;
  return { code, status, current: { status: current.status, dueAt, actedAt, actedBy } };
}

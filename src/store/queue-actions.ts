import type { WriteDraft } from '@/models/queued-write';
import { assignBaseVersion, type QueueEntry } from '@/models/write-queue';
import { createId } from '@/services/ids';

import { getServerTime, selectSession, selectWaitingEntries } from './selectors';
import { clockTicked } from './slices/clock';
import { entryAcknowledged, writesQueued } from './slices/queue';
import { toastShown } from './slices/toast';
import type { AppThunk, RootState } from './state';
import { synchronize } from './sync';

const STORAGE_FAILURE_TEXT =
  'Not saved: this phone could not store it. Free up space and try again.';

function createEntries(state: RootState, authorId: string, drafts: WriteDraft[]): QueueEntry[] {
  const lastSequenceNumber = state.queue.entries.at(-1)?.sequenceNumber ?? 0;
  return drafts.map((draft, index) => ({
    id: createId(),
    authorId,
    sequenceNumber: lastSequenceNumber + index + 1,
    queuedAt: new Date(getServerTime(state)).toISOString(),
    draft: assignBaseVersion(draft, selectWaitingEntries(state)),
    refusal: null,
  }));
}

/** Resolves to true once all drafts are on disk. Otherwise it queues none and tells the user. */
export function enqueueWrites(drafts: WriteDraft[]): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { queueStorage, withStorageLock }) => {
    const session = selectSession(getState());
    if (!session) {
      dispatch(toastShown({ message: 'Not saved: sign in and record it again.', tone: 'error' }));
      return false;
    }

    return withStorageLock(async () => {
      const entries = createEntries(getState(), session.profile.id, drafts);
      try {
        for (const entry of entries) await queueStorage.save(entry);
      } catch {
        await Promise.allSettled(entries.map((entry) => queueStorage.remove(entry)));
        dispatch(toastShown({ message: STORAGE_FAILURE_TEXT, tone: 'error' }));
        return false;
      }
      dispatch(clockTicked(Date.now()));
      dispatch(writesQueued(entries));
      void dispatch(synchronize());
      return true;
    });
  };
}

/** Deletes a refused or unreadable entry that the user has seen. */
export function acknowledgeEntry(entryId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { queueStorage, withStorageLock }) => {
    const session = selectSession(getState());
    if (!session) return;
    await withStorageLock(async () => {
      dispatch(entryAcknowledged(entryId));
      // If this fails, the entry shows again after a restart.
      await queueStorage
        .remove({ authorId: session.profile.id, id: entryId })
        .catch(() => undefined);
    });
  };
}

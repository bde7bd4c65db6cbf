import { z } from 'zod';

import { isRefusal, toApiFailure, type ApiFailure } from '@/models/api-failure';
import {
  createRefusal,
  rebaseSuccessors,
  type QueueEntry,
  type SentWrite,
} from '@/models/write-queue';
import { buildWriteRequest } from '@/services/write-requests';

import { sendRequest } from './request';
import {
  isCurrentSession,
  selectSession,
  selectSessionData,
  selectWaitingEntries,
} from './selectors';
import { writeRefused, writeSent } from './slices/queue';
import { toastShown } from './slices/toast';
import type { AppThunk } from './state';

// Parsing drops the rest of the response, which holds names.
const receiptSchema = z.object({
  patientRevision: z.number(),
  eventVersion: z.number().optional(),
});

function settleSentWrite(sent: SentWrite): AppThunk<Promise<void>> {
  return (dispatch, getState, { queueStorage, sessionStorage, withStorageLock }) =>
    withStorageLock(async () => {
      const successors = rebaseSuccessors(selectWaitingEntries(getState()), sent);
      dispatch(writeSent({ sent, successors }));
      try {
        for (const successor of successors) await queueStorage.save(successor);
        const data = selectSessionData(getState());
        if (data) await sessionStorage.save(data);
        // Removal comes last: an entry that a crash leaves behind is replayed, which is idempotent.
        await queueStorage.remove(sent.entry);
      } catch {
        // The entry stays on disk, as after a crash.
      }
    });
}

function settleRefusedWrite(entry: QueueEntry, failure: ApiFailure): AppThunk<Promise<void>> {
  return (dispatch, getState, { queueStorage, withStorageLock }) =>
    withStorageLock(async () => {
      const refusedEntry = { ...entry, refusal: createRefusal(failure) };
      dispatch(writeRefused({ entry: refusedEntry, current: failure.current }));
      if (selectSession(getState())) {
        dispatch(toastShown({ message: 'A record was not accepted.', tone: 'error' }));
      }
      // If this fails, the entry is replayed after a restart and refused again.
      await queueStorage.save(refusedEntry).catch(() => undefined);
    });
}

/** Sends the waiting writes in order. Resolves to the failure that paused the queue, or null. */
export function replayQueue(): AppThunk<Promise<ApiFailure | null>> {
  return async (dispatch, getState) => {
    for (;;) {
      const session = selectSession(getState());
      const [entry] = selectWaitingEntries(getState());
      if (!session || !entry) return null;

      try {
        const body = await dispatch(sendRequest(buildWriteRequest(entry.draft)));
        if (!isCurrentSession(getState(), session.id)) return null;
        await dispatch(settleSentWrite({ entry, receipt: receiptSchema.parse(body) }));
      } catch (error) {
        const failure = toApiFailure(error);
        if (!isRefusal(failure) || !isCurrentSession(getState(), session.id)) return failure;
        await dispatch(settleRefusedWrite(entry, failure));
      }
    }
  };
}

import type { SignOutReason } from '@/models/sign-out-reason';

import { selectSessionData } from './selectors';
import { sessionWiped } from './slices/lifecycle';
import { sessionLocked, storedRecordsCounted } from './slices/session';
import type { AppThunk } from './state';

/** Saves the token and the cache. After a storage failure, the next save writes what is missing. */
export function saveSession(): AppThunk<Promise<void>> {
  return (_dispatch, getState, { sessionStorage, withStorageLock }) =>
    withStorageLock(async () => {
      const data = selectSessionData(getState());
      if (data) await sessionStorage.save(data).catch(() => undefined);
    });
}

/** Locks the app at once, then wipes everything but the queue from memory and storage. */
export function endSession(reason: SignOutReason | null): AppThunk<Promise<void>> {
  return (dispatch, _getState, { services, sessionStorage, queueStorage, withStorageLock }) => {
    dispatch(sessionLocked(reason));
    return withStorageLock(async () => {
      dispatch(sessionWiped());
      // A step that fails must not stop the others. The next start or sign-in wipes again.
      await Promise.allSettled([
        sessionStorage.wipe(),
        Promise.resolve().then(() => services.fileCache.clear()),
        queueStorage.countUnsentEntries().then((count) => dispatch(storedRecordsCounted(count))),
      ]);
    });
  };
}

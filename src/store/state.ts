import type { StateFromReducersMapObject, ThunkAction, UnknownAction } from '@reduxjs/toolkit';

import type { RunCoalesced, RunExclusive } from '@/services/concurrency';
import type { PatientChange } from '@/services/live-connection';
import type { Services } from '@/services/services';

import type { QueueStorage } from './persistence/queue-storage';
import type { SessionStorage } from './persistence/session-storage';
import { clockSlice } from './slices/clock';
import { connectionSlice } from './slices/connection';
import { patientsSlice } from './slices/patients';
import { queueSlice } from './slices/queue';
import { sessionSlice } from './slices/session';
import { toastSlice } from './slices/toast';

export const sliceReducers = {
  clock: clockSlice.reducer,
  connection: connectionSlice.reducer,
  patients: patientsSlice.reducer,
  queue: queueSlice.reducer,
  session: sessionSlice.reducer,
  toast: toastSlice.reducer,
};

export type RootState = StateFromReducersMapObject<typeof sliceReducers>;

export type SyncScope = 'full' | PatientChange;

export type ThunkContext = {
  services: Services;
  sessionStorage: SessionStorage;
  queueStorage: QueueStorage;
  /**
   * Serializes every storage task. Sessions start and are wiped under this lock too, so a task
   * sees the state of the session in which it was scheduled.
   */
  withStorageLock: RunExclusive;
  coalesceSync: RunCoalesced<SyncScope>;
};

export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkContext, UnknownAction>;

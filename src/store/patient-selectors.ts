import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { applyPendingWrites } from '@/models/apply-writes';
import type { Profile } from '@/models/api';
import type { PatientView } from '@/models/patient-view';
import type { PendingWrite } from '@/models/queued-write';
import { toPendingWrites, type QueueEntry, type SentWrite } from '@/models/write-queue';

import { selectProfile, selectTeam, selectWaitingEntries } from './selectors';
import type { CachedPatient } from './slices/lifecycle';
import type { RootState } from './state';

const nameCollator = new Intl.Collator('en');

// Both are memoized on each argument's identity, so a view changes only when its own patient does.
const applyMemoizedWrites = weakMapMemoize(applyPendingWrites);
const listMemoizedWrites = weakMapMemoize((sentWrites: SentWrite[], ...entries: QueueEntry[]) =>
  toPendingWrites(sentWrites, entries),
);

function listPendingWrites({ snapshot, sentWrites }: CachedPatient, entries: QueueEntry[]) {
  const ownEntries = entries.filter(({ draft }) => draft.patientId === snapshot.id);
  return listMemoizedWrites(sentWrites, ...ownEntries);
}

function getPatientView(cached: CachedPatient, user: Profile, entries: QueueEntry[]): PatientView {
  return applyMemoizedWrites(cached.snapshot, listPendingWrites(cached, entries), user);
}

function selectCachedPatient(state: RootState, patientId: string): CachedPatient | undefined {
  // patientId comes from a link and could name a property of Object.prototype.
  return Object.hasOwn(state.patients, patientId) ? state.patients[patientId] : undefined;
}

export function selectPatient(state: RootState, patientId: string): PatientView | undefined {
  const cached = selectCachedPatient(state, patientId);
  return cached && getPatientView(cached, selectProfile(state), selectWaitingEntries(state));
}

export function selectPendingWrites(
  state: RootState,
  patientId: string,
): PendingWrite[] | undefined {
  const cached = selectCachedPatient(state, patientId);
  return cached && listPendingWrites(cached, selectWaitingEntries(state));
}

export const selectAllPatients = createSelector(
  [(state: RootState) => state.patients, selectProfile, selectWaitingEntries],
  (patientsById, user, entries) =>
    Object.values(patientsById)
      .map((cached) => getPatientView(cached, user, entries))
      .sort((first, second) => nameCollator.compare(first.name, second.name)),
);

export const selectTeamPatients = createSelector(
  [selectAllPatients, selectTeam],
  (patients, team) => patients.filter(({ teamId }) => teamId === team?.id),
);

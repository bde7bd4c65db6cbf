import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { applyPendingWrites } from '@/models/apply-writes';
import type { Profile } from '@/models/api';
import type { PatientView } from '@/models/patient-view';
import { toPendingWrites, type QueueEntry } from '@/models/write-queue';

import { selectProfile, selectTeam, selectWaitingEntries } from './selectors';
import type { CachedPatient } from './slices/lifecycle';
import type { RootState } from './state';

const nameCollator = new Intl.Collator('en');

// Memoized on each argument's identity, so a view changes only when its own patient does.
const buildPatientView = weakMapMemoize(
  ({ snapshot, sentWrites }: CachedPatient, user: Profile, ...waitingEntries: QueueEntry[]) =>
    applyPendingWrites(snapshot, toPendingWrites(sentWrites, waitingEntries), user),
);

function getPatientView(cached: CachedPatient, user: Profile, entries: QueueEntry[]): PatientView {
  const ownEntries = entries.filter(({ draft }) => draft.patientId === cached.snapshot.id);
  return buildPatientView(cached, user, ...ownEntries);
}

export function selectPatient(state: RootState, patientId: string): PatientView | undefined {
  // patientId comes from a link and could name a property of Object.prototype.
  const cached = Object.hasOwn(state.patients, patientId) ? state.patients[patientId] : undefined;
  return cached && getPatientView(cached, selectProfile(state), selectWaitingEntries(state));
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

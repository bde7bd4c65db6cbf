import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PatientSnapshot } from '@/models/api';

import { sessionStarted, sessionWiped, type CachedPatient } from './lifecycle';
import { writeRefused, writeSent } from './queue';

const initialState: Record<string, CachedPatient> = {};

export const patientsSlice = createSlice({
  name: 'patients',
  initialState,
  reducers: {
    snapshotsReceived(state, { payload }: PayloadAction<PatientSnapshot[]>) {
      for (const snapshot of payload) {
        const cached = state[snapshot.id];
        if (cached && cached.snapshot.revision > snapshot.revision) continue;
        const sentWrites = (cached?.sentWrites ?? []).filter(
          ({ receipt }) => receipt.patientRevision > snapshot.revision,
        );
        state[snapshot.id] = { snapshot, sentWrites };
      }
    },
    patientsEvicted(state, { payload }: PayloadAction<string[]>) {
      for (const patientId of payload) delete state[patientId];
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(writeSent, (state, { payload: { sent } }) => {
        const cached = state[sent.entry.draft.patientId];
        if (!cached || cached.snapshot.revision >= sent.receipt.patientRevision) return;
        if (!cached.sentWrites.some(({ entry }) => entry.id === sent.entry.id)) {
          cached.sentWrites.push(sent);
        }
      })
      // Without this, a dose that a colleague gave would show as due until the next download.
      .addCase(writeRefused, (state, { payload: { entry, current } }) => {
        const snapshot = state[entry.draft.patientId]?.snapshot;
        if (!snapshot || !current) return;
        snapshot.administrations = snapshot.administrations.map((cached) =>
          cached.id === current.id && cached.version <= current.version ? current : cached,
        );
      })
      .addCase(sessionStarted, (_state, { payload }) => payload.patientsById)
      .addCase(sessionWiped, () => initialState),
});

export const { patientsEvicted, snapshotsReceived } = patientsSlice.actions;

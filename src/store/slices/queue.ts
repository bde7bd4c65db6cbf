import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Administration } from '@/models/api';
import type { QueueEntry, SentWrite } from '@/models/write-queue';

import { sessionStarted, sessionWiped, type StoredQueue } from './lifecycle';

const initialState: StoredQueue = { entries: [], unreadableEntryIds: [] };

function replaceEntries(entries: QueueEntry[], replacements: QueueEntry[]): QueueEntry[] {
  return entries.map((entry) => replacements.find(({ id }) => id === entry.id) ?? entry);
}

/** The signed-in user's unsent and refused writes, in the order in which they were made. */
export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    writesQueued(state, { payload }: PayloadAction<QueueEntry[]>) {
      state.entries.push(...payload);
    },
    writeSent(state, { payload }: PayloadAction<{ sent: SentWrite; successors: QueueEntry[] }>) {
      const remainingEntries = state.entries.filter(({ id }) => id !== payload.sent.entry.id);
      state.entries = replaceEntries(remainingEntries, payload.successors);
    },
    writeRefused(
      state,
      { payload }: PayloadAction<{ entry: QueueEntry; current?: Administration }>,
    ) {
      state.entries = replaceEntries(state.entries, [payload.entry]);
    },
    entryAcknowledged(state, { payload }: PayloadAction<string>) {
      state.entries = state.entries.filter(({ id }) => id !== payload);
      state.unreadableEntryIds = state.unreadableEntryIds.filter((id) => id !== payload);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionStarted, (_state, { payload }) => payload.queue)
      .addCase(sessionWiped, () => initialState),
});

export const { entryAcknowledged, writeRefused, writeSent, writesQueued } = queueSlice.actions;

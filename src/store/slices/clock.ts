import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { sessionStarted } from './lifecycle';

type ClockState = {
  /** Server time minus phone time. */
  offsetMs: number;
  /** The phone's time at the last tick. Screens render from it, so that they share one timer. */
  tickedAt: number;
};

type ServerTimeSample = { serverTime: number; sentAt: number; receivedAt: number };

export const clockSlice = createSlice({
  name: 'clock',
  initialState: (): ClockState => ({ offsetMs: 0, tickedAt: Date.now() }),
  reducers: {
    clockTicked(state, { payload }: PayloadAction<number>) {
      state.tickedAt = payload;
    },
    clockSetBack(state, { payload }: PayloadAction<number>) {
      state.offsetMs += payload;
    },
    // The server read its clock between sentAt and receivedAt, which bounds the offset. Clamping
    // to those bounds keeps a good estimate when a response is slow or the app was suspended.
    serverTimeReceived(state, { payload }: PayloadAction<ServerTimeSample>) {
      const { serverTime, sentAt, receivedAt } = payload;
      const offsetMs = Math.max(
        serverTime - receivedAt,
        Math.min(state.offsetMs, serverTime - sentAt),
      );
      return offsetMs === state.offsetMs ? state : { offsetMs, tickedAt: receivedAt };
    },
  },
  extraReducers: (builder) =>
    builder.addCase(sessionStarted, (state, { payload }) => {
      state.offsetMs = payload.clockOffsetMs;
    }),
});

export const { clockSetBack, clockTicked, serverTimeReceived } = clockSlice.actions;

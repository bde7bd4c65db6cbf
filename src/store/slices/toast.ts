import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { sessionLocked } from './session';

export type ToastMessage = { message: string; tone: 'success' | 'error' };

export const toastSlice = createSlice({
  name: 'toast',
  initialState: null as ToastMessage | null,
  reducers: {
    toastShown: (_state, { payload }: PayloadAction<ToastMessage>) => payload,
    toastDismissed: () => null,
  },
  extraReducers: (builder) => builder.addCase(sessionLocked, () => null),
});

export const { toastDismissed, toastShown } = toastSlice.actions;

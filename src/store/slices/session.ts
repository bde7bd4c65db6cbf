import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Profile } from '@/models/api';
import type { IdleTimer } from '@/models/idle-timer';
import type { SignOutReason } from '@/models/sign-out-reason';

import { sessionStarted, sessionWiped, type Session } from './lifecycle';

type SessionState = {
  status: 'restoring' | 'signedOut' | 'signedIn';
  token: string | null;
  current: Session | null;
  signOutReason: SignOutReason | null;
  /** The unsent records of all authors that were on this phone when the last session ended. */
  storedRecordCount: number;
  /** The route of a link or notification, opened once a user is signed in. */
  requestedRoute: string | null;
};

const initialState: SessionState = {
  status: 'restoring',
  token: null,
  current: null,
  signOutReason: null,
  storedRecordCount: 0,
  requestedRoute: null,
};

function updateSession(state: SessionState, changes: Partial<Session>): void {
  if (state.current) Object.assign(state.current, changes);
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionLocked(state, { payload }: PayloadAction<SignOutReason | null>) {
      state.status = 'signedOut';
      state.token = null;
      state.signOutReason = payload;
    },
    storedRecordsCounted(state, { payload }: PayloadAction<number>) {
      state.storedRecordCount = payload;
    },
    idleTimerAdvanced(state, { payload }: PayloadAction<IdleTimer>) {
      updateSession(state, { idleTimer: payload });
    },
    inputRecorded(state, { payload }: PayloadAction<IdleTimer>) {
      updateSession(state, { idleTimer: payload, hasInputSinceRenewal: true });
    },
    renewalStarted(state, { payload }: PayloadAction<number>) {
      updateSession(state, { renewalAttemptedAt: payload, hasInputSinceRenewal: false });
    },
    renewalFailed(state) {
      updateSession(state, { hasInputSinceRenewal: true });
    },
    tokenRenewed(state, { payload }: PayloadAction<string>) {
      if (state.status === 'signedIn') state.token = payload;
    },
    profileReceived(state, { payload }: PayloadAction<Profile>) {
      const profile = state.current?.profile;
      // Every screen depends on the profile, so an unchanged one keeps its identity.
      if (profile?.id === payload.id && JSON.stringify(profile) !== JSON.stringify(payload)) {
        updateSession(state, { profile: payload });
      }
    },
    teamSelected(state, { payload }: PayloadAction<string>) {
      updateSession(state, { selectedTeamId: payload });
    },
    dutyOfferDismissed(state) {
      updateSession(state, { isDutyOfferDismissed: true });
    },
    routeRequested(state, { payload }: PayloadAction<string | null>) {
      state.requestedRoute = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionStarted, (state, { payload }) => ({
        ...initialState,
        status: 'signedIn',
        token: payload.token,
        current: payload.session,
        requestedRoute: state.requestedRoute,
      }))
      .addCase(sessionWiped, (state) => {
        state.current = null;
      }),
});

export const {
  dutyOfferDismissed,
  idleTimerAdvanced,
  inputRecorded,
  profileReceived,
  renewalFailed,
  renewalStarted,
  routeRequested,
  sessionLocked,
  storedRecordsCounted,
  teamSelected,
  tokenRenewed,
} = sessionSlice.actions;

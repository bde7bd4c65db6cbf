import { createSelector } from '@reduxjs/toolkit';

import type { Profile, Team } from '@/models/api';
import { toMilliseconds } from '@/models/time';

import type { Session, SessionData } from './slices/lifecycle';
import type { RootState } from './state';

/** Null from the moment that the session is locked. */
export function selectSession({ session }: RootState): Session | null {
  return session.status === 'signedIn' ? session.current : null;
}

/** False once the session with `sessionId` has ended, also if another has started since. */
export function isCurrentSession(state: RootState, sessionId: string): boolean {
  return selectSession(state)?.id === sessionId;
}

export function selectProfile({ session }: RootState): Profile {
  if (!session.current) throw new Error('selectProfile requires a signed-in user');
  return session.current.profile;
}

export function selectTeam(state: RootState): Team | undefined {
  const { teams } = selectProfile(state);
  return teams.find(({ id }) => id === state.session.current?.selectedTeamId) ?? teams[0];
}

export function selectSessionData(state: RootState): SessionData | null {
  const { token, current } = state.session;
  if (!token || !current) return null;
  return {
    token,
    session: current,
    clockOffsetMs: state.clock.offsetMs,
    lastSyncedAt: state.connection.lastSyncedAt,
    patientsById: state.patients,
  };
}

export const selectWaitingEntries = createSelector(
  (state: RootState) => state.queue.entries,
  (entries) => entries.filter(({ refusal }) => refusal === null),
);

export const selectRefusedEntries = createSelector(
  (state: RootState) => state.queue.entries,
  (entries) => entries.filter(({ refusal }) => refusal !== null),
);

/** The server's time at the last clock tick. */
export function selectRenderTime({ clock }: RootState): number {
  return clock.tickedAt + clock.offsetMs;
}

/** The profile's own `onDuty` is as old as the profile. */
export function selectIsOnDuty(state: RootState): boolean {
  const { onDuty, onDutyUntil } = selectProfile(state);
  return onDuty && (onDutyUntil === null || selectRenderTime(state) < toMilliseconds(onDutyUntil));
}

/** The server's current time in epoch milliseconds. It reads the clock, so it is not a selector. */
export function getServerTime(state: RootState): number {
  return Date.now() + state.clock.offsetMs;
}

import type { Profile, Schemas } from '@/models/api';
import { startIdleTimer } from '@/models/idle-timer';
import { createId } from '@/services/ids';
import { readPhoneClock } from '@/services/phone-clock';

import { resumeSession } from './idle-timeout';
import { sendRequest } from './request';
import { endSession, saveSession } from './session-persistence';
import { sessionStarted, type Session } from './slices/lifecycle';
import type { AppThunk } from './state';

function createSession(profile: Profile): Session {
  return {
    id: createId(),
    profile,
    selectedTeamId: null,
    isDutyOfferDismissed: profile.onDuty,
    idleTimer: startIdleTimer(readPhoneClock()),
    hasInputSinceRenewal: false,
    renewalAttemptedAt: Date.now(),
  };
}

/** Signs in through the identity provider. Rejects on failure; resolves if the user cancels. */
export function signIn(): AppThunk<Promise<void>> {
  return async (
    dispatch,
    getState,
    { services, sessionStorage, queueStorage, withStorageLock },
  ) => {
    const configuration = await dispatch(
      sendRequest<Schemas['SignInConfiguration']>({ url: '/auth/configuration' }),
    );
    const identity = await services.identityProvider.authenticate(configuration);
    if (!identity) return;
    const { token } = await dispatch(
      sendRequest<Schemas['SessionToken']>({
        method: 'POST',
        url: '/auth/sign-in',
        data: identity,
      }),
    );
    const profile = await dispatch(
      sendRequest<Profile>({ url: '/me', headers: { Authorization: `Bearer ${token}` } }),
    );

    await withStorageLock(async () => {
      // Whatever a failed wipe left behind must not mix with this user's data.
      await sessionStorage.wipe();
      const queue = await queueStorage.load(profile.id);
      dispatch(
        sessionStarted({
          token,
          session: createSession(profile),
          clockOffsetMs: getState().clock.offsetMs,
          lastSyncedAt: null,
          patientsById: {},
          queue,
        }),
      );
    });
    await dispatch(saveSession());
  };
}

/** Continues the stored session at a cold start, or wipes it if it has expired or is unreadable. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { sessionStorage, queueStorage, withStorageLock }) => {
    // Android can recreate the root view while the process, and so the store, lives on.
    if (getState().session.status !== 'restoring') return;

    const stored = await withStorageLock(async () => {
      const data = await sessionStorage.load();
      return data && { ...data, queue: await queueStorage.load(data.session.profile.id) };
    }).catch(() => null);
    if (!stored) return dispatch(endSession(null));

    // The monotonic clock restarted with the process, so only the wall clock spans the gap.
    const { idleMs, checkedAt } = stored.session.idleTimer;
    const idleTimer = { idleMs, checkedAt: { ...readPhoneClock(), wall: checkedAt.wall } };
    dispatch(sessionStarted({ ...stored, session: { ...stored.session, idleTimer } }));
    await dispatch(resumeSession());
  };
}

/** Locks the app without waiting for the server. Offline, the token expires on its own. */
export function signOut(): AppThunk<Promise<void>> {
  return (dispatch) => {
    dispatch(sendRequest({ method: 'POST', url: '/auth/sign-out' })).catch(() => undefined);
    return dispatch(endSession('requested'));
  };
}

import type { Schemas } from '@/models/api';
import {
  advanceIdleTimer,
  getClockSetbackMs,
  hasIdleTimerExpired,
  startIdleTimer,
} from '@/models/idle-timer';
import { readPhoneClock } from '@/services/phone-clock';

import { sendRequest } from './request';
import { isCurrentSession, selectSession } from './selectors';
import { endSession, saveSession } from './session-persistence';
import { clockSetBack, clockTicked } from './slices/clock';
import {
  idleTimerAdvanced,
  inputRecorded,
  renewalFailed,
  renewalStarted,
  tokenRenewed,
} from './slices/session';
import type { AppThunk } from './state';

const RENEWAL_INTERVAL_MS = 30_000;
const INPUT_RESOLUTION_MS = 1_000;

/**
 * Renews the token if there was input since the last renewal. Input that the interval holds back
 * is renewed by a later check, so the token outlives the idle timer.
 */
function renewTokenAfterInput(minIntervalMs: number): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const session = selectSession(getState());
    if (!session?.hasInputSinceRenewal) return;
    if (Math.abs(Date.now() - session.renewalAttemptedAt) < minIntervalMs) return;

    dispatch(renewalStarted(Date.now()));
    const response = await dispatch(
      sendRequest<Partial<Schemas['SessionToken']>>({ method: 'POST', url: '/auth/renew' }),
    ).catch(() => null);
    if (!isCurrentSession(getState(), session.id)) return;
    dispatch(response?.token ? tokenRenewed(response.token) : renewalFailed());
    await dispatch(saveSession());
  };
}

function enforceIdleTimeout(): AppThunk {
  return (dispatch, getState) => {
    const session = selectSession(getState());
    if (!session) return;
    const reading = readPhoneClock();
    const setbackMs = getClockSetbackMs(session.idleTimer.checkedAt, reading);
    if (setbackMs > 0) dispatch(clockSetBack(setbackMs));

    const idleTimer = advanceIdleTimer(session.idleTimer, reading);
    if (hasIdleTimerExpired(idleTimer)) void dispatch(endSession('idle'));
    else dispatch(idleTimerAdvanced(idleTimer));
  };
}

/** The periodic check: advances the clock and the idle timer, and renews after recent input. */
export function checkSession(minRenewalIntervalMs = RENEWAL_INTERVAL_MS): AppThunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(enforceIdleTimeout());
    dispatch(clockTicked(Date.now()));
    await Promise.all([
      dispatch(renewTokenAfterInput(minRenewalIntervalMs)),
      dispatch(saveSession()),
    ]);
  };
}

/** Timers stop in the background, so a pending renewal cannot wait for its interval. */
export function suspendSession(): AppThunk<Promise<void>> {
  return checkSession(0);
}

/** The check after time in which the app did not run. */
export function resumeSession(): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const session = selectSession(getState());
    // With the wall clock set back, nothing tells how long the phone slept.
    const isIdleTimeUnknown =
      session !== null && getClockSetbackMs(session.idleTimer.checkedAt, readPhoneClock()) > 0;
    return dispatch(isIdleTimeUnknown ? endSession('idle') : checkSession());
  };
}

/** Called for each touch and keystroke. Input after the deadline does not revive the session. */
export function recordInput(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const session = selectSession(getState());
    if (!session) return;
    const { idleMs } = advanceIdleTimer(session.idleTimer, readPhoneClock());
    if (idleMs < INPUT_RESOLUTION_MS && session.hasInputSinceRenewal) return;

    dispatch(enforceIdleTimeout());
    if (!selectSession(getState())) return;
    dispatch(inputRecorded(startIdleTimer(readPhoneClock())));
    await dispatch(renewTokenAfterInput(RENEWAL_INTERVAL_MS));
  };
}

import { useEffect } from 'react';
import { AppState, Keyboard } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { getWarningSeconds } from '@/models/idle-timer';
import { checkSession, resumeSession, suspendSession } from '@/store/idle-timeout';
import { selectSession } from '@/store/selectors';

const CHECK_INTERVAL_MS = 5_000;
const COUNTDOWN_INTERVAL_MS = 1_000;

/** Runs the session checks. Returns the seconds until sign-out during the warning, else null. */
export function useIdleTimer(): number | null {
  const dispatch = useAppDispatch();
  const warningSeconds = useAppSelector((state) => {
    const session = selectSession(state);
    return session && getWarningSeconds(session.idleTimer);
  });
  const isWarning = warningSeconds !== null;

  useEffect(() => {
    if (isWarning) Keyboard.dismiss();
    const intervalMs = isWarning ? COUNTDOWN_INTERVAL_MS : CHECK_INTERVAL_MS;
    const timer = setInterval(() => void dispatch(checkSession()), intervalMs);
    return () => clearInterval(timer);
  }, [dispatch, isWarning]);

  useEffect(() => {
    void dispatch(resumeSession());
    const subscription = AppState.addEventListener('change', (appState) => {
      void dispatch(appState === 'active' ? resumeSession() : suspendSession());
    });
    return () => subscription.remove();
  }, [dispatch]);

  return warningSeconds;
}

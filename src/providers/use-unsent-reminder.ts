import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/hooks/use-services';
import { useSessionStatus } from '@/hooks/use-session-status';
import { useAppSelector } from '@/hooks/use-store';
import { describeStoredRecords } from '@/models/connection-notice';
import { IDLE_TIMEOUT_MS } from '@/models/idle-timer';
import { selectSession, selectWaitingEntries } from '@/store/selectors';

/** Keeps the local notification about unsent records in step with the queue. */
export function useUnsentReminder(): void {
  const { notifier } = useServices();
  const status = useSessionStatus();
  const recordCount = useAppSelector((state) =>
    selectSession(state) ? selectWaitingEntries(state).length : state.session.storedRecordCount,
  );

  useEffect(() => {
    if (status === 'restoring') return;

    // Timers stop in the background, so the reminder for idle expiry is scheduled in advance.
    function updateReminder(): void {
      const isSignedIn = status === 'signedIn';
      const isNeeded = recordCount > 0 && (!isSignedIn || AppState.currentState === 'background');
      const delaySeconds = isSignedIn ? IDLE_TIMEOUT_MS / 1000 : 1;
      const update = isNeeded
        ? notifier.scheduleReminder({ ...describeStoredRecords(recordCount), delaySeconds })
        : notifier.cancelReminder();
      // The sign-in screen shows the count too, so the app works without notifications.
      update.catch(() => undefined);
    }

    updateReminder();
    if (status === 'signedOut') return;
    const subscription = AppState.addEventListener('change', updateReminder);
    return () => subscription.remove();
  }, [notifier, status, recordCount]);
}

import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/hooks/use-services';
import { useAppStore } from '@/hooks/use-store';
import { openLiveConnection } from '@/services/live-connection';
import { synchronize } from '@/store/sync';

const POLL_INTERVAL_MS = 30_000;

/** Synchronizes on mount, on a socket event, on return to the foreground, and periodically. */
export function useSyncTriggers(): void {
  const store = useAppStore();
  const { openLiveSocket } = useServices();

  useEffect(() => {
    const requestSync = () => void store.dispatch(synchronize());
    requestSync();

    const pollTimer = setInterval(requestSync, POLL_INTERVAL_MS);
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') requestSync();
    });
    const connection = openLiveConnection({
      openSocket: openLiveSocket,
      getToken: () => store.getState().session.token,
      onPatientChange: (change) => void store.dispatch(synchronize(change)),
      onUnknownChange: requestSync,
    });
    const unsubscribeFromStore = store.subscribe(connection.sendChangedToken);

    return () => {
      clearInterval(pollTimer);
      appStateSubscription.remove();
      unsubscribeFromStore();
      connection.close();
    };
  }, [store, openLiveSocket]);
}

import { router } from 'expo-router';

import { useCurrentUser } from './use-current-user';
import { useIsOnline } from './use-is-online';
import { useSelectedTeam } from './use-selected-team';
import { useSync } from './use-sync';

/** What the Patients and Round tabs share: refreshing, and why there are no patients to show. */
export function useTeamStatus() {
  const { isCoordinator } = useCurrentUser();
  const { team } = useSelectedTeam();
  const { isLoaded, hasFailed, isRefreshing, refresh } = useSync();
  const isOnline = useIsOnline();

  function getCause() {
    if (isLoaded) return 'empty';
    if (!isOnline) return 'offline';
    return hasFailed && !isRefreshing ? 'failed' : 'loading';
  }

  const onLinkPatient = isCoordinator && team ? () => router.navigate('/link-patient') : undefined;
  return {
    refresh: { isRefreshing, onRefresh: refresh },
    noPatients: { cause: getCause(), onRetry: refresh, onLinkPatient } as const,
    onLinkPatient,
  };
}

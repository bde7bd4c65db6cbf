import { useRouter } from 'expo-router';

import type { ConnectionSummary } from '@/models/connection-notice';
import { formatRecentTime } from '@/models/time';
import { selectRefusedEntries, selectWaitingEntries } from '@/store/selectors';

import { useIsOnline } from './use-is-online';
import { useAppSelector } from './use-store';
import { useSync } from './use-sync';
import { useZonedNow } from './use-zoned-now';

type ConnectionStatus = ConnectionSummary & {
  refusedCount: number;
  isRetrying: boolean;
  onRetry(): Promise<void>;
  onOpen(): void;
};

/** The props of `ConnectionBanner`. */
export function useConnectionStatus(): ConnectionStatus {
  const router = useRouter();
  const clock = useZonedNow();
  const sync = useSync();
  const lastSyncedAt = useAppSelector((state) => state.connection.lastSyncedAt);
  return {
    isOnline: useIsOnline(),
    hasSyncFailed: sync.hasFailed,
    waitingCount: useAppSelector((state) => selectWaitingEntries(state).length),
    refusedCount: useAppSelector(
      (state) => selectRefusedEntries(state).length + state.queue.unreadableEntryIds.length,
    ),
    lastUpdated: lastSyncedAt === null ? null : formatRecentTime(lastSyncedAt, clock),
    isRetrying: sync.isRefreshing,
    onRetry: sync.refresh,
    onOpen: () => router.navigate('/sync'),
  };
}

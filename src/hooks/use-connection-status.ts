import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { useRouter } from 'expo-router';

import type { ConnectionSummary } from '@/models/connection-notice';
import { formatInlineRecentTime } from '@/models/time';
import {
  selectProfile,
  selectRefusedEntries,
  selectRenderTime,
  selectWaitingEntries,
} from '@/store/selectors';
import type { RootState } from '@/store/state';

import { useIsOnline } from './use-is-online';
import { useAppSelector } from './use-store';
import { useSync } from './use-sync';

type ConnectionStatus = ConnectionSummary & {
  refusedCount: number;
  isRetrying: boolean;
  onRetry(): Promise<void>;
  onOpen(): void;
};

// Selecting the text, and not the clock, keeps a tick or a poll from rendering every screen.
const selectLastUpdated = createSelector(
  [(state: RootState) => state.connection.lastSyncedAt, selectRenderTime, selectProfile],
  (lastSyncedAt, now, { timeZone }) =>
    lastSyncedAt === null ? null : formatInlineRecentTime(lastSyncedAt, { now, timeZone }),
  { memoize: lruMemoize },
);

/** The props of `ConnectionBanner`. */
export function useConnectionStatus(): ConnectionStatus {
  const router = useRouter();
  const sync = useSync();
  return {
    isOnline: useIsOnline(),
    hasSyncFailed: sync.hasFailed,
    waitingCount: useAppSelector((state) => selectWaitingEntries(state).length),
    refusedCount: useAppSelector(
      (state) => selectRefusedEntries(state).length + state.queue.unreadableEntryIds.length,
    ),
    lastUpdated: useAppSelector(selectLastUpdated),
    isRetrying: sync.isRefreshing,
    onRetry: sync.refresh,
    onOpen: () => router.navigate('/sync'),
  };
}

import { useCallback, useState } from 'react';

import { synchronize } from '@/store/sync';

import { useAppDispatch, useAppSelector } from './use-store';

type SyncStatus = {
  /** True once every patient has been downloaded in this session. */
  isLoaded: boolean;
  hasFailed: boolean;
  /** True only during a sync that `refresh` started. */
  isRefreshing: boolean;
  refresh(): Promise<void>;
};

export function useSync(): SyncStatus {
  const dispatch = useAppDispatch();
  const isLoaded = useAppSelector((state) => state.connection.lastSyncedAt !== null);
  const hasFailed = useAppSelector((state) => state.connection.hasSyncFailed);
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refresh = useCallback(async () => {
    setIsRefreshing(true);
    await dispatch(synchronize());
    setIsRefreshing(false);
  }, [dispatch]);

  return { isLoaded, hasFailed, isRefreshing, refresh };
}

import { useCallback } from 'react';

import { getServerTime } from '@/store/selectors';

import { useAppStore } from './use-store';

/** Returns a function that reads the exact server time, for event handlers. */
export function useGetNow(): () => number {
  const store = useAppStore();
  return useCallback(() => getServerTime(store.getState()), [store]);
}

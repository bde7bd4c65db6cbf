import { selectRenderTime } from '@/store/selectors';

import { useAppSelector } from './use-store';

/** Server time for rendering, in epoch milliseconds. It advances every few seconds. */
export function useNow(): number {
  return useAppSelector(selectRenderTime);
}

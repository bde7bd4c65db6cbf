import type { RootState } from '@/store/state';

import { useAppSelector } from './use-store';

export function useSessionStatus(): RootState['session']['status'] {
  return useAppSelector((state) => state.session.status);
}

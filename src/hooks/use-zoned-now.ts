import { useMemo } from 'react';

import type { ZonedNow } from '@/models/time';

import { useCurrentUser } from './use-current-user';
import { useNow } from './use-now';

export function useZonedNow(): ZonedNow {
  const now = useNow();
  const { timeZone } = useCurrentUser();
  return useMemo(() => ({ now, timeZone }), [now, timeZone]);
}

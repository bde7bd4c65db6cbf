import type { Profile } from '@/models/api';
import { selectProfile } from '@/store/selectors';

import { useAppSelector } from './use-store';

/** The signed-in user. Only for routes under `(signed-in)`. */
export function useCurrentUser(): Profile {
  return useAppSelector(selectProfile);
}

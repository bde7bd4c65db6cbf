import type { Administration } from '@/models/api';
import { toMilliseconds } from '@/models/time';

import { useServices } from './use-services';
import { useZonedNow } from './use-zoned-now';

/** The picker, and the bounds, for the true time of a late entry, report or correction. */
export function useActedAtPicker({ signableFrom }: Administration) {
  const { DateTimePicker } = useServices();
  const clock = useZonedNow();
  return { DateTimePicker, clock, minimum: Math.min(toMilliseconds(signableFrom), clock.now) };
}

import { z } from 'zod';

import { MINUTE_MS, formatInlineDateAndTime, type ZonedNow } from './time';

/** The true time of an entry lies between `minimum` and now. */
export type ActedAtBounds = { minimum: number; clock: ZonedNow };

// `clock` is a few seconds old, and the server accepts an entry that is slightly ahead.
const TOLERANCE_MS = MINUTE_MS;

/** Null means now. The picker does not enforce the bounds: Android's time dialog has none. */
export function createActedAtSchema({ minimum, clock }: ActedAtBounds) {
  return z
    .number()
    .max(clock.now + TOLERANCE_MS, 'The time cannot be in the future.')
    .min(
      Math.floor(minimum / MINUTE_MS) * MINUTE_MS,
      `The earliest possible time is ${formatInlineDateAndTime(minimum, clock)}.`,
    )
    .nullable();
}

export const IDLE_TIMEOUT_MS = 15 * 60_000;
const IDLE_WARNING_MS = 60_000;

/** Routine network time corrections stay below this. */
const CLOCK_TOLERANCE_MS = 5_000;

/**
 * The phone's two clocks, in milliseconds. The user can set `wall`; `monotonic` stops while the
 * phone sleeps and restarts with the process. Neither measures idle time on its own.
 */
export type ClockReading = { wall: number; monotonic: number };

export type IdleTimer = { idleMs: number; checkedAt: ClockReading };

export function startIdleTimer(reading: ClockReading): IdleTimer {
  return { idleMs: 0, checkedAt: reading };
}

/** Adds the time since the last check, by whichever clock advanced further. */
export function advanceIdleTimer(
  { idleMs, checkedAt }: IdleTimer,
  reading: ClockReading,
): IdleTimer {
  const elapsedMs = Math.max(
    reading.wall - checkedAt.wall,
    reading.monotonic - checkedAt.monotonic,
  );
  return { idleMs: idleMs + Math.max(elapsedMs, 0), checkedAt: reading };
}

/** How far the wall clock was set back between two readings, or 0. */
export function getClockSetbackMs(previous: ClockReading, reading: ClockReading): number {
  const setbackMs = reading.monotonic - previous.monotonic - (reading.wall - previous.wall);
  return setbackMs > CLOCK_TOLERANCE_MS ? setbackMs : 0;
}

export function hasIdleTimerExpired({ idleMs }: IdleTimer): boolean {
  return idleMs >= IDLE_TIMEOUT_MS;
}

/** The seconds until expiry during the last minute, and null before it. */
export function getWarningSeconds({ idleMs }: IdleTimer): number | null {
  const remainingMs = IDLE_TIMEOUT_MS - idleMs;
  return remainingMs <= IDLE_WARNING_MS ? Math.ceil(remainingMs / 1000) : null;
}

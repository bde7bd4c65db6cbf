import type { ClockReading } from '@/models/idle-timer';

export function readPhoneClock(): ClockReading {
  return { wall: Date.now(), monotonic: performance.now() };
}

import { isSameMinute, type ZonedNow } from '@/models/time';
import { selectAllPatients } from '@/store/patient-selectors';
import { selectProfile, selectRenderTime } from '@/store/selectors';
import type { RootState } from '@/store/state';

import { useAppSelector } from './use-store';

function selectClockAndPatients(state: RootState) {
  const clock = { now: selectRenderTime(state), timeZone: selectProfile(state).timeZone };
  return { clock, patients: selectAllPatients(state) };
}

/**
 * `useZonedNow` for screens that derive long lists from the time. It advances when the minute
 * changes, and when a patient does, so that a new record never lies in the future.
 */
export function useListClock(): ZonedNow {
  const { clock } = useAppSelector(
    selectClockAndPatients,
    (previous, next) =>
      previous.patients === next.patients && isSameMinute(previous.clock, next.clock),
  );
  return clock;
}

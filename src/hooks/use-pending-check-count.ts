import { createSelector } from '@reduxjs/toolkit';

import { getPendingChecks } from '@/models/check-inbox';
import { selectAllPatients } from '@/store/patient-selectors';
import { selectProfile, selectRenderTime } from '@/store/selectors';

import { useAppSelector } from './use-store';

const selectPendingCheckCount = createSelector(
  [selectAllPatients, selectProfile, selectRenderTime],
  (patients, user, now) => getPendingChecks(patients, user.id, now).length,
);

export function usePendingCheckCount(): number {
  return useAppSelector(selectPendingCheckCount);
}

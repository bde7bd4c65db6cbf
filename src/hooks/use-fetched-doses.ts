import { useMemo } from 'react';

import type { Administration } from '@/models/api';
import { applyPendingWrites } from '@/models/apply-writes';
import type { AdministrationView, PatientView } from '@/models/patient-view';
import { selectPendingWrites } from '@/store/patient-selectors';

import { useCurrentUser } from './use-current-user';
import { useAppSelector } from './use-store';

/** Applies the user's pending writes to doses that were fetched apart from the snapshot. */
export function useFetchedDoses(
  patient: PatientView | undefined,
  administrations: Administration[] | undefined,
): AdministrationView[] | undefined {
  const user = useCurrentUser();
  const writes = useAppSelector((state) => patient && selectPendingWrites(state, patient.id));
  return useMemo(() => {
    if (!patient || !administrations || !writes) return undefined;
    return applyPendingWrites({ ...patient, administrations }, writes, user).administrations;
  }, [patient, administrations, writes, user]);
}

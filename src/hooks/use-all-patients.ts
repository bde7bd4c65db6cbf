import type { PatientView } from '@/models/patient-view';
import { selectAllPatients } from '@/store/patient-selectors';

import { useAppSelector } from './use-store';

/** The patients of all the user's teams, by name. */
export function useAllPatients(): PatientView[] {
  return useAppSelector(selectAllPatients);
}

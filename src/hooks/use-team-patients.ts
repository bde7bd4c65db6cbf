import type { PatientView } from '@/models/patient-view';
import { selectTeamPatients } from '@/store/patient-selectors';

import { useAppSelector } from './use-store';

/** The patients of the selected team, by name. */
export function useTeamPatients(): PatientView[] {
  return useAppSelector(selectTeamPatients);
}

import type { PatientView } from '@/models/patient-view';
import { selectPatient } from '@/store/patient-selectors';

import { useAppSelector } from './use-store';

export function usePatient(patientId: string): PatientView | undefined {
  return useAppSelector((state) => selectPatient(state, patientId));
}

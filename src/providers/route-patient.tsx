import { useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';

import { useGoBack } from '@/hooks/use-go-back';
import { usePatient } from '@/hooks/use-patient';
import { useTeamStatus } from '@/hooks/use-team-status';
import type { PatientView } from '@/models/patient-view';
import { PatientUnavailable } from '@/ui/patient/patient-unavailable';

type Props = { component: ComponentType<{ patient: PatientView }> };

/** Renders `component` for the route's patient. The key keeps one patient's draft from the next. */
export function RoutePatient({ component: Component }: Props) {
  const { patientId } = useLocalSearchParams<{ patientId: string }>();
  const patient = usePatient(patientId);
  const { noPatients } = useTeamStatus();
  const goBack = useGoBack();

  if (!patient) return <PatientUnavailable download={noPatients} onBack={goBack} />;
  return <Component key={patient.id} patient={patient} />;
}

import { findAnticoagulationService } from '@/models/anticoagulation';
import type { PatientView } from '@/models/patient-view';
import type { ButtonAction } from '@/ui/primitives/button';

/** The action that calls the anticoagulation service, if its number is known. */
export function getServiceCallAction(
  patient: PatientView,
  onCall: (phone: string) => void,
): ButtonAction | undefined {
  const service = findAnticoagulationService(patient);
  const phone = service?.phone;
  if (!phone) return undefined;
  return {
    label: 'Call the service',
    accessibilityLabel: `Call the service: ${service.name}`,
    icon: 'call',
    onPress: () => onCall(phone),
  };
}

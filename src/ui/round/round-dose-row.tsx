import { findAnticoagulationService } from '@/models/anticoagulation';
import { summarizeDose } from '@/models/dose-summary';
import type { AdministrationView, PatientView } from '@/models/patient-view';
import type { ZonedNow } from '@/models/time';
import { DoseRow } from '@/ui/dose/dose-row';
import { Button } from '@/ui/primitives/button';

import type { RoundActions } from './round-actions';

type Props = {
  patient: PatientView;
  administration: AdministrationView;
  clock: ZonedNow;
  actions: RoundActions;
};

export function RoundDoseRow({ patient, administration, clock, actions }: Props) {
  const { action, ...summary } = summarizeDose(patient, administration, clock);
  const servicePhone = findAnticoagulationService(patient)?.phone;

  const signButton = action === 'sign' && (
    <Button
      label="Given"
      size="small"
      accessibilityLabel={`Given: ${summary.title}, ${summary.dose}, for ${patient.name}`}
      onPress={() => actions.signGiven(administration)}
    />
  );
  const callButton = action === 'callService' && !!servicePhone && (
    <Button
      label="Call the service"
      icon="call"
      size="small"
      variant="tonal"
      accessibilityLabel="Call the service for anticoagulation"
      onPress={() => actions.callNumber(servicePhone)}
    />
  );

  return (
    <DoseRow
      {...summary}
      medication={administration}
      action={signButton}
      footer={callButton}
      onPress={() => actions.openDose(administration)}
    />
  );
}

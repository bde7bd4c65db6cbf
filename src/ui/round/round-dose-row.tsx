import { memo } from 'react';
import isEqual from 'react-fast-compare';

import { isUnsignedStatus } from '@/models/administration-status';
import { findAnticoagulationService } from '@/models/anticoagulation';
import { type DoseSummary, summarizeDose } from '@/models/dose-summary';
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
  return (
    <SummarizedDoseRow
      summary={summarizeDose(patient, administration, clock)}
      administration={administration}
      patientName={patient.name}
      servicePhone={findAnticoagulationService(patient)?.phone}
      actions={actions}
    />
  );
}

type SummarizedProps = Pick<Props, 'administration' | 'actions'> & {
  summary: DoseSummary;
  patientName: string;
  servicePhone: string | null | undefined;
};

// Compared by value, because a write or a new snapshot replaces the patient of every sibling row.
const SummarizedDoseRow = memo(function SummarizedDoseRow({
  summary: { action, ...summary },
  administration,
  patientName,
  servicePhone,
  actions,
}: SummarizedProps) {
  const signButton = action === 'sign' && (
    <Button
      label="Given"
      size="small"
      accessibilityLabel={`Given: ${summary.title}, ${summary.dose}, for ${patientName}`}
      ignoresRepeatedTap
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
      hasChevron={!signButton && isUnsignedStatus(administration.status)}
      onPress={() => actions.openDose(administration)}
    />
  );
}, isEqual);

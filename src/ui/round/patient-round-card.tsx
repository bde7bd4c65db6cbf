import { memo } from 'react';

import type { PatientRound } from '@/models/rounds';
import type { ZonedNow } from '@/models/time';
import { hasRemainingRow } from '@/models/today-items';
import { areListItemPropsEqual } from '@/ui/primitives/list-item-props';
import { RowGroup } from '@/ui/primitives/row-group';

import { RemainingDosesRow } from './remaining-doses-row';
import type { RoundActions } from './round-actions';
import { RoundDoseRow } from './round-dose-row';
import { RoundPatientHeader } from './round-patient-header';

type Props = { patientRound: PatientRound; clock: ZonedNow; actions: RoundActions };

export const PatientRoundCard = memo(function PatientRoundCard({
  patientRound,
  clock,
  actions,
}: Props) {
  const { patient, administrations } = patientRound;
  return (
    <RowGroup>
      <RoundPatientHeader patient={patient} onPress={() => actions.openPatient(patient)} />
      {administrations.map((administration) => (
        <RoundDoseRow
          key={administration.id}
          patient={patient}
          administration={administration}
          clock={clock}
          actions={actions}
        />
      ))}
      {hasRemainingRow(patientRound, clock.now) && (
        <RemainingDosesRow patientRound={patientRound} clock={clock} actions={actions} />
      )}
    </RowGroup>
  );
}, areListItemPropsEqual);

import type { ComponentProps } from 'react';

import { formatPatientLabel } from '@/models/patient-identity';
import { formatDrugList, type PatientRound } from '@/models/rounds';
import { getPostponeRange } from '@/models/signing';
import type { ZonedNow } from '@/models/time';
import { NotGivenSheet } from '@/ui/administration/not-given-sheet';
import { PostponeSheet } from '@/ui/administration/postpone-sheet';

type Props = {
  /** Stays set while a sheet closes, so that its text does not change during the animation. */
  remaining: PatientRound | null;
  openSheet: 'notGiven' | 'postpone' | null;
  clock: ZonedNow;
  onSaveNotGiven: ComponentProps<typeof NotGivenSheet>['onSave'];
  onSavePostponement: ComponentProps<typeof PostponeSheet>['onSave'];
  onClose: () => void;
};

export function RemainingDoseSheets({
  remaining,
  openSheet,
  clock,
  onSaveNotGiven,
  onSavePostponement,
  onClose,
}: Props) {
  const firstDose = remaining?.administrations[0];
  if (!remaining || !firstDose) return null;
  const { patient, administrations } = remaining;
  const subtitle = `${formatDrugList(administrations)} · ${formatPatientLabel(patient)}`;
  return (
    <>
      <NotGivenSheet
        isVisible={openSheet === 'notGiven'}
        subtitle={subtitle}
        onSave={onSaveNotGiven}
        onClose={onClose}
      />
      <PostponeSheet
        isVisible={openSheet === 'postpone'}
        subtitle={subtitle}
        dueAt={firstDose.dueAt}
        timeZone={clock.timeZone}
        range={getPostponeRange(administrations, clock.now)}
        onSave={onSavePostponement}
        onClose={onClose}
      />
    </>
  );
}

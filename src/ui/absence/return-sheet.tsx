import { useState } from 'react';

import { getReturnError } from '@/models/absence-forms';
import type { Absence } from '@/models/api';
import { toMilliseconds } from '@/models/time';
import { Banner } from '@/ui/primitives/banner';
import { BottomSheet } from '@/ui/primitives/bottom-sheet';
import { OnlineSubmitButton } from '@/ui/primitives/online-submit-button';

import type { AbsenceModalProps, AbsencePicker } from './absence-modal-props';
import { AbsenceTimeField } from './absence-time-field';

type Props = AbsenceModalProps & {
  absence: Absence;
  picker: AbsencePicker;
  onSave: (absence: Absence, endsAt: number) => Promise<void>;
};

export function ReturnSheet({
  absence,
  picker,
  patientLabel,
  submission,
  onSave,
  ...sheet
}: Props) {
  const [endsAt, setEndsAt] = useState<number | null>(null);
  const error = endsAt === null ? undefined : getReturnError(absence, endsAt);

  return (
    <BottomSheet
      {...sheet}
      title="Record return"
      subtitle={patientLabel}
      onHidden={() => setEndsAt(null)}
      footer={
        <OnlineSubmitButton
          {...submission}
          label="Save"
          onPress={() => sheet.isVisible && !error && onSave(absence, endsAt ?? picker.getNow())}
        />
      }
    >
      <AbsenceTimeField
        picker={picker}
        label="Back at"
        hint="Doses are due again from this time. It can be in the future."
        value={endsAt}
        minimum={toMilliseconds(absence.startsAt)}
        error={error}
        onChange={setEndsAt}
      />
      {absence.kind === 'hospital' && (
        <Banner
          tone="warning"
          title="Check the discharge letter"
          message="The hospital may have changed the medication. Call the pharmacy if it differs."
        />
      )}
    </BottomSheet>
  );
}

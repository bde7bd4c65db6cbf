import { useState } from 'react';

import { getReturnError } from '@/models/absence-forms';
import type { Absence } from '@/models/api';
import { toMilliseconds } from '@/models/time';
import { AppText } from '@/ui/primitives/app-text';
import { Banner } from '@/ui/primitives/banner';
import { BottomSheet } from '@/ui/primitives/bottom-sheet';
import { Button } from '@/ui/primitives/button';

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
  isSaving,
  errorText,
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
        <>
          {!!errorText && <Banner tone="danger" title="Not saved" message={errorText} />}
          <Button
            label="Save"
            isLoading={isSaving}
            isDisabled={error !== undefined}
            onPress={() => sheet.isVisible && onSave(absence, endsAt ?? picker.getNow())}
          />
        </>
      }
    >
      <AbsenceTimeField
        picker={picker}
        label="Back at"
        hint="Choose a later time if the patient is not back yet."
        value={endsAt}
        minimum={toMilliseconds(absence.startsAt)}
        error={error}
        onChange={setEndsAt}
      />
      <AppText color="textSecondary">Doses after this time are scheduled again.</AppText>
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

import { revalidateLogic, useForm, useStore } from '@tanstack/react-form';

import {
  type AbsenceEntry,
  type AbsenceValues,
  createAbsenceSchema,
  getEarliestAbsenceStart,
} from '@/models/absence-forms';
import { CANCELLATION_LABELS } from '@/models/administration-status';
import { DAY_MS } from '@/models/time';
import { NoteField } from '@/ui/administration/note-field';
import { Banner } from '@/ui/primitives/banner';
import { BottomSheet } from '@/ui/primitives/bottom-sheet';
import { Button } from '@/ui/primitives/button';
import { ChoiceChips } from '@/ui/primitives/choice-chips';
import { RadioList } from '@/ui/primitives/radio-list';

import type { AbsenceModalProps, AbsencePicker } from './absence-modal-props';
import { AbsenceTimeField } from './absence-time-field';

type Props = AbsenceModalProps & {
  picker: AbsencePicker;
  onSave: (entry: AbsenceEntry) => Promise<void>;
};

const defaultValues: AbsenceValues = { kind: null, startsAt: null, endsAt: null, note: '' };

const KIND_OPTIONS = [
  { value: 'hospital', label: CANCELLATION_LABELS.hospital },
  { value: 'leave', label: CANCELLATION_LABELS.leave },
] as const;

const RETURN_OPTIONS = [
  { value: 'unknown', label: 'Not known yet' },
  { value: 'known', label: 'Choose a date' },
] as const;

export function AddAbsenceSheet({
  picker,
  patientLabel,
  isSaving,
  errorText,
  onSave,
  ...sheet
}: Props) {
  const schema = createAbsenceSchema(picker.getNow);
  const form = useForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    onSubmit: ({ value }) => onSave(schema.parse(value)),
  });
  const isDefaultValue = useStore(form.store, (state) => state.isDefaultValue);
  const startsAt = useStore(form.store, (state) => state.values.startsAt) ?? picker.clock.now;

  return (
    <BottomSheet
      {...sheet}
      title="Add absence"
      subtitle={patientLabel}
      hasUnsavedInput={!isDefaultValue}
      onHidden={() => form.reset()}
      footer={
        <>
          {!!errorText && <Banner tone="danger" title="Not saved" message={errorText} />}
          <Button
            label="Save"
            isLoading={isSaving}
            onPress={() => sheet.isVisible && form.handleSubmit()}
          />
        </>
      }
    >
      <form.Field name="kind">
        {({ state, handleChange }) => (
          <RadioList
            label="Where is the patient?"
            requirement="required"
            options={KIND_OPTIONS}
            value={state.value}
            error={state.meta.errors[0]?.message}
            onChange={handleChange}
          />
        )}
      </form.Field>
      <form.Field name="startsAt">
        {({ state, handleChange }) => (
          <AbsenceTimeField
            picker={picker}
            label="Away from"
            hint="Doses are cancelled from this time until the return."
            value={state.value}
            minimum={getEarliestAbsenceStart(picker.clock.now)}
            error={state.meta.errors[0]?.message}
            onChange={handleChange}
          />
        )}
      </form.Field>
      <form.Field name="endsAt">
        {({ state, handleChange }) => (
          <>
            <ChoiceChips
              label="Return"
              options={RETURN_OPTIONS}
              selectedValues={[state.value === null ? 'unknown' : 'known']}
              onToggle={(choice) =>
                handleChange(choice === 'known' ? (state.value ?? startsAt + DAY_MS) : null)
              }
            />
            {state.value !== null && (
              <AbsenceTimeField
                picker={picker}
                label="Expected back"
                value={state.value}
                minimum={startsAt}
                error={state.meta.errors[0]?.message}
                onChange={handleChange}
              />
            )}
          </>
        )}
      </form.Field>
      <form.Field name="note">
        {({ state, handleChange }) => (
          <NoteField
            value={state.value}
            isRequired={false}
            error={state.meta.errors[0]?.message}
            onChange={handleChange}
          />
        )}
      </form.Field>
    </BottomSheet>
  );
}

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
import { BottomSheet } from '@/ui/primitives/bottom-sheet';
import { ChoiceChips } from '@/ui/primitives/choice-chips';
import { getFieldProps } from '@/ui/primitives/field-props';
import { OnlineSubmitButton } from '@/ui/primitives/online-submit-button';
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
  { value: 'unknown', label: 'Not known' },
  { value: 'known', label: 'Choose a date' },
] as const;

export function AddAbsenceSheet({ picker, patientLabel, submission, onSave, ...sheet }: Props) {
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
        <OnlineSubmitButton
          {...submission}
          label="Save"
          onPress={() => sheet.isVisible && form.handleSubmit()}
        />
      }
    >
      <form.Field name="kind">
        {(field) => (
          <RadioList
            label="Where is the patient?"
            requirement="required"
            options={KIND_OPTIONS}
            {...getFieldProps(field)}
          />
        )}
      </form.Field>
      <form.Field name="startsAt">
        {(field) => (
          <AbsenceTimeField
            picker={picker}
            label="Away from"
            hint="When the patient really left. Doses due before this time stay open."
            minimum={getEarliestAbsenceStart(picker.clock.now)}
            {...getFieldProps(field)}
          />
        )}
      </form.Field>
      <form.Field name="endsAt">
        {(field) => (
          <>
            <ChoiceChips
              label="Return"
              options={RETURN_OPTIONS}
              selectedValues={[field.state.value === null ? 'unknown' : 'known']}
              onToggle={(choice) =>
                field.handleChange(
                  choice === 'known' ? (field.state.value ?? startsAt + DAY_MS) : null,
                )
              }
            />
            {field.state.value !== null && (
              <AbsenceTimeField
                picker={picker}
                label="Expected back"
                hint="Doses are due again from this time."
                minimum={startsAt}
                {...getFieldProps(field)}
              />
            )}
          </>
        )}
      </form.Field>
      <form.Field name="note">
        {(field) => <NoteField isRequired={false} {...getFieldProps(field)} />}
      </form.Field>
    </BottomSheet>
  );
}

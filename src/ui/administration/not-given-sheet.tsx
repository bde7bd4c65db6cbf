import { revalidateLogic, useForm, useStore } from '@tanstack/react-form';

import {
  LATE_NOT_GIVEN_PRESETS,
  createNotGivenSchema,
  toSignedEntry,
  type NotGivenValues,
  type SignedEntry,
} from '@/models/signing-forms';
import type { SigningWarning } from '@/models/signing-warnings';
import { getFieldProps } from '@/ui/primitives/field-props';
import { FormSheet } from '@/ui/primitives/form-sheet';

import { ActedAtField, type ActedAtPicker } from './acted-at-field';
import { NoteField } from './note-field';
import { ReasonField } from './reason-field';
import { WarningList } from './warning-list';

type Props = {
  isVisible: boolean;
  subtitle: string;
  /** Set for a missed dose, which also takes the true time and a note. */
  lateEntry?: ActedAtPicker;
  warnings?: SigningWarning[];
  onSave: (entry: SignedEntry) => Promise<unknown>;
  onClose: () => void;
  onHidden?: () => void;
};

const defaultValues: NotGivenValues = { actedAt: null, reason: null, note: '' };

export function NotGivenSheet({ lateEntry, warnings = [], onSave, ...sheet }: Props) {
  const isLate = lateEntry !== undefined;
  const form = useForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: createNotGivenSchema(lateEntry) },
    onSubmit: ({ value }) => onSave(toSignedEntry(value)),
  });
  const { reason, note } = useStore(form.store, (state) => state.values);

  return (
    <FormSheet
      {...sheet}
      title="Not given"
      hasUnsavedInput={note.trim() !== ''}
      form={form}
      submitButton={{ label: warnings.length > 0 ? 'Confirm and save' : 'Save' }}
    >
      <WarningList warnings={warnings} />
      <form.Field name="reason">{(field) => <ReasonField {...getFieldProps(field)} />}</form.Field>
      {lateEntry && (
        <form.Field name="actedAt">
          {(field) => <ActedAtField {...lateEntry} label="Time" {...getFieldProps(field)} />}
        </form.Field>
      )}
      <form.Field name="note">
        {(field) => (
          <NoteField
            isRequired={isLate || reason === 'other'}
            presets={isLate ? LATE_NOT_GIVEN_PRESETS : undefined}
            {...getFieldProps(field)}
          />
        )}
      </form.Field>
    </FormSheet>
  );
}

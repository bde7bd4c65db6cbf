import { revalidateLogic, useForm, useStore } from '@tanstack/react-form';

import {
  createReportSchema,
  toSignedEntry,
  type GivenValues,
  type SignedEntry,
} from '@/models/signing-forms';
import { Banner } from '@/ui/primitives/banner';
import { getFieldProps } from '@/ui/primitives/field-props';
import { FormSheet } from '@/ui/primitives/form-sheet';

import { ActedAtField, type ActedAtPicker } from './acted-at-field';
import { NoteField } from './note-field';

type Props = {
  isVisible: boolean;
  subtitle: string;
  picker: ActedAtPicker;
  onSave: (entry: SignedEntry) => Promise<unknown>;
  onClose: () => void;
  onHidden?: () => void;
};

const defaultValues: Omit<GivenValues, 'dose'> = { actedAt: null, note: '' };

/** Reports a dose that was given although "Given" was not available. */
export function ReportSheet({ picker, onSave, ...sheet }: Props) {
  const form = useForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: createReportSchema(picker.clock) },
    onSubmit: ({ value }) => onSave(toSignedEntry(value)),
  });
  const note = useStore(form.store, (state) => state.values.note);

  return (
    <FormSheet
      {...sheet}
      title="Report as given"
      hasUnsavedInput={note.trim() !== ''}
      form={form}
      submitButton={{ label: 'Report to my team', variant: 'destructive' }}
    >
      <Banner
        tone="warning"
        title="Only for a dose that was already given"
        message="This does not sign the dose. It warns your team not to give it again."
      />
      <form.Field name="actedAt">
        {(field) => <ActedAtField {...picker} label="Given at" {...getFieldProps(field)} />}
      </form.Field>
      <form.Field name="note">
        {(field) => (
          <NoteField
            isRequired={false}
            placeholder="How much was given, and why?"
            {...getFieldProps(field)}
          />
        )}
      </form.Field>
    </FormSheet>
  );
}

import { revalidateLogic, useForm, useStore } from '@tanstack/react-form';

import {
  createGivenSchema,
  toSignedEntry,
  type GivenValues,
  type SignedEntry,
} from '@/models/signing-forms';
import { Banner } from '@/ui/primitives/banner';
import { BottomSheet } from '@/ui/primitives/bottom-sheet';
import { Button } from '@/ui/primitives/button';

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

const defaultValues: GivenValues = { actedAt: null, dose: '', note: '' };
const schema = createGivenSchema({ needsNote: false, needsDose: false });

/** Reports a dose that was given although "Given" was not available. */
export function ReportSheet({ picker, onSave, ...sheet }: Props) {
  const form = useForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    onSubmit: ({ value }) => onSave(toSignedEntry(value)),
  });
  const { actedAt, note } = useStore(form.store, (state) => state.values);

  return (
    <BottomSheet
      {...sheet}
      title="Report as given"
      hasUnsavedInput={note.trim() !== ''}
      onHidden={() => {
        form.reset();
        sheet.onHidden?.();
      }}
      footer={
        <Button
          label="Report to my team"
          variant="destructive"
          onPress={() => sheet.isVisible && form.handleSubmit()}
        />
      }
    >
      <Banner
        tone="warning"
        title="Only for a dose that was already given"
        message="This does not sign the dose. It warns your team not to give it again."
      />
      <ActedAtField
        {...picker}
        label="Given at"
        value={actedAt}
        onChange={(value) => form.setFieldValue('actedAt', value)}
      />
      <form.Field name="note">
        {({ state, handleChange }) => (
          <NoteField
            value={state.value}
            isRequired={false}
            placeholder="How much was given, and why?"
            error={state.meta.errors[0]?.message}
            onChange={handleChange}
          />
        )}
      </form.Field>
    </BottomSheet>
  );
}

import { revalidateLogic, useForm, useStore } from '@tanstack/react-form';

import { REJECTION_PRESETS, rejectionSchema } from '@/models/check-forms';
import { NoteField } from '@/ui/administration/note-field';
import { Banner } from '@/ui/primitives/banner';
import { BottomSheet } from '@/ui/primitives/bottom-sheet';
import { Button } from '@/ui/primitives/button';

type Props = {
  isVisible: boolean;
  subtitle: string;
  errorText: string | undefined;
  onReject: (note: string) => Promise<unknown>;
  onClose: () => void;
};

export function RejectSheet({ errorText, onReject, ...sheet }: Props) {
  const form = useForm({
    defaultValues: { note: '' },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: rejectionSchema },
    onSubmit: ({ value }) => onReject(value.note.trim()),
  });
  const { values, isSubmitting } = useStore(form.store, (state) => state);

  return (
    <BottomSheet
      {...sheet}
      title="Reject this dose"
      hasUnsavedInput={values.note.trim() !== ''}
      onHidden={() => form.reset()}
      footer={
        <Button
          label="Send rejection"
          variant="destructive"
          isLoading={isSubmitting}
          onPress={() => sheet.isVisible && form.handleSubmit()}
        />
      }
    >
      {!!errorText && <Banner tone="danger" title="Not sent" message={errorText} />}
      <form.Field name="note">
        {({ state, handleChange }) => (
          <NoteField
            placeholder="What is wrong?"
            value={state.value}
            isRequired
            presets={REJECTION_PRESETS}
            error={state.meta.errors[0]?.message}
            onChange={handleChange}
          />
        )}
      </form.Field>
    </BottomSheet>
  );
}

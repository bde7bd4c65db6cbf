import { revalidateLogic, useForm, useStore } from '@tanstack/react-form';

import type { AttentionItem } from '@/models/attention';
import { acknowledgementSchema } from '@/models/attention-actions';
import { ACKNOWLEDGEMENT_PRESETS, describeAttentionItem } from '@/models/attention-text';
import { formatPatientLabel } from '@/models/patient-identity';
import type { ZonedNow } from '@/models/time';
import { NoteField } from '@/ui/administration/note-field';
import { AppText } from '@/ui/primitives/app-text';
import { Banner } from '@/ui/primitives/banner';
import { BottomSheet } from '@/ui/primitives/bottom-sheet';
import { Button } from '@/ui/primitives/button';

type Props = {
  item: AttentionItem;
  clock: ZonedNow;
  isVisible: boolean;
  onSave: (item: AttentionItem, note: string) => Promise<void>;
  onClose: () => void;
};

export function AcknowledgeSheet({ item, clock, onSave, ...sheet }: Props) {
  const { title, subject } = describeAttentionItem(item, clock);
  const form = useForm({
    defaultValues: { note: '' },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: acknowledgementSchema },
    onSubmit: ({ value }) => onSave(item, value.note.trim()),
  });
  const hasUnsavedInput = useStore(form.store, (state) => state.values.note.trim() !== '');

  return (
    <BottomSheet
      {...sheet}
      title="Acknowledge"
      subtitle={formatPatientLabel(item.patient)}
      hasUnsavedInput={hasUnsavedInput}
      onHidden={() => form.reset()}
      footer={<Button label="Save" onPress={() => sheet.isVisible && form.handleSubmit()} />}
    >
      <Banner tone="accent" title={title} message={subject} />
      <form.Field name="note">
        {({ state, handleChange }) => (
          <NoteField
            placeholder="What was done, and what is left to do?"
            value={state.value}
            isRequired
            presets={ACKNOWLEDGEMENT_PRESETS}
            error={state.meta.errors[0]?.message}
            onChange={handleChange}
          />
        )}
      </form.Field>
      <AppText variant="caption" color="textSecondary">
        This takes the item off your whole team’s list. The record itself does not change.
      </AppText>
    </BottomSheet>
  );
}

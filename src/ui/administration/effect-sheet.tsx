import { revalidateLogic, useForm, useStore } from '@tanstack/react-form';

import { EFFECT_PRESETS, effectSchema } from '@/models/signing-forms';
import { BottomSheet } from '@/ui/primitives/bottom-sheet';
import { Button } from '@/ui/primitives/button';

import { NoteField } from './note-field';

type Props = {
  isVisible: boolean;
  subtitle: string;
  onSave: (effect: string) => Promise<unknown>;
  onClose: () => void;
};

export function EffectSheet({ onSave, ...sheet }: Props) {
  const form = useForm({
    defaultValues: { effect: '' },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: effectSchema },
    onSubmit: ({ value }) => onSave(value.effect.trim()),
  });
  const hasUnsavedInput = useStore(form.store, (state) => state.values.effect.trim() !== '');

  return (
    <BottomSheet
      {...sheet}
      title="Note the effect"
      hasUnsavedInput={hasUnsavedInput}
      onHidden={() => form.reset()}
      footer={<Button label="Save" onPress={() => sheet.isVisible && form.handleSubmit()} />}
    >
      <form.Field name="effect">
        {({ state, handleChange }) => (
          <NoteField
            label="Effect"
            placeholder="How is the patient now?"
            value={state.value}
            isRequired
            presets={EFFECT_PRESETS}
            error={state.meta.errors[0]?.message}
            onChange={handleChange}
          />
        )}
      </form.Field>
    </BottomSheet>
  );
}

import { revalidateLogic, useForm, useStore } from '@tanstack/react-form';
import type { ComponentProps, PropsWithChildren } from 'react';
import { z } from 'zod';

import { noteSchema } from '@/models/signing-forms';
import { getFieldProps } from '@/ui/primitives/field-props';
import { FormSheet } from '@/ui/primitives/form-sheet';

import { NoteField } from './note-field';

type Props = PropsWithChildren<{
  isVisible: boolean;
  title: string;
  subtitle: string;
  field: Pick<ComponentProps<typeof NoteField>, 'label' | 'placeholder' | 'presets'>;
  /** The error for an empty note. */
  requiredText: string;
  submitButton?: ComponentProps<typeof FormSheet>['submitButton'];
  onSave: (note: string) => Promise<unknown>;
  onClose: () => void;
}>;

/** A sheet that takes one required note. `children` show above the field. */
export function NoteSheet({
  field,
  requiredText,
  submitButton,
  onSave,
  children,
  ...sheet
}: Props) {
  const form = useForm({
    defaultValues: { note: '' },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: z.object({ note: noteSchema.min(1, requiredText) }) },
    onSubmit: ({ value }) => onSave(value.note.trim()),
  });
  const { values, isSubmitting } = useStore(form.store, (state) => state);

  return (
    <FormSheet
      {...sheet}
      form={form}
      hasUnsavedInput={values.note.trim() !== ''}
      submitButton={{ label: 'Save', ...submitButton, isLoading: isSubmitting }}
    >
      {children}
      <form.Field name="note">
        {(noteField) => <NoteField {...field} isRequired {...getFieldProps(noteField)} />}
      </form.Field>
    </FormSheet>
  );
}

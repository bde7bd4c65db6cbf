import { useStore } from '@tanstack/react-form';
import type { ReactNode } from 'react';

import { isSignedStatus } from '@/models/administration-status';
import { CORRECTION_PRESETS } from '@/models/signing-forms';
import { getFieldProps } from '@/ui/primitives/field-props';
import { RadioList } from '@/ui/primitives/radio-list';

import { ActedAtField, type ActedAtPicker } from './acted-at-field';
import { NoteField } from './note-field';
import { PhoneDoseField } from './phone-dose-field';
import { ReasonField } from './reason-field';
import type { CorrectionForm } from './use-correction-form';

type Props = {
  form: CorrectionForm;
  picker: ActedAtPicker;
  needsDose: boolean;
  /** Shown when the entry becomes "Given". */
  checkPanel: ReactNode;
};

const statusOptions = [
  { value: 'given', label: 'It was given' },
  { value: 'not_given', label: 'It was not given' },
  { value: 'due', label: 'It should not have been signed', description: 'Opens the dose again' },
] as const;

export function CorrectionFields({ form, picker, needsDose, checkPanel }: Props) {
  const { status, reason } = useStore(form.store, (state) => state.values);
  const isSigned = status !== null && isSignedStatus(status);

  return (
    <>
      <form.Field name="status">
        {(field) => (
          <RadioList
            label="What really happened?"
            requirement="required"
            options={statusOptions}
            {...getFieldProps(field)}
          />
        )}
      </form.Field>
      {status === 'given' && checkPanel}
      <form.Field name="dose">
        {(field) => status === 'given' && needsDose && <PhoneDoseField {...getFieldProps(field)} />}
      </form.Field>
      <form.Field name="reason">
        {(field) => status === 'not_given' && <ReasonField {...getFieldProps(field)} />}
      </form.Field>
      <form.Field name="actedAt">
        {(field) => isSigned && <ActedAtField {...picker} label="Time" {...getFieldProps(field)} />}
      </form.Field>
      <form.Field name="note">
        {(field) =>
          isSigned && (
            <NoteField
              isRequired={status === 'not_given' && reason === 'other'}
              {...getFieldProps(field)}
            />
          )
        }
      </form.Field>
      <form.Field name="correctionReason">
        {(field) => (
          <NoteField
            label="Why are you correcting it?"
            placeholder="Both entries stay in the history."
            isRequired
            presets={CORRECTION_PRESETS}
            {...getFieldProps(field)}
          />
        )}
      </form.Field>
    </>
  );
}

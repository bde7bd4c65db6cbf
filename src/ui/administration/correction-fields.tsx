import { useStore } from '@tanstack/react-form';
import type { ReactNode } from 'react';

import { isSignedStatus } from '@/models/administration-status';
import { CORRECTION_PRESETS } from '@/models/signing-forms';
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
        {({ state, handleChange }) => (
          <RadioList
            label="What really happened?"
            requirement="required"
            options={statusOptions}
            value={state.value}
            error={state.meta.errors[0]?.message}
            onChange={handleChange}
          />
        )}
      </form.Field>
      {status === 'given' && checkPanel}
      <form.Field name="dose">
        {({ state, handleChange }) =>
          status === 'given' &&
          needsDose && (
            <PhoneDoseField
              value={state.value}
              error={state.meta.errors[0]?.message}
              onChange={handleChange}
            />
          )
        }
      </form.Field>
      <form.Field name="reason">
        {({ state, handleChange }) =>
          status === 'not_given' && (
            <ReasonField
              value={state.value}
              error={state.meta.errors[0]?.message}
              onChange={handleChange}
            />
          )
        }
      </form.Field>
      <form.Field name="actedAt">
        {({ state, handleChange }) =>
          isSigned && (
            <ActedAtField
              {...picker}
              label="Time"
              value={state.value}
              error={state.meta.errors[0]?.message}
              onChange={handleChange}
            />
          )
        }
      </form.Field>
      <form.Field name="note">
        {({ state, handleChange }) =>
          isSigned && (
            <NoteField
              value={state.value}
              isRequired={status === 'not_given' && reason === 'other'}
              error={state.meta.errors[0]?.message}
              onChange={handleChange}
            />
          )
        }
      </form.Field>
      <form.Field name="correctionReason">
        {({ state, handleChange }) => (
          <NoteField
            label="Why are you correcting it?"
            placeholder="Both entries stay in the history."
            value={state.value}
            isRequired
            presets={CORRECTION_PRESETS}
            error={state.meta.errors[0]?.message}
            onChange={handleChange}
          />
        )}
      </form.Field>
    </>
  );
}

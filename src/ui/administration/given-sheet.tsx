import { revalidateLogic, useForm, useStore } from '@tanstack/react-form';

import {
  LATE_GIVEN_PRESETS,
  createGivenSchema,
  getGivenTime,
  toSignedEntry,
  type GivenValues,
  type LateGivenBounds,
  type SignedEntry,
} from '@/models/signing-forms';
import type { SigningWarning } from '@/models/signing-warnings';
import { getFieldProps } from '@/ui/primitives/field-props';
import { FormSheet } from '@/ui/primitives/form-sheet';

import { ActedAtField, type ActedAtPicker } from './acted-at-field';
import { NoteField } from './note-field';
import { PhoneDoseField } from './phone-dose-field';
import { WarningList } from './warning-list';

type Props = {
  isVisible: boolean;
  subtitle: string;
  /** Set for a missed dose or a lapsed approval, which also take the true time. */
  lateEntry?: ActedAtPicker & LateGivenBounds;
  needsDose: boolean;
  getWarnings: (actedAt: number | null) => SigningWarning[];
  onSave: (entry: SignedEntry) => Promise<unknown>;
  onClose: () => void;
  onHidden?: () => void;
};

const defaultValues: GivenValues = { actedAt: null, dose: '', note: '' };

/** "Given" for a dose that needs a note: a late entry, or one that the service named by phone. */
export function GivenSheet({ lateEntry, needsDose, getWarnings, onSave, ...sheet }: Props) {
  const form = useForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: createGivenSchema(lateEntry, needsDose) },
    onSubmit: ({ value }) =>
      onSave(toSignedEntry({ ...value, actedAt: getGivenTime(value, lateEntry) })),
  });
  const values = useStore(form.store, (state) => state.values);
  const actedAt = getGivenTime(values, lateEntry);
  const warnings = getWarnings(actedAt);

  return (
    <FormSheet
      {...sheet}
      title={lateEntry ? 'Late entry: given' : 'Given'}
      hasUnsavedInput={`${values.dose}${values.note}`.trim() !== ''}
      form={form}
      submitButton={{ label: warnings.length > 0 ? 'Confirm and save' : 'Save' }}
    >
      <WarningList warnings={warnings} />
      {needsDose && (
        <form.Field name="dose">
          {(field) => <PhoneDoseField {...getFieldProps(field)} />}
        </form.Field>
      )}
      {lateEntry && (
        <form.Field name="actedAt">
          {(field) => (
            <ActedAtField
              {...lateEntry}
              label="Given at"
              {...getFieldProps(field)}
              value={actedAt}
            />
          )}
        </form.Field>
      )}
      <form.Field name="note">
        {(field) => (
          <NoteField
            isRequired
            placeholder={lateEntry ? 'Why is this entry late?' : 'Who advised it, and when?'}
            presets={lateEntry && LATE_GIVEN_PRESETS}
            {...getFieldProps(field)}
          />
        )}
      </form.Field>
    </FormSheet>
  );
}

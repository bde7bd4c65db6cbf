import { MAX_BODY_LENGTH, MAX_TITLE_LENGTH } from '@/models/announcements';
import { getTextFieldProps } from '@/ui/primitives/field-props';
import { RadioList } from '@/ui/primitives/radio-list';
import { RowGroup } from '@/ui/primitives/row-group';
import { SwitchRow } from '@/ui/primitives/switch-row';
import { TextField } from '@/ui/primitives/text-field';

import type { AnnouncementForm } from './use-announcement-form';

type Props = { form: AnnouncementForm; providerNames: string[] };

const priorityOptions = [
  { value: 'normal', label: 'Normal', description: 'Shown with the patient’s announcements' },
  { value: 'important', label: 'Important', description: 'Shown with every dose until it is read' },
] as const;

export function AnnouncementFields({ form, providerNames }: Props) {
  return (
    <>
      <form.Field name="title">
        {(field) => (
          <TextField
            label="Title"
            requirement="required"
            maxCharacters={MAX_TITLE_LENGTH}
            {...getTextFieldProps(field)}
          />
        )}
      </form.Field>
      <form.Field name="body">
        {(field) => (
          <TextField
            label="Message"
            requirement="required"
            multiline
            maxCharacters={MAX_BODY_LENGTH}
            {...getTextFieldProps(field)}
          />
        )}
      </form.Field>
      <form.Field name="priority">
        {({ state, handleChange }) => (
          <RadioList
            label="Priority"
            options={priorityOptions}
            value={state.value}
            onChange={handleChange}
          />
        )}
      </form.Field>
      <form.Field name="shared">
        {({ state, handleChange }) => (
          <RowGroup>
            <SwitchRow
              label="Share with linked providers"
              description={providerNames.join(', ') || 'This patient has no linked providers.'}
              isDisabled={providerNames.length === 0 && !state.value}
              value={state.value}
              onChange={handleChange}
            />
          </RowGroup>
        )}
      </form.Field>
    </>
  );
}

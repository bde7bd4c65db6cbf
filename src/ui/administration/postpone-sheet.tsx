import { useForm, useStore } from '@tanstack/react-form';

import { getPostponeChoices, type MinuteRange } from '@/models/signing';
import {
  MINUTE_MS,
  formatClockTime,
  formatMinutes,
  toMilliseconds,
  type Instant,
} from '@/models/time';
import { Banner } from '@/ui/primitives/banner';
import { FormSheet } from '@/ui/primitives/form-sheet';
import { RadioList } from '@/ui/primitives/radio-list';

type Props = {
  isVisible: boolean;
  subtitle: string;
  dueAt: Instant;
  timeZone: string;
  /** Null once postponing is no longer possible. */
  range: MinuteRange | null;
  onSave: (minutes: number) => Promise<unknown>;
  onClose: () => void;
  onHidden?: () => void;
};

export function PostponeSheet({ dueAt, timeZone, range, onSave, ...sheet }: Props) {
  const choices = range ? getPostponeChoices(range) : [];
  const form = useForm({
    defaultValues: { minutes: 0 },
    onSubmit: ({ value }) => onSave(value.minutes),
  });
  const isSubmitting = useStore(form.store, (state) => state.isSubmitting);
  const options = choices.map((minutes) => ({
    value: minutes,
    label: `Until ${formatClockTime(toMilliseconds(dueAt) + minutes * MINUTE_MS, timeZone)}`,
    description: `${formatMinutes(minutes)} later than planned`,
  }));

  return (
    <FormSheet
      {...sheet}
      title="Postpone"
      form={form}
      submitButton={{ label: 'Save', isDisabled: !range }}
    >
      <form.Field
        name="minutes"
        validators={{
          onSubmit: ({ value }) => (choices.includes(value) ? undefined : 'Choose a new time.'),
        }}
      >
        {({ state, handleChange }) => (
          <RadioList
            label="New time"
            requirement="required"
            hint="A dose can be postponed once, by up to an hour."
            options={options}
            value={state.value}
            error={state.meta.errors[0]}
            onChange={handleChange}
          />
        )}
      </form.Field>
      {!range && sheet.isVisible && !isSubmitting && (
        <Banner tone="warning" title="This can no longer be postponed" />
      )}
    </FormSheet>
  );
}

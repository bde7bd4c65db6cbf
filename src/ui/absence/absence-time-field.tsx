import { PickerField } from '@/ui/primitives/picker-field';

import type { AbsencePicker } from './absence-modal-props';

type Props = {
  picker: AbsencePicker;
  label: string;
  hint?: string;
  error?: string;
  /** Null shows the current time. */
  value: number | null;
  minimum: number;
  onChange: (value: number) => void;
};

export function AbsenceTimeField({ picker, value, minimum, onChange, ...field }: Props) {
  const { DateTimePicker, clock } = picker;
  return (
    <PickerField {...field}>
      <DateTimePicker
        accessibilityLabel={field.label}
        value={value ?? clock.now}
        timeZone={clock.timeZone}
        minimum={minimum}
        onChange={onChange}
      />
    </PickerField>
  );
}

import type { ComponentType } from 'react';

import type { ActedAtBounds } from '@/models/acted-at';
import type { DateTimePickerProps } from '@/models/date-time-picker';
import { PickerField } from '@/ui/primitives/picker-field';

export type ActedAtPicker = ActedAtBounds & { DateTimePicker: ComponentType<DateTimePickerProps> };

type Props = ActedAtPicker & {
  label: string;
  /** Null shows the current time. */
  value: number | null;
  error?: string;
  onChange: (value: number) => void;
};

export function ActedAtField({
  DateTimePicker,
  clock,
  minimum,
  label,
  value,
  error,
  onChange,
}: Props) {
  return (
    <PickerField label={label} hint="The time at which it really happened." error={error}>
      <DateTimePicker
        accessibilityLabel={label}
        value={value ?? clock.now}
        timeZone={clock.timeZone}
        minimum={minimum}
        maximum={clock.now}
        onChange={onChange}
      />
    </PickerField>
  );
}

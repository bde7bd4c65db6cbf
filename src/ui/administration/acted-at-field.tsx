import type { ComponentType } from 'react';

import type { ZonedNow } from '@/models/time';
import type { DateTimePickerProps } from '@/models/date-time-picker';
import { PickerField } from '@/ui/primitives/picker-field';

export type ActedAtPicker = {
  DateTimePicker: ComponentType<DateTimePickerProps>;
  clock: ZonedNow;
  minimum: number;
};

type Props = ActedAtPicker & {
  label: string;
  /** Null shows the current time. */
  value: number | null;
  onChange: (value: number) => void;
};

export function ActedAtField({ DateTimePicker, clock, minimum, label, value, onChange }: Props) {
  return (
    <PickerField label={label} hint="The time at which it really happened.">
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

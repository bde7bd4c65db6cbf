import type { ComponentType } from 'react';

import type { InrFormState } from '@/models/inr-entry';
import type { DateTimePickerProps } from '@/models/date-time-picker';
import { PickerField } from '@/ui/primitives/picker-field';

const LABEL = 'Time of the test';

type Props = {
  form: InrFormState;
  timeZone: string;
  DateTimePicker: ComponentType<DateTimePickerProps>;
};

export function MeasuredAtField({ form, timeZone, DateTimePicker }: Props) {
  return (
    <PickerField label={LABEL} error={form.errors.measuredAt}>
      <DateTimePicker
        accessibilityLabel={LABEL}
        value={form.values.measuredAt}
        timeZone={timeZone}
        onChange={(measuredAt) => form.setValue('measuredAt', measuredAt)}
      />
    </PickerField>
  );
}

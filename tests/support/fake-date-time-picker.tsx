import { Text } from 'react-native';

import { formatInstant } from '@/models/time';
import type { DateTimePickerProps } from '@/models/date-time-picker';

/** Pick a time with `fireEvent(screen.getByLabelText(label), 'valueChange', epochMilliseconds)`. */
export function FakeDateTimePicker({
  accessibilityLabel,
  value,
  timeZone,
  onChange,
}: DateTimePickerProps) {
  return (
    <Text aria-label={accessibilityLabel} {...{ onValueChange: onChange }}>
      {formatInstant(value, timeZone, 'D MMM YYYY HH:mm')}
    </Text>
  );
}

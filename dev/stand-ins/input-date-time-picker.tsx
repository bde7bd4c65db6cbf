import moment from 'moment-timezone';

import type { DateTimePickerProps } from '@/models/date-time-picker';
import { formatInstant } from '@/models/time';
import { useTheme } from '@/ui/tokens/theme';

const INPUT_FORMAT = 'YYYY-MM-DDTHH:mm';

/** The browser's own date and time control. */
export function InputDateTimePicker(props: DateTimePickerProps) {
  const { accessibilityLabel, value, timeZone, minimum, maximum, onChange } = props;
  const { colors, isDark } = useTheme();

  function formatValue(instant: number | undefined) {
    return instant === undefined ? undefined : formatInstant(instant, timeZone, INPUT_FORMAT);
  }

  function handleChange(text: string) {
    const parsed = moment.tz(text, INPUT_FORMAT, true, timeZone);
    if (parsed.isValid()) onChange(parsed.valueOf());
  }

  return (
    <input
      type="datetime-local"
      aria-label={accessibilityLabel}
      value={formatValue(value)}
      min={formatValue(minimum)}
      max={formatValue(maximum)}
      onChange={(event) => handleChange(event.target.value)}
      style={{
        minWidth: 0,
        minHeight: 48,
        padding: 0,
        border: 0,
        background: 'none',
        color: colors.textPrimary,
        colorScheme: isDark ? 'dark' : 'light',
        font: '15px Inter_400Regular, sans-serif',
      }}
    />
  );
}

import { StyleSheet, View } from 'react-native';

import type { DateTimePickerProps } from '@/models/date-time-picker';
import { formatInstant } from '@/models/time';
import { moment } from '@/models/zoned-moment';
import { AppText } from '@/ui/primitives/app-text';
import { Row } from '@/ui/primitives/flex';
import { Icon } from '@/ui/primitives/icon';
import { controlSize } from '@/ui/tokens/metrics';
import { useTheme } from '@/ui/tokens/theme';

const INPUT_FORMAT = 'YYYY-MM-DDTHH:mm';
const DISPLAY_FORMAT = 'ddd D MMM YYYY, HH:mm';
const TRANSPARENT_OVERLAY = {
  position: 'absolute',
  inset: 0,
  opacity: 0,
  cursor: 'pointer',
} as const;

/** The browser's own control, laid invisibly over the value because its format follows the locale. */
export function InputDateTimePicker(props: DateTimePickerProps) {
  const { accessibilityLabel, value, timeZone, minimum, maximum, onChange } = props;
  const { isDark } = useTheme();

  function formatValue(instant: number | undefined) {
    return instant === undefined ? undefined : formatInstant(instant, timeZone, INPUT_FORMAT);
  }

  function handleChange(text: string) {
    const parsed = moment.tz(text, INPUT_FORMAT, true, timeZone);
    if (parsed.isValid()) onChange(parsed.valueOf());
  }

  return (
    <View style={styles.field}>
      <Row>
        <Icon name="calendar" size={18} color="accent" />
        <AppText variant="headline">{formatInstant(value, timeZone, DISPLAY_FORMAT)}</AppText>
      </Row>
      <input
        type="datetime-local"
        aria-label={accessibilityLabel}
        value={formatValue(value)}
        min={formatValue(minimum)}
        max={formatValue(maximum)}
        onClick={(event) => event.currentTarget.showPicker()}
        onChange={(event) => handleChange(event.target.value)}
        style={{ ...TRANSPARENT_OVERLAY, colorScheme: isDark ? 'dark' : 'light' }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { minHeight: controlSize.medium, justifyContent: 'center' },
});

import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { Platform, StyleSheet, View } from 'react-native';

import type { DateTimePickerProps } from '@/models/date-time-picker';
import { formatInstant } from '@/models/time';
import { AppText } from '@/ui/primitives/app-text';
import { Row } from '@/ui/primitives/flex';
import { Icon } from '@/ui/primitives/icon';
import { Touchable } from '@/ui/primitives/touchable';
import { controlSize } from '@/ui/tokens/metrics';
import { useTheme } from '@/ui/tokens/theme';

function getNativeProps({ value, timeZone, minimum, maximum }: DateTimePickerProps) {
  return {
    value: new Date(value),
    timeZoneName: timeZone,
    minimumDate: minimum === undefined ? undefined : new Date(minimum),
    maximumDate: maximum === undefined ? undefined : new Date(maximum),
  };
}

function IosDateTimePicker(props: DateTimePickerProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.field}>
      <NativeDateTimePicker
        {...getNativeProps(props)}
        accessibilityLabel={props.accessibilityLabel}
        mode="datetime"
        display="compact"
        // The locale selects the 24-hour clock that every other time in the app uses.
        locale="en-GB"
        accentColor={colors.accent}
        onValueChange={(_event, date) => props.onChange(date.getTime())}
      />
    </View>
  );
}

/** Android has a dialog for the date and another for the time. The latter ignores the limits. */
function AndroidDateTimePicker(props: DateTimePickerProps) {
  const { accessibilityLabel, value, timeZone, onChange } = props;

  function renderPart(mode: 'date' | 'time', format: string) {
    const text = formatInstant(value, timeZone, format);
    const openDialog = () =>
      DateTimePickerAndroid.open({
        ...getNativeProps(props),
        mode,
        is24Hour: true,
        onValueChange: (_event, date) => onChange(date.getTime()),
      });
    return (
      <Touchable
        aria-label={`${accessibilityLabel}, ${mode}: ${text}`}
        onPress={openDialog}
        style={styles.field}
      >
        <Row>
          <Icon name={mode === 'date' ? 'calendar' : 'due'} size={18} color="accent" />
          <AppText variant="headline">{text}</AppText>
        </Row>
      </Touchable>
    );
  }

  return (
    <Row justify="space-between" isWrapping>
      {renderPart('date', 'ddd D MMM YYYY')}
      {renderPart('time', 'HH:mm')}
    </Row>
  );
}

export const DateTimePicker = Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker;

const styles = StyleSheet.create({
  field: { minHeight: controlSize.medium, alignItems: 'flex-start', justifyContent: 'center' },
});

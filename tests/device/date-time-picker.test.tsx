import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { render, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateTimePicker } from '@/device/date-time-picker';

import { NOW, TIME_ZONE, toEpoch } from '../support/builders';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Opens the time picker, and returns the props that the library received. */
const openNativePicker = Platform.select<() => Promise<any>>({
  ios: async () => jest.mocked(NativeDateTimePicker).mock.lastCall![0],
  async android() {
    await userEvent.press(screen.getByRole('button', { name: 'Given at, time: 12:05' }));
    return jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];
  },
})!;

async function renderPicker(onChange = jest.fn()) {
  await render(
    <DateTimePicker
      accessibilityLabel="Given at"
      value={NOW}
      maximum={NOW}
      timeZone={TIME_ZONE}
      onChange={onChange}
    />,
  );
  return openNativePicker();
}

test('shows the organisation’s time zone, whatever the phone’s', async () => {
  expect(await renderPicker()).toMatchObject({
    value: new Date(NOW),
    maximumDate: new Date(NOW),
    timeZoneName: 'Europe/Amsterdam',
  });
});

test('reports the picked time in epoch milliseconds', async () => {
  const onChange = jest.fn();
  const nativeProps = await renderPicker(onChange);

  nativeProps.onValueChange({}, new Date(toEpoch('11:19')));

  expect(onChange).toHaveBeenCalledWith(toEpoch('11:19'));
});

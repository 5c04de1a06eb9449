import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SystemDateTimePicker } from '@/device/system-date-time-picker';
import { LocaleProvider } from '@/i18n/locale';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() }
}));

const value = new Date('2026-06-14T19:30');
const minimumDate = new Date('1970-01-01T00:00');
const maximumDate = new Date('2026-06-15T18:00');

/** Returns the options that the library's picker receives on this platform. */
function openPicker(onChange) {
  render(
    <LocaleProvider language="en" deviceUses24HourClock>
      <SystemDateTimePicker
        mode="date"
        accessibilityLabel="Date"
        value={value}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        onChange={onChange}
      />
    </LocaleProvider>
  );

  if (Platform.OS === 'ios') {
    return screen.getByLabelText('Date').props;
  }

  fireEvent.press(screen.getByRole('button', { name: 'Date, Jun 14, 2026' }));

  return DateTimePickerAndroid.open.mock.lastCall[0];
}

test('the picker opens on the value, with the date range', () => {
  expect(openPicker(jest.fn())).toMatchObject({
    mode: 'date',
    value,
    minimumDate,
    maximumDate
  });
});

test('the chosen date is passed to onChange', () => {
  const onChange = jest.fn();
  const chosenDate = new Date('2026-06-01T19:30');

  openPicker(onChange).onValueChange({}, chosenDate);

  expect(onChange).toHaveBeenCalledWith(chosenDate);
});

import DateTimePicker, {
  DateTimePickerAndroid
} from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Button } from '@/components/ui/button';
import { useLocale } from '@/i18n/locale';
import type { DateTimePickerProps } from '@/lib/device';
import { useTheme } from '@/theme/theme';

/** The iOS picker is an inline control that opens its own popover. */
function IosDateTimePicker({
  mode,
  accessibilityLabel,
  value,
  minimumDate,
  maximumDate,
  onChange
}: DateTimePickerProps): ReactNode {
  const { language } = useLocale();
  const { colorScheme, colors } = useTheme();

  return (
    <DateTimePicker
      mode={mode}
      display="compact"
      accessibilityLabel={accessibilityLabel}
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      locale={language === 'uk' ? 'uk-UA' : undefined}
      themeVariant={colorScheme}
      accentColor={colors.accentText}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

/** The Android picker is a dialog, so a button shows the value and opens it. */
function AndroidDateTimePicker({
  mode,
  accessibilityLabel,
  value,
  minimumDate,
  maximumDate,
  onChange
}: DateTimePickerProps): ReactNode {
  const { messages, formatDate, formatTime, uses24HourClock } = useLocale();
  const valueText = mode === 'date' ? formatDate(value) : formatTime(value);

  function openDialog(): void {
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      is24Hour: uses24HourClock,
      positiveButton: { label: messages.common.done },
      negativeButton: { label: messages.common.cancel },
      onValueChange: (_event, date) => onChange(date)
    });
  }

  return (
    <Button
      variant="secondary"
      label={valueText}
      accessibilityLabel={`${accessibilityLabel}, ${valueText}`}
      onPress={openDialog}
    />
  );
}

export const SystemDateTimePicker =
  Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker;

import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import type { ReactNode } from 'react';
import type { DateTimePickerProps } from '@/lib/device';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';
import { TEXT_STYLES } from '@/theme/typography';

const INPUT_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function BrowserDateTimePicker({
  mode,
  accessibilityLabel,
  value,
  minimumDate,
  maximumDate,
  onChange
}: DateTimePickerProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const pattern = INPUT_PATTERNS[mode];

  function changeValue(text: string): void {
    const date = parse(text, pattern, value);

    // A year is reported digit by digit while it is typed.
    if (isValid(date) && (!minimumDate || date >= minimumDate)) {
      onChange(date);
    }
  }

  return (
    <input
      type={mode}
      aria-label={accessibilityLabel}
      defaultValue={format(value, pattern)}
      min={minimumDate && format(minimumDate, pattern)}
      max={maximumDate && format(maximumDate, pattern)}
      onChange={event => changeValue(event.target.value)}
      style={{
        height: MIN_TOUCH_SIZE,
        paddingInline: SPACE.md,
        backgroundColor: colors.mutedSurface,
        border: 0,
        borderRadius: RADIUS.inner,
        color: colors.text,
        colorScheme,
        fontFamily: TEXT_STYLES.strong.fontFamily,
        fontSize: TEXT_STYLES.strong.fontSize
      }}
    />
  );
}

import { isSameDay } from 'date-fns/isSameDay';
import { set } from 'date-fns/set';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ControlRow } from '@/components/ui/control-row';
import { FieldFrame } from '@/components/ui/field-frame';
import { MIN_ENTRY_YEAR } from '@/domain/timestamp';
import { useLocale } from '@/i18n/locale';
import { useDevice } from '@/lib/device';
import { createStylesHook } from '@/theme/theme';

const MINIMUM_DATE = new Date(MIN_ENTRY_YEAR, 0, 1);

interface EntryTimeFieldsProps {
  value: Date;
  maximumDate: Date;
  errorMessage: string | null;
  onChange: (value: Date) => void;
}

/** Confirming a picker without changing it keeps `value` to the millisecond. */
export function EntryTimeFields({
  value,
  maximumDate,
  errorMessage,
  onChange
}: EntryTimeFieldsProps): ReactNode {
  const styles = useStyles();
  const { log } = useLocale().messages;
  const { DateTimePicker } = useDevice();

  function changeDate(picked: Date): void {
    if (!isSameDay(picked, value)) {
      onChange(
        set(value, {
          year: picked.getFullYear(),
          month: picked.getMonth(),
          date: picked.getDate()
        })
      );
    }
  }

  function changeTime(picked: Date): void {
    const hours = picked.getHours();
    const minutes = picked.getMinutes();

    if (hours !== value.getHours() || minutes !== value.getMinutes()) {
      onChange(set(value, { hours, minutes, seconds: 0, milliseconds: 0 }));
    }
  }

  return (
    <FieldFrame errorMessage={errorMessage}>
      <View style={styles.rows}>
        <ControlRow label={log.date}>
          <DateTimePicker
            mode="date"
            accessibilityLabel={log.date}
            value={value}
            minimumDate={MINIMUM_DATE}
            maximumDate={maximumDate}
            onChange={changeDate}
          />
        </ControlRow>
        <View style={styles.divider} />
        <ControlRow label={log.time}>
          <DateTimePicker
            mode="time"
            accessibilityLabel={log.time}
            value={value}
            onChange={changeTime}
          />
        </ControlRow>
      </View>
    </FieldFrame>
  );
}

const useStyles = createStylesHook(colors => ({
  rows: { flex: 1 },
  divider: { height: 1, backgroundColor: colors.divider }
}));

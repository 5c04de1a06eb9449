import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SplitRow } from '@/components/ui/split-row';
import { Text } from '@/components/ui/text';
import type { TrainingDay } from '@/domain/training-days';
import { useLocale } from '@/i18n/locale';
import { SPACE } from '@/theme/metrics';

interface DayHeaderProps {
  day: TrainingDay;
  today: Date;
}

export function DayHeader({ day, today }: DayHeaderProps): ReactNode {
  const { messages, formatDay } = useLocale();
  // `day.date` is a midnight, which a time zone change can move to the day before.
  const firstSetTime = new Date(day.entries[0]!.createdAt);

  return (
    <SplitRow style={styles.header}>
      <Text role="heading" variant="sectionLabel" color="mutedText">
        {formatDay(firstSetTime, today)}
      </Text>
      <Text variant="caption" color="mutedText">
        {messages.common.setCount(day.entries.length)}
      </Text>
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 20, paddingBottom: SPACE.sm }
});

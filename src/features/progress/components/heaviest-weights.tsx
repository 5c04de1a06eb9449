import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListCard } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { SplitRow } from '@/components/ui/split-row';
import { Text } from '@/components/ui/text';
import type { Log, LogEntry } from '@/domain/log-entry';
import { findHeaviestByReps } from '@/domain/progress';
import { useLocale } from '@/i18n/locale';
import { useSetting } from '@/store/store-hooks';
import { SPACE } from '@/theme/metrics';

function HeaviestWeightRow({ entry }: { entry: LogEntry }): ReactNode {
  const { messages, formatDate, formatLoggedWeight } = useLocale();
  const unit = useSetting('unit');
  const repsText = messages.common.repCount(entry.reps);
  const weightText = formatLoggedWeight(entry.weightKg, unit);
  const dateText = formatDate(new Date(entry.createdAt));

  return (
    <SplitRow
      accessible
      aria-label={`${repsText}, ${weightText}, ${dateText}`}
      style={styles.row}
    >
      <View>
        <Text>{repsText}</Text>
        <Text variant="caption" color="mutedText">
          {dateText}
        </Text>
      </View>
      <Text variant="strong" isTabular>
        {weightText}
      </Text>
    </SplitRow>
  );
}

export function HeaviestWeights({
  exerciseLog
}: {
  exerciseLog: Log;
}): ReactNode {
  const { progress } = useLocale().messages;

  return (
    <Section title={progress.heaviestWeights}>
      <ListCard>
        {findHeaviestByReps(exerciseLog).map(entry => (
          <HeaviestWeightRow key={entry.reps} entry={entry} />
        ))}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm }
});

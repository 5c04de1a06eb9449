import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { PressableRow } from '@/components/ui/pressable-row';
import { SplitRow } from '@/components/ui/split-row';
import { Text } from '@/components/ui/text';
import type { ExerciseSummary } from '@/domain/log-stats';
import { useLocale } from '@/i18n/locale';
import { useStackNavigation } from '@/lib/routes';
import { useSetting } from '@/store/store-hooks';

interface ExerciseRowProps {
  exercise: ExerciseSummary;
  today: Date;
}

export function ExerciseRow({ exercise, today }: ExerciseRowProps): ReactNode {
  const { messages, formatDay, formatEstimate, formatExerciseName } =
    useLocale();
  const navigation = useStackNavigation();
  const unit = useSetting('unit');

  const name = formatExerciseName(exercise.name);
  const estimateText = formatEstimate(exercise.bestEntry.e1rmKg, unit);
  const dayText = formatDay(new Date(exercise.lastEntry.createdAt), today);

  function openProgress(): void {
    Keyboard.dismiss();
    navigation.navigate('ExerciseProgress', { exerciseName: exercise.name });
  }

  return (
    <PressableRow
      aria-label={messages.progress.exerciseSummary(
        name,
        estimateText,
        dayText
      )}
      accessibilityHint={messages.progress.exerciseHint}
      onPress={openProgress}
    >
      <View style={styles.lines}>
        <SplitRow style={styles.line}>
          <Text variant="strong" style={styles.name}>
            {name}
          </Text>
          <Text variant="strong" isTabular style={styles.trailing}>
            {estimateText}
          </Text>
        </SplitRow>
        <SplitRow style={[styles.line, styles.detailLine]}>
          <Text variant="caption" color="mutedText">
            {dayText}
          </Text>
          <Text variant="caption" color="mutedText" style={styles.trailing}>
            {messages.progress.bestEstimate}
          </Text>
        </SplitRow>
      </View>
    </PressableRow>
  );
}

const styles = StyleSheet.create({
  lines: { flex: 1, gap: 2 },
  line: { rowGap: 0 },
  // When the line wraps, the estimate's caption stays directly below the estimate.
  detailLine: { flexWrap: 'wrap-reverse' },
  name: { maxWidth: '100%' },
  trailing: { marginLeft: 'auto' }
});

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PressableRow } from '@/components/ui/pressable-row';
import { Text } from '@/components/ui/text';
import { isUnnamedExercise } from '@/domain/exercise-name';
import { findExercise } from '@/domain/exercises';
import { getPreviousDayEntries } from '@/domain/training-days';
import { formatSet } from '@/i18n/format-set';
import { useLocale } from '@/i18n/locale';
import { useStackNavigation } from '@/lib/routes';
import { useToday } from '@/lib/use-today';
import { useDeferredLog, useSetting } from '@/store/store-hooks';
import { RADIUS, SPACE } from '@/theme/metrics';

export function LastTimeHint({
  exerciseName
}: {
  exerciseName: string;
}): ReactNode {
  const { messages, formatLoggedWeight } = useLocale();
  const navigation = useStackNavigation();
  const unit = useSetting('unit');
  const today = useToday();
  const log = useDeferredLog();
  const entries = getPreviousDayEntries(
    findExercise(log, exerciseName)?.entries ?? [],
    today
  );

  if (entries.length === 0 || isUnnamedExercise(exerciseName)) {
    return null;
  }

  // A whole day does not fit on one line, so "…" stands for the lighter sets.
  const maxWeightKg = entries.reduce(
    (maximum, { weightKg }) => Math.max(maximum, weightKg),
    0
  );
  const repCounts = entries
    .filter(({ weightKg }) => weightKg === maxWeightKg)
    .map(({ reps }) => reps);
  const setsText = formatSet(
    formatLoggedWeight(maxWeightKg, unit),
    repCounts.join(', ')
  );
  const ellipsis = repCounts.length < entries.length ? '\u00a0…' : '';

  return (
    <PressableRow
      accessibilityHint={messages.oneRepMax.lastTimeHint}
      onPress={() => navigation.navigate('ExerciseProgress', { exerciseName })}
      style={styles.row}
    >
      <Text variant="caption" color="mutedText" style={styles.text}>
        {messages.oneRepMax.lastTime(setsText + ellipsis)}
      </Text>
    </PressableRow>
  );
}

const styles = StyleSheet.create({
  // The touch target extends into the gaps around the line.
  row: {
    marginVertical: -SPACE.xs,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.card
  },
  text: { flex: 1 }
});

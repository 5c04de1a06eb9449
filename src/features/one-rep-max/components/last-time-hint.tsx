import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PressableRow } from '@/components/ui/pressable-row';
import { Text } from '@/components/ui/text';
import { isUnnamedExercise } from '@/domain/exercise-name';
import { findExercise } from '@/domain/exercises';
import { getPreviousDayEntries, groupByWeight } from '@/domain/training-days';
import { formatSet } from '@/features/log/format-set';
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

  const setsText = groupByWeight(entries)
    .map(({ weightKg, repCounts }) =>
      formatSet(formatLoggedWeight(weightKg, unit), ...repCounts)
    )
    .join(' · ');

  return (
    <PressableRow
      accessibilityHint={messages.oneRepMax.lastTimeHint}
      onPress={() => navigation.navigate('ExerciseProgress', { exerciseName })}
      style={styles.row}
    >
      <Text variant="caption" color="mutedText" style={styles.text}>
        {messages.oneRepMax.lastTime(setsText)}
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

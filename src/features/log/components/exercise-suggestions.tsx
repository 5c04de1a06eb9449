import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '@/components/ui/chip';
import { getExerciseKey } from '@/domain/exercise-name';
import { suggestExercises, type Exercise } from '@/domain/exercises';
import { useDeferredLog } from '@/store/store-hooks';
import { SPACE } from '@/theme/metrics';

interface ExerciseSuggestionsProps {
  text: string;
  onSelect: (exercise: Exercise) => void;
}

export function ExerciseSuggestions({
  text,
  onSelect
}: ExerciseSuggestionsProps): ReactNode {
  const log = useDeferredLog();
  const suggestions = suggestExercises(log, text);
  const selectedKey = getExerciseKey(text);

  if (suggestions.length === 0) {
    return null;
  }

  return (
    <ScrollView
      // A new first suggestion resets the scroll position.
      key={suggestions[0]?.key}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
      testID="exercise-suggestions"
    >
      {suggestions.map(exercise => (
        <Chip
          key={exercise.key}
          label={exercise.name}
          isSelected={exercise.key === selectedKey}
          onPress={() => onSelect(exercise)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -SPACE.lg },
  chips: { gap: SPACE.sm, paddingHorizontal: SPACE.lg }
});

import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { getExerciseKey } from '@/domain/exercise-name';
import { suggestExercises, type Exercise } from '@/domain/exercises';
import { useLocale } from '@/i18n/locale';
import { useDeferredLog } from '@/store/store-hooks';
import { MIN_TOUCH_SIZE, SPACE } from '@/theme/metrics';

interface ExerciseSuggestionsProps {
  text: string;
  onSelect: (exercise: Exercise) => void;
}

export function ExerciseSuggestions({
  text,
  onSelect
}: ExerciseSuggestionsProps): ReactNode {
  const { fields } = useLocale().messages;
  const log = useDeferredLog();
  const [pressedKey, setPressedKey] = useState<string | null>(null);
  const selectedKey = getExerciseKey(text);
  const recentExercises = suggestExercises(log, '');
  // A chip that was pressed in the unfiltered row keeps its position.
  const suggestions =
    selectedKey === pressedKey ? recentExercises : suggestExercises(log, text);

  function selectExercise(exercise: Exercise): void {
    const isInDefaultPosition =
      suggestions.indexOf(exercise) === recentExercises.indexOf(exercise);
    setPressedKey(isInDefaultPosition ? exercise.key : null);
    onSelect(exercise);
  }

  if (recentExercises.length === 0) {
    return null;
  }

  // The row keeps its height, so that the fields below it do not move.
  if (suggestions.length === 0) {
    return (
      <View style={styles.noMatch}>
        <Text color="mutedText">{fields.newExercise}</Text>
      </View>
    );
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
          onPress={() => selectExercise(exercise)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -SPACE.lg },
  chips: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
  noMatch: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACE.lg
  }
});

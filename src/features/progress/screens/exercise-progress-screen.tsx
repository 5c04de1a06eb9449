import NotebookText from 'lucide-react-native/icons/notebook-text';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { SplitRow } from '@/components/ui/split-row';
import { Stack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { findExercise, type Exercise } from '@/domain/exercises';
import { LogList } from '@/features/log/components/log-list';
import { useHistory } from '@/features/log/hooks/use-history';
import { ChartSection } from '@/features/progress/components/chart-section';
import { ExerciseTitle } from '@/features/progress/components/exercise-title';
import { HeaviestWeights } from '@/features/progress/components/heaviest-weights';
import { useLocale } from '@/i18n/locale';
import type { StackScreenProps } from '@/lib/routes';
import { useFocusedLog } from '@/store/store-hooks';
import { SPACE } from '@/theme/metrics';

function ExerciseDetails({ exercise }: { exercise: Exercise }): ReactNode {
  const { common, progress } = useLocale().messages;
  const history = useHistory(exercise.entries);

  const header = (
    <View style={styles.sections}>
      <Stack>
        <ExerciseTitle exerciseName={exercise.name} />
        <ChartSection exerciseLog={exercise.entries} />
      </Stack>
      <HeaviestWeights exerciseLog={exercise.entries} />
      <SplitRow>
        <Text role="heading" variant="subheading">
          {progress.history}
        </Text>
        <Text variant="caption" color="mutedText">
          {common.setCount(exercise.entries.length)}
        </Text>
      </SplitRow>
    </View>
  );

  return (
    <LogList
      items={history.items}
      header={header}
      areEntryNamesShown={false}
      onEndReached={history.loadOlderEntries}
    />
  );
}

export function ExerciseProgressScreen({
  navigation,
  route
}: StackScreenProps<'ExerciseProgress'>): ReactNode {
  const { messages, formatExerciseName } = useLocale();
  const { exerciseName } = route.params;
  const log = useFocusedLog();
  const exercise = findExercise(log, exerciseName);

  // The screen stays open without entries, so that Undo can bring its content back.
  if (!exercise) {
    return (
      <Screen>
        <EmptyState
          icon={NotebookText}
          title={messages.progress.noSetsTitle}
          message={messages.progress.noSetsMessage(
            formatExerciseName(exerciseName)
          )}
        >
          <Button
            variant="secondary"
            label={messages.progress.goBack}
            onPress={navigation.goBack}
          />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen isScrollable={false}>
      <ExerciseDetails exercise={exercise} />
    </Screen>
  );
}

const styles = StyleSheet.create({ sections: { gap: SPACE.xl } });

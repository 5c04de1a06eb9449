import { getExerciseKey } from '@/domain/exercise-name';
import type { Log } from '@/domain/log-entry';
import { summarizeExercises, type ExerciseSummary } from '@/domain/log-stats';

export interface ExerciseItem {
  type: 'exercise';
  key: string;
  exercise: ExerciseSummary;
  isFirstRow: boolean;
  isLastRow: boolean;
}

/** Returns a list item for each exercise whose displayed name contains `query`. */
export function createExerciseItems(
  log: Log,
  query: string,
  formatExerciseName: (name: string) => string
): ExerciseItem[] {
  const queryKey = getExerciseKey(query);
  const exercises = summarizeExercises(log).filter(({ name }) =>
    getExerciseKey(formatExerciseName(name)).includes(queryKey)
  );

  return exercises.map((exercise, index) => ({
    type: 'exercise',
    key: `exercise-${exercise.key}`,
    exercise,
    isFirstRow: index === 0,
    isLastRow: index === exercises.length - 1
  }));
}

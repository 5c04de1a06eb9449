import {
  createExerciseName,
  getExerciseKey,
  UNNAMED_EXERCISE
} from '@/domain/exercise-name';
import type { Log, LogEntry } from '@/domain/log-entry';
import { memoizeByLog } from '@/domain/memoize-by-log';

const MAX_SUGGESTION_COUNT = 12;

export interface Exercise {
  key: string;
  /** The spelling in the exercise's oldest entry. */
  name: string;
  entries: Log;
  lastEntry: LogEntry;
}

interface ExerciseGroup {
  key: string;
  name: string;
  entries: LogEntry[];
  lastIndex: number;
}

function groupByExercise(log: Log): ExerciseGroup[] {
  const groupsByKey = new Map<string, ExerciseGroup>();
  // Computing a key is slow, so it happens once for each distinct spelling.
  const groupsBySpelling = new Map<string, ExerciseGroup>();

  function registerSpelling(spelling: string): ExerciseGroup {
    const name = createExerciseName(spelling);
    const key = getExerciseKey(name);
    const group = groupsByKey.get(key) ?? {
      key,
      name,
      entries: [],
      lastIndex: 0
    };
    groupsByKey.set(key, group);
    groupsBySpelling.set(spelling, group);

    return group;
  }

  log.forEach((entry, index) => {
    const group =
      groupsBySpelling.get(entry.exercise) ?? registerSpelling(entry.exercise);
    group.entries.push(entry);
    group.lastIndex = index;
  });

  return [...groupsByKey.values()];
}

/** Returns the exercises in a log, the most recently trained first. */
export const listExercises = memoizeByLog((log): readonly Exercise[] =>
  groupByExercise(log)
    .sort((first, second) => second.lastIndex - first.lastIndex)
    .map(({ lastIndex, ...group }) => ({
      ...group,
      lastEntry: log[lastIndex]!
    }))
);

const indexExercisesByKey = memoizeByLog(
  log => new Map(listExercises(log).map(exercise => [exercise.key, exercise]))
);

export function findExercise(log: Log, name: string): Exercise | undefined {
  return indexExercisesByKey(log).get(getExerciseKey(name));
}

/** Returns the name to store for `text`, in the spelling that `log` already has. */
export function resolveExerciseName(log: Log, text: string): string {
  const name = createExerciseName(text);

  return findExercise(log, name)?.name ?? name;
}

/**
 * Returns the named exercises that match `text`, the most recent first. A
 * complete name leads the list and filters nothing, so all others stay available.
 */
export function suggestExercises(log: Log, text: string): Exercise[] {
  const exercises = listExercises(log);
  const exactMatch = findExercise(log, text);
  const queryKey = getExerciseKey(text);
  const matches = exactMatch
    ? [exactMatch, ...exercises.filter(exercise => exercise !== exactMatch)]
    : exercises.filter(({ key }) => key.includes(queryKey));

  return matches
    .filter(({ name }) => name !== UNNAMED_EXERCISE)
    .slice(0, MAX_SUGGESTION_COUNT);
}

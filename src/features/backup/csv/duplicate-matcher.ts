import { getExerciseKey } from '@/domain/exercise-name';
import type { Log } from '@/domain/log-entry';
import type { ParsedRow } from '@/features/backup/csv/parse-row';
import { memoizeByText } from '@/features/backup/memoize-by-text';
import { processInBatches, type Task } from '@/features/backup/task';

const MINUTE_LENGTH = 'YYYY-MM-DDTHH:mm'.length;

/**
 * Returns a function that pairs a row with an entry of `log` that has the same
 * case-folded name, weight to 0.01 kg, reps and minute. Each entry pairs once,
 * since identical rows are separate sets.
 */
export function* createDuplicateMatcher(
  log: Log
): Task<(exercise: string, row: ParsedRow) => boolean> {
  const getExerciseKeyOnce = memoizeByText(getExerciseKey);
  const unpairedCounts = new Map<string, number>();

  function createKey(
    exercise: string,
    { weightKg, reps }: Pick<ParsedRow, 'weightKg' | 'reps'>,
    timestamp: string
  ): string {
    const minute = timestamp.slice(0, MINUTE_LENGTH);

    return `${minute} ${Math.round(weightKg * 100)} ${reps} ${getExerciseKeyOnce(exercise)}`;
  }

  function pairEntry(key: string): boolean {
    const count = unpairedCounts.get(key) ?? 0;

    if (count > 0) {
      unpairedCounts.set(key, count - 1);
    }

    return count > 0;
  }

  yield* processInBatches(log, batch => {
    for (const entry of batch) {
      const key = createKey(entry.exercise, entry, entry.createdAt);
      unpairedCounts.set(key, (unpairedCounts.get(key) ?? 0) + 1);
    }
  });

  return (exercise, row) => {
    const { createdAt, dayStart } = row.date;

    return (
      pairEntry(createKey(exercise, row, createdAt)) ||
      (dayStart !== null && pairEntry(createKey(exercise, row, dayStart)))
    );
  };
}

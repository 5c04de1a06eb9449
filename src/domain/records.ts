import { isUnnamedExercise } from '@/domain/exercise-name';
import { findExercise, listExercises } from '@/domain/exercises';
import type { Log, LogEntry } from '@/domain/log-entry';
import { insertEntry } from '@/domain/log-order';
import { memoizeByLog } from '@/domain/memoize-by-log';
import { estimateOneRepMax } from '@/domain/one-rep-max';
import { getNextDayTimestamp } from '@/domain/training-days';

/** The same load in two units (225 lb, 102.06 kg) differs by less than this. */
const MIN_IMPROVEMENT_KG = 0.005;

function hasHigherEstimate(entry: LogEntry, estimateKg: number): boolean {
  const increaseKg = entry.e1rmKg - estimateKg;

  // An estimate multiplies the difference between two weights.
  return (
    increaseKg > 0 &&
    increaseKg > estimateOneRepMax(MIN_IMPROVEMENT_KG, entry.reps).average
  );
}

/** Returns the records, oldest first, in the entries of one exercise. */
function findExerciseRecords(exerciseLog: Log): LogEntry[] {
  const firstEntry = exerciseLog[0];

  if (!firstEntry || isUnnamedExercise(firstEntry.exercise)) {
    return [];
  }

  const secondDayTimestamp = getNextDayTimestamp(
    new Date(firstEntry.createdAt)
  );
  const records: LogEntry[] = [];
  let bestEstimateKg = 0;
  let bestWeightKg = 0;

  for (const entry of exerciseLog) {
    const isBestEstimate = hasHigherEstimate(entry, bestEstimateKg);
    const isBestWeight = entry.weightKg > bestWeightKg + MIN_IMPROVEMENT_KG;
    bestEstimateKg = Math.max(bestEstimateKg, entry.e1rmKg);
    bestWeightKg = Math.max(bestWeightKg, entry.weightKg);

    if (
      (isBestEstimate || isBestWeight) &&
      entry.createdAt >= secondDayTimestamp
    ) {
      records.push(entry);
    }
  }

  return records;
}

/**
 * Returns the ids of the sets whose estimate or weight beats every earlier set
 * of their exercise, except on that exercise's first day.
 */
export const findRecordIds = memoizeByLog((log): ReadonlySet<string> => {
  const records = listExercises(log).flatMap(({ entries }) =>
    findExerciseRecords(entries)
  );

  return new Set(records.map(({ id }) => id));
});

/** Returns whether `entry`, which is not in `log`, is a record once it is added. */
export function isNewRecord(log: Log, entry: LogEntry): boolean {
  const exerciseLog = findExercise(log, entry.exercise)?.entries ?? [];

  return findExerciseRecords(insertEntry(exerciseLog, entry)).includes(entry);
}

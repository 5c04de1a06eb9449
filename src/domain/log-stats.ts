import { listExercises, type Exercise } from '@/domain/exercises';
import type { Log, LogEntry } from '@/domain/log-entry';
import { memoizeByLog } from '@/domain/memoize-by-log';

export interface ExerciseSummary extends Exercise {
  bestEntry: LogEntry;
}

export function calculateVolumeKg(log: Log): number {
  return log.reduce(
    (volumeKg, entry) => volumeKg + entry.weightKg * entry.reps,
    0
  );
}

/** Returns the entry with the highest estimate; a tie resolves to the oldest. */
export function findBestEntry(log: Log): LogEntry | undefined {
  let bestEntry: LogEntry | undefined;

  for (const entry of log) {
    if (!bestEntry || entry.e1rmKg > bestEntry.e1rmKg) {
      bestEntry = entry;
    }
  }

  return bestEntry;
}

/** Returns each exercise with its best entry, the most recently trained first. */
export const summarizeExercises = memoizeByLog(
  (log): readonly ExerciseSummary[] =>
    listExercises(log).map(exercise => ({
      ...exercise,
      bestEntry: findBestEntry(exercise.entries)!
    }))
);

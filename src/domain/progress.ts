import { startOfDay } from 'date-fns/startOfDay';
import { subMonths } from 'date-fns/subMonths';
import type { Log, LogEntry } from '@/domain/log-entry';
import { findBestEntry } from '@/domain/log-stats';
import { memoizeByLog } from '@/domain/memoize-by-log';
import { groupByDay } from '@/domain/training-days';
import { getDisplayEstimate, type Unit } from '@/domain/units';

export const PROGRESS_RANGES = ['month', 'quarter', 'year', 'all'] as const;
export type ProgressRange = (typeof PROGRESS_RANGES)[number];

const RANGE_MONTH_COUNTS = { month: 1, quarter: 3, year: 12 };
const PREFERRED_RANGES = ['quarter', 'year'] as const;

export interface DailyBest {
  /** The start of the local calendar day. */
  date: Date;
  /** The day's entry with the highest estimate. */
  entry: LogEntry;
}

/** Returns the best entry of each day in the entries of one exercise, oldest first. */
export const listDailyBests = memoizeByLog(
  (exerciseLog): readonly DailyBest[] =>
    groupByDay(exerciseLog).map(({ date, entries }) => ({
      date,
      entry: findBestEntry(entries)!
    }))
);

/** Returns the `days` from the same date 1, 3 or 12 months before `today` onward. */
export function filterByRange(
  days: readonly DailyBest[],
  range: ProgressRange,
  today: Date
): readonly DailyBest[] {
  if (range === 'all') {
    return days;
  }

  const startTime = startOfDay(
    subMonths(today, RANGE_MONTH_COUNTS[range])
  ).getTime();

  return days.filter(({ date }) => date.getTime() >= startTime);
}

/** Returns the shortest range of at least 3 months that has enough days for a line. */
export function chooseDefaultRange(
  days: readonly DailyBest[],
  today: Date
): ProgressRange {
  return (
    PREFERRED_RANGES.find(
      range => filterByRange(days, range, today).length > 1
    ) ?? 'all'
  );
}

/**
 * Returns the last day's estimate minus the first day's, in `unit`, or null for
 * fewer than two days. Both are rounded first, so the displayed numbers add up.
 */
export function calculateChange(
  days: readonly DailyBest[],
  unit: Unit
): number | null {
  if (days.length < 2) {
    return null;
  }

  return (
    getDisplayEstimate(days.at(-1)!.entry.e1rmKg, unit) -
    getDisplayEstimate(days[0]!.entry.e1rmKg, unit)
  );
}

/** Returns the heaviest entry at each rep count, fewest reps first; a tie resolves to the oldest. */
export function findHeaviestByReps(exerciseLog: Log): LogEntry[] {
  const heaviestByReps = new Map<number, LogEntry>();

  for (const entry of exerciseLog) {
    if (entry.weightKg > (heaviestByReps.get(entry.reps)?.weightKg ?? 0)) {
      heaviestByReps.set(entry.reps, entry);
    }
  }

  return [...heaviestByReps.values()].sort(
    (first, second) => first.reps - second.reps
  );
}

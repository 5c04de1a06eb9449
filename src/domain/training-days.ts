import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import type { Log, LogEntry } from '@/domain/log-entry';
import { countEntriesBefore } from '@/domain/log-order';

export interface TrainingDay {
  /** The start of the local calendar day. */
  date: Date;
  entries: Log;
}

/** Returns the timestamp at which the local day after `date` starts. */
export function getNextDayTimestamp(date: Date): string {
  return startOfDay(addDays(startOfDay(date), 1)).toISOString();
}

/** Splits `log` into local calendar days, oldest first. */
export function groupByDay(log: Log): TrainingDay[] {
  const days: TrainingDay[] = [];
  let dayEntries: LogEntry[] = [];
  // Comparing strings with this boundary avoids parsing a date for each entry.
  let nextDayTimestamp = '';

  for (const entry of log) {
    if (entry.createdAt >= nextDayTimestamp) {
      const date = startOfDay(entry.createdAt);
      nextDayTimestamp = getNextDayTimestamp(date);
      dayEntries = [];
      days.push({ date, entries: dayEntries });
    }

    dayEntries.push(entry);
  }

  return days;
}

function countEntriesBeforeDay(log: Log, day: Date | string): number {
  return countEntriesBefore(log, startOfDay(day).toISOString());
}

/** Returns the newest `entryCount` entries, and the rest of the oldest one's day. */
export function getRecentEntries(log: Log, entryCount: number): Log {
  const oldestEntry = log.at(-entryCount);

  return oldestEntry
    ? log.slice(countEntriesBeforeDay(log, oldestEntry.createdAt))
    : log;
}

/** Returns the entries of the last day in `log` before the day of `today`. */
export function getPreviousDayEntries(log: Log, today: Date): Log {
  const endIndex = countEntriesBeforeDay(log, today);
  const lastEntry = log[endIndex - 1];

  return lastEntry
    ? log.slice(countEntriesBeforeDay(log, lastEntry.createdAt), endIndex)
    : [];
}

import { countLeadingItems } from '@/domain/binary-search';
import type { Log, LogEntry } from '@/domain/log-entry';

export interface DeletedEntry {
  entry: LogEntry;
  /** The entry's index among the entries with its timestamp. */
  tieIndex: number;
}

function compareByTime(first: LogEntry, second: LogEntry): number {
  if (first.createdAt === second.createdAt) {
    return 0;
  }

  return first.createdAt < second.createdAt ? -1 : 1;
}

/** Orders `entries` by time; entries with equal timestamps keep their order. */
export function sortEntries(entries: readonly LogEntry[]): Log {
  return [...entries].sort(compareByTime);
}

export function countEntriesBefore(log: Log, timestamp: string): number {
  return countLeadingItems(log, entry => entry.createdAt < timestamp);
}

function countEntriesUpTo(log: Log, timestamp: string): number {
  return countLeadingItems(log, entry => entry.createdAt <= timestamp);
}

/** Ignores entries after `now`, which a wrong clock can leave in `log`. */
export function findLatestEntry(log: Log, now: Date): LogEntry | undefined {
  return log[countEntriesUpTo(log, now.toISOString()) - 1];
}

/** Inserts `entry` at `tieIndex` among equal timestamps, by default after them. */
export function insertEntry(
  log: Log,
  entry: LogEntry,
  tieIndex = Infinity
): Log {
  const tieStart = countEntriesBefore(log, entry.createdAt);
  const tieEnd = countEntriesUpTo(log, entry.createdAt);
  const nextLog = log.slice();
  nextLog.splice(Math.min(tieStart + tieIndex, tieEnd), 0, entry);

  return nextLog;
}

/** Removes the entry at `index`, and returns what `restoreEntries` needs. */
export function removeEntry(
  log: Log,
  index: number
): { log: Log; deletedEntry: DeletedEntry } {
  const nextLog = log.slice();
  const entry = nextLog.splice(index, 1)[0]!;
  const tieIndex = index - countEntriesBefore(log, entry.createdAt);

  return { log: nextLog, deletedEntry: { entry, tieIndex } };
}

/** Reverts `deletedEntries`, which are in deletion order. */
export function restoreEntries(
  log: Log,
  deletedEntries: readonly DeletedEntry[]
): Log {
  return deletedEntries.reduceRight(
    (nextLog, { entry, tieIndex }) => insertEntry(nextLog, entry, tieIndex),
    log
  );
}

/** Merges in linear time; on equal timestamps, entries of `log` come first. */
export function mergeLogs(log: Log, addedLog: Log): Log {
  const mergedLog: LogEntry[] = [];
  let index = 0;

  for (const addedEntry of addedLog) {
    while (
      index < log.length &&
      log[index]!.createdAt <= addedEntry.createdAt
    ) {
      mergedLog.push(log[index]!);
      index += 1;
    }

    mergedLog.push(addedEntry);
  }

  return mergedLog.concat(log.slice(index));
}

import type { Log, LogEntry } from '@/domain/log-entry';
import { groupByDay, type TrainingDay } from '@/domain/training-days';

export type HistoryItem =
  | { type: 'day'; key: string; day: TrainingDay }
  | {
      type: 'entry';
      key: string;
      entry: LogEntry;
      isRecord: boolean;
      isFirstRow: boolean;
      isLastRow: boolean;
    };

/** Flattens `log` into list items: days newest first, each followed by its entries. */
export function createHistoryItems(
  log: Log,
  recordIds: ReadonlySet<string>
): HistoryItem[] {
  return groupByDay(log)
    .reverse()
    .flatMap((day): HistoryItem[] => [
      { type: 'day', key: `day-${day.date.getTime()}`, day },
      ...[...day.entries].reverse().map((entry, index): HistoryItem => ({
        type: 'entry',
        key: entry.id,
        entry,
        isRecord: recordIds.has(entry.id),
        isFirstRow: index === 0,
        isLastRow: index === day.entries.length - 1
      }))
    ]);
}

import { findExercise } from '@/domain/exercises';
import type { Log, LogEntry } from '@/domain/log-entry';
import { planCsvImport } from '@/features/backup/csv/plan-csv-import';
import {
  MAX_ENTRY_COUNT,
  type ImportFailure
} from '@/features/backup/import-failure';
import type { ImportPlan, PlanOptions } from '@/features/backup/import-plan';
import type { ImportSource } from '@/features/backup/import-source';
import { memoizeByText } from '@/features/backup/memoize-by-text';
import { processInBatches, type Task } from '@/features/backup/task';

function* planBackupImport(entries: Log, log: Log): Task<ImportPlan> {
  const loggedIds = new Set(log.map(({ id }) => id));
  const resolveSpelling = memoizeByText(
    name => findExercise(log, name)?.name ?? name
  );
  const addedEntries: LogEntry[] = [];

  function addNewEntry(entry: LogEntry): void {
    if (!loggedIds.has(entry.id)) {
      const exercise = resolveSpelling(entry.exercise);
      addedEntries.push(
        exercise === entry.exercise ? entry : { ...entry, exercise }
      );
    }
  }

  yield* processInBatches(entries, batch => batch.forEach(addNewEntry));

  return {
    kind: 'plan',
    addedEntries,
    duplicateCount: entries.length - addedEntries.length,
    skippedRows: [],
    truncatedNameCount: 0
  };
}

/** Compares `source` with `options.log`, and changes neither. */
export function* planImport(
  source: ImportSource,
  options: PlanOptions
): Task<ImportPlan | ImportFailure> {
  const plan = yield* source.kind === 'backup'
    ? planBackupImport(source.entries, options.log)
    : planCsvImport(source, options);
  const capacity = Math.max(0, MAX_ENTRY_COUNT - options.log.length);

  return plan.addedEntries.length > capacity
    ? { kind: 'failure', reason: 'tooManyEntries' }
    : plan;
}

import {
  cleanExerciseText,
  getExerciseKey,
  MAX_EXERCISE_NAME_LENGTH
} from '@/domain/exercise-name';
import { resolveExerciseName } from '@/domain/exercises';
import { createLogEntry, type Log, type LogEntry } from '@/domain/log-entry';
import { sortEntries } from '@/domain/log-order';
import { createDuplicateMatcher } from '@/features/backup/csv/duplicate-matcher';
import { unescapeName } from '@/features/backup/csv/name-cell';
import {
  createRowParser,
  type SkipReason
} from '@/features/backup/csv/parse-row';
import type { CsvRow } from '@/features/backup/csv/read-rows';
import type { CsvTable } from '@/features/backup/csv/read-table';
import type {
  ImportPlan,
  PlanOptions,
  SkippedRows
} from '@/features/backup/import-plan';
import { memoizeByText } from '@/features/backup/memoize-by-text';
import {
  processInBatches,
  scaleProgress,
  type Task
} from '@/features/backup/task';

/** A name takes its spelling in `log`, or else its first spelling in the file. */
function createNameResolver(log: Log): (cell: string) => string {
  const namesByKey = new Map<string, string>();

  return memoizeByText(cell => {
    const resolvedName = resolveExerciseName(log, unescapeName(cell));
    const key = getExerciseKey(resolvedName);
    const name = namesByKey.get(key) ?? resolvedName;
    namesByKey.set(key, name);

    return name;
  });
}

function isNameTooLong(cell: string): boolean {
  return (
    cleanExerciseText(unescapeName(cell)).length > MAX_EXERCISE_NAME_LENGTH
  );
}

export function* planCsvImport(
  table: CsvTable,
  { log, choices, now, createId }: PlanOptions
): Task<ImportPlan> {
  const logProgressFraction = log.length / (log.length + table.rows.length);
  const matchDuplicate = yield* scaleProgress(
    createDuplicateMatcher(log),
    0,
    logProgressFraction
  );
  const parseRow = createRowParser(table, choices);
  const resolveName = createNameResolver(log);
  const nowTimestamp = now.toISOString();
  const addedEntries: LogEntry[] = [];
  const addedNameCells = new Set<string>();
  const skippedRows = new Map<SkipReason, SkippedRows>();
  let duplicateCount = 0;

  function skipRow({ rowNumber }: CsvRow, reason: SkipReason): void {
    const { count = 0, firstRowNumber = rowNumber } =
      skippedRows.get(reason) ?? {};
    skippedRows.set(reason, { reason, count: count + 1, firstRowNumber });
  }

  function planRow(row: CsvRow): void {
    const parsedRow = parseRow(row);

    if (typeof parsedRow === 'string') {
      skipRow(row, parsedRow);

      return;
    }

    const { weightKg, reps, date } = parsedRow;
    const exercise = resolveName(row.exercise);
    // Before noon, today's date without a time falls back to the start of the day.
    const createdAt =
      date.createdAt <= nowTimestamp ? date.createdAt : date.dayStart;

    if (matchDuplicate(exercise, parsedRow)) {
      duplicateCount += 1;
    } else if (createdAt === null || createdAt > nowTimestamp) {
      skipRow(row, 'futureDate');
    } else {
      addedNameCells.add(row.exercise);
      addedEntries.push(
        createLogEntry({ id: createId(), exercise, weightKg, reps, createdAt })
      );
    }
  }

  yield* scaleProgress(
    processInBatches(table.rows, batch => batch.forEach(planRow)),
    logProgressFraction,
    1
  );

  return {
    kind: 'plan',
    addedEntries: sortEntries(addedEntries),
    duplicateCount,
    skippedRows: [...skippedRows.values()],
    truncatedNameCount: [...addedNameCells].filter(isNameTooLong).length
  };
}

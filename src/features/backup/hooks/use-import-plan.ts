import { useCallback } from 'react';
import type { CsvChoices } from '@/features/backup/csv/parse-row';
import {
  useImportTask,
  type TaskState
} from '@/features/backup/hooks/use-import-task';
import type { ImportPlan } from '@/features/backup/import-plan';
import type { ImportSource } from '@/features/backup/import-source';
import { planImport } from '@/features/backup/plan-import';
import { runTask, type RunTaskOptions } from '@/features/backup/task';
import { createEntryId } from '@/lib/entry-id';
import { useStoreState } from '@/store/store-hooks';

function hasMissingChoice(source: ImportSource, choices: CsvChoices): boolean {
  return (
    source.kind === 'csv' &&
    ((source.unitlessRow !== undefined && choices.unit === null) ||
      (source.ambiguousDateRow !== undefined && choices.dateOrder === null))
  );
}

/** Plans the import of `source`. Never returns a plan for an earlier log or `choices`. */
export function useImportPlan(
  source: ImportSource,
  choices: CsvChoices
): TaskState<ImportPlan> | { kind: 'unanswered' } {
  const log = useStoreState(state => state.entries);
  const isUnanswered = hasMissingChoice(source, choices);

  const createPlan = useCallback(
    (options: RunTaskOptions) => {
      const task = planImport(source, {
        log,
        choices,
        now: new Date(),
        createId: createEntryId
      });

      return runTask(task, options);
    },
    [source, log, choices]
  );
  const state = useImportTask(isUnanswered ? null : createPlan);

  return isUnanswered ? { kind: 'unanswered' } : state;
}

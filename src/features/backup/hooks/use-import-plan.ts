import { useEffect, useState } from 'react';
import type { Log } from '@/domain/log-entry';
import type { CsvChoices } from '@/features/backup/csv/parse-row';
import type { ImportFailure } from '@/features/backup/import-failure';
import type { ImportPlan } from '@/features/backup/import-plan';
import type { ImportSource } from '@/features/backup/import-source';
import { planImport } from '@/features/backup/plan-import';
import { runTask } from '@/features/backup/task';
import { createEntryId } from '@/lib/entry-id';
import { useAppState } from '@/store/store-hooks';

type PlanState =
  | { kind: 'unanswered' }
  | { kind: 'running'; progress: number }
  | ImportPlan
  | ImportFailure;

interface PlanUpdate {
  log: Log;
  choices: CsvChoices;
  state: PlanState;
}

function hasOpenQuestion(source: ImportSource, choices: CsvChoices): boolean {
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
): PlanState {
  const log = useAppState(state => state.entries);
  const [update, setUpdate] = useState<PlanUpdate | null>(null);
  const isUnanswered = hasOpenQuestion(source, choices);

  useEffect(() => {
    if (isUnanswered) {
      return;
    }

    const controller = new AbortController();
    const options = { log, choices, now: new Date(), createId: createEntryId };

    void runTask(planImport(source, options), {
      signal: controller.signal,
      onProgress: progress =>
        setUpdate({ log, choices, state: { kind: 'running', progress } })
    }).then(state => state && setUpdate({ log, choices, state }));

    return () => controller.abort();
  }, [source, log, choices, isUnanswered]);

  if (isUnanswered) {
    return { kind: 'unanswered' };
  }

  return update?.log === log && update.choices === choices
    ? update.state
    : { kind: 'running', progress: 0 };
}

import type { Log } from '@/domain/log-entry';
import type { CsvChoices, SkipReason } from '@/features/backup/csv/parse-row';

export interface SkippedRows {
  reason: SkipReason;
  count: number;
  firstRowNumber: number;
}

/** What an import would do. Each row is added, a duplicate or skipped. */
export interface ImportPlan {
  kind: 'plan';
  addedEntries: Log;
  duplicateCount: number;
  skippedRows: SkippedRows[];
  /** The number of distinct names that were truncated for `addedEntries`. */
  truncatedNameCount: number;
}

export interface PlanOptions {
  log: Log;
  choices: CsvChoices;
  now: Date;
  createId: () => string;
}

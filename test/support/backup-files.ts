import { randomUUID } from 'node:crypto';
import { EXPORT_FORMATS } from '@/features/backup/export-formats';
import { parseImportSource } from '@/features/backup/import-source';
import { planImport } from '@/features/backup/plan-import';
import { runTask } from '@/features/backup/task';
import { buildSettings } from './factories';

export const CSV_HEADER = 'Date,Exercise,Weight,Unit,Reps';

/** Returns a CSV file with one row for each item, which overrides a valid row's cells. */
export function buildCsv(...rows) {
  const lines = rows.map(
    ({
      date = '2026-06-15 10:00',
      exercise = 'Squat',
      weight = 100,
      unit = 'kg',
      reps = 5
    }) => `"${date}","${exercise}","${weight}","${unit}","${reps}"`
  );

  return [CSV_HEADER, ...lines].join('\n');
}

export function exportState(format, state) {
  return runTask(EXPORT_FORMATS[format].serialize(state));
}

export function parseImportText(text) {
  return runTask(parseImportSource(text, buildSettings()));
}

/** Returns the plan for importing `text` into `log`, or the failure. */
export async function planTextImport(
  text,
  { log = [], unit = null, dateOrder = null, now = '2026-12-31T18:00' } = {}
) {
  const source = await parseImportText(text);
  const options = {
    log,
    choices: { unit, dateOrder },
    now: new Date(now),
    createId: randomUUID
  };

  return source.kind === 'failure'
    ? source
    : runTask(planImport(source, options));
}

/** Returns `field` of each entry that importing `text` adds. */
export async function getImportedValues(field, text, options) {
  const { addedEntries } = await planTextImport(text, options);

  return addedEntries.map(entry => entry[field]);
}

export function omitIds(entries) {
  return entries.map(entry => ({ ...entry, id: undefined }));
}

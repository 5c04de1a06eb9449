import { formatRFC3339 } from 'date-fns/formatRFC3339';
import { unparse } from 'papaparse';
import { createExerciseName } from '@/domain/exercise-name';
import type { LogEntry } from '@/domain/log-entry';
import { roundHalfUp } from '@/domain/rounding';
import type { Language } from '@/domain/settings';
import {
  convertWeight,
  getDisplayEstimate,
  MAX_WEIGHT,
  UNITS,
  type Unit
} from '@/domain/units';
import { formatDateCell } from '@/features/backup/csv/date-cell';
import { escapeName } from '@/features/backup/csv/name-cell';
import { memoizeByText } from '@/features/backup/memoize-by-text';
import { processInBatches, type Task } from '@/features/backup/task';
import type { StoredState } from '@/storage/stored-file';

/** Without it, Excel decodes the file with the system's legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';
const NEWLINE = '\r\n';

/** What a spreadsheet in each language expects. */
const SEPARATORS: Record<
  Language,
  { delimiter: string; decimalSeparator: string }
> = {
  en: { delimiter: ',', decimalSeparator: '.' },
  uk: { delimiter: ';', decimalSeparator: ',' }
};

/** Returns the weight in the unit that it was typed in, which restores `weightKg` exactly. */
function getExactWeight(weightKg: number): { weight: string; unit: Unit } {
  for (const unit of UNITS) {
    const weight = roundHalfUp(convertWeight(weightKg, 'kg', unit), 0.01);

    if (
      convertWeight(weight, unit, 'kg') === weightKg &&
      weight <= MAX_WEIGHT[unit]
    ) {
      return { weight: String(weight), unit };
    }
  }

  return { weight: weightKg.toPrecision(17), unit: 'kg' };
}

export function* serializeCsv({
  settings,
  entries
}: StoredState): Task<string> {
  const { delimiter, decimalSeparator } = SEPARATORS[settings.language];
  const escapeNameOnce = memoizeByText(name =>
    escapeName(createExerciseName(name))
  );
  const columnNames = [
    'Date',
    'Exercise',
    'Weight',
    'Unit',
    'Reps',
    `Estimated 1RM (${settings.unit})`,
    'Chalkset Timestamp'
  ];
  // A name may contain the delimiter of another language's spreadsheet.
  const quotes = columnNames.map(name => name === 'Exercise');
  const chunks = [columnNames.join(delimiter)];

  function formatCells(entry: LogEntry): string[] {
    const timestamp = formatRFC3339(entry.createdAt, { fractionDigits: 3 });
    const { weight, unit } = getExactWeight(entry.weightKg);
    const estimate = getDisplayEstimate(entry.e1rmKg, settings.unit);

    return [
      formatDateCell(timestamp),
      escapeNameOnce(entry.exercise),
      weight.replace('.', decimalSeparator),
      unit,
      String(entry.reps),
      String(estimate).replace('.', decimalSeparator),
      timestamp
    ];
  }

  yield* processInBatches(entries, batch => {
    chunks.push(
      unparse(batch.map(formatCells), { delimiter, newline: NEWLINE, quotes })
    );
  });

  return BYTE_ORDER_MARK + chunks.join(NEWLINE) + NEWLINE;
}

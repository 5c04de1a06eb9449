import { parse } from 'papaparse';

/**
 * The column names of Chalkset, Strong, Hevy and FitNotes in the form that
 * `normalizeColumnName` returns. An earlier alias takes precedence.
 */
const COLUMN_ALIASES = {
  date: ['date', 'starttime'],
  timestamp: ['chalksettimestamp'],
  exercise: ['exercise', 'exercisename', 'exercisetitle'],
  weightKg: ['weightkg', 'weightkgs'],
  weightLb: ['weightlb', 'weightlbs'],
  weight: ['weight'],
  unit: ['weightunit', 'unit'],
  reps: ['reps']
};

const DELIMITERS = [',', ';', '\t'];
const HEADER_SEARCH_LENGTH = 8192;
/** CRLF matches as LF. Its CR is removed when the last cell is trimmed. */
const NEWLINE_PATTERN = /\n|\r(?!\n)/;

export type Column = keyof typeof COLUMN_ALIASES;
type ColumnIndexes = Partial<Record<Column, number>>;

export interface CsvHeader {
  delimiter: string;
  newline: '\n' | '\r';
  /** Counted from 1, as in a spreadsheet. */
  rowNumber: number;
  cellCount: number;
  columnIndexes: ColumnIndexes;
}

function normalizeColumnName(name: string): string {
  return name.toLowerCase().replace(/[^a-z0-9]/g, '');
}

function findColumnIndexes(cells: string[]): ColumnIndexes {
  const names = cells.map(normalizeColumnName);

  return Object.fromEntries(
    Object.entries(COLUMN_ALIASES).map(([column, aliases]) => [
      column,
      aliases.map(alias => names.indexOf(alias)).find(index => index !== -1)
    ])
  );
}

function hasRequiredColumns(indexes: ColumnIndexes): boolean {
  return [
    indexes.date ?? indexes.timestamp,
    indexes.exercise,
    indexes.weightKg ?? indexes.weightLb ?? indexes.weight,
    indexes.reps
  ].every(index => index !== undefined);
}

/**
 * Finds the delimiter and the row that give the required columns. Papa Parse's
 * own delimiter detection is unreliable with title rows and decimal commas.
 */
export function findHeader(text: string): CsvHeader | null {
  const prefix = text.slice(0, HEADER_SEARCH_LENGTH);
  const newline = NEWLINE_PATTERN.exec(prefix)?.[0] === '\r' ? '\r' : '\n';

  for (const delimiter of DELIMITERS) {
    const { data } = parse<string[]>(prefix, { delimiter, newline });

    for (const [index, cells] of data.entries()) {
      const columnIndexes = findColumnIndexes(cells);

      if (hasRequiredColumns(columnIndexes)) {
        return {
          delimiter,
          newline,
          rowNumber: index + 1,
          cellCount: cells.length,
          columnIndexes
        };
      }
    }
  }

  return null;
}

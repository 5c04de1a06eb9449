import { parse, type ParseResult } from 'papaparse';
import {
  createDateParser,
  type ParsedDates
} from '@/features/backup/csv/date-cell';
import type { Column, CsvHeader } from '@/features/backup/csv/header';
import type { ImportFailure } from '@/features/backup/import-failure';
import type { Task } from '@/features/backup/task';

const CHUNK_LENGTH = 100_000;

/** The trimmed cells of one row, whichever app wrote it. */
export interface CsvRow {
  /** Counted from 1, as in a spreadsheet. */
  rowNumber: number;
  /** True if the row's cells do not correspond to the header's. */
  isMalformed: boolean;
  parsedDates: ParsedDates;
  date: string;
  exercise: string;
  weight: string;
  unit: string;
  reps: string;
}

interface Chunk extends Pick<ParseResult<string[]>, 'data' | 'errors'> {
  endIndex: number;
}

/**
 * Parses whole rows from `startIndex`. Papa Parse's own streaming takes a
 * substring of the remaining text for each chunk, which Hermes copies.
 */
function parseChunk(
  text: string,
  { delimiter, newline }: CsvHeader,
  startIndex: number
): Chunk {
  for (let length = CHUNK_LENGTH; ; length *= 2) {
    const newlineIndex = text.indexOf(newline, startIndex + length);
    const endIndex = newlineIndex === -1 ? text.length : newlineIndex + 1;
    const { data, errors } = parse<string[]>(text.slice(startIndex, endIndex), {
      delimiter,
      newline
    });

    if (endIndex === text.length) {
      return { data, errors, endIndex };
    }

    // A newline inside a quoted cell does not end a row, so the chunk must grow.
    if (!errors.some(({ code }) => code === 'MissingQuotes')) {
      return { data: data.slice(0, -1), errors, endIndex };
    }
  }
}

/** Returns the index of a row with an unclosed quote, whose cell then contains later rows. */
function findUnclosedQuote(
  { data, errors }: Chunk,
  newline: string
): number | undefined {
  return errors.find(
    ({ code, row = 0 }) =>
      code === 'MissingQuotes' ||
      data[row]?.some(cell => cell.includes(newline))
  )?.row;
}

function createRowReader(
  header: CsvHeader
): (cells: string[], rowNumber: number, isLastRow: boolean) => CsvRow {
  const parseDate = createDateParser();

  function getCell(cells: string[], column: Column): string {
    const index = header.columnIndexes[column];

    return index === undefined ? '' : (cells[index]?.trim() ?? '');
  }

  function getWeightCells(cells: string[]): Pick<CsvRow, 'weight' | 'unit'> {
    const weightKg = getCell(cells, 'weightKg');

    if (weightKg !== '') {
      return { weight: weightKg, unit: 'kg' };
    }

    const weightLb = getCell(cells, 'weightLb');

    return weightLb === ''
      ? { weight: getCell(cells, 'weight'), unit: getCell(cells, 'unit') }
      : { weight: weightLb, unit: 'lb' };
  }

  return (cells, rowNumber, isLastRow) => {
    const date = getCell(cells, 'date');
    const { weight, unit } = getWeightCells(cells);
    // Some spreadsheets omit empty trailing cells, but still end the line.
    const isTruncated = isLastRow && cells.length < header.cellCount;

    return {
      rowNumber,
      isMalformed: isTruncated || cells.length > header.cellCount,
      parsedDates: parseDate(date, getCell(cells, 'timestamp')),
      date,
      exercise: getCell(cells, 'exercise'),
      weight,
      unit,
      reps: getCell(cells, 'reps')
    };
  };
}

function hasText(cell: string): boolean {
  return cell.trim() !== '';
}

/** Returns the non-empty rows below `header`. */
export function* readRows(
  text: string,
  header: CsvHeader
): Task<CsvRow[] | ImportFailure> {
  const readRow = createRowReader(header);
  const rows: CsvRow[] = [];
  let rowNumber = 1;
  let startIndex = 0;

  while (startIndex < text.length) {
    if (startIndex > 0) {
      yield startIndex / text.length;
    }

    const chunk = parseChunk(text, header, startIndex);
    const quoteRowIndex = findUnclosedQuote(chunk, header.newline);

    if (quoteRowIndex !== undefined) {
      return {
        kind: 'failure',
        reason: 'unclosedQuote',
        rowNumber: rowNumber + quoteRowIndex
      };
    }

    const lastCells = chunk.endIndex === text.length ? chunk.data.at(-1) : null;

    for (const cells of chunk.data) {
      if (rowNumber > header.rowNumber && cells.some(hasText)) {
        rows.push(readRow(cells, rowNumber, cells === lastCells));
      }

      rowNumber += 1;
    }

    startIndex = chunk.endIndex;
  }

  return rows;
}

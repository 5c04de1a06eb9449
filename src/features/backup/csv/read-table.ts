import { findHeader } from '@/features/backup/csv/header';
import {
  findDecimalSeparator,
  parseNumberCell,
  type DecimalSeparator
} from '@/features/backup/csv/number-cell';
import { DATE_ORDERS, type DateOrder } from '@/features/backup/csv/parse-day';
import { readRows, type CsvRow } from '@/features/backup/csv/read-rows';
import type { ImportFailure } from '@/features/backup/import-failure';
import type { Task } from '@/features/backup/task';

/** A file's rows, and the conventions that only the whole file can show. */
export interface CsvTable {
  kind: 'csv';
  rows: CsvRow[];
  isChalksetExport: boolean;
  decimalSeparator: DecimalSeparator | null;
  dateOrder: DateOrder | null;
  /** The first row that needs the lifter to choose the date order. */
  ambiguousDateRow: CsvRow | undefined;
  /** The first row that needs the lifter to choose the unit. */
  unitlessRow: CsvRow | undefined;
}

/** False for a totals row or a note below the table, which have no date. */
function isWellFormed({ isMalformed, parsedDates }: CsvRow): boolean {
  return (
    !isMalformed && (parsedDates.dayFirst ?? parsedDates.monthFirst) !== null
  );
}

/** True if the date of `row` is valid in `order` only. */
function provesDateOrder({ parsedDates }: CsvRow, order: DateOrder): boolean {
  return (
    (parsedDates.dayFirst === null || parsedDates.monthFirst === null) &&
    parsedDates[order] !== null
  );
}

function hasAmbiguousDate({ parsedDates }: CsvRow): boolean {
  const { dayFirst, monthFirst } = parsedDates;

  return (
    dayFirst !== null &&
    monthFirst !== null &&
    dayFirst.createdAt !== monthFirst.createdAt
  );
}

export function* readTable(text: string): Task<CsvTable | ImportFailure> {
  const header = findHeader(text);

  if (header === null) {
    return { kind: 'failure', reason: 'unknownHeader' };
  }

  const rows = yield* readRows(text, header);

  if (!Array.isArray(rows)) {
    return rows;
  }

  const wellFormedRows = rows.filter(isWellFormed);
  const [dateOrder = null, conflictingOrder] = DATE_ORDERS.filter(order =>
    wellFormedRows.some(row => provesDateOrder(row, order))
  );

  if (conflictingOrder) {
    return { kind: 'failure', reason: 'mixedDateOrder' };
  }

  const decimalSeparator = findDecimalSeparator(
    new Set(wellFormedRows.map(row => row.weight))
  );

  return {
    kind: 'csv',
    rows,
    isChalksetExport: header.columnIndexes.timestamp !== undefined,
    decimalSeparator,
    dateOrder,
    ambiguousDateRow: dateOrder
      ? undefined
      : wellFormedRows.find(hasAmbiguousDate),
    unitlessRow: wellFormedRows.find(
      ({ weight, unit }) =>
        unit === '' && (parseNumberCell(weight, decimalSeparator) ?? 0) > 0
    )
  };
}

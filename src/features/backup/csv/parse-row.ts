import { MAX_REPS } from '@/domain/one-rep-max';
import { roundHalfUp } from '@/domain/rounding';
import { convertWeight, MAX_WEIGHT, type Unit } from '@/domain/units';
import type { ParsedDate } from '@/features/backup/csv/date-cell';
import { parseNumberCell } from '@/features/backup/csv/number-cell';
import type { DateOrder } from '@/features/backup/csv/parse-day';
import type { CsvRow } from '@/features/backup/csv/read-rows';
import type { CsvTable } from '@/features/backup/csv/read-table';
import { memoizeByText } from '@/features/backup/memoize-by-text';

const KG_PATTERN = /^(kgs?|kilograms?|кг)\.?$/i;
const LB_PATTERN = /^(lbs?|pounds?|фунт(и|ів|а)?)\.?$/i;

export type SkipReason =
  | 'notASet'
  | 'noWeight'
  | 'tooManyReps'
  | 'tooHeavy'
  | 'futureDate'
  | 'invalidDate'
  | 'invalidNumber'
  | 'unknownUnit'
  | 'malformed';

/** The lifter's answers. Each applies only where the file does not decide. */
export interface CsvChoices {
  unit: Unit | null;
  dateOrder: DateOrder | null;
}

export interface ParsedRow {
  weightKg: number;
  reps: number;
  date: ParsedDate;
}

function parseUnitCell(cell: string): Unit | null {
  if (KG_PATTERN.test(cell)) {
    return 'kg';
  }

  return LB_PATTERN.test(cell) ? 'lb' : null;
}

/** Returns a parser for the rows of `table`. `choices` must answer what it leaves open. */
export function createRowParser(
  table: CsvTable,
  choices: CsvChoices
): (row: CsvRow) => ParsedRow | SkipReason {
  // Without a proven or chosen order, each date is the same in both.
  const dateOrder = table.dateOrder ?? choices.dateOrder ?? 'dayFirst';
  const parseNumber = memoizeByText(cell =>
    parseNumberCell(cell, table.decimalSeparator)
  );
  const parseUnit = memoizeByText(cell =>
    cell === '' ? choices.unit : parseUnitCell(cell)
  );
  const parseWeight = memoizeByText(cell => {
    const weight = parseNumber(cell);

    return weight === null || table.isChalksetExport
      ? weight
      : roundHalfUp(weight, 0.01);
  });

  return row => {
    const weight = parseWeight(row.weight);
    const reps = parseNumber(row.reps);
    const unit = parseUnit(row.unit);
    const date = row.parsedDates[dateOrder];

    if (row.isMalformed) {
      return 'malformed';
    }

    if (reps === 0) {
      return 'notASet';
    }

    if (date === null) {
      return 'invalidDate';
    }

    if (weight === null || reps === null || reps < 0 || reps % 1 !== 0) {
      return 'invalidNumber';
    }

    if (weight <= 0) {
      return 'noWeight';
    }

    if (reps > MAX_REPS) {
      return 'tooManyReps';
    }

    if (unit === null) {
      return 'unknownUnit';
    }

    if (weight > MAX_WEIGHT[unit]) {
      return 'tooHeavy';
    }

    const weightKg = convertWeight(weight, unit, 'kg');

    // The conversion can underflow an unrounded weight to 0.
    return weightKg > 0 ? { weightKg, reps, date } : 'noWeight';
  };
}

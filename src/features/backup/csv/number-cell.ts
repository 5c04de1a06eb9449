export type DecimalSeparator = '.' | ',';

const DECIMAL_PATTERN = /^-?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/i;
/** "1 234", "1 234,5", "1,234.5" and "1.234,5": the first separator groups thousands. */
const GROUPED_PATTERN = /^\d{1,3}(\s\d{3}([.,]\d+)?|,\d{3}\.\d+|\.\d{3},\d+)$/;
/** "1,000" and "102.058": the separator may group thousands or start decimals. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Returns the decimal separator that `cells` prove, or null for none or both. */
export function findDecimalSeparator(
  cells: Iterable<string>
): DecimalSeparator | null {
  const decimals = [...cells].filter(
    cell => DECIMAL_PATTERN.test(cell) && !AMBIGUOUS_PATTERN.test(cell)
  );
  const hasDot = decimals.some(cell => cell.includes('.'));
  const hasComma = decimals.some(cell => cell.includes(','));

  if (hasDot === hasComma) {
    return null;
  }

  return hasDot ? '.' : ',';
}

function parseDecimal(cell: string): number {
  return Number(cell.replace(',', '.'));
}

function parseGroupedDecimal(cell: string): number {
  return parseDecimal(cell.replace(/\D/, ''));
}

function parseAmbiguousDecimal(
  cell: string,
  decimalSeparator: DecimalSeparator | null
): number | null {
  if (decimalSeparator === null) {
    // 10,000 is far above `MAX_WEIGHT`, so from "10.000" up the digits are decimals.
    return parseDecimal(cell) >= 10 ? parseDecimal(cell) : null;
  }

  return cell.includes(decimalSeparator)
    ? parseDecimal(cell)
    : parseGroupedDecimal(cell);
}

/** Returns 0 for an empty `cell`, and null if it is invalid or ambiguous. */
export function parseNumberCell(
  cell: string,
  decimalSeparator: DecimalSeparator | null
): number | null {
  if (cell === '') {
    return 0;
  }

  if (AMBIGUOUS_PATTERN.test(cell)) {
    return parseAmbiguousDecimal(cell, decimalSeparator);
  }

  if (GROUPED_PATTERN.test(cell)) {
    return parseGroupedDecimal(cell);
  }

  return DECIMAL_PATTERN.test(cell) ? parseDecimal(cell) : null;
}

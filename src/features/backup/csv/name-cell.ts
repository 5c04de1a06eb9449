const MONTH_PREFIXES =
  'jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec|січ|лют|бер|кві|тра|чер|лип|сер|вер|жов|лис|гру';

/** Text that a spreadsheet would evaluate or convert instead of showing it. */
const CONVERTIBLE_PATTERNS = [
  // A formula, a number, an error value, or the escape character itself.
  /^[=+\-@＝＋－＠\d.,(%$€£₴#']/,
  /^(true|false|істина|хибність)$/i,
  new RegExp(`^(${MONTH_PREFIXES})\\S* ?\\d`, 'i')
];

function isConvertible(text: string): boolean {
  return CONVERTIBLE_PATTERNS.some(pattern => pattern.test(text));
}

/** Adds a leading apostrophe where `name` needs one to stay text in a spreadsheet. */
export function escapeName(name: string): string {
  return isConvertible(name) ? `'${name}` : name;
}

/** The inverse of `escapeName`. Any other leading apostrophe is part of the name. */
export function unescapeName(cell: string): string {
  return cell.startsWith("'") && isConvertible(cell.slice(1))
    ? cell.slice(1)
    : cell;
}

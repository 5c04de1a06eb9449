import { parseISO } from 'date-fns/parseISO';

/** The earliest year that an edit or a CSV import can give an entry. */
export const MIN_ENTRY_YEAR = 1970;

const ISO_TIMESTAMP_PATTERN =
  /^(\d{4}-\d\d-\d\d[T ]\d\d:\d\d(?::\d\d(?:\.\d+)?)?) ?(Z|[+-]\d\d:?\d\d)?$/;
const NORMALIZED_LENGTH = 'YYYY-MM-DDTHH:mm:ss.sssZ'.length;

/** Returns ISO 8601 `text` in `Date.toISOString` form, or null if it is invalid. */
export function normalizeTimestamp(text: string): string | null {
  const [, dateTime, utcOffset = ''] = ISO_TIMESTAMP_PATTERN.exec(text) ?? [];

  if (dateTime === undefined) {
    return null;
  }

  // `toJSON` returns null for an invalid date, such as February 30.
  const timestamp: string | null = parseISO(dateTime + utcOffset).toJSON();

  // A UTC offset can move the year out of the four-digit range.
  return timestamp?.length === NORMALIZED_LENGTH ? timestamp : null;
}

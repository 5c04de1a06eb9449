import { formatRFC3339 } from 'date-fns/formatRFC3339';
import { isSameDay } from 'date-fns/isSameDay';
import { parseISO } from 'date-fns/parseISO';
import { MIN_ENTRY_YEAR, normalizeTimestamp } from '@/domain/timestamp';
import { parseDay, type DateOrder } from '@/features/backup/csv/parse-day';
import { memoizeByText } from '@/features/backup/memoize-by-text';

const MINUTE_MS = 60_000;
const LOCAL_TIME_LENGTH = 'YYYY-MM-DDTHH:mm:ss'.length;
/** A numeric offset must follow seconds, since "10:00-11:30" is a time range. */
const UTC_OFFSET_PATTERN = /(?:Z|:\d\d:[\d.]+ ?[+-]\d\d:?\d\d)$/;
const TIME_24_HOUR_PATTERN =
  /[T\s]([01]?\d|2[0-3]):([0-5]\d)(?::([0-5]\d)(?:\.\d+)?)?$/;
const TIME_12_HOUR_PATTERN =
  /\s(0?[1-9]|1[0-2]):([0-5]\d)(?::([0-5]\d))?\s?([AP]M)$/i;

export interface ParsedDate {
  /** Noon for a date without a time, so that travel does not change its day. */
  createdAt: string;
  /** The start of the day for a date without a time, otherwise null. */
  dayStart: string | null;
}

/** A cell's value in each date order; null where it is not a valid date. */
export type ParsedDates = Record<DateOrder, ParsedDate | null>;

function createParsedDate(day: Date, timeMatch: string[] | null): ParsedDate {
  const [, hours = 12, minutes = 0, seconds = 0, period] = timeMatch ?? [];
  const periodStartHour = period?.toUpperCase() === 'PM' ? 12 : 0;
  const date = new Date(day);
  date.setHours(
    period ? periodStartHour + (Number(hours) % 12) : Number(hours),
    Number(minutes),
    Number(seconds)
  );

  return {
    createdAt: date.toISOString(),
    dayStart: timeMatch ? null : day.toISOString()
  };
}

/** Parses ISO 8601 with a UTC offset, and returns null for any other `cell`. */
function parseTimestamp(cell: string): ParsedDates | null {
  const createdAt = UTC_OFFSET_PATTERN.test(cell) && normalizeTimestamp(cell);

  if (!createdAt || createdAt < String(MIN_ENTRY_YEAR)) {
    return null;
  }

  const parsedDate = { createdAt, dayStart: null };

  return { dayFirst: parsedDate, monthFirst: parsedDate };
}

/** Returns the local time of an ISO 8601 `timestamp` in a form that spreadsheets parse. */
export function formatDateCell(timestamp: string): string {
  return timestamp.slice(0, LOCAL_TIME_LENGTH).replace('T', ' ');
}

/** Compares with the clock time in `timestamp`, ignoring a dropped time or seconds. */
function matchesClockTime(
  { createdAt, dayStart }: ParsedDate,
  timestamp: string
): boolean {
  const clockTime = parseISO(formatDateCell(timestamp));

  return dayStart === null
    ? Math.abs(Date.parse(createdAt) - clockTime.getTime()) < MINUTE_MS
    : isSameDay(dayStart, clockTime);
}

/** True if none of `parsedDates` is the time of `timestamp`, at its own UTC offset or the phone's. */
function isDateEdited(parsedDates: ParsedDates, timestamp: string): boolean {
  const validDates = Object.values(parsedDates).filter(
    parsedDate => parsedDate !== null
  );

  return (
    validDates.length > 0 &&
    !validDates.some(
      parsedDate =>
        matchesClockTime(parsedDate, timestamp) ||
        matchesClockTime(
          parsedDate,
          formatRFC3339(normalizeTimestamp(timestamp)!)
        )
    )
  );
}

/**
 * Returns a parser for the dates of one file. The `timestampCell` of a Chalkset
 * export takes precedence over `dateCell`, unless the lifter edited the date.
 */
export function createDateParser(): (
  dateCell: string,
  timestampCell: string
) => ParsedDates {
  const parseDayOnce = memoizeByText(parseDay);

  function parseLocalDate(cell: string): ParsedDates {
    const timeMatch =
      TIME_24_HOUR_PATTERN.exec(cell) ?? TIME_12_HOUR_PATTERN.exec(cell);
    const days = parseDayOnce(cell.slice(0, timeMatch?.index));

    return {
      dayFirst: days.dayFirst && createParsedDate(days.dayFirst, timeMatch),
      monthFirst:
        days.monthFirst && createParsedDate(days.monthFirst, timeMatch)
    };
  }

  const parseDateCell = memoizeByText(
    cell => parseTimestamp(cell) ?? parseLocalDate(cell)
  );

  return (dateCell, timestampCell) => {
    const exactDates = parseTimestamp(timestampCell);
    const isExact =
      exactDates !== null &&
      (dateCell === formatDateCell(timestampCell) ||
        !isDateEdited(parseDateCell(dateCell), timestampCell));

    return isExact ? exactDates : parseDateCell(dateCell);
  };
}

import { MAX_EXERCISE_NAME_LENGTH } from '@/domain/exercise-name';
import type { Log, LogEntry } from '@/domain/log-entry';
import { sortEntries } from '@/domain/log-order';
import { MAX_REPS } from '@/domain/one-rep-max';
import { normalizeTimestamp } from '@/domain/timestamp';
import { MAX_WEIGHT } from '@/domain/units';
import { isObject } from '@/storage/type-guards';

const MAX_ESTIMATE_KG = 2 * MAX_WEIGHT.kg;

// Matches every valid `Date.toISOString` value except those on February 29.
const MONTH_AND_DAY =
  '(?:0[1-9]|1[0-2])-(?:0[1-9]|1[0-9]|2[0-8])|(?:0[13-9]|1[0-2])-(?:29|30)|(?:0[13578]|1[02])-31';
const NORMALIZED_TIMESTAMP_PATTERN = new RegExp(
  String.raw`^\d\d\d\d-(?:${MONTH_AND_DAY})T(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d\d\dZ$`
);

function hasEntryFields(value: unknown): value is LogEntry {
  if (!isObject(value)) {
    return false;
  }

  const { id, exercise, weightKg, reps, e1rmKg, createdAt } = value;

  return (
    typeof id === 'string' &&
    id !== '' &&
    typeof exercise === 'string' &&
    exercise !== '' &&
    exercise.length <= MAX_EXERCISE_NAME_LENGTH &&
    typeof weightKg === 'number' &&
    weightKg > 0 &&
    weightKg <= MAX_WEIGHT.kg &&
    typeof reps === 'number' &&
    reps >= 1 &&
    reps <= MAX_REPS &&
    reps % 1 === 0 &&
    typeof e1rmKg === 'number' &&
    e1rmKg > 0 &&
    e1rmKg <= MAX_ESTIMATE_KG &&
    typeof createdAt === 'string'
  );
}

/** Returns the log in `value`, or null if an entry is invalid or an id repeats. */
export function parseEntries(value: unknown): Log | null {
  if (!Array.isArray(value) || !value.every(hasEntryFields)) {
    return null;
  }

  const ids = new Set<string>();
  let previousTimestamp = '';
  let isOrdered = true;

  for (const entry of value) {
    // The pattern is 20 times faster than parsing, and matches what the app writes.
    const timestamp = NORMALIZED_TIMESTAMP_PATTERN.test(entry.createdAt)
      ? entry.createdAt
      : normalizeTimestamp(entry.createdAt);

    if (timestamp === null) {
      return null;
    }

    entry.createdAt = timestamp;
    ids.add(entry.id);
    isOrdered &&= previousTimestamp <= timestamp;
    previousTimestamp = timestamp;
  }

  if (ids.size < value.length) {
    return null;
  }

  return isOrdered ? value : sortEntries(value);
}

/** Stored in English in every language, and translated for display. */
export const UNNAMED_EXERCISE = 'Unnamed lift';

/** In UTF-16 code units, as TextInput's `maxLength` counts them. */
export const MAX_EXERCISE_NAME_LENGTH = 40;

const TRAILING_HIGH_SURROGATE_PATTERN = /[\uD800-\uDBFF]$/;

/** An import refuses a file with NUL or U+FFFD, so they count as whitespace. */
const WHITESPACE_PATTERN = /[\s\0\uFFFD]+/g;

/** Trims `text`, collapses inner whitespace and composes accents. */
export function cleanExerciseText(text: string): string {
  return text.normalize('NFC').replace(WHITESPACE_PATTERN, ' ').trim();
}

/** Returns a key that is equal for names that differ only by case or spacing. */
export function getExerciseKey(name: string): string {
  return cleanExerciseText(name).toLowerCase();
}

export function isUnnamedExercise(name: string): boolean {
  const key = getExerciseKey(name);

  return key === '' || key === UNNAMED_EXERCISE.toLowerCase();
}

/** Returns a valid `LogEntry.exercise` for any `text`, truncating it if needed. */
export function createExerciseName(text: string): string {
  const name = cleanExerciseText(text)
    .slice(0, MAX_EXERCISE_NAME_LENGTH)
    .replace(TRAILING_HIGH_SURROGATE_PATTERN, '')
    .trimEnd();

  return isUnnamedExercise(name) ? UNNAMED_EXERCISE : name;
}

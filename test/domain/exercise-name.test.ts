import { createExerciseName } from '@/domain/exercise-name';

test.each([
  ['trims and collapses spaces', '  Front \t squat ', 'Front squat'],
  ['composes accents', 'Жимов\u0438\u0438\u0306', 'Жимов\u0438\u0439'],
  ['names a blank exercise', '   ', 'Unnamed lift'],
  [
    'recognizes the unnamed exercise in any case',
    'unnamed LIFT',
    'Unnamed lift'
  ],
  ['truncates to 40 characters', 'x'.repeat(41), 'x'.repeat(40)],
  ['does not split a surrogate pair', `${'x'.repeat(39)}💪`, 'x'.repeat(39)],
  ['leaves no space after truncation', `${'x'.repeat(39)} y`, 'x'.repeat(39)]
])('createExerciseName %s', (_title, text, expected) => {
  expect(createExerciseName(text)).toBe(expected);
});

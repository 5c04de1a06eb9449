import * as fc from 'fast-check';
import { sortEntries } from '@/domain/log-order';
import { findRecordIds, isNewRecord } from '@/domain/records';
import { convertWeight } from '@/domain/units';
import { repsArbitrary } from '../support/arbitraries';
import { buildEntry } from '../support/factories';

const firstSquat = buildEntry({
  weightKg: 100,
  reps: 5,
  createdAt: '2026-06-01T23:56'
});

test.each([
  ['a higher estimate at a lower weight', { weightKg: 95, reps: 10 }],
  ['a higher weight with a lower estimate', { weightKg: 105, reps: 1 }],
  ['an increase of 0.01 kg', { weightKg: 100.01 }],
  [
    'a better set just after midnight',
    { weightKg: 105, createdAt: '2026-06-02T00:01' }
  ],
  ['a better set in another spelling', { exercise: 'SQUAT ', weightKg: 105 }]
])('after 100 kg × 5, %s is a record', (_title, fields) => {
  const entry = buildEntry(fields);

  expect([...findRecordIds([firstSquat, entry])]).toEqual([entry.id]);
});

test.each([
  ['an equal set', { weightKg: 100, reps: 5 }],
  ['a lighter set', { weightKg: 90 }],
  [
    'a better set on the first day',
    { weightKg: 105, createdAt: '2026-06-01T23:59' }
  ],
  ['the first set of another exercise', { exercise: 'Deadlift', weightKg: 180 }]
])('after 100 kg × 5, %s is not a record', (_title, fields) => {
  expect(findRecordIds([firstSquat, buildEntry(fields)]).size).toBe(0);
});

test.each([
  [225, 102.06],
  [135, 61.23]
])('neither of %d lb and %d kg beats the other', (weightLb, roundedKg) => {
  const exactKg = convertWeight(weightLb, 'lb', 'kg');
  const log = [
    buildEntry({
      weightKg: Math.min(exactKg, roundedKg),
      createdAt: '2026-06-01T10:00'
    }),
    buildEntry({ weightKg: Math.max(exactKg, roundedKg) })
  ];

  expect(findRecordIds(log).size).toBe(0);
});

test('"Unnamed lift" has no records', () => {
  const log = [
    buildEntry({ exercise: 'Unnamed lift', createdAt: '2026-06-01T10:00' }),
    buildEntry({ exercise: 'Unnamed lift', weightKg: 150 })
  ];

  expect(findRecordIds(log).size).toBe(0);
});

// Few distinct values produce ties. Daylight saving starts on March 29.
const entryArbitrary = fc
  .record({
    exercise: fc.constantFrom('Squat', 'Жим', 'жим', 'Unnamed lift'),
    weightKg: fc.integer({ min: 36, max: 46 }).map(step => step * 2.5),
    reps: repsArbitrary,
    createdAt: fc
      .tuple(
        fc.integer({ min: 27, max: 31 }),
        fc.constantFrom('00:00', '00:30', '12:00', '23:59:59.999')
      )
      .map(([day, time]) => `2026-03-${day}T${time}`)
  })
  .map(buildEntry);
const logArbitrary = fc
  .array(entryArbitrary, { maxLength: 40, size: 'max' })
  .map(sortEntries);

/** The quadratic reference: compares `entry` with each earlier entry. */
function isRecordByDefinition(entry, index, log) {
  const formatDay = ({ createdAt }) => new Date(createdAt).toDateString();
  const earlierEntries = log
    .slice(0, index)
    .filter(
      ({ exercise }) => exercise.toLowerCase() === entry.exercise.toLowerCase()
    );

  return (
    entry.exercise !== 'Unnamed lift' &&
    earlierEntries.some(earlier => formatDay(earlier) !== formatDay(entry)) &&
    ['e1rmKg', 'weightKg'].some(field =>
      earlierEntries.every(earlier => entry[field] > earlier[field] + 0.005)
    )
  );
}

test('findRecordIds matches the quadratic reference', () => {
  fc.assert(
    fc.property(logArbitrary, log => {
      const expectedIds = log.filter(isRecordByDefinition).map(({ id }) => id);

      expect(findRecordIds(log)).toEqual(new Set(expectedIds));
    })
  );
});

test('isNewRecord agrees with the marks of the log that includes the entry', () => {
  fc.assert(
    fc.property(logArbitrary, entryArbitrary, (log, entry) => {
      const recordIds = findRecordIds(sortEntries([...log, entry]));

      expect(isNewRecord(log, entry)).toBe(recordIds.has(entry.id));
    })
  );
});

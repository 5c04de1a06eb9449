import * as fc from 'fast-check';
import { DEFAULT_INVENTORY } from '@/domain/equipment';
import { createExerciseName } from '@/domain/exercise-name';
import { createLogEntry } from '@/domain/log-entry';
import { sortEntries } from '@/domain/log-order';
import { REST_DURATIONS } from '@/domain/settings';
import { convertWeight, MAX_WEIGHT } from '@/domain/units';

export function createDecimalArbitrary(minimum, maximum) {
  return fc
    .integer({ min: Math.round(minimum * 100), max: Math.round(maximum * 100) })
    .map(hundredths => hundredths / 100);
}

export const unitArbitrary = fc.constantFrom('kg', 'lb');
export const languageArbitrary = fc.constantFrom('en', 'uk');
export const repsArbitrary = fc.integer({ min: 1, max: 12 });
export const warmupSetCountArbitrary = fc.constantFrom(3, 4, 5);

/** A weight as a lifter can type it, with its unit. */
export const typedWeightArbitrary = unitArbitrary.chain(unit =>
  createDecimalArbitrary(0.01, MAX_WEIGHT[unit]).map(weight => ({
    weight,
    unit
  }))
);

function createInventoryArbitrary(unit) {
  const pairCount = fc.oneof(fc.nat(20), fc.constant('unlimited'));

  return fc.tuple(
    ...DEFAULT_INVENTORY[unit].map(({ plate }) =>
      pairCount.map(count => ({ plate, pairCount: count }))
    )
  );
}

export const settingsArbitrary = fc.record({
  unit: unitArbitrary,
  theme: fc.constantFrom('system', 'light', 'dark'),
  language: languageArbitrary,
  barKg: createDecimalArbitrary(0, 100),
  barLb: createDecimalArbitrary(0, 220),
  warmupSets: warmupSetCountArbitrary,
  inventoryKg: createInventoryArbitrary('kg'),
  inventoryLb: createInventoryArbitrary('lb'),
  collarKg: createDecimalArbitrary(0, 10),
  collarLb: createDecimalArbitrary(0, 22),
  fewerPlateChanges: fc.boolean(),
  restSeconds: fc.constantFrom(...REST_DURATIONS)
});

const timestampArbitrary = fc
  .oneof(
    fc.date({
      min: new Date('2010-01-01'),
      max: new Date('2026-06-01'),
      noInvalidDate: true
    }),
    // A repeated value produces entries with equal timestamps.
    fc.constant(new Date('2026-03-02T16:05Z'))
  )
  .map(date => date.toISOString());

const entryArbitrary = fc
  .record({
    id: fc.stringMatching(/^[\w-]{21}$/),
    exercise: fc
      .oneof(
        fc.constantFrom('Squat', 'Жим лежачи', ''),
        fc.string(),
        fc.string({ unit: 'grapheme', maxLength: 45 })
      )
      .map(createExerciseName),
    weightKg: typedWeightArbitrary.map(({ weight, unit }) =>
      convertWeight(weight, unit, 'kg')
    ),
    reps: repsArbitrary,
    createdAt: timestampArbitrary
  })
  .map(createLogEntry);

const logArbitrary = fc
  .uniqueArray(entryArbitrary, { selector: ({ id }) => id })
  .map(sortEntries);

export const stateArbitrary = fc.record({
  settings: settingsArbitrary,
  entries: logArbitrary
});

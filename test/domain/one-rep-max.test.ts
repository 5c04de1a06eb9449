import * as fc from 'fast-check';
import {
  estimateOneRepMax,
  estimateRepMax,
  REP_MAX_TABLE_REPS
} from '@/domain/one-rep-max';
import { convertWeight, getDisplayEstimate } from '@/domain/units';
import { unitArbitrary } from '../support/arbitraries';

function getDisplayedEstimates(weight, unit, reps) {
  const { epley, brzycki, average } = estimateOneRepMax(
    convertWeight(weight, unit, 'kg'),
    reps
  );

  return [epley, brzycki, average].map(estimateKg =>
    getDisplayEstimate(estimateKg, unit)
  );
}

test.each([
  [100, 'kg', 5, [116.5, 112.5, 114.5]],
  [100, 'kg', 1, [100, 100, 100]],
  [80, 'kg', 10, [106.5, 106.5, 106.5]],
  [1000, 'kg', 12, [1400, 1440, 1420]],
  [225, 'lb', 5, [263, 253, 258]],
  [2200, 'lb', 12, [3080, 3168, 3124]],
  [81.25, 'kg', 12, [114, 117, 115.5]],
  [467.5, 'lb', 12, [655, 673, 664]],
  [372.5, 'lb', 12, [522, 536, 529]],
  [375, 'lb', 9, [488, 482, 485]],
  [482.5, 'lb', 12, [676, 695, 685]],
  [477.5, 'lb', 12, [669, 688, 678]],
  [86.25, 'kg', 12, [121, 124, 122.5]],
  [43.75, 'kg', 12, [61.5, 63, 62]],
  [577.5, 'lb', 12, [809, 832, 820]],
  [75, 'lb', 7, [93, 90, 91]]
])(
  '%d %s × %d has Epley, Brzycki and average %j',
  (weight, unit, reps, expected) => {
    expect(getDisplayedEstimates(weight, unit, reps)).toEqual(expected);
  }
);

test.each([
  [100, 'kg', 5, [109.5, 106, 100, 91.5, 86, 80.5]],
  [100, 'kg', 1, [95.5, 92.5, 87.5, 80, 75, 70.5]],
  [80, 'kg', 10, [102, 99, 93, 85, 80, 75]],
  [1000, 'kg', 12, [1356, 1316, 1239.5, 1132.5, 1065, 1000]],
  [225, 'lb', 5, [246, 239, 225, 206, 193, 182]],
  [2200, 'lb', 12, [2983, 2895, 2727, 2491, 2343, 2200]],
  [81.25, 'kg', 12, [110, 107, 100.5, 92, 86.5, 81.5]],
  [467.5, 'lb', 12, [634, 615, 580, 529, 498, 468]],
  [372.5, 'lb', 12, [505, 490, 462, 422, 397, 373]],
  [375, 'lb', 9, [463, 449, 423, 387, 364, 341]],
  [482.5, 'lb', 12, [654, 635, 598, 546, 514, 483]],
  [477.5, 'lb', 12, [647, 628, 592, 541, 509, 478]],
  [86.25, 'kg', 12, [117, 113.5, 107, 97.5, 92, 86.5]],
  [43.75, 'kg', 12, [59.5, 57.5, 54, 49.5, 46.5, 44]],
  [577.5, 'lb', 12, [783, 760, 716, 654, 615, 578]]
])('%d %s × %d has rep maxes %j', (weight, unit, reps, expected) => {
  const { average } = estimateOneRepMax(
    convertWeight(weight, unit, 'kg'),
    reps
  );

  const loads = REP_MAX_TABLE_REPS.map(tableReps =>
    getDisplayEstimate(estimateRepMax(average, tableReps), unit)
  );

  expect(loads).toEqual(expected);
});

test('the Epley estimate rounds as integer arithmetic does', () => {
  // Multiples of 0.25 produce many ties.
  const quarterCountArbitrary = fc.integer({ min: 1, max: 4000 });

  fc.assert(
    fc.property(
      quarterCountArbitrary,
      unitArbitrary,
      fc.integer({ min: 2, max: 12 }),
      (quarterCount, unit, repCount) => {
        const stepsPerUnit = unit === 'kg' ? 2 : 1;
        const expectedSteps = Math.floor(
          (quarterCount * (30 + repCount) * stepsPerUnit + 60) / 120
        );

        const [epley] = getDisplayedEstimates(quarterCount / 4, unit, repCount);

        expect(epley).toBe(expectedSteps / stepsPerUnit);
      }
    ),
    { numRuns: 3000 }
  );
});

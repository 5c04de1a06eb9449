import * as fc from 'fast-check';
import {
  convertWeight,
  getDisplayEstimate,
  getDisplayWeight
} from '@/domain/units';
import { typedWeightArbitrary } from '../support/arbitraries';

test('a typed weight is shown as typed after it is stored in kilograms', () => {
  fc.assert(
    fc.property(typedWeightArbitrary, ({ weight, unit }) => {
      expect(getDisplayWeight(convertWeight(weight, unit, 'kg'), unit)).toBe(
        weight
      );
    }),
    { numRuns: 2000 }
  );
});

test.each([
  [100, 'lb', 220.5],
  [62.75, 'lb', 138.3],
  [102.05828325, 'kg', 102.1]
])('%d kg has one decimal in %s: %d', (weightKg, unit, expected) => {
  expect(getDisplayWeight(weightKg, unit)).toBe(expected);
});

test('an estimate of 100 kg is 220 in whole pounds', () => {
  expect(getDisplayEstimate(100, 'lb')).toBe(220);
});

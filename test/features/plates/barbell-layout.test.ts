import * as fc from 'fast-check';
import { DEFAULT_INVENTORY } from '@/domain/equipment';
import {
  COLLAR_WIDTH,
  HALF_BAR_LENGTH,
  layOutBarbell,
  MIN_LABEL_WIDTH,
  SHOULDER_WIDTH
} from '@/features/plates/barbell-layout';
import { unitArbitrary } from '../../support/arbitraries';

const layoutArbitrary = unitArbitrary.chain(unit =>
  fc
    .tuple(
      ...DEFAULT_INVENTORY[unit].map(({ plate }) =>
        fc.nat(30).map(count => ({ plate, count }))
      )
    )
    .map(groups =>
      layOutBarbell(
        groups.filter(({ count }) => count > 0),
        unit,
        true
      )
    )
);

test('any stack fits on the sleeve with its collar', () => {
  fc.assert(
    fc.property(layoutArbitrary, ({ sleeveOffset, collarOffset }) => {
      expect(sleeveOffset).toBeGreaterThan(SHOULDER_WIDTH);
      expect(collarOffset + COLLAR_WIDTH).toBeLessThan(HALF_BAR_LENGTH);
    })
  );
});

test('each plate group is at least as wide as a label', () => {
  fc.assert(
    fc.property(layoutArbitrary, ({ groups }) => {
      expect(
        Math.min(...groups.map(({ width }) => width))
      ).toBeGreaterThanOrEqual(MIN_LABEL_WIDTH);
    })
  );
});

import { DEFAULT_INVENTORY } from '@/domain/equipment';
import { getPlateAppearance } from '@/features/plates/plate-appearance';
import { calculateContrastRatio } from '../../support/contrast';

test.each(['kg', 'lb'])(
  'each %s plate has a label with 4.5:1 contrast',
  unit => {
    const ratios = DEFAULT_INVENTORY[unit]
      .map(({ plate }) => getPlateAppearance(plate, unit))
      .map(({ fill, label }) => calculateContrastRatio(fill, label));

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
  }
);

import * as fc from 'fast-check';
import { DEFAULT_INVENTORY } from '@/domain/equipment';
import { createDecimalArbitrary, unitArbitrary } from './arbitraries';

/** `pairCounts` maps a plate size to its pair count; any other size has none. */
export function buildInventory(unit, pairCounts) {
  return DEFAULT_INVENTORY[unit].map(({ plate }) => ({
    plate,
    pairCount: pairCounts[plate] ?? 0
  }));
}

export function buildEquipment({ unit = 'kg', pairCounts, ...fields } = {}) {
  return {
    unit,
    barWeight: unit === 'kg' ? 20 : 45,
    collarWeight: 0,
    inventory: pairCounts
      ? buildInventory(unit, pairCounts)
      : DEFAULT_INVENTORY[unit],
    ...fields
  };
}

/** Converts [25, 25, 10] to a stack. */
export function groupPlates(plates) {
  return [...new Set(plates)].map(plate => ({
    plate,
    count: plates.filter(otherPlate => otherPlate === plate).length
  }));
}

/** Converts a stack to [25, 25, 10]. */
export function flattenPlates(groups) {
  return groups.flatMap(({ plate, count }) => Array(count).fill(plate));
}

/** Equipment with few enough plates for `enumerateLoads`. */
export const smallEquipmentArbitrary = unitArbitrary
  .chain(unit =>
    fc.record({
      unit: fc.constant(unit),
      barWeight: fc.oneof(fc.constant(20), createDecimalArbitrary(0, 50)),
      collarWeight: fc.oneof(fc.constant(0), createDecimalArbitrary(0, 5)),
      pairCounts: fc.dictionary(
        fc.constantFrom(
          ...DEFAULT_INVENTORY[unit].map(({ plate }) => String(plate))
        ),
        fc.nat(3),
        { minKeys: 3, maxKeys: 6 }
      )
    })
  )
  .map(buildEquipment);

/**
 * Tries every combination of plates. Returns each load in hundredths, ascending,
 * with the combination that has the most heavy plates.
 */
export function enumerateLoads({ inventory, barWeight, collarWeight }) {
  const combinations = inventory.reduce(
    (stacks, { plate, pairCount }) =>
      stacks.flatMap(plates =>
        Array.from({ length: pairCount + 1 }, (_, count) => [
          ...plates,
          ...Array(count).fill(plate)
        ])
      ),
    [[]]
  );
  const loads = new Map();

  // A later combination has more heavy plates, and replaces an earlier one.
  for (const plates of combinations) {
    const sideWeight = plates.reduce((total, plate) => total + plate, 0);
    const collarsWeight = plates.length > 0 ? 2 * collarWeight : 0;
    const hundredths = Math.round(
      100 * (barWeight + collarsWeight + 2 * sideWeight)
    );
    loads.set(hundredths, { hundredths, plates });
  }

  return [...loads.values()].sort(
    (first, second) => first.hundredths - second.hundredths
  );
}

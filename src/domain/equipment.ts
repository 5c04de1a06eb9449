import type { Unit } from '@/domain/units';

export type PairCount = number | 'unlimited';

export interface PlateStock {
  plate: number;
  pairCount: PairCount;
}

/** One item for each plate size of a unit, heaviest first. */
export type PlateInventory = readonly PlateStock[];

/** What a lifter loads a bar with. All weights are in `unit`. */
export interface Equipment {
  unit: Unit;
  barWeight: number;
  /** The weight of one collar; 0 for none. */
  collarWeight: number;
  inventory: PlateInventory;
}

export const MAX_PAIR_COUNT = 20;
export const MAX_BAR_WEIGHT: Record<Unit, number> = { kg: 100, lb: 220 };
export const MAX_COLLAR_WEIGHT: Record<Unit, number> = { kg: 10, lb: 22 };

export const STANDARD_BAR_WEIGHTS: Record<Unit, readonly number[]> = {
  kg: [20, 15, 10],
  lb: [45, 35, 25]
};

export const STANDARD_PLATES: Record<Unit, readonly number[]> = {
  kg: [25, 20, 15, 10, 5, 2.5, 1.25],
  lb: [45, 35, 25, 10, 5, 2.5]
};

const OPTIONAL_PLATES: Record<Unit, readonly number[]> = {
  kg: [2, 1.5, 1, 0.5, 0.25],
  lb: [55, 15, 1.25, 0.5]
};

function createDefaultInventory(unit: Unit): PlateInventory {
  return [...STANDARD_PLATES[unit], ...OPTIONAL_PLATES[unit]]
    .sort((first, second) => second - first)
    .map(plate => ({
      plate,
      pairCount: STANDARD_PLATES[unit].includes(plate) ? 'unlimited' : 0
    }));
}

export const DEFAULT_INVENTORY: Record<Unit, PlateInventory> = {
  kg: createDefaultInventory('kg'),
  lb: createDefaultInventory('lb')
};

export function getPairLimit({ pairCount }: PlateStock): number {
  return pairCount === 'unlimited' ? Infinity : pairCount;
}

/** Returns the plate sizes of which the lifter has at least one pair. */
export function getOwnedStock(inventory: PlateInventory): PlateInventory {
  return inventory.filter(({ pairCount }) => pairCount !== 0);
}

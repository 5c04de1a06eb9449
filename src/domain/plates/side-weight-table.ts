import {
  getPairLimit,
  type Equipment,
  type PlateInventory
} from '@/domain/equipment';
import type { PlateGroup, PlateStack } from '@/domain/plates/plate-stack';
import { MAX_WEIGHT } from '@/domain/units';

/** Every plate is a multiple of 0.25 kg or lb, so the table's sums count quarters. */
const QUARTERS_PER_UNIT = 4;

/** The table must extend past the largest estimate, which is 1.42 × `MAX_WEIGHT`. */
const MAX_LOAD_RATIO = 1.5;

const UNREACHABLE = -1;

interface SideWeightTable {
  /** Every weight that the plates can make on one side, ascending from 0. */
  sideWeights: readonly number[];
  /** For each sum, the greatest `index` at which `inventory.slice(index)` can make it. */
  startIndexes: Int8Array;
}

/** Solves the bounded subset-sum problem in one pass for each plate size, lightest first. */
function createTable({ inventory, unit }: Equipment): SideWeightTable {
  const maxSum = ((MAX_WEIGHT[unit] * MAX_LOAD_RATIO) / 2) * QUARTERS_PER_UNIT;
  const startIndexes = new Int8Array(maxSum + 1).fill(UNREACHABLE);
  startIndexes[0] = inventory.length;

  for (let index = inventory.length - 1; index >= 0; index -= 1) {
    const stock = inventory[index]!;
    const size = stock.plate * QUARTERS_PER_UNIT;
    const pairLimit = getPairLimit(stock);
    const usedCounts = new Uint16Array(maxSum + 1);

    for (let sum = 0; sum + size <= maxSum; sum += 1) {
      if (
        startIndexes[sum] !== UNREACHABLE &&
        startIndexes[sum + size] === UNREACHABLE &&
        usedCounts[sum]! < pairLimit
      ) {
        startIndexes[sum + size] = index;
        usedCounts[sum + size] = usedCounts[sum]! + 1;
      }
    }
  }

  const sideWeights: number[] = [];
  startIndexes.forEach((startIndex, sum) => {
    if (startIndex !== UNREACHABLE) {
      sideWeights.push(sum / QUARTERS_PER_UNIT);
    }
  });

  return { sideWeights, startIndexes };
}

const tableCache = new WeakMap<PlateInventory, SideWeightTable>();

/** Inventories are immutable, so each table is built once and freed with its inventory. */
function getTable(equipment: Equipment): SideWeightTable {
  let table = tableCache.get(equipment.inventory);

  if (!table) {
    table = createTable(equipment);
    tableCache.set(equipment.inventory, table);
  }

  return table;
}

/** Returns every weight that the plates can make on one side, ascending from 0. */
export function getSideWeights(equipment: Equipment): readonly number[] {
  return getTable(equipment).sideWeights;
}

/**
 * Returns the stack with the most heavy plates that weighs `sideWeight`, which
 * must come from `getSideWeights`.
 */
export function selectPlates(
  sideWeight: number,
  equipment: Equipment
): PlateStack {
  const { startIndexes } = getTable(equipment);
  const stack: PlateGroup[] = [];
  let remainder = sideWeight * QUARTERS_PER_UNIT;

  equipment.inventory.forEach((stock, index) => {
    const size = stock.plate * QUARTERS_PER_UNIT;
    let count = Math.min(Math.floor(remainder / size), getPairLimit(stock));

    // Take fewer until the lighter plates can make the rest.
    while (startIndexes[remainder - count * size]! <= index) {
      count -= 1;
    }

    if (count > 0) {
      stack.push({ plate: stock.plate, count });
      remainder -= count * size;
    }
  });

  return stack;
}

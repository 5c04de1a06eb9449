import {
  getPairLimit,
  type Equipment,
  type PlateInventory
} from '@/domain/equipment';
import { fromFixedPoint, toFixedPoint } from '@/domain/plates/fixed-point';

export interface PlateGroup {
  plate: number;
  /** At least 1. */
  count: number;
}

/** The plates on one side of the bar, heaviest and innermost first. */
export type PlateStack = readonly PlateGroup[];

/** What to do on each side. Both lists are in the order that the plates are moved. */
export interface PlateChange {
  takeOff: readonly PlateGroup[];
  putOn: readonly PlateGroup[];
}

export function countPlates(groups: readonly PlateGroup[]): number {
  return groups.reduce((total, { count }) => total + count, 0);
}

export function countPlatesOfSize(stack: PlateStack, plate: number): number {
  return stack.find(group => group.plate === plate)?.count ?? 0;
}

export function hasCollars(
  stack: PlateStack,
  { collarWeight }: Equipment
): boolean {
  return stack.length > 0 && collarWeight > 0;
}

/** Returns the fixed-point load with `sideWeight` in plates per side. An empty bar has no collars. */
export function getFixedPointLoad(
  sideWeight: number,
  { barWeight, collarWeight }: Equipment
): number {
  return toFixedPoint(
    sideWeight === 0 ? barWeight : barWeight + 2 * (sideWeight + collarWeight)
  );
}

/** Returns the total load with `stack` on each side. */
export function getStackLoad(stack: PlateStack, equipment: Equipment): number {
  const sideWeight = stack.reduce(
    (total, { plate, count }) => total + plate * count,
    0
  );

  return fromFixedPoint(getFixedPointLoad(sideWeight, equipment));
}

/** Returns `stack` with `delta` more plates of the size `plate`. */
export function changePlateCount(
  stack: PlateStack,
  plate: number,
  delta: number
): PlateStack {
  return stack
    .filter(group => group.plate !== plate)
    .concat({ plate, count: countPlatesOfSize(stack, plate) + delta })
    .filter(({ count }) => count > 0)
    .sort((first, second) => second.plate - first.plate);
}

/** Returns `stack` without the plates that `inventory` lacks. */
export function limitStack(
  stack: PlateStack,
  inventory: PlateInventory
): PlateStack {
  return inventory
    .map(stock => ({
      plate: stock.plate,
      count: Math.min(
        countPlatesOfSize(stack, stock.plate),
        getPairLimit(stock)
      )
    }))
    .filter(({ count }) => count > 0);
}

/** Returns the plates of `stack` from its first difference with `otherStack` outward. */
function getUnsharedPlates(
  stack: PlateStack,
  otherStack: PlateStack
): PlateGroup[] {
  for (let index = 0; index < stack.length; index += 1) {
    const { plate, count } = stack[index]!;
    const otherGroup = otherStack[index];
    const otherCount = otherGroup?.plate === plate ? otherGroup.count : 0;

    if (count > otherCount) {
      return [{ plate, count: count - otherCount }, ...stack.slice(index + 1)];
    }

    if (count < otherCount) {
      return stack.slice(index + 1);
    }
  }

  return [];
}

/** Every plate outside a changed plate comes off, even if it goes back on. */
export function getPlateChange(from: PlateStack, to: PlateStack): PlateChange {
  return {
    takeOff: getUnsharedPlates(from, to).reverse(),
    putOn: getUnsharedPlates(to, from)
  };
}

/** A weight has two decimals, and a share of it such as 32.5% has three more. */
const SCALE = 100_000;

/** Converts `weight` to an integer, so that sums and ties are exact. */
export function toFixedPoint(weight: number): number {
  return Math.round(weight * SCALE);
}

export function fromFixedPoint(fixedPointWeight: number): number {
  return fixedPointWeight / SCALE;
}

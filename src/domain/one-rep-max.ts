export const MAX_REPS = 12;
export const REP_MAX_TABLE_REPS = [2, 3, 5, 8, 10, 12] as const;
export const PERCENT_TABLE_PERCENTS = [
  100, 95, 90, 85, 80, 75, 70, 65, 60, 55, 50
] as const;

export interface OneRepMaxEstimate {
  epley: number;
  brzycki: number;
  average: number;
}

/** Returns unrounded estimates in the unit of `weight`. */
export function estimateOneRepMax(
  weight: number,
  reps: number
): OneRepMaxEstimate {
  if (reps === 1) {
    return { epley: weight, brzycki: weight, average: weight };
  }

  const epley = weight * (1 + reps / 30);
  const brzycki = (weight * 36) / (37 - reps);

  return { epley, brzycki, average: (epley + brzycki) / 2 };
}

/** Returns the unrounded load for `reps`: the average of both inverse formulas. */
export function estimateRepMax(oneRepMax: number, reps: number): number {
  const epley = oneRepMax / (1 + reps / 30);
  const brzycki = (oneRepMax * (37 - reps)) / 36;

  return (epley + brzycki) / 2;
}

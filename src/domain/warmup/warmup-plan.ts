import type { Equipment } from '@/domain/equipment';
import {
  calculatePlateLoad,
  type PlateLoad,
  type PlateResult
} from '@/domain/plates/plate-load';
import { roundHalfUp } from '@/domain/rounding';
import type { WarmupSetCount } from '@/domain/settings';
import { minimizePlateMoves } from '@/domain/warmup/fewest-moves';
import { WARMUP_SCHEMES, type WarmupStep } from '@/domain/warmup/schemes';

interface WarmupInput {
  workingWeight: number;
  setCount: WarmupSetCount;
  fewerPlateChanges: boolean;
  equipment: Equipment;
}

interface WarmupSet extends WarmupStep {
  load: PlateLoad;
}

export interface WarmupPlan {
  /** Empty if the working weight is below the bar. */
  sets: readonly WarmupSet[];
  workingLoad: PlateResult;
}

export function planWarmup({
  workingWeight: requestedWeight,
  setCount,
  fewerPlateChanges,
  equipment
}: WarmupInput): WarmupPlan {
  const workingLoad = calculatePlateLoad(requestedWeight, equipment);

  if (workingLoad.status === 'barOnly') {
    return { sets: [], workingLoad };
  }

  const workingWeight =
    workingLoad.status === 'aboveInventory'
      ? workingLoad.achieved
      : requestedWeight;
  const sets = WARMUP_SCHEMES[setCount].map(step => ({
    ...step,
    load: calculatePlateLoad((workingWeight * step.percent) / 100, equipment)
  }));

  // A bar of 0 with no plates gives a working weight of 0, which has no percentages.
  if (!fewerPlateChanges || workingWeight === 0) {
    return { sets, workingLoad };
  }

  const loads = minimizePlateMoves(
    { sets, workingWeight, workingLoad },
    equipment
  );

  return {
    sets: loads.map((load, index) => ({
      percent: roundHalfUp((100 * load.achieved) / workingWeight, 1),
      reps: sets[index]!.reps,
      load
    })),
    workingLoad
  };
}

/** Returns the loads in the order that they are lifted, the working load last. */
export function getPlanLoads({ sets, workingLoad }: WarmupPlan): PlateLoad[] {
  return [...sets.map(({ load }) => load), workingLoad];
}

export function hasRepeatedLoad(loads: readonly PlateLoad[]): boolean {
  return loads.some(
    ({ achieved }, index) => achieved === loads[index - 1]?.achieved
  );
}

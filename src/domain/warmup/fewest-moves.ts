import type { Equipment } from '@/domain/equipment';
import { toFixedPoint } from '@/domain/plates/fixed-point';
import { listPlateLoads, type PlateLoad } from '@/domain/plates/plate-load';
import { countPlates, getPlateChange } from '@/domain/plates/plate-stack';

// Percentages of the working weight.
const MAX_DEVIATION_PERCENT = 7.5;
const MAX_LOAD_PERCENT = 90;
const MIN_INCREASE_PERCENT = 5;

/** Greater than any ramp's total deviation, so that deviation only breaks ties. */
const REMOVAL_COST = toFixedPoint(100_000);

interface SchemeRamp {
  /** Each warm-up set's percentage, with the load nearest to it. */
  sets: readonly { percent: number; load: PlateLoad }[];
  workingWeight: number;
  workingLoad: PlateLoad;
}

/** What one warm-up set may be changed to. */
interface SetCandidates {
  loads: readonly PlateLoad[];
  fixedPointSchemeWeight: number;
  /** The least increase from this set to the next. */
  fixedPointMinIncrease: number;
}

interface PartialRamp {
  loads: readonly PlateLoad[];
  cost: number;
}

function listSetCandidates(
  { sets, workingWeight, workingLoad }: SchemeRamp,
  equipment: Equipment
): SetCandidates[] {
  const getWeight = (percent: number): number =>
    (workingWeight * percent) / 100;

  return sets.map(({ percent, load }, index) => {
    const nextLoad = sets[index + 1]?.load ?? workingLoad;
    const otherLoads = listPlateLoads(
      getWeight(percent - MAX_DEVIATION_PERCENT),
      getWeight(Math.min(percent + MAX_DEVIATION_PERCENT, MAX_LOAD_PERCENT)),
      equipment
    ).filter(({ achieved }) => achieved !== load.achieved);

    return {
      loads: [load, ...otherLoads],
      fixedPointSchemeWeight: toFixedPoint(getWeight(percent)),
      fixedPointMinIncrease: toFixedPoint(
        Math.min(
          getWeight(MIN_INCREASE_PERCENT),
          nextLoad.achieved - load.achieved
        )
      )
    };
  });
}

/** Returns a set's loads that may precede `nextLoad`, in ascending order of cost. */
function rankLoads(
  { loads, fixedPointSchemeWeight, fixedPointMinIncrease }: SetCandidates,
  nextLoad: PlateLoad
): { load: PlateLoad; cost: number }[] {
  return loads
    .filter(
      load =>
        toFixedPoint(nextLoad.achieved - load.achieved) >= fixedPointMinIncrease
    )
    .map(load => {
      const { takeOff } = getPlateChange(load.perSide, nextLoad.perSide);
      const deviation = Math.abs(
        toFixedPoint(load.achieved) - fixedPointSchemeWeight
      );

      return { load, cost: countPlates(takeOff) * REMOVAL_COST + deviation };
    })
    .sort((first, second) => first.cost - second.cost);
}

/**
 * Returns a load for each set of `ramp` such that the fewest plates are moved;
 * a tie resolves to the loads nearest the scheme.
 *
 * A plate that is put on is either taken off later or part of the working load,
 * so the ramp with the fewest removals has the fewest moves.
 */
export function minimizePlateMoves(
  ramp: SchemeRamp,
  equipment: Equipment
): readonly PlateLoad[] {
  const candidatesBySet = listSetCandidates(ramp, equipment);
  // No two sets share a load object, so a key also identifies its set.
  const bestRampsByNextLoad = new Map<PlateLoad, PartialRamp>();

  /** Returns the best loads for the first `setCount` sets, given the load that follows them. */
  function findBestRamp(setCount: number, nextLoad: PlateLoad): PartialRamp {
    if (setCount === 0) {
      return { loads: [], cost: 0 };
    }

    let bestRamp: PartialRamp = { loads: [], cost: Infinity };

    for (const { load, cost } of rankLoads(
      candidatesBySet[setCount - 1]!,
      nextLoad
    )) {
      if (cost >= bestRamp.cost) {
        break;
      }

      const prefix =
        bestRampsByNextLoad.get(load) ?? findBestRamp(setCount - 1, load);

      if (prefix.cost + cost < bestRamp.cost) {
        bestRamp = { loads: [...prefix.loads, load], cost: prefix.cost + cost };
      }
    }

    bestRampsByNextLoad.set(nextLoad, bestRamp);

    return bestRamp;
  }

  return findBestRamp(candidatesBySet.length, ramp.workingLoad).loads;
}

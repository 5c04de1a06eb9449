import * as fc from 'fast-check';
import { planWarmup } from '@/domain/warmup/warmup-plan';
import { warmupSetCountArbitrary } from '../../support/arbitraries';
import {
  buildEquipment,
  enumerateLoads,
  flattenPlates,
  smallEquipmentArbitrary
} from '../../support/equipment';

function sumValues(values) {
  return values.reduce((total, value) => total + value, 0);
}

/** Returns a plan's loads, the working load included, in the form of `enumerateLoads`. */
function getRamp({ sets, workingLoad }) {
  return [...sets.map(({ load }) => load), workingLoad].map(load => ({
    hundredths: Math.round(load.achieved * 100),
    plates: flattenPlates(load.perSide)
  }));
}

/** Simulates one sleeve, starting from the empty bar. */
function countMoves(ramp) {
  const sleeve = [];
  let moveCount = 0;

  for (const { plates } of ramp) {
    while (sleeve.some((plate, index) => plate !== plates[index])) {
      sleeve.pop();
      moveCount += 1;
    }

    moveCount += plates.length - sleeve.length;
    sleeve.push(...plates.slice(sleeve.length));
  }

  return moveCount;
}

/** Lists every ramp that the rules allow. `workingWeight` is in hundredths. */
function enumerateRamps(schemePlan, workingWeight, loads) {
  const schemeRamp = getRamp(schemePlan);

  function isLoadAllowed({ hundredths }, index) {
    const set = schemePlan.sets[index];

    return (
      hundredths === schemeRamp[index].hundredths ||
      (set !== undefined &&
        Math.abs(100 * hundredths - set.percent * workingWeight) <=
          7.5 * workingWeight &&
        100 * hundredths <= 90 * workingWeight)
    );
  }

  function isLastIncreaseAllowed(ramp) {
    const index = ramp.length - 1;
    const getIncrease = rampLoads =>
      rampLoads[index].hundredths - rampLoads[index - 1].hundredths;

    return (
      index === 0 ||
      getIncrease(ramp) >= Math.min(workingWeight / 20, getIncrease(schemeRamp))
    );
  }

  return schemeRamp.reduce(
    (ramps, _, index) =>
      loads
        .filter(load => isLoadAllowed(load, index))
        .flatMap(load => ramps.map(ramp => [...ramp, load]))
        .filter(isLastIncreaseAllowed),
    [[]]
  );
}

test.each([
  { unit: 'kg', first: 60, last: 220, step: 2.5, expected: [3490, 1684] },
  { unit: 'lb', first: 135, last: 495, step: 5, expected: [4199, 1899] }
])(
  'fewerPlateChanges at least halves the plate moves from $first to $last $unit',
  ({ unit, first, last, step, expected }) => {
    const equipment = buildEquipment({ unit });
    const inputs = Array.from(
      { length: (last - first) / step + 1 },
      (_, index) => first + index * step
    ).flatMap(workingWeight =>
      [3, 4, 5].map(setCount => ({ workingWeight, setCount, equipment }))
    );

    const totals = [false, true].map(fewerPlateChanges =>
      sumValues(
        inputs.map(input =>
          countMoves(getRamp(planWarmup({ ...input, fewerPlateChanges })))
        )
      )
    );

    expect(totals).toEqual(expected);
  }
);

function selectMinimal(items, getScore) {
  const scores = items.map(getScore);
  const minScore = scores.reduce((first, second) => Math.min(first, second));

  return items.filter((_, index) => scores[index] === minScore);
}

test('the ramp is one that brute force finds best', () => {
  fc.assert(
    fc.property(
      smallEquipmentArbitrary,
      fc.integer({ min: 1, max: 100 }),
      warmupSetCountArbitrary,
      (equipment, percentOfRange, setCount) => {
        const loads = enumerateLoads(equipment);
        fc.pre(loads.length <= 60);
        const range = loads.at(-1).hundredths - loads[0].hundredths;
        const hundredths =
          loads[0].hundredths + Math.round((range * percentOfRange) / 100);
        const input = { workingWeight: hundredths / 100, setCount, equipment };
        const schemePlan = planWarmup({ ...input, fewerPlateChanges: false });
        const getDeviation = ramp =>
          sumValues(
            schemePlan.sets.map(({ percent }, index) =>
              Math.abs(100 * ramp[index].hundredths - percent * hundredths)
            )
          );
        const ramps = enumerateRamps(schemePlan, hundredths, loads);

        const plan = planWarmup({ ...input, fewerPlateChanges: true });

        expect(
          selectMinimal(selectMinimal(ramps, countMoves), getDeviation)
        ).toContainEqual(getRamp(plan));
      }
    )
  );
});

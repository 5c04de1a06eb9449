import { planWarmup } from '@/domain/warmup/warmup-plan';
import { buildEquipment } from '../../support/equipment';

function buildPlan(input) {
  return planWarmup({
    workingWeight: 100,
    setCount: 3,
    fewerPlateChanges: false,
    equipment: buildEquipment(),
    ...input
  });
}

function getWarmupWeights(plan) {
  return plan.sets.map(({ load }) => load.achieved);
}

test.each([
  [3, ['40/8', '60/5', '80/3']],
  [4, ['40/8', '55/5', '70/3', '85/2']],
  [5, ['40/8', '50/6', '60/4', '75/3', '85/1']]
])('%d sets have the percentages and reps %j', (setCount, expected) => {
  const { sets } = buildPlan({ setCount });

  expect(sets.map(({ percent, reps }) => `${percent}/${reps}`)).toEqual(
    expected
  );
});

test.each([
  [100, 'kg', 20, [40, 60, 80]],
  [100, 'kg', 20, [40, 55, 70, 85]],
  [100, 'kg', 20, [40, 50, 60, 75, 85]],
  [175, 'kg', 20, [70, 95, 122.5, 147.5]],
  [30, 'kg', 20, [20, 20, 20, 22.5, 25]],
  [62.5, 'kg', 15, [25, 30, 37.5, 47.5, 52.5]],
  [225, 'lb', 45, [90, 110, 135, 170, 190]],
  [350, 'lb', 45, [140, 190, 245, 295]],
  [65, 'lb', 45, [45, 45, 50]]
])(
  '%d %s with bar %d ramps through %j',
  (workingWeight, unit, barWeight, expected) => {
    const plan = buildPlan({
      workingWeight,
      setCount: expected.length,
      equipment: buildEquipment({ unit, barWeight })
    });

    expect(getWarmupWeights(plan)).toEqual(expected);
  }
);

describe.each([false, true])('with fewerPlateChanges %s', fewerPlateChanges => {
  test('a working weight below the bar has no warm-up sets', () => {
    expect(buildPlan({ workingWeight: 15, fewerPlateChanges })).toEqual({
      sets: [],
      workingLoad: { status: 'barOnly', achieved: 20, perSide: [] }
    });
  });

  test('a working weight above all plates ramps to the heaviest load', () => {
    const equipment = buildEquipment({ pairCounts: { 10: 4 } });

    const plan = buildPlan({
      workingWeight: 300,
      fewerPlateChanges,
      equipment
    });

    expect(getWarmupWeights(plan)).toEqual([40, 60, 80]);
    expect(plan.workingLoad.achieved).toBe(100);
  });

  test('a bar of 0 with no plates keeps the percentages of the scheme', () => {
    const equipment = buildEquipment({ barWeight: 0, pairCounts: {} });

    const { sets } = buildPlan({ fewerPlateChanges, equipment });

    expect(sets.map(({ percent }) => percent)).toEqual([40, 60, 80]);
  });
});

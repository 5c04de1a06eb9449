import * as fc from 'fast-check';
import { STANDARD_PLATES } from '@/domain/equipment';
import { calculatePlateLoad, listPlateLoads } from '@/domain/plates/plate-load';
import {
  createDecimalArbitrary,
  typedWeightArbitrary
} from '../../support/arbitraries';
import {
  buildEquipment,
  enumerateLoads,
  groupPlates,
  smallEquipmentArbitrary
} from '../../support/equipment';

test.each([
  ['kg', 20, 100, 'exact', 100, [25, 15]],
  ['kg', 20, 101, 'closest', 100, [25, 15]],
  ['kg', 20, 101.25, 'closest', 100, [25, 15]],
  ['kg', 20, 101.3, 'closest', 102.5, [25, 15, 1.25]],
  ['kg', 20, 69.5, 'closest', 70, [25]],
  ['kg', 20, 20, 'exact', 20, []],
  ['kg', 20, 15, 'barOnly', 20, []],
  ['kg', 20, 21, 'closest', 20, []],
  ['kg', 15, 142.5, 'exact', 142.5, [25, 25, 10, 2.5, 1.25]],
  ['kg', 7.3, 52.3, 'exact', 52.3, [20, 2.5]],
  ['kg', 20, 1000, 'exact', 1000, [...Array(19).fill(25), 15]],
  ['lb', 45, 225, 'exact', 225, [45, 45]],
  ['lb', 45, 165, 'exact', 165, [45, 10, 5]],
  ['lb', 45, 137.5, 'closest', 135, [45]],
  ['lb', 45, 134, 'closest', 135, [45]],
  ['lb', 35, 2200, 'exact', 2200, [...Array(24).fill(45), 2.5]]
])(
  'standard %s plates, bar %d: target %d is %s at %d',
  (unit, barWeight, targetWeight, status, achieved, plates) => {
    expect(
      calculatePlateLoad(targetWeight, buildEquipment({ unit, barWeight }))
    ).toEqual({ status, achieved, perSide: groupPlates(plates) });
  }
);

test.each([
  ['lb', { 45: 1, 35: 1, 25: 1 }, 165, 165, [35, 25]],
  ['kg', { 25: 1, 20: 2 }, 100, 100, [20, 20]],
  ['kg', { 20: 1, 15: 2 }, 80, 80, [15, 15]],
  ['lb', { 45: 1, 25: 1, 10: 3 }, 105, 105, [10, 10, 10]],
  ['kg', { 20: 2, 10: 1, 5: 1 }, 200, 130, [20, 20, 10, 5]],
  ['kg', { 20: 1, 10: 1 }, 70, 60, [20]],
  ['kg', { 25: 2, 2.5: 1, 2: 1, 1.5: 1, 1: 1, 0.5: 1 }, 78, 78, [25, 2.5, 1.5]],
  ['kg', { 20: 2, 1.25: 1, 1: 1, 0.5: 1 }, 63, 63, [20, 1, 0.5]],
  ['lb', { 45: 2, 2.5: 1, 1.25: 1 }, 137.5, 137.5, [45, 1.25]],
  ['kg', {}, 100, 20, []]
])(
  '%s pairs %j: target %d loads %d',
  (unit, pairCounts, targetWeight, achieved, plates) => {
    expect(
      calculatePlateLoad(targetWeight, buildEquipment({ unit, pairCounts }))
    ).toMatchObject({ achieved, perSide: groupPlates(plates) });
  }
);

test.each([
  [59.99, 'closest'],
  [60, 'exact'],
  [60.01, 'aboveInventory']
])('with plates for 60 kg, target %d is %s', (targetWeight, status) => {
  const equipment = buildEquipment({ pairCounts: { 20: 1 } });

  expect(calculatePlateLoad(targetWeight, equipment).status).toBe(status);
});

test.each([
  [20, 20, []],
  [23.75, 20, []],
  [25, 27.5, [1.25]],
  [100, 100, [25, 10, 2.5]]
])(
  'with 2.5 kg collars, target %d loads %d',
  (targetWeight, achieved, plates) => {
    expect(
      calculatePlateLoad(targetWeight, buildEquipment({ collarWeight: 2.5 }))
    ).toMatchObject({ achieved, perSide: groupPlates(plates) });
  }
);

test.each([
  ['kg', 25, 1420, 1400],
  ['lb', 55, 3131, 3080]
])(
  'the largest %s estimate does not exhaust an unlimited plate',
  (unit, plate, targetWeight, achieved) => {
    const pairCounts = { [plate]: 'unlimited' };
    const equipment = buildEquipment({ unit, barWeight: 0, pairCounts });

    expect(calculatePlateLoad(targetWeight, equipment)).toMatchObject({
      status: 'closest',
      achieved
    });
  }
);

test('a range of loads includes both of its ends', () => {
  const loads = listPlateLoads(20, 25, buildEquipment());

  expect(loads.map(({ achieved }) => achieved)).toEqual([20, 22.5, 25]);
});

test('the solver agrees with brute force', () => {
  fc.assert(
    fc.property(
      smallEquipmentArbitrary,
      fc.nat(110),
      (equipment, percentOfHeaviest) => {
        const loads = enumerateLoads(equipment);
        const target = Math.round(
          (loads.at(-1).hundredths * percentOfHeaviest) / 100
        );
        const getDistance = load => Math.abs(load.hundredths - target);
        const expected = loads.reduce((nearest, load) =>
          getDistance(load) < getDistance(nearest) ? load : nearest
        );

        expect(calculatePlateLoad(target / 100, equipment)).toMatchObject({
          achieved: expected.hundredths / 100,
          perSide: groupPlates(expected.plates)
        });
      }
    ),
    { numRuns: 300 }
  );
});

/** Takes as many pairs of each plate as fit in `hundredths`, heaviest first. */
function selectPlatesGreedily(hundredths, plateSizes) {
  const plates = [];
  let remainder = hundredths;

  for (const plate of plateSizes) {
    while (remainder >= plate * 200) {
      plates.push(plate);
      remainder -= plate * 200;
    }
  }

  return { plates, remainder };
}

test('the solver agrees with greedy loading on the standard plates', () => {
  fc.assert(
    fc.property(
      typedWeightArbitrary,
      createDecimalArbitrary(0, 100),
      ({ weight, unit }, barWeight) => {
        const plateSizes = STANDARD_PLATES[unit];
        const increment = plateSizes.at(-1) * 200;
        const target = Math.max(0, Math.round((weight - barWeight) * 100));
        const { remainder } = selectPlatesGreedily(target, plateSizes);
        const nearest =
          target - remainder + (remainder > increment / 2 ? increment : 0);

        expect(
          calculatePlateLoad(weight, buildEquipment({ unit, barWeight }))
        ).toMatchObject({
          achieved: (Math.round(barWeight * 100) + nearest) / 100,
          perSide: groupPlates(selectPlatesGreedily(nearest, plateSizes).plates)
        });
      }
    ),
    { numRuns: 500 }
  );
});

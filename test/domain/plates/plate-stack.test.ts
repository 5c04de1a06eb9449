import {
  changePlateCount,
  getPlateChange,
  getStackLoad,
  limitStack
} from '@/domain/plates/plate-stack';
import {
  buildEquipment,
  buildInventory,
  groupPlates
} from '../../support/equipment';

test.each([
  [[], [25, 5], [], [25, 5]],
  [[25, 5], [25, 5], [], []],
  [[25], [25, 25, 10], [], [25, 10]],
  [[25, 5, 2.5], [25, 15], [2.5, 5], [15]],
  [
    [20, 5],
    [25, 5],
    [5, 20],
    [25, 5]
  ],
  [[25, 5], [25, 25, 5], [5], [25, 5]],
  [[20, 20], [20, 15, 10], [20], [15, 10]]
])('from %j to %j takes off %j and puts on %j', (from, to, takeOff, putOn) => {
  expect(getPlateChange(groupPlates(from), groupPlates(to))).toEqual({
    takeOff: groupPlates(takeOff),
    putOn: groupPlates(putOn)
  });
});

test.each([
  [[], 7.3],
  [[20, 20, 1.25], 90.2]
])('%j on a 7.3 kg bar with 0.2 kg collars weighs %d', (plates, expected) => {
  const equipment = buildEquipment({ barWeight: 7.3, collarWeight: 0.2 });

  expect(getStackLoad(groupPlates(plates), equipment)).toBe(expected);
});

test.each([
  [10, 1, [25, 10, 5]],
  [25, 1, [25, 25, 5]],
  [25, -1, [5]]
])(
  'changing the %d plates of [25,5] by %d gives %j',
  (plate, delta, expected) => {
    expect(changePlateCount(groupPlates([25, 5]), plate, delta)).toEqual(
      groupPlates(expected)
    );
  }
);

test('a stack is limited to the plates owned', () => {
  const inventory = buildInventory('kg', { 25: 1, 5: 'unlimited' });

  expect(limitStack(groupPlates([25, 25, 10, 5, 5]), inventory)).toEqual(
    groupPlates([25, 5, 5])
  );
});

import { screen } from '@testing-library/react-native';
import {
  openTab,
  renderTab,
  selectOption,
  switchUnit,
  toggleSwitch
} from '../../support/actions';
import { buildInventory } from '../../support/equipment';
import { getLoadRowLabels, renderWarmup } from '../../support/plate-actions';
import { advanceTime } from '../../support/render-app';

function getRowLoads() {
  return getLoadRowLabels().map(label => label.match(/[\d.]+ (kg|lb)/)[0]);
}

test('an empty field shows the scheme in disabled rows', async () => {
  await renderWarmup('');

  expect(
    screen.getByRole('button', { name: 'Set 1, 40%, 8 reps' })
  ).toBeDisabled();
});

test('a row shows its load, reps, percentage and plates', async () => {
  await renderWarmup('150');

  expect(screen.getByRole('button', { name: /^Set 3/ })).toHaveTextContent(
    ['3', '120 kg × 3', '80%', '2 × 25'].join('')
  );
});

test('the set count persists across a restart', async () => {
  const { restartApp } = await renderTab('Warm-up');
  await selectOption('5 sets');

  await restartApp();
  await openTab('Warm-up');

  expect(screen.getByRole('button', { name: /^Set 5/ })).toBeVisible();
});

test('"Fewer plate changes" persists across a restart', async () => {
  const { restartApp } = await renderTab('Warm-up');
  await toggleSwitch('Fewer plate changes');

  await restartApp();
  await openTab('Warm-up');

  expect(screen.getByRole('switch')).toBeChecked();
});

test('"Fewer plate changes" shifts the loads and shows their real percentages', async () => {
  await renderWarmup('140');

  await toggleSwitch('Fewer plate changes');

  expect(getLoadRowLabels().slice(0, 3)).toEqual([
    'Set 1, 43%, 60 kg, 8 reps, Per side: 1 × 20 kg',
    'Set 2, 57%, 80 kg, 5 reps, Per side: 1 × 25 kg, 1 × 5 kg',
    'Set 3, 86%, 120 kg, 3 reps, Per side: 2 × 25 kg'
  ]);
});

test.each([
  ['30', 1],
  ['100', 0]
])('%s kg shows %d same-load notes', async (text, noteCount) => {
  await renderWarmup(text);

  expect(screen.queryAllByText('Same load – add reps if needed')).toHaveLength(
    noteCount
  );
});

test('a working weight that cannot be loaded is marked as closest', async () => {
  await renderWarmup('101');

  expect(
    screen.getByRole('button', { name: /^Working set/ })
  ).toHaveTextContent(/100 kg.*Closest/);
});

test('a working weight below the bar shows the bar only', async () => {
  await renderWarmup('15');

  expect(getLoadRowLabels()).toEqual([
    'Working set, 20 kg. Bar only. No plates'
  ]);
});

test('a working weight above all plates is reported', async () => {
  await renderWarmup('200', { inventoryKg: buildInventory('kg', { 10: 4 }) });

  expect(screen.getByText(/more plates than you own/)).toBeVisible();
});

test('an empty inventory gives the empty bar for every set', async () => {
  await renderWarmup('100', { inventoryKg: buildInventory('kg', {}) });

  expect(getLoadRowLabels()).toEqual(
    Array(4).fill(expect.stringMatching(/, 20 kg.* No plates/))
  );
});

test('a 7.3 kg bar is included in every load', async () => {
  await renderWarmup('50', { barKg: 7.3 });

  expect(getRowLoads()).toEqual(['19.8 kg', '29.8 kg', '39.8 kg', '49.8 kg']);
});

test('a unit switch plans the converted weight with lb plates', async () => {
  await renderWarmup('100');

  await switchUnit('lb', 'Warm-up');

  expect(getRowLoads()).toEqual(['90 lb', '130 lb', '175 lb', '220 lb']);
});

test('the loads are announced', async () => {
  const { device } = await renderWarmup('100');

  await advanceTime(1000);

  expect(device.announceMessage).toHaveBeenLastCalledWith(
    expect.stringMatching(/^40\skg, 60\skg, 80\skg, Working set, 100\skg/)
  );
});

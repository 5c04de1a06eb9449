import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  openTab,
  pressButton,
  renderTab,
  selectOption,
  toggleSwitch
} from '../../support/actions';
import { pressBackButton, testOnAndroid } from '../../support/back-button';
import { buildInventory } from '../../support/equipment';
import {
  enterWorkingWeight,
  getLoadRowLabels
} from '../../support/plate-actions';
import { advanceTime, renderApp } from '../../support/render-app';

async function planRamp(workingWeightText, settings) {
  await renderApp({ settings });
  await enterWorkingWeight(workingWeightText);
}

test('an empty field shows the scheme in disabled rows', async () => {
  await planRamp('');

  expect(
    screen.getByRole('button', { name: 'Set 1, 40%, 8 reps' })
  ).toBeDisabled();
});

test('a row shows its load, reps, percentage and plates', async () => {
  await planRamp('150');

  expect(screen.getByRole('button', { name: /^Set 3/ })).toHaveTextContent(
    ['3', '120 kg × 3', '80%', '2 × 25'].join('')
  );
});

test('the set count and the switch persist', async () => {
  const { restartApp } = await renderTab('Warm-up');

  await selectOption('5 sets');
  await toggleSwitch('Fewer plate changes');
  await restartApp();
  await openTab('Warm-up');

  expect(screen.getByRole('button', { name: /^Set 5/ })).toBeVisible();
  expect(screen.getByRole('switch')).toBeChecked();
});

test('"Fewer plate changes" shifts the loads and shows their real percentages', async () => {
  await planRamp('140');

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
  await planRamp(text);

  expect(screen.queryAllByText('Same load – add reps if needed')).toHaveLength(
    noteCount
  );
});

test('a working weight that cannot be loaded is marked as closest', async () => {
  await planRamp('101');

  expect(
    screen.getByRole('button', { name: /^Working set/ })
  ).toHaveTextContent(/100 kg.*Closest/);
});

test('a working weight below the bar shows the bar only', async () => {
  await planRamp('15');

  expect(getLoadRowLabels()).toEqual([
    'Working set, 20 kg. Bar only. No plates'
  ]);
});

test('a working weight above all plates is reported', async () => {
  await planRamp('200', { inventoryKg: buildInventory('kg', { 10: 4 }) });

  expect(screen.getByText(/more plates than you own/)).toBeVisible();
});

test('the loads are announced', async () => {
  await planRamp('100');

  await advanceTime(1000);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringMatching(/^40\skg, 60\skg, 80\skg, Working set, 100\skg/)
  );
});

describe('sheet', () => {
  test('it says what to take off and put on since the previous set', async () => {
    await planRamp('100');

    await pressButton(/^Working set/);

    expect(screen.getByLabelText('Take off each side: 1 × 5 kg')).toBeVisible();
    expect(screen.getByLabelText('Put on each side: 1 × 15 kg')).toBeVisible();
  });

  test('the first set starts from the empty bar', async () => {
    await planRamp('100');

    await pressButton(/^Set 1/);

    expect(screen.queryByText('Take off each side')).toBeNull();
    expect(screen.getByLabelText('Put on each side: 1 × 10 kg')).toBeVisible();
  });

  test('a repeated load has no plates to change', async () => {
    await planRamp('30');

    await pressButton(/^Set 2/);

    expect(screen.getByText('No plates to change')).toBeVisible();
  });

  test('a rounded warm-up load is not marked as closest', async () => {
    await planRamp('140');

    await pressButton(/^Set 3/);

    expect(screen.getByLabelText('On the bar, 112.5 kg')).toBeVisible();
    expect(screen.queryByText(/^Closest/)).toBeNull();
  });

  test('it opens again after it was closed', async () => {
    await planRamp('100');
    await pressButton(/^Set 1/);

    await pressButton('Close');
    await pressButton(/^Set 2/);

    expect(
      screen.getByRole('heading', { name: 'Set 2 · 5 reps' })
    ).toBeVisible();
  });

  test('it hides the screen behind it from screen readers', async () => {
    await planRamp('100');

    await pressButton(/^Set 1/);

    expect(screen.getByRole('button')).toHaveAccessibleName('Close');
  });

  test("it does not have the library's English label", async () => {
    await planRamp('100');

    await pressButton(/^Set 1/);

    expect(screen.queryByLabelText('Bottom Sheet')).toBeNull();
  });

  testOnAndroid('the back button closes it and stays on the tab', async () => {
    await planRamp('100');
    await pressButton(/^Set 1/);

    await pressBackButton();

    expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
    expect(screen.getByRole('heading', { name: 'Warm-up' })).toBeVisible();
  });
});

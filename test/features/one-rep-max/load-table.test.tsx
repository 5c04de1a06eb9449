import { screen } from '@testing-library/react-native';
import {
  enterSet,
  openTab,
  pressButton,
  selectOption
} from '../../support/actions';
import {
  enterWorkingWeight,
  getLoadRowLabels
} from '../../support/plate-actions';
import { renderApp } from '../../support/render-app';

async function renderEstimate({ weight = '100', reps = '5', settings } = {}) {
  await renderApp({ settings });
  enterSet({ weight, reps });
}

async function sendRowToWarmup(name) {
  await pressButton(name);
  await pressButton('Plan warm-up');
}

function getWorkingWeightField() {
  return screen.getByLabelText(/^Working weight, /);
}

test('all six rows are disabled without an estimate', async () => {
  await renderApp();

  expect(
    screen.getAllByRole('button', {
      name: /^(2|3|5|8|10|12) reps, No value$/,
      disabled: true
    })
  ).toHaveLength(6);
});

test('the percentages run from 100% to 50% in steps of 5', async () => {
  await renderEstimate({ weight: '200', reps: '1' });

  await selectOption('Percentages');

  expect(getLoadRowLabels()).toEqual(
    [100, 95, 90, 85, 80, 75, 70, 65, 60, 55, 50].map(
      percent => `${percent}%, ${2 * percent} kg`
    )
  );
});

test('a row opens the plates of its nearest achievable load', async () => {
  await renderEstimate();

  await pressButton('2 reps, 109.5 kg');

  expect(screen.getByText('Closest: 110 kg')).toBeVisible();
  expect(
    screen.getByLabelText(/^Per side: 1 × 25 kg, 1 × 20 kg\./)
  ).toBeVisible();
});

test.each([
  ['kg', '8 reps, 91.5 kg', '92.5'],
  ['lb', '8 reps, 91 lb', '90']
])('in %s, the row "%s" opens Warm-up on %s', async (unit, row, expected) => {
  await renderEstimate({ settings: { unit } });

  await sendRowToWarmup(row);

  expect(getWorkingWeightField()).toHaveDisplayValue(expected);
});

test('sending the same row again replaces an edited working weight', async () => {
  await renderEstimate();
  await sendRowToWarmup(/^2 reps/);
  await enterWorkingWeight('60');

  await openTab('1RM');
  await sendRowToWarmup(/^2 reps/);

  expect(getWorkingWeightField()).toHaveDisplayValue('110');
});

test('returning to Warm-up by its tab keeps an edited working weight', async () => {
  await renderEstimate();
  await sendRowToWarmup(/^2 reps/);
  await enterWorkingWeight('60');

  await openTab('1RM');
  await openTab('Warm-up');

  expect(getWorkingWeightField()).toHaveDisplayValue('60');
});

test('a row above the input limit gives a ramp without an error', async () => {
  await renderEstimate({ weight: '1000', reps: '12' });
  await selectOption('Percentages');

  await sendRowToWarmup('100%, 1,420 kg');

  expect(
    screen.getByRole('button', { name: /^Working set, 1,420 kg\. Exact/ })
  ).toBeVisible();
  expect(screen.queryByRole('alert')).toBeNull();
});

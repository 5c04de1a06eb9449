import { screen, within } from '@testing-library/react-native';
import { enterSet } from '../support/actions';
import {
  enterTargetWeight,
  enterWorkingWeight,
  getLoadRowLabels
} from '../support/plate-actions';
import { renderApp } from '../support/render-app';

test('the rep-max table has six rows', async () => {
  await renderApp();

  enterSet({ weight: '100', reps: '5' });

  expect(getLoadRowLabels()).toEqual([
    '2 reps, 109.5 kg',
    '3 reps, 106 kg',
    '5 reps, 100 kg',
    '8 reps, 91.5 kg',
    '10 reps, 86 kg',
    '12 reps, 80.5 kg'
  ]);
});

test('100 kg is exactly 25 and 15 per side', async () => {
  await renderApp();

  await enterTargetWeight('100');

  expect(
    screen.getByLabelText('Per side: 1 × 25 kg, 1 × 15 kg. Bar 20 kg')
  ).toBeVisible();
  expect(screen.getByText('Exact')).toBeVisible();
});

test('the diagram of 100 kg has two plates on each side', async () => {
  await renderApp();

  await enterTargetWeight('100');

  const diagram = screen.getByRole('img', {
    name: 'Barbell with 2 plates per side'
  });
  expect(within(diagram).getAllByTestId('barbell-plate')).toHaveLength(4);
});

test('the closest load to 101 kg is 100 kg', async () => {
  await renderApp();

  await enterTargetWeight('101');

  expect(screen.getByText('Closest: 100 kg')).toBeVisible();
});

test('three warm-up sets lead to 100 kg', async () => {
  await renderApp();

  await enterWorkingWeight('100');

  expect(getLoadRowLabels()).toEqual([
    'Set 1, 40%, 40 kg, 8 reps, Per side: 1 × 10 kg',
    'Set 2, 60%, 60 kg, 5 reps, Per side: 1 × 20 kg',
    'Set 3, 80%, 80 kg, 3 reps, Per side: 1 × 25 kg, 1 × 5 kg',
    'Working set, 100 kg. Exact. Per side: 1 × 25 kg, 1 × 15 kg'
  ]);
});

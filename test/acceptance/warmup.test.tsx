import { enterWorkingWeight, getLoadRowLabels } from '../support/plate-actions';
import { renderApp } from '../support/render-app';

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

import { screen } from '@testing-library/react-native';
import { pressButton } from '../../support/actions';
import { pressBackButton, testOnAndroid } from '../../support/back-button';
import { renderWarmup } from '../../support/plate-actions';

test('the sheet says what to take off and put on since the previous set', async () => {
  await renderWarmup('100');

  await pressButton(/^Working set/);

  expect(screen.getByLabelText('Take off each side: 1 × 5 kg')).toBeVisible();
  expect(screen.getByLabelText('Put on each side: 1 × 15 kg')).toBeVisible();
});

test('the first set starts from the empty bar', async () => {
  await renderWarmup('100');

  await pressButton(/^Set 1/);

  expect(screen.queryByText('Take off each side')).toBeNull();
  expect(screen.getByLabelText('Put on each side: 1 × 10 kg')).toBeVisible();
});

test('a repeated load has no plates to change', async () => {
  await renderWarmup('30');

  await pressButton(/^Set 2/);

  expect(screen.getByText('No plates to change')).toBeVisible();
});

test('a rounded warm-up load is not marked as closest', async () => {
  await renderWarmup('140');

  await pressButton(/^Set 3/);

  expect(screen.getByLabelText('On the bar, 112.5 kg')).toBeVisible();
  expect(screen.queryByText(/^Closest/)).toBeNull();
});

test('the sheet opens again after it was closed', async () => {
  await renderWarmup('100');
  await pressButton(/^Set 1/);

  await pressButton('Close');
  await pressButton(/^Set 2/);

  expect(screen.getByRole('heading', { name: 'Set 2 · 5 reps' })).toBeVisible();
});

test('the sheet hides the screen behind it from screen readers', async () => {
  await renderWarmup('100');

  await pressButton(/^Set 1/);

  expect(screen.getByRole('button')).toHaveAccessibleName('Close');
});

test("the sheet does not have the library's English label", async () => {
  await renderWarmup('100');

  await pressButton(/^Set 1/);

  expect(screen.queryByLabelText('Bottom Sheet')).toBeNull();
});

testOnAndroid('the back button closes only the sheet', async () => {
  await renderWarmup('100');
  await pressButton(/^Set 1/);

  await pressBackButton();

  expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
  expect(screen.getByRole('heading', { name: 'Warm-up' })).toBeVisible();
});

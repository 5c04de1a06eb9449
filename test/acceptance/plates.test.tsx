import { screen, within } from '@testing-library/react-native';
import { enterTargetWeight } from '../support/plate-actions';
import { renderApp } from '../support/render-app';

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

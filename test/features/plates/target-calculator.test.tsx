import { screen } from '@testing-library/react-native';
import { pressButton, switchUnit } from '../../support/actions';
import { buildInventory } from '../../support/equipment';
import { enterTargetWeight, expectLoad } from '../../support/plate-actions';
import { advanceTime, renderApp } from '../../support/render-app';

test('a target below the bar shows the bar only', async () => {
  await renderApp();

  await enterTargetWeight('15');

  expect(screen.getByText('Bar only')).toBeVisible();
  expectLoad('20 kg');
});

test('a 7.3 kg bar is included in the closest load', async () => {
  await renderApp({ settings: { barKg: 7.3 } });

  await enterTargetWeight('50');

  expect(screen.getByText('Closest: 49.8 kg')).toBeVisible();
  expect(
    screen.getByLabelText('Per side: 1 × 20 kg, 1 × 1.25 kg. Bar 7.3 kg')
  ).toBeVisible();
});

test('an invalid target shows an error and no load', async () => {
  await renderApp();

  await enterTargetWeight('1001');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'The maximum is 1,000 kg'
  );
  expectLoad('No value');
});

test.each([
  [{ 20: 1 }, 'Closest: 60 kg'],
  [{}, 'Closest: 20 kg']
])('pairs %j are reported as too few for 100 kg', async (pairCounts, badge) => {
  await renderApp({
    settings: { inventoryKg: buildInventory('kg', pairCounts) }
  });

  await enterTargetWeight('100');

  expect(screen.getByText(badge)).toBeVisible();
  expect(screen.getByText(/more plates than you own/)).toBeVisible();
});

test.each([
  ['1000', 'Closest: 2,205 lb'],
  ['102.06', 'Exact']
])('%s kg is solved as the weight shown in lb: %s', async (text, badge) => {
  await renderApp();
  await enterTargetWeight(text);

  await switchUnit('lb', 'Plates');

  expect(screen.getByText(badge)).toBeVisible();
});

test('the result is announced', async () => {
  const { device } = await renderApp();

  await enterTargetWeight('60');
  await advanceTime(1000);

  expect(device.announceMessage).toHaveBeenLastCalledWith(
    '60\u00a0kg. Exact. Per side: 1 × 20\u00a0kg'
  );
});

test('+ in an empty field enters the bar weight', async () => {
  await renderApp();
  await enterTargetWeight('');

  await pressButton('Increase target weight');

  expect(screen.getByLabelText('Target weight, kg')).toHaveDisplayValue('20');
});

import { screen } from '@testing-library/react-native';
import {
  pressButton,
  renderTab,
  selectOption,
  switchUnit
} from '../../support/actions';
import { buildInventory } from '../../support/equipment';
import { expectLoad } from '../../support/plate-actions';

async function renderLoadedBar(plates, settings) {
  await renderTab('Plates', { settings });
  await selectOption('Add up plates');

  for (const plate of plates) {
    await pressButton(`Add ${plate} kg per side`);
  }
}

test('the total is shown in both units', async () => {
  await renderLoadedBar([20, 20]);

  expectLoad('100 kg');
  expect(screen.getByText('220.5 lb')).toBeVisible();
});

test('pressing a loaded plate takes off one pair', async () => {
  await renderLoadedBar([20, 5, 20]);

  await pressButton('2 × 20 kg, take one off');

  expectLoad('70 kg');
});

test('the total includes the collars', async () => {
  await renderLoadedBar([20], { collarKg: 2.5 });

  expectLoad('65 kg');
});

test('clearing leaves the bar without plates or collars', async () => {
  await renderLoadedBar([20, 5], { collarKg: 2.5 });

  await pressButton('Clear the bar');

  expectLoad('20 kg');
});

test('a size is disabled once all of its pairs are on the bar', async () => {
  await renderLoadedBar([20], { inventoryKg: buildInventory('kg', { 20: 1 }) });

  expect(
    screen.getByRole('button', { name: /^Add .* per side/ })
  ).toBeDisabled();
});

test('an empty inventory says where to add plates', async () => {
  await renderLoadedBar([], { inventoryKg: buildInventory('kg', {}) });

  expect(screen.getByText(/^You have no plates yet/)).toBeVisible();
});

test('a unit switch does not read kg plates as lb plates', async () => {
  await renderLoadedBar([25]);

  await switchUnit('lb', 'Plates');

  expectLoad('45 lb');
});

import { screen } from '@testing-library/react-native';
import { DEFAULT_INVENTORY } from '@/domain/equipment';
import {
  fillField,
  pressButton,
  renderTab,
  selectOption,
  toggleSwitch
} from '../../support/actions';
import { buildInventory } from '../../support/equipment';
import { enterTargetWeight } from '../../support/plate-actions';
import { renderApp } from '../../support/render-app';

const homeGymSettings = {
  inventoryKg: buildInventory('kg', { 20: 2, 2.5: 1 }),
  inventoryLb: buildInventory('lb', { 45: 1 }),
  collarKg: 2.5
};

async function openInventory(settings) {
  const app = await renderTab('Plates', { settings });
  await pressButton(/^Your plates/);

  return app;
}

test('the plate set shown in Settings opens the inventory', async () => {
  await renderTab('Settings', { settings: homeGymSettings });

  await pressButton(/20 · 2\.5 kg, limited pairs$/);

  expect(screen.getByLabelText('Pairs of 20 kg, 2')).toBeVisible();
});

test('one press limits an unlimited size to one pair', async () => {
  const { restartApp } = await openInventory({ unit: 'lb' });

  await toggleSwitch('Unlimited pairs of 45 lb');
  await restartApp();
  await enterTargetWeight('225');

  expect(
    screen.getByLabelText(/^Per side: 1 × 45 lb, 1 × 35 lb, 1 × 10 lb\./)
  ).toBeVisible();
});

test('an optional size is used once a pair is added', async () => {
  const { restartApp } = await openInventory();

  await pressButton('Increase pairs of 0.5 kg');
  await restartApp();
  await enterTargetWeight('101');

  expect(screen.getByText('1 × 0.5 kg')).toBeVisible();
});

test('the other plate set is edited without switching the unit', async () => {
  const { readStoredFile } = await openInventory(homeGymSettings);

  await selectOption('Pound');
  await toggleSwitch('Unlimited pairs of 25 lb');

  expect((await readStoredFile()).settings).toMatchObject({
    ...homeGymSettings,
    unit: 'kg',
    inventoryLb: buildInventory('lb', { 45: 1, 25: 'unlimited' })
  });
});

test('a typed collar weight is listed with the plates', async () => {
  const { restartApp } = await openInventory();

  fillField('One collar, kg', '2,5');
  await restartApp();
  await enterTargetWeight('65');

  expect(
    screen.getByLabelText(/^Per side: 1 × 20 kg, Collar 2\.5 kg\./)
  ).toBeVisible();
});

test('a collar is drawn on each side', async () => {
  await renderApp({ settings: { collarKg: 2.5 } });

  await enterTargetWeight('65');

  expect(screen.getAllByTestId('barbell-collar')).toHaveLength(2);
});

test.each([
  ['', 0],
  ['25', 2.5]
])('typing %j over a 2.5 kg collar stores %d', async (text, expected) => {
  const { readStoredFile } = await openInventory(homeGymSettings);

  fillField('One collar, kg', text);

  expect((await readStoredFile()).settings.collarKg).toBe(expected);
});

test('a reset restores only the plate set that is shown', async () => {
  const { readStoredFile } = await openInventory(homeGymSettings);

  await pressButton('Reset to defaults');
  await pressButton('Reset');

  expect((await readStoredFile()).settings).toMatchObject({
    ...homeGymSettings,
    inventoryKg: DEFAULT_INVENTORY.kg,
    collarKg: 0
  });
});

test('a reset replaces the typed collar weight', async () => {
  await openInventory();
  fillField('One collar, kg', '2');

  await pressButton('Reset to defaults');
  await pressButton('Reset');

  expect(screen.getByLabelText('One collar, kg')).toHaveDisplayValue('0');
});

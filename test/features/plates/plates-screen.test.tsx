import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  pressButton,
  renderTab,
  selectOption,
  switchUnit
} from '../../support/actions';
import { buildInventory } from '../../support/equipment';
import { enterTargetWeight } from '../../support/plate-actions';
import { advanceTime, renderApp } from '../../support/render-app';

function expectLoad(weightText) {
  expect(screen.getByLabelText(`On the bar, ${weightText}`)).toBeVisible();
}

describe('target weight', () => {
  test('a target below the bar shows the bar only', async () => {
    await renderApp();

    await enterTargetWeight('15');

    expect(screen.getByText('Bar only')).toBeVisible();
    expectLoad('20 kg');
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
  ])(
    'pairs %j are reported as too few for 100 kg',
    async (pairCounts, badge) => {
      await renderApp({
        settings: { inventoryKg: buildInventory('kg', pairCounts) }
      });

      await enterTargetWeight('100');

      expect(screen.getByText(badge)).toBeVisible();
      expect(screen.getByText(/more plates than you own/)).toBeVisible();
    }
  );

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
    await renderApp();

    await enterTargetWeight('60');
    await advanceTime(1000);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      '60\u00a0kg. Exact. Per side: 1 × 20\u00a0kg'
    );
  });
});

describe('reverse mode', () => {
  async function addPlates(plates, settings) {
    await renderTab('Plates', { settings });
    await selectOption('Add up plates');

    for (const plate of plates) {
      await pressButton(`Add ${plate} kg per side`);
    }
  }

  test('the total is shown in both units', async () => {
    await addPlates([20, 20]);

    expectLoad('100 kg');
    expect(screen.getByText('220.5 lb')).toBeVisible();
  });

  test('pressing a loaded plate takes off one pair', async () => {
    await addPlates([20, 5, 20]);

    await pressButton('2 × 20 kg, take one off');

    expectLoad('70 kg');
  });

  test('the total includes the collars', async () => {
    await addPlates([20], { collarKg: 2.5 });

    expectLoad('65 kg');
  });

  test('clearing leaves the bar without plates or collars', async () => {
    await addPlates([20, 5], { collarKg: 2.5 });

    await pressButton('Clear the bar');

    expectLoad('20 kg');
  });

  test('a size is disabled once all of its pairs are on the bar', async () => {
    await addPlates([20], { inventoryKg: buildInventory('kg', { 20: 1 }) });

    expect(
      screen.getByRole('button', { name: /^Add .* per side/ })
    ).toBeDisabled();
  });

  test('an empty inventory says where to add plates', async () => {
    await addPlates([], { inventoryKg: buildInventory('kg', {}) });

    expect(screen.getByText(/^You have no plates yet/)).toBeVisible();
  });

  test('a unit switch does not read kg plates as lb plates', async () => {
    await addPlates([25]);

    await switchUnit('lb', 'Plates');

    expectLoad('45 lb');
  });
});

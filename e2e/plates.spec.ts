import { expect } from '@playwright/test';
import {
  fillField,
  openApp,
  openTab,
  pressButton,
  selectOption
} from './support/actions';
import { test } from './support/fixtures';

test('a rep-max row leads to a warm-up whose sheet closes and reopens', async ({
  page
}) => {
  await openApp(page);
  await fillField(page, 'Weight, kg', '100');
  await fillField(page, 'Reps', '5');

  await pressButton(page, /^5 reps/);
  await pressButton(page, 'Plan warm-up');
  await pressButton(page, /^Set 1/);
  await pressButton(page, 'Close');
  await pressButton(page, /^Working set/);

  await expect(page.getByRole('dialog')).toContainText(
    'Put on each side1 × 15 kg'
  );
});

test('an inventory change updates the plates', async ({ page }) => {
  await openApp(page, { storedFile: { settings: { unit: 'lb' } } });
  await openTab(page, 'Plates');
  await fillField(page, 'Target weight, lb', '225');

  await pressButton(page, /^Your plates/);
  await page.getByRole('switch', { name: 'Unlimited pairs of 45 lb' }).click();
  await page.getByLabel(/back/i).click();

  await expect(page.getByText('1 × 35 lb')).toBeVisible();
});

test('invalid text keeps a custom bar that was set with +', async ({
  page
}) => {
  await openApp(page);
  await openTab(page, 'Plates');
  await selectOption(page, 'Custom');
  await pressButton(page, 'Increase custom bar');

  await fillField(page, 'Custom bar, kg', '500');

  await expect(page.getByRole('alert')).toContainText('Still using 22.5 kg');
});

import { expect } from '@playwright/test';
import { buildEntry } from '../test/support/factories';
import {
  fillField,
  openApp,
  openTab,
  pressButton,
  selectOption,
  swipeRow
} from './support/actions';
import { test } from './support/fixtures';

test('a first set takes four taps and survives a reload', async ({ page }) => {
  await openApp(page);

  await fillField(page, 'Exercise', 'Squat');
  await fillField(page, 'Weight, kg', '100');
  await fillField(page, 'Reps', '5');
  await pressButton(page, 'Save to log');
  await page.reload();
  await openTab(page, 'Log');

  await expect(
    page.getByRole('button', { name: 'Squat, 100 kg × 5, 1RM 114.5 kg' })
  ).toBeVisible();
});

test.describe('swiping a row', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, {
      storedFile: {
        entries: [
          buildEntry({ exercise: 'Bench' }),
          buildEntry({ exercise: 'Squat' })
        ]
      }
    });
    await openTab(page, 'Log');
  });

  test('deletes it until Undo', async ({ page }) => {
    const row = page.getByRole('button', { name: /^Squat, / });

    await swipeRow(row, 220);
    await expect(row).toBeHidden();
    await pressButton(page, 'Undo');

    await expect(row).toBeInViewport({ ratio: 0.99 });
  });

  test('a short distance neither deletes nor opens it', async ({ page }) => {
    const row = page.getByRole('button', { name: /^Squat, / });

    await swipeRow(row, 40);

    await expect(row).toBeInViewport({ ratio: 0.99 });
  });
});

test('scrolling reaches the oldest of 1,000 entries', async ({ page }) => {
  const entries = Array.from({ length: 1000 }, (_, index) =>
    buildEntry({
      exercise: index === 0 ? 'Oldest' : 'Squat',
      createdAt: new Date(2025, 0, 1, index)
    })
  );
  await openApp(page, { storedFile: { entries } });
  await openTab(page, 'Log');

  await expect(async () => {
    await page.getByTestId('history-list').evaluate(list => {
      list.scrollTop = list.scrollHeight;
    });
    await expect(
      page.getByRole('button', { name: /^Oldest, / })
    ).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 60_000 });
});

test('pressing the active Log tab scrolls to the top', async ({ page }) => {
  await openApp(page, { query: '?entryCount=100' });
  await openTab(page, 'Log');
  await page.getByTestId('history-list').hover();
  await page.mouse.wheel(0, 2000);
  await expect(page.getByText('Total volume')).not.toBeInViewport();

  await openTab(page, 'Log');

  await expect(page.getByText('Total volume')).toBeInViewport();
});

test('the language and the theme survive a reload', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Settings');

  await selectOption(page, 'Dark');
  await selectOption(page, 'Українська');
  await page.reload();
  await openTab(page, 'Налаштування');

  await expect(
    page.getByRole('radio', { name: 'Темна', exact: true })
  ).toBeChecked();
});

test('a corrupt file is quarantined beside the stored file', async ({
  page
}) => {
  await page.addInitScript(() =>
    localStorage.setItem('chalkset.json', '{"vers')
  );

  await page.goto('/');

  await expect(page.getByRole('alertdialog')).toContainText(
    'Saved data was damaged'
  );
  expect(await page.evaluate(() => ({ ...localStorage }))).toEqual({
    'chalkset.json.bad': '{"vers'
  });
});

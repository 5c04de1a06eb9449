import { expect } from '@playwright/test';
import { buildEntry } from '../test/support/factories';
import { openApp, openTab, pressButton, selectOption } from './support/actions';
import { test } from './support/fixtures';

const entries = [100, 105, 110, 115, 120].map((weightKg, index) =>
  buildEntry({ weightKg, reps: 1, createdAt: `2024-03-0${index + 1}T10:00` })
);

test.use({ hasTouch: true });

/** Finds the squat by typing its name key by key, and opens its progress. */
async function openSquatProgress(page) {
  await openApp(page, { storedFile: { entries } });
  await openTab(page, 'Log');
  await selectOption(page, 'Exercises');
  await page.getByRole('textbox', { name: 'Search' }).click();
  await page.keyboard.type('squ');
  await expect(page.getByRole('textbox', { name: 'Search' })).toHaveValue(
    'squ'
  );
  await pressButton(page, /^Squat, best/);
}

/** Drags a finger from the center of the chart. */
async function dragOnChart(page, { deltaX = 0, deltaY = 0 }) {
  const plot = page.getByTestId('chart-plot').locator('svg');
  const { x, y, width, height } = await plot.boundingBox();
  const session = await page.context().newCDPSession(page);

  for (let step = 0; step <= 10; step += 1) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [
        {
          x: x + width / 2 + (deltaX * step) / 10,
          y: y + height / 2 + (deltaY * step) / 10
        }
      ]
    });
  }

  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: []
  });
}

test('a horizontal drag on the chart selects a day', async ({ page }) => {
  await openSquatProgress(page);

  await dragOnChart(page, { deltaX: -70 });

  await expect(page.getByRole('slider')).toContainText(/105\skg.*Mar 2, 2024/);
});

test('a vertical drag on the chart scrolls the screen', async ({ page }) => {
  await openSquatProgress(page);

  await dragOnChart(page, { deltaY: -200 });

  await expect(
    page.getByRole('heading', { name: 'Squat' })
  ).not.toBeInViewport();
  await expect(page.getByRole('slider')).toContainText('Mar 5, 2024');
});

test('the rest timer appears without moving the form', async ({ page }) => {
  await openApp(page, { storedFile: { entries } });
  const field = page.getByRole('textbox', { name: 'Exercise' });
  const initialBox = await field.boundingBox();

  await pressButton(page, 'Save to log');

  await expect(page.getByRole('timer')).toBeVisible();
  expect(await field.boundingBox()).toEqual(initialBox);
});

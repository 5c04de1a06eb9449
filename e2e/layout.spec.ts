import { expect } from '@playwright/test';
import { UKRAINIAN_MESSAGES } from '@/i18n/uk';
import { buildEntry } from '../test/support/factories';
import { openApp } from './support/actions';
import { test } from './support/fixtures';
import { simulateLargeText } from './support/large-text';
import { findLayoutFaults } from './support/layout-faults';
import { LONGEST_NAME, SCREEN_STATES } from './support/screen-states';

const ANIMATION_MS = 500;

// Their volume is 12,356,910 kg.
const entries = Array.from({ length: 1030 }, (_, index) =>
  buildEntry({
    exercise: LONGEST_NAME,
    weightKg: 999.75,
    reps: 12,
    createdAt: new Date(2024, 0, 1, index * 8)
  })
);

test.describe('at 320 × 568, in Ukrainian, with 200% text', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  for (const [name, openState] of Object.entries(SCREEN_STATES)) {
    test(`"${name}" clips no text`, async ({ page }) => {
      await simulateLargeText(page);
      await openApp(page, {
        storedFile: { settings: { language: 'uk' }, entries }
      });

      await openState(page, UKRAINIAN_MESSAGES);
      await page.waitForTimeout(ANIMATION_MS);

      expect(await findLayoutFaults(page)).toEqual([]);
    });
  }
});

test('a tablet shows the content as a centered column', async ({ page }) => {
  await page.setViewportSize({ width: 1000, height: 1300 });
  await openApp(page);

  const button = page.getByRole('button', { name: 'Save to log' });

  expect(await button.boundingBox()).toMatchObject({ x: 216, width: 568 });
});

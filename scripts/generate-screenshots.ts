import { chromium, type Browser, type Page } from '@playwright/test';
import { generateSampleLog } from '../dev/sample-log';
import {
  fillField,
  openApp,
  openTab,
  pressButton,
  selectOption
} from '../e2e/support/actions';
import { getLaunchOptions } from '../e2e/support/chromium';
import { createExportedPreviewPage } from '../e2e/support/exported-preview';

interface Screenshot {
  name: string;
  theme: 'light' | 'dark';
  openScreen: (page: Page) => Promise<void>;
}

const SAMPLE_ENTRY_COUNT = 600;
const ANIMATION_MS = 600;

const SCREENSHOTS: Screenshot[] = [
  {
    name: 'one-rep-max',
    theme: 'dark',
    openScreen: page => pressButton(page, 'Bench Press')
  },
  {
    name: 'plates',
    theme: 'light',
    openScreen: async page => {
      await openTab(page, 'Plates');
      await fillField(page, /^Target weight/, '162.5');
    }
  },
  {
    name: 'warmup',
    theme: 'dark',
    openScreen: async page => {
      await openTab(page, 'Warm-up');
      await fillField(page, /^Working weight/, '140');
    }
  },
  { name: 'log', theme: 'light', openScreen: page => openTab(page, 'Log') },
  {
    name: 'progress',
    theme: 'dark',
    openScreen: async page => {
      await openTab(page, 'Log');
      await selectOption(page, 'Exercises');
      await pressButton(page, /^Squat, best/);
      await selectOption(page, '1 year');
    }
  }
];

async function saveScreenshot(
  browser: Browser,
  { name, theme, openScreen }: Screenshot
): Promise<void> {
  const page = await createExportedPreviewPage(browser, {
    deviceScaleFactor: 2
  });
  const entries = generateSampleLog(SAMPLE_ENTRY_COUNT);

  await openApp(page, { storedFile: { settings: { theme }, entries } });
  await openScreen(page);
  await page.waitForTimeout(ANIMATION_MS);
  await page
    .locator(':focus')
    .evaluateAll(elements => elements.forEach(element => element.blur()));
  await page.screenshot({ path: `docs/images/${name}.png` });
  await page.close();
}

async function generateScreenshots(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());

  for (const screenshot of SCREENSHOTS) {
    await saveScreenshot(browser, screenshot);
  }

  await browser.close();
}

void generateScreenshots();

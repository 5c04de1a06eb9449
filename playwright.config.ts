import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './e2e/support/chromium';

const port = Number(process.env.E2E_PORT ?? 8099);
const baseURL = `http://localhost:${port}`;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // The first test also waits for Metro to build the bundle.
  timeout: 180_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL,
    launchOptions: getLaunchOptions(),
    locale: 'en-US',
    viewport: { width: 390, height: 844 }
  },
  webServer: {
    command: `npm run dev -- --port ${port}`,
    url: baseURL,
    env: { EXPO_UNSTABLE_HEADLESS: '1' },
    reuseExistingServer: !process.env.CI,
    timeout: 120_000
  }
});

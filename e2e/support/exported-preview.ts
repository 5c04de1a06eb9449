import path from 'node:path';
import type { Browser, BrowserContextOptions, Page } from '@playwright/test';

const BASE_URL = 'http://localhost';

/** Returns a phone-sized page whose requests are answered from `npm run export:preview`'s output. */
export async function createExportedPreviewPage(
  browser: Browser,
  options: BrowserContextOptions = {}
): Promise<Page> {
  const page = await browser.newPage({
    baseURL: BASE_URL,
    locale: 'en-US',
    viewport: { width: 390, height: 844 },
    ...options
  });

  await page.route(`${BASE_URL}/**`, route => {
    const { pathname } = new URL(route.request().url());

    return route.fulfill({
      path: path.join('dev/dist', pathname === '/' ? 'index.html' : pathname)
    });
  });

  return page;
}

import { test as baseTest, expect } from '@playwright/test';

/** Fails any test in which the page logs an error or contacts another origin. */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const faults = [];
    page.on('pageerror', error => faults.push(`Uncaught: ${error.message}`));
    page.on('console', message => {
      if (message.type() === 'error') {
        faults.push(`Console: ${message.text()}`);
      }
    });
    page.on('request', request => {
      if (new URL(request.url()).origin !== baseURL) {
        faults.push(`Request: ${request.url()}`);
      }
    });

    await runTest(page);

    expect(faults).toEqual([]);
  }
});

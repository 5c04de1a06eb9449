import { expect } from '@playwright/test';
import { chooseFile, openApp, openTab, pressButton } from './support/actions';
import { test } from './support/fixtures';

async function exportFile(page, buttonName) {
  const download = page.waitForEvent('download');
  await pressButton(page, buttonName);

  return (await download).path();
}

test.beforeEach(async ({ page }) => {
  await openApp(page, { query: '?entryCount=40' });
  await openTab(page, 'Settings');
});

test('a backup restores the log on an empty install', async ({ page }) => {
  const path = await exportFile(page, /^Save backup/);
  await openApp(page);
  await openTab(page, 'Settings');

  await chooseFile(page, /^Import from file/, path);
  await pressButton(page, 'Import');
  await pressButton(page, 'Open log');

  await expect(page.getByLabel('Entries, 40')).toBeVisible();
});

test('the exported CSV adds nothing to its own log', async ({ page }) => {
  const path = await exportFile(page, /^Export CSV/);

  await chooseFile(page, /^Import from file/, path);

  await expect(page.getByLabel('Already in your log, 40')).toBeVisible();
});

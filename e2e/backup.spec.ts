import { expect } from '@playwright/test';
import { openApp, openTab, pressButton } from './support/actions';
import { test } from './support/fixtures';

async function exportFile(page, buttonName) {
  const download = page.waitForEvent('download');
  await pressButton(page, buttonName);

  return (await download).path();
}

async function chooseImportFile(page, path) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, /^Import from file/);
  await (await fileChooser).setFiles(path);
}

test.beforeEach(async ({ page }) => {
  await openApp(page, { query: '?entryCount=40' });
  await openTab(page, 'Settings');
});

test('a backup restores the log on an empty install', async ({ page }) => {
  const path = await exportFile(page, /^Save backup/);
  await openApp(page);
  await openTab(page, 'Settings');

  await chooseImportFile(page, path);
  await pressButton(page, 'Import');
  await pressButton(page, 'Open log');

  await expect(page.getByLabel('Entries, 40')).toBeVisible();
});

test('the exported CSV adds nothing to its own log', async ({ page }) => {
  const path = await exportFile(page, /^Export CSV/);

  await chooseImportFile(page, path);

  await expect(page.getByLabel('Already in your log, 40')).toBeVisible();
});

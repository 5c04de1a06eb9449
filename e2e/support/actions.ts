import type { FileChooser, Locator, Page } from '@playwright/test';

interface OpenAppOptions {
  /** The stored file's initial content, without its version. */
  storedFile?: { settings?: object; entries?: readonly object[] };
  query?: string;
}

export async function openApp(
  page: Page,
  { storedFile, query = '' }: OpenAppOptions = {}
): Promise<void> {
  if (storedFile) {
    await page.addInitScript(
      text =>
        localStorage.setItem(
          'chalkset.json',
          localStorage.getItem('chalkset.json') ?? text
        ),
      JSON.stringify({ version: 1, entries: [], ...storedFile })
    );
  }

  await page.goto(`/${query}`);
  await page.getByRole('tablist').waitFor();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name, exact: true }).click();
}

export async function pressButton(
  page: Page,
  name: string | RegExp
): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function selectOption(
  page: Page,
  name: string | RegExp
): Promise<void> {
  await page.getByRole('radio', { name, exact: true }).click();
}

export async function fillField(
  page: Page,
  name: string | RegExp,
  text: string
): Promise<void> {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
}

/** Presses the button `buttonName`, and answers its file chooser with `file`. */
export async function chooseFile(
  page: Page,
  buttonName: RegExp,
  file: Parameters<FileChooser['setFiles']>[0]
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(file);
}

/** Drags `row` to the left with the mouse by `distance` pixels. */
export async function swipeRow(row: Locator, distance: number): Promise<void> {
  const { mouse } = row.page();
  await row.scrollIntoViewIfNeeded();
  const { x, y, width, height } = (await row.boundingBox())!;
  const startX = x + width - 20;
  const centerY = y + height / 2;

  await mouse.move(startX, centerY);
  await mouse.down();
  await mouse.move(startX - distance, centerY, { steps: 10 });
  await mouse.up();
}

export async function goBack(page: Page): Promise<void> {
  await page
    .getByLabel(/ back$/)
    .filter({ visible: true })
    .click();
}

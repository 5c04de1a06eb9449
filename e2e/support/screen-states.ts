import type { Page } from '@playwright/test';
import type { Messages } from '@/i18n/en';
import {
  chooseFile,
  fillField,
  openTab,
  pressButton,
  selectOption
} from './actions';

/** Every state that needs an entry opens one of this exercise. */
export const LONGEST_NAME = 'Румунська станова тяга з паузою та гумою';

const IMPORTED_CSV = [
  'Date,Exercise,Weight,Reps',
  `03/04/2025,${LONGEST_NAME},100,5`,
  '03/04/2025,Curl,10,20'
].join('\n');

type StateOpener = (page: Page, messages: Messages) => Promise<void>;

function matchPrefix(text: string): RegExp {
  return new RegExp(`^${text}`);
}

const openWarmup: StateOpener = async (page, { common, warmup }) => {
  await openTab(page, common.tabs.Warmup);
  await fillField(page, matchPrefix(warmup.workingWeight), '999.75');
};

const openEditor: StateOpener = async (page, { common }) => {
  await openTab(page, common.tabs.Log);
  await page.getByTestId('history-list').hover();
  await page.mouse.wheel(0, 400);
  await page
    .getByRole('button', { name: `${LONGEST_NAME}, ` })
    .first()
    .click();
};

const openExercises: StateOpener = async (page, { common, progress }) => {
  await openTab(page, common.tabs.Log);
  await selectOption(page, progress.exercises);
  await fillField(page, progress.search, LONGEST_NAME.slice(0, 3));
};

const openProgress: StateOpener = async (page, messages) => {
  await openExercises(page, messages);
  await pressButton(page, matchPrefix(`${LONGEST_NAME}, `));
};

const openImport: StateOpener = async (page, { backup, common }) => {
  await openTab(page, common.tabs.Settings);
  await chooseFile(page, matchPrefix(backup.importFile), {
    name: 'log.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(IMPORTED_CSV)
  });
  await selectOption(page, common.units.kg);
  await page.getByRole('radio', { name: '2025' }).first().click();
};

/** How to reach each screen from a launch, with the widest values that it can show. */
export const SCREEN_STATES: Record<string, StateOpener> = {
  'saved set': (page, { oneRepMax }) => pressButton(page, oneRepMax.save),
  'input error': (page, { fields }) =>
    fillField(page, matchPrefix(`${fields.weight}, `), '1,000'),
  plates: async (page, { common, plates }) => {
    await openTab(page, common.tabs.Plates);
    await fillField(page, matchPrefix(plates.targetWeight), '1000');
  },
  'reverse plates': async (page, { common, plates }) => {
    await openTab(page, common.tabs.Plates);
    await selectOption(page, plates.modes.reverse);
    await pressButton(page, new RegExp(plates.addPlate('25\\s\\S+')));
  },
  inventory: async (page, { common, plates }) => {
    await openTab(page, common.tabs.Plates);
    await pressButton(page, matchPrefix(plates.inventoryTitle));
  },
  'warm-up': openWarmup,
  'plate sheet': async (page, messages) => {
    await openWarmup(page, messages);
    await pressButton(page, matchPrefix(messages.warmup.workingSet));
  },
  log: (page, { common }) => openTab(page, common.tabs.Log),
  editor: openEditor,
  'undo toast': async (page, messages) => {
    await openEditor(page, messages);
    await pressButton(page, messages.common.delete);
  },
  exercises: openExercises,
  progress: openProgress,
  rename: async (page, messages) => {
    await openProgress(page, messages);
    await pressButton(page, messages.progress.rename);
  },
  settings: (page, { common }) => openTab(page, common.tabs.Settings),
  dialog: async (page, { common, settings }) => {
    await openTab(page, common.tabs.Settings);
    await pressButton(page, settings.deleteAll);
  },
  'import preview': openImport,
  'import result': async (page, messages) => {
    await openImport(page, messages);
    await pressButton(page, messages.backup.confirmImport);
  }
};

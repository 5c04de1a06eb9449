import { fireEvent, screen } from '@testing-library/react-native';
import { serializeStoredFile } from '@/storage/stored-file';
import {
  doubleTapButton,
  openTab,
  pressButton,
  selectOption,
  swipeEntry
} from '../../support/actions';
import { renderImportPreview } from '../../support/backup-actions';
import { buildCsv } from '../../support/backup-files';
import {
  buildEntry,
  buildSettings,
  buildState,
  createTimestamp
} from '../../support/factories';
import { renderApp } from '../../support/render-app';

const squat = buildEntry();
const bench = buildEntry({ exercise: 'Bench', createdAt: '2026-06-01T10:00' });
const backupState = buildState({
  settings: { unit: 'lb', barKg: 15 },
  entries: [bench]
});
const backupText = serializeStoredFile(backupState);
const longCsv = buildCsv(...Array(5000).fill({ reps: 3 }));

describe('the preview', () => {
  test('accounts for every row', async () => {
    const text = buildCsv(
      { date: '2026-05-04' },
      { date: '2026-05-20', exercise: 'x'.repeat(41) },
      {},
      { reps: 15 },
      { reps: 20 },
      { date: '2026-06-16' }
    );

    await renderImportPreview(text, { entries: [squat] });

    for (const label of [
      'Sets to add, 2, May 4, 2026 – May 20, 2026',
      'Already in your log, 1',
      'Names shortened, 1, A name can have up to 40 characters',
      'More than 12 reps, 2, First in row 5',
      'Date in the future, 1, Row 7'
    ]) {
      expect(screen.getByLabelText(label)).toBeVisible();
    }
  });

  test('disables Import until a missing unit is chosen', async () => {
    await renderImportPreview(buildCsv({ unit: '' }));

    expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
  });

  test('shows an example row in the chosen unit', async () => {
    await renderImportPreview(buildCsv({ unit: '' }));

    await selectOption('lb');

    expect(screen.getByText(/Squat, 100 lb × 5$/)).toBeVisible();
  });

  test('shows progress for a long file', async () => {
    await renderImportPreview(longCsv);

    expect(
      screen.getByRole('progressbar').props['aria-valuenow']
    ).toBeGreaterThan(0);
  });

  test('is updated when Undo restores a deleted set', async () => {
    const { device } = await renderApp({ entries: [bench] });
    device.filePicker.selectFile(backupText);
    await openTab('Log');
    await swipeEntry(bench);
    await openTab('Settings');
    await pressButton(/^Import from file/);

    await pressButton('Undo');

    expect(screen.getByLabelText('Already in your log, 1')).toBeVisible();
  });
});

describe('Import', () => {
  test('adds the sets to the log in the chosen unit', async () => {
    await renderImportPreview(buildCsv({ unit: '' }));
    await selectOption('lb');

    await pressButton('Import');
    await pressButton('Open log');

    expect(screen.getByText('45.4 kg × 5')).toBeVisible();
  });

  test('uses the chosen date order', async () => {
    const { readStoredFile } = await renderImportPreview(
      buildCsv({ date: '03/04/2026 09:00' })
    );
    await selectOption('Mar 4, 2026');

    await pressButton('Import');

    expect((await readStoredFile()).entries).toMatchObject([
      { createdAt: createTimestamp('2026-03-04T09:00') }
    ]);
  });

  test('announces its result', async () => {
    const { device } = await renderImportPreview(buildCsv({}, {}));

    await pressButton('Import');

    expect(device.announceMessage).toHaveBeenLastCalledWith(
      '2 sets added to your log.'
    );
  });

  test('gives each set its own 21-character id', async () => {
    const { readStoredFile } = await renderImportPreview(longCsv);
    await screen.findByLabelText(/^Sets to add/);

    await pressButton('Import');

    const ids = (await readStoredFile()).entries.map(({ id }) => id);
    expect(new Set(ids.filter(id => /^[\w-]{21}$/.test(id))).size).toBe(5000);
  });

  test('adds the sets once on a double tap', async () => {
    const { readStoredFile } = await renderImportPreview(buildCsv({}));

    await doubleTapButton('Import');

    expect((await readStoredFile()).entries).toHaveLength(1);
  });

  test('restores a backup with its settings on an empty install', async () => {
    const { readStoredFile } = await renderImportPreview(backupText);

    await pressButton('Import');

    expect(await readStoredFile()).toEqual({ version: 1, ...backupState });
  });

  test('keeps the current settings by default when the log has entries', async () => {
    const { readStoredFile } = await renderImportPreview(backupText, {
      entries: [squat]
    });

    await pressButton('Import');

    expect(await readStoredFile()).toMatchObject({
      settings: buildSettings(),
      entries: [bench, squat]
    });
  });

  test('applies the settings of the backup when "Restore" is selected', async () => {
    const { readStoredFile } = await renderImportPreview(backupText, {
      entries: [squat]
    });
    await selectOption('Restore');

    await pressButton('Import');

    expect((await readStoredFile()).settings).toEqual(backupState.settings);
  });
});

test('Undo import reverts the entries and the settings', async () => {
  const { readStoredFile } = await renderImportPreview(backupText, {
    entries: [squat]
  });
  const initialFile = await readStoredFile();
  await selectOption('Restore');
  await pressButton('Import');

  await pressButton('Undo import');

  expect(await readStoredFile()).toEqual(initialFile);
});

test('Undo import confirms in the language that it restores', async () => {
  await renderImportPreview(
    serializeStoredFile(buildState({ settings: { language: 'uk' } }))
  );
  await pressButton('Import');

  await pressButton('Скасувати імпорт');

  expect(screen.getByRole('alert')).toHaveTextContent('Import undone');
});

test('leaving the screen while a long file is read changes nothing', async () => {
  const { readStoredFile } = await renderImportPreview(longCsv, {
    entries: [squat]
  });

  fireEvent(screen.getByRole('progressbar'), 'dismissed', {
    nativeEvent: { dismissCount: 1 }
  });

  expect((await readStoredFile()).entries).toEqual([squat]);
  expect(screen.getByText('Save backup')).toBeVisible();
});

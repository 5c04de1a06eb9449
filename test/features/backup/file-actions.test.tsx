import { screen } from '@testing-library/react-native';
import { serializeStoredFile } from '@/storage/stored-file';
import { doubleTapButton, pressButton } from '../../support/actions';
import {
  renderImportPreview,
  renderSettings
} from '../../support/backup-actions';
import { buildCsv, CSV_HEADER } from '../../support/backup-files';
import { buildEntry, buildState } from '../../support/factories';

const squat = buildEntry();
const bench = buildEntry({ exercise: 'Bench' });
const backupText = serializeStoredFile(buildState({ entries: [bench] }));

describe('export', () => {
  test('Save backup writes the stored file under a dated name', async () => {
    const { filePicker, directory } = await renderSettings({
      entries: [squat]
    });

    await pressButton(/^Save backup/);

    expect(filePicker.writtenFiles).toEqual([
      {
        name: 'chalkset-backup-2026-06-15-180000.json',
        mimeType: 'application/json',
        text: directory.files.get('chalkset.json')
      }
    ]);
  });

  test('Save backup shows a confirmation', async () => {
    await renderSettings({ entries: [squat] });

    await pressButton(/^Save backup/);

    expect(screen.getByText('Backup saved')).toBeVisible();
  });

  test('importing the exported CSV has nothing to add', async () => {
    const { filePicker } = await renderSettings({ entries: [bench, squat] });
    await pressButton(/^Export CSV/);
    filePicker.selectFile(filePicker.writtenFiles[0].text);

    await pressButton(/^Import from file/);

    expect(screen.getByLabelText('Already in your log, 2')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
  });

  test('a double tap writes one file', async () => {
    const { filePicker } = await renderSettings();

    await doubleTapButton(/^Save backup/);

    expect(filePicker.writtenFiles).toHaveLength(1);
  });

  test('a failed write is reported', async () => {
    const { filePicker } = await renderSettings();
    filePicker.pickDirectory.mockResolvedValue({
      writeFile() {
        throw new Error('No space left on device');
      }
    });

    await pressButton(/^Save backup/);

    expect(screen.getByRole('alert')).toHaveTextContent(
      /^Could not save the file/
    );
  });
});

test.each([/^Save backup/, /^Import from file/])(
  'cancelling the picker of %s stays in Settings without a message',
  async name => {
    const { filePicker } = await renderSettings();
    filePicker.pickDirectory.mockResolvedValue(null);

    await pressButton(name);

    expect(screen.getByRole('button', { name })).toBeVisible();
    expect(screen.queryByRole('alert')).toBeNull();
  }
);

describe('a rejected file', () => {
  test.each([
    ['The file is empty', ' \n'],
    ['Columns not recognized', 'Datum,Name der Übung,Gewicht,Wiederh.\n'],
    ['The backup is damaged', backupText.slice(0, -10)],
    ['The backup needs a newer Chalkset', '{"version":2}'],
    ['The file is not UTF-8 text', buildCsv({ exercise: '\uFFFD\uFFFD' })],
    [/quotation mark in row 2 is never closed/, `${CSV_HEADER}\n"2026`]
  ])('shows "%s"', async (message, text) => {
    await renderImportPreview(text);

    expect(screen.getByText(message)).toBeVisible();
  });

  test('shows "Could not open the file" after an I/O error', async () => {
    const { filePicker } = await renderSettings();
    filePicker.selectFile('');
    filePicker.readText.mockRejectedValue(new Error('I/O error'));

    await pressButton(/^Import from file/);

    expect(screen.getByText('Could not open the file')).toBeVisible();
  });

  test('is not read if it is over 50 MB', async () => {
    const { filePicker } = await renderSettings();
    filePicker.selectFile(backupText, 50 * 1024 * 1024 + 1);

    await pressButton(/^Import from file/);

    expect(screen.getByText('The file is too large')).toBeVisible();
    expect(filePicker.readText).not.toHaveBeenCalled();
  });

  test('can be replaced with another', async () => {
    const { filePicker } = await renderImportPreview('');
    filePicker.selectFile(buildCsv({}));

    await pressButton('Choose another file');

    expect(screen.getByLabelText(/^Sets to add, 1,/)).toBeVisible();
  });
});

import { screen } from '@testing-library/react-native';
import { serializeStoredFile } from '@/storage/stored-file';
import { openTab, pressButton } from '../../support/actions';
import { buildEntry, buildState } from '../../support/factories';
import { createFakeDirectory } from '../../support/fake-directory';
import { advanceTime, renderApp, setAppState } from '../../support/render-app';

const validText = serializeStoredFile(buildState({ entries: [buildEntry()] }));
const corruptText = '{"vers';
const newerText = '{"version":2}';

function renderWithFiles(files) {
  return renderApp({ directory: createFakeDirectory(files) });
}

describe('a corrupt file', () => {
  test('is quarantined', async () => {
    const { directory } = await renderWithFiles({
      'chalkset.json': corruptText
    });

    await pressButton('OK');

    expect([...directory.files]).toEqual([['chalkset.json.bad', corruptText]]);
  });

  test('starts the app with an empty log', async () => {
    await renderWithFiles({ 'chalkset.json': corruptText });

    await pressButton('OK');
    await openTab('Log');

    expect(screen.getByText('No sets logged yet')).toBeVisible();
  });

  test('is reported only once', async () => {
    const { restartApp } = await renderWithFiles({
      'chalkset.json': corruptText
    });
    expect(screen.getByText('Saved data was damaged')).toBeVisible();

    await restartApp();

    expect(screen.queryByText('Saved data was damaged')).toBeNull();
  });

  test('is replaced by a valid temporary file', async () => {
    await renderWithFiles({
      'chalkset.json': '',
      'chalkset.json.tmp': validText
    });

    await pressButton('OK');
    await openTab('Log');

    expect(screen.getByLabelText('Entries, 1')).toBeVisible();
  });

  test('is reported as restored when a temporary file replaces it', async () => {
    await renderWithFiles({
      'chalkset.json': '',
      'chalkset.json.tmp': validText
    });

    expect(screen.getByText(/restored your log/)).toBeVisible();
  });

  test('is reported after a read error that follows its quarantine', async () => {
    const directory = createFakeDirectory({
      'chalkset.json': corruptText,
      'chalkset.json.tmp': validText
    });
    directory.onStep = step =>
      step === 'finishMove' && directory.failAt('read');
    await renderApp({ directory });
    directory.clearFailure();

    await pressButton('Try again');

    expect(screen.getByText('Saved data was damaged')).toBeVisible();
  });

  test('blocks the app if it cannot be quarantined', async () => {
    const directory = createFakeDirectory({ 'chalkset.json': corruptText });
    directory.failAt('rename');

    await renderApp({ directory });

    expect(screen.getByText('Could not read your data')).toBeVisible();
  });
});

test('an unreadable file loads on a retry', async () => {
  const directory = createFakeDirectory({ 'chalkset.json': validText });
  directory.failAt('read');
  await renderApp({ directory });
  directory.clearFailure();

  await pressButton('Try again');
  await openTab('Log');

  expect(screen.getByLabelText('Entries, 1')).toBeVisible();
});

describe('a file of a newer version', () => {
  test('is named as the cause of the failure', async () => {
    await renderWithFiles({ 'chalkset.json': newerText });

    expect(screen.getByText('Your data needs a newer Chalkset')).toBeVisible();
  });

  test('is not overwritten when the app goes to the background', async () => {
    const { directory } = await renderWithFiles({ 'chalkset.json': newerText });

    await setAppState('background');
    await advanceTime(1000);

    expect([...directory.files]).toEqual([['chalkset.json', newerText]]);
  });

  test('is quarantined when the lifter chooses to start empty', async () => {
    const { directory } = await renderWithFiles({ 'chalkset.json': newerText });

    await pressButton('Start with an empty log');
    await pressButton('Start empty');

    expect(screen.getByRole('button', { name: 'Save to log' })).toBeVisible();
    expect([...directory.files]).toEqual([['chalkset.json.bad', newerText]]);
  });
});

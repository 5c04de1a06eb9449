import { screen } from '@testing-library/react-native';
import { openTab, pressButton, saveSet } from '../../support/actions';
import { advanceTime, renderApp, setAppState } from '../../support/render-app';

async function saveSetOnFullDisk() {
  const app = await renderApp();
  app.directory.failAt('writeSecondHalf');
  await saveSet({ weight: '100', reps: '5' });
  await advanceTime(100);
  app.directory.clearFailure();

  return app;
}

test('"Could not save" replaces "Saved"', async () => {
  await saveSetOnFullDisk();

  expect(screen.getByRole('alert')).toHaveTextContent('Could not save');
});

test('the set stays in the log', async () => {
  await saveSetOnFullDisk();

  await openTab('Log');

  expect(screen.getByText('100 kg × 5')).toBeVisible();
});

test.each([
  ['the next change', () => saveSet({ reps: '3' })],
  ['going to the background', () => setAppState('background')],
  ['"Try again"', () => pressButton('Try again')]
])('%s retries the save', async (_title, triggerRetry) => {
  const { readStoredFile } = await saveSetOnFullDisk();

  await triggerRetry();

  expect((await readStoredFile()).entries[0]).toMatchObject({
    weightKg: 100,
    reps: 5
  });
  expect(screen.queryByText('Could not save')).toBeNull();
});

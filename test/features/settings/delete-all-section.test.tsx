import { screen } from '@testing-library/react-native';
import { openTab, pressButton } from '../../support/actions';
import { pressBackButton, testOnAndroid } from '../../support/back-button';
import { buildEntry } from '../../support/factories';
import { renderApp } from '../../support/render-app';

describe('"Delete all log entries"', () => {
  async function openConfirmation() {
    const app = await renderApp({
      settings: { unit: 'lb' },
      entries: [buildEntry()]
    });
    await openTab('Settings');
    await pressButton('Delete all log entries');

    return app;
  }

  test('deletes the entries and keeps the settings', async () => {
    const { readStoredFile } = await openConfirmation();

    await pressButton('Delete all');

    expect(await readStoredFile()).toMatchObject({
      settings: { unit: 'lb' },
      entries: []
    });
  });

  test('deletes nothing after Cancel', async () => {
    const { readStoredFile } = await openConfirmation();

    await pressButton('Cancel');

    expect((await readStoredFile()).entries).toHaveLength(1);
  });

  test('hides the screen behind its dialog from screen readers', async () => {
    await openConfirmation();

    expect(screen.getAllByRole('button')).toHaveLength(2);
    expect(screen.queryByRole('heading', { name: 'Settings' })).toBeNull();
  });

  testOnAndroid('closes its dialog on the back button', async () => {
    await openConfirmation();

    await pressBackButton();

    expect(screen.queryByText('Delete all log entries?')).toBeNull();
    expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
  });
});

import { screen } from '@testing-library/react-native';
import { openTab, pressButton, renderTab } from '../../support/actions';
import { advanceTime, renderApp } from '../../support/render-app';
import { countRestHaptics, renderRest } from '../../support/rest-actions';

describe('the rest duration', () => {
  test('is off by default', async () => {
    await renderApp();

    await openTab('Settings');

    expect(screen.getByLabelText('Rest duration, Off')).toBeVisible();
  });

  test('says that it alerts only while the app is open', async () => {
    await renderApp();

    await openTab('Settings');

    expect(screen.getByText(/alerts only while the app is open/)).toBeVisible();
  });

  test('stores the selected duration', async () => {
    const { readStoredFile } = await renderTab('Settings');

    await pressButton('Increase rest duration');
    await pressButton('Increase rest duration');

    expect((await readStoredFile()).settings.restSeconds).toBe(90);
  });

  test.each([
    ['turned on', 0, 'Increase rest duration'],
    ['shortened', 90, 'Decrease rest duration']
  ])(
    'does not alert when it is %s after the new end',
    async (_title, restSeconds, buttonName) => {
      const { device } = await renderRest({ restSeconds, elapsedSeconds: 61 });
      await openTab('Settings');

      await pressButton(buttonName);
      await advanceTime(29_000);

      expect(countRestHaptics(device)).toBe(0);
    }
  );

  test('moves the end of a running countdown', async () => {
    const { device } = await renderRest({ restSeconds: 60 });
    await openTab('Settings');

    await pressButton('Increase rest duration');
    await advanceTime(60_000);
    expect(countRestHaptics(device)).toBe(0);
    await advanceTime(30_000);

    expect(countRestHaptics(device)).toBe(1);
  });

  test('stops keeping the screen awake when it is turned off', async () => {
    const { device } = await renderRest({ restSeconds: 60 });
    await openTab('Settings');

    await pressButton('Decrease rest duration');

    expect(device.isScreenKeptAwake).toBe(false);
  });
});

import { screen } from '@testing-library/react-native';
import * as localeModule from '@/i18n/locale';
import { LIGHT_COLORS } from '@/theme/colors';
import { openTab, pressButton, saveSet } from '../../support/actions';
import { advanceTime, renderApp } from '../../support/render-app';
import { renderRest, suspendApp } from '../../support/rest-actions';

describe('without a rest duration', () => {
  test.each(['1RM', 'Plates', 'Warm-up'])(
    'the %s tab shows the time since the newest set',
    async tabName => {
      await renderRest({ elapsedSeconds: 60 });
      await openTab(tabName);

      await advanceTime(5000);

      expect(
        screen.getByRole('timer', {
          name: 'Time since the last set: 1 minute 5 seconds'
        })
      ).toHaveTextContent('1:05');
    }
  );

  test('an empty log has no timer', async () => {
    await renderApp();

    expect(screen.queryByRole('timer')).toBeNull();
  });

  test('a set with a future timestamp has no timer', async () => {
    await renderRest({ elapsedSeconds: -60 });

    expect(screen.queryByRole('timer')).toBeNull();
  });

  test('a set with a future timestamp does not hide the timer of a new set', async () => {
    await renderRest({ elapsedSeconds: -3600 });

    await saveSet({ weight: '100', reps: '5' });

    expect(screen.getByRole('timer')).toHaveTextContent('0:00');
  });

  test('saving a set restarts the timer', async () => {
    await renderRest({ elapsedSeconds: 100 });

    await pressButton('Save to log');

    expect(screen.getByRole('timer')).toHaveTextContent('0:00');
  });

  test('the timer disappears after 29:59', async () => {
    await renderRest({ elapsedSeconds: 30 * 60 - 1 });
    expect(screen.getByRole('timer')).toHaveTextContent('29:59');

    await advanceTime(1000);

    expect(screen.queryByRole('timer')).toBeNull();
  });

  test('the timer includes the time that the app was suspended', async () => {
    await renderRest();

    await suspendApp(125_000);

    expect(screen.getByRole('timer')).toHaveTextContent('2:05');
  });

  test('the screen is not kept awake', async () => {
    const { device } = await renderRest();

    expect(device.isScreenKeptAwake).toBe(false);
  });
});

describe('a countdown of 1 minute', () => {
  const restSeconds = 60;

  test('shows the remaining time after a restart', async () => {
    const { restartApp } = await renderRest({ restSeconds });
    await advanceTime(15_000);

    await restartApp();

    expect(
      screen.getByRole('timer', { name: /^Rest remaining/ })
    ).toHaveTextContent('0:45');
  });

  test('re-renders only RestTimer and RestAlert on a tick', async () => {
    await renderRest({ restSeconds });
    // Both navigators and each component with text call useLocale once per render.
    const useLocale = jest.spyOn(localeModule, 'useLocale');

    await advanceTime(1000);

    expect(screen.getByRole('timer')).toHaveTextContent('0:59');
    expect(useLocale).toHaveBeenCalledTimes(2);
  });

  test('keeps the screen awake until it ends', async () => {
    const { device } = await renderRest({ restSeconds });
    await advanceTime(59_000);
    expect(device.isScreenKeptAwake).toBe(true);

    await advanceTime(1000);

    expect(device.isScreenKeptAwake).toBe(false);
  });

  test('ends with a color change and a plus sign', async () => {
    await renderRest({ restSeconds });

    await advanceTime(72_000);

    expect(screen.getByText('+0:12')).toHaveStyle({
      color: LIGHT_COLORS.success
    });
  });
});

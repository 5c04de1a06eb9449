import { screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import * as localeModule from '@/i18n/locale';
import { LIGHT_COLORS } from '@/theme/colors';
import {
  openTab,
  pressButton,
  renderTab,
  swipeEntry
} from '../../support/actions';
import { buildEntry } from '../../support/factories';
import { advanceTime, renderApp, setAppState } from '../../support/render-app';

function buildRecentEntry(ageSeconds) {
  return buildEntry({ createdAt: Date.now() - ageSeconds * 1000 });
}

/** Launches the app `elapsedSeconds` after its only set. */
function renderRest({ restSeconds = 0, elapsedSeconds = 0 } = {}) {
  return renderApp({
    settings: { restSeconds },
    entries: [buildRecentEntry(elapsedSeconds)]
  });
}

/** The clock advances, but no timer runs. */
async function suspendApp(durationMs) {
  await setAppState('background');
  jest.setSystemTime(Date.now() + durationMs);
  await setAppState('active');
}

function countAlerts(device) {
  return device.playHaptic.mock.calls.filter(([intent]) => intent === 'restEnd')
    .length;
}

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

  test('plays one haptic while three timers are mounted', async () => {
    const { device } = await renderRest({ restSeconds });
    await openTab('Plates');
    await openTab('Warm-up');

    await advanceTime(60_000);
    await advanceTime(1000);

    expect(countAlerts(device)).toBe(1);
  });

  test('ends with a color change and a plus sign', async () => {
    await renderRest({ restSeconds });

    await advanceTime(72_000);

    expect(screen.getByText('+0:12')).toHaveStyle({
      color: LIGHT_COLORS.success
    });
  });

  test.each(['Log', 'Settings'])(
    'ends on the %s tab with a haptic, a mark and a toast',
    async tabName => {
      const { device } = await renderRest({ restSeconds });
      await openTab(tabName);

      await advanceTime(60_000);

      expect(countAlerts(device)).toBe(1);
      expect(screen.getByRole('img', { name: 'Rest is over' })).toBeVisible();
      expect(screen.getByRole('alert')).toHaveTextContent('Rest is over');
    }
  );

  test('ends on time after a shorter suspension', async () => {
    const { device } = await renderRest({ restSeconds });
    await suspendApp(40_500);

    await advanceTime(19_500);

    expect(countAlerts(device)).toBe(1);
  });

  test('alerts again after the next set', async () => {
    const { device } = await renderRest({ restSeconds });
    await advanceTime(60_000);

    await pressButton('Save to log');
    await advanceTime(60_000);

    expect(countAlerts(device)).toBe(2);
  });

  test('does not alert if it ended during a suspension', async () => {
    const { device } = await renderRest({ restSeconds });

    await suspendApp(65_000);
    await advanceTime(60_000);

    expect(countAlerts(device)).toBe(0);
  });

  test('does not alert from a timer that runs in the background', async () => {
    const { device } = await renderRest({ restSeconds });

    AppState.currentState = 'background';
    await advanceTime(60_000);
    AppState.currentState = 'active';
    await advanceTime(1000);

    expect(countAlerts(device)).toBe(0);
  });

  test('does not alert if it ended before the launch', async () => {
    const { device } = await renderRest({ restSeconds, elapsedSeconds: 60 });

    await advanceTime(1000);

    expect(countAlerts(device)).toBe(0);
  });

  test('does not alert when a deletion uncovers an older, finished rest', async () => {
    const entries = [buildRecentEntry(60), buildRecentEntry(5)];
    const { device } = await renderTab('Log', {
      settings: { restSeconds },
      entries
    });

    await swipeEntry(entries[1]);
    await advanceTime(55_000);

    expect(countAlerts(device)).toBe(0);
  });
});

describe('the setting', () => {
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
    async (_case, restSeconds, buttonName) => {
      const { device } = await renderRest({ restSeconds, elapsedSeconds: 61 });
      await openTab('Settings');

      await pressButton(buttonName);
      await advanceTime(29_000);

      expect(countAlerts(device)).toBe(0);
    }
  );

  test('moves the end of a running countdown', async () => {
    const { device } = await renderRest({ restSeconds: 60 });
    await openTab('Settings');

    await pressButton('Increase rest duration');
    await advanceTime(60_000);
    expect(countAlerts(device)).toBe(0);
    await advanceTime(30_000);

    expect(countAlerts(device)).toBe(1);
  });

  test('releases the screen when it is turned off', async () => {
    const { device } = await renderRest({ restSeconds: 60 });
    await openTab('Settings');

    await pressButton('Decrease rest duration');

    expect(device.isScreenKeptAwake).toBe(false);
  });
});

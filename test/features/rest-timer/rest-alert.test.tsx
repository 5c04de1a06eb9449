import { screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import {
  openTab,
  pressButton,
  renderTab,
  swipeEntry
} from '../../support/actions';
import { advanceTime } from '../../support/render-app';
import {
  buildRecentEntry,
  countRestHaptics,
  renderRest,
  suspendApp
} from '../../support/rest-actions';

describe('a countdown of 1 minute', () => {
  const restSeconds = 60;

  test('plays one haptic while three timers are mounted', async () => {
    const { device } = await renderRest({ restSeconds });
    await openTab('Plates');
    await openTab('Warm-up');

    await advanceTime(60_000);
    await advanceTime(1000);

    expect(countRestHaptics(device)).toBe(1);
  });

  describe.each(['Log', 'Settings'])('that ends on the %s tab', tabName => {
    test('plays one haptic', async () => {
      const { device } = await renderRest({ restSeconds });
      await openTab(tabName);

      await advanceTime(60_000);

      expect(countRestHaptics(device)).toBe(1);
    });

    test('shows a mark in the header', async () => {
      await renderRest({ restSeconds });
      await openTab(tabName);

      await advanceTime(60_000);

      expect(screen.getByRole('img', { name: 'Rest is over' })).toBeVisible();
    });

    test('shows a toast', async () => {
      await renderRest({ restSeconds });
      await openTab(tabName);

      await advanceTime(60_000);

      expect(screen.getByRole('alert')).toHaveTextContent('Rest is over');
    });
  });

  test('ends on time after a shorter suspension', async () => {
    const { device } = await renderRest({ restSeconds });
    await suspendApp(40_500);

    await advanceTime(19_500);

    expect(countRestHaptics(device)).toBe(1);
  });

  test('alerts again after the next set', async () => {
    const { device } = await renderRest({ restSeconds });
    await advanceTime(60_000);

    await pressButton('Save to log');
    await advanceTime(60_000);

    expect(countRestHaptics(device)).toBe(2);
  });

  test('does not alert if it ended during a suspension', async () => {
    const { device } = await renderRest({ restSeconds });

    await suspendApp(65_000);
    await advanceTime(60_000);

    expect(countRestHaptics(device)).toBe(0);
  });

  test('does not alert from a timer that runs in the background', async () => {
    const { device } = await renderRest({ restSeconds });

    AppState.currentState = 'background';
    await advanceTime(60_000);
    AppState.currentState = 'active';
    await advanceTime(1000);

    expect(countRestHaptics(device)).toBe(0);
  });

  test('does not alert if it ended before the launch', async () => {
    const { device } = await renderRest({ restSeconds, elapsedSeconds: 60 });

    await advanceTime(1000);

    expect(countRestHaptics(device)).toBe(0);
  });

  test('does not alert for the previous set when the newest set is deleted', async () => {
    const entries = [buildRecentEntry(60), buildRecentEntry(5)];
    const { device } = await renderTab('Log', {
      settings: { restSeconds },
      entries
    });

    await swipeEntry(entries[1]);
    await advanceTime(55_000);

    expect(countRestHaptics(device)).toBe(0);
  });
});

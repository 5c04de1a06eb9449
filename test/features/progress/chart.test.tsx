import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId
} from 'react-native-gesture-handler/jest-utils';
import {
  performAccessibilityAction,
  pressButton,
  selectOption
} from '../../support/actions';
import { buildEntry, buildSingle } from '../../support/factories';
import { getChart, renderProgress } from '../../support/progress-actions';
import { advanceTime } from '../../support/render-app';

const squats = [
  buildSingle('2024-01-10T10:00', 80),
  buildSingle('2025-09-01T10:00', 90),
  buildSingle('2026-04-01T10:00', 100),
  buildSingle('2026-05-20T10:00', 120),
  buildSingle('2026-06-10T10:00', 112.5)
];
const bench = buildEntry({ exercise: 'Bench', weightKg: 70 });
const entries = [...squats, bench];

/** Jest has no layout engine, so the plot gets a width of 300. */
function measureChart() {
  fireEvent(screen.getByTestId('chart-plot'), 'layout', {
    nativeEvent: { layout: { width: 300 } }
  });
  fireEvent(
    screen.getByTestId('chart-digit', { includeHiddenElements: true }),
    'layout',
    {
      nativeEvent: { layout: { width: 8 } }
    }
  );
}

describe('the chart', () => {
  test('has a text summary of its default range', async () => {
    await renderProgress('Squat', { entries });

    expect(getChart()).toHaveAccessibleName(
      'Estimated 1RM chart, 3 training days: from 100 kg on Apr 1, 2026 to 112.5 kg on Jun 10, 2026. Change +12.5 kg, best 120 kg.'
    );
  });

  test.each([
    ['1 month', '−7.5 kg'],
    ['1 year', '+22.5 kg'],
    ['All time', '+32.5 kg']
  ])('shows the change over %s as %s', async (range, expectedChange) => {
    await renderProgress('Squat', { entries });

    await selectOption(range);

    expect(screen.getByText(expectedChange)).toBeVisible();
  });

  test('announces the summary of a newly selected range', async () => {
    const { device } = await renderProgress('Squat', { entries });

    await selectOption('All time');
    await advanceTime(1000);

    expect(device.announceMessage).toHaveBeenCalledWith(
      expect.stringContaining('5 training days')
    );
  });

  test('uses the current unit', async () => {
    await renderProgress('Squat', {
      entries: squats,
      settings: { unit: 'lb' }
    });

    expect(getChart()).toHaveAccessibleName(
      /from 220 lb .* to 248 lb .* Change \+28 lb/
    );
  });

  test('puts sets at 23:56 and 00:01 on two days', async () => {
    await renderProgress('Squat', {
      entries: [
        buildSingle('2026-06-01T23:56', 100),
        buildSingle('2026-06-02T00:01', 95)
      ]
    });

    expect(getChart()).toHaveAccessibleName(
      /2 training days: from 100 kg on Jun 1, 2026 to 95 kg on Jun 2, 2026/
    );
  });

  test('explains why a single day has no change', async () => {
    await renderProgress('Squat', { entries: [squats[4]] });

    expect(screen.getByText(/^One training day in this period/)).toBeVisible();
  });

  test('opens on All time for an exercise that was last trained years ago', async () => {
    await renderProgress('Squat', { entries: [squats[0]] });

    expect(screen.getByRole('radio', { name: 'All time' })).toBeChecked();
  });

  test('names the last training date in a range without sets', async () => {
    await renderProgress('Squat', { entries: [squats[0]] });

    await selectOption('1 month');

    expect(screen.getByText('The last one was on Jan 10, 2024.')).toBeVisible();
  });

  test('returns from a range without sets with "Show all time"', async () => {
    await renderProgress('Squat', { entries: [squats[0]] });
    await selectOption('1 month');

    await pressButton('Show all time');

    expect(getChart()).toHaveAccessibleName(/80 kg on Jan 10, 2024/);
  });

  test.each(['pan', 'tap'])(
    'shows the day nearest to a %s',
    async gestureName => {
      await renderProgress('Squat', { entries });
      measureChart();

      await act(async () =>
        fireGestureHandler(getByGestureTestId(`chart-${gestureName}`), [
          { state: State.ACTIVE, x: 190 }
        ])
      );

      expect(getChart()).toHaveTextContent(/120 kg × 1May 20, 2026/);
    }
  );

  test.each([
    ['decrement', /^May 20, 2026, 120\skg/],
    ['increment', /^Jun 10, 2026, 112\.5\skg/]
  ])(
    'after the accessibility action "%s" on the last day, has the value %s',
    async (actionName, text) => {
      await renderProgress('Squat', { entries });

      performAccessibilityAction(getChart(), actionName);

      expect(getChart()).toHaveAccessibilityValue({ text });
    }
  );
});

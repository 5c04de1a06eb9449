import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { getAnimatedStyle } from 'react-native-reanimated';
import {
  extractExerciseName,
  fireSwipe,
  getEntryRowLabels,
  openTab,
  performAccessibilityAction,
  pressButton,
  renderTab,
  swipeEntry
} from '../../support/actions';
import { buildEntry } from '../../support/factories';
import { advanceTime } from '../../support/render-app';

// One timestamp, as in an imported workout.
const entries = ['Squat', 'Bench', 'Row'].map(exercise =>
  buildEntry({ exercise })
);
const [squat, bench] = entries;

function getRowNames() {
  return getEntryRowLabels().map(extractExerciseName);
}

/** Returns the distinct horizontal offsets of the mounted rows. */
function getRowOffsets() {
  const offsets = screen.root
    .findAll(node => node.props.jestAnimatedStyle)
    .map(node => getAnimatedStyle(node).transform?.[0]?.translateX)
    .filter(offset => offset !== undefined);

  return [...new Set(offsets)];
}

describe('deleting', () => {
  test.each([
    ['short', { translationX: -60 }],
    ['cancelled', { finalState: State.CANCELLED }]
  ])('a %s swipe deletes nothing', async (_title, swipe) => {
    await renderTab('Log', { entries });

    await swipeEntry(bench, swipe);

    expect(getRowNames()).toEqual(['Row', 'Bench', 'Squat']);
  });

  test('a screen reader has a delete action', async () => {
    await renderTab('Log', { entries });

    performAccessibilityAction(
      screen.getByRole('button', { name: /^Bench/ }),
      'delete'
    );

    expect(getRowNames()).toEqual(['Row', 'Squat']);
  });

  test('plays a haptic', async () => {
    const { device } = await renderTab('Log', { entries });

    await swipeEntry(bench);

    expect(device.playHaptic.mock.calls).toEqual([['delete']]);
  });

  test('a late layout event from a deleted row does not throw', async () => {
    await renderTab('Log', { entries });
    const [lastCell] = screen.UNSAFE_root.findAll(
      ({ props }) => props.index === entries.length && props.onLayout
    );
    const { onLayout } = lastCell.props;

    await swipeEntry(squat);

    expect(() =>
      onLayout({ nativeEvent: { layout: { width: 390, height: 60 } } })
    ).not.toThrow();
  });
});

describe('Undo', () => {
  test('counts several deletions in one toast', async () => {
    await renderTab('Log', { entries });
    await swipeEntry(bench);
    await swipeEntry(squat);

    expect(screen.getByText('2 sets deleted')).toBeVisible();
  });

  test('restores several deletions in their order', async () => {
    await renderTab('Log', { entries });
    await swipeEntry(bench);
    await swipeEntry(squat);

    await pressButton('Undo');

    expect(getRowNames()).toEqual(['Row', 'Bench', 'Squat']);
  });

  test('is offered for 5 s after the last deletion', async () => {
    await renderTab('Log', { entries });
    await swipeEntry(bench);
    await advanceTime(4000);

    await swipeEntry(squat);

    await advanceTime(4800);
    expect(screen.getByRole('button', { name: 'Undo' })).toBeVisible();
    await advanceTime(200);
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  test('stays available after a save', async () => {
    await renderTab('Log', { entries });
    await swipeEntry(bench);

    await openTab('1RM');
    await pressButton('Save to log');

    expect(screen.getByRole('button', { name: 'Undo' })).toBeVisible();
  });

  test('is unavailable after "Delete all"', async () => {
    await renderTab('Log', { entries });
    await swipeEntry(bench);

    await openTab('Settings');
    await pressButton('Delete all log entries');
    await pressButton('Delete all');

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});

test('a row whose swipe ends on another tab is usable after Undo', async () => {
  await renderTab('Log', { entries });
  await act(async () => fireSwipe(bench));
  await openTab('Plates');
  await advanceTime(200);

  await pressButton('Undo');
  await openTab('Log');
  await advanceTime(100);

  expect(screen.getByRole('button', { name: /^Bench/ })).toBeEnabled();
  expect(getRowOffsets()).toEqual([0]);
});

test('Undo stays longer while a screen reader is on', async () => {
  const { device } = await renderTab('Log', { entries });
  device.isScreenReaderEnabled.mockResolvedValue(true);

  await swipeEntry(bench);
  await advanceTime(25_000);

  expect(screen.getByRole('button', { name: 'Undo' })).toBeVisible();
});

test('a swipe that ends before the next render leaves no row off screen', async () => {
  const longLog = Array.from({ length: 60 }, () => buildEntry());
  await renderTab('Log', { entries: longLog });

  await act(async () => {
    fireSwipe(longLog.at(-2));
    await jest.advanceTimersByTimeAsync(200);
  });
  await advanceTime(200);

  expect(getRowOffsets()).toEqual([0]);
});

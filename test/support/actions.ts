import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId
} from 'react-native-gesture-handler/jest-utils';
import { Platform } from 'react-native';
import { advanceTime, renderApp } from './render-app';

async function pressElement(element) {
  fireEvent.press(element);
  await advanceTime(0);
}

export async function pressButton(name) {
  await pressElement(screen.getByRole('button', { name }));
}

/** Both taps arrive before the next render. */
export async function doubleTapButton(name) {
  const button = screen.getByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

export async function selectOption(name) {
  await pressElement(screen.getByRole('radio', { name }));
}

export async function toggleSwitch(name) {
  await pressElement(screen.getByRole('switch', { name }));
}

export function performAccessibilityAction(element, actionName) {
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
}

export async function openTab(name) {
  // The tab bar is rendered after the screen, whose buttons may have the same name on iOS.
  await pressElement(
    screen
      .getAllByRole(Platform.OS === 'ios' ? 'button' : 'tab', { name })
      .at(-1)
  );
}

/** Launches the app with the `options` of `renderApp`, and opens a tab. */
export async function renderTab(name, options) {
  const app = await renderApp(options);
  await openTab(name);

  return app;
}

/** Selects `unit` in Settings, then opens the tab `nextTabName`. */
export async function switchUnit(unit, nextTabName) {
  await openTab('Settings');
  await selectOption(unit);
  await openTab(nextTabName);
}

export function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Types the given values into the 1RM form or the edit form. */
export function enterSet({ exercise, weight, reps }) {
  const fields = [
    ['Exercise', exercise],
    [/^Weight, /, weight],
    ['Reps', reps]
  ];

  for (const [label, text] of fields.filter(([, text]) => text !== undefined)) {
    fillField(label, text);
  }
}

export async function saveSet(values) {
  enterSet(values);
  await pressButton('Save to log');
}

/** Sends a swipe's events. Call it inside `act`. */
export function fireSwipe(
  entry,
  { translationX = -200, finalState = State.END } = {}
) {
  fireGestureHandler(getByGestureTestId(`swipe-${entry.id}`), [
    { state: State.BEGAN, translationX: 0 },
    { state: State.ACTIVE, translationX: -15 },
    { translationX },
    { state: finalState, translationX, velocityX: 0 }
  ]);
}

export async function swipeEntry(entry, options) {
  await act(async () => fireSwipe(entry, options));
  await advanceTime(200);
}

/** Returns the accessibility label of `row`, with non-breaking spaces replaced by spaces. */
export function getRowLabel(row) {
  const label = row.props['aria-label'] ?? row.props.accessibilityLabel;

  return label.replaceAll('\u00a0', ' ');
}

export function extractExerciseName(rowLabel) {
  return rowLabel.split(',')[0];
}

/** Returns the accessibility label of each mounted list row with `hint`, from the top. */
export function getListRowLabels(hint) {
  return screen
    .queryAllByHintText(hint)
    .sort((first, second) => getListIndex(first) - getListIndex(second))
    .map(getRowLabel);
}

export function getEntryRowLabels() {
  return getListRowLabels('Opens the set for editing');
}

/** FlashList recycles cells, so their order in the tree is not their order on screen. */
function getListIndex(element) {
  return element.props.index ?? getListIndex(element.parent);
}

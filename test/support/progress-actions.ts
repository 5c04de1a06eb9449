import { screen } from '@testing-library/react-native';
import { openTab, pressButton, selectOption } from './actions';

export async function openExerciseList() {
  await openTab('Log');
  await selectOption('Exercises');
}

export async function openProgress(exerciseName) {
  await openExerciseList();
  await pressButton(new RegExp(`^${exerciseName}, best`));
}

/** Returns what a screen reader says for each mounted exercise row, from the top. */
export function getExerciseRowLabels() {
  return screen
    .queryAllByHintText('Opens the chart and history')
    .sort((first, second) => getCellIndex(first) - getCellIndex(second))
    .map(row => row.props.accessibilityLabel.replaceAll('\u00a0', ' '));
}

function getCellIndex(element) {
  return element.props.index ?? getCellIndex(element.parent);
}

export function getChart() {
  return screen.getByRole('adjustable');
}

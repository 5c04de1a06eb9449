import { screen } from '@testing-library/react-native';
import {
  getListRowLabels,
  openTab,
  pressButton,
  selectOption
} from './actions';

export async function openExerciseList() {
  await openTab('Log');
  await selectOption('Exercises');
}

export async function openProgress(exerciseName) {
  await openExerciseList();
  await pressButton(new RegExp(`^${exerciseName}, best`));
}

export function getExerciseRowLabels() {
  return getListRowLabels('Opens the chart and history');
}

export function getChart() {
  return screen.getByRole('adjustable');
}

import { screen } from '@testing-library/react-native';
import {
  getListRowLabels,
  openTab,
  pressButton,
  selectOption
} from './actions';
import { renderApp } from './render-app';

export async function openExerciseList() {
  await openTab('Log');
  await selectOption('Exercises');
}

/** Launches the app with the `options` of `renderApp`, and opens an exercise. */
export async function renderProgress(exerciseName, options) {
  const app = await renderApp(options);
  await openExerciseList();
  await pressButton(new RegExp(`^${exerciseName}, best`));

  return app;
}

export function getExerciseRowLabels() {
  return getListRowLabels('Opens the chart and history');
}

export function getChart() {
  return screen.getByRole('adjustable');
}

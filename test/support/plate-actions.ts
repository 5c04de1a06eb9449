import { screen } from '@testing-library/react-native';
import { fillField, getRowLabel, openTab } from './actions';
import { renderApp } from './render-app';

export async function enterTargetWeight(text) {
  await openTab('Plates');
  fillField(/^Target weight, /, text);
}

export async function enterWorkingWeight(text) {
  await openTab('Warm-up');
  fillField(/^Working weight, /, text);
}

/** Returns the accessibility label of each row that opens the plate sheet. */
export function getLoadRowLabels() {
  return screen
    .getAllByHintText('Shows the plates for this load')
    .map(getRowLabel);
}

export async function renderWarmup(workingWeightText, settings) {
  const app = await renderApp({ settings });
  await enterWorkingWeight(workingWeightText);

  return app;
}

export function expectLoad(weightText) {
  expect(screen.getByLabelText(`On the bar, ${weightText}`)).toBeVisible();
}

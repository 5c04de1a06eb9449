import { fireEvent, screen } from '@testing-library/react-native';
import { fillField, openTab } from './actions';
import { advanceTime } from './render-app';

export async function enterTargetWeight(text) {
  await openTab('Plates');
  fillField(/^Target weight, /, text);
}

export async function enterWorkingWeight(text) {
  await openTab('Warm-up');
  fillField(/^Working weight, /, text);
}

/** Returns what a screen reader says for each row that opens the plate sheet. */
export function getLoadRowLabels() {
  return screen
    .getAllByHintText('Shows the plates for this load')
    .map(row => row.props.accessibilityLabel.replaceAll('\u00a0', ' '));
}

export async function toggleSwitch(name) {
  fireEvent.press(screen.getByRole('switch', { name }));
  await advanceTime(0);
}

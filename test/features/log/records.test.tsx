import { screen, within } from '@testing-library/react-native';
import {
  enterSet,
  getEntryRowLabels,
  pressButton,
  renderTab,
  saveSet,
  swipeEntry
} from '../../support/actions';
import { buildDailySingles } from '../../support/factories';
import { getChart, renderProgress } from '../../support/progress-actions';
import { renderApp } from '../../support/render-app';

/** Returns the weight of each row that is marked as a record, from the top. */
function getRecordWeights() {
  return getEntryRowLabels()
    .filter(label => label.endsWith('Personal record'))
    .map(label => Number(label.match(/([\d.]+) kg ×/)[1]));
}

async function editWeight(oldWeight, newWeight) {
  await pressButton(new RegExp(`${oldWeight}\\skg ×`));
  enterSet({ weight: newWeight });
  await pressButton('Save');
}

test('only the row of a record shows the mark', async () => {
  await renderTab('Log', { entries: buildDailySingles([100, 110, 105]) });

  const recordRow = screen.getByRole('button', { name: /110\skg ×/ });

  expect(within(recordRow).getByText('PR')).toBeVisible();
  expect(screen.getAllByText('PR')).toHaveLength(1);
});

test.each([
  ['a heavier set', { weight: '102.5' }, 'Saved · new personal record'],
  ['more reps', { reps: '2' }, 'Saved · new personal record'],
  ['an equal set', {}, 'Saved'],
  ['a new exercise', { exercise: 'Deadlift', weight: '180' }, 'Saved']
])(
  'saving %s (%j) after 100 kg × 1 shows "%s"',
  async (_title, set, expectedText) => {
    await renderApp({ entries: buildDailySingles([100]) });

    await saveSet(set);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
  }
);

test('editing an earlier set above a record removes its mark', async () => {
  await renderTab('Log', { entries: buildDailySingles([100, 105, 110]) });

  await editWeight('100', '107.5');

  expect(getRecordWeights()).toEqual([110]);
});

test('deleting a record moves the mark to the next best set', async () => {
  const entries = buildDailySingles([100, 110, 105]);
  await renderTab('Log', { entries });

  await swipeEntry(entries[1]);

  expect(getRecordWeights()).toEqual([105]);
});

test('Undo moves the mark back', async () => {
  const entries = buildDailySingles([100, 110, 105]);
  await renderTab('Log', { entries });
  await swipeEntry(entries[1]);

  await pressButton('Undo');

  expect(getRecordWeights()).toEqual([110]);
});

describe('correcting 375 to 37.5', () => {
  const entries = buildDailySingles([35, 375, 40]);

  test('fixes the stats', async () => {
    await renderTab('Log', { entries });

    await editWeight('375', '37.5');

    expect(screen.getByLabelText('Total volume, 112.5 kg')).toBeVisible();
    expect(
      screen.getByLabelText('Best estimated 1RM, 40 kg, Squat')
    ).toBeVisible();
  });

  test('fixes the records', async () => {
    await renderTab('Log', { entries });

    await editWeight('375', '37.5');

    expect(getRecordWeights()).toEqual([40, 37.5]);
  });

  test('fixes the open chart', async () => {
    await renderProgress('Squat', { entries });

    await editWeight('375', '37.5');

    expect(getChart()).toHaveAccessibleName(/best 40\skg/);
  });

  test('fixes the heaviest weight', async () => {
    await renderProgress('Squat', { entries });

    await editWeight('375', '37.5');

    expect(screen.getByLabelText('1 rep, 40 kg, Jun 3, 2026')).toBeVisible();
  });
});

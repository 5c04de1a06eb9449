import { screen } from '@testing-library/react-native';
import {
  enterSet,
  getEntryRowLabels,
  pressButton,
  swipeEntry
} from '../../support/actions';
import { buildEntry, buildSingle } from '../../support/factories';
import { renderProgress } from '../../support/progress-actions';

const firstSquat = buildSingle('2024-01-10T10:00', 80);
const secondSquat = buildSingle('2025-09-01T10:00', 90);
const bench = buildEntry({ exercise: 'Bench', weightKg: 70 });

describe('the history', () => {
  test('lists only the sets of this exercise', async () => {
    await renderProgress('Squat', {
      entries: [firstSquat, secondSquat, bench]
    });

    expect(getEntryRowLabels()).toEqual([
      '90 kg × 1, 1RM 90 kg, 10:00, Personal record',
      '80 kg × 1, 1RM 80 kg, 10:00'
    ]);
  });

  test('does not repeat the exercise name in its rows', async () => {
    await renderProgress('Squat', {
      entries: [firstSquat, secondSquat, bench]
    });

    expect(screen.getAllByText('Squat')).toHaveLength(1);
  });

  test('puts sets at 23:56 and 00:01 under two day headers', async () => {
    await renderProgress('Squat', {
      entries: [
        buildSingle('2026-06-14T23:56', 100),
        buildSingle('2026-06-15T00:01', 95)
      ]
    });

    expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeVisible();
    expect(screen.getByRole('heading', { name: 'Today' })).toBeVisible();
  });

  test('becomes an empty state when its last entry is deleted', async () => {
    await renderProgress('Squat', { entries: [firstSquat] });

    await swipeEntry(firstSquat);

    expect(
      screen.getByText('The log has no more sets of “Squat”.')
    ).toBeVisible();
  });

  test('returns when the deletion of its last entry is undone', async () => {
    await renderProgress('Squat', { entries: [firstSquat] });
    await swipeEntry(firstSquat);

    await pressButton('Undo');

    expect(getEntryRowLabels()).toEqual(['80 kg × 1, 1RM 80 kg, 10:00']);
  });

  test('offers to go back when its last entry moves to another exercise', async () => {
    await renderProgress('Squat', { entries: [firstSquat] });
    await pressButton(/^80\skg/);
    enterSet({ exercise: 'Bench' });
    await pressButton('Save');

    await pressButton('Go back');

    expect(screen.getByRole('button', { name: /^Bench, best/ })).toBeVisible();
  });
});

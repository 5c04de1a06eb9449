import { screen } from '@testing-library/react-native';
import { enterSet, pressButton } from '../../support/actions';
import { buildEntry, buildSingle } from '../../support/factories';
import { getChart } from '../../support/progress-actions';
import { renderApp } from '../../support/render-app';

describe('"Last time"', () => {
  test('lists the previous training day, not today', async () => {
    await renderApp({
      entries: [
        buildEntry({ weightKg: 95, createdAt: '2026-06-10T10:00' }),
        ...[5, 5, 4].map(reps =>
          buildEntry({ weightKg: 100, reps, createdAt: '2026-06-13T10:00' })
        ),
        buildEntry({ weightKg: 105, createdAt: '2026-06-15T10:00' })
      ]
    });

    expect(screen.getByText('Last time: 100 kg × 5, 5, 4')).toBeVisible();
  });

  test('lists only the heaviest sets of a day with several weights', async () => {
    await renderApp({
      entries: [60, 100, 100, 80].map(weightKg =>
        buildEntry({ weightKg, createdAt: '2026-06-13T10:00' })
      )
    });

    expect(screen.getByText('Last time: 100 kg × 5, 5 …')).toBeVisible();
  });

  test('opens the progress screen', async () => {
    await renderApp({ entries: [buildSingle('2026-06-10T10:00', 95)] });

    await pressButton(/^Last time/);

    expect(getChart()).toHaveAccessibleName(/95 kg on Jun 10, 2026/);
  });

  test('is absent for the unnamed exercise', async () => {
    await renderApp({
      entries: ['Unnamed lift', 'Squat'].map(exercise =>
        buildEntry({ exercise, createdAt: '2026-06-12T10:00' })
      )
    });

    enterSet({ exercise: 'Unnamed lift' });

    expect(screen.queryByText(/^Last time/)).toBeNull();
  });
});

import { fireEvent, screen } from '@testing-library/react-native';
import {
  extractExerciseName,
  fillField,
  openTab,
  pressButton,
  renderTab,
  saveSet,
  selectOption
} from '../../support/actions';
import { buildEntry } from '../../support/factories';
import {
  getExerciseRowLabels,
  openExerciseList
} from '../../support/progress-actions';
import { renderApp } from '../../support/render-app';

const entries = [
  buildEntry({
    exercise: 'Bench Press',
    weightKg: 80,
    reps: 1,
    createdAt: '2025-12-01T10:00'
  }),
  buildEntry({
    exercise: 'Squat',
    weightKg: 140,
    reps: 1,
    createdAt: '2026-06-01T10:00'
  }),
  buildEntry({
    exercise: 'Unnamed lift',
    weightKg: 20,
    reps: 1,
    createdAt: '2026-06-02T10:00'
  }),
  buildEntry({
    exercise: 'Squat',
    weightKg: 120,
    reps: 1,
    createdAt: '2026-06-14T10:00'
  })
];

function searchExercises(query) {
  fireEvent(screen.getByLabelText('Search'), 'focus');
  fillField('Search', query);
}

function getListedNames() {
  return getExerciseRowLabels().map(extractExerciseName);
}

test('the Log tab opens on History', async () => {
  await renderApp({ entries });

  await openTab('Log');

  expect(screen.getByRole('radio', { name: 'History' })).toBeChecked();
});

test('each exercise has its best estimate and last date, the most recent first', async () => {
  await renderApp({ entries });

  await openExerciseList();

  expect(getExerciseRowLabels()).toEqual([
    'Squat, best 1RM 140 kg, last trained: Yesterday',
    'Unnamed lift, best 1RM 20 kg, last trained: Tue, Jun 2',
    'Bench Press, best 1RM 80 kg, last trained: Mon, Dec 1, 2025'
  ]);
});

test('"Жим", "жим" and "Жим " are one exercise', async () => {
  await renderApp();

  await saveSet({ exercise: 'Жим', weight: '60', reps: '1' });
  await saveSet({ exercise: 'жим', weight: '70' });
  await saveSet({ exercise: 'Жим ', weight: '65' });
  await openExerciseList();

  expect(getExerciseRowLabels()).toEqual([
    'Жим, best 1RM 70 kg, last trained: Today'
  ]);
});

test('search matches a part of the name, ignoring case and outer spaces', async () => {
  await renderApp({ entries });
  await openExerciseList();

  searchExercises(' PRES ');

  expect(getListedNames()).toEqual(['Bench Press']);
});

test('search finds the last of 189 exercises', async () => {
  await renderApp({
    entries: Array.from({ length: 189 }, (_, index) =>
      buildEntry({ exercise: `Lift ${index}` })
    )
  });
  await openExerciseList();

  searchExercises('lift 0');

  expect(getListedNames()).toEqual(['Lift 0']);
});

test('search finds "Unnamed lift" by its translated name', async () => {
  await renderTab('Журнал', { entries, settings: { language: 'uk' } });
  await selectOption('Вправи');

  fillField('Пошук', 'без назви');

  expect(screen.getByHintText('Відкриває графік та історію')).toHaveTextContent(
    /^Вправа без назви/
  );
});

test('a search without results says so', async () => {
  await renderApp({ entries });
  await openExerciseList();

  searchExercises('snatch');

  expect(screen.getByText('No exercises found')).toBeVisible();
});

test('the search field stays mounted, and so keeps its focus, while the results change', async () => {
  await renderApp({ entries });
  await openExerciseList();
  const field = screen.getByLabelText('Search');

  searchExercises('snatch');
  fillField('Search', 's');

  expect(field).toBeOnTheScreen();
});

test('an open search hides the stats, to fit its results above the keyboard', async () => {
  await renderApp({ entries });
  await openExerciseList();

  searchExercises('');

  expect(screen.queryByText('Total volume')).toBeNull();
});

test('closing the search restores the stats and the whole list', async () => {
  await renderApp({ entries });
  await openExerciseList();
  searchExercises('squat');

  await pressButton('Close search');

  expect(screen.getByText('Total volume')).toBeVisible();
  expect(getListedNames()).toHaveLength(3);
});

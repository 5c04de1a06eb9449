import { screen } from '@testing-library/react-native';
import {
  getEntryRowLabels,
  openTab,
  pressButton,
  renderTab,
  saveSet,
  swipeEntry,
  switchUnit
} from '../support/actions';
import { buildEntry } from '../support/factories';
import { renderApp } from '../support/render-app';

const squat = buildEntry({
  weightKg: 100,
  reps: 5,
  createdAt: '2026-06-15T10:00'
});
const bench = buildEntry({
  exercise: 'Bench',
  weightKg: 80,
  reps: 10,
  createdAt: '2026-06-15T10:05'
});

test('a fresh install has an empty log', async () => {
  await renderApp();

  await openTab('Log');

  expect(screen.getByText('No sets logged yet')).toBeVisible();
});

test('the stats cover the saved sets', async () => {
  await renderApp();

  await saveSet({ weight: '100', reps: '5' });
  await saveSet({ weight: '80', reps: '10' });
  await openTab('Log');

  expect(screen.getByLabelText(/^Total volume/)).toHaveTextContent(/1,300 kg$/);
  expect(screen.getByLabelText('Entries, 2')).toBeVisible();
  expect(screen.getByLabelText(/^Best estimated 1RM/)).toHaveTextContent(
    /114\.5 kg/
  );
});

test('a swipe deletes the entry', async () => {
  await renderTab('Log', { entries: [squat, bench] });

  await swipeEntry(squat);

  expect(getEntryRowLabels()).toEqual([
    'Bench, 80 kg × 10, 1RM 106.5 kg, 10:05'
  ]);
});

test('a deletion updates the stats', async () => {
  await renderTab('Log', { entries: [squat, bench] });

  await swipeEntry(squat);

  expect(screen.getByLabelText('Total volume, 800 kg')).toBeVisible();
});

test('Undo restores a deleted entry with its id and time', async () => {
  const { readStoredFile } = await renderTab('Log', {
    entries: [squat, bench]
  });
  await swipeEntry(squat);

  await pressButton('Undo');

  expect(screen.getByText('100 kg × 5')).toBeVisible();
  expect((await readStoredFile()).entries).toEqual([squat, bench]);
});

test('the log shows 100 kg as 220.5 lb', async () => {
  await renderApp({ entries: [squat] });

  await switchUnit('lb', 'Log');

  expect(screen.getByText('220.5 lb × 5')).toBeVisible();
});

test('an estimate of 100 kg is shown as 220 lb', async () => {
  await renderApp({ entries: [buildEntry({ weightKg: 100, reps: 1 })] });

  await switchUnit('lb', 'Log');

  expect(
    screen.getByLabelText('Best estimated 1RM, 220 lb, Squat')
  ).toBeVisible();
});

test('switching the unit and back leaves the entries unchanged', async () => {
  const { readStoredFile } = await renderApp({ entries: [squat] });

  await switchUnit('lb', 'Log');
  await switchUnit('kg', 'Log');

  expect(screen.getByText('100 kg × 5')).toBeVisible();
  expect((await readStoredFile()).entries).toEqual([squat]);
});

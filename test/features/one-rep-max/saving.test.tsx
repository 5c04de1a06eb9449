import { screen } from '@testing-library/react-native';
import { openTab, pressButton, saveSet } from '../../support/actions';
import { buildEntry } from '../../support/factories';
import { advanceTime, renderApp } from '../../support/render-app';

const set = { weight: '100', reps: '5' };

test('Save stores an entry', async () => {
  const { readStoredFile } = await renderApp();

  await saveSet({ exercise: '  Front   squat ', weight: '62,75', reps: '1' });

  expect((await readStoredFile()).entries).toEqual([
    {
      id: expect.stringMatching(/^[\w-]{21}$/),
      exercise: 'Front squat',
      weightKg: 62.75,
      reps: 1,
      e1rmKg: 62.75,
      createdAt: '2026-06-15T15:00:00.000Z'
    }
  ]);
});

test('pounds are stored as unrounded kilograms', async () => {
  const { readStoredFile } = await renderApp({ settings: { unit: 'lb' } });

  await saveSet({ weight: '225', reps: '5' });

  expect((await readStoredFile()).entries[0].weightKg).toBe(225 * 0.45359237);
});

test('Save shows a short toast', async () => {
  await renderApp();

  await saveSet(set);

  expect(screen.getByText('Saved')).toBeVisible();
  await advanceTime(2000);
  expect(screen.queryByText('Saved')).toBeNull();
});

test('Save is announced', async () => {
  const { device } = await renderApp();

  await saveSet(set);

  expect(device.announceMessage).toHaveBeenCalledWith('Saved');
});

test('Save plays a haptic', async () => {
  const { device } = await renderApp();

  await saveSet(set);

  expect(device.playHaptic.mock.calls).toEqual([['save']]);
});

test('Save keeps the values, even if the log has a later entry', async () => {
  await renderApp({
    entries: [buildEntry({ weightKg: 60, createdAt: '2026-07-01T10:00' })]
  });

  await saveSet({ exercise: 'Bench', weight: '82.5', reps: '3' });

  expect(screen.getByLabelText('Exercise')).toHaveDisplayValue('Bench');
  expect(screen.getByLabelText('Weight, kg')).toHaveDisplayValue('82.5');
  expect(screen.getByLabelText('Reps')).toHaveDisplayValue('3');
});

test.each([
  [499, 1],
  [500, 2]
])(
  'after two taps %d ms apart, the entry count is %d',
  async (intervalMs, expectedCount) => {
    const { readStoredFile } = await renderApp();

    await saveSet(set);
    await advanceTime(intervalMs);
    await pressButton('Save to log');

    expect((await readStoredFile()).entries).toHaveLength(expectedCount);
  }
);

test('a name that differs only by case takes the existing spelling', async () => {
  const { readStoredFile } = await renderApp({
    entries: [buildEntry({ exercise: 'Жим' })]
  });

  await saveSet({ exercise: 'жим ' });

  expect((await readStoredFile()).entries[1].exercise).toBe('Жим');
});

describe('an empty name in the Ukrainian interface', () => {
  async function saveUnnamedSet() {
    const app = await renderApp({
      settings: { language: 'uk' },
      entries: [buildEntry()]
    });
    await pressButton('Очистити: вправа');
    await pressButton('Зберегти в журнал');

    return app;
  }

  test('is stored in English', async () => {
    const { readStoredFile } = await saveUnnamedSet();

    expect((await readStoredFile()).entries[1].exercise).toBe('Unnamed lift');
  });

  test('is shown translated', async () => {
    await saveUnnamedSet();

    await openTab('Журнал');

    expect(screen.getByText('Вправа без назви')).toBeVisible();
  });
});

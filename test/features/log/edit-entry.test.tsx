import { fireEvent, screen } from '@testing-library/react-native';
import {
  enterSet,
  getEntryRowLabels,
  openTab,
  pressButton,
  renderTab
} from '../../support/actions';
import { pressBackButton, testOnAndroid } from '../../support/back-button';
import { buildEntry } from '../../support/factories';

const bench = buildEntry({
  exercise: 'Bench',
  weightKg: 80,
  reps: 1,
  createdAt: '2026-06-14T09:00'
});
const squat = buildEntry({
  exercise: 'Squat',
  weightKg: 100,
  reps: 5,
  createdAt: '2026-06-14T19:30:42.123'
});

async function openSquatEditor(settings) {
  const app = await renderTab('Log', { settings, entries: [bench, squat] });
  await pressButton(/^Squat, /);

  return app;
}

function pickDateTime(label, localTime) {
  fireEvent(screen.getByLabelText(label), 'change', new Date(localTime));
}

test('a changed set gets a new estimate', async () => {
  await openSquatEditor();

  enterSet({ weight: '80', reps: '10' });
  await pressButton('Save');

  expect(getEntryRowLabels()[0]).toBe('Squat, 80 kg × 10, 1RM 106.5 kg, 19:30');
});

test('an unchanged edit in pounds leaves the entry as it is', async () => {
  const { readStoredFile } = await openSquatEditor({ unit: 'lb' });

  await pressButton('Save');

  expect(getEntryRowLabels()[0]).toMatch(/^Squat, 220\.5 lb × 5/);
  expect((await readStoredFile()).entries).toEqual([bench, squat]);
});

test('a new name takes the existing spelling', async () => {
  await openSquatEditor();

  enterSet({ exercise: 'bench ' });
  await pressButton('Save');

  expect(getEntryRowLabels()[0]).toMatch(/^Bench, 100 kg × 5/);
});

test('a new name changes no other field, even in pounds', async () => {
  const { readStoredFile } = await openSquatEditor({ unit: 'lb' });

  enterSet({ exercise: 'Bench' });
  await pressButton('Save');

  expect((await readStoredFile()).entries[1]).toEqual({
    ...squat,
    exercise: 'Bench'
  });
});

test('the only entry of an exercise can change its letter case', async () => {
  await openSquatEditor();

  enterSet({ exercise: 'SQUAT' });
  await pressButton('Save');

  expect(getEntryRowLabels()[0]).toMatch(/^SQUAT/);
});

test('13 reps show the limit', async () => {
  await openSquatEditor();

  enterSet({ reps: '13' });

  expect(screen.getByText('Estimates limited to 12 reps')).toBeVisible();
});

test('13 reps disable Save', async () => {
  await openSquatEditor();

  enterSet({ reps: '13' });

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('Delete returns to the log without the entry', async () => {
  await openSquatEditor();

  await pressButton('Delete');

  expect(getEntryRowLabels()).toEqual([expect.stringMatching(/^Bench/)]);
});

test('Delete offers Undo', async () => {
  await openSquatEditor();

  await pressButton('Delete');

  expect(screen.getByRole('button', { name: 'Undo' })).toBeVisible();
});

describe('date and time', () => {
  test('a new date keeps the time of day', async () => {
    const { readStoredFile } = await openSquatEditor();

    pickDateTime('Date', '2026-01-31T00:00');
    await pressButton('Save');

    expect(new Date((await readStoredFile()).entries[0].createdAt)).toEqual(
      new Date('2026-01-31T19:30:42.123')
    );
  });

  test('an entry with a three-digit year survives a restart', async () => {
    const { restartApp } = await openSquatEditor();
    pickDateTime('Date', '0202-01-31T00:00');
    await pressButton('Save');

    await restartApp();
    await openTab('Log');

    expect(getEntryRowLabels()).toHaveLength(2);
  });

  test('a new time reorders the list', async () => {
    await openSquatEditor();

    pickDateTime('Time', '2026-06-15T08:15');
    await pressButton('Save');

    expect(getEntryRowLabels()).toEqual([
      expect.stringMatching(/^Bench.*09:00$/),
      expect.stringMatching(/^Squat.*08:15$/)
    ]);
  });

  test('confirming the same time keeps the seconds', async () => {
    const { readStoredFile } = await openSquatEditor();

    pickDateTime('Time', '2026-06-14T19:30');
    await pressButton('Save');

    expect((await readStoredFile()).entries[1]).toEqual(squat);
  });

  test('a future time is rejected', async () => {
    await openSquatEditor();

    pickDateTime('Date', '2026-06-15T00:00');

    expect(
      screen.getByText('The date and time cannot be in the future')
    ).toBeVisible();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});

testOnAndroid(
  '"Keep editing" after the back button keeps the changes',
  async () => {
    await openSquatEditor();
    enterSet({ reps: '3' });

    await pressBackButton();
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Reps')).toHaveDisplayValue('3');
  }
);

testOnAndroid(
  '"Discard" after the back button returns to the unchanged log',
  async () => {
    await openSquatEditor();
    enterSet({ reps: '3' });

    await pressBackButton();
    await pressButton('Discard');

    expect(getEntryRowLabels()[0]).toMatch(/^Squat, 100 kg × 5/);
  }
);

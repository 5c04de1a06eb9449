import { screen, within } from '@testing-library/react-native';
import {
  enterSet,
  openTab,
  pressButton,
  saveSet,
  swipeEntry
} from '../../support/actions';
import { buildEntry } from '../../support/factories';
import { renderApp } from '../../support/render-app';

const entries = [
  buildEntry({ exercise: 'Front squat', createdAt: '2026-06-10T10:00' }),
  buildEntry({
    exercise: 'Bench',
    weightKg: 80,
    reps: 8,
    createdAt: '2026-06-11T10:00'
  }),
  buildEntry({ exercise: 'Unnamed lift', createdAt: '2026-06-12T10:00' }),
  buildEntry({
    exercise: 'Squat',
    weightKg: 100,
    reps: 5,
    createdAt: '2026-06-13T10:00'
  })
];

function getFormValues() {
  return ['Exercise', /^Weight/, 'Reps'].map(
    label => screen.getByLabelText(label).props.value
  );
}

function getSuggestions() {
  return within(screen.getByTestId('exercise-suggestions'))
    .getAllByText(/./)
    .map(text => text.props.children);
}

describe('at launch', () => {
  test('a repeat set takes one tap', async () => {
    const { readStoredFile } = await renderApp({ entries });

    await pressButton('Save to log');

    expect((await readStoredFile()).entries[4]).toMatchObject({
      exercise: 'Squat',
      weightKg: 100,
      reps: 5
    });
  });

  test('a set 2.5 kg heavier takes two taps', async () => {
    const { readStoredFile } = await renderApp({ entries });

    await pressButton('Increase weight');
    await pressButton('Save to log');

    expect((await readStoredFile()).entries[4].weightKg).toBe(102.5);
  });

  test('an unedited weight is saved exactly in the other unit', async () => {
    const { readStoredFile } = await renderApp({
      settings: { unit: 'lb' },
      entries
    });

    await pressButton('Save to log');

    expect((await readStoredFile()).entries[4].weightKg).toBe(100);
  });

  test('an entry with a future timestamp does not prefill the form', async () => {
    const futureEntry = buildEntry({
      exercise: 'Row',
      createdAt: '2030-01-01T10:00'
    });

    await renderApp({ entries: [...entries, futureEntry] });

    expect(getFormValues()).toEqual(['Squat', '100', '5']);
  });

  test('an unnamed entry prefills an empty name', async () => {
    await renderApp({ entries: entries.slice(0, 3) });

    expect(getFormValues()).toEqual(['', '100', '5']);
  });
});

test('the form follows a correction of the entry that it holds', async () => {
  await renderApp();
  await saveSet({ exercise: 'Curl', weight: '375', reps: '8' });
  await openTab('Log');
  await pressButton(/^Curl, 375/);

  enterSet({ weight: '37.5' });
  await pressButton('Save');
  await openTab('1RM');

  expect(getFormValues()).toEqual(['Curl', '37.5', '8']);
});

test('the form holds the latest remaining entry after a deletion', async () => {
  const { readStoredFile } = await renderApp({ entries });
  await saveSet({ exercise: 'Curl', weight: '375', reps: '8' });
  await openTab('Log');

  await swipeEntry((await readStoredFile()).entries.at(-1));
  await openTab('1RM');

  expect(getFormValues()).toEqual(['Squat', '100', '5']);
});

test('the form keeps its exercise when its entry is deleted', async () => {
  const typo = buildEntry({ exercise: 'Bench', weightKg: 800 });
  await renderApp({ entries: [...entries, typo] });
  await openTab('Log');

  await swipeEntry(typo);
  await openTab('1RM');

  expect(getFormValues()).toEqual(['Bench', '80', '8']);
});

describe('suggestions', () => {
  test('are the named exercises, the most recent first', async () => {
    await renderApp({ entries });

    expect(getSuggestions()).toEqual(['Squat', 'Bench', 'Front squat']);
  });

  test('are filtered by the typed text', async () => {
    await renderApp({ entries });

    enterSet({ exercise: 'SQU' });

    expect(getSuggestions()).toEqual(['Squat', 'Front squat']);
  });

  test('start with a name that was typed in full', async () => {
    await renderApp({ entries });

    enterSet({ exercise: 'front squat' });

    expect(getSuggestions()).toEqual(['Front squat', 'Squat', 'Bench']);
  });

  test('keep their order when one is pressed', async () => {
    await renderApp({ entries });

    await pressButton('Bench');

    expect(getSuggestions()).toEqual(['Squat', 'Bench', 'Front squat']);
  });

  test('start with the one that was pressed in a filtered list', async () => {
    await renderApp({ entries });
    enterSet({ exercise: 'fro' });

    await pressButton('Front squat');

    expect(getSuggestions()).toEqual(['Front squat', 'Squat', 'Bench']);
  });

  test('are replaced by a note when no name matches', async () => {
    await renderApp({ entries });

    enterSet({ exercise: 'Zercher' });

    expect(screen.getByText('New exercise')).toBeVisible();
  });

  test('fill in the last weight and reps', async () => {
    await renderApp({ entries });

    await pressButton('Bench');

    expect(getFormValues()).toEqual(['Bench', '80', '8']);
  });

  test('keep a value that was typed since the last save', async () => {
    await renderApp({ entries });
    enterSet({ weight: '85' });

    await pressButton('Bench');

    expect(getFormValues()).toEqual(['Bench', '85', '8']);
  });

  test('fill in fields that were cleared', async () => {
    await renderApp({ entries });
    enterSet({ weight: '', reps: '' });

    await pressButton('Bench');

    expect(getFormValues()).toEqual(['Bench', '80', '8']);
  });

  test('replace a value that was typed before the last save', async () => {
    await renderApp({ entries });
    await saveSet({ weight: '105' });

    await pressButton('Bench');

    expect(getFormValues()).toEqual(['Bench', '80', '8']);
  });
});

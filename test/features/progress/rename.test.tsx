import { act, screen } from '@testing-library/react-native';
import { RenameExerciseScreen } from '@/features/progress/screens/rename-exercise-screen';
import {
  fillField,
  getEntryRowLabels,
  pressButton,
  selectOption
} from '../../support/actions';
import { buildEntry } from '../../support/factories';
import { renderProgress } from '../../support/progress-actions';

const entries = ['Squat', 'Squat', 'Bench'].map(exercise =>
  buildEntry({ exercise })
);

async function enterName(name) {
  await pressButton('Rename exercise');
  fillField('Name', name);
}

async function saveName(name) {
  await enterName(name);
  await pressButton('Save');
}

async function readStoredNames(app) {
  return (await app.readStoredFile()).entries.map(({ exercise }) => exercise);
}

test.each([
  [' Back  Squat ', 'Back Squat'],
  ['SQUAT', 'SQUAT']
])(
  'renaming to "%s" stores "%s" in all entries of the exercise',
  async (text, expectedName) => {
    const app = await renderProgress('Squat', { entries });

    await saveName(text);

    expect(await readStoredNames(app)).toEqual([
      expectedName,
      expectedName,
      'Bench'
    ]);
  }
);

test('renaming returns to the progress screen under the new name', async () => {
  await renderProgress('Squat', { entries });

  await saveName('Back Squat');

  expect(screen.getByRole('heading', { name: 'Back Squat' })).toBeVisible();
});

test('renaming keeps the selected range', async () => {
  await renderProgress('Squat', { entries });
  await selectOption('1 year');

  await saveName('Back Squat');

  expect(screen.getByRole('radio', { name: '1 year' })).toBeChecked();
});

test.each(['  ', 'Squat '])('renaming disables Save for "%s"', async text => {
  await renderProgress('Squat', { entries });

  await enterName(text);

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('renaming asks before merging into an existing name', async () => {
  await renderProgress('Squat', { entries });

  await saveName('bench');

  expect(
    screen.getByText(
      /^“Bench” is already in the log. Merging adds 2 sets of “Squat”/
    )
  ).toBeVisible();
});

test('renaming changes nothing when the merge is cancelled', async () => {
  const app = await renderProgress('Squat', { entries });
  await saveName('bench');

  await pressButton('Cancel');

  expect(await readStoredNames(app)).toEqual(['Squat', 'Squat', 'Bench']);
});

test('renaming stores merged entries in the existing spelling', async () => {
  const app = await renderProgress('Squat', { entries });
  await saveName('bench');

  await pressButton('Merge');

  expect(await readStoredNames(app)).toEqual(['Bench', 'Bench', 'Bench']);
});

test('renaming shows the sets of both exercises after a merge', async () => {
  await renderProgress('Squat', { entries });
  await saveName('bench');

  await pressButton('Merge');

  expect(getEntryRowLabels()).toHaveLength(3);
});

test('renaming asks before going back with an unsaved name', async () => {
  await renderProgress('Squat', { entries });
  await enterName('Back Squat');

  // The header's back button is a native view, so the test calls its action.
  await act(async () =>
    screen.UNSAFE_getByType(RenameExerciseScreen).props.navigation.goBack()
  );

  expect(screen.getByText('The new name is not saved.')).toBeVisible();
});

test('renaming starts with an empty field for "Unnamed lift"', async () => {
  await renderProgress('Unnamed lift', {
    entries: [buildEntry({ exercise: 'Unnamed lift' })]
  });

  await pressButton('Rename exercise');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
});

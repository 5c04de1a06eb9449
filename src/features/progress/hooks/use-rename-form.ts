import { CommonActions } from '@react-navigation/native';
import { useState } from 'react';
import {
  cleanExerciseText,
  createExerciseName,
  isUnnamedExercise
} from '@/domain/exercise-name';
import { findExercise, type Exercise } from '@/domain/exercises';
import { useStackNavigation } from '@/lib/routes';
import { useActions, useStoreState } from '@/store/store-hooks';

interface RenameForm {
  text: string;
  /** The number of entries that get the new name. */
  entryCount: number;
  /** False while `text` is blank or is the current name. */
  hasNewName: boolean;
  /** Another exercise that already has the new name. */
  mergeTarget: Exercise | undefined;
  changeText: (text: string) => void;
  /** Renames the entries, and points the open progress screen at the new name. */
  saveName: () => void;
}

export function useRenameForm(exerciseName: string): RenameForm {
  const navigation = useStackNavigation();
  const { renameExercise } = useActions();
  const currentLog = useStoreState(state => state.entries);
  // Read once, so that the form does not change while the screen closes after Save.
  const [log] = useState(currentLog);
  const [text, setText] = useState(
    isUnnamedExercise(exerciseName) ? '' : exerciseName
  );

  const newName = createExerciseName(text);
  const exercise = findExercise(log, exerciseName);
  const existingExercise = findExercise(log, newName);

  function saveName(): void {
    const storedName = renameExercise(exerciseName, newName);
    const progressRoute = navigation
      .getState()
      .routes.findLast(({ name }) => name === 'ExerciseProgress');

    navigation.dispatch({
      ...CommonActions.setParams({ exerciseName: storedName }),
      source: progressRoute?.key
    });
  }

  return {
    text,
    entryCount: exercise?.entries.length ?? 0,
    hasNewName: cleanExerciseText(text) !== '' && newName !== exerciseName,
    mergeTarget: existingExercise === exercise ? undefined : existingExercise,
    changeText: setText,
    saveName
  };
}

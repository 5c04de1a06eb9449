import { useState } from 'react';
import type { Exercise } from '@/domain/exercises';
import {
  createSetDraft,
  EMPTY_SET_DRAFT,
  type SetDraft
} from '@/domain/set-draft';
import { useAppState } from '@/store/store-hooks';

interface FormState {
  /** The last saved or prefilled values. */
  base: SetDraft;
  /** What the lifter typed since the last save; a prefill leaves it in place. */
  typed: Partial<SetDraft>;
}

interface SetForm {
  draft: SetDraft;
  changeDraft: (changes: Partial<SetDraft>) => void;
  selectExercise: (exercise: Exercise) => void;
  markSaved: () => void;
}

/** The state of the 1RM form, which starts with the newest entry. */
export function useSetForm(): SetForm {
  const newestEntry = useAppState(state => state.entries.at(-1));
  const [state, setState] = useState<FormState>(() => ({
    base: newestEntry ? createSetDraft(newestEntry) : EMPTY_SET_DRAFT,
    typed: {}
  }));

  function changeDraft(changes: Partial<SetDraft>): void {
    setState(({ base, typed }) => ({ base, typed: { ...typed, ...changes } }));
  }

  function selectExercise({ name, lastEntry }: Exercise): void {
    setState(({ typed }) => ({
      base: createSetDraft(lastEntry),
      typed: { ...typed, exercise: name }
    }));
  }

  function markSaved(): void {
    setState(({ base, typed }) => ({ base: { ...base, ...typed }, typed: {} }));
  }

  return {
    draft: { ...state.base, ...state.typed },
    changeDraft,
    selectExercise,
    markSaved
  };
}

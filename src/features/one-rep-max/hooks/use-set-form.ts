import { useState } from 'react';
import type { Exercise } from '@/domain/exercises';
import type { LogEntry } from '@/domain/log-entry';
import {
  createSetDraft,
  EMPTY_SET_DRAFT,
  type SetDraft
} from '@/domain/set-draft';
import { useFocusedLog } from '@/store/store-hooks';

interface SetForm {
  draft: SetDraft;
  changeDraft: (changes: Partial<SetDraft>) => void;
  selectExercise: (exercise: Exercise) => void;
  continueFromEntry: (savedEntry: LogEntry) => void;
}

/**
 * Holds the entry that prefills the form, initially the newest one. It follows
 * edits and renames, so that a corrected typo is not saved again.
 */
function usePrefillEntry(): [LogEntry | undefined, (entry: LogEntry) => void] {
  const log = useFocusedLog();
  const [entry, setEntry] = useState(log.at(-1));
  const currentEntry = entry && log.findLast(({ id }) => id === entry.id);

  return [currentEntry ?? entry, setEntry];
}

/** The 1RM form: a prefill, overridden by what was typed since the last save. */
export function useSetForm(): SetForm {
  const [prefillEntry, setPrefillEntry] = usePrefillEntry();
  const [typedValues, setTypedValues] = useState<Partial<SetDraft>>({});
  const prefill = prefillEntry ? createSetDraft(prefillEntry) : EMPTY_SET_DRAFT;

  function changeDraft(changes: Partial<SetDraft>): void {
    setTypedValues(previousValues => ({ ...previousValues, ...changes }));
  }

  function selectExercise({ lastEntry }: Exercise): void {
    setPrefillEntry(lastEntry);
    setTypedValues(({ exercise, ...typedNumbers }) => typedNumbers);
  }

  function continueFromEntry(savedEntry: LogEntry): void {
    setPrefillEntry(savedEntry);
    setTypedValues({});
  }

  return {
    draft: { ...prefill, ...typedValues },
    changeDraft,
    selectExercise,
    continueFromEntry
  };
}

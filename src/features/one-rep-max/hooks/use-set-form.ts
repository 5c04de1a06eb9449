import { useState } from 'react';
import type { Exercise } from '@/domain/exercises';
import type { LogEntry } from '@/domain/log-entry';
import { findLatestEntry } from '@/domain/log-order';
import {
  createSetDraft,
  EMPTY_SET_DRAFT,
  type SetDraft
} from '@/domain/set-draft';
import { useAppState } from '@/store/store-hooks';

interface SetForm {
  draft: SetDraft;
  changeDraft: (changes: Partial<SetDraft>) => void;
  selectExercise: (exercise: Exercise) => void;
  continueFromEntry: (savedEntry: LogEntry) => void;
}

/**
 * Holds the entry that prefills the form, initially the latest one. It follows
 * edits and renames, so that a corrected typo is not saved again.
 */
function usePrefillEntry(): [LogEntry | undefined, (entry: LogEntry) => void] {
  const log = useAppState(state => state.entries);
  const [entry, setEntry] = useState(() => findLatestEntry(log, new Date()));
  const currentEntry = entry && log.findLast(({ id }) => id === entry.id);

  if (currentEntry && currentEntry !== entry) {
    setEntry(currentEntry);
  }

  return [entry, setEntry];
}

/** Omits the name and any field that was cleared. */
function getTypedNumbers({
  weight,
  repsText
}: Partial<SetDraft>): Partial<SetDraft> {
  const hasWeight = weight && 'text' in weight && weight.text.trim() !== '';
  const hasReps = Boolean(repsText?.trim());

  return { ...(hasWeight && { weight }), ...(hasReps && { repsText }) };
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
    setTypedValues(getTypedNumbers);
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

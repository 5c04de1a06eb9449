import { useState } from 'react';
import { findExercise, type Exercise } from '@/domain/exercises';
import type { Log, LogEntry } from '@/domain/log-entry';
import { findLatestEntry } from '@/domain/log-order';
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
 * Returns `entry` as it is now in `log`, so that a corrected typo is not saved
 * again. If it was deleted, returns the latest entry of its exercise.
 */
function findCurrentEntry(log: Log, entry: LogEntry): LogEntry | undefined {
  return (
    log.findLast(({ id }) => id === entry.id) ??
    findLatestEntry(
      findExercise(log, entry.exercise)?.entries ?? [],
      new Date()
    )
  );
}

function createPrefill(
  log: Log,
  selectedEntry: LogEntry | undefined
): SetDraft {
  const entry =
    (selectedEntry && findCurrentEntry(log, selectedEntry)) ??
    findLatestEntry(log, new Date());

  return entry ? createSetDraft(entry) : EMPTY_SET_DRAFT;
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
  const log = useFocusedLog();
  const [selectedEntry, setSelectedEntry] = useState(() =>
    findLatestEntry(log, new Date())
  );
  const [typedValues, setTypedValues] = useState<Partial<SetDraft>>({});
  const prefill = createPrefill(log, selectedEntry);

  function changeDraft(changes: Partial<SetDraft>): void {
    setTypedValues(previousValues => ({ ...previousValues, ...changes }));
  }

  function selectExercise({ entries, lastEntry }: Exercise): void {
    setSelectedEntry(findLatestEntry(entries, new Date()) ?? lastEntry);
    setTypedValues(getTypedNumbers);
  }

  function continueFromEntry(savedEntry: LogEntry): void {
    setSelectedEntry(savedEntry);
    setTypedValues({});
  }

  return {
    draft: { ...prefill, ...typedValues },
    changeDraft,
    selectExercise,
    continueFromEntry
  };
}

import { useState } from 'react';
import type { Exercise } from '@/domain/exercises';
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
 * Returns the values of the entry with `entryId`, or else of the latest one. They
 * are read from `log`, so that a corrected or deleted typo is not saved again.
 */
function createPrefill(log: Log, entryId: string | null): SetDraft {
  const selectedEntry =
    entryId === null ? undefined : log.findLast(({ id }) => id === entryId);
  const entry = selectedEntry ?? findLatestEntry(log, new Date());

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
  const [prefillId, setPrefillId] = useState<string | null>(null);
  const [typedValues, setTypedValues] = useState<Partial<SetDraft>>({});
  const prefill = createPrefill(log, prefillId);

  function changeDraft(changes: Partial<SetDraft>): void {
    setTypedValues(previousValues => ({ ...previousValues, ...changes }));
  }

  function selectExercise({ lastEntry }: Exercise): void {
    setPrefillId(lastEntry.id);
    setTypedValues(getTypedNumbers);
  }

  function continueFromEntry(savedEntry: LogEntry): void {
    setPrefillId(savedEntry.id);
    setTypedValues({});
  }

  return {
    draft: { ...prefill, ...typedValues },
    changeDraft,
    selectExercise,
    continueFromEntry
  };
}

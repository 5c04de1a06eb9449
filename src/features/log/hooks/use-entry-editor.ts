import { useState } from 'react';
import type { LiftSet, LogEntry } from '@/domain/log-entry';
import {
  createSetDraft,
  resolveSetDraft,
  type SetDraft
} from '@/domain/set-draft';
import { useActions } from '@/store/store-hooks';

interface EntryEditor {
  draft: SetDraft;
  /** Null while the weight or the reps are invalid. */
  set: LiftSet | null;
  time: Date;
  /** The current time, as of the last change to `time`. */
  now: Date;
  isInFuture: boolean;
  hasChanges: boolean;
  changeDraft: (changes: Partial<SetDraft>) => void;
  changeTime: (time: Date) => void;
  saveChanges: () => void;
}

export function useEntryEditor(entry: LogEntry): EntryEditor {
  const { updateEntry } = useActions();
  const initialDraft = createSetDraft(entry);
  const [draft, setDraft] = useState(initialDraft);
  const [time, setTime] = useState(() => new Date(entry.createdAt));
  const [now, setNow] = useState(() => new Date());

  const set = resolveSetDraft(draft);
  const createdAt = time.toISOString();
  const isRenamed = draft.exercise !== initialDraft.exercise;
  const isMoved = createdAt !== entry.createdAt;

  return {
    draft,
    set,
    time,
    now,
    isInFuture: isMoved && time > now,
    hasChanges:
      isRenamed ||
      isMoved ||
      set?.weightKg !== entry.weightKg ||
      set.reps !== entry.reps,
    changeDraft: changes =>
      setDraft(previousDraft => ({ ...previousDraft, ...changes })),
    changeTime: nextTime => {
      setTime(nextTime);
      setNow(new Date());
    },
    saveChanges: () => {
      if (set) {
        updateEntry(entry.id, {
          ...set,
          exercise: isRenamed ? set.exercise : undefined,
          createdAt
        });
      }
    }
  };
}

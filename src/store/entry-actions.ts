import { createExerciseName, getExerciseKey } from '@/domain/exercise-name';
import { findExercise, resolveExerciseName } from '@/domain/exercises';
import {
  createLogEntry,
  type LiftSet,
  type Log,
  type LogEntry
} from '@/domain/log-entry';
import { insertEntry, mergeLogs, removeEntry } from '@/domain/log-order';
import { isNewRecord } from '@/domain/records';
import type { StateStore } from '@/store/store-state';

const DOUBLE_TAP_MS = 500;

export interface EntryActions {
  /** Logs `set` now. Returns null if it repeats the last set within 500 ms. */
  logSet: (set: LiftSet) => { entry: LogEntry; isRecord: boolean } | null;
  /** Fields that are absent from `changes` keep their stored value. */
  updateEntry: (
    id: string,
    changes: Partial<LiftSet & Pick<LogEntry, 'createdAt'>>
  ) => void;
  /** Merges into `newName` if another exercise has it. Returns the stored name. */
  renameExercise: (oldName: string, newName: string) => string;
  /** `addedEntries` must have ids that are not in the log. Ends the undo period. */
  importEntries: (addedEntries: Log) => void;
}

function isDoubleTap(previous: LogEntry, next: LogEntry): boolean {
  const elapsedMs = Date.parse(next.createdAt) - Date.parse(previous.createdAt);

  return (
    Math.abs(elapsedMs) < DOUBLE_TAP_MS &&
    previous.exercise === next.exercise &&
    previous.weightKg === next.weightKg &&
    previous.reps === next.reps
  );
}

export function createEntryActions(
  { getState, setState }: StateStore,
  createId: () => string
): EntryActions {
  let lastLoggedEntry: LogEntry | undefined;

  return {
    logSet(set) {
      const { entries } = getState();
      const entry = createLogEntry({
        ...set,
        id: createId(),
        exercise: resolveExerciseName(entries, set.exercise),
        createdAt: new Date().toISOString()
      });

      if (lastLoggedEntry && isDoubleTap(lastLoggedEntry, entry)) {
        return null;
      }

      lastLoggedEntry = entry;
      setState({ entries: insertEntry(entries, entry) });

      return { entry, isRecord: isNewRecord(entries, entry) };
    },

    updateEntry(id, changes) {
      const { entries } = getState();
      const index = entries.findIndex(entry => entry.id === id);

      if (index === -1) {
        return;
      }

      const { log, deletedEntry } = removeEntry(entries, index);
      const { entry, tieIndex } = deletedEntry;
      const exercise =
        changes.exercise === undefined
          ? entry.exercise
          : resolveExerciseName(log, changes.exercise);
      const updatedEntry = createLogEntry({ ...entry, ...changes, exercise });
      const hasMoved = updatedEntry.createdAt !== entry.createdAt;

      setState({
        entries: insertEntry(log, updatedEntry, hasMoved ? Infinity : tieIndex)
      });
    },

    renameExercise(oldName, newName) {
      const { entries, deletedEntries } = getState();
      const oldKey = getExerciseKey(oldName);
      const isRespelling = getExerciseKey(newName) === oldKey;
      const exercise = isRespelling
        ? createExerciseName(newName)
        : resolveExerciseName(entries, newName);
      const renamedEntries = new Set(findExercise(entries, oldName)?.entries);

      setState({
        entries: entries.map(entry =>
          renamedEntries.has(entry) ? { ...entry, exercise } : entry
        ),
        deletedEntries: deletedEntries.map(({ entry, tieIndex }) => ({
          entry:
            getExerciseKey(entry.exercise) === oldKey
              ? { ...entry, exercise }
              : entry,
          tieIndex
        }))
      });

      return exercise;
    },

    importEntries(addedEntries) {
      // The import may contain a deleted set, which Undo would then duplicate.
      setState({
        entries: mergeLogs(getState().entries, addedEntries),
        deletedEntries: []
      });
    }
  };
}

import { removeEntry, restoreEntries } from '@/domain/log-order';
import type { StateStore } from '@/store/store-state';

export interface DeletionActions {
  /** Deletes one entry; `undoDeletions` can restore it until `endUndoPeriod`. */
  deleteEntry: (id: string) => void;
  undoDeletions: () => void;
  endUndoPeriod: () => void;
  /** Deletes the entries with these ids, without undo. */
  discardEntries: (ids: ReadonlySet<string>) => void;
  deleteAllEntries: () => void;
}

export function createDeletionActions({
  getState,
  setState
}: StateStore): DeletionActions {
  return {
    deleteEntry(id) {
      const { entries, deletedEntries } = getState();
      const index = entries.findLastIndex(entry => entry.id === id);

      if (index === -1) {
        return;
      }

      const { log, deletedEntry } = removeEntry(entries, index);
      setState({
        entries: log,
        deletedEntries: [...deletedEntries, deletedEntry]
      });
    },

    undoDeletions() {
      const { entries, deletedEntries } = getState();
      setState({
        entries: restoreEntries(entries, deletedEntries),
        deletedEntries: []
      });
    },

    endUndoPeriod() {
      setState({ deletedEntries: [] });
    },

    discardEntries(ids) {
      const { entries, deletedEntries } = getState();
      setState({
        entries: entries.filter(entry => !ids.has(entry.id)),
        deletedEntries: deletedEntries.filter(({ entry }) => !ids.has(entry.id))
      });
    },

    deleteAllEntries() {
      setState({ entries: [], deletedEntries: [] });
    }
  };
}

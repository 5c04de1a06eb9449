import { createLogEntry } from '@/domain/log-entry';
import { buildState } from './factories';

/**
 * The store's expected behavior, without its data structures: entries are an
 * unordered list, and `sequence` orders those with equal timestamps.
 */
export function createReferenceModel() {
  let { settings, entries } = buildState();
  let deletedEntries = [];
  let savedState = { settings, entries };
  let sequence = 0;

  function addEntry(entry) {
    sequence += 1;
    entries = [...entries, { ...entry, sequence }];
  }

  function removeEntry(id) {
    const removedEntry = entries.find(entry => entry.id === id);
    entries = entries.filter(entry => entry !== removedEntry);

    return removedEntry;
  }

  return {
    addEntry,

    updateEntry(id, changes) {
      const oldEntry = removeEntry(id);
      const entry = createLogEntry({ ...oldEntry, ...changes });

      if (entry.createdAt === oldEntry.createdAt) {
        entries = [...entries, { ...entry, sequence: oldEntry.sequence }];
      } else {
        addEntry(entry);
      }
    },

    deleteEntry(id) {
      deletedEntries = [...deletedEntries, removeEntry(id)];
    },

    undoDeletions() {
      entries = [...entries, ...deletedEntries];
      deletedEntries = [];
    },

    endUndoPeriod() {
      deletedEntries = [];
    },

    deleteAllEntries() {
      entries = [];
      deletedEntries = [];
    },

    importEntries(addedEntries) {
      addedEntries.forEach(addEntry);
      deletedEntries = [];
    },

    updateSettings(changes) {
      settings = { ...settings, ...changes };
    },

    saveState() {
      savedState = { settings, entries };
    },

    restartApp() {
      ({ settings, entries } = savedState);
      deletedEntries = [];
    },

    getState() {
      const sortedEntries = [...entries].sort(
        (first, second) =>
          first.createdAt.localeCompare(second.createdAt) ||
          first.sequence - second.sequence
      );

      return { settings, entries: sortedEntries.map(createLogEntry) };
    }
  };
}

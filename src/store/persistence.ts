import type { StoredFileRepository } from '@/storage/stored-file-repository';
import type { StateStore } from '@/store/store-state';

/** Three frames: feedback paints before serialization blocks the thread. */
const SAVE_DELAY_MS = 50;

export interface PersistenceActions {
  /** Saves now if there are unsaved changes. Never rejects. */
  flushChanges: () => Promise<void>;
  hideSaveFailure: () => void;
}

/** Saves `store`'s settings and entries after each change, one save at a time. */
export function connectPersistence(
  store: StateStore,
  repository: StoredFileRepository
): PersistenceActions {
  let hasUnsavedChanges = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let saveQueue = Promise.resolve();

  async function saveNewestState(): Promise<void> {
    if (!hasUnsavedChanges) {
      return;
    }

    hasUnsavedChanges = false;
    const { settings, entries } = store.getState();

    try {
      await repository.save({ settings, entries });
      store.setState({ isSaveFailureShown: false });
    } catch {
      hasUnsavedChanges = true;
      // A "Saved" toast would contradict the failure message.
      store.setState({ isSaveFailureShown: true, toast: null });
    }
  }

  function flushChanges(): Promise<void> {
    clearTimeout(timer);
    timer = undefined;
    saveQueue = saveQueue.then(saveNewestState);

    return saveQueue;
  }

  store.subscribe((state, previousState) => {
    if (
      state.entries !== previousState.entries ||
      state.settings !== previousState.settings
    ) {
      hasUnsavedChanges = true;
      timer ??= setTimeout(flushChanges, SAVE_DELAY_MS);
    }
  });

  return {
    flushChanges,
    hideSaveFailure: () => store.setState({ isSaveFailureShown: false })
  };
}

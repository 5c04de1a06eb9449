import { createStore } from 'zustand/vanilla';
import type { Settings } from '@/domain/settings';
import type { StoredState } from '@/storage/stored-file';
import type { StoredFileRepository } from '@/storage/stored-file-repository';
import type { AppState, StateStore, ToastMessage } from '@/store/app-state';
import {
  createDeletionActions,
  type DeletionActions
} from '@/store/deletion-actions';
import { createEntryActions, type EntryActions } from '@/store/entry-actions';
import {
  connectPersistence,
  type PersistenceActions
} from '@/store/persistence';

export interface AppActions
  extends EntryActions, DeletionActions, PersistenceActions {
  updateSettings: (changes: Partial<Settings>) => void;
  showToast: (toast: ToastMessage) => void;
  hideToast: () => void;
}

export interface AppStore extends StateStore {
  actions: AppActions;
}

interface AppStoreOptions {
  initialState: StoredState;
  repository: StoredFileRepository;
  createId: () => string;
}

export function createAppStore({
  initialState,
  repository,
  createId
}: AppStoreOptions): AppStore {
  const store = createStore<AppState>(() => ({
    ...initialState,
    deletedEntries: [],
    toast: null,
    isSaveFailureShown: false
  }));

  const actions: AppActions = {
    ...createEntryActions(store, createId),
    ...createDeletionActions(store),
    ...connectPersistence(store, repository),
    updateSettings: changes =>
      store.setState(({ settings }) => ({
        settings: { ...settings, ...changes }
      })),
    showToast: message =>
      store.setState(({ toast }) => ({
        toast: { ...message, id: (toast?.id ?? 0) + 1 }
      })),
    hideToast: () => store.setState({ toast: null })
  };

  return { ...store, actions };
}

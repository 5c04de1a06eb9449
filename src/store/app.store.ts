import { createStore } from 'zustand/vanilla';
import type { Equipment } from '@/domain/equipment';
import {
  getEquipment,
  getEquipmentSettings,
  type Settings
} from '@/domain/settings';
import type { Unit } from '@/domain/units';
import type { StoredState } from '@/storage/stored-file';
import type { StoredFileRepository } from '@/storage/stored-file-repository';
import type { StoreState, StateStore, ToastMessage } from '@/store/store-state';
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
  updateEquipment: (
    unit: Unit,
    changes: Partial<Omit<Equipment, 'unit'>>
  ) => void;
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
  const store = createStore<StoreState>(() => ({
    ...initialState,
    deletedEntries: [],
    toast: null,
    isSaveFailureShown: false
  }));

  function updateSettings(changes: Partial<Settings>): void {
    store.setState({ settings: { ...store.getState().settings, ...changes } });
  }

  const actions: AppActions = {
    ...createEntryActions(store, createId),
    ...createDeletionActions(store),
    ...connectPersistence(store, repository),
    updateSettings,
    updateEquipment(unit, changes) {
      const equipment = getEquipment(store.getState().settings, unit);
      updateSettings(getEquipmentSettings({ ...equipment, ...changes }));
    },
    showToast: message =>
      store.setState(({ toast }) => ({
        toast: { ...message, id: (toast?.id ?? 0) + 1 }
      })),
    hideToast: () => store.setState({ toast: null })
  };

  return { ...store, actions };
}

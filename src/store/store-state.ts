import type { StoreApi } from 'zustand';
import type { DeletedEntry } from '@/domain/log-order';
import type { StoredState } from '@/storage/stored-file';

export interface ToastMessage {
  text: string;
  tone: 'success' | 'record' | 'danger';
}

export interface StoreState extends StoredState {
  /** The deletions that Undo can still revert, oldest first. */
  deletedEntries: readonly DeletedEntry[];
  /** `id` differs for each toast, so a repeated message is shown again. */
  toast: (ToastMessage & { id: number }) | null;
  isSaveFailureShown: boolean;
}

export type StateStore = StoreApi<StoreState>;

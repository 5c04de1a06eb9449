import type { Settings } from '@/domain/settings';
import type { ParsedStoredFile, StoredState } from '@/storage/stored-file';

export type LoadResult =
  ParsedStoredFile | { status: 'absent' } | { status: 'unreadable' };

/** Calls must not overlap, and `save` may follow only a valid or absent load. */
export interface StoredFileRepository {
  /** Never rejects. Missing settings take their value from `defaultSettings`. */
  load(defaultSettings: Settings): Promise<LoadResult>;
  save(state: StoredState): Promise<void>;
  /** Renames the file that the last `load` could not use with a ".bad" suffix. */
  quarantine(): Promise<void>;
}

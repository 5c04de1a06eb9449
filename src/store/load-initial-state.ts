import type { Settings } from '@/domain/settings';
import type { StoredState } from '@/storage/stored-file';
import type { StoredFileRepository } from '@/storage/stored-file-repository';

export type LoadFailure = 'unreadable' | 'newerVersion';

export type InitialLoad = (
  | { status: 'loaded'; state: StoredState }
  | { status: 'failed'; failure: LoadFailure }
) & {
  /** Whether this load found a corrupt file. */
  wasCorrupt?: boolean;
};

/** Quarantines the file that the last load could not use, then loads what is left. */
export async function quarantineAndLoad(
  repository: StoredFileRepository,
  defaultSettings: Settings
): Promise<InitialLoad> {
  try {
    await repository.quarantine();
  } catch {
    // The file still exists, so a save would overwrite it.
    return { status: 'failed', failure: 'unreadable' };
  }

  return loadInitialState(repository, defaultSettings);
}

export async function loadInitialState(
  repository: StoredFileRepository,
  defaultSettings: Settings
): Promise<InitialLoad> {
  const result = await repository.load(defaultSettings);

  switch (result.status) {
    case 'valid':
      return { status: 'loaded', state: result.state };
    case 'absent':
      return {
        status: 'loaded',
        state: { settings: defaultSettings, entries: [] }
      };
    case 'unreadable':
    case 'newerVersion':
      return { status: 'failed', failure: result.status };
    case 'corrupt':
      return {
        ...(await quarantineAndLoad(repository, defaultSettings)),
        wasCorrupt: true
      };
  }
}

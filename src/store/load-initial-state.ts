import type { Settings } from '@/domain/settings';
import type { StoredState } from '@/storage/stored-file';
import type { StoredFileRepository } from '@/storage/stored-file-repository';

export type LoadFailure = 'unreadable' | 'newerVersion';

/** What replaced a corrupt file: an empty log, or the temporary file's state. */
export type CorruptionOutcome = 'emptied' | 'recovered';

export type InitialLoad =
  | {
      status: 'loaded';
      state: StoredState;
      corruptionOutcome: CorruptionOutcome | null;
    }
  | { status: 'failed'; failure: LoadFailure };

/** Quarantines the file that the last load could not use, then loads what is left. */
export async function quarantineAndLoad(
  repository: StoredFileRepository,
  defaultSettings: Settings
): Promise<InitialLoad> {
  try {
    await repository.quarantine();
  } catch {
    // The file is still in place, so a save would overwrite it.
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
      return { status: 'loaded', state: result.state, corruptionOutcome: null };
    case 'absent':
      return {
        status: 'loaded',
        state: { settings: defaultSettings, entries: [] },
        corruptionOutcome: null
      };
    case 'unreadable':
    case 'newerVersion':
      return { status: 'failed', failure: result.status };
    case 'corrupt':
      return addCorruptionOutcome(
        await quarantineAndLoad(repository, defaultSettings)
      );
  }
}

function addCorruptionOutcome(load: InitialLoad): InitialLoad {
  if (load.status === 'failed') {
    return load;
  }

  return {
    ...load,
    corruptionOutcome: load.state.entries.length > 0 ? 'recovered' : 'emptied'
  };
}

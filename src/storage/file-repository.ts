import type { Settings } from '@/domain/settings';
import type { FileDirectory } from '@/storage/file-directory';
import { parseStoredFile, serializeStoredFile } from '@/storage/stored-file';
import type {
  LoadResult,
  StoredFileRepository
} from '@/storage/stored-file-repository';

export const MAIN_FILE_NAME = 'chalkset.json';
const TEMPORARY_FILE_NAME = 'chalkset.json.tmp';

async function loadFile(
  directory: FileDirectory,
  name: string,
  defaultSettings: Settings
): Promise<LoadResult> {
  try {
    if (!directory.hasFile(name)) {
      return { status: 'absent' };
    }

    return parseStoredFile(await directory.readText(name), defaultSettings);
  } catch {
    return { status: 'unreadable' };
  }
}

function findQuarantineName(directory: FileDirectory, name: string): string {
  let quarantineName = `${name}.bad`;

  for (let index = 2; directory.hasFile(quarantineName); index += 1) {
    quarantineName = `${name}.${index}.bad`;
  }

  return quarantineName;
}

/**
 * Saves by writing a temporary file and moving it over the main file. Neither
 * step is atomic, but one of the two files is complete at every moment.
 */
export function createFileRepository(
  directory: FileDirectory
): StoredFileRepository {
  // While true, the temporary file is complete and may be the only copy.
  let isPromotionPending = false;
  let unusableFileName = MAIN_FILE_NAME;

  function promoteTemporaryFile(): void {
    // Moving a missing source would still delete the main file.
    if (directory.hasFile(TEMPORARY_FILE_NAME)) {
      directory.moveFile(TEMPORARY_FILE_NAME, MAIN_FILE_NAME);
    }

    isPromotionPending = false;
  }

  return {
    async load(defaultSettings) {
      const main = await loadFile(directory, MAIN_FILE_NAME, defaultSettings);

      if (main.status !== 'valid' && main.status !== 'absent') {
        unusableFileName = MAIN_FILE_NAME;

        return main;
      }

      const temporary = await loadFile(
        directory,
        TEMPORARY_FILE_NAME,
        defaultSettings
      );
      isPromotionPending = temporary.status === 'valid';
      unusableFileName = TEMPORARY_FILE_NAME;

      // A corrupt temporary file is an interrupted write. Any other is newer than the main file.
      return temporary.status === 'absent' || temporary.status === 'corrupt'
        ? main
        : temporary;
    },

    async save(state) {
      if (isPromotionPending) {
        promoteTemporaryFile();
      }

      directory.writeText(TEMPORARY_FILE_NAME, serializeStoredFile(state));
      isPromotionPending = true;
      promoteTemporaryFile();
    },

    async quarantine() {
      directory.moveFile(
        unusableFileName,
        findQuarantineName(directory, unusableFileName)
      );
    }
  };
}

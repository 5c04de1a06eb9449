import { registerRootComponent } from 'expo';
import { App } from '@/app';
import { createDefaultSettings } from '@/domain/settings';
import type { FileDirectory } from '@/storage/file-directory';
import {
  createFileRepository,
  MAIN_FILE_NAME
} from '@/storage/file-repository';
import { serializeStoredFile } from '@/storage/stored-file';
import { browserDevice } from './browser-device';
import { createMemoryStorage, createStorageDirectory } from './directories';
import { generateSampleLog } from './sample-log';

/** `?entryCount=N` opens a generated log in memory, and `&seed=N` varies it. */
function createPreviewDirectory(query: URLSearchParams): FileDirectory {
  if (!query.has('entryCount')) {
    return createStorageDirectory(localStorage);
  }

  const text = serializeStoredFile({
    settings: createDefaultSettings(browserDevice.locale.languageCode),
    entries: generateSampleLog(
      Number(query.get('entryCount')),
      Number(query.get('seed') ?? 1)
    )
  });

  return createStorageDirectory(
    createMemoryStorage({ [MAIN_FILE_NAME]: text })
  );
}

const repository = createFileRepository(
  createPreviewDirectory(new URLSearchParams(location.search))
);

// The screen benchmark times a launch from here, after the log is generated.
performance.mark('launch');
registerRootComponent(() => (
  <App repository={repository} device={browserDevice} />
));

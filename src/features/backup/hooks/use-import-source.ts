import { useCallback, useState } from 'react';
import {
  MAX_FILE_MEGABYTES,
  type ImportFailure
} from '@/features/backup/import-failure';
import {
  parseImportSource,
  type ImportSource
} from '@/features/backup/import-source';
import {
  useImportTask,
  type TaskState
} from '@/features/backup/hooks/use-import-task';
import { runTask, type RunTaskOptions } from '@/features/backup/task';
import { useDevice, type PickedFile } from '@/lib/device';
import { useStoreState } from '@/store/store-hooks';

const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;

/** Reads and parses `file`, and stops when the caller unmounts. */
export function useImportSource(file: PickedFile): TaskState<ImportSource> {
  const { filePicker } = useDevice();
  // Read once, so that restoring the settings does not parse the file again.
  const [settings] = useState(useStoreState(state => state.settings));

  const loadSource = useCallback(
    async (options: RunTaskOptions): Promise<ImportSource | ImportFailure> => {
      if (file.byteCount > MAX_FILE_BYTES) {
        return { kind: 'failure', reason: 'tooLarge' };
      }

      const text = await filePicker.readText(file);

      return runTask(parseImportSource(text, settings), options);
    },
    [file, filePicker, settings]
  );

  return useImportTask(loadSource);
}

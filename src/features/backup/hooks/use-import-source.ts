import { useEffect, useState } from 'react';
import {
  MAX_FILE_MEGABYTES,
  type ImportFailure
} from '@/features/backup/import-failure';
import {
  parseImportSource,
  type ImportSource
} from '@/features/backup/import-source';
import { runTask } from '@/features/backup/task';
import { useDevice, type FilePicker, type PickedFile } from '@/lib/device';
import { useAppState } from '@/store/store-hooks';

const BYTES_PER_MEGABYTE = 1024 * 1024;

type SourceState =
  { kind: 'running'; progress: number } | ImportSource | ImportFailure;

interface SourceUpdate {
  file: PickedFile;
  state: SourceState;
}

async function readFile(
  filePicker: FilePicker,
  file: PickedFile
): Promise<string | ImportFailure> {
  if (file.byteCount > MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE) {
    return { kind: 'failure', reason: 'tooLarge' };
  }

  try {
    return await filePicker.readText(file);
  } catch {
    return { kind: 'failure', reason: 'unreadable' };
  }
}

/** Reads and parses `file`, and stops when the caller unmounts. */
export function useImportSource(file: PickedFile): SourceState {
  const { filePicker } = useDevice();
  // Read once, so that restoring the settings does not parse the file again.
  const [settings] = useState(useAppState(state => state.settings));
  const [update, setUpdate] = useState<SourceUpdate | null>(null);

  useEffect(() => {
    const controller = new AbortController();

    async function loadSource(): Promise<SourceState | null> {
      const content = await readFile(filePicker, file);

      if (typeof content !== 'string') {
        return content;
      }

      return runTask(parseImportSource(content, settings), {
        signal: controller.signal,
        onProgress: progress =>
          setUpdate({ file, state: { kind: 'running', progress } })
      });
    }

    void loadSource().then(state => state && setUpdate({ file, state }));

    return () => controller.abort();
  }, [file, filePicker, settings]);

  return update?.file === file
    ? update.state
    : { kind: 'running', progress: 0 };
}

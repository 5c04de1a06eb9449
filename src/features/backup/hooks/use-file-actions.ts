import { useRef, useState } from 'react';
import {
  EXPORT_FORMATS,
  type ExportFormat
} from '@/features/backup/export-formats';
import { runTask } from '@/features/backup/task';
import { useLocale } from '@/i18n/locale';
import { useDevice } from '@/lib/device';
import { useStackNavigation } from '@/lib/routes';
import { useRequiredContext } from '@/lib/use-required-context';
import { StoreContext } from '@/store/store-hooks';

interface FileActions {
  /** The format that is being written, if any. */
  savingFormat: ExportFormat | null;
  exportFile: (format: ExportFormat) => void;
  importFile: () => void;
}

export function useFileActions(): FileActions {
  const { backup } = useLocale().messages;
  const { filePicker, playHaptic } = useDevice();
  const { getState, actions } = useRequiredContext(
    StoreContext,
    'StoreContext'
  );
  const navigation = useStackNavigation();
  const [savingFormat, setSavingFormat] = useState<ExportFormat | null>(null);
  const isRunning = useRef(false);

  /** Ignores `action` while another runs, so that a double tap opens one picker. */
  async function runExclusiveAction(
    action: () => Promise<void>,
    failureText: string
  ): Promise<void> {
    if (isRunning.current) {
      return;
    }

    isRunning.current = true;
    await action().catch(() =>
      actions.showToast({ text: failureText, tone: 'danger' })
    );
    isRunning.current = false;
    setSavingFormat(null);
  }

  async function writeFile(format: ExportFormat): Promise<void> {
    const { createFileName, mimeType, serialize } = EXPORT_FORMATS[format];
    const directory = await filePicker.pickDirectory();

    if (directory === null) {
      return;
    }

    setSavingFormat(format);
    const text = await runTask(serialize(getState()));
    directory.writeFile(createFileName(new Date()), mimeType, text);
    playHaptic('save');
    actions.showToast({ text: backup.saved[format], tone: 'success' });
  }

  async function openImportScreen(): Promise<void> {
    const file = await filePicker.pickFile();

    if (file !== null) {
      navigation.navigate('Import', { file });
    }
  }

  return {
    savingFormat,
    exportFile: format =>
      runExclusiveAction(() => writeFile(format), backup.saveFailed),
    importFile: () =>
      runExclusiveAction(openImportScreen, backup.failureTitles.unreadable)
  };
}

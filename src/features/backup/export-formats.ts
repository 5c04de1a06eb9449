import { format } from 'date-fns/format';
import { serializeCsv } from '@/features/backup/csv/serialize-csv';
import type { Task } from '@/features/backup/task';
import { serializeStoredFile, type StoredState } from '@/storage/stored-file';

function* serializeBackup(state: StoredState): Task<string> {
  // An import treats a literal U+FFFD as a decoding error, so a name's own is escaped.
  return serializeStoredFile(state).replaceAll('\uFFFD', '\\ufffd');
}

function formatFileTime(date: Date): string {
  return format(date, 'yyyy-MM-dd-HHmmss');
}

export const EXPORT_FORMATS = {
  backup: {
    mimeType: 'application/json',
    createFileName: (date: Date) =>
      `chalkset-backup-${formatFileTime(date)}.json`,
    serialize: serializeBackup
  },
  csv: {
    mimeType: 'text/csv',
    createFileName: (date: Date) => `chalkset-log-${formatFileTime(date)}.csv`,
    serialize: serializeCsv
  }
};

export type ExportFormat = keyof typeof EXPORT_FORMATS;

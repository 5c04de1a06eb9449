import type { Settings } from '@/domain/settings';
import { readTable, type CsvTable } from '@/features/backup/csv/read-table';
import type { ImportFailure } from '@/features/backup/import-failure';
import type { Task } from '@/features/backup/task';
import { parseStoredFile, type StoredState } from '@/storage/stored-file';

export type ImportSource = CsvTable | ({ kind: 'backup' } & StoredState);

/** Recognizes the format by content, since Android's URIs hide the file name. */
export function* parseImportSource(
  text: string,
  currentSettings: Settings
): Task<ImportSource | ImportFailure> {
  // Invalid UTF-8 is decoded to U+FFFD. UTF-16 and binary files contain NUL.
  if (text.includes('\uFFFD') || text.includes('\0')) {
    return { kind: 'failure', reason: 'notUtf8' };
  }

  const firstCharacter = /\S/.exec(text)?.[0];

  if (firstCharacter === undefined) {
    return { kind: 'failure', reason: 'empty' };
  }

  if (firstCharacter !== '{') {
    return yield* readTable(text);
  }

  const file = parseStoredFile(text, currentSettings);

  return file.status === 'valid'
    ? { kind: 'backup', ...file.state }
    : { kind: 'failure', reason: file.status };
}

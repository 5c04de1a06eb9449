import type { Log } from '@/domain/log-entry';
import type { Settings } from '@/domain/settings';
import { parseEntries } from '@/storage/parse-entries';
import { parseSettings } from '@/storage/parse-settings';
import { isObject } from '@/storage/type-guards';

const FORMAT_VERSION = 1;

export interface StoredState {
  settings: Settings;
  entries: Log;
}

export type ParsedStoredFile =
  | { status: 'valid'; state: StoredState }
  | { status: 'corrupt' }
  | { status: 'newerVersion' };

export function serializeStoredFile({
  settings,
  entries
}: StoredState): string {
  return JSON.stringify({ version: FORMAT_VERSION, settings, entries });
}

function parseJson(text: string): unknown {
  try {
    // `trimStart` removes a byte order mark, which `JSON.parse` rejects.
    return JSON.parse(text.trimStart());
  } catch {
    return undefined;
  }
}

export function parseStoredFile(
  text: string,
  defaultSettings: Settings
): ParsedStoredFile {
  const file = parseJson(text);

  if (!isObject(file) || typeof file.version !== 'number') {
    return { status: 'corrupt' };
  }

  if (file.version > FORMAT_VERSION) {
    return { status: 'newerVersion' };
  }

  const entries =
    file.version === FORMAT_VERSION ? parseEntries(file.entries) : null;

  if (entries === null) {
    return { status: 'corrupt' };
  }

  const settings = parseSettings(file.settings, defaultSettings);

  return { status: 'valid', state: { settings, entries } };
}

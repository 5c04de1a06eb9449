import type { FileDirectory } from '@/storage/file-directory';

type TextStorage = Pick<Storage, 'getItem' | 'setItem' | 'removeItem'>;

/** Keeps each file's text in `storage` under the file's name. */
export function createStorageDirectory(storage: TextStorage): FileDirectory {
  return {
    hasFile: name => storage.getItem(name) !== null,
    readText: async name => storage.getItem(name)!,
    writeText: (name, text) => storage.setItem(name, text),
    moveFile(sourceName, destinationName) {
      const text = storage.getItem(sourceName) ?? '';
      storage.removeItem(sourceName);
      storage.setItem(destinationName, text);
    }
  };
}

export function createMemoryStorage(
  initialItems: Record<string, string>
): TextStorage {
  const items = new Map(Object.entries(initialItems));

  return {
    getItem: key => items.get(key) ?? null,
    setItem: (key, text) => items.set(key, text),
    removeItem: key => items.delete(key)
  };
}

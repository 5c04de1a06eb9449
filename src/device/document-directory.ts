import { File, Paths } from 'expo-file-system';
import type { FileDirectory } from '@/storage/file-directory';

/** A move changes a `File`'s URI, so each operation creates its own. */
function createFile(name: string): File {
  return new File(Paths.document, name);
}

export const documentDirectory: FileDirectory = {
  hasFile: name => createFile(name).exists,

  async readText(name) {
    try {
      return await createFile(name).text();
    } catch {
      // iOS rejects both invalid UTF-8 and I/O errors; only the latter fail again here.
      await createFile(name).bytes();

      return null;
    }
  },

  writeText: (name, text) => createFile(name).write(text),

  moveFile: (sourceName, destinationName) =>
    createFile(sourceName).moveSync(createFile(destinationName), {
      overwrite: true
    })
};

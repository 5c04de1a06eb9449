import { File, Paths } from 'expo-file-system';
import { readFileText } from '@/device/read-file-text';
import type { FileDirectory } from '@/storage/file-directory';

/** A move changes a `File`'s URI, so each operation creates its own. */
function createFile(name: string): File {
  return new File(Paths.document, name);
}

export const documentDirectory: FileDirectory = {
  hasFile: name => createFile(name).exists,

  readText: name => readFileText(createFile(name)),

  writeText: (name, text) => createFile(name).write(text),

  moveFile: (sourceName, destinationName) =>
    createFile(sourceName).moveSync(createFile(destinationName), {
      overwrite: true
    })
};

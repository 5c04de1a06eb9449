import { Directory, File } from 'expo-file-system';
import { readFileText } from '@/device/read-file-text';
import type { FilePicker, PickedDirectory } from '@/lib/device';
import { isObject } from '@/storage/type-guards';

/** Android's and iOS's error codes. */
const CANCELLATION_CODES: unknown[] = [
  'ERR_PICKER_CANCELLED',
  'ERR_FILE_PICKING_CANCELLED'
];

function createPickedDirectory(directory: Directory): PickedDirectory {
  return {
    writeFile(name, mimeType, text) {
      const file = directory.createFile(name, mimeType);

      try {
        file.write(text);
      } catch (error) {
        // A partial file would look like a usable backup.
        file.delete();
        throw error;
      }
    }
  };
}

export const systemFilePicker: FilePicker = {
  async pickFile() {
    // No MIME filter: providers report CSV and JSON files under many types.
    const { result } = await File.pickFileAsync();

    return result && { uri: result.uri, byteCount: result.size };
  },

  async pickDirectory() {
    try {
      return createPickedDirectory(await Directory.pickDirectoryAsync());
    } catch (error) {
      if (isObject(error) && CANCELLATION_CODES.includes(error.code)) {
        return null;
      }

      throw error;
    }
  },

  readText: ({ uri }) => readFileText(new File(uri))
};

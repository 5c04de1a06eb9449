import type { File } from 'expo-file-system';

/** Decodes invalid UTF-8 to U+FFFD, so that only an I/O error rejects. */
export function readFileText(file: File): Promise<string> {
  // iOS's `text` rejects invalid UTF-8, which an interrupted save can leave.
  return file
    .text()
    .catch(async () => new TextDecoder().decode(await file.bytes()));
}

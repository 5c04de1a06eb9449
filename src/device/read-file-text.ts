import type { File } from 'expo-file-system';

/** Resolves to null if `file` is readable but is not text, and rejects on an I/O error. */
export async function readFileText(file: File): Promise<string | null> {
  try {
    return await file.text();
  } catch {
    // iOS rejects both invalid UTF-8 and I/O errors; only the latter fail again here.
    await file.bytes();

    return null;
  }
}

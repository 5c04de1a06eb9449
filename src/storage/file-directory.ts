/** The operations that storage needs on one directory. Each throws on an I/O error. */
export interface FileDirectory {
  hasFile(name: string): boolean;
  /** Decodes invalid UTF-8 to U+FFFD. */
  readText(name: string): Promise<string>;
  /** Not atomic: truncates the file, then writes. */
  writeText(name: string, text: string): void;
  /** Not atomic: deletes the destination, even if the source is missing, then renames. */
  moveFile(sourceName: string, destinationName: string): void;
}

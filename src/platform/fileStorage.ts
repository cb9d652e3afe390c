export interface SequentialReader {
  /** Returns the next `byteCount` bytes, or fewer at the end of the file. */
  readBytes(byteCount: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface SequentialWriter {
  writeBytes(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/**
 * An app-private directory. Paths are relative to it, because iOS moves it on an app update.
 * Every method that writes creates the missing parent directories and replaces an existing file.
 */
export interface FileStorage {
  /** Returns the names of the files and subdirectories; none for a missing directory. */
  listDirectory(directoryPath: string): Promise<string[]>;
  /** Returns undefined for a missing file. */
  getFileSize(path: string): Promise<number | undefined>;
  /** Returns undefined for a missing file. */
  readText(path: string): Promise<string | undefined>;
  writeFile(path: string, contents: string | Uint8Array): Promise<void>;
  openReader(path: string): Promise<SequentialReader>;
  openWriter(path: string): Promise<SequentialWriter>;
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file, or a directory with its contents. A missing path is not an error. */
  deletePath(path: string): Promise<void>;
  /** Returns a URI for `MediaPlayer`, `MediaSession` and `CachedImage`. It must not be stored. */
  getUri(path: string): string;
  getAvailableBytes(): Promise<number>;
  /** Creates the directory if it is missing, and keeps it out of the phone's backups. */
  excludeFromBackup(directoryPath: string): Promise<void>;
}

import type { StoreApi } from 'zustand';

import type { FileStorage, SequentialReader, SequentialWriter } from '@/platform/fileStorage';

import { indexDirectories } from './indexDirectories';
import type { PersistentMap } from './openPersistentMap';
import type { PreviewSwitches } from './previewSwitches';

const AVAILABLE_BYTES = 48 * 1000 ** 3;
const MISSING_FILE_URI = 'data:,';
/** On a phone, a deleted file stays readable for the player that has it open. */
const URL_REVOCATION_DELAY_MS = 60_000;

/** Text stays a string, because IndexedDB takes seconds to load thousands of Blobs. */
export type StoredFile = Blob | string;

export interface BlobFileStorage extends FileStorage {
  writeBlob(path: string, blob: Blob): Promise<void>;
}

/** Stores each file under its path. A directory exists while it contains a file. */
export function createFileStorage(
  files: PersistentMap<StoredFile>,
  switchStore: StoreApi<PreviewSwitches>,
): BlobFileStorage {
  const objectUrls = new Map<string, string>();
  let namesByDirectory: Map<string, Set<string>> | undefined;

  function findBlob(path: string): Blob | undefined {
    const file = files.get(path);
    return typeof file === 'string' ? new Blob([file]) : file;
  }

  function getBlob(path: string): Blob {
    const blob = findBlob(path);
    if (!blob) {
      throw new Error(`No file at path "${path}"`);
    }
    return blob;
  }

  function releaseObjectUrl(path: string): void {
    const objectUrl = objectUrls.get(path);
    if (objectUrl) {
      objectUrls.delete(path);
      setTimeout(() => URL.revokeObjectURL(objectUrl), URL_REVOCATION_DELAY_MS);
    }
  }

  function listFilesBelow(directoryPath: string): string[] {
    return [...files.keys()].filter((path) => path.startsWith(`${directoryPath}/`));
  }

  async function replaceFile(path: string, file: StoredFile): Promise<void> {
    releaseObjectUrl(path);
    namesByDirectory = undefined;
    await files.set(path, file);
  }

  async function deleteFile(path: string): Promise<void> {
    releaseObjectUrl(path);
    namesByDirectory = undefined;
    await files.delete(path);
  }

  async function storeFile(path: string, file: StoredFile): Promise<void> {
    if (switchStore.getState().isStorageFull) {
      throw new Error(`No space left on device for path "${path}"`);
    }
    await replaceFile(path, file);
  }

  return {
    async listDirectory(directoryPath) {
      namesByDirectory ??= indexDirectories(files.keys());
      return [...(namesByDirectory.get(directoryPath) ?? [])];
    },
    getFileSize: async (path) => findBlob(path)?.size,
    async readText(path) {
      const file = files.get(path);
      // As on a phone, the result arrives in a later task.
      await new Promise((resolve) => setTimeout(resolve));
      return file instanceof Blob ? file.text() : file;
    },
    writeBlob: storeFile,
    writeFile: (path, contents) =>
      storeFile(path, typeof contents === 'string' ? contents : new Blob([contents.slice()])),
    openReader: async (path) => createBlobReader(getBlob(path)),
    openWriter: async (path) => createBlobWriter((blob) => storeFile(path, blob)),
    async moveFile(sourcePath, destinationPath) {
      const blob = getBlob(sourcePath);
      await Promise.all([replaceFile(destinationPath, blob), deleteFile(sourcePath)]);
    },
    async deletePath(path) {
      await Promise.all([path, ...listFilesBelow(path)].map(deleteFile));
    },
    getUri(path) {
      const file = files.get(path);
      if (typeof file === 'string') {
        return `data:,${encodeURIComponent(file)}`;
      }
      if (file && !objectUrls.has(path)) {
        objectUrls.set(path, URL.createObjectURL(file));
      }
      return objectUrls.get(path) ?? MISSING_FILE_URI;
    },
    getAvailableBytes: async () => (switchStore.getState().isStorageFull ? 0 : AVAILABLE_BYTES),
    excludeFromBackup: async () => undefined,
  };
}

function createBlobReader(blob: Blob): SequentialReader {
  let offset = 0;
  return {
    async readBytes(byteCount) {
      const slice = blob.slice(offset, offset + byteCount);
      offset += slice.size;
      return new Uint8Array(await slice.arrayBuffer());
    },
    close: async () => undefined,
  };
}

function createBlobWriter(saveBlob: (blob: Blob) => Promise<void>): SequentialWriter {
  const chunks: BlobPart[] = [];
  return {
    async writeBytes(bytes) {
      chunks.push(bytes.slice());
    },
    close: () => saveBlob(new Blob(chunks)),
  };
}

import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { readAsStringAsync, readDirectoryAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';

import type { FileStorage } from '@/platform/fileStorage';

import { deviceMediaModule } from './deviceMediaModule';

function ensureDirectory(directory: Directory): void {
  directory.create({ intermediates: true, idempotent: true });
}

/**
 * Every `File` and `Directory` object parses its URL in JavaScript, which takes seconds for a large
 * library. The calls that scan the downloads at launch therefore use the URI-based functions.
 */
export function createFileStorage(rootDirectory: Directory): FileStorage {
  const rootUri = rootDirectory.uri.replace(/\/$/, '');
  const getUri = (path: string) => [rootUri, ...path.split('/').map(encodeURIComponent)].join('/');
  const getFile = (path: string) => new File(rootDirectory, path);
  const getDirectory = (path: string) => new Directory(rootDirectory, path);

  function createEmptyFile(path: string): File {
    const file = getFile(path);
    file.create({ intermediates: true, overwrite: true });
    return file;
  }

  return {
    listDirectory: (directoryPath) =>
      readDirectoryAsync(getUri(directoryPath)).catch((error: unknown) => {
        if (getDirectory(directoryPath).exists) throw error;
        return [];
      }),

    async getFileSize(path) {
      const file = getFile(path);
      return file.exists ? file.size : undefined;
    },

    readText: (path) =>
      readAsStringAsync(getUri(path)).catch((error: unknown) => {
        if (getFile(path).exists) throw error;
        return undefined;
      }),

    writeFile: async (path, contents) => createEmptyFile(path).write(contents),

    async openReader(path) {
      const handle = getFile(path).open(FileMode.ReadOnly);
      return {
        readBytes: async (byteCount) => handle.readBytes(byteCount),
        close: async () => handle.close(),
      };
    },

    async openWriter(path) {
      const handle = createEmptyFile(path).open(FileMode.WriteOnly);
      return {
        writeBytes: async (bytes) => handle.writeBytes(bytes),
        close: async () => handle.close(),
      };
    },

    async moveFile(sourcePath, destinationPath) {
      const destinationFile = getFile(destinationPath);
      ensureDirectory(destinationFile.parentDirectory);
      await getFile(sourcePath).move(destinationFile, { overwrite: true });
    },

    async deletePath(path) {
      // `exists` is true only for the class that matches the entry's type.
      [getFile(path), getDirectory(path)].find((entry) => entry.exists)?.delete();
    },

    getUri,
    getAvailableBytes: async () => Paths.availableDiskSpace,

    async excludeFromBackup(directoryPath) {
      const directory = getDirectory(directoryPath);
      ensureDirectory(directory);
      // Android backs up only the paths that its backup rules include.
      if (Platform.OS === 'ios') await deviceMediaModule.excludeFromBackup(directory.uri);
    },
  };
}

import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { FileStorage } from '@/platform/fileStorage';

import { deviceMediaModule } from './deviceMediaModule';

function ensureDirectory(directory: Directory): void {
  directory.create({ intermediates: true, idempotent: true });
}

export function createFileStorage(rootDirectory: Directory): FileStorage {
  const getFile = (path: string) => new File(rootDirectory, path);
  const getDirectory = (path: string) => new Directory(rootDirectory, path);

  function createEmptyFile(path: string): File {
    const file = getFile(path);
    file.create({ intermediates: true, overwrite: true });
    return file;
  }

  return {
    async listDirectory(directoryPath) {
      const directory = getDirectory(directoryPath);
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },

    async getFileSize(path) {
      const file = getFile(path);
      return file.exists ? file.size : undefined;
    },

    async readText(path) {
      const file = getFile(path);
      return file.exists ? file.text() : undefined;
    },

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

    getUri: (path) => Paths.join(rootDirectory, path),
    getAvailableBytes: async () => Paths.availableDiskSpace,

    async excludeFromBackup(directoryPath) {
      const directory = getDirectory(directoryPath);
      ensureDirectory(directory);
      // Android backs up only the paths that its backup rules include.
      if (Platform.OS === 'ios') await deviceMediaModule.excludeFromBackup(directory.uri);
    },
  };
}

type FakeDisk = ReturnType<typeof createFakeDisk>;

/** One volume, shared by the document and the cache storage. A test may change every field. */
export function createFakeDisk() {
  return {
    rootUri: 'file:///app',
    capacityBytes: 64_000_000_000,
    documents: new Map<string, Buffer>(),
    cache: new Map<string, Buffer>(),
  };
}

export function getUsedBytes({ documents, cache }: FakeDisk): number {
  return [...documents.values(), ...cache.values()].reduce((sum, file) => sum + file.length, 0);
}

export function createFakeFileStorage(disk: FakeDisk, directory: 'documents' | 'cache') {
  const files = disk[directory];
  const backupExclusions = new Set<string>();

  function readFile(path: string): Buffer {
    const file = files.get(path);
    if (!file) throw new Error(`path ${path} does not exist`);
    return file;
  }

  async function writeFile(path: string, contents: string | Uint8Array) {
    const file = Buffer.from(contents);
    const addedBytes = file.length - (files.get(path)?.length ?? 0);
    if (addedBytes > 0 && getUsedBytes(disk) + addedBytes > disk.capacityBytes) {
      throw new Error(`No space left to write ${path}`);
    }
    files.set(path, file);
  }

  function listPathsUnder(directoryPath: string): string[] {
    return [...files.keys()].filter((path) => path.startsWith(`${directoryPath}/`));
  }

  return {
    backupExclusions,
    writeFile,
    listDirectory: async (directoryPath: string) => [
      ...new Set(
        listPathsUnder(directoryPath).map((path) =>
          path.slice(directoryPath.length + 1).replace(/\/.*/, ''),
        ),
      ),
    ],
    getFileSize: async (path: string) => files.get(path)?.length,
    readText: async (path: string) => files.get(path)?.toString(),
    async openReader(path: string) {
      const file = readFile(path);
      let offset = 0;
      return {
        async readBytes(byteCount: number) {
          const bytes = new Uint8Array(file.subarray(offset, offset + byteCount));
          offset += bytes.length;
          return bytes;
        },
        close: async () => {},
      };
    },
    async openWriter(path: string) {
      await writeFile(path, '');
      return {
        async writeBytes(bytes: Uint8Array) {
          // As on a POSIX file system, a write to a file that was deleted meanwhile is lost.
          if (files.has(path)) await writeFile(path, Buffer.concat([readFile(path), bytes]));
        },
        close: async () => {},
      };
    },
    async moveFile(sourcePath: string, destinationPath: string) {
      files.set(destinationPath, readFile(sourcePath));
      files.delete(sourcePath);
    },
    async deletePath(path: string) {
      [path, ...listPathsUnder(path)].forEach((filePath) => files.delete(filePath));
    },
    getUri: (path: string) => `${disk.rootUri}/${directory}/${path}`,
    getAvailableBytes: async () => Math.max(0, disk.capacityBytes - getUsedBytes(disk)),
    excludeFromBackup: async (directoryPath: string) => void backupExclusions.add(directoryPath),
  };
}

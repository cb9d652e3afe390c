import type { KeyValueStorage } from '@/platform/keyValueStorage';

export type StorageEntry = readonly [key: string, text: string];

interface ChunkedStorage {
  listKeys(prefix: string): Promise<string[]>;
  /** Omits the keys that have no value. A missing chunk yields truncated text. */
  readEntries(keys: readonly string[]): Promise<StorageEntry[]>;
  /** Writes all entries in one `multiSet`, which is one transaction on Android. */
  writeEntries(entries: readonly StorageEntry[]): Promise<void>;
  removeEntries(keys: readonly string[]): Promise<void>;
}

// Android cannot read a value above about 2 MB. A UTF-16 code unit takes at most 3 bytes in UTF-8,
// so a chunk of this length stays under 1 MB.
const MAX_CHUNK_LENGTH = 330_000;
const CHUNK_COUNT_PREFIX = 'chunkCount=';
const CHUNK_KEY_PREFIX = 'chunk/';

function isHighSurrogate(codeUnit: number): boolean {
  return codeUnit >= 0xd800 && codeUnit <= 0xdbff;
}

function splitIntoChunks(text: string): string[] {
  const chunks = [];
  let start = 0;
  while (start < text.length) {
    let end = start + MAX_CHUNK_LENGTH;
    // Half of a surrogate pair does not survive the conversion to UTF-8.
    if (isHighSurrogate(text.charCodeAt(end - 1))) end -= 1;
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

function getChunkKey(key: string, chunkIndex: number): string {
  return `${CHUNK_KEY_PREFIX}${key}/${chunkIndex}`;
}

/** Stores text of any length in a storage that limits the size of one value. */
export function createChunkedStorage(storage: KeyValueStorage): ChunkedStorage {
  const chunkCounts = new Map<string, number>();

  function listChunkKeys(key: string): string[] {
    return Array.from({ length: chunkCounts.get(key) ?? 0 }, (_, index) => getChunkKey(key, index));
  }

  async function joinChunks(key: string, storedText: string): Promise<StorageEntry> {
    if (!storedText.startsWith(CHUNK_COUNT_PREFIX)) return [key, storedText];
    chunkCounts.set(key, Number(storedText.slice(CHUNK_COUNT_PREFIX.length)));
    const chunkRows = await storage.multiGet(listChunkKeys(key));
    return [key, chunkRows.map(([, chunk]) => chunk ?? '').join('')];
  }

  function buildRows([key, text]: StorageEntry): StorageEntry[] {
    if (text.length <= MAX_CHUNK_LENGTH) return [[key, text]];
    const chunks = splitIntoChunks(text);
    return [
      [key, `${CHUNK_COUNT_PREFIX}${chunks.length}`],
      ...chunks.map((chunk, index): StorageEntry => [getChunkKey(key, index), chunk]),
    ];
  }

  // AsyncStorage rejects an empty list of keys or entries, hence the length checks.
  return {
    async listKeys(prefix) {
      return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
    },

    async readEntries(keys) {
      if (keys.length === 0) return [];
      const rows = await storage.multiGet(keys);
      return Promise.all(
        rows.flatMap(([key, storedText]) =>
          storedText === null ? [] : joinChunks(key, storedText),
        ),
      );
    },

    async writeEntries(entries) {
      if (entries.length === 0) return;
      const rowsByKey = new Map(entries.map((entry) => [entry[0], buildRows(entry)]));
      await storage.multiSet([...rowsByKey.values()].flat());

      for (const [key, rows] of rowsByKey) {
        const chunkCount = rows.length - 1;
        const staleChunkKeys = listChunkKeys(key).slice(chunkCount);
        chunkCounts.set(key, chunkCount);
        if (staleChunkKeys.length > 0) await storage.multiRemove(staleChunkKeys);
      }
    },

    async removeEntries(keys) {
      if (keys.length === 0) return;
      await storage.multiRemove([...keys, ...keys.flatMap(listChunkKeys)]);
      keys.forEach((key) => chunkCounts.delete(key));
    },
  };
}

import {
  parseVersioned,
  serializeVersioned,
  type StoredFormat,
} from '@/core/storage/versionedJson';
import type { KeyValueStorage } from '@/platform/keyValueStorage';

import { createChunkedStorage, type StorageEntry } from './createChunkedStorage';

interface ValueStorage {
  listKeys(prefix: string): Promise<string[]>;
  /** Omits the keys whose value is missing or unreadable. */
  readValues<Value>(format: StoredFormat<Value>, keys: string[]): Promise<Map<string, Value>>;
  writeValues<Value>(format: StoredFormat<Value>, entries: [string, Value][]): Promise<void>;
  removeValues(keys: string[]): Promise<void>;
}

/** Stores versioned values, and never overwrites an unreadable one without keeping a copy. */
export function createValueStorage(keyValueStorage: KeyValueStorage): ValueStorage {
  const storage = createChunkedStorage(keyValueStorage);
  const unreadableTexts = new Map<string, string>();

  function buildBackupEntries(key: string): StorageEntry[] {
    const text = unreadableTexts.get(key);
    return text === undefined ? [] : [[`backup/${key}/${Date.now()}`, text]];
  }

  return {
    listKeys: storage.listKeys,
    removeValues: storage.removeEntries,

    async readValues<Value>(format: StoredFormat<Value>, keys: string[]) {
      const values = new Map<string, Value>();
      for (const [key, text] of await storage.readEntries(keys)) {
        const value = parseVersioned(format, text);
        if (value === undefined) unreadableTexts.set(key, text);
        else values.set(key, value);
      }
      return values;
    },

    async writeValues(format, entries) {
      await storage.writeEntries(
        entries.flatMap(([key, value]): StorageEntry[] => [
          ...buildBackupEntries(key),
          [key, serializeVersioned(format, value)],
        ]),
      );
      entries.forEach(([key]) => unreadableTexts.delete(key));
    },
  };
}

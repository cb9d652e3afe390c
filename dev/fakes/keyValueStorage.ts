import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';

import type { KeyValueStorage } from '@/platform/keyValueStorage';

const database = createStore('otodana-key-values', 'key-values');

/** AsyncStorage's own web build uses localStorage, whose 5 MB cannot hold a large library. */
export const keyValueStorage: KeyValueStorage = {
  getAllKeys: () => keys<string>(database),
  async multiGet(storageKeys) {
    const values = await getMany<string | undefined>([...storageKeys], database);
    return storageKeys.map((key, index) => [key, values[index] ?? null]);
  },
  multiSet: (entries) =>
    setMany(
      entries.map(([key, value]) => [key, value]),
      database,
    ),
  multiRemove: (storageKeys) => delMany([...storageKeys], database),
};

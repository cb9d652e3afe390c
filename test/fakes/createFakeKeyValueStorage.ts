const MAX_VALUE_BYTES = 1_000_000;

/** Like AsyncStorage on Android, it rejects large values and empty lists, and stores UTF-8. */
export function createFakeKeyValueStorage() {
  const values = new Map<string, string>();

  function requireItems(items: readonly unknown[]) {
    if (items.length === 0) throw new Error('The list of keys or entries is empty');
  }

  return {
    values,
    getAllKeys: async () => [...values.keys()],
    async multiGet(keys: readonly string[]) {
      requireItems(keys);
      return keys.map((key) => [key, values.get(key) ?? null] as const);
    },
    async multiSet(entries: readonly (readonly [string, string])[]) {
      requireItems(entries);
      const oversizedEntry = entries.find(([, text]) => Buffer.byteLength(text) > MAX_VALUE_BYTES);
      if (oversizedEntry) throw new Error(`The value of ${oversizedEntry[0]} exceeds 1 MB`);
      entries.forEach(([key, text]) => values.set(key, Buffer.from(text).toString()));
    },
    async multiRemove(keys: readonly string[]) {
      requireItems(keys);
      keys.forEach((key) => values.delete(key));
    },
  };
}

import { createStore, del, entries, set } from 'idb-keyval';

/** A Map whose writes apply at once. Awaiting a write also waits until it is on disk. */
export interface PersistentMap<Value> {
  keys(): Iterable<string>;
  values(): Iterable<Value>;
  get(key: string): Value | undefined;
  set(key: string, value: Value): unknown;
  delete(key: string): unknown;
}

export async function openPersistentMap<Value>(name: string): Promise<PersistentMap<Value>> {
  const database = createStore(`otodana-${name}`, name);
  const map = new Map(await entries<string, Value>(database));

  return {
    keys: () => map.keys(),
    values: () => map.values(),
    get: (key) => map.get(key),
    set(key, value) {
      map.set(key, value);
      return set(key, value, database);
    },
    delete(key) {
      map.delete(key);
      return del(key, database);
    },
  };
}

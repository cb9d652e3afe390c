import { shallow } from 'zustand/shallow';
import type { StoreApi } from 'zustand/vanilla';

import { coalesceCalls } from '@/core/async/coalesceCalls';
import type { StoredFormat } from '@/core/storage/versionedJson';
import type { KeyValueStorage } from '@/platform/keyValueStorage';

import { createValueStorage } from './createValueStorage';

/** Fields of a store that are saved together under one key. */
export interface PersistedFields<
  State,
  Fields extends Partial<State>,
> extends StoredFormat<Fields> {
  key: string;
  selectFields(state: State): Fields;
}

/** A collection that is saved one record per key, so that a change rewrites only its records. */
export interface PersistedRecords<State, Item> extends StoredFormat<Item> {
  keyPrefix: string;
  selectRecords(state: State): ReadonlyMap<string, Item>;
  restoreRecords(records: Map<string, Item>): Partial<State>;
}

export type Persistence = ReturnType<typeof createPersistence>;

/**
 * Each method loads the saved state into a store, and then saves every change until `signal`
 * aborts. Saves are not debounced, because timers stop in the background. A save that fails is
 * reported, and repeated with the store's next change.
 */
export function createPersistence(keyValueStorage: KeyValueStorage, onSaveError: () => void) {
  const storage = createValueStorage(keyValueStorage);

  function saveOnChange<State>(
    store: StoreApi<State>,
    saveState: (state: State) => Promise<void>,
    signal: AbortSignal | undefined,
  ): void {
    // A queued save can run after `signal` aborted and the store was given to another member.
    let latestState = store.getState();
    const requestSave = coalesceCalls(() => saveState(latestState).catch(onSaveError));
    const unsubscribe = store.subscribe((state) => {
      latestState = state;
      void requestSave();
    });
    signal?.addEventListener('abort', unsubscribe);
  }

  /** Resolves with whether a saved value was restored. */
  async function persistFields<State, Fields extends Partial<State>>(
    store: StoreApi<State>,
    definition: PersistedFields<State, Fields>,
    signal?: AbortSignal,
  ): Promise<boolean> {
    const { key, selectFields } = definition;
    const storedFields = (await storage.readValues(definition, [key])).get(key);
    if (signal?.aborted) return false;
    if (storedFields) store.setState(storedFields);

    let savedFields = selectFields(store.getState());
    async function saveFields(state: State): Promise<void> {
      const fields = selectFields(state);
      if (shallow(fields, savedFields)) return;
      await storage.writeValues(definition, [[key, fields]]);
      savedFields = fields;
    }
    saveOnChange(store, saveFields, signal);
    return storedFields !== undefined;
  }

  async function persistRecords<State, Item>(
    store: StoreApi<State>,
    definition: PersistedRecords<State, Item>,
    signal?: AbortSignal,
  ): Promise<void> {
    const { keyPrefix, selectRecords, restoreRecords } = definition;
    const storedItems = await storage.readValues(definition, await storage.listKeys(keyPrefix));
    if (signal?.aborted) return;
    const storedRecords = new Map<string, Item>();
    storedItems.forEach((item, key) => storedRecords.set(key.slice(keyPrefix.length), item));
    store.setState(restoreRecords(storedRecords));

    let savedRecords = selectRecords(store.getState());
    async function saveRecords(state: State): Promise<void> {
      const records = selectRecords(state);
      if (records === savedRecords) return;
      const changedRecords = [...records].filter(([id, item]) => savedRecords.get(id) !== item);
      const removedIds = [...savedRecords.keys()].filter((id) => !records.has(id));
      await storage.writeValues(
        definition,
        changedRecords.map(([id, item]) => [keyPrefix + id, item]),
      );
      await storage.removeValues(removedIds.map((id) => keyPrefix + id));
      savedRecords = records;
    }
    saveOnChange(store, saveRecords, signal);
  }

  return { persistFields, persistRecords };
}

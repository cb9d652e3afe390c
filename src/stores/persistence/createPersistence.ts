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
  restoreRecords(records: Map<string, Item>, state: State): Partial<State>;
}

interface ErrorHandlers {
  onReadError(): void;
  onWriteError(): void;
}

export type Persistence = ReturnType<typeof createPersistence>;

/**
 * Loads the saved state into a store, and then saves every change until `signal` aborts. Saves are
 * not debounced, because timers stop in the background. A save that fails is repeated with the
 * store's next change. After a read that fails, the store keeps its defaults and is not saved.
 */
export function createPersistence(
  keyValueStorage: KeyValueStorage,
  { onReadError, onWriteError }: ErrorHandlers,
) {
  const storage = createValueStorage(keyValueStorage);
  const saveFunctions = new Set<() => Promise<void>>();

  function saveOnChange<State>(
    store: StoreApi<State>,
    saveState: (state: State) => Promise<void>,
    signal: AbortSignal | undefined,
  ): void {
    // A queued save can run after `signal` aborted and the store was given to another member.
    let latestState = store.getState();
    const requestSave = coalesceCalls(() => saveState(latestState).catch(onWriteError));
    saveFunctions.add(requestSave);
    const unsubscribe = store.subscribe((state) => {
      latestState = state;
      void requestSave();
    });
    signal?.addEventListener('abort', () => {
      saveFunctions.delete(requestSave);
      unsubscribe();
    });
  }

  /** Resolves with whether a saved value was restored. */
  async function persistFields<State, Fields extends Partial<State>>(
    store: StoreApi<State>,
    definition: PersistedFields<State, Fields>,
    signal?: AbortSignal,
  ): Promise<boolean> {
    const { key, selectFields } = definition;
    const storedValues = await storage.readValues(definition, [key]).catch(onReadError);
    if (!storedValues || signal?.aborted) return false;
    const storedFields = storedValues.get(key);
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

  /** Resolves with whether the records were loaded. */
  async function persistRecords<State, Item>(
    store: StoreApi<State>,
    definition: PersistedRecords<State, Item>,
    signal?: AbortSignal,
  ): Promise<boolean> {
    const { keyPrefix, selectRecords, restoreRecords } = definition;
    const storedItems = await storage
      .listKeys(keyPrefix)
      .then((keys) => storage.readValues(definition, keys))
      .catch(onReadError);
    if (!storedItems || signal?.aborted) return false;
    const storedRecords = new Map<string, Item>();
    storedItems.forEach((item, key) => storedRecords.set(key.slice(keyPrefix.length), item));

    let savedRecords: ReadonlyMap<string, Item> = storedRecords;
    async function saveRecords(state: State): Promise<void> {
      const records = selectRecords(state);
      if (records === savedRecords) return;
      const changedRecords = [...records].filter(([id, item]) => savedRecords.get(id) !== item);
      const removedIds = [...savedRecords.keys()].filter((id) => !records.has(id));
      // On a full disk the write fails, which must not keep a deleted record.
      await storage.removeValues(removedIds.map((id) => keyPrefix + id));
      await storage.writeValues(
        definition,
        changedRecords.map(([id, item]) => [keyPrefix + id, item]),
      );
      savedRecords = records;
    }
    saveOnChange(store, saveRecords, signal);
    store.setState((state) => restoreRecords(storedRecords, state));
    return true;
  }

  /** Writes nothing for a store whose state is saved. */
  function retryFailedSaves(): void {
    saveFunctions.forEach((requestSave) => void requestSave());
  }

  return { persistFields, persistRecords, retryFailedSaves };
}

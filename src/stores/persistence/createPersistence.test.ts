import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { createFakeKeyValueStorage } from '@test/fakes/createFakeKeyValueStorage';
import { flushPromises } from '@test/flushPromises';

import { createPersistence } from './createPersistence';

const persistedText = {
  key: 'text',
  version: 1,
  schema: z.object({ text: z.string() }),
  selectFields: ({ text }) => ({ text }),
};

const persistedCounts = {
  keyPrefix: 'counts/',
  version: 1,
  schema: z.number(),
  selectRecords: (state) => state.counts,
  restoreRecords: (counts) => ({ counts }),
};

async function openStore(storage, { onWriteError = jest.fn(), signal = undefined } = {}) {
  const store = createStore(() => ({ text: 'default', counts: new Map(), isSelected: false }));
  const persistence = createPersistence(storage, { onReadError: jest.fn(), onWriteError });
  await persistence.persistFields(store, persistedText, signal);
  await persistence.persistRecords(store, persistedCounts, signal);
  return store;
}

async function saveState(store, state) {
  store.setState(state);
  await flushPromises();
}

async function loadState(storage) {
  return (await openStore(storage)).getState();
}

test.each([
  ['a short value', 'saved'],
  ['a value over 1 MB', '音'.repeat(900_000)],
  ['emoji at even offsets of a chunked value', '🎵'.repeat(400_000)],
  ['emoji at odd offsets of a chunked value', `a${'🎵'.repeat(400_000)}`],
])('restores %s', async (_description, text) => {
  const storage = createFakeKeyValueStorage();

  await saveState(await openStore(storage), { text });

  expect((await loadState(storage)).text === text).toBe(true);
});

test('removes the chunks of a value that became short', async () => {
  const storage = createFakeKeyValueStorage();
  await saveState(await openStore(storage), { text: 'a'.repeat(2_000_000) });

  await saveState(await openStore(storage), { text: 'short' });

  expect([...storage.values.keys()]).toEqual(['text']);
});

test('writes nothing when only a field that is not persisted changes', async () => {
  const storage = createFakeKeyValueStorage();

  await saveState(await openStore(storage), { isSelected: true });

  expect(storage.values.size).toBe(0);
});

describe.each([
  ['truncated JSON', '{"version":1,"value":{"te'],
  ['a value of another type', '{"version":1,"value":{"text":7}}'],
  ['a value of a later version', '{"version":2,"value":{"text":"later"}}'],
  ['null', 'null'],
])('with %s in storage', (_description, storedText) => {
  test('keeps the default state', async () => {
    const storage = createFakeKeyValueStorage();
    storage.values.set('text', storedText);

    expect((await loadState(storage)).text).toBe('default');
  });

  test('copies it to a backup key before overwriting it', async () => {
    const storage = createFakeKeyValueStorage();
    storage.values.set('text', storedText);

    await saveState(await openStore(storage), { text: 'replacement' });

    expect([...storage.values]).toContainEqual([
      expect.stringMatching(/^backup\/text\//),
      storedText,
    ]);
  });
});

test('loads the other records when one is unreadable', async () => {
  const storage = createFakeKeyValueStorage();
  await saveState(await openStore(storage), { counts: new Map(Object.entries({ a: 1, b: 2 })) });

  storage.values.set('counts/a', 'corrupt');

  expect((await loadState(storage)).counts).toEqual(new Map([['b', 2]]));
});

test('rewrites only the record that changed', async () => {
  const storage = createFakeKeyValueStorage();
  const store = await openStore(storage);
  await saveState(store, { counts: new Map(Object.entries({ a: 1, b: 2 })) });
  const multiSet = jest.spyOn(storage, 'multiSet');

  await saveState(store, { counts: new Map(Object.entries({ a: 1, b: 3 })) });

  expect(multiSet.mock.calls).toEqual([[[['counts/b', '{"version":1,"value":3}']]]]);
});

test('removes a deleted record from storage', async () => {
  const storage = createFakeKeyValueStorage();
  const store = await openStore(storage);
  await saveState(store, { counts: new Map([['a', 1]]) });

  await saveState(store, { counts: new Map() });

  expect(storage.values.size).toBe(0);
});

test('removes a deleted record although another cannot be written', async () => {
  const storage = createFakeKeyValueStorage();
  const store = await openStore(storage);
  await saveState(store, { counts: new Map([['a', 1]]) });
  jest.spyOn(storage, 'multiSet').mockRejectedValue(new Error('Database is full'));

  await saveState(store, { counts: new Map([['b', 2]]) });

  expect(storage.values.size).toBe(0);
});

test('reports a save that fails', async () => {
  const storage = createFakeKeyValueStorage();
  const onWriteError = jest.fn();
  jest.spyOn(storage, 'multiSet').mockRejectedValue(new Error('Database is full'));

  await saveState(await openStore(storage, { onWriteError }), { text: 'unsaved' });

  expect(onWriteError).toHaveBeenCalledTimes(1);
});

test('repeats a failed save with the next change', async () => {
  const storage = createFakeKeyValueStorage();
  const store = await openStore(storage);
  jest.spyOn(storage, 'multiSet').mockRejectedValueOnce(new Error('Database is full'));
  await saveState(store, { counts: new Map([['a', 1]]) });

  await saveState(store, { isSelected: true });

  expect((await loadState(storage)).counts).toEqual(new Map([['a', 1]]));
});

test('saves the last state from before the signal aborted', async () => {
  const storage = createFakeKeyValueStorage();
  const controller = new AbortController();
  const store = await openStore(storage, { signal: controller.signal });

  store.setState({ text: 'before' });
  controller.abort();
  await saveState(store, { text: 'after' });

  expect((await loadState(storage)).text).toBe('before');
});

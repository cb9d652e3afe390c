import { createStore } from 'zustand';

import { createFileStorage } from './createFileStorage';
import { previewSwitchesSchema } from './previewSwitches';

function createStorage(contentsByPath = {}, switches = {}) {
  const files = new Map(
    Object.entries(contentsByPath).map(([path, contents]) => [path, new Blob([contents])]),
  );
  return createFileStorage(
    files,
    createStore(() => previewSwitchesSchema.parse(switches)),
  );
}

test('lists the direct children of a directory once each', async () => {
  const storage = createStorage({ 'a/b/1': '', 'a/b/2': '', 'a/c': '', 'ab/d': '' });

  expect(await storage.listDirectory('a')).toEqual(['b', 'c']);
});

test('deletes a directory and keeps a sibling whose name has the same prefix', async () => {
  const storage = createStorage({ 'root/a/1': '', 'root/ab/1': '' });

  await storage.deletePath('root/a');

  expect(await storage.listDirectory('root')).toEqual(['ab']);
});

test('reads fewer bytes than requested at the end of a file', async () => {
  const reader = await createStorage({ file: 'abcde' }).openReader('file');

  await reader.readBytes(3);

  expect(await reader.readBytes(3)).toHaveLength(2);
});

test('returns a readable URI for a file of an earlier launch', async () => {
  const response = await fetch(createStorage({ cover: 'image bytes' }).getUri('cover'));

  expect(await response.text()).toBe('image bytes');
});

test('refuses a write while storage is full', async () => {
  const storage = createStorage({}, { isStorageFull: true });

  await expect(storage.writeFile('file', 'text')).rejects.toThrow('No space left');
});

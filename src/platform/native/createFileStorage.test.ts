import { Directory, File, Paths } from 'expo-file-system';
import { readAsStringAsync, readDirectoryAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';

import { createFileStorage } from './createFileStorage';
import { deviceMediaModule } from './deviceMediaModule';

jest.mock('./deviceMediaModule', () => ({ deviceMediaModule: { excludeFromBackup: jest.fn() } }));

// jest-expo backs expo-file-system with the library's own in-memory file system.
const rootDirectory = new Directory(Paths.document, 'root');
const storage = createFileStorage(rootDirectory);

// Its legacy functions are empty mocks, so these connect them to the same files.
readAsStringAsync.mockImplementation(async (uri) => new File(uri).text());
readDirectoryAsync.mockImplementation(async (uri) =>
  new Directory(uri).list().map(({ name }) => name),
);

beforeEach(() => rootDirectory.create());
afterEach(() => rootDirectory.delete());

test('writes a file into directories that do not exist yet', async () => {
  await storage.writeFile('downloads/member-1/product.json', '{}');

  expect(await storage.readText('downloads/member-1/product.json')).toBe('{}');
});

test('replaces a longer file', async () => {
  await storage.writeFile('cover.jpg', Uint8Array.of(1, 2, 3));

  await storage.writeFile('cover.jpg', Uint8Array.of(4));

  expect(await storage.getFileSize('cover.jpg')).toBe(1);
});

test.each([
  ['getFileSize', undefined],
  ['readText', undefined],
  ['deletePath', undefined],
  ['listDirectory', []],
])('%s resolves with %p for a missing path', async (methodName, expected) => {
  expect(await storage[methodName]('missing')).toEqual(expected);
});

test.each([
  ['readText', 'downloads/product.json', readAsStringAsync],
  ['listDirectory', 'downloads', readDirectoryAsync],
])('%s rejects when %s exists and cannot be read', async (methodName, path, nativeFunction) => {
  await storage.writeFile('downloads/product.json', '{}');
  nativeFunction.mockRejectedValueOnce(new Error('I/O error'));

  await expect(storage[methodName](path)).rejects.toThrow('I/O error');
});

test('lists the names of files and subdirectories', async () => {
  await storage.writeFile('downloads/index.json', '{}');
  await storage.writeFile('downloads/member-1/product.json', '{}');

  const names = await storage.listDirectory('downloads');

  expect(names.sort()).toEqual(['index.json', 'member-1']);
});

test('reads consecutive chunks, with a shorter one at the end', async () => {
  await storage.writeFile('track.otd', Uint8Array.of(1, 2, 3));

  const reader = await storage.openReader('track.otd');

  expect(await reader.readBytes(2)).toEqual(Uint8Array.of(1, 2));
  expect(await reader.readBytes(2)).toEqual(Uint8Array.of(3));
});

test('writes consecutive chunks in place of an existing file', async () => {
  await storage.writeFile('playback/track.flac', 'previous contents');

  const writer = await storage.openWriter('playback/track.flac');
  await writer.writeBytes(new TextEncoder().encode('fL'));
  await writer.writeBytes(new TextEncoder().encode('aC'));
  await writer.close();

  expect(await storage.readText('playback/track.flac')).toBe('fLaC');
});

test('moves a file into a directory that does not exist yet', async () => {
  await storage.writeFile('track.part', 'new');

  await storage.moveFile('track.part', 'downloads/track.otd');

  expect(await storage.readText('downloads/track.otd')).toBe('new');
  expect(await storage.readText('track.part')).toBeUndefined();
});

test('moves a file over an existing one', async () => {
  await storage.writeFile('track.part', 'new');
  await storage.writeFile('track.otd', 'old');

  await storage.moveFile('track.part', 'track.otd');

  expect(await storage.readText('track.otd')).toBe('new');
});

test.each(['downloads/track.otd', 'downloads'])('deletes the path %s', async (path) => {
  await storage.writeFile('downloads/track.otd', 'container');

  await storage.deletePath(path);

  expect(await storage.getFileSize('downloads/track.otd')).toBeUndefined();
});

test('returns an encoded URI under the root directory', () => {
  expect(storage.getUri('playback/track #1.flac')).toBe(
    `${Paths.document.uri}root/playback/track%20%231.flac`,
  );
});

test('creates a directory that is excluded from backups', async () => {
  await storage.excludeFromBackup('downloads');

  const directory = new Directory(rootDirectory, 'downloads');
  expect(directory.exists).toBe(true);
  expect(deviceMediaModule.excludeFromBackup.mock.calls).toEqual(
    Platform.select({ ios: [[directory.uri]], android: [] }),
  );
});

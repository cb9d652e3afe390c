import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { check, request } from 'react-native-permissions';

import { deviceLibrary } from './deviceLibrary';
import { deviceMediaModule } from './deviceMediaModule';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('./deviceMediaModule', () => ({ deviceMediaModule: { readEmbeddedLyrics: jest.fn() } }));

test.each([
  [32, 'android.permission.READ_EXTERNAL_STORAGE'],
  [33, 'android.permission.READ_MEDIA_AUDIO'],
])("requests the platform's music permission at OS version %s", async (version, android) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

  await deviceLibrary.requestPermission();

  expect(request).toHaveBeenLastCalledWith(
    Platform.select({ android, ios: 'ios.permission.MEDIA_LIBRARY' }),
  );
});

test.each([
  ['granted', 'granted'],
  ['denied', 'undetermined'],
  ['blocked', 'blocked'],
  ['unavailable', 'blocked'],
])('translates the checked status %s to %s', async (status, expectedPermission) => {
  check.mockResolvedValue(status);

  expect(await deviceLibrary.getPermission()).toBe(expectedPermission);
});

test.each(['granted', 'denied', 'blocked'])(
  'reports a request that ended as %s',
  async (status) => {
    request.mockResolvedValue(status);

    expect(await deviceLibrary.requestPermission()).toBe(status);
  },
);

test('reads embedded lyrics on iOS only', async () => {
  deviceMediaModule.readEmbeddedLyrics.mockImplementation(async (id) => `lyrics of ${id}`);

  expect(await deviceLibrary.readEmbeddedLyrics({ id: '17' })).toBe(
    Platform.select({ ios: 'lyrics of 17', android: undefined }),
  );
});

test.each([null, ''])('reports the embedded lyrics %p as missing', async (lyrics) => {
  deviceMediaModule.readEmbeddedLyrics.mockResolvedValue(lyrics);

  expect(await deviceLibrary.readEmbeddedLyrics({ id: '17' })).toBeUndefined();
});

test('finds the sibling lyrics file of a path with reserved characters', async () => {
  const lyricsFile = new File('file:///Music/Vol.%201/%5BLive%5D%20%231.lrc');
  lyricsFile.create({ intermediates: true });
  lyricsFile.write(Uint8Array.of(1, 2, 3));

  const siblingFile = await deviceLibrary.findSiblingLyricsFile({
    id: '17',
    filePath: '/Music/Vol. 1/[Live] #1.flac',
  });

  expect(siblingFile).toMatchObject({ name: '[Live] #1.lrc', sizeBytes: 3 });
  expect(await siblingFile.readBytes()).toEqual(Uint8Array.of(1, 2, 3));
});

test.each(['/Music/instrumental.mp3', undefined])(
  'finds no sibling lyrics file for filePath %s',
  async (filePath) => {
    expect(await deviceLibrary.findSiblingLyricsFile({ id: '17', filePath })).toBeUndefined();
  },
);

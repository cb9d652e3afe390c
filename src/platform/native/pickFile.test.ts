import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { pickFile } from './pickFile';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

function selectDocument(bytes, assetFields) {
  const file = new File(Paths.cache, 'document-17');
  file.write(bytes);
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: file.uri, ...assetFields }],
  });
}

test('returns the name, size and bytes of the picked file', async () => {
  selectDocument(Uint8Array.of(1, 2, 3), { name: 'song.lrc', size: 3 });

  const pickedFile = await pickFile();

  expect(pickedFile).toMatchObject({ name: 'song.lrc', sizeBytes: 3 });
  expect(await pickedFile.readBytes()).toEqual(Uint8Array.of(1, 2, 3));
});

test('measures the file when its provider reports no size', async () => {
  selectDocument(Uint8Array.of(1, 2), { name: 'song.lrc' });

  expect(await pickFile()).toMatchObject({ sizeBytes: 2 });
});

test('resolves with undefined when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickFile()).toBeUndefined();
});

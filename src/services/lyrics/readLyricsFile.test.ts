import { parseLrcDocument } from '@/core/lyrics/parseLrcDocument';
import { buildExternalFile } from '@test/lyrics';

import { readLyricsFile } from './readLyricsFile';

const LRC_TEXT = '[00:01.00]朝の港';
const MEBIBYTE = 1024 * 1024;

test.each([
  ['UTF-8', Buffer.from(LRC_TEXT)],
  ['UTF-8 with a byte order mark', Buffer.from(`\ufeff${LRC_TEXT}`)],
  ['UTF-16LE', Buffer.from(`\ufeff${LRC_TEXT}`, 'utf16le')],
  ['UTF-16BE', Buffer.from(`\ufeff${LRC_TEXT}`, 'utf16le').swap16()],
  ['Shift_JIS', Buffer.concat([Buffer.from('[00:01.00]'), Buffer.from('92a982cc8d60', 'hex')])],
])('reads the same lines from %s', async (_encoding, bytes) => {
  const text = await readLyricsFile(buildExternalFile(bytes));

  expect(parseLrcDocument(text).lines).toEqual([{ startMs: 1_000, text: '朝の港' }]);
});

test('accepts a file of exactly 1 MiB', async () => {
  const file = buildExternalFile('a'.repeat(MEBIBYTE));

  await expect(readLyricsFile(file)).resolves.toHaveLength(MEBIBYTE);
});

test('refuses a file over 1 MiB without reading it', async () => {
  const file = buildExternalFile('a'.repeat(MEBIBYTE + 1));

  await expect(readLyricsFile(file)).rejects.toMatchObject({ problem: 'tooLarge' });
  expect(file.readBytes).not.toHaveBeenCalled();
});

test.each([
  ['PNG', '89504e470d0a1a0a0000000d49484452'],
  ['JPEG', 'ffd8ffe000104a46494600010100000100010000'],
  ['MP3', '49443304000000000023545353450000'],
  ['ZIP', '504b0304140006000800000021'],
])('refuses a %s file as not text', async (_format, headerHex) => {
  const file = buildExternalFile(Buffer.from(headerHex, 'hex'));

  await expect(readLyricsFile(file)).rejects.toMatchObject({ problem: 'notText' });
});

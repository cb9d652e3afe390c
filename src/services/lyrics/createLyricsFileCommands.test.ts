import { flushPromises } from '@test/flushPromises';
import { getSnackbarText } from '@test/getSnackbarText';
import { addLyricsFile, buildExternalFile, launchWithLyrics, listLineTexts } from '@test/lyrics';

test('shows an added file for a track without lyrics', async () => {
  const app = await launchWithLyrics('');

  await addLyricsFile(app, '[00:01.00]Added');

  expect(listLineTexts(app)).toEqual(['Added']);
});

test('keeps an added file after a restart', async () => {
  const app = await launchWithLyrics('');
  await addLyricsFile(app, 'Added');

  expect(listLineTexts(await app.relaunch())).toEqual(['Added']);
});

test('replaces an added file', async () => {
  const app = await launchWithLyrics('');
  await addLyricsFile(app, 'First');

  await addLyricsFile(app, 'Second');

  expect(listLineTexts(app)).toEqual(['Second']);
});

test("returns to the track's own lyrics when the added file is removed", async () => {
  const app = await launchWithLyrics('Embedded');
  await addLyricsFile(app, 'Added');

  await app.lyricsService.removeLyricsFile();

  expect(listLineTexts(app)).toEqual(['Embedded']);
});

test('restores a removed file on Undo', async () => {
  const app = await launchWithLyrics('');
  await addLyricsFile(app, 'Added');
  await app.lyricsService.removeLyricsFile();

  app.snackbarStore.getState().message.action.onPress();
  await flushPromises();

  expect(listLineTexts(app)).toEqual(['Added']);
});

test.each([
  ['a file over 1 MiB', 'a'.repeat(1024 * 1024 + 1), /too large/],
  ['a binary file', Buffer.from('89504e470d0a1a0a0000000d', 'hex'), /isn't text/],
  ['a file with metadata only', '[ti:Title]\n', /no lyrics/],
  ['an empty file', '', /no lyrics/],
])('refuses %s, says why and keeps the lyrics', async (_kind, contents, expectedReason) => {
  const app = await launchWithLyrics('');
  await addLyricsFile(app, 'Existing');

  await addLyricsFile(app, contents);

  expect(getSnackbarText(app)).toMatch(expectedReason);
  expect(listLineTexts(await app.relaunch())).toEqual(['Existing']);
});

test('keeps the previous file when the storage is full', async () => {
  const app = await launchWithLyrics('');
  await addLyricsFile(app, 'Existing');
  app.phone.disk.capacityBytes = 0;

  await addLyricsFile(app, 'New');

  expect(getSnackbarText(app)).toMatch(/Free up some storage/);
  expect(listLineTexts(await app.relaunch())).toEqual(['Existing']);
});

test('reports nothing when the picker is cancelled', async () => {
  const app = await launchWithLyrics('');

  await app.lyricsService.addLyricsFile();

  expect(app.snackbarStore.getState().message).toBeUndefined();
});

test('adds the file to the track that was playing when the picker opened', async () => {
  const app = await launchWithLyrics('');
  app.platform.pickFile.mockImplementation(async () => {
    await app.platform.audioPlayer.playToEnd();
    return buildExternalFile('Added');
  });

  await app.lyricsService.addLyricsFile();

  expect(await app.platform.documentStorage.listDirectory('lyrics')).toEqual(['device.1.lrc']);
  expect(listLineTexts(app)).toEqual([]);
});

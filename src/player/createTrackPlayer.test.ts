import { buildAlbum } from '@test/downloads';
import { buildCatalogTracks, buildMedia } from '@test/factories';
import { flushPromises } from '@test/flushPromises';
import {
  ALBUM_TRACK_IDS,
  deferDecryptions,
  getAudibleMedia,
  launchWithDownloadedAlbum,
  listDecryptedMedia,
  playTracks,
} from '@test/playback';

async function launchPlayingAlbum() {
  const app = await launchWithDownloadedAlbum();
  await playTracks(app, ALBUM_TRACK_IDS);
  return app;
}

test('plays a download from a decrypted file', async () => {
  const app = await launchPlayingAlbum();

  expect(getAudibleMedia(app)).toBe('album-1.hiRes');
});

test('gives the decrypted file the extension of its format', async () => {
  const app = await launchPlayingAlbum();

  expect(app.platform.audioPlayer.state.uri).toMatch(/\.flac$/);
});

test('keeps only the current and the next track decrypted', async () => {
  const app = await launchPlayingAlbum();

  await app.platform.audioPlayer.playToEnd();

  expect(listDecryptedMedia(app)).toEqual(['album-2.hiRes', 'album-3.hiRes']);
});

test('skips to the next track without waiting for a decryption', async () => {
  const app = await launchPlayingAlbum();
  deferDecryptions(app);

  app.playbackController.skipToNext();
  await flushPromises();

  expect(getAudibleMedia(app)).toBe('album-2.hiRes');
});

test('decrypts another track ahead after Play next', async () => {
  const app = await launchPlayingAlbum();

  app.playbackController.playNext(['album-4']);
  await flushPromises();

  expect(listDecryptedMedia(app)).toEqual(['album-1.hiRes', 'album-4.hiRes']);
});

test('decrypts a track again after the system purged the cache', async () => {
  const app = await launchPlayingAlbum();
  app.phone.disk.cache.clear();

  await app.platform.audioPlayer.playToEnd();

  expect(getAudibleMedia(app)).toBe('album-2.hiRes');
});

test('empties the cache at launch', async () => {
  const app = await launchPlayingAlbum();

  expect(listDecryptedMedia(await app.relaunch())).toEqual([]);
});

test('a skip cancels the decryption in progress', async () => {
  const app = await launchWithDownloadedAlbum();
  const decryptRecord = jest.fn();
  jest.spyOn(app.platform.chunkDecryptor, 'importKey').mockImplementationOnce(async () => {
    app.playbackController.skipToNext();
    return decryptRecord;
  });

  await playTracks(app, ALBUM_TRACK_IDS);

  expect(decryptRecord).not.toHaveBeenCalled();
  expect(getAudibleMedia(app)).toBe('album-2.hiRes');
});

test('does not load a skipped track whose last chunk finishes after the skip', async () => {
  const app = await launchWithDownloadedAlbum();
  let finishChunk;
  const decryptRecord = () => new Promise((resolve) => (finishChunk = resolve));
  jest.spyOn(app.platform.chunkDecryptor, 'importKey').mockResolvedValueOnce(decryptRecord);
  await playTracks(app, ALBUM_TRACK_IDS);
  app.playbackController.skipToNext();
  await flushPromises();

  finishChunk(buildMedia('album-1', 'hiRes'));
  await flushPromises();

  expect(getAudibleMedia(app)).toBe('album-2.hiRes');
});

test('sound, title, duration and lyrics agree after three skips that load in reverse', async () => {
  const tracks = buildCatalogTracks(buildAlbum('album', 4));
  const app = await launchWithDownloadedAlbum({
    tracks: tracks.map((track) => ({ ...track, hasLyrics: true, lyricsRevision: 1 })),
    lyrics: tracks.map(({ id }) => ({ trackId: id, startMs: 0, text: `Line of ${id}` })),
  });
  const { playbackController, platform } = app;
  platform.audioPlayer.durationsMsByUri.set(
    platform.cacheStorage.getUri('playback/audio/4.flac'),
    44_000,
  );
  const resumeFunctions = deferDecryptions(app);
  await playTracks(app, ALBUM_TRACK_IDS);

  for (let skipCount = 0; skipCount < 3; skipCount++) {
    playbackController.skipToNext();
    await flushPromises();
  }
  for (const resumeDecryption of resumeFunctions.reverse()) {
    resumeDecryption();
    await flushPromises();
  }

  expect(resumeFunctions).toHaveLength(4);
  expect(getAudibleMedia(app)).toBe('album-4.hiRes');
  expect(platform.mediaSession.setMetadata).toHaveBeenLastCalledWith(
    expect.objectContaining({ title: 'Harbour Lights 4', durationMs: 44_000 }),
  );
  expect(app.lyricsStore.getState()).toMatchObject({
    timeline: { lines: [{ text: 'Line of album-4' }] },
  });
});

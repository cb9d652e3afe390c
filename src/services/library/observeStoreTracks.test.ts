import { buildAlbum, downloadProduct, launchMemberApp, launchWithDownload } from '@test/downloads';
import { buildArtist, buildAudioItem, buildProduct } from '@test/factories';
import { flushPromises } from '@test/flushPromises';

function getTrack({ libraryStore }, trackId = 'product-1-1') {
  return libraryStore.getState().tracksById.get(trackId);
}

test('knows a purchase that is not downloaded, without listing it as a song', async () => {
  const app = await launchMemberApp();

  expect(getTrack(app).availability).toBe('notDownloaded');
  expect(app.libraryStore.getState().songs).toEqual([]);
});

test('lists downloads and device tracks together', async () => {
  const { libraryStore } = await launchWithDownload('complete', { audioItems: [buildAudioItem()] });

  expect(libraryStore.getState().songs).toMatchObject([
    { source: 'device', availability: 'playable' },
    { source: 'store', availability: 'playable' },
  ]);
});

test('a download has the format of its file, not the best on offer', async () => {
  const app = await launchMemberApp();
  app.settingsStore.getState().updateSettings({ preferHiRes: false });

  await downloadProduct(app);

  expect(getTrack(app).format.quality).toBe('k320');
});

test('a download uses its saved cover', async () => {
  const app = await launchWithDownload();

  expect(getTrack(app).artworkUri).toMatch(/^file:/);
});

test('a downloaded video clip is playable, but not a song', async () => {
  const app = await launchWithDownload('complete', {
    products: [buildProduct({ type: 'videoClip' })],
  });

  expect(getTrack(app).availability).toBe('playable');
  expect(app.libraryStore.getState().songs).toEqual([]);
});

test("a track has its artist's phonetic name", async () => {
  const app = await launchWithDownload('complete', {
    artists: [buildArtist({ phoneticName: 'しろさわ' })],
  });

  expect(getTrack(await app.relaunch()).phoneticArtistName).toBe('しろさわ');
});

test('a download stays listed, locked, after a sign-out and a relaunch', async () => {
  const app = await launchWithDownload();
  await app.sessionService.signOut();

  const { libraryStore } = await app.relaunch();

  expect(libraryStore.getState().songs).toMatchObject([{ availability: 'locked' }]);
});

test('signing in again unlocks a download', async () => {
  const app = await launchWithDownload();
  await app.sessionService.signOut();

  await app.signInService.signIn();
  await flushPromises();

  expect(getTrack(app).availability).toBe('playable');
});

test('a finished download replaces no other track', async () => {
  const app = await launchWithDownload('complete', {
    products: [buildProduct(), buildAlbum('album', 3)],
    audioItems: [buildAudioItem()],
  });
  const previousTracks = Object.values(app.libraryStore.getState().sources).flat();

  await app.downloadService.downloadTracks(['album-2']);
  await flushPromises();

  const replacedTracks = previousTracks.filter((track) => track !== getTrack(app, track.id));
  expect(replacedTracks).toMatchObject([{ id: 'album-2' }]);
});

test('a new purchase leaves the list of songs untouched', async () => {
  const app = await launchWithDownload('complete', {
    products: [buildProduct(), buildAlbum('album', 3)],
  });
  const newPurchase = app.server.data.products.pop();
  await app.purchasesService.refresh();
  const { songs } = app.libraryStore.getState();
  app.server.data.products.push(newPurchase);

  await app.purchasesService.refresh();

  expect(getTrack(app, 'album-1')).toBeDefined();
  expect(app.libraryStore.getState().songs).toBe(songs);
});

import { returnToApp } from '@test/appActions';
import { launchWithDownload, relaunchWithPendingScan } from '@test/downloads';
import { buildAudioItem, buildCatalogTracks, buildProduct } from '@test/factories';
import { flushPromises } from '@test/flushPromises';
import { launchTestApp } from '@test/launchTestApp';
import {
  buildExternalFile,
  launchWithLyrics,
  listLineTexts,
  TWO_DEVICE_TRACKS,
} from '@test/lyrics';
import { playTracks } from '@test/playback';

const TRACK_ID = 'product-1-1';

function buildPublishedLyrics(startMs = 1_000) {
  const [track] = buildCatalogTracks(buildProduct());
  return {
    tracks: [{ ...track, hasLyrics: true, lyricsRevision: 1 }],
    lyrics: [{ trackId: TRACK_ID, startMs, text: 'Five floors up' }],
  };
}

async function launchWithoutSavedLyrics() {
  const app = await launchWithDownload('complete', buildPublishedLyrics());
  const { documents } = app.phone.disk;
  documents.delete([...documents.keys()].find((path) => path.includes('lyrics')));
  return app;
}

describe('store track', () => {
  test('shows the copy saved with the download while offline', async () => {
    const app = await launchWithDownload('complete', buildPublishedLyrics());
    app.platform.networkMonitor.setConnectionType('offline');

    await playTracks(app, [TRACK_ID]);

    expect(listLineTexts(app)).toEqual(['Five floors up']);
  });

  test('asks the server when no copy is saved', async () => {
    const app = await launchWithoutSavedLyrics();

    await playTracks(app, [TRACK_ID]);

    expect(listLineTexts(app)).toEqual(['Five floors up']);
  });

  test('reports a failed request as a failure, not as a track without lyrics', async () => {
    const app = await launchWithoutSavedLyrics();
    app.platform.networkMonitor.setConnectionType('offline');

    await playTracks(app, [TRACK_ID]);

    expect(app.lyricsStore.getState()).toMatchObject({
      status: 'failed',
      failureText: 'Check your connection, then try again',
    });
  });

  test('repeats a failed request when the connection returns', async () => {
    const app = await launchWithoutSavedLyrics();
    app.platform.networkMonitor.setConnectionType('offline');
    await playTracks(app, [TRACK_ID]);

    app.platform.networkMonitor.setConnectionType('unmetered');
    await flushPromises();

    expect(listLineTexts(app)).toEqual(['Five floors up']);
  });

  test('knows offline that a download has no lyrics', async () => {
    const app = await launchWithDownload();
    app.platform.networkMonitor.setConnectionType('offline');

    await playTracks(app, [TRACK_ID]);

    expect(app.lyricsStore.getState()).toMatchObject({ status: 'loaded', timeline: { lines: [] } });
  });

  test('shows lyrics that are published while the track plays', async () => {
    const app = await launchWithDownload();
    await playTracks(app, [TRACK_ID]);

    Object.assign(app.server.data, buildPublishedLyrics());
    await returnToApp(app);

    expect(listLineTexts(app)).toEqual(['Five floors up']);
  });

  test('treats lines that all start at zero as unsynced', async () => {
    const app = await launchWithDownload('complete', buildPublishedLyrics(0));

    await playTracks(app, [TRACK_ID]);

    expect(app.lyricsStore.getState().timeline.isSynced).toBe(false);
  });

  test('reports no failure offline while the downloads are still being scanned', async () => {
    const app = await launchWithDownload('complete', buildPublishedLyrics());
    await playTracks(app, [TRACK_ID]);
    app.phone.connectionType = 'offline';

    const { lyricsStore } = await relaunchWithPendingScan(app);

    expect(lyricsStore.getState().status).toBe('loading');
  });

  test('loads the lyrics of a queue that is restored at launch', async () => {
    const app = await launchWithDownload('complete', buildPublishedLyrics());
    await playTracks(app, [TRACK_ID]);

    expect(listLineTexts(await app.relaunch())).toEqual(['Five floors up']);
  });
});

describe('device track', () => {
  test("reads the lyrics in the phone's music library", async () => {
    expect(listLineTexts(await launchWithLyrics('Embedded'))).toEqual(['Embedded']);
  });

  test('reads a sibling .lrc file', async () => {
    const app = await launchTestApp(TWO_DEVICE_TRACKS);
    const siblingFile = buildExternalFile('[00:01.00]Sibling');
    app.platform.deviceLibrary.findSiblingLyricsFile.mockResolvedValue(siblingFile);

    await playTracks(app, ['device:1']);

    expect(listLineTexts(app)).toEqual(['Sibling']);
  });

  test('says why a sibling file is refused', async () => {
    const app = await launchTestApp(TWO_DEVICE_TRACKS);
    const siblingFile = { ...buildExternalFile('a'), sizeBytes: 2_000_000 };
    app.platform.deviceLibrary.findSiblingLyricsFile.mockResolvedValue(siblingFile);

    await playTracks(app, ['device:1']);

    expect(app.lyricsStore.getState().failureText).toMatch(/too large/);
  });
});

describe('track change', () => {
  test('removes the previous lyrics before the next ones have loaded', async () => {
    const app = await launchWithLyrics();

    app.playbackController.skipToNext();

    expect(listLineTexts(app)).toEqual([]);
  });

  test('ignores the results for earlier tracks when loads finish in reverse order', async () => {
    const audioItems = ['1', '2', '3'].map((id) => buildAudioItem({ id }));
    const app = await launchTestApp({ audioItems });
    app.platform.deviceLibrary.readEmbeddedLyrics.mockImplementation(
      ({ id }) => new Promise((resolve) => setTimeout(resolve, 300 / id, `Lyrics ${id}`)),
    );

    await playTracks(app, ['device:1']);
    await playTracks(app, ['device:2']);
    await playTracks(app, ['device:3']);
    await jest.advanceTimersByTimeAsync(300);

    expect(listLineTexts(app)).toEqual(['Lyrics 3']);
  });
});

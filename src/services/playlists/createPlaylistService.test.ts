import { launchWithDownload } from '@test/downloads';
import { flushPromises } from '@test/flushPromises';
import { launchTestApp } from '@test/launchTestApp';
import { createPlaylist, getPlayCount, getPlaylists } from '@test/playlists';

function buildTrackIds(count) {
  return Array.from({ length: count }, (_, index) => `device:${8_000_000_000_000_000 + index}`);
}

function recordPlay({ playHistoryStore }, trackId) {
  playHistoryStore.getState().recordPlay(trackId, Date.now());
}

/** Returns the `[key, text]` rows that `action` writes. */
async function captureWrites({ phone }, action) {
  await flushPromises();
  const multiSet = jest.spyOn(phone.keyValueStorage, 'multiSet');
  action();
  await flushPromises();
  return multiSet.mock.calls.flatMap(([rows]) => rows);
}

/** Relaunches with a storage that returns playlists and play counts only after `finishReads`. */
async function relaunchWithPendingReads(app) {
  const storage = app.phone.keyValueStorage;
  let finishReads;
  const pendingReads = new Promise((resolve) => (finishReads = resolve));
  async function multiGet(keys) {
    if (/^(playlists|playHistory)\//.test(keys[0])) await pendingReads;
    return storage.multiGet(keys);
  }
  return { ...(await app.relaunch({ keyValueStorage: { ...storage, multiGet } })), finishReads };
}

describe('playlists', () => {
  test('restores a playlist after a relaunch', async () => {
    const app = await launchTestApp();
    createPlaylist(app, ['A', 'B', 'A'], ' Drive 🚗 ');

    expect(getPlaylists(await app.relaunch())).toEqual({ 'Drive 🚗': ['A', 'B', 'A'] });
  });

  test('saves a playlist that was created while the others were loading', async () => {
    const firstLaunch = await launchTestApp();
    createPlaylist(firstLaunch, ['A'], 'Drive');
    const secondLaunch = await relaunchWithPendingReads(firstLaunch);

    createPlaylist(secondLaunch, ['B'], 'Sunday');
    secondLaunch.finishReads();

    expect(getPlaylists(await secondLaunch.relaunch())).toEqual({ Drive: ['A'], Sunday: ['B'] });
  });

  test('does not restore a deleted playlist', async () => {
    const app = await launchTestApp();
    const { id } = createPlaylist(app, ['A']);
    await flushPromises();

    app.playlistStore.getState().deletePlaylist(id);

    expect(getPlaylists(await app.relaunch())).toEqual({});
  });

  test('an Undo does not recreate a deleted playlist', async () => {
    const app = await launchTestApp();
    const { id } = createPlaylist(app, []);
    app.playlistService.addTracks(id, ['A']);
    app.playlistStore.getState().deletePlaylist(id);

    app.snackbarStore.getState().message.action.onPress();

    expect(getPlaylists(app)).toEqual({});
  });

  test('refuses a rename to a blank name', async () => {
    const app = await launchTestApp();
    const { id } = createPlaylist(app, []);

    expect(() => app.playlistStore.getState().renamePlaylist(id, ' ')).toThrow(RangeError);
  });

  test('sorts the playlist that was changed last first', async () => {
    const app = await launchTestApp();
    createPlaylist(app, [], 'Drive');
    const { id } = createPlaylist(app, [], 'Sunday');
    jest.advanceTimersByTime(1);

    app.playlistService.addTracks(id, ['A']);

    expect(Object.keys(getPlaylists(app))).toEqual(['Sunday', 'Drive']);
  });

  test('an edit of a 5,000-entry playlist writes only its one record', async () => {
    const app = await launchTestApp();
    createPlaylist(app, ['A'], 'Sunday');
    const { id } = createPlaylist(app, buildTrackIds(5_000));

    const rows = await captureWrites(app, () => app.playlistService.addTracks(id, ['B']));

    expect(rows.map(([key]) => key)).toEqual([`playlists/${id}`]);
  });

  test('restores a playlist that exceeds the 1 MB limit of a stored value', async () => {
    const app = await launchTestApp();
    const trackIds = buildTrackIds(25_000);
    createPlaylist(app, trackIds);

    expect(getPlaylists(await app.relaunch()).Drive).toEqual(trackIds);
  });

  describe.each([
    ['truncated', '{"version":1,"value":{"id":"damaged","na'],
    ['of the wrong shape', '{"version":1,"value":{"id":"damaged","entries":null}}'],
    ['of an unknown version', '{"version":99,"value":{}}'],
  ])('a stored playlist that is %s', (_description, storedText) => {
    test('loses no other playlist', async () => {
      const app = await launchTestApp();
      createPlaylist(app, ['A']);
      app.phone.keyValueStorage.values.set('playlists/damaged', storedText);

      expect(getPlaylists(await app.relaunch())).toEqual({ Drive: ['A'] });
    });

    test('stays in storage through later saves', async () => {
      const app = await launchTestApp();
      const { values } = app.phone.keyValueStorage;
      values.set('playlists/damaged', storedText);

      createPlaylist(await app.relaunch(), ['A']);
      await flushPromises();

      expect(values.get('playlists/damaged')).toBe(storedText);
    });
  });
});

describe('play history', () => {
  test('one play rewrites under 3% of a history of 20,000 tracks', async () => {
    const app = await launchTestApp();
    const trackIds = buildTrackIds(20_000);
    trackIds.forEach((trackId) => recordPlay(app, trackId));

    const rows = await captureWrites(app, () => recordPlay(app, trackIds[0]));

    expect(rows).toHaveLength(1);
    expect(JSON.parse(rows[0][1]).value.length).toBeLessThan(600);
  });

  test('saves a play that was recorded while the history was loading', async () => {
    const firstLaunch = await launchTestApp();
    recordPlay(firstLaunch, 'A');
    const secondLaunch = await relaunchWithPendingReads(firstLaunch);

    recordPlay(secondLaunch, 'A');
    secondLaunch.finishReads();

    expect(getPlayCount(await secondLaunch.relaunch(), 'A')).toBe(2);
  });

  test('a corrupt bucket loses no count of another bucket', async () => {
    const app = await launchTestApp();
    recordPlay(app, 'A');
    const [[bucketKey]] = await captureWrites(app, () => recordPlay(app, 'B'));
    app.phone.keyValueStorage.values.set(bucketKey, 'not JSON');

    const relaunchedApp = await app.relaunch();

    expect([getPlayCount(relaunchedApp, 'A'), getPlayCount(relaunchedApp, 'B')]).toEqual([1, 0]);
  });
});

test('the launch waits for neither the playlists nor the history', async () => {
  const app = await launchTestApp();
  createPlaylist(app, ['A']);
  recordPlay(app, 'A');

  const { playHistoryStore, playlistStore } = await relaunchWithPendingReads(app);

  expect(playlistStore.getState().isLoaded).toBe(false);
  expect(playHistoryStore.getState().isLoaded).toBe(false);
});

describe('after a failed read', () => {
  async function relaunchWithFailedRead(app) {
    const storage = app.phone.keyValueStorage;
    const readPlaylists = jest.fn(storage.multiGet).mockRejectedValueOnce(new Error('I/O error'));
    const multiGet = (keys) =>
      keys[0].startsWith('playlists/') ? readPlaylists(keys) : storage.multiGet(keys);
    return app.relaunch({ keyValueStorage: { ...storage, multiGet } });
  }

  test('reports the failure', async () => {
    const firstLaunch = await launchTestApp();
    createPlaylist(firstLaunch, ['A']);

    const { playlistStore } = await relaunchWithFailedRead(firstLaunch);

    expect(playlistStore.getState()).toMatchObject({ isLoaded: false, hasLoadFailed: true });
  });

  test('a retry loads the playlists', async () => {
    const firstLaunch = await launchTestApp();
    createPlaylist(firstLaunch, ['A']);
    const app = await relaunchWithFailedRead(firstLaunch);

    await app.playlistService.loadSavedState();

    expect(getPlaylists(app)).toEqual({ Drive: ['A'] });
  });
});

test('signing out keeps playlists and play counts', async () => {
  const app = await launchWithDownload();
  createPlaylist(app, ['product-1-1']);
  recordPlay(app, 'product-1-1');

  await app.sessionService.signOut();

  const relaunchedApp = await app.relaunch();
  expect(getPlaylists(relaunchedApp)).toEqual({ Drive: ['product-1-1'] });
  expect(getPlayCount(relaunchedApp, 'product-1-1')).toBe(1);
});

import { screen } from '@testing-library/react-native';

import {
  buildAlbum,
  downloadProduct,
  listDownloadedTrackIds,
  listTransferStates,
} from '@test/downloads';
import { buildCarryOverProduct, buildProduct } from '@test/factories';
import { getCurrentTrackId } from '@test/playback';
import { createPlaylist, getPlaylists } from '@test/playlists';
import { actAndFlush, pressButton, pressElement, renderApp } from '@test/renderApp';
import { enterPlaylistName, renderPlaylist, toggleTrack } from '@test/renderPlaylist';

const REPEATING_TRACK_IDS = ['device:1', 'device:2', 'device:1'];
const MEMBER_OPTIONS = { isSignedIn: true, products: [buildAlbum('album', 3)] };

function pressLastButton(name) {
  return pressElement(screen.getAllByRole('button', { name }).at(-1));
}

test('a press on a repeated track plays from that entry', async () => {
  const { queueStore } = await renderPlaylist(REPEATING_TRACK_IDS);

  await pressLastButton(/^Song 1/);

  expect(queueStore.getState().queue.currentIndex).toBe(2);
});

test('removing the second entry of a repeated track leaves the first', async () => {
  const app = await renderPlaylist(REPEATING_TRACK_IDS);

  await pressLastButton('More options for Song 1');
  await pressButton('Remove from playlist');

  expect(getPlaylists(app).Drive).toEqual(['device:1', 'device:2']);
});

test('Undo returns a removed track to its index', async () => {
  const app = await renderPlaylist(REPEATING_TRACK_IDS);
  await pressButton('More options for Song 2');
  await pressButton('Remove from playlist');

  await pressButton('Undo');

  expect(getPlaylists(app).Drive).toEqual(REPEATING_TRACK_IDS);
});

test('an empty playlist offers to add tracks', async () => {
  await renderPlaylist([]);

  await pressButton('Add tracks');
  await toggleTrack('Song 2');
  await pressButton('Add 1 track');

  expect(screen.getByRole('button', { name: /^Song 2/ })).toBeOnTheScreen();
});

test('the picker keeps its selection when the duplicate confirmation is cancelled', async () => {
  await renderPlaylist(['device:1']);
  await pressButton('Add tracks');
  await toggleTrack('Song 1');
  await pressButton('Add 1 track');

  await pressButton('Cancel');

  expect(screen.getByRole('checkbox', { name: /^Song 1.*Already added/ })).toBeChecked();
});

test('the menu deletes the playlist after a confirmation', async () => {
  const app = await renderPlaylist(['device:1']);
  await pressButton('Playlist options');
  await pressButton('Delete playlist');

  await pressButton('Delete');

  expect(getPlaylists(app)).toEqual({});
});

test('reports a playlist that does not exist', async () => {
  await renderApp({ route: 'Playlist', params: { playlistId: 'deleted' } });

  expect(screen.getByRole('heading', { name: 'Playlist not found' })).toBeOnTheScreen();
});

describe('Add to playlist', () => {
  /** Offers songs 1 and 2, the tracks of "Drive", to the playlist "Sunday". */
  async function openAddToPlaylist(sundayTrackIds) {
    const app = await renderPlaylist(['device:1', 'device:2'], {
      arrange: (launchedApp) => createPlaylist(launchedApp, sundayTrackIds, 'Sunday'),
    });
    await pressButton('Playlist options');
    await pressButton('Add to playlist');
    return app;
  }

  test('appends the tracks', async () => {
    const app = await openAddToPlaylist(['device:3']);

    await pressButton(/^Playlist: Sunday/);

    expect(getPlaylists(app).Sunday).toEqual(['device:3', 'device:1', 'device:2']);
  });

  test.each([
    ['Add anyway', ['device:1', 'device:1', 'device:2']],
    ['Skip duplicates', ['device:1', 'device:2']],
    ['Cancel', ['device:1']],
  ])('applies "%s" to a duplicate', async (buttonName, expectedTrackIds) => {
    const app = await openAddToPlaylist(['device:1']);
    await pressButton(/^Playlist: Sunday/);

    await pressButton(buttonName);

    expect(getPlaylists(app).Sunday).toEqual(expectedTrackIds);
  });

  test('Undo removes only the added entries', async () => {
    const app = await openAddToPlaylist(['device:1']);
    await pressButton(/^Playlist: Sunday/);
    await pressButton('Add anyway');

    await pressButton('Undo');

    expect(getPlaylists(app).Sunday).toEqual(['device:1']);
  });

  test('creates a playlist that holds the tracks', async () => {
    const app = await openAddToPlaylist([]);

    await pressButton('New playlist');
    await enterPlaylistName('Copy');
    await pressButton('Create');

    expect(getPlaylists(app).Copy).toEqual(['device:1', 'device:2']);
  });
});

describe('an unavailable entry', () => {
  test('is skipped in playback', async () => {
    const app = await renderPlaylist(
      ['device:1', 'device:deleted', 'album-1', 'device:3'],
      MEMBER_OPTIONS,
    );
    await pressButton('Play all');

    await actAndFlush(() => app.platform.audioPlayer.playToEnd());

    expect(getCurrentTrackId(app)).toBe('device:3');
  });

  test('can be removed', async () => {
    const app = await renderPlaylist(['device:deleted', 'device:1']);

    await pressButton('More options for Unavailable track');
    await pressButton('Remove from playlist');

    expect(getPlaylists(app).Drive).toEqual(['device:1']);
  });

  test('does not enable Play all', async () => {
    await renderPlaylist(['device:deleted']);

    expect(screen.getByRole('button', { name: 'Play all' })).toBeDisabled();
  });

  test('returns when music access is allowed again', async () => {
    await renderPlaylist(['device:1'], { musicPermission: 'denied' });
    expect(screen.getByText('Unavailable track')).toBeOnTheScreen();

    await pressButton('Allow');

    expect(screen.getByRole('button', { name: /^Song 1/ })).toBeOnTheScreen();
  });

  test('returns when the member signs in again', async () => {
    const app = await renderPlaylist(['album-1'], MEMBER_OPTIONS);
    await actAndFlush(() => downloadProduct(app, 'album'));
    await actAndFlush(() => app.sessionService.signOut());
    expect(screen.getByText('Sign in to play your purchases')).toBeOnTheScreen();

    await actAndFlush(() => app.signInService.signIn());

    expect(screen.getByRole('button', { name: /^Harbour Lights 1.*Store$/ })).toBeOnTheScreen();
  });

  test('returns when its deleted download is fetched again', async () => {
    const app = await renderPlaylist(['album-1'], MEMBER_OPTIONS);
    await actAndFlush(() => downloadProduct(app, 'album'));
    await actAndFlush(() => app.downloadService.deleteDownloads(['album']));
    expect(screen.getByText('Not downloaded')).toBeOnTheScreen();

    await pressButton('Download missing tracks');

    expect(screen.getByRole('button', { name: /^Harbour Lights 1.*Store$/ })).toBeOnTheScreen();
  });
});

describe('Download missing tracks', () => {
  test("fetches only the playlist's tracks of an album", async () => {
    const app = await renderPlaylist(['album-3', 'device:1', 'album-1', 'album-3'], MEMBER_OPTIONS);

    await pressButton('Download missing tracks');

    expect(listDownloadedTrackIds(app).sort()).toEqual(['album-1', 'album-3']);
  });

  test('does not request a purchase that this phone may not download', async () => {
    const products = [buildAlbum('album', 1), buildProduct({ multiDeviceEligible: false })];
    const app = await renderPlaylist(['album-1', 'product-1-1'], { isSignedIn: true, products });

    await pressButton('Download missing tracks');

    expect(listTransferStates(app)).toEqual([]);
  });

  test('says what the queued downloads wait for', async () => {
    await renderPlaylist(['album-1'], { ...MEMBER_OPTIONS, connectionType: 'metered' });

    await pressButton('Download missing tracks');

    expect(screen.getByText('Waiting for Wi-Fi')).toBeOnTheScreen();
  });

  test('leads to Carry-over for a feature-phone purchase', async () => {
    await renderPlaylist(['product-1-1'], {
      isSignedIn: true,
      products: [buildCarryOverProduct()],
    });

    await pressButton('Register');

    expect(screen.getByRole('button', { name: 'Register this phone' })).toBeOnTheScreen();
  });
});

import { fireEvent, screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';

import { buildAudioItem } from '@test/factories';
import { TEST_START_TIME } from '@test/launchTestApp';
import { DEVICE_SONGS, listQueuedTrackIds, playTracks } from '@test/playback';
import { getPlaylists } from '@test/playlists';
import { actAndFlush, pressButton, renderApp } from '@test/renderApp';
import { enterPlaylistName, toggleTrack } from '@test/renderPlaylist';

const NEW_SONG = buildAudioItem({
  id: 'new',
  title: 'New Song',
  addedAt: TEST_START_TIME.getTime(),
});

function renderPlaylists(options = {}) {
  return renderApp({ route: 'Playlists', audioItems: [...DEVICE_SONGS, NEW_SONG], ...options });
}

async function createDrivePlaylist() {
  await pressButton('New playlist');
  await enterPlaylistName('Drive');
  await pressButton('Create');
}

function enterQuery(query) {
  return actAndFlush(() => fireEvent.changeText(screen.getByRole('searchbox'), query));
}

test('offers to retry when the playlists could not be read', async () => {
  await renderPlaylists({
    arrange: (app) => app.playlistStore.setState({ isLoaded: false, hasLoadFailed: true }),
  });

  await pressButton('Try again');

  expect(screen.getByRole('heading', { name: 'Your playlists' })).toBeOnTheScreen();
});

describe('creating a playlist', () => {
  test('is disabled until the saved playlists are loaded', async () => {
    await renderPlaylists({ arrange: (app) => app.playlistStore.setState({ isLoaded: false }) });
    await pressButton('Create playlist');

    await enterPlaylistName('Drive');

    expect(screen.getByRole('button', { name: 'Create' })).toBeDisabled();
  });

  test('adds the picked tracks in the order of their selection', async () => {
    const app = await renderPlaylists();
    await createDrivePlaylist();

    await toggleTrack('Song 3');
    await toggleTrack('Song 1');
    await pressButton('Add 2 tracks');

    expect(getPlaylists(app)).toEqual({ Drive: ['device:3', 'device:1'] });
    expect(screen.getByRole('heading', { name: 'Drive' })).toBeOnTheScreen();
  });

  test('disables Create for a blank name', async () => {
    await renderPlaylists();
    await pressButton('New playlist');

    await enterPlaylistName('   ');

    expect(screen.getByRole('button', { name: 'Create' })).toBeDisabled();
  });

  test('explains that a name of 51 characters is too long', async () => {
    await renderPlaylists();
    await pressButton('New playlist');

    await enterPlaylistName('a'.repeat(51));

    expect(screen.getByRole('alert')).toHaveTextContent('Use 50 characters or fewer');
    expect(screen.getByRole('button', { name: 'Create' })).toBeDisabled();
  });

  test('counts an emoji as one character', async () => {
    await renderPlaylists();
    await pressButton('New playlist');

    await enterPlaylistName('Trip 🇯🇵');

    expect(screen.getByText('6/50')).toBeOnTheScreen();
  });
});

describe('the track picker', () => {
  test('lists only the tracks that match the query', async () => {
    await renderPlaylists();
    await createDrivePlaylist();

    await enterQuery('song 2');

    expect(screen.getByRole('checkbox')).toHaveAccessibleName(/^Song 2/);
  });

  test('keeps a selection that the query hides', async () => {
    const app = await renderPlaylists();
    await createDrivePlaylist();
    await toggleTrack('Song 1');

    await enterQuery('polka');
    await pressButton('Add 1 track');

    expect(getPlaylists(app)).toEqual({ Drive: ['device:1'] });
  });

  test('deselects a track on the second press', async () => {
    await renderPlaylists();
    await createDrivePlaylist();

    await toggleTrack('Song 1');
    await toggleTrack('Song 1');

    expect(screen.getByRole('button', { name: 'Select tracks' })).toBeDisabled();
  });

  test('lists the device tracks once music access is allowed', async () => {
    await renderPlaylists({ musicPermission: 'undetermined' });
    await createDrivePlaylist();

    await pressButton('Allow music access');

    expect(screen.getAllByRole('checkbox')).toHaveLength(4);
  });
});

describe('auto playlists', () => {
  test.each(['Most Played', 'Recently Played'])(
    '%s gains a track that was listened to',
    async (name) => {
      const app = await renderPlaylists();

      await actAndFlush(() => playTracks(app, ['device:2']));
      await actAndFlush(() => app.platform.audioPlayer.advancePlayback(31_000));

      expect(screen.getByRole('button', { name: `${name}, 1 song` })).toBeOnTheScreen();
    },
  );

  test('Recently Added drops a track that aged while the app was in the background', async () => {
    const { platform } = await renderPlaylists();
    await actAndFlush(() => platform.foregroundMonitor.setForeground(false));

    jest.setSystemTime(addDays(TEST_START_TIME, 31));
    await actAndFlush(() => platform.foregroundMonitor.setForeground(true));

    expect(screen.getByRole('button', { name: 'Recently Added, 0 songs' })).toBeOnTheScreen();
  });

  test('can be played', async () => {
    const app = await renderPlaylists();
    await pressButton('Recently Added, 1 song');

    await pressButton('Play all');

    expect(listQueuedTrackIds(app)).toEqual(['device:new']);
  });

  test('have no button to edit or to add tracks', async () => {
    await renderPlaylists();

    await pressButton('Recently Added, 1 song');

    expect(screen.queryByRole('button', { name: /^(Edit|Add tracks)$/ })).toBeNull();
  });

  test('offer no removal in the menu of a track', async () => {
    await renderPlaylists();
    await pressButton('Recently Added, 1 song');

    await pressButton('More options for New Song');

    expect(screen.getByRole('button', { name: 'Add to playlist' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Remove from playlist' })).toBeNull();
  });

  test('say that they have no tracks yet', async () => {
    await renderPlaylists();

    await pressButton('Most Played, 0 songs');

    expect(screen.getByRole('heading', { name: 'No tracks yet' })).toBeOnTheScreen();
  });
});

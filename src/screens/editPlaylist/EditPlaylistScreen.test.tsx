import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Dimensions } from 'react-native';

import { DEVICE_TRACK_IDS } from '@test/playback';
import { createPlaylist, getPlaylists } from '@test/playlists';
import { actAndFlush, pressButton, pressElement } from '@test/renderApp';
import { enterPlaylistName, renderPlaylist, toggleTrack } from '@test/renderPlaylist';

async function renderEditor(trackIds = DEVICE_TRACK_IDS) {
  const app = await renderPlaylist(trackIds);
  await pressButton('Edit');
  return app;
}

function getHandle(title) {
  return screen.getByRole('button', { name: `Reorder ${title}` });
}

function getDiscardConfirmation() {
  return screen.getByRole('heading', { name: 'Discard changes?' });
}

afterEach(() => jest.restoreAllMocks());

test('Done saves a new name and returns to the playlist', async () => {
  await renderEditor();

  await enterPlaylistName(' Night drive ');
  await pressButton('Done');

  expect(screen.getByRole('heading', { name: 'Night drive' })).toBeOnTheScreen();
});

test('a blank name shows an error and disables Done', async () => {
  await renderEditor();

  await enterPlaylistName(' ');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a name');
  expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
});

test('Done saves a removal', async () => {
  const app = await renderEditor();

  await pressButton('Remove Song 2');
  await pressButton('Done');

  expect(getPlaylists(app).Drive).toEqual(['device:1', 'device:3']);
});

test('Undo returns the track that was removed last to its index', async () => {
  const app = await renderEditor();
  await pressButton('Remove Song 1');
  await pressButton('Remove Song 2');

  await pressButton('Undo');
  await pressButton('Done');

  expect(getPlaylists(app).Drive).toEqual(['device:2', 'device:3']);
});

test("the draft's Undo is dismissed with the screen", async () => {
  await renderEditor();
  await pressButton('Remove Song 2');

  await pressButton('Done');

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('the picker asks before it repeats a track of the draft', async () => {
  const app = await renderEditor(['device:1']);
  await pressButton(/^Add tracks/);
  await toggleTrack('Song 1');
  await pressButton('Add 1 track');

  await pressButton('Add anyway');
  await pressButton('Done');

  expect(getPlaylists(app).Drive).toEqual(['device:1', 'device:1']);
});

test('Done keeps a track that was added elsewhere during the edit', async () => {
  const app = await renderEditor(['device:1', 'device:2']);
  const [playlistId] = app.playlistStore.getState().playlists.keys();
  await pressButton('Remove Song 1');

  await actAndFlush(() => app.playlistService.addTracks(playlistId, ['device:3']));
  await pressButton('Done');

  expect(getPlaylists(app).Drive).toEqual(['device:2', 'device:3']);
});

test('mounts only a few rows of a 5,000-entry playlist', async () => {
  await renderEditor(Array(5_000).fill('device:1'));

  expect(screen.getAllByLabelText('Reorder Song 1').length).toBeLessThan(100);
});

describe('with a screen reader', () => {
  test.each([
    ['moveUp', ['device:2', 'device:1', 'device:3']],
    ['moveDown', ['device:1', 'device:3', 'device:2']],
  ])('the action %s moves a row', async (actionName, expectedTrackIds) => {
    const app = await renderEditor();

    await actAndFlush(() =>
      fireEvent(getHandle('Song 2'), 'accessibilityAction', { nativeEvent: { actionName } }),
    );
    await pressButton('Done');

    expect(getPlaylists(app).Drive).toEqual(expectedTrackIds);
  });

  test.each([
    ['Song 1', 'Move down'],
    ['Song 3', 'Move up'],
  ])('%s, at an end of the list, offers only "%s"', async (title, label) => {
    await renderEditor();

    expect(getHandle(title).props.accessibilityActions).toMatchObject([{ label }]);
  });
});

describe('leaving', () => {
  test('does not ask when every change was undone', async () => {
    await renderEditor();
    await pressButton('Remove Song 2');
    await pressButton('Undo');

    await pressButton('Cancel');

    expect(screen.getByRole('button', { name: 'Play all' })).toBeOnTheScreen();
  });

  test('by Cancel and Discard keeps the saved playlist', async () => {
    const app = await renderEditor();
    await pressButton('Remove Song 2');

    await pressButton('Cancel');
    await pressButton('Discard');

    expect(getPlaylists(app)).toEqual({ Drive: DEVICE_TRACK_IDS });
    expect(screen.getByRole('button', { name: 'Play all' })).toBeOnTheScreen();
  });

  test('is cancelled by Keep editing, which keeps the draft', async () => {
    await renderEditor();
    await enterPlaylistName('Night drive');

    await pressButton('Cancel');
    await pressButton('Keep editing');

    expect(screen.getByDisplayValue('Night drive')).toBeOnTheScreen();
  });

  test("by Android's Back asks first", async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderEditor();
    const [, handleNavigatorBack] = addEventListener.mock.calls[0];
    await enterPlaylistName('Night drive');

    await actAndFlush(handleNavigatorBack);

    expect(getDiscardConfirmation()).toBeOnTheScreen();
  });

  test('by the swipe asks first', async () => {
    await renderEditor();
    await enterPlaylistName('Night drive');
    const [nativeScreen] = screen.UNSAFE_getAllByProps({ preventNativeDismiss: true });

    await actAndFlush(() =>
      nativeScreen.props.onNativeDismissCancelled({ nativeEvent: { dismissCount: 1 } }),
    );

    expect(getDiscardConfirmation()).toBeOnTheScreen();
  });
});

describe('Delete playlist', () => {
  test('deletes nothing before the confirmation', async () => {
    const app = await renderEditor();

    await pressButton('Delete playlist');

    expect(screen.getByRole('heading', { name: 'Delete “Drive”?' })).toBeOnTheScreen();
    expect(getPlaylists(app)).toEqual({ Drive: DEVICE_TRACK_IDS });
  });

  test('returns to the Playlists screen without asking about the draft', async () => {
    const app = await renderEditor();
    await enterPlaylistName('Night drive');
    await pressButton('Delete playlist');

    await pressButton('Delete');

    expect(getPlaylists(app)).toEqual({});
    expect(screen.getByRole('heading', { name: 'Your playlists' })).toBeOnTheScreen();
  });
});

describe("a playlist in a tablet's sidebar", () => {
  const phoneWindow = Dimensions.get('window');

  beforeAll(() => Dimensions.set({ window: { ...phoneWindow, width: 820, height: 1180 } }));
  afterAll(() => Dimensions.set({ window: phoneWindow }));

  test('opens once the draft is discarded', async () => {
    const app = await renderEditor();
    await actAndFlush(() => createPlaylist(app, [], 'Sunday'));
    await enterPlaylistName('Night drive');

    await pressElement(screen.getByRole('link', { name: 'Sunday' }));
    await pressButton('Discard');

    expect(screen.getByRole('heading', { name: 'Sunday' })).toBeOnTheScreen();
  });
});

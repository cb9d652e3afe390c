import { fireEvent, screen } from '@testing-library/react-native';

import { getAudibleMedia, listQueuedTrackIds } from '@test/playback';
import { actAndFlush, pressButton } from '@test/renderApp';
import { renderPlayer, setWindowSize } from '@test/renderPlayer';

async function openQueue(options = {}) {
  const app = await renderPlayer(options);
  await pressButton('Queue');
  return app;
}

function getHandle(title: string) {
  return screen.getByRole('button', { name: `Reorder ${title}` });
}

function moveEntryUp(title: string) {
  return actAndFlush(() =>
    fireEvent(getHandle(title), 'accessibilityAction', { nativeEvent: { actionName: 'moveUp' } }),
  );
}

test('summarizes the tracks after the current one', async () => {
  await openQueue();

  expect(screen.getByRole('heading', { name: 'Up next · 2 songs · 7 min' })).toBeOnTheScreen();
});

test('plays a tapped entry', async () => {
  const app = await openQueue();

  await pressButton(/^Song 3/);

  expect(getAudibleMedia(app)).toBe('content://media/audio/3');
});

test('moves an entry', async () => {
  const app = await openQueue();

  await moveEntryUp('Song 3');

  expect(listQueuedTrackIds(app)).toEqual(['device:1', 'device:3', 'device:2']);
});

test('keeps its rows, and so its scroll position, when the track changes', async () => {
  const { platform } = await openQueue();
  const handle = getHandle('Song 3');

  await actAndFlush(platform.audioPlayer.playToEnd);

  expect(handle).toBeOnTheScreen();
});

test('remounts its rows to cancel a drag when the track changes', async () => {
  const { platform } = await openQueue();
  const handle = getHandle('Song 3');
  await actAndFlush(() => fireEvent(handle, 'pressIn'));

  await actAndFlush(platform.audioPlayer.playToEnd);

  expect(handle).not.toBeOnTheScreen();
});

test('removes only the chosen entry of a track that is queued twice', async () => {
  const app = await openQueue({ trackIds: ['device:1', 'device:2', 'device:1'] });

  await pressButton('Remove Song 1');

  expect(listQueuedTrackIds(app)).toEqual(['device:1', 'device:2']);
});

test('keeps playing after the upcoming entries are cleared', async () => {
  const app = await openQueue();

  await pressButton('Clear');
  await pressButton('Clear queue');

  expect(screen.getByText('Nothing up next')).toBeOnTheScreen();
  expect(getAudibleMedia(app)).toBe('content://media/audio/1');
});

test('saves the whole queue as a playlist, including the played tracks', async () => {
  const { playlistStore, playbackController } = await openQueue({
    trackIds: ['device:3', 'device:1'],
  });
  await actAndFlush(playbackController.skipToNext);

  await pressButton('Save as playlist');
  fireEvent.changeText(screen.getByDisplayValue(''), 'Drive');
  await pressButton('Create');

  expect([...playlistStore.getState().playlists.values()]).toMatchObject([
    { name: 'Drive', entries: [{ trackId: 'device:3' }, { trackId: 'device:1' }] },
  ]);
});

test('keeps a half-typed playlist name when the phone rotates', async () => {
  const { playlistStore } = await openQueue();
  await pressButton('Save as playlist');
  fireEvent.changeText(screen.getByDisplayValue(''), 'Dri');

  await actAndFlush(() => setWindowSize('phoneLandscape'));
  await pressButton('Create');

  expect([...playlistStore.getState().playlists.values()]).toMatchObject([{ name: 'Dri' }]);
});

test('mounts only the first rows of 20,000 entries', async () => {
  await openQueue({ trackIds: Array(20_000).fill('device:1') });

  expect(screen.getByText('20,000')).toBeOnTheScreen();
  expect(screen.getAllByLabelText('Remove Song 1').length).toBeLessThan(50);
});

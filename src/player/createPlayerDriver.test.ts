import { createFakeMediaPlayer } from '@test/fakes/createFakeMediaPlayer';
import { flushPromises } from '@test/flushPromises';

import { createPlayerDriver } from './createPlayerDriver';

async function createPlayingDriver() {
  const player = createFakeMediaPlayer();
  const onEvent = jest.fn();
  const driver = createPlayerDriver(player, onEvent);
  driver.loadSource('file:///first.flac');
  await flushPromises();
  driver.setPlaying(true);
  player.emit({ type: 'progress', positionMs: 250 });
  onEvent.mockClear();
  return { player, driver, onEvent };
}

test('loads a new source paused', async () => {
  const { player, driver } = await createPlayingDriver();

  driver.loadSource('file:///second.flac');
  await flushPromises();

  expect(player.state).toMatchObject({ isLoaded: true, isPaused: true });
});

test('sends no play command before the source has loaded', async () => {
  const { player, driver } = await createPlayingDriver();
  driver.loadSource('file:///second.flac');

  driver.setPlaying(true);

  expect(player.state.isPaused).toBe(true);
});

test('sends no seek to the current position', async () => {
  const { player, driver } = await createPlayingDriver();
  jest.spyOn(player, 'seekTo');

  driver.seekTo(250);

  expect(player.seekTo).not.toHaveBeenCalled();
});

test.each([
  { type: 'progress', positionMs: 500 },
  { type: 'load', durationMs: 1_000 },
  { type: 'end' },
  { type: 'pause' },
  { type: 'error', cause: 'Read error' },
])('drops the $type event of a suspended source', async (event) => {
  const { player, driver, onEvent } = await createPlayingDriver();
  driver.suspendSource();

  player.emit(event);

  expect(onEvent).not.toHaveBeenCalled();
});

test('drops a progress event that was measured before a seek', async () => {
  const { player, driver, onEvent } = await createPlayingDriver();
  driver.seekTo(60_000);

  player.emit({ type: 'progress', positionMs: 500 });
  player.emit({ type: 'progress', positionMs: 60_100 });

  expect(onEvent.mock.calls).toEqual([[{ type: 'progress', positionMs: 60_100, playedMs: 100 }]]);
});

test('follows the player again when a seek had no effect', async () => {
  const { player, driver, onEvent } = await createPlayingDriver();
  driver.seekTo(60_000);

  [500, 750, 1_000, 1_250].forEach((positionMs) => player.emit({ type: 'progress', positionMs }));

  expect(onEvent.mock.calls).toEqual([[{ type: 'progress', positionMs: 1_250, playedMs: 0 }]]);
});

test('does not report the pause of a seek as an interruption', async () => {
  const { driver, onEvent } = await createPlayingDriver();

  driver.seekTo(60_000);
  await flushPromises();

  expect(onEvent).not.toHaveBeenCalled();
});

import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { downloadProduct } from '@test/downloads';
import { buildProduct } from '@test/factories';
import { getAudibleMedia } from '@test/playback';
import { actAndFlush, pressButton, pressElement } from '@test/renderApp';
import { renderPlayer } from '@test/renderPlayer';

const getButton = (name: string) => screen.getByRole('button', { name });
const getSeekBar = () => screen.getByRole('adjustable', { name: 'Playback position' });

function renderStoreTrack() {
  return renderPlayer({
    isSignedIn: true,
    products: [buildProduct()],
    trackIds: ['product-1-1'],
    arrange: downloadProduct,
  });
}

async function fireSeekGesture(testId: string, events: object[]) {
  await actAndFlush(() =>
    fireEvent(getSeekBar(), 'layout', { nativeEvent: { layout: { width: 200 } } }),
  );
  await actAndFlush(() => fireGestureHandler(getByGestureTestId(testId), events));
}

describe('current track', () => {
  test('shows the bit depth and sample rate of a hi-res download', async () => {
    await renderStoreTrack();

    expect(screen.getByText('Hi-Res 24-bit 96 kHz')).toBeOnTheScreen();
  });

  test('shares the title, the artist and the store page', async () => {
    const { platform } = await renderStoreTrack();

    await pressButton('Share');

    expect(platform.openShareSheet).toHaveBeenCalledWith({
      text: 'Listening to Room 504 / Nagi Shirosawa',
      url: 'https://store.test/products/product-1',
    });
  });

  test('is added to a playlist even when the next track starts meanwhile', async () => {
    const { playlistStore, playbackController } = await renderPlayer({
      arrange: ({ playlistStore }) => playlistStore.getState().createPlaylist('Drive'),
    });
    await pressButton('Add to playlist');
    await actAndFlush(playbackController.skipToNext);

    await pressButton(/Drive/);

    const [playlist] = playlistStore.getState().playlists.values();
    expect(playlist.entries).toMatchObject([{ trackId: 'device:1' }]);
  });

  test('offers sign-in while it is locked', async () => {
    const { sessionService } = await renderStoreTrack();
    await actAndFlush(sessionService.signOut);
    expect(screen.getByText('Sign in to play')).toBeOnTheScreen();

    await pressButton('Sign in');

    expect(screen.getByText('Manage account')).toBeOnTheScreen();
  });

  test('plays on Retry after a failure', async () => {
    const { platform } = await renderPlayer({ trackIds: ['device:1'] });
    await actAndFlush(() => platform.audioPlayer.emit({ type: 'error', cause: 'Decoder failed' }));
    expect(screen.getByText("Can't play this track")).toBeOnTheScreen();

    await pressButton('Retry');

    expect(platform.audioPlayer.isAudible()).toBe(true);
  });
});

describe('transport', () => {
  test('pauses playback', async () => {
    const { platform } = await renderPlayer();

    await pressButton('Pause');

    expect(platform.audioPlayer.isAudible()).toBe(false);
    expect(getButton('Play')).toBeOnTheScreen();
  });

  test('marks the play button as busy while buffering', async () => {
    const { platform } = await renderPlayer();

    await actAndFlush(() => platform.audioPlayer.emit({ type: 'buffer', isBuffering: true }));

    expect(getButton('Pause')).toBeBusy();
  });

  test('skips to the next track', async () => {
    const app = await renderPlayer();

    await pressButton('Next track');

    expect(screen.getByRole('heading', { name: 'Song 2' })).toBeOnTheScreen();
    expect(getAudibleMedia(app)).toBe('content://media/audio/2');
  });

  test('triggers a haptic effect on a skip', async () => {
    const { platform } = await renderPlayer();

    await pressButton('Next track');

    expect(platform.haptics.trigger).toHaveBeenCalledWith('light');
  });

  test('disables Next on the last track until repeat is on', async () => {
    await renderPlayer({ trackIds: ['device:1'] });
    expect(getButton('Next track')).toBeDisabled();

    await pressButton('Repeat: off');

    expect(getButton('Next track')).toBeEnabled();
  });

  test('cycles repeat from off through all to one', async () => {
    await renderPlayer();

    await pressButton('Repeat: off');
    await pressButton('Repeat: all');

    expect(getButton('Repeat: one')).toBeOnTheScreen();
  });

  test('turns shuffle on', async () => {
    await renderPlayer();

    await pressButton('Shuffle: off');

    expect(getButton('Shuffle: on')).toBeOnTheScreen();
  });
});

describe('seek bar', () => {
  test('seeks to the position of a tap', async () => {
    const { platform } = await renderPlayer();

    await fireSeekGesture('seek-tap', [{ x: 50, state: State.ACTIVE }]);

    expect(platform.audioPlayer.state.positionMs).toBe(50_000);
  });

  test.each([
    { outcome: 'ends on the bar', x: 150, state: State.END, expectedMs: 150_000 },
    { outcome: 'ends before the bar', x: -30, state: State.END, expectedMs: 0 },
    { outcome: 'is cancelled', x: 150, state: State.CANCELLED, expectedMs: 1_000 },
  ])('is at $expectedMs ms after a drag that $outcome', async ({ x, state, expectedMs }) => {
    const { platform } = await renderPlayer();
    await actAndFlush(() => platform.audioPlayer.advancePlayback(1_000));

    await fireSeekGesture('seek-pan', [{ x: 20, state: State.ACTIVE }, { x: 80 }, { x, state }]);

    expect(platform.audioPlayer.state.positionMs).toBe(expectedMs);
  });

  test.each([
    { actionName: 'increment', expectedText: '0:14 of 3:20' },
    { actionName: 'decrement', expectedText: '0:00 of 3:20' },
  ])(
    'reads $expectedText after the $actionName action at 0:04',
    async ({ actionName, expectedText }) => {
      const { platform } = await renderPlayer();
      await actAndFlush(() => platform.audioPlayer.advancePlayback(4_000));

      await actAndFlush(() =>
        fireEvent(getSeekBar(), 'accessibilityAction', { nativeEvent: { actionName } }),
      );

      expect(getSeekBar()).toHaveAccessibilityValue({ text: expectedText });
    },
  );
});

describe('sleep timer', () => {
  async function selectSleepTimer(name: string) {
    await pressButton(/^Sleep timer/);
    await pressElement(screen.getByRole('radio', { name }));
  }

  test('counts down the remaining minutes', async () => {
    await renderPlayer();
    await pressButton('Player menu');
    await selectSleepTimer('15 minutes');

    jest.setSystemTime(Date.now() + 60_000);
    await actAndFlush(() => jest.advanceTimersByTime(1_000));

    expect(getButton('Sleep timer · 14 min left')).toBeOnTheScreen();
  });

  test('can end with the track', async () => {
    await renderPlayer();
    await pressButton('Player menu');

    await selectSleepTimer('End of track');

    expect(getButton('Sleep timer · End of track')).toBeOnTheScreen();
  });

  test('is turned off from its shortcut in the top bar', async () => {
    const { playbackStore } = await renderPlayer({
      arrange: ({ playbackController }) => playbackController.setSleepTimer(30),
    });

    await selectSleepTimer('Off');

    expect(playbackStore.getState().sleepTimer).toBeUndefined();
  });
});

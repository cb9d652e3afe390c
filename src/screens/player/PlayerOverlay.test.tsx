import { fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, StatusBar } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import PagerView from 'react-native-pager-view';

import { listRenderRoots } from '@test/listRenderRoots';
import { SYNCED_LRC } from '@test/lyrics';
import { actAndFlush, pressButton } from '@test/renderApp';
import { finishAnimations, renderPlayer } from '@test/renderPlayer';

const testOnAndroid = Platform.OS === 'android' ? test : test.skip;

function addLyrics({ platform }) {
  platform.deviceLibrary.readEmbeddedLyrics.mockResolvedValue(SYNCED_LRC);
}

function firePan(testId: string, event: object) {
  return actAndFlush(() =>
    fireGestureHandler(getByGestureTestId(testId), [
      { ...event, state: State.ACTIVE },
      { ...event, state: State.END },
    ]),
  );
}

function selectPage(position: number) {
  const pager = screen.UNSAFE_getByType(PagerView);
  return actAndFlush(() => pager.props.onPageSelected({ nativeEvent: { position } }));
}

const pressBack = () => actAndFlush(() => DeviceEventEmitter.emit('hardwareBackPress'));
const queryButton = (name: string | RegExp) => screen.queryByRole('button', { name });
const isPlayerOpen = () => queryButton('Close player') !== null;

describe('mini player', () => {
  test('is absent with an empty queue', async () => {
    await renderPlayer({ playerView: 'closed', trackIds: [] });

    expect(queryButton(/^Now playing/)).toBeNull();
  });

  test('opens the player on a tap', async () => {
    await renderPlayer({ playerView: 'closed' });

    await pressButton('Now playing: Song 1');

    expect(screen.getByRole('heading', { name: 'Song 1' })).toBeOnTheScreen();
  });

  test('opens the player on a swipe up', async () => {
    await renderPlayer({ playerView: 'closed' });

    await firePan('mini-player-swipe', { translationY: -60 });

    expect(isPlayerOpen()).toBe(true);
  });

  test('shows the lyric line while playing', async () => {
    const { platform } = await renderPlayer({ playerView: 'closed', arrange: addLyrics });

    await actAndFlush(() => platform.audioPlayer.advancePlayback(11_000));

    expect(queryButton(/^Now playing/)).toHaveTextContent(/One$/);
  });

  test('replaces the lyric line with the artist while paused', async () => {
    const { platform } = await renderPlayer({ playerView: 'closed', arrange: addLyrics });
    await actAndFlush(() => platform.audioPlayer.advancePlayback(11_000));

    await pressButton('Pause');

    expect(queryButton(/^Now playing/)).toHaveTextContent(/The Paper Terraces$/);
  });

  test('stays available when the current track is missing', async () => {
    await renderPlayer({ playerView: 'closed', trackIds: ['device:deleted'] });

    expect(queryButton('Now playing: Unavailable track')).toHaveTextContent(/Not on this phone/);
  });
});

describe('closing', () => {
  test('unmounts the player after the closing animation', async () => {
    await renderPlayer();

    await pressButton('Close player');
    await finishAnimations();

    expect(screen.queryByLabelText('Now Playing', { includeHiddenElements: true })).toBeNull();
  });

  test('restores the status bar style of the screen below', async () => {
    const getBarStyle = () => screen.UNSAFE_getAllByType(StatusBar).at(-1).props.barStyle;
    await renderPlayer();
    expect(getBarStyle()).toBe('light-content');

    await pressButton('Close player');

    expect(getBarStyle()).toBe('dark-content');
  });

  test.each([
    { translationY: 120, velocityY: 0, isOpen: false },
    { translationY: 119, velocityY: 900, isOpen: true },
    { translationY: 48, velocityY: 901, isOpen: false },
    { translationY: 47, velocityY: 2_000, isOpen: true },
  ])(
    'isOpen is $isOpen after a drag of $translationY at $velocityY dp/s',
    async ({ isOpen, ...event }) => {
      await renderPlayer();

      await firePan('player-drag', event);

      expect(isPlayerOpen()).toBe(isOpen);
    },
  );

  test('closes when the queue becomes empty', async () => {
    const { playerViewStore } = await renderPlayer({ trackIds: ['device:deleted'] });

    await pressButton('Remove');

    expect(playerViewStore.getState().playerView).toBe('closed');
  });

  test('closes when the user navigates, even to the screen below it', async () => {
    await renderPlayer({ route: 'Artist', params: { artistName: 'The Paper Terraces' } });
    await pressButton('Player menu');

    await pressButton('Go to artist');

    expect(isPlayerOpen()).toBe(false);
  });

  test("closes on VoiceOver's escape gesture", async () => {
    await renderPlayer();

    fireEvent(screen.getByLabelText('Now Playing'), 'accessibilityEscape');

    expect(isPlayerOpen()).toBe(false);
  });

  testOnAndroid.each([
    { playerView: 'cover', expectedView: 'closed' },
    { playerView: 'karaoke', expectedView: 'lyrics' },
  ])(
    'Back changes the view from $playerView to $expectedView',
    async ({ playerView, expectedView }) => {
      const { playerViewStore } = await renderPlayer({ playerView });

      await pressBack();

      expect(playerViewStore.getState().playerView).toBe(expectedView);
    },
  );

  testOnAndroid('Back closes the queue sheet and leaves the player open', async () => {
    const { playerViewStore } = await renderPlayer();
    await pressButton('Queue');
    expect(queryButton('Close queue')).toBeOnTheScreen();

    await pressBack();

    expect(playerViewStore.getState()).toMatchObject({
      playerSheet: undefined,
      playerView: 'cover',
    });
  });

  testOnAndroid('a second Back closes the player below the queue sheet', async () => {
    const { playerViewStore } = await renderPlayer();
    await pressButton('Queue');
    await pressBack();

    await pressBack();

    expect(playerViewStore.getState().playerView).toBe('closed');
  });
});

describe('lyrics page', () => {
  test('opens on a swipe', async () => {
    await renderPlayer({ arrange: addLyrics });

    await selectPage(1);

    expect(screen.getByText('Two')).toBeOnTheScreen();
  });

  test('does not reopen the player when a swipe settles after closing', async () => {
    await renderPlayer();
    await pressButton('Close player');

    await selectPage(1);

    expect(isPlayerOpen()).toBe(false);
  });

  test('opens from the Lyrics button on a phone in landscape', async () => {
    await renderPlayer({ windowSize: 'phoneLandscape', arrange: addLyrics });

    await pressButton('Lyrics');

    expect(screen.getByText('Two')).toBeOnTheScreen();
  });

  test('disables karaoke mode for a track without lyrics', async () => {
    await renderPlayer({ playerView: 'lyrics' });

    expect(queryButton('Karaoke mode')).toBeDisabled();
  });
});

describe('tablet', () => {
  test('shows the lyrics beside the cover', async () => {
    await renderPlayer({ windowSize: 'tablet', arrange: addLyrics });

    expect(screen.getByRole('heading', { name: 'Song 1' })).toBeOnTheScreen();
    expect(screen.getByText('Two')).toBeOnTheScreen();
  });

  test('replaces the mini player with the pane in a wide window', async () => {
    await renderPlayer({ windowSize: 'tabletLandscape', playerView: 'closed' });

    expect(screen.getByLabelText('Player')).toHaveTextContent(/Song 1/);
    expect(queryButton(/^Now playing/)).toBeNull();
  });

  test('has no pane with an empty queue', async () => {
    await renderPlayer({ windowSize: 'tabletLandscape', playerView: 'closed', trackIds: [] });

    expect(screen.queryByLabelText('Player')).toBeNull();
  });
});

describe('progress events render no list row and no screen', () => {
  test.each([
    { windowSize: 'phone', playerView: 'closed', expected: ['MiniPlayerCaption'] },
    {
      windowSize: 'phone',
      playerView: 'cover',
      expected: ['CurrentLyricLine', 'MiniPlayerCaption', 'PlaybackSeekBar'],
    },
    {
      windowSize: 'tabletLandscape',
      playerView: 'closed',
      expected: ['LyricsPreview', 'PlaybackSeekBar'],
    },
  ])('$windowSize, player $playerView: only $expected', async ({ expected, ...options }) => {
    const { platform } = await renderPlayer({ ...options, route: 'Library', arrange: addLyrics });
    expect(screen.getByText('Song 3', { includeHiddenElements: true })).toBeOnTheScreen();

    const renderRoots = await listRenderRoots(() => platform.audioPlayer.advancePlayback(15_000));

    expect(renderRoots).toEqual(expected);
  });

  test('the seek bar does not render in the background', async () => {
    const { platform, environmentStore } = await renderPlayer();
    await actAndFlush(() => environmentStore.setState({ isForeground: false }));

    const renderRoots = await listRenderRoots(() => platform.audioPlayer.advancePlayback(5_000));

    expect(renderRoots).toEqual([]);
  });
});

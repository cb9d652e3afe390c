import { act, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createMediaPlayer } from './createMediaPlayer';

const mockVideoRef = { setSource: jest.fn(), resume: jest.fn(), pause: jest.fn(), seek: jest.fn() };

jest.mock('react-native-video', () => {
  const React = jest.requireActual('react');
  return function Video({ ref, ...props }) {
    React.useImperativeHandle(ref, () => mockVideoRef);
    return React.createElement('Video', { testID: 'video', ...props });
  };
});

const IS_IOS = Platform.OS === 'ios';
const URI = 'file:///cache/1.flac';

function getVideoProps() {
  return screen.getByTestId('video').props;
}

function renderPlayer(mediaKind) {
  const player = createMediaPlayer(mediaKind);
  const events = [];
  player.subscribe((event) => events.push(event));
  render(<player.View />);
  return { player, events };
}

beforeEach(() => void jest.clearAllMocks());

describe('the audio player', () => {
  test('plays in the background and leaves the audio session to the media session', () => {
    renderPlayer('audio');

    expect(getVideoProps()).toMatchObject({
      playInBackground: true,
      playWhenInactive: true,
      disableAudioSessionManagement: true,
      showNotificationControls: false,
      preventsDisplaySleepDuringVideoPlayback: false,
    });
  });

  test.each([
    ['setSource', 'setSource', [URI], [{ uri: URI }]],
    ['clearSource', 'setSource', [], [{}]],
    ['play', 'resume', [], []],
    ['pause', 'pause', [], []],
    ['seekTo', 'seek', [1_500], [1.5]],
  ])('sends %s through the ref as %s', (command, refMethod, parameters, expectedParameters) => {
    const { player } = renderPlayer('audio');

    act(() => player[command](...parameters));

    expect(mockVideoRef[refMethod]).toHaveBeenCalledWith(...expectedParameters);
  });

  test.each([
    ['onLoad', { duration: 40.0004 }, { type: 'load', durationMs: 40_000 }],
    ['onProgress', { currentTime: 1.25 }, { type: 'progress', positionMs: 1_250 }],
    ['onBuffer', { isBuffering: true }, { type: 'buffer', isBuffering: true }],
    ['onEnd', undefined, { type: 'end' }],
    ['onError', { error: { code: 4 } }, { type: 'error', cause: { code: 4 } }],
    ['onAudioFocusChanged', { hasAudioFocus: false }, { type: 'audioFocus', hasAudioFocus: false }],
    ['onAudioBecomingNoisy', undefined, { type: 'outputDisconnect' }],
  ])('translates %s', (handlerName, payload, expectedEvent) => {
    const { events } = renderPlayer('audio');

    getVideoProps()[handlerName](payload);

    expect(events).toEqual([expectedEvent]);
  });

  test('reports a stopped player as a pause on iOS only', () => {
    const { events } = renderPlayer('audio');

    getVideoProps().onPlaybackStateChanged({ isPlaying: false, isSeeking: false });

    expect(events).toEqual(IS_IOS ? [{ type: 'pause' }] : []);
  });

  test.each([
    { isPlaying: false, isSeeking: true },
    { isPlaying: true, isSeeking: false },
  ])('ignores the playback state %j', (playbackState) => {
    const { events } = renderPlayer('audio');

    getVideoProps().onPlaybackStateChanged(playbackState);

    expect(events).toEqual([]);
  });

  test('defers a rate change during a pause on iOS only', () => {
    const { player } = renderPlayer('audio');

    act(() => player.setRate(0.8));

    expect(getVideoProps().rate).toBe(IS_IOS ? 1 : 0.8);
  });

  test('plays at a rate that was set during a pause', () => {
    const { player } = renderPlayer('audio');
    act(() => player.setRate(0.8));

    act(() => player.play());

    expect(getVideoProps().rate).toBe(0.8);
  });

  test('reports the release of its view', () => {
    const { events } = renderPlayer('audio');

    screen.unmount();

    expect(events).toEqual([{ type: 'release' }]);
  });
});

describe('the video player', () => {
  test('applies commands that were sent before its view mounted', () => {
    const player = createMediaPlayer('video');
    player.setSource(URI);
    player.play();

    render(<player.View />);

    expect(getVideoProps()).toMatchObject({ source: { uri: URI }, paused: false });
  });

  test('releases the native player with its source', () => {
    const { player } = renderPlayer('video');
    act(() => player.setSource(URI));

    act(() => player.clearSource());

    expect(screen.queryByTestId('video')).toBeNull();
  });
});

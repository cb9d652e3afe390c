import { createRef, useEffect } from 'react';
import { Platform } from 'react-native';
import Video, { type ReactVideoProps, type VideoRef } from 'react-native-video';
import { createStore, useStore } from 'zustand';

import { createEventEmitter } from '@/core/async/createEventEmitter';
import type { MediaPlayer, MediaPlayerEvent } from '@/platform/mediaPlayer';

const PROGRESS_INTERVAL_MS = 250;

function convertToMs(seconds: number): number {
  return Math.round(seconds * 1000);
}

function createCommonProps(emit: (event: MediaPlayerEvent) => void): ReactVideoProps {
  return {
    progressUpdateInterval: PROGRESS_INTERVAL_MS,
    // The media session owns the iOS audio session and the lock-screen controls.
    disableAudioSessionManagement: true,
    showNotificationControls: false,

    onLoad: ({ duration }) => emit({ type: 'load', durationMs: convertToMs(duration) }),
    onProgress: ({ currentTime }) =>
      emit({ type: 'progress', positionMs: convertToMs(currentTime) }),
    onBuffer: ({ isBuffering }) => emit({ type: 'buffer', isBuffering }),
    onEnd: () => emit({ type: 'end' }),
    onError: ({ error }) => emit({ type: 'error', cause: error }),
    onAudioFocusChanged: ({ hasAudioFocus }) => emit({ type: 'audioFocus', hasAudioFocus }),
    onAudioBecomingNoisy: () => emit({ type: 'outputDisconnect' }),
    // Android reports isPlaying=false before onBuffer and onEnd, where it is not an interruption.
    onPlaybackStateChanged: ({ isPlaying, isSeeking }) => {
      if (Platform.OS === 'ios' && !isPlaying && !isSeeking) emit({ type: 'pause' });
    },
  };
}

/** Android mounts no prop change while the Activity is paused, so commands go through the ref. */
function createAudioPlayer(): MediaPlayer {
  const { emit, subscribe } = createEventEmitter<MediaPlayerEvent>();
  const commonProps = createCommonProps(emit);
  const videoRef = createRef<VideoRef>();
  // The ref has no command for the rate.
  const rateStore = createStore(() => ({ rate: 1 }));
  let requestedRate = 1;
  let isPaused = true;

  function applyRate(): void {
    // On iOS, a rate change makes a paused player play for 100 ms.
    if (Platform.OS !== 'ios' || !isPaused) rateStore.setState({ rate: requestedRate });
  }

  return {
    View: function AudioPlayerView({ style }) {
      const rate = useStore(rateStore, (state) => state.rate);
      useEffect(() => () => emit({ type: 'release' }), []);
      return (
        <Video
          {...commonProps}
          ref={videoRef}
          style={style}
          rate={rate}
          paused
          playInBackground
          playWhenInactive
          preventsDisplaySleepDuringVideoPlayback={false}
        />
      );
    },
    setSource: (uri) => videoRef.current?.setSource({ uri }),
    clearSource: () => videoRef.current?.setSource({}),
    play() {
      isPaused = false;
      applyRate();
      videoRef.current?.resume();
    },
    pause() {
      isPaused = true;
      videoRef.current?.pause();
    },
    seekTo: (positionMs) => videoRef.current?.seek(positionMs / 1000),
    setRate(rate) {
      requestedRate = rate;
      applyRate();
    },
    subscribe,
  };
}

/** The view mounts with its screen, and would drop an earlier ref command, so state is in props. */
function createVideoPlayer(): MediaPlayer {
  const { emit, subscribe } = createEventEmitter<MediaPlayerEvent>();
  const commonProps = createCommonProps(emit);
  const videoRef = createRef<VideoRef>();
  const propsStore = createStore<ReactVideoProps>(() => ({ paused: true }));

  return {
    View: function VideoPlayerView({ style }) {
      const props = useStore(propsStore);
      if (!props.source) return null;
      return (
        <Video {...commonProps} {...props} ref={videoRef} style={style} resizeMode="contain" />
      );
    },
    setSource: (uri) => propsStore.setState({ source: { uri } }),
    clearSource: () => propsStore.setState({ source: undefined }),
    play: () => propsStore.setState({ paused: false }),
    pause: () => propsStore.setState({ paused: true }),
    seekTo: (positionMs) => videoRef.current?.seek(positionMs / 1000),
    setRate: (rate) => propsStore.setState({ rate }),
    subscribe,
  };
}

export function createMediaPlayer(mediaKind: 'audio' | 'video'): MediaPlayer {
  return mediaKind === 'audio' ? createAudioPlayer() : createVideoPlayer();
}

import { createRef } from 'react';
import Video, { type ReactVideoProps, type VideoRef } from 'react-native-video';
import { createStore, useStore } from 'zustand';

import { createEventEmitter } from '@/core/async/createEventEmitter';
import type { MediaPlayer, MediaPlayerEvent } from '@/platform/mediaPlayer';

const PROGRESS_INTERVAL_MS = 250;

function convertToMs(seconds: number): number {
  return Math.round(seconds * 1000);
}

function createEventHandlers(emit: (event: MediaPlayerEvent) => void): ReactVideoProps {
  return {
    onLoad: ({ duration }) => emit({ type: 'load', durationMs: convertToMs(duration) }),
    onProgress: ({ currentTime }) =>
      emit({ type: 'progress', positionMs: convertToMs(currentTime) }),
    onSeek: ({ seekTime }) => emit({ type: 'seek', positionMs: convertToMs(seekTime) }),
    onBuffer: ({ isBuffering }) => emit({ type: 'buffer', isBuffering }),
    onPlaybackStateChanged: ({ isPlaying, isSeeking }) =>
      emit({ type: 'playbackState', isPlaying, isSeeking }),
    onAudioFocusChanged: ({ hasAudioFocus }) => emit({ type: 'audioFocus', hasAudioFocus }),
    onAudioBecomingNoisy: () => emit({ type: 'outputDisconnect' }),
    onEnd: () => emit({ type: 'end' }),
    onError: ({ error }) => emit({ type: 'error', message: JSON.stringify(error) }),
  };
}

export function createMediaPlayer(mediaKind: 'audio' | 'video'): MediaPlayer {
  const isAudio = mediaKind === 'audio';
  const { emit, subscribe } = createEventEmitter<MediaPlayerEvent>();
  const eventHandlers = createEventHandlers(emit);
  // Android does not mount prop changes while the Activity is paused, so commands go through the
  // ref. Only the rate has no such command.
  const videoRef = createRef<VideoRef>();
  const rateStore = createStore(() => ({ rate: 1 }));

  return {
    View: function MediaPlayerView({ style }) {
      const { rate } = useStore(rateStore);
      return (
        <Video
          ref={videoRef}
          style={style}
          paused
          rate={rate}
          resizeMode="contain"
          progressUpdateInterval={PROGRESS_INTERVAL_MS}
          playInBackground={isAudio}
          playWhenInactive={isAudio}
          preventsDisplaySleepDuringVideoPlayback={!isAudio}
          disableAudioSessionManagement
          showNotificationControls={false}
          {...eventHandlers}
        />
      );
    },
    setSource: (uri) => videoRef.current?.setSource({ uri }),
    clearSource: () => videoRef.current?.setSource({}),
    play: () => videoRef.current?.resume(),
    pause: () => videoRef.current?.pause(),
    seekTo: (positionMs) => videoRef.current?.seek(positionMs / 1000),
    setRate: (rate) => rateStore.setState({ rate }),
    subscribe,
  };
}

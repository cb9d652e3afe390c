import { clampPosition } from '@/core/playback/clampPosition';
import type { RemoteCommand } from '@/platform/mediaSession';
import type { DownloadService } from '@/services/downloads/createDownloadService';
import type { ServiceContext } from '@/services/serviceContext';
import { selectIsClipOpen } from '@/stores/videoStore';

import type { PlaybackController } from './createPlaybackController';
import type { PlayerDriverEvent } from './createPlayerDriver';
import { createTrackPlayer } from './createTrackPlayer';
import { handleInterruptions } from './handleInterruptions';
import { reportPlaybackFailure } from './reportPlaybackFailure';
import { getPlayableTrack } from './trackLookup';

const CACHE_DIRECTORY_PATH = 'playback/video';

/** Plays the clip of the video screen, in the foreground only. */
export function createVideoController(
  context: ServiceContext,
  playbackController: PlaybackController,
  downloadService: DownloadService,
) {
  const { platform, videoStore, libraryStore, environmentStore } = context;
  const trackPlayer = createTrackPlayer(context, platform.videoPlayer, CACHE_DIRECTORY_PATH);
  const { cancelResume } = handleInterruptions(trackPlayer, videoStore, { play, pause });
  const getClip = () => getPlayableTrack(context, videoStore.getState().trackId);

  function failClip(): void {
    trackPlayer.unloadTrack();
    videoStore.setState({ status: 'failed', isPlaying: false });
  }

  function loadClip(): void {
    const clip = getClip();
    if (!clip) return failClip();
    videoStore.setState({ status: 'loading', isPlaying: true, durationMs: clip.durationMs });
    trackPlayer.loadTrack(clip);
  }

  function seekTo(targetMs: number): void {
    const { status, durationMs } = videoStore.getState();
    const positionMs = clampPosition(targetMs, durationMs);
    const leavesEnd = status === 'ended' && positionMs < durationMs;
    videoStore.setState({ positionMs, status: leavesEnd ? 'ready' : status });
    trackPlayer.seekTo(positionMs);
  }

  function pause(): void {
    cancelResume();
    videoStore.setState({ isPlaying: false });
    trackPlayer.setPlaying(false);
  }

  /** Resumes a paused clip, replays one that has ended, and retries one that has failed. */
  function play(): void {
    const { status } = videoStore.getState();
    if (status === 'idle' || !environmentStore.getState().isForeground) return;
    if (status === 'failed') return loadClip();
    if (status === 'ended') seekTo(0);
    videoStore.setState({ isPlaying: true });
    trackPlayer.setPlaying(true);
  }

  function handleLoad(durationMs: number): void {
    videoStore.setState({ status: 'ready', durationMs });
    const { positionMs, isPlaying } = videoStore.getState();
    seekTo(positionMs);
    trackPlayer.setPlaying(isPlaying);
  }

  function handleEnd(): void {
    const { durationMs } = videoStore.getState();
    videoStore.setState({ status: 'ended', isPlaying: false, positionMs: durationMs });
  }

  function handleError(cause: unknown): void {
    failClip();
    const track = getClip();
    if (track) reportPlaybackFailure(context, downloadService, { track, cause });
  }

  function handlePlayerEvent(event: PlayerDriverEvent): void {
    switch (event.type) {
      case 'load':
        return handleLoad(event.durationMs);
      case 'progress':
        return videoStore.setState({ positionMs: event.positionMs });
      case 'end':
        return handleEnd();
      case 'error':
        return handleError(event.cause);
    }
  }

  function handleRemoteCommand(command: RemoteCommand): void {
    if (!selectIsClipOpen(videoStore.getState())) return;
    if (command.type === 'play') play();
    if (command.type === 'pause') pause();
    if (command.type === 'seek') seekTo(command.positionMs);
  }

  function stopUnavailableClip(): void {
    const isOpen = selectIsClipOpen(videoStore.getState());
    if (isOpen && !getClip()) failClip();
  }

  return {
    play,
    pause,
    seekTo,
    seekBy: (offsetMs: number) => seekTo(videoStore.getState().positionMs + offsetMs),
    togglePlayback: () => (videoStore.getState().isPlaying ? pause() : play()),

    openClip(trackId: string): void {
      playbackController.pause();
      videoStore.setState({ ...videoStore.getInitialState(), trackId });
      loadClip();
    },

    closeClip(): void {
      trackPlayer.unloadTrack();
      videoStore.setState(videoStore.getInitialState());
    },

    start(): void {
      trackPlayer.deleteStaleFiles();
      trackPlayer.subscribe(handlePlayerEvent);
      platform.mediaSession.subscribe(handleRemoteCommand);
      libraryStore.subscribe(stopUnavailableClip);
      environmentStore.subscribe(({ isForeground }) => {
        if (!isForeground) pause();
      });
    },
  };
}

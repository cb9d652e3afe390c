import type { TimeRange } from '@/core/playback/timeRange';
import type { RemoteCommand } from '@/platform/mediaSession';
import type { DownloadService } from '@/services/downloads/createDownloadService';
import type { ServiceContext } from '@/services/serviceContext';
import { selectIsClipOpen } from '@/stores/videoStore';

import { clearSourceOnMemberChange } from './clearSourceOnMemberChange';
import { createQueueCommands } from './createQueueCommands';
import { createQueuePlayer } from './createQueuePlayer';
import { createSleepTimer } from './createSleepTimer';
import { createTrackPlayer } from './createTrackPlayer';
import { enforceLoopRange } from './enforceLoopRange';
import { handleInterruptions } from './handleInterruptions';
import { handleTrackEvents } from './handleTrackEvents';
import { persistQueue } from './persistQueue';
import { syncMediaSession } from './syncMediaSession';

const CACHE_DIRECTORY_PATH = 'playback/audio';
/** Later in a track than this, Previous restarts it. */
const RESTART_THRESHOLD_MS = 3_000;

export type PlaybackController = ReturnType<typeof createPlaybackController>;

/** The commands of the music player, for the screens and for the lock screen. */
export function createPlaybackController(
  context: ServiceContext,
  downloadService: DownloadService,
) {
  const { platform, queueStore, playbackStore, progressStore, libraryStore, videoStore } = context;
  const trackPlayer = createTrackPlayer(context, platform.audioPlayer, CACHE_DIRECTORY_PATH);
  const queuePlayer = createQueuePlayer(context, trackPlayer);
  const sleepTimer = createSleepTimer(context, trackPlayer, { play, pause });
  const { cancelResume } = handleInterruptions(trackPlayer, playbackStore, {
    play: sleepTimer.playUnlessExpired,
    pause,
  });

  function play(): void {
    queuePlayer.setPlaying(true);
  }

  function pause(): void {
    cancelResume();
    queuePlayer.setPlaying(false);
  }

  function skipToNext(): void {
    queuePlayer.startEntry('next');
  }

  function skipToPrevious(): void {
    const isAtStart = progressStore.getState().positionMs <= RESTART_THRESHOLD_MS;
    if (isAtStart && queuePlayer.startEntry('previous')) return;
    queuePlayer.startEntry('current');
  }

  function handleRemoteCommand(command: RemoteCommand): void {
    if (selectIsClipOpen(videoStore.getState())) return;
    if (command.type === 'seek') return queuePlayer.seekTo(command.positionMs);
    const handlers = { play, pause, next: skipToNext, previous: skipToPrevious };
    handlers[command.type]();
  }

  return {
    ...createQueueCommands(context, queuePlayer),
    setSleepTimer: sleepTimer.setSleepTimer,
    play,
    pause,
    /** Loads a failed track again, at the position at which it failed. */
    retry: play,
    togglePlayback: () => queuePlayer.setPlaying(!playbackStore.getState().isPlaying),
    skipToNext,
    skipToPrevious,
    seekTo: queuePlayer.seekTo,

    setRate(rate: number): void {
      playbackStore.setState({ rate });
      platform.audioPlayer.setRate(rate);
    },

    /** The range overrides auto-advance until the current entry changes. */
    setLoopRange(loopRange: TimeRange | undefined): void {
      playbackStore.setState({ loopRange });
    },

    start(): void {
      trackPlayer.deleteStaleFiles();
      handleTrackEvents(context, trackPlayer, queuePlayer, downloadService);
      enforceLoopRange(context, trackPlayer, queuePlayer);
      queueStore.subscribe(queuePlayer.reconcileTracks);
      libraryStore.subscribe(queuePlayer.reconcileTracks);
      syncMediaSession(context);
      platform.mediaSession.subscribe(handleRemoteCommand);
      // A long queue must not delay the first screen.
      const queueRestoration = persistQueue(context);
      clearSourceOnMemberChange(context, queueRestoration);
    },
  };
}

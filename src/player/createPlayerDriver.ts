import type { MediaPlayer, MediaPlayerEvent } from '@/platform/mediaPlayer';

/** Progress events this far from the target of a seek were measured before the seek. */
const SEEK_TOLERANCE_MS = 1_000;
/** After this many such events, the seek is taken to have failed and the position to be real. */
const MAX_STALE_PROGRESS_COUNT = 4;

export type PlayerDriverEvent =
  | Exclude<MediaPlayerEvent, { type: 'progress' }>
  /** `playedMs` is the media time played since the last event or seek. */
  | { type: 'progress'; positionMs: number; playedMs: number };

/**
 * Makes a `MediaPlayer` safe to call at any time. Commands reach it only while the requested source
 * is loaded, `emit` hears only about that source, and `pause` is emitted only for an interruption.
 */
export function createPlayerDriver(player: MediaPlayer, emit: (event: PlayerDriverEvent) => void) {
  /** `durationMs` is known once the source has loaded. */
  let source: { uri: string; durationMs?: number } | undefined;
  let isSuspended = true;
  let isPlaying = false;
  let positionMs = 0;
  let remainingStaleProgressCount = 0;
  let hasProgressedSinceCommand = false;

  const isReady = () => !isSuspended && source?.durationMs !== undefined;

  function setPlaying(nextIsPlaying: boolean): void {
    if (nextIsPlaying === isPlaying || !isReady()) return;
    isPlaying = nextIsPlaying;
    hasProgressedSinceCommand = false;
    if (isPlaying) player.play();
    else player.pause();
  }

  function seekTo(targetMs: number): void {
    if (targetMs === positionMs || !isReady()) return;
    positionMs = targetMs;
    remainingStaleProgressCount = MAX_STALE_PROGRESS_COUNT;
    hasProgressedSinceCommand = false;
    player.seekTo(targetMs);
  }

  /** Pauses the source and ignores its events, while the next URI is not known yet. */
  function suspendSource(): void {
    setPlaying(false);
    isSuspended = true;
  }

  function clearSource(): void {
    suspendSource();
    if (source) player.clearSource();
    source = undefined;
  }

  /** Loads `uri` paused, and emits `load` or `error`. */
  function loadSource(uri: string): void {
    setPlaying(false);
    isSuspended = false;
    if (source?.uri !== uri) {
      source = { uri };
      positionMs = 0;
      remainingStaleProgressCount = MAX_STALE_PROGRESS_COUNT;
      player.setSource(uri);
    } else if (source.durationMs !== undefined) {
      emit({ type: 'load', durationMs: source.durationMs });
    }
  }

  function handleProgress(reportedMs: number): void {
    const distanceMs = reportedMs - positionMs;
    const isStale = remainingStaleProgressCount > 0 && Math.abs(distanceMs) > SEEK_TOLERANCE_MS;
    remainingStaleProgressCount = isStale ? remainingStaleProgressCount - 1 : 0;
    if (remainingStaleProgressCount > 0) return;

    positionMs = reportedMs;
    hasProgressedSinceCommand = true;
    emit({ type: 'progress', positionMs, playedMs: isStale ? 0 : Math.max(0, distanceMs) });
  }

  function handleLoad(durationMs: number): void {
    if (source) source.durationMs = durationMs;
    if (isReady()) emit({ type: 'load', durationMs });
  }

  function handleEnd(): void {
    setPlaying(false);
    positionMs = source?.durationMs ?? positionMs;
    emit({ type: 'end' });
  }

  function handleError(cause: unknown): void {
    const wasSuspended = isSuspended;
    clearSource();
    if (!wasSuspended) emit({ type: 'error', cause });
  }

  player.subscribe((event) => {
    switch (event.type) {
      case 'load':
        return handleLoad(event.durationMs);
      case 'error':
        return handleError(event.cause);
      case 'progress':
        if (isReady()) handleProgress(event.positionMs);
        return;
      case 'end':
        if (isReady()) handleEnd();
        return;
      case 'buffer':
        if (isReady()) emit(event);
        return;
      case 'pause':
        // The pause that belongs to a seek or to `end` arrives before the next progress event.
        if (isPlaying && hasProgressedSinceCommand) emit(event);
        return;
      default:
        return emit(event);
    }
  });

  return { loadSource, suspendSource, clearSource, setPlaying, seekTo };
}

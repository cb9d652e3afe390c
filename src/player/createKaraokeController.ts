import {
  addLineToSelection,
  getLoopTimeRange,
  includesLine,
  isSelectingLines,
  NO_LOOP,
  type LineLoop,
} from '@/core/lyrics/lineLoop';
import type { ServiceContext } from '@/services/serviceContext';
import { selectOffsetMs, type LyricsState } from '@/stores/lyricsStore';
import { observeStore } from '@/stores/observeStore';

import type { PlaybackController } from './createPlaybackController';

const NORMAL_RATE = 1;

/** Also true while lyrics load, so that the speed carries over between two synced tracks. */
export function selectIsSpeedAdjustable({ status, timeline }: LyricsState): boolean {
  return status === 'loading' || timeline.isSynced;
}

/** Drives the player by lyric line, and undoes every practice setting when karaoke mode ends. */
export function createKaraokeController(
  { platform, karaokeStore, lyricsStore, playbackStore, playerViewStore }: ServiceContext,
  playbackController: PlaybackController,
) {
  const getLoop = () => karaokeStore.getState().loop;

  function setLoop(loop: LineLoop): void {
    const lyrics = lyricsStore.getState();
    const timeRange = getLoopTimeRange(loop, lyrics.timeline.lines, selectOffsetMs(lyrics));
    const isUnplayable = loop.phase === 'active' && !timeRange;
    karaokeStore.setState({ loop: isUnplayable ? NO_LOOP : loop });
    playbackController.setLoopRange(timeRange);
  }

  function clearLoop(): void {
    if (getLoop().phase !== 'off') setLoop(NO_LOOP);
  }

  /** Returns the index of the line that started last, or -1 before the first line. */
  function getStartedLineIndex(): number {
    const { cue } = lyricsStore.getState();
    if (!cue) return -1;
    return cue.phase === 'upcoming' ? cue.lineIndex - 1 : cue.lineIndex;
  }

  /** Leaving the loop clears it: otherwise the player would jump straight back. */
  function seekToLine(lineIndex: number): void {
    const lyrics = lyricsStore.getState();
    const line = lyrics.timeline.lines[lineIndex];
    if (!line) return;
    if (!includesLine(getLoop().range, lineIndex)) clearLoop();
    playbackController.seekTo(line.startMs - selectOffsetMs(lyrics));
  }

  /** Seeks to the line, or makes it an end of the loop that is being selected. */
  function selectLine(lineIndex: number): void {
    if (!isSelectingLines(getLoop())) return seekToLine(lineIndex);
    const startedLineIndex = getStartedLineIndex();
    const loop = addLineToSelection(getLoop(), lineIndex);
    setLoop(loop);
    if (loop.phase === 'active' && !includesLine(loop.range, startedLineIndex)) {
      seekToLine(loop.range.firstIndex);
    }
  }

  function skipToNextLine(): void {
    const loop = getLoop();
    const nextIndex = getStartedLineIndex() + 1;
    const leavesLoop = loop.phase === 'active' && !includesLine(loop.range, nextIndex);
    seekToLine(leavesLoop ? loop.range.firstIndex : nextIndex);
  }

  function applyKaraokeMode(isKaraokeMode: boolean): void {
    // Android rejects the call without a current Activity, whose window holds the flag anyway.
    platform.setKeepScreenAwake(isKaraokeMode).catch(() => {});
    if (isKaraokeMode) return;
    playbackController.setRate(NORMAL_RATE);
    clearLoop();
  }

  return {
    selectLine,
    skipToNextLine,
    restartLine: () => seekToLine(Math.max(0, getStartedLineIndex())),
    toggleLoop: () => setLoop(getLoop().phase === 'off' ? { phase: 'selectingFirst' } : NO_LOOP),

    start(): void {
      playerViewStore.subscribe(({ playerView }, previous) => {
        const isKaraokeMode = playerView === 'karaoke';
        if (isKaraokeMode !== (previous.playerView === 'karaoke')) applyKaraokeMode(isKaraokeMode);
      });
      observeStore(lyricsStore, (state) => state.timeline, clearLoop);
      observeStore(lyricsStore, selectIsSpeedAdjustable, (isSpeedAdjustable) => {
        if (!isSpeedAdjustable) playbackController.setRate(NORMAL_RATE);
      });
      observeStore(lyricsStore, selectOffsetMs, () => {
        if (getLoop().phase === 'active') setLoop(getLoop());
      });
      // The player drops its range at every entry change, also to another copy of the same track.
      playbackStore.subscribe(({ loopRange }) => {
        if (!loopRange && getLoop().phase === 'active') clearLoop();
      });
    },
  };
}

import { shallow } from 'zustand/shallow';

import { coalesceCalls } from '@/core/async/coalesceCalls';
import type { MediaSessionMetadata, MediaSessionPlaybackState } from '@/platform/mediaSession';
import type { ServiceContext } from '@/services/serviceContext';
import { selectIsClipOpen } from '@/stores/videoStore';

import { getCurrentTrack, getTrack } from './trackLookup';

/** The lock screen advances the position by itself; it is sent again when it is this far off. */
const MAX_POSITION_DRIFT_MS = 1_000;

type SentState = MediaSessionPlaybackState & { sentAt: number };

/** The clip while the video screen is open, and the music otherwise. */
function getActivePlayback(context: ServiceContext) {
  const videoState = context.videoStore.getState();
  if (selectIsClipOpen(videoState)) {
    return { ...videoState, track: getTrack(context, videoState.trackId), rate: 1 };
  }
  const { isPlaying, rate } = context.playbackStore.getState();
  return { ...context.progressStore.getState(), track: getCurrentTrack(context), isPlaying, rate };
}

function isOutdated(sent: SentState, actual: MediaSessionPlaybackState) {
  const elapsedMs = sent.isPlaying ? (Date.now() - sent.sentAt) * sent.rate : 0;
  return (
    sent.isPlaying !== actual.isPlaying ||
    sent.rate !== actual.rate ||
    Math.abs(sent.positionMs + elapsedMs - actual.positionMs) > MAX_POSITION_DRIFT_MS
  );
}

/** Mirrors playback to the lock screen, from the first play until nothing playable is current. */
export function syncMediaSession(context: ServiceContext): void {
  const { mediaSession, audioPlayer } = context.platform;
  let needsControls = false;
  let hasControls = false;
  let sentMetadata: MediaSessionMetadata | undefined;
  let sentState: SentState | undefined;

  async function setControlsEnabled(isEnabled: boolean): Promise<void> {
    if (isEnabled === hasControls) return;
    await (isEnabled ? mediaSession.enableControls() : mediaSession.disableControls());
    hasControls = isEnabled;
    sentMetadata = undefined;
  }

  async function sendMetadata(metadata: MediaSessionMetadata): Promise<void> {
    if (shallow(metadata, sentMetadata)) return;
    sentMetadata = metadata;
    sentState = undefined;
    await mediaSession.setMetadata(metadata);
  }

  async function sendState({
    isPlaying,
    positionMs,
    rate,
  }: MediaSessionPlaybackState): Promise<void> {
    const state = { isPlaying, positionMs, rate };
    if (sentState && !isOutdated(sentState, state)) return;
    sentState = { ...state, sentAt: Date.now() };
    await mediaSession.setPlaybackState(state);
  }

  async function updateSession(): Promise<void> {
    const { track, isPlaying, durationMs } = getActivePlayback(context);
    // Enabling the controls interrupts the audio of other apps, so a paused queue does not do it.
    needsControls = track?.availability === 'playable' && (needsControls || isPlaying);
    await setControlsEnabled(needsControls);
    if (!hasControls || !track) return;

    const { title, artistName, albumTitle, artworkUri } = track;
    await sendMetadata({ title, artistName, albumTitle, artworkUri, durationMs });
    await sendState(getActivePlayback(context));
  }

  // Playback does not depend on the controls, so it continues when they fail.
  const requestUpdate = coalesceCalls(() => updateSession().catch(() => {}));

  const { queueStore, playbackStore, progressStore, videoStore, libraryStore } = context;
  for (const store of [queueStore, playbackStore, progressStore, videoStore, libraryStore]) {
    store.subscribe(requestUpdate);
  }
  audioPlayer.subscribe((event) => {
    if (event.type !== 'release') return;
    needsControls = false;
    void requestUpdate();
  });
}

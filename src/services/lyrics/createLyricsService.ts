import isEqual from 'fast-deep-equal';
import { shallow } from 'zustand/shallow';

import { hasLocalFile } from '@/core/library/track';
import { buildLyricsTimeline, EMPTY_TIMELINE } from '@/core/lyrics/lyricsTimeline';
import { parseLrcDocument } from '@/core/lyrics/parseLrcDocument';
import type { DownloadService } from '@/services/downloads/createDownloadService';
import type { ServiceContext } from '@/services/serviceContext';
import { subscribeToRefreshTriggers } from '@/services/sync/subscribeToRefreshTriggers';
import { type LyricsState } from '@/stores/lyricsStore';
import { selectCurrentTrackId } from '@/stores/queueStore';

import { createAddedLyricsStorage } from './createAddedLyricsStorage';
import { createLyricsFileCommands } from './createLyricsFileCommands';
import { describeLyricsError } from './describeLyricsError';
import { readTrackLyrics } from './readTrackLyrics';
import { syncCueWithPlayback } from './syncCueWithPlayback';

type LoadResult = Pick<LyricsState, 'status' | 'timeline' | 'hasAddedFile' | 'failureText'>;

const NO_LYRICS: LoadResult = {
  status: 'loaded',
  timeline: EMPTY_TIMELINE,
  hasAddedFile: false,
  failureText: undefined,
};

/** Keeps `lyricsStore` on the lyrics of the current track. */
export function createLyricsService(context: ServiceContext, downloadService: DownloadService) {
  const { platform, lyricsStore, queueStore, libraryStore, downloadStore } = context;
  const addedLyricsStorage = createAddedLyricsStorage(platform.documentStorage);
  let source = getCurrentSource();
  let latestLoadId = 0;

  /** Returns everything whose change can change the lyrics. */
  function getCurrentSource() {
    const trackId = selectCurrentTrackId(queueStore.getState());
    const { tracksById, isLoaded } = libraryStore.getState();
    const track = trackId === undefined ? undefined : tracksById.get(trackId);
    // The download changes when lyrics that were published later are saved beside it.
    const download =
      track?.source === 'store'
        ? downloadStore.getState().products.get(track.productId)
        : undefined;
    const isAwaitingLibrary = !isLoaded && !(track && hasLocalFile(track));
    return { trackId, track, download, isAwaitingLibrary };
  }

  async function readLyrics(): Promise<LoadResult> {
    const { track } = source;
    if (!track) return NO_LYRICS;
    try {
      const addedText = await addedLyricsStorage.readText(track.id);
      const hasAddedFile = addedText !== undefined;
      const lyrics = hasAddedFile
        ? parseLrcDocument(addedText)
        : await readTrackLyrics(context, downloadService, track);
      return { ...NO_LYRICS, timeline: buildLyricsTimeline(lyrics), hasAddedFile };
    } catch (error) {
      return { ...NO_LYRICS, status: 'failed', failureText: describeLyricsError(error) };
    }
  }

  async function loadLyrics(): Promise<void> {
    const loadId = ++latestLoadId;
    if (source.isAwaitingLibrary) return;
    const result = await readLyrics();
    if (loadId !== latestLoadId) return;

    // Unchanged lyrics keep their identity, and with it the loop and the scroll position.
    const { timeline } = lyricsStore.getState();
    const isUnchanged = isEqual(result.timeline, timeline);
    lyricsStore.setState(isUnchanged ? { ...result, timeline } : { ...result, cue: undefined });
  }

  function loadIfSourceChanged(): void {
    const nextSource = getCurrentSource();
    if (shallow(nextSource, source)) return;
    if (nextSource.trackId !== source.trackId) {
      const { trackId } = nextSource;
      lyricsStore.setState({ ...NO_LYRICS, status: 'loading', trackId, cue: undefined });
    }
    source = nextSource;
    void loadLyrics();
  }

  async function retryFailedLoad(): Promise<void> {
    if (lyricsStore.getState().status !== 'failed') return;
    lyricsStore.setState({ status: 'loading' });
    await loadLyrics();
  }

  return {
    ...createLyricsFileCommands(context, addedLyricsStorage, loadLyrics),
    retryFailedLoad,

    start(): void {
      queueStore.subscribe(loadIfSourceChanged);
      libraryStore.subscribe(loadIfSourceChanged);
      downloadStore.subscribe(loadIfSourceChanged);
      loadIfSourceChanged();
      subscribeToRefreshTriggers(context, retryFailedLoad);
      syncCueWithPlayback(context);
    },
  };
}

import { createArtistsStore } from './artistsStore';
import { createAuthStore } from './authStore';
import { createCarryOverStore } from './carryOverStore';
import { createDownloadStore } from './downloadStore';
import { createEnvironmentStore } from './environmentStore';
import { createKaraokeStore } from './karaokeStore';
import { createLibraryStore } from './libraryStore';
import { createLyricsStore } from './lyricsStore';
import { createMenuStore } from './menuStore';
import { createNewsStore } from './newsStore';
import { createPlaybackStore } from './playbackStore';
import { createPlayerViewStore } from './playerViewStore';
import { createPlayHistoryStore } from './playHistoryStore';
import { createPlaylistStore } from './playlistStore';
import { createProgressStore } from './progressStore';
import { createPurchasesStore } from './purchasesStore';
import { createQueueStore } from './queueStore';
import { createSearchStore } from './searchStore';
import { createSettingsStore } from './settingsStore';
import { createSnackbarStore } from './snackbarStore';
import { createTransferStore } from './transferStore';
import { createVideoStore } from './videoStore';

export type AppStores = ReturnType<typeof createAppStores>;

export function createAppStores() {
  return {
    artistsStore: createArtistsStore(),
    authStore: createAuthStore(),
    carryOverStore: createCarryOverStore(),
    downloadStore: createDownloadStore(),
    environmentStore: createEnvironmentStore(),
    karaokeStore: createKaraokeStore(),
    libraryStore: createLibraryStore(),
    lyricsStore: createLyricsStore(),
    menuStore: createMenuStore(),
    newsStore: createNewsStore(),
    playbackStore: createPlaybackStore(),
    playerViewStore: createPlayerViewStore(),
    playHistoryStore: createPlayHistoryStore(),
    playlistStore: createPlaylistStore(),
    progressStore: createProgressStore(),
    purchasesStore: createPurchasesStore(),
    queueStore: createQueueStore(),
    searchStore: createSearchStore(),
    settingsStore: createSettingsStore(),
    snackbarStore: createSnackbarStore(),
    transferStore: createTransferStore(),
    videoStore: createVideoStore(),
  };
}

import { createAuthApi } from '@/api/createAuthApi';
import { createHttpClient } from '@/api/createHttpClient';
import { createMemberApi } from '@/api/createMemberApi';
import type { PlatformAdapters } from '@/platform/platformAdapters';
import { createKaraokeController } from '@/player/createKaraokeController';
import { createPlaybackController } from '@/player/createPlaybackController';
import { createVideoController } from '@/player/createVideoController';
import { createArtistsService } from '@/services/artists/createArtistsService';
import { createAccountService } from '@/services/auth/createAccountService';
import { createSessionService } from '@/services/auth/createSessionService';
import { createSignInService } from '@/services/auth/createSignInService';
import { createCarryOverService } from '@/services/carryOver/createCarryOverService';
import { createDownloadService } from '@/services/downloads/createDownloadService';
import { createLibraryService } from '@/services/library/createLibraryService';
import { createLinkService } from '@/services/links/createLinkService';
import { createLyricsService } from '@/services/lyrics/createLyricsService';
import { createNewsService } from '@/services/news/createNewsService';
import { createPlaylistService } from '@/services/playlists/createPlaylistService';
import { createPurchasesService } from '@/services/purchases/createPurchasesService';
import type { ServiceContext } from '@/services/serviceContext';
import { reportReadError, reportWriteError } from '@/services/storageErrors';
import { monitorEnvironment } from '@/services/sync/monitorEnvironment';
import { persistedLastMember } from '@/stores/authStore';
import { createAppStores } from '@/stores/createAppStores';
import { persistedLibrary } from '@/stores/libraryStore';
import { persistedLyricOffsets } from '@/stores/lyricsStore';
import { persistedMenu } from '@/stores/menuStore';
import { observeStore } from '@/stores/observeStore';
import { createPersistence } from '@/stores/persistence/createPersistence';
import { persistedRecentSearches } from '@/stores/searchStore';
import { persistedSettings } from '@/stores/settingsStore';

export type AppServices = ReturnType<typeof createAppServices>;

/** Connects the stores and services and starts them. An entry point calls it once, outside React. */
export function createAppServices(platform: PlatformAdapters) {
  const stores = createAppStores();
  const persistence = createPersistence(platform.keyValueStorage, {
    onReadError: () => reportReadError(stores),
    onWriteError: () => reportWriteError(stores),
  });
  const httpClient = createHttpClient(platform.serverUrl, platform.httpAdapter);
  const authApi = createAuthApi(httpClient);
  const sessionService = createSessionService({ platform, ...stores }, authApi);
  const memberApi = createMemberApi(httpClient, sessionService);
  const context: ServiceContext = { ...stores, platform, persistence, memberApi };

  const downloadService = createDownloadService(context);
  const playbackController = createPlaybackController(context, downloadService);
  const startableServices = {
    signInService: createSignInService(context, authApi, sessionService),
    accountService: createAccountService(context, sessionService),
    purchasesService: createPurchasesService(context),
    carryOverService: createCarryOverService(context),
    artistsService: createArtistsService(context),
    newsService: createNewsService(context),
    downloadService,
    libraryService: createLibraryService(context),
    playlistService: createPlaylistService(context),
    lyricsService: createLyricsService(context, downloadService),
    playbackController,
    karaokeController: createKaraokeController(context, playbackController),
    videoController: createVideoController(context, playbackController, downloadService),
  };

  /** Waits only for the session and the small saved values. The services load the rest. */
  async function startServices(): Promise<void> {
    await Promise.all([
      monitorEnvironment(context),
      persistence
        .persistFields(stores.authStore, persistedLastMember)
        .then(sessionService.restoreSession),
      persistence.persistFields(stores.settingsStore, persistedSettings),
      persistence.persistFields(stores.menuStore, persistedMenu),
      persistence.persistFields(stores.libraryStore, persistedLibrary),
      persistence.persistFields(stores.searchStore, persistedRecentSearches),
      persistence.persistRecords(stores.lyricsStore, persistedLyricOffsets),
    ]);
    // The user leaves the app to free storage, and the process may end while in the background.
    observeStore(
      stores.environmentStore,
      (state) => state.isForeground,
      persistence.retryFailedSaves,
    );
    Object.values(startableServices).forEach((service) => service.start());
  }

  return {
    ...stores,
    ...startableServices,
    platform,
    sessionService,
    linkService: createLinkService(context),
    ready: startServices(),
  };
}

import type { Track } from '@/core/library/track';
import type { ServiceContext } from '@/services/serviceContext';

const STORE_PAGE_PATHS = { home: '/', account: '/account', carryOverHelp: '/help/carry-over' };

/** Everything that leaves the app: the store website and the share sheet. */
export function createLinkService({ platform, snackbarStore }: ServiceContext) {
  function reportFailure(text: string): void {
    snackbarStore.getState().showSnackbar({ kind: 'error', text });
  }

  function openUrl(url: string): void {
    platform.openExternalUrl(url).catch(() => reportFailure("Couldn't open your browser"));
  }

  function shareLink(text: string, url: string | undefined): void {
    platform.openShareSheet({ text, url }).catch(() => reportFailure("Couldn't share this"));
  }

  return {
    openUrl,
    shareLink,

    openStorePage(page: keyof typeof STORE_PAGE_PATHS): void {
      openUrl(platform.storeUrl + STORE_PAGE_PATHS[page]);
    },

    openStoreSearch(query: string): void {
      openUrl(`${platform.storeUrl}/?${new URLSearchParams({ query })}`);
    },

    shareTrack(track: Track): void {
      const productUrl = track.source === 'store' ? track.storeUrl : undefined;
      shareLink(`Listening to ${track.title} / ${track.artistName}`, productUrl);
    },
  };
}

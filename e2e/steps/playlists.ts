import type { Page } from '@playwright/test';

/** Creates a playlist from the library's tracks with these titles, without the interface. */
export async function createPlaylist(page: Page, name: string, titles: string[]) {
  await waitForLibrary(page);
  await page.evaluate(
    ({ name, titles }) => {
      const { libraryStore, playlistStore } = preview.services;
      const tracks = Object.values(libraryStore.getState().sources).flat();
      const songs = tracks.filter(
        (track) => track.source === 'device' || track.format.quality !== 'video',
      );
      const trackIds = titles.flatMap(
        (title) => songs.find((song) => song.title === title)?.id ?? [],
      );
      playlistStore.getState().createPlaylist(name, trackIds);
    },
    { name, titles },
  );
}

function waitForLibrary(page: Page) {
  return page.waitForFunction(() => {
    const { libraryStore, playlistStore } = preview.services;
    return libraryStore.getState().isLoaded && playlistStore.getState().isLoaded;
  });
}

/** The Playlists screen must be open. */
export function openPlaylist(page: Page, name: string) {
  return page.getByRole('button', { name: `Playlist: ${name},` }).tap();
}

import type { Page } from '@playwright/test';

export const DEVICE_TRACK_IDS = {
  synced: 'device:device-long-way-round-1',
  unsynced: 'device:device-glasshouse-2',
  withoutLyrics: 'device:device-glasshouse-3',
};

/** Waits until the track is on the phone, and plays it. */
export async function playTrack(page: Page, trackId: string) {
  await page.waitForFunction(
    (id) =>
      preview.services.libraryStore.getState().tracksById.get(id)?.availability === 'playable',
    trackId,
  );
  await page.evaluate((id) => {
    const source = { kind: 'library', title: 'Songs' } as const;
    preview.services.playbackController.playTracks({ trackIds: [id], source });
  }, trackId);
}

export async function openTrackLyrics(page: Page, trackId: string) {
  await playTrack(page, trackId);
  await openLyrics(page);
}

export async function openLyrics(page: Page) {
  await page.getByRole('button', { name: /^Now playing/ }).tap();
  await page.getByRole('button', { name: 'Lyrics', exact: true }).tap();
}

export async function addLyricsFile(page: Page, contents: string | Buffer) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: 'Add lyrics file' }).tap(),
  ]);
  await fileChooser.setFiles({ name: 'song.lrc', mimeType: '', buffer: Buffer.from(contents) });
}

export function getLyricLine(page: Page, text: string) {
  return page.getByTestId('lyric-lines').getByRole('button', { name: text });
}

import type { Page } from '@playwright/test';

/** Follows through the service, for a test whose subject is not the Follow button. */
export async function followArtists(page: Page, artistIds: string[]) {
  await page.evaluate(
    (ids) => Promise.all(ids.map((id) => preview.services.artistsService.setFollowed(id, true))),
    artistIds,
  );
}

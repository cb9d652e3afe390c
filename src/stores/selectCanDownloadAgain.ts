import type { CatalogTrack } from '@/api/types';
import { isFormatOffered } from '@/core/downloads/downloadQuality';
import { getAvailability } from '@/core/downloads/downloadStatus';

import { selectMayBeRegistered, type CarryOverState } from './carryOverStore';
import type { DownloadedProduct } from './downloadStore';
import type { PurchasesState } from './purchasesStore';
import { selectCatalogEntry } from './selectCatalogEntry';
import { selectHasData } from './syncState';

/** Without the member's lists, as after a sign-out, the download's saved metadata applies. */
export function selectDownloadableTracks(
  purchases: PurchasesState,
  carryOver: CarryOverState,
  download: DownloadedProduct,
): CatalogTrack[] {
  const entry = selectHasData(purchases)
    ? selectCatalogEntry(purchases, download.product.id)
    : download;
  const availability = getAvailability(entry?.product, selectMayBeRegistered(carryOver));
  if (!entry || availability !== 'downloadable') return [];
  // The saved tracks include those that the store has withdrawn.
  return entry.tracks.filter(({ id }) => entry.product.trackIds.includes(id));
}

/** True when the store would deliver every file of `download` again, in no lower format. */
export function selectCanDownloadAgain(
  purchases: PurchasesState,
  carryOver: CarryOverState,
  download: DownloadedProduct,
): boolean {
  const tracks = selectDownloadableTracks(purchases, carryOver, download);
  return [...download.files].every(([trackId, { format }]) =>
    tracks.some((track) => track.id === trackId && isFormatOffered(track, format)),
  );
}

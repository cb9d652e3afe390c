import { formatCount } from '@/core/format/formatCount';

export const LOADING_SUBTITLE = 'Loading…';

interface PurchaseCounts {
  pendingCount: number;
  downloadableCount: number;
  totalCount: number;
}

export function describePurchases({
  pendingCount,
  downloadableCount,
  totalCount,
}: PurchaseCounts): string {
  if (pendingCount > 0) return `Downloading ${pendingCount}`;
  if (downloadableCount > 0) return `${downloadableCount} ready to download`;
  return totalCount > 0 ? formatCount(totalCount, 'purchase') : 'No purchases yet';
}

export function describeLibrary(songCount: number): string {
  return songCount > 0 ? formatCount(songCount, 'song') : 'Add music on this phone';
}

export function describePlaylists([firstName, ...otherNames]: string[]): string {
  if (firstName === undefined) return 'Make your first playlist';
  return otherNames.length > 0 ? `${firstName} and ${otherNames.length} more` : firstName;
}

interface NewsSummary {
  unreadCount: number;
  /** The unread items run to the end of the loaded pages, and a further page exists. */
  mayHaveMore: boolean;
  followsAnyArtist: boolean;
}

export function describeNews({ unreadCount, mayHaveMore, followsAnyArtist }: NewsSummary): string {
  if (unreadCount > 0) return `${unreadCount}${mayHaveMore ? '+' : ''} new this week`;
  return followsAnyArtist ? 'Up to date' : 'Find artists to follow';
}

export function describeSettings({
  preferHiRes,
  wifiOnly,
}: {
  preferHiRes: boolean;
  wifiOnly: boolean;
}): string {
  return `${preferHiRes ? 'Hi-Res' : '320k'} · ${wifiOnly ? 'Wi-Fi only' : 'Any network'}`;
}

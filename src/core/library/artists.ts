import { groupByKey, type NonEmptyArray } from '@/core/collections/groupByKey';
import { indexById } from '@/core/collections/indexById';
import { memoizeByReference } from '@/core/collections/memoizeByReference';

import { getAllAlbums, type Album } from './albums';
import { getNameKey } from './getNameKey';
import { hasLocalFile, type Track } from './track';
import type { TrackSources } from './trackSources';

export interface LibraryArtist {
  /** The name key, so that an artist on both sources is one artist. */
  id: string;
  name: string;
  phoneticName?: string;
  storeArtistId?: string;
  /** The albums that credit the artist, newest first, including those not downloaded. */
  albums: Album[];
  /** The credited songs on this phone, in album order. */
  songs: Track[];
  addedAt: number;
}

/** The tracks of one album that count as one artist's. */
interface Credit {
  name: string;
  album: Album;
  tracks: Track[];
}

/** A store track's `artistId` is its product's, so it does not apply to a guest's name. */
export function getStoreArtistId(track: Track, artistName: string): string | undefined {
  if (track.source !== 'store') return undefined;
  const productArtistKey = getNameKey(track.albumArtistName ?? track.artistName);
  return productArtistKey === getNameKey(artistName) ? track.artistId : undefined;
}

/** The album artist is credited with every track, and any other performer with their own. */
const getCredits = memoizeByReference((album: Album): Credit[] => {
  const guestTracks = groupByKey(album.tracks, (track) => getNameKey(track.artistName));
  guestTracks.delete(getNameKey(album.artistName));
  return [
    { name: album.artistName, album, tracks: album.tracks },
    ...[...guestTracks.values()].map((tracks) => ({ name: tracks[0].artistName, album, tracks })),
  ];
});

function createArtist([id, credits]: [string, NonEmptyArray<Credit>]): LibraryArtist {
  // Store albums come first, so the store's spelling of the name wins.
  const { name, tracks } = credits[0];
  credits.sort((first, second) => second.album.addedAt - first.album.addedAt);
  return {
    id,
    name,
    phoneticName: tracks.find((track) => track.artistName === name)?.phoneticArtistName,
    storeArtistId: credits
      .map((credit) => getStoreArtistId(credit.album.primaryTrack, name))
      .find((artistId) => artistId !== undefined),
    albums: credits.map((credit) => credit.album),
    songs: credits.flatMap((credit) => credit.tracks).filter(hasLocalFile),
    addedAt: credits[0].album.addedAt,
  };
}

/** Includes the artists whose purchases are not downloaded. */
export const getAllArtists = memoizeByReference((sources: TrackSources) => {
  const credits = getAllAlbums(sources).flatMap(getCredits);
  return [...groupByKey(credits, (credit) => getNameKey(credit.name))].map(createArtist);
});

/** The artists with at least one song on this phone. */
export const getLocalArtists = memoizeByReference((sources: TrackSources) =>
  getAllArtists(sources).filter((artist) => artist.songs.length > 0),
);

export function findArtist(sources: TrackSources, artistName: string): LibraryArtist | undefined {
  return indexById(getAllArtists(sources)).get(getNameKey(artistName));
}

/** Returns a track of the first album that has a cover, to stand in for an artist image. */
export function findCoverTrack(albums: Album[]): Track | undefined {
  return albums.find((album) => album.primaryTrack.artworkUri)?.primaryTrack;
}

import { DEMO_DEVICE_TRACKS, type DemoDeviceTrack } from '../catalog/deviceTracks';

const TRACKS_PER_ALBUM = 10;
const ALBUMS_PER_ARTIST = 4;

// The lengths are coprime, so consecutive indexes pair every adjective with every noun.
const ADJECTIVES = (
  'Amber Bright Copper Distant Early Faded Golden Hollow Indigo Jade Kind Lunar Misty Northern ' +
  'Open Pale Quiet Restless Silver Tender Urban Velvet Winter Yellow Zinc あおい しずかな ヒカリ 夜の'
).split(' ');
const NOUNS = (
  'Avenue Bridge Canyon Dream Engine Ferry Garden Harbour Island Journey Kite Lantern Meadow ' +
  'Notebook Orchard Parade River Signal Tide Umbrella Valley Window Year'
).split(' ');

/** Returns the same tracks for the same `trackCount`. They reuse the demo tracks' files. */
export function generateDeviceTracks(trackCount: number): DemoDeviceTrack[] {
  return Array.from({ length: trackCount }, (_, trackIndex) => {
    const albumIndex = Math.floor(trackIndex / TRACKS_PER_ALBUM);
    const artistName = generateName(Math.floor(albumIndex / ALBUMS_PER_ARTIST));
    return {
      ...getCyclicItem(DEMO_DEVICE_TRACKS, albumIndex),
      id: `generated-${trackIndex}`,
      title: `${generateName(trackIndex)} No. ${trackIndex + 1}`,
      artistName,
      albumArtistName: artistName,
      albumTitle: `${generateName(albumIndex)} Sessions`,
      trackNumber: (trackIndex % TRACKS_PER_ALBUM) + 1,
      addedDaysAgo: albumIndex,
    };
  });
}

function generateName(index: number): string {
  return `${getCyclicItem(ADJECTIVES, index)} ${getCyclicItem(NOUNS, index)}`;
}

function getCyclicItem<Item>(items: Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) {
    throw new Error('items must not be empty');
  }
  return item;
}

import fc from 'fast-check';

import { buildDeviceTrack, buildStoreTrack } from '@test/factories';

import { EMPTY_TRACK_COLLECTION, replaceProductTracks, replaceSources } from './trackCollection';

const PRODUCT_IDS = ['a', 'b', 'c'];
const TRACK_NUMBERS = [1, 2, 3];
const DEVICE_TRACK = buildDeviceTrack();
const TRACK_IDS = [
  DEVICE_TRACK.id,
  ...PRODUCT_IDS.flatMap((productId) => TRACK_NUMBERS.map((number) => productId + number)),
];
const DEVICE_COLLECTION = replaceSources(EMPTY_TRACK_COLLECTION, { deviceTracks: [DEVICE_TRACK] });

const productChangeArbitrary = fc
  .tuple(
    fc.constantFrom(...PRODUCT_IDS),
    fc.oneof(fc.constant(TRACK_NUMBERS), fc.shuffledSubarray(TRACK_NUMBERS)),
    fc.subarray(TRACK_NUMBERS),
  )
  .map(([productId, trackNumbers, downloadedNumbers]) => ({
    productId,
    tracks: trackNumbers.map((number) =>
      buildStoreTrack({
        id: productId + number,
        productId,
        availability: downloadedNumbers.includes(number) ? 'playable' : 'notDownloaded',
      }),
    ),
  }));

function getContents({ sources, tracksById, songs }) {
  return {
    storeTrackIds: sources.storeTracks.map(({ id }) => id).sort(),
    songIds: songs.map(({ id }) => id).sort(),
    tracks: TRACK_IDS.map((id) => tracksById.get(id)),
  };
}

test('replacing products one at a time equals replacing the sources at once', () => {
  fc.assert(
    fc.property(fc.array(productChangeArbitrary), (changes) => {
      const tracksByProductId = new Map(
        changes.map(({ productId, tracks }) => [productId, tracks]),
      );
      const storeTracks = [...tracksByProductId.values()].flat();

      const collection = changes.reduce(
        (current, { productId, tracks }) => replaceProductTracks(current, productId, tracks),
        DEVICE_COLLECTION,
      );

      const expectedCollection = replaceSources(DEVICE_COLLECTION, { storeTracks });
      expect(getContents(collection)).toEqual(getContents(expectedCollection));
    }),
    { seed: 1 },
  );
});

describe('a product with one track', () => {
  const track = buildStoreTrack({ availability: 'notDownloaded' });
  const collection = replaceSources(EMPTY_TRACK_COLLECTION, { storeTracks: [track] });

  test('keeps the collection when the track is the same object', () => {
    expect(replaceProductTracks(collection, track.productId, [track])).toBe(collection);
  });

  test('is not indexed again when the track is downloaded', () => {
    const downloadedTrack = { ...track, availability: 'playable' };

    const result = replaceProductTracks(collection, track.productId, [downloadedTrack]);

    expect(result.storeTrackIndexes).toBe(collection.storeTrackIndexes);
  });
});

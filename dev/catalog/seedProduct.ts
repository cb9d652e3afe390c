import { getDeliveredQuality, REQUESTED_QUALITIES } from '../../server/src/purchases/eligibility';
import type { AdminClient } from './adminClient';
import type { DemoProduct, DemoTrack } from './demoProducts';
import { getMediaPath } from './mediaPaths';
import { buildLyricLines } from './music/buildLyricLines';

export interface SeedOptions {
  adminClient: AdminClient;
  audioDirectory: string;
}

async function uploadTrack(
  { adminClient, audioDirectory }: SeedOptions,
  { type, lyricTiming }: DemoProduct,
  { id, composition }: DemoTrack & { id: string },
): Promise<void> {
  const qualities = REQUESTED_QUALITIES.map((quality) => getDeliveredQuality(type, quality));
  for (const quality of new Set(qualities)) {
    const filePath = getMediaPath(audioDirectory, composition.id, quality);
    await adminClient.putTrackMedia(id, quality, filePath);
  }

  const lines = buildLyricLines(composition).map((line) =>
    lyricTiming === 'line' ? { ...line, words: undefined } : line,
  );
  if (type !== 'videoClip' && lines.length > 0) await adminClient.putTrackLyrics(id, { lines });
}

/** Publishes a product with its media and lyrics. Track ids are `<productId>-<trackNumber>`. */
export async function seedProduct(options: SeedOptions, product: DemoProduct): Promise<void> {
  const { id, isIneligible, lyricTiming, ...productFields } = product;
  const tracks = product.tracks.map((track, trackIndex) => ({
    ...track,
    id: `${id}-${trackIndex + 1}`,
    discNumber: 1,
    trackNumber: trackIndex + 1,
  }));

  await options.adminClient.putProduct(id, {
    ...productFields,
    multiDeviceEligible: !isIneligible,
    carryOverEligible: !isIneligible,
    tracks: tracks.map(({ composition, ...trackFields }) => trackFields),
  });
  await Promise.all(tracks.map((track) => uploadTrack(options, product, track)));
}

import sharp from 'sharp';
import { groupBy } from '../groupBy.ts';

const SAMPLE_EDGE_LENGTH = 24;
const CHANNEL_COUNT = 3;
const BUCKET_WIDTH = 64;

function getChroma(pixel: Buffer): number {
  return Math.max(...pixel) - Math.min(...pixel);
}

function getTotalChroma(pixels: Buffer[]): number {
  return pixels.reduce((total, pixel) => total + getChroma(pixel), 0);
}

function getBucketKey(pixel: Buffer): string {
  return pixel.map((channel) => Math.floor(channel / BUCKET_WIDTH)).join();
}

function findMaximum<Item>(items: Item[], getScore: (item: Item) => number): Item {
  return items.reduce((best, item) => (getScore(item) > getScore(best) ? item : best));
}

async function samplePixels(imagePath: string): Promise<Buffer[]> {
  const channels = await sharp(imagePath)
    .resize(SAMPLE_EDGE_LENGTH, SAMPLE_EDGE_LENGTH, { fit: 'fill', kernel: 'linear' })
    .raw()
    .toBuffer();
  return Array.from({ length: SAMPLE_EDGE_LENGTH ** 2 }, (_, index) =>
    channels.subarray(index * CHANNEL_COUNT, (index + 1) * CHANNEL_COUNT),
  );
}

/** Returns the most vivid colour of a JPEG as #RRGGBB, weighting similar colours by their area. */
export async function extractSeedColor(imagePath: string): Promise<string> {
  const buckets = groupBy(await samplePixels(imagePath), getBucketKey);
  const dominantBucket = findMaximum([...buckets.values()], getTotalChroma);
  return `#${findMaximum(dominantBucket, getChroma).toString('hex').toUpperCase()}`;
}

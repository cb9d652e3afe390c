import sharp from 'sharp';

const SAMPLE_EDGE_LENGTH = 12;
const CHANNEL_COUNT = 3;

function getChroma(pixel: Buffer): number {
  return Math.max(...pixel) - Math.min(...pixel);
}

/** Returns the most vivid colour of a JPEG as #RRGGBB. Downsampling averages small details away. */
export async function extractSeedColor(imagePath: string): Promise<string> {
  const pixels = await sharp(imagePath)
    .resize(SAMPLE_EDGE_LENGTH, SAMPLE_EDGE_LENGTH, { fit: 'fill', kernel: 'linear' })
    .raw()
    .toBuffer();

  let seedPixel = pixels.subarray(0, CHANNEL_COUNT);
  for (let offset = CHANNEL_COUNT; offset < pixels.length; offset += CHANNEL_COUNT) {
    const pixel = pixels.subarray(offset, offset + CHANNEL_COUNT);
    if (getChroma(pixel) > getChroma(seedPixel)) seedPixel = pixel;
  }
  return `#${seedPixel.toString('hex').toUpperCase()}`;
}

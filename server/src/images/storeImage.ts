import { rename, writeFile } from 'node:fs/promises';
import type { Request } from 'express';
import sharp from 'sharp';
import type { Config } from '../config.ts';
import { ValidationError } from '../http/problem.ts';
import {
  getImagePath,
  IMAGE_SIZES,
  withTemporaryPath,
  type ImageSize,
} from '../media/fileStorage.ts';
import { writeUpload } from '../media/writeUpload.ts';

const MAX_IMAGE_BYTES = 20 * 1024 ** 2;
const MAX_IMAGE_PIXELS = 50_000_000;
const MAX_EDGE_LENGTHS: Record<ImageSize, number> = { full: 1400, thumbnail: 400 };
const JPEG_QUALITY = 85;

// libvips' cache would keep handles to deleted uploads open.
sharp.cache(false);
// Only these three decoders ever see an upload.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpeg', 'VipsForeignLoadPng', 'VipsForeignLoadWebp'] });

async function resizeImage(uploadPath: string, size: ImageSize): Promise<Buffer> {
  const edgeLength = MAX_EDGE_LENGTHS[size];
  try {
    return await sharp(uploadPath, { limitInputPixels: MAX_IMAGE_PIXELS, autoOrient: true })
      .resize(edgeLength, edgeLength, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer();
  } catch {
    throw new ValidationError({
      field: 'body',
      message: `Expected a JPEG, PNG or WebP image of at most ${MAX_IMAGE_PIXELS} pixels`,
    });
  }
}

function writeFileAtomically(config: Config, filePath: string, content: Buffer): Promise<void> {
  return withTemporaryPath(config, async (temporaryPath) => {
    await writeFile(temporaryPath, content, { flush: true });
    await rename(temporaryPath, filePath);
  });
}

/** Stores the request body in every image size and returns the digest that names them. */
export function storeImage(config: Config, request: Request): Promise<string> {
  return withTemporaryPath(config, async (uploadPath) => {
    const { digest } = await writeUpload(request, uploadPath, MAX_IMAGE_BYTES);
    for (const size of IMAGE_SIZES) {
      const image = await resizeImage(uploadPath, size);
      await writeFileAtomically(config, getImagePath(config, digest, size), image);
    }
    return digest;
  });
}

import { rename } from 'node:fs/promises';
import type { Request } from 'express';
import { parseFile, type IFormat } from 'music-metadata';
import type { Config } from '../config.ts';
import { ValidationError } from '../http/problem.ts';
import type { MediaQuality } from '../purchases/eligibility.ts';
import { getMediaPath, withTemporaryPath } from './fileStorage.ts';
import { writeUpload } from './writeUpload.ts';

const MAX_MEDIA_BYTES = 4 * 1024 ** 3;
// music-metadata names an MP4 container by its brands, such as `isom/avc1/mp41`.
const MP4_BRAND_PATTERN = /\b(iso|mp4)/;

const EXPECTED_FORMATS: Record<
  MediaQuality,
  { description: string; matchesFormat(format: IFormat): boolean }
> = {
  hiRes: { description: 'a FLAC file', matchesFormat: ({ container }) => container === 'FLAC' },
  k320: { description: 'an MP3 file', matchesFormat: ({ codec }) => codec === 'MPEG 1 Layer 3' },
  video: {
    description: 'an MP4 file with a video track',
    matchesFormat: ({ hasVideo = false, container = '' }) =>
      hasVideo && MP4_BRAND_PATTERN.test(container),
  },
};

async function readMediaProperties(filePath: string, quality: MediaQuality) {
  const { description, matchesFormat } = EXPECTED_FORMATS[quality];
  const formatError = new ValidationError({
    field: 'body',
    message: `Expected ${description} for quality ${quality}`,
  });

  const { format } = await parseFile(filePath, { duration: true, skipCovers: true }).catch(() => {
    throw formatError;
  });
  const durationMs = Math.round((format.duration ?? 0) * 1000);
  // A header with a sample rate of 0 gives an infinite duration.
  const hasValidDuration = durationMs > 0 && Number.isSafeInteger(durationMs);
  if (!matchesFormat(format) || !hasValidDuration) throw formatError;

  return {
    durationMs,
    bitDepth: quality === 'hiRes' ? (format.bitsPerSample ?? null) : null,
    sampleRateHz: quality === 'video' ? null : (format.sampleRate ?? null),
  };
}

/** Stores the request body under its digest, once it is complete and of the expected format. */
export function storeMedia(config: Config, request: Request, quality: MediaQuality) {
  return withTemporaryPath(config, async (temporaryPath) => {
    const upload = await writeUpload(request, temporaryPath, MAX_MEDIA_BYTES);
    const properties = await readMediaProperties(temporaryPath, quality);
    await rename(temporaryPath, getMediaPath(config, upload.digest));
    return { ...upload, ...properties };
  });
}

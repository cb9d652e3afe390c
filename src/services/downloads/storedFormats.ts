import { z } from 'zod';

import { catalogTrackSchema, productSchema } from '@/api/storedSchemas';
import { mediaFormatSchema } from '@/core/downloads/downloadedFile';
import type { LyricLine } from '@/core/lyrics/lyrics';
import type { StoredFormat } from '@/core/storage/versionedJson';

export const catalogEntrySchema = z.object({
  product: productSchema,
  tracks: z.array(catalogTrackSchema),
});

const metadataSchema = catalogEntrySchema.extend({
  /** By file name. A record only describes a container: the file decides whether it exists. */
  containers: z.record(
    z.string(),
    z.object({ format: mediaFormatSchema, bytes: z.number(), downloadedAt: z.number() }),
  ),
  attachmentVersions: z.record(z.string(), z.string()),
});

export type ProductMetadata = z.infer<typeof metadataSchema>;

export const METADATA_FORMAT: StoredFormat<ProductMetadata> = {
  version: 1,
  schema: metadataSchema,
};

export const LYRICS_FORMAT: StoredFormat<LyricLine[]> = {
  version: 1,
  schema: z.array(
    z.object({
      startMs: z.number(),
      endMs: z.number().optional(),
      text: z.string(),
      words: z
        .array(z.object({ startMs: z.number(), endMs: z.number(), text: z.string() }))
        .optional(),
      phoneticText: z.string().optional(),
      translation: z.string().optional(),
    }),
  ),
};

import { z } from 'zod';
import { releaseSchema } from '../catalog/catalogSchemas.ts';
import { idSchema, nameSchema, nonNegativeIntegerSchema } from '../http/commonSchemas.ts';

export const adminArtistSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    phoneticName: z.string().optional(),
    imageUrl: z.url().optional(),
    imageThumbnailUrl: z.url().optional(),
    latestCoverUrl: z
      .url()
      .optional()
      .meta({ description: 'List-size cover of the newest release, for artists without an image' }),
    externalArtistId: nonNegativeIntegerSchema.optional(),
    storeUrl: z.url(),
  })
  .meta({ id: 'AdminArtist' });

export const artistSchema = adminArtistSchema
  .extend({ followed: z.boolean() })
  .meta({ id: 'Artist' });

export const artistDetailSchema = artistSchema
  .extend({ latestReleases: z.array(releaseSchema) })
  .meta({ id: 'ArtistDetail' });

export const artistInputSchema = z
  .strictObject({
    name: nameSchema,
    phoneticName: nameSchema.optional(),
    externalArtistId: nonNegativeIntegerSchema.optional(),
  })
  .meta({ id: 'ArtistInput' });

export type AdminArtist = z.infer<typeof adminArtistSchema>;
export type Artist = z.infer<typeof artistSchema>;
export type ArtistInput = z.infer<typeof artistInputSchema>;

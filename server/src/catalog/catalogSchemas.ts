import { z } from 'zod';
import {
  dateSchema,
  idSchema,
  nameSchema,
  nonNegativeIntegerSchema,
} from '../http/commonSchemas.ts';
import { MEDIA_QUALITIES, PRODUCT_TYPES } from '../purchases/eligibility.ts';

const MAX_TRACK_COUNT = 500;

const ordinalSchema = z.int().min(1).max(9999);

export const productTypeSchema = z.enum(PRODUCT_TYPES).meta({ id: 'ProductType' });
export const mediaQualitySchema = z.enum(MEDIA_QUALITIES).meta({ id: 'MediaQuality' });

const themeSongSchema = z
  .strictObject({ category: z.enum(['tv', 'ad', 'film', 'anime']), title: nameSchema })
  .meta({ id: 'ThemeSong' });

export const releaseSchema = z
  .object({
    id: idSchema,
    type: productTypeSchema,
    title: z.string(),
    releaseDate: dateSchema,
    coverUrl: z.url().optional(),
    coverThumbnailUrl: z.url().optional(),
    storeUrl: z.url(),
  })
  .meta({ id: 'Release' });

export const catalogProductSchema = releaseSchema.extend({
  artistId: idSchema,
  artistName: z.string(),
  seedColor: z.string().meta({ description: "The cover's most vivid colour, as #RRGGBB" }),
  multiDeviceEligible: z.boolean(),
  carryOverEligible: z.boolean(),
  themeSong: themeSongSchema.optional(),
});

export const catalogTrackSchema = z.object({
  id: idSchema,
  title: z.string(),
  phoneticTitle: z.string().optional(),
  artistName: z.string(),
  discNumber: ordinalSchema,
  trackNumber: ordinalSchema,
  durationMs: nonNegativeIntegerSchema.meta({ description: '0 until media is uploaded' }),
  quality: mediaQualitySchema.meta({ description: 'The best quality that can be delivered' }),
  bitDepth: z.int().optional(),
  sampleRateHz: z.int().optional(),
  hasLyrics: z.boolean(),
  lyricsRevision: nonNegativeIntegerSchema.meta({
    description: '0 without lyrics; changes whenever the lyrics do',
  }),
});

export const adminProductSchema = catalogProductSchema
  .extend({
    tracks: z.array(
      catalogTrackSchema
        .extend({ uploadedQualities: z.array(mediaQualitySchema) })
        .meta({ id: 'AdminTrack' }),
    ),
  })
  .meta({ id: 'AdminProduct' });

export const adminProductPageSchema = z
  .object({ items: z.array(adminProductSchema), nextCursor: z.string().nullable() })
  .meta({ id: 'AdminProductPage' });

const trackInputSchema = z
  .strictObject({
    id: idSchema,
    title: nameSchema,
    phoneticTitle: nameSchema.optional(),
    artistName: nameSchema.optional().meta({ description: "Defaults to the product's artist" }),
    discNumber: ordinalSchema,
    trackNumber: ordinalSchema,
  })
  .meta({ id: 'TrackInput' });

function hasUniqueValues(values: string[]): boolean {
  return new Set(values).size === values.length;
}

export const productInputSchema = z
  .strictObject({
    type: productTypeSchema,
    title: nameSchema,
    artistId: idSchema,
    releaseDate: dateSchema,
    multiDeviceEligible: z.boolean(),
    carryOverEligible: z.boolean(),
    themeSong: themeSongSchema.optional(),
    tracks: z
      .array(trackInputSchema)
      .min(1)
      .max(MAX_TRACK_COUNT)
      .refine((tracks) => hasUniqueValues(tracks.map((track) => track.id)), 'Duplicate track id')
      .refine(
        (tracks) =>
          hasUniqueValues(tracks.map((track) => `${track.discNumber}/${track.trackNumber}`)),
        'Duplicate discNumber and trackNumber',
      ),
  })
  .meta({ id: 'ProductInput' });

export type ThemeSong = z.infer<typeof themeSongSchema>;
export type Release = z.infer<typeof releaseSchema>;
export type CatalogProduct = z.infer<typeof catalogProductSchema>;
export type CatalogTrack = z.infer<typeof catalogTrackSchema>;
export type AdminProduct = z.infer<typeof adminProductSchema>;
export type TrackInput = z.infer<typeof trackInputSchema>;
export type ProductInput = z.infer<typeof productInputSchema>;

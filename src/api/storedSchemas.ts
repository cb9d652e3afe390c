import { z } from 'zod';

import { mediaFormatSchema } from '@/core/downloads/downloadedFile';

import type { Account, Artist, CatalogTrack, Product, Tokens } from './types';

// These validate API values that were saved on the phone. A field that the API gains later must be
// optional or have a default here, so that values saved by an earlier release stay readable.

export const accountSchema = z.object({
  id: z.string(),
  memberId: z.string(),
  displayName: z.string(),
  clubMember: z.boolean(),
}) satisfies z.ZodType<Account>;

export const tokensSchema = z.object({
  accessToken: z.string(),
  tokenExpiresAt: z.string(),
  refreshToken: z.string(),
}) satisfies z.ZodType<Tokens>;

export const productTypeSchema = z.enum([
  'single',
  'hiResSingle',
  'album',
  'hiResAlbum',
  'fullRingtoneSong',
  'fullPlusRingtoneSong',
  'videoClip',
  'shortRingtoneSong',
]);

export const productSchema = z.object({
  id: z.string(),
  type: productTypeSchema,
  title: z.string(),
  artistId: z.string(),
  artistName: z.string(),
  coverUrl: z.string().optional(),
  coverThumbnailUrl: z.string().optional(),
  seedColor: z.string(),
  storeUrl: z.string(),
  releaseDate: z.string(),
  themeSong: z
    .object({ category: z.enum(['tv', 'ad', 'film', 'anime']), title: z.string() })
    .optional(),
  purchasedAt: z.string(),
  purchaseChannel: z.enum(['smartphone', 'pc', 'console', 'featurePhone']),
  multiDeviceEligible: z.boolean(),
  carryOverEligible: z.boolean(),
  downloadEligibility: z.enum(['multiDevice', 'carryOver', 'none']),
  downloadBytes: z.object({ hiRes: z.number(), k320: z.number() }),
  trackIds: z.array(z.string()),
}) satisfies z.ZodType<Product>;

export const catalogTrackSchema = z.object({
  id: z.string(),
  productId: z.string(),
  title: z.string(),
  phoneticTitle: z.string().optional(),
  artistId: z.string(),
  artistName: z.string(),
  albumTitle: z.string(),
  discNumber: z.number(),
  trackNumber: z.number(),
  durationMs: z.number(),
  ...mediaFormatSchema.shape,
  hasLyrics: z.boolean(),
  lyricsRevision: z.number(),
}) satisfies z.ZodType<CatalogTrack>;

export const artistSchema = z.object({
  id: z.string(),
  name: z.string(),
  phoneticName: z.string().optional(),
  imageUrl: z.string().optional(),
  imageThumbnailUrl: z.string().optional(),
  latestCoverUrl: z.string().optional(),
  storeUrl: z.string(),
  followed: z.boolean(),
}) satisfies z.ZodType<Artist>;

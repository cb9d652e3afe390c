import { z } from 'zod';
import { toRelease } from '../catalog/catalogMappers.ts';
import { listLatestReleases } from '../catalog/productRepository.ts';
import { assertResourceExists } from '../database/existenceAssertions.ts';
import { createTextSchema, idParamsSchema, idSchema } from '../http/commonSchemas.ts';
import { NotFoundError } from '../http/problem.ts';
import { defineAdminRoute, defineMemberRoute, noInputSchema } from '../http/route.ts';
import { storeImage } from '../images/storeImage.ts';
import { toAdminArtist, toArtist } from './artistMappers.ts';
import {
  findArtist,
  listArtistsById,
  saveArtist,
  saveArtistImage,
  searchArtists,
} from './artistRepository.ts';
import {
  adminArtistSchema,
  artistDetailSchema,
  artistInputSchema,
  artistSchema,
} from './artistSchemas.ts';
import { followArtist, listFollowedArtistIds, unfollowArtist } from './followRepository.ts';

const MAX_QUERY_LENGTH = 255;

const searchQuerySchema = z.object({ query: createTextSchema(MAX_QUERY_LENGTH).trim().optional() });
const newArtistParamsSchema = z.object({
  id: idSchema.refine((id) => id !== 'following', 'Reserved by GET /artists/following'),
});

export const artistRoutes = [
  defineMemberRoute({
    operationId: 'searchArtists',
    method: 'get',
    path: '/artists',
    summary: 'List up to 50 artists whose name or phonetic name contains the query',
    input: z.object({ query: searchQuerySchema }),
    output: z.array(artistSchema),
    async handle({ query: { query = '' } }, { config, database, session }) {
      const artists = await searchArtists(database, session.memberId, query);
      return artists.map((artist) => toArtist(config, artist));
    },
  }),

  defineMemberRoute({
    operationId: 'listFollowedArtists',
    method: 'get',
    path: '/artists/following',
    summary: 'List the followed artists by name',
    input: noInputSchema,
    output: z.array(artistSchema),
    async handle(_input, { config, database, session }) {
      const artistIds = await listFollowedArtistIds(database, session.memberId);
      const artists = await listArtistsById(database, session.memberId, artistIds);
      return artists.map((artist) => toArtist(config, artist));
    },
  }),

  defineMemberRoute({
    operationId: 'getArtist',
    method: 'get',
    path: '/artists/{id}',
    summary: 'Read an artist with the latest releases',
    input: z.object({ params: idParamsSchema }),
    output: artistDetailSchema,
    problems: ['not_found'],
    async handle({ params }, { config, database, session }) {
      const [artist] = await listArtistsById(database, session.memberId, [params.id]);
      if (!artist) throw new NotFoundError('Artist', params.id);
      const releases = await listLatestReleases(database, artist.id);
      return {
        ...toArtist(config, artist),
        latestReleases: releases.map((release) => toRelease(config, release)),
      };
    },
  }),

  defineMemberRoute({
    operationId: 'followArtist',
    method: 'put',
    path: '/artists/{id}/follow',
    summary: 'Follow an artist',
    input: z.object({ params: idParamsSchema }),
    problems: ['not_found', 'follow_limit_reached'],
    handle: ({ params }, { database, session }) =>
      followArtist(database, session.memberId, params.id),
  }),

  defineMemberRoute({
    operationId: 'unfollowArtist',
    method: 'delete',
    path: '/artists/{id}/follow',
    summary: 'Stop following an artist',
    input: z.object({ params: idParamsSchema }),
    handle: ({ params }, { database, session }) =>
      unfollowArtist(database, session.memberId, params.id),
  }),

  defineAdminRoute({
    operationId: 'getAdminArtist',
    method: 'get',
    path: '/admin/artists/{id}',
    summary: 'Read an artist',
    input: z.object({ params: idParamsSchema }),
    output: adminArtistSchema,
    problems: ['not_found'],
    async handle({ params }, { config, database }) {
      const artist = await findArtist(database, params.id);
      if (!artist) throw new NotFoundError('Artist', params.id);
      return toAdminArtist(config, artist);
    },
  }),

  defineAdminRoute({
    operationId: 'putArtist',
    method: 'put',
    path: '/admin/artists/{id}',
    summary: 'Create or replace an artist',
    input: z.object({ params: newArtistParamsSchema, body: artistInputSchema }),
    handle: ({ params, body }, { database }) => saveArtist(database, params.id, body),
  }),

  defineAdminRoute({
    operationId: 'putArtistImage',
    method: 'put',
    path: '/admin/artists/{id}/image',
    summary: "Upload an artist's image as JPEG, PNG or WebP",
    input: z.object({ params: idParamsSchema }),
    bodyFormat: 'binary',
    problems: ['not_found', 'payload_too_large'],
    async handle({ params }, { config, database, request }) {
      await assertResourceExists(database, 'Artist', params.id);
      await saveArtistImage(database, params.id, await storeImage(config, request));
    },
  }),
];

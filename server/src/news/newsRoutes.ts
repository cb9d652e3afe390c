import { z } from 'zod';
import { listFollowedArtistIds } from '../artists/followRepository.ts';
import type { Config } from '../config.ts';
import { assertResourceExists } from '../database/existenceAssertions.ts';
import { idParamsSchema } from '../http/commonSchemas.ts';
import { loadPage } from '../http/loadPage.ts';
import { defineAdminRoute, defineMemberRoute } from '../http/route.ts';
import { getImageUrl, getProductStoreUrl } from '../http/urls.ts';
import { storeImage } from '../images/storeImage.ts';
import {
  deleteNewsItem,
  listNews,
  saveNewsImage,
  saveNewsItem,
  type NewsRow,
} from './newsRepository.ts';
import {
  formatNewsCursor,
  newsCursorSchema,
  newsInputSchema,
  newsPageSchema,
  type NewsItem,
} from './newsSchemas.ts';

const NEWS_PAGE_SIZE = 20;

function toNewsItem(config: Config, row: NewsRow): NewsItem {
  const imageDigest = row.imageDigest ?? row.coverDigest ?? row.artistImageDigest;
  const productUrl = row.productId ? getProductStoreUrl(config, row.productId) : undefined;
  return {
    id: row.id,
    artistId: row.artistId,
    artistName: row.artistName,
    kind: row.kind,
    title: row.title,
    date: row.date,
    body: row.body ?? undefined,
    imageUrl: getImageUrl(config, imageDigest, 'full'),
    imageThumbnailUrl: getImageUrl(config, imageDigest, 'thumbnail'),
    linkUrl: row.linkUrl ?? productUrl,
    productId: row.productId ?? undefined,
  };
}

export const newsRoutes = [
  defineMemberRoute({
    operationId: 'listNews',
    method: 'get',
    path: '/news',
    summary: 'List the news of followed artists, newest first',
    input: z.object({ query: z.object({ cursor: newsCursorSchema.optional() }) }),
    output: newsPageSchema,
    async handle({ query: { cursor } }, { config, database, session }) {
      const artistIds = await listFollowedArtistIds(database, session.memberId);
      const { rows, nextCursor } = await loadPage<NewsRow>({
        pageSize: NEWS_PAGE_SIZE,
        listRows: (limit) => listNews(database, { artistIds, cursor, limit }),
        getCursor: formatNewsCursor,
      });
      return { items: rows.map((row) => toNewsItem(config, row)), nextCursor };
    },
  }),

  defineAdminRoute({
    operationId: 'putNewsItem',
    method: 'put',
    path: '/admin/news/{id}',
    summary: 'Create or replace a news item',
    input: z.object({ params: idParamsSchema, body: newsInputSchema }),
    handle: ({ params, body }, { database }) => saveNewsItem(database, params.id, body),
  }),

  defineAdminRoute({
    operationId: 'deleteNewsItem',
    method: 'delete',
    path: '/admin/news/{id}',
    summary: 'Delete a news item',
    input: z.object({ params: idParamsSchema }),
    handle: ({ params }, { database }) => deleteNewsItem(database, params.id),
  }),

  defineAdminRoute({
    operationId: 'putNewsImage',
    method: 'put',
    path: '/admin/news/{id}/image',
    summary: "Upload a news item's image as JPEG, PNG or WebP",
    input: z.object({ params: idParamsSchema }),
    bodyFormat: 'binary',
    problems: ['not_found', 'payload_too_large'],
    async handle({ params }, { config, database, request }) {
      await assertResourceExists(database, 'NewsItem', params.id);
      await saveNewsImage(database, params.id, await storeImage(config, request));
    },
  }),
];

import { z } from 'zod';
import { assertResourceExists } from '../database/existenceAssertions.ts';
import { idParamsSchema, idSchema } from '../http/commonSchemas.ts';
import { loadPage } from '../http/loadPage.ts';
import { NotFoundError } from '../http/problem.ts';
import { defineAdminRoute } from '../http/route.ts';
import { extractSeedColor } from '../images/extractSeedColor.ts';
import { storeImage } from '../images/storeImage.ts';
import { getImagePath } from '../media/fileStorage.ts';
import { storeMedia } from '../media/storeMedia.ts';
import { toAdminProduct } from './catalogMappers.ts';
import {
  adminProductPageSchema,
  adminProductSchema,
  mediaQualitySchema,
  productInputSchema,
} from './catalogSchemas.ts';
import {
  findProduct,
  listProductsAfter,
  saveProduct,
  saveProductCover,
} from './productRepository.ts';
import { attachTracks, listTracks, saveTrackMedia } from './trackRepository.ts';

const PRODUCT_PAGE_SIZE = 100;

export const catalogRoutes = [
  defineAdminRoute({
    operationId: 'listAdminProducts',
    method: 'get',
    path: '/admin/products',
    summary: 'List the catalog in id order',
    input: z.object({ query: z.object({ cursor: idSchema.optional() }) }),
    output: adminProductPageSchema,
    async handle({ query }, { config, database }) {
      const { rows, nextCursor } = await loadPage({
        pageSize: PRODUCT_PAGE_SIZE,
        listRows: (limit) => listProductsAfter(database, query.cursor ?? '', limit),
        getCursor: (product) => product.id,
      });
      const entries = await attachTracks(database, rows);
      const items = entries.map(({ product, tracks }) => toAdminProduct(config, product, tracks));
      return { items, nextCursor };
    },
  }),

  defineAdminRoute({
    operationId: 'getAdminProduct',
    method: 'get',
    path: '/admin/products/{id}',
    summary: 'Read a product with its tracks',
    input: z.object({ params: idParamsSchema }),
    output: adminProductSchema,
    problems: ['not_found'],
    async handle({ params }, { config, database }) {
      const product = await findProduct(database, params.id);
      if (!product) throw new NotFoundError('Product', params.id);
      return toAdminProduct(config, product, await listTracks(database, [product.id]));
    },
  }),

  defineAdminRoute({
    operationId: 'putProduct',
    method: 'put',
    path: '/admin/products/{id}',
    summary: 'Create or replace a product. An omitted track is deleted with its media and lyrics',
    input: z.object({ params: idParamsSchema, body: productInputSchema }),
    problems: ['track_id_in_use'],
    handle: ({ params, body }, { database }) => saveProduct(database, params.id, body),
  }),

  defineAdminRoute({
    operationId: 'putProductCover',
    method: 'put',
    path: '/admin/products/{id}/cover',
    summary: 'Upload a cover as JPEG, PNG or WebP',
    input: z.object({ params: idParamsSchema }),
    bodyFormat: 'binary',
    problems: ['not_found', 'payload_too_large'],
    async handle({ params }, { config, database, request }) {
      await assertResourceExists(database, 'Product', params.id);
      const coverDigest = await storeImage(config, request);
      const seedColor = await extractSeedColor(getImagePath(config, coverDigest, 'thumbnail'));
      await saveProductCover(database, params.id, { coverDigest, seedColor });
    },
  }),

  defineAdminRoute({
    operationId: 'putTrackMedia',
    method: 'put',
    path: '/admin/tracks/{id}/media/{quality}',
    summary: 'Upload media: FLAC for hiRes, MP3 for k320, MP4 for video',
    input: z.object({ params: idParamsSchema.extend({ quality: mediaQualitySchema }) }),
    bodyFormat: 'binary',
    problems: ['not_found', 'payload_too_large'],
    async handle({ params: { id, quality } }, { config, database, request }) {
      await assertResourceExists(database, 'Track', id);
      const media = await storeMedia(config, request, quality);
      await saveTrackMedia(database, { trackId: id, quality, ...media });
    },
  }),
];

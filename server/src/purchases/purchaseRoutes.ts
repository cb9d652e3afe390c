import { z } from 'zod';
import { idSchema } from '../http/commonSchemas.ts';
import { defineAdminRoute, defineMemberRoute, noInputSchema } from '../http/route.ts';
import { deletePurchase, savePurchase } from './purchaseRepository.ts';
import { purchaseInputSchema, purchasesSchema } from './purchaseSchemas.ts';
import { getPurchasesEtag, loadPurchases } from './purchaseService.ts';

const purchaseParamsSchema = z.object({ memberId: idSchema, productId: idSchema });

export const purchaseRoutes = [
  defineMemberRoute({
    operationId: 'getPurchases',
    method: 'get',
    path: '/purchases',
    summary: "List the member's purchases, newest first",
    input: noInputSchema,
    responses: {
      200: {
        description: 'OK',
        headers: z.object({ ETag: z.string() }),
        content: { 'application/json': { schema: purchasesSchema } },
      },
      304: { description: 'If-None-Match holds the current ETag' },
    },
    async handle(_input, context) {
      const { request, response } = context;
      // Read before the body: a concurrent write then causes a refetch instead of a stale 304.
      const etag = await getPurchasesEtag(context);

      // `request.fresh` is false whenever the client also sends Cache-Control: no-cache.
      if (request.get('If-None-Match')?.includes(etag)) {
        response.status(304).set('ETag', etag).end();
        return;
      }
      const purchases = await loadPurchases(context);
      response.set('ETag', etag).json(purchases);
    },
  }),

  defineAdminRoute({
    operationId: 'putPurchase',
    method: 'put',
    path: '/admin/members/{memberId}/purchases/{productId}',
    summary: 'Record a purchase',
    input: z.object({ params: purchaseParamsSchema, body: purchaseInputSchema }),
    problems: ['not_found'],
    handle: ({ params, body }, { database }) => savePurchase(database, params, body),
  }),

  defineAdminRoute({
    operationId: 'deletePurchase',
    method: 'delete',
    path: '/admin/members/{memberId}/purchases/{productId}',
    summary: 'Remove a refunded purchase',
    input: z.object({ params: purchaseParamsSchema }),
    problems: ['not_found'],
    handle: ({ params }, { database }) => deletePurchase(database, params),
  }),
];

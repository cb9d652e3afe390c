import { z } from 'zod';
import { digestSchema, idParamsSchema } from '../http/commonSchemas.ts';
import { defineMemberRoute, definePublicRoute, noInputSchema, type Route } from '../http/route.ts';
import { REQUESTED_QUALITIES } from '../purchases/eligibility.ts';
import { createDownloadGrant } from './createDownloadGrant.ts';
import { getDeviceKey } from './deviceKeyRepository.ts';
import { deviceKeySchema, downloadGrantSchema, fileQuerySchema } from './downloadSchemas.ts';
import { verifyFileClaims } from './fileUrl.ts';
import { sendContainer } from './sendContainer.ts';

const CONTAINER_CONTENT = { 'application/octet-stream': {} };

function defineFileRoute(method: 'get' | 'head'): Route {
  return definePublicRoute({
    operationId: `${method}File`,
    method,
    path: '/files/{digest}',
    summary: 'Read an encrypted container through a signed URL. Supports Range and If-Range',
    input: z.object({ params: z.object({ digest: digestSchema }), query: fileQuerySchema }),
    responses: {
      200: { description: 'The container', content: CONTAINER_CONTENT },
      206: { description: 'The requested range of the container', content: CONTAINER_CONTENT },
    },
    problems: ['invalid_signature', 'url_expired', 'range_not_satisfiable'],
    async handle({ params: { digest }, query: { signature, ...claims } }, context) {
      verifyFileClaims(context.config, { digest, ...claims }, signature);
      await sendContainer(context, digest, await getDeviceKey(context.database, claims));
    },
  });
}

export const downloadRoutes = [
  defineMemberRoute({
    operationId: 'getDeviceKey',
    method: 'get',
    path: '/account/device-key',
    summary: "Read the key that decrypts this member's downloads on this device",
    input: noInputSchema,
    output: deviceKeySchema,
    async handle(_input, { database, session }) {
      const deviceKey = await getDeviceKey(database, session);
      return { deviceKey: deviceKey.toString('base64') };
    },
  }),

  defineMemberRoute({
    operationId: 'getDownloadGrant',
    method: 'get',
    path: '/products/{id}/download',
    summary: 'Get signed URLs for the tracks of a purchased product',
    input: z.object({
      params: idParamsSchema,
      query: z.object({ quality: z.enum(REQUESTED_QUALITIES) }),
    }),
    output: downloadGrantSchema,
    problems: ['product_ineligible', 'device_not_registered', 'not_found', 'media_unavailable'],
    handle: ({ params, query }, context) => createDownloadGrant(context, params.id, query.quality),
  }),

  defineFileRoute('head'),
  defineFileRoute('get'),
];

import { z } from 'zod';
import { getCatalogRevision } from '../catalog/catalogRevision.ts';
import { definePublicRoute, noInputSchema } from '../http/route.ts';

export const healthRoute = definePublicRoute({
  operationId: 'getHealth',
  method: 'get',
  path: '/health',
  summary: 'Check that the database is reachable and has a schema',
  input: noInputSchema,
  output: z.object({ status: z.literal('ok') }),
  async handle(_input, { database }) {
    await getCatalogRevision(database);
    return { status: 'ok' as const };
  },
});

import { z } from 'zod';
import { digestSchema } from '../http/commonSchemas.ts';
import { definePublicRoute } from '../http/route.ts';
import { sendCacheableFile } from '../http/sendCacheableFile.ts';
import { getImagePath, IMAGE_SIZES } from '../media/fileStorage.ts';

export const imageRoute = definePublicRoute({
  operationId: 'getImage',
  method: 'get',
  path: '/images/{digest}/{size}.jpg',
  summary: 'Read an immutable, content-addressed image',
  input: z.object({ params: z.object({ digest: digestSchema, size: z.enum(IMAGE_SIZES) }) }),
  responses: { 200: { description: 'The image', content: { 'image/jpeg': {} } } },
  problems: ['not_found'],
  async handle({ params }, { config, response }) {
    const imagePath = getImagePath(config, params.digest, params.size);
    sendCacheableFile(response, imagePath, 'public, max-age=31536000, immutable');
  },
});

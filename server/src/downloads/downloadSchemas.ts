import { z } from 'zod';
import { mediaQualitySchema, productTypeSchema } from '../catalog/catalogSchemas.ts';
import { dateTimeSchema, idSchema, nonNegativeIntegerSchema } from '../http/commonSchemas.ts';
import { MEDIA_CONTENT_TYPES } from '../purchases/eligibility.ts';

export const deviceKeySchema = z
  .object({
    deviceKey: z
      .string()
      .meta({ description: '32 bytes in base64, fixed for a member and device' }),
  })
  .meta({ id: 'DeviceKey' });

const downloadFileSchema = z
  .object({
    trackId: idSchema,
    url: z.url(),
    bytes: nonNegativeIntegerSchema.meta({ description: "The container's length" }),
    quality: mediaQualitySchema,
    contentType: z.enum(MEDIA_CONTENT_TYPES).meta({ description: "The plaintext's media type" }),
    bitDepth: z.int().optional(),
    sampleRateHz: z.int().optional(),
  })
  .meta({ id: 'DownloadFile' });

export const downloadGrantSchema = deviceKeySchema
  .extend({
    expiresAt: dateTimeSchema,
    productType: productTypeSchema.meta({ description: 'The delivered type' }),
    files: z.array(downloadFileSchema),
  })
  .meta({ id: 'DownloadGrant' });

export const fileQuerySchema = z.object({
  memberId: idSchema,
  deviceId: idSchema,
  expiresAtMs: z.coerce.number().int(),
  signature: z.string(),
});

export type DownloadGrant = z.infer<typeof downloadGrantSchema>;

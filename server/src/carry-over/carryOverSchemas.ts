import { z } from 'zod';
import { idSchema, nonNegativeIntegerSchema } from '../http/commonSchemas.ts';
import { productSchema, trackSchema } from '../purchases/purchaseSchemas.ts';

export const carryOverSchema = z
  .object({
    usedSlotCount: nonNegativeIntegerSchema,
    slotLimit: nonNegativeIntegerSchema,
    deviceRegistered: z.boolean(),
    products: z.array(productSchema),
    tracks: z.array(trackSchema),
  })
  .meta({ id: 'CarryOver' });

export const registrationRequestSchema = z
  .object({ deviceId: idSchema })
  .meta({ id: 'RegistrationRequest' });

export type CarryOver = z.infer<typeof carryOverSchema>;

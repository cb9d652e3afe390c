import { z } from 'zod';
import { artistSchema } from '../artists/artistSchemas.ts';
import { catalogProductSchema, catalogTrackSchema } from '../catalog/catalogSchemas.ts';
import { dateTimeSchema, idSchema, nonNegativeIntegerSchema } from '../http/commonSchemas.ts';
import { DOWNLOAD_ELIGIBILITIES, PURCHASE_CHANNELS } from './eligibility.ts';

export const purchaseInputSchema = z
  .strictObject({
    purchasedAt: dateTimeSchema,
    purchaseChannel: z.enum(PURCHASE_CHANNELS).meta({ id: 'PurchaseChannel' }),
  })
  .meta({ id: 'PurchaseInput' });

export const productSchema = catalogProductSchema
  .extend({
    ...purchaseInputSchema.shape,
    downloadEligibility: z.enum(DOWNLOAD_ELIGIBILITIES).meta({ id: 'DownloadEligibility' }),
    trackIds: z.array(idSchema).meta({ description: 'In disc order, then track order' }),
    downloadBytes: z
      .object({ hiRes: nonNegativeIntegerSchema, k320: nonNegativeIntegerSchema })
      .meta({
        description:
          'Total container bytes for each requested quality; 0 when it cannot be delivered',
      }),
  })
  .meta({ id: 'Product' });

export const trackSchema = catalogTrackSchema
  .extend({ productId: idSchema, artistId: idSchema, albumTitle: z.string() })
  .meta({ id: 'Track' });

export const purchasesSchema = z
  .object({
    products: z.array(productSchema),
    tracks: z.array(trackSchema),
    artists: z.array(artistSchema),
  })
  .meta({ id: 'Purchases' });

export type PurchaseInput = z.infer<typeof purchaseInputSchema>;
export type Product = z.infer<typeof productSchema>;
export type Track = z.infer<typeof trackSchema>;
export type Purchases = z.infer<typeof purchasesSchema>;

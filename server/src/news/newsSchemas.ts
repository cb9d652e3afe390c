import { z } from 'zod';
import {
  createTextSchema,
  dateSchema,
  httpUrlSchema,
  idSchema,
  nameSchema,
} from '../http/commonSchemas.ts';

const MAX_BODY_LENGTH = 10_000;
const CURSOR_SEPARATOR = '.';

const newsKindSchema = z.enum(['release', 'news']).meta({ id: 'NewsKind' });

const newsItemSchema = z
  .object({
    id: idSchema,
    artistId: idSchema,
    artistName: z.string(),
    kind: newsKindSchema,
    title: z.string(),
    date: dateSchema,
    body: z.string().optional(),
    imageUrl: z
      .url()
      .optional()
      .meta({ description: "The item's image, else the product's cover, else the artist's image" }),
    imageThumbnailUrl: z.url().optional(),
    linkUrl: z.url().optional().meta({ description: "Defaults to the product's store page" }),
    productId: idSchema.optional(),
  })
  .meta({ id: 'NewsItem' });

export const newsPageSchema = z
  .object({ items: z.array(newsItemSchema), nextCursor: z.string().nullable() })
  .meta({ id: 'NewsPage' });

export const newsInputSchema = z
  .strictObject({
    artistId: idSchema,
    kind: newsKindSchema,
    title: nameSchema,
    date: dateSchema.meta({ description: 'The item is hidden until 00:00 UTC of this date' }),
    body: createTextSchema(MAX_BODY_LENGTH).optional(),
    linkUrl: httpUrlSchema.optional(),
    productId: idSchema.optional(),
  })
  .meta({ id: 'NewsInput' });

export const newsCursorSchema = z
  .string()
  .transform((cursor) => cursor.split(CURSOR_SEPARATOR))
  .pipe(z.tuple([dateSchema, idSchema]))
  .transform(([date, id]) => ({ date, id }));

export function formatNewsCursor({ date, id }: NewsCursor): string {
  return [date, id].join(CURSOR_SEPARATOR);
}

export type NewsCursor = z.infer<typeof newsCursorSchema>;
export type NewsItem = z.infer<typeof newsItemSchema>;
export type NewsInput = z.infer<typeof newsInputSchema>;

import { z } from 'zod';
import { createTextSchema, idSchema, nonNegativeIntegerSchema } from '../http/commonSchemas.ts';

const MAX_LINE_COUNT = 2000;
const MAX_LINE_LENGTH = 1000;
const TIME_RANGE_ISSUE = { path: ['endMs'], error: 'Expected endMs to be at least startMs' };

function hasValidTimeRange({ startMs, endMs }: { startMs: number; endMs?: number }): boolean {
  return endMs === undefined || endMs >= startMs;
}

const lyricTextSchema = createTextSchema(MAX_LINE_LENGTH);

const lyricWordSchema = z
  .strictObject({
    startMs: nonNegativeIntegerSchema,
    endMs: nonNegativeIntegerSchema,
    text: lyricTextSchema,
  })
  .refine(hasValidTimeRange, TIME_RANGE_ISSUE)
  .meta({ id: 'LyricWord' });

const lyricLineInputSchema = z
  .strictObject({
    startMs: nonNegativeIntegerSchema,
    text: lyricTextSchema,
    endMs: nonNegativeIntegerSchema.optional(),
    words: z.array(lyricWordSchema).optional(),
    phoneticText: lyricTextSchema.optional(),
    translation: lyricTextSchema.optional(),
  })
  .refine(hasValidTimeRange, TIME_RANGE_ISSUE)
  .meta({ id: 'LyricLineInput' });

export const lyricsInputSchema = z
  .strictObject({
    lines: z
      .array(lyricLineInputSchema)
      .max(MAX_LINE_COUNT)
      .meta({ description: 'An empty array removes the lyrics' }),
  })
  .meta({ id: 'LyricsInput' });

export const lyricLineSchema = z
  .object({ trackId: idSchema, ...lyricLineInputSchema.shape })
  .meta({ id: 'LyricLine' });

export type LyricLineInput = z.infer<typeof lyricLineInputSchema>;

import { z } from 'zod';
import { idParamsSchema, idSchema } from '../http/commonSchemas.ts';
import { ProblemError } from '../http/problem.ts';
import { defineAdminRoute, defineMemberRoute } from '../http/route.ts';
import { listPurchasedLyricLines, saveLyrics } from './lyricsRepository.ts';
import { lyricLineSchema, lyricsInputSchema } from './lyricsSchemas.ts';

export const lyricsRoutes = [
  defineMemberRoute({
    operationId: 'getLyrics',
    method: 'get',
    path: '/lyrics/{trackId}',
    summary: 'Read the lyrics of a purchased track, in time order',
    input: z.object({ params: z.object({ trackId: idSchema }) }),
    output: z.array(lyricLineSchema),
    problems: ['not_found'],
    async handle({ params: { trackId } }, { database, session }) {
      const lines = await listPurchasedLyricLines(database, session.memberId, trackId);
      if (lines.length === 0) {
        throw new ProblemError('not_found', `No lyrics were found for track ${trackId}`);
      }
      return lines.map((line) => ({ trackId, ...line }));
    },
  }),

  defineAdminRoute({
    operationId: 'putLyrics',
    method: 'put',
    path: '/admin/tracks/{id}/lyrics',
    summary: "Replace a track's lyrics",
    input: z.object({ params: idParamsSchema, body: lyricsInputSchema }),
    problems: ['not_found'],
    handle: ({ params, body }, { database }) => saveLyrics(database, params.id, body.lines),
  }),
];

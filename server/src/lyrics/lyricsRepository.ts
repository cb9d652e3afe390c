import { getCatalogRevision, updateCatalog } from '../catalog/catalogRevision.ts';
import type { Database } from '../database/database.ts';
import { assertResourceExists } from '../database/existenceAssertions.ts';
import type { LyricLineInput } from './lyricsSchemas.ts';

function selectLyrics(database: Database, trackId: string) {
  return database.selectFrom('lyrics').select('linesJson').where('trackId', '=', trackId);
}

/** Returns no lines for a track that has none or that the member has not purchased. */
export async function listPurchasedLyricLines(
  database: Database,
  memberId: string,
  trackId: string,
): Promise<LyricLineInput[]> {
  const lyrics = await selectLyrics(database, trackId)
    .innerJoin('tracks', 'tracks.id', 'lyrics.trackId')
    .innerJoin('purchases', 'purchases.productId', 'tracks.productId')
    .where('memberId', '=', memberId)
    .executeTakeFirst();
  return lyrics ? JSON.parse(lyrics.linesJson) : [];
}

export function saveLyrics(
  database: Database,
  trackId: string,
  lines: LyricLineInput[],
): Promise<void> {
  const linesJson = JSON.stringify(lines.toSorted((left, right) => left.startMs - right.startMs));

  return updateCatalog(database, async (transaction) => {
    await assertResourceExists(transaction, 'Track', trackId);
    const storedLyrics = await selectLyrics(transaction, trackId).executeTakeFirst();
    if (storedLyrics?.linesJson === linesJson) return;

    await transaction
      .insertInto('lyrics')
      .values({ trackId, linesJson })
      .onDuplicateKeyUpdate({ linesJson })
      .execute();
    // The catalog's revision never repeats, even if the lyrics are removed and added again.
    const lyricsRevision = lines.length === 0 ? 0 : await getCatalogRevision(transaction);
    await transaction
      .updateTable('tracks')
      .set({ lyricsRevision })
      .where('id', '=', trackId)
      .execute();
  });
}

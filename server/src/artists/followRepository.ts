import type { Database } from '../database/database.ts';
import { assertResourceExists } from '../database/existenceAssertions.ts';
import { ProblemError } from '../http/problem.ts';
import { updateMemberData } from '../members/memberRepository.ts';

/** Bounds the unpaged list of followed artists and the cost of the news query. */
export const MAX_FOLLOW_COUNT = 1000;

export async function listFollowedArtistIds(
  database: Database,
  memberId: string,
): Promise<string[]> {
  const follows = await database
    .selectFrom('follows')
    .select('artistId')
    .where('memberId', '=', memberId)
    .execute();
  return follows.map((follow) => follow.artistId);
}

export function followArtist(
  database: Database,
  memberId: string,
  artistId: string,
): Promise<void> {
  return updateMemberData(database, memberId, async (transaction) => {
    await assertResourceExists(transaction, 'Artist', artistId);
    const followedArtistIds = await listFollowedArtistIds(transaction, memberId);
    if (followedArtistIds.includes(artistId)) return;
    if (followedArtistIds.length >= MAX_FOLLOW_COUNT) {
      throw new ProblemError(
        'follow_limit_reached',
        `A member can follow at most ${MAX_FOLLOW_COUNT} artists`,
      );
    }
    await transaction.insertInto('follows').values({ memberId, artistId }).execute();
  });
}

export function unfollowArtist(
  database: Database,
  memberId: string,
  artistId: string,
): Promise<void> {
  return updateMemberData(database, memberId, (transaction) =>
    transaction
      .deleteFrom('follows')
      .where('memberId', '=', memberId)
      .where('artistId', '=', artistId)
      .execute(),
  );
}

import { getApiFailure } from '@/api/apiError';

import { LyricsFileError, type LyricsFileProblem } from './readLyricsFile';

const FILE_PROBLEM_TEXTS: Record<LyricsFileProblem, string> = {
  tooLarge: 'This lyrics file is too large. The limit is 1\u00a0MB',
  notText: "This file isn't text. Choose an .lrc or .txt in UTF-8",
  noLyrics: 'This file has no lyrics in it',
};

/** Returns the reason in the user's words. */
export function describeLyricsError(error: unknown): string {
  if (error instanceof LyricsFileError) return FILE_PROBLEM_TEXTS[error.problem];
  const failure = getApiFailure(error);
  if (!failure) return "Couldn't read the lyrics file";
  if (failure.kind === 'signInRequired') return 'Sign in to load the lyrics of this track';
  return 'Check your connection, then try again';
}

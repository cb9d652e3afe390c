import Encoding from 'encoding-japanese';

import type { ExternalFile } from '@/platform/externalFile';

const MAX_FILE_BYTES = 1024 * 1024;
/** Control characters other than spacing, and the replacement for an undecodable byte. */
const NON_TEXT_PATTERN = /(?!\s)[\p{Cc}\ufffd]/u;

export type LyricsFileProblem = 'tooLarge' | 'notText' | 'noLyrics';

export class LyricsFileError extends Error {
  override name = 'LyricsFileError';
  readonly problem: LyricsFileProblem;

  constructor(message: string, problem: LyricsFileProblem) {
    super(message);
    this.problem = problem;
  }
}

/** Resolves with the file's text. An oversized file is refused before any byte is read. */
export async function readLyricsFile(file: ExternalFile): Promise<string> {
  if (file.sizeBytes > MAX_FILE_BYTES) {
    const message = `sizeBytes ${file.sizeBytes} exceeds MAX_FILE_BYTES ${MAX_FILE_BYTES}`;
    throw new LyricsFileError(message, 'tooLarge');
  }
  const bytes = await file.readBytes();
  const text = Encoding.convert(bytes, { to: 'UNICODE', from: 'AUTO', type: 'string' });
  if (NON_TEXT_PATTERN.test(text)) {
    throw new LyricsFileError(`file ${file.name} contains binary data`, 'notText');
  }
  return text;
}

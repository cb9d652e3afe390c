import type { FileStorage } from '@/platform/fileStorage';

export const TEMPORARY_FILE_SUFFIX = '.tmp';

/** A write that fails leaves the previous file intact. */
export async function writeFileAtomically(
  storage: FileStorage,
  path: string,
  contents: string | Uint8Array,
): Promise<void> {
  const temporaryPath = path + TEMPORARY_FILE_SUFFIX;
  await storage.writeFile(temporaryPath, contents);
  await storage.moveFile(temporaryPath, path);
}

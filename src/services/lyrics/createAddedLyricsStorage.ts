import type { FileStorage } from '@/platform/fileStorage';

/** Android's backup rules name this directory. */
const DIRECTORY_PATH = 'lyrics';

/** A store track's id has no dot, so `device:1` cannot collide with one. */
function getFilePath(trackId: string): string {
  return `${DIRECTORY_PATH}/${trackId.replace(':', '.')}.lrc`;
}

export type AddedLyricsStorage = ReturnType<typeof createAddedLyricsStorage>;

/** The text of the lyrics files that the user added, one per track. */
export function createAddedLyricsStorage(documentStorage: FileStorage) {
  return {
    readText: (trackId: string) => documentStorage.readText(getFilePath(trackId)),
    deleteText: (trackId: string) => documentStorage.deletePath(getFilePath(trackId)),

    /** A write that fails leaves the previous file intact. */
    async saveText(trackId: string, text: string): Promise<void> {
      const temporaryPath = `${getFilePath(trackId)}.tmp`;
      await documentStorage.writeFile(temporaryPath, text);
      await documentStorage.moveFile(temporaryPath, getFilePath(trackId));
    },
  };
}

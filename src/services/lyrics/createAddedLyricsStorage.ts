import type { FileStorage } from '@/platform/fileStorage';
import { writeFileAtomically } from '@/services/writeFileAtomically';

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
    saveText: (trackId: string, text: string) =>
      writeFileAtomically(documentStorage, getFilePath(trackId), text),
    deleteText: (trackId: string) => documentStorage.deletePath(getFilePath(trackId)),
  };
}

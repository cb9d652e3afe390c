import { parseLrcDocument } from '@/core/lyrics/parseLrcDocument';
import type { ServiceContext } from '@/services/serviceContext';

import type { AddedLyricsStorage } from './createAddedLyricsStorage';
import { describeLyricsError } from './describeLyricsError';
import { LyricsFileError, readLyricsFile } from './readLyricsFile';

/** Each command applies to the track that is current when it starts, and reports its outcome. */
export function createLyricsFileCommands(
  { platform, lyricsStore, snackbarStore }: ServiceContext,
  storage: AddedLyricsStorage,
  reloadLyrics: () => Promise<void>,
) {
  const { showSnackbar } = snackbarStore.getState();
  const showError = (text: string) => showSnackbar({ kind: 'error', text });

  async function pickLyricsText(): Promise<string | undefined> {
    const file = await platform.pickFile();
    if (!file) return undefined;
    const text = await readLyricsFile(file);
    if (parseLrcDocument(text).lines.some((line) => line.text)) return text;
    throw new LyricsFileError(`file ${file.name} has no lyric lines`, 'noLyrics');
  }

  async function saveLyricsText(trackId: string, text: string): Promise<void> {
    try {
      await storage.saveText(trackId, text);
    } catch {
      return showError("Couldn't save the lyrics. Free up some storage");
    }
    const isCurrentTrack = trackId === lyricsStore.getState().trackId;
    const successText = isCurrentTrack ? 'Lyrics added' : 'Lyrics added to the earlier track';
    showSnackbar({ kind: 'success', text: successText });
    await reloadLyrics();
  }

  /** Also replaces a file that was added before. */
  async function addLyricsFile(): Promise<void> {
    const { trackId } = lyricsStore.getState();
    if (!trackId) return;
    try {
      const text = await pickLyricsText();
      if (text) await saveLyricsText(trackId, text);
    } catch (error) {
      showError(describeLyricsError(error));
    }
  }

  async function removeLyricsFile(): Promise<void> {
    const { trackId } = lyricsStore.getState();
    if (!trackId) return;
    try {
      const text = await storage.readText(trackId);
      if (text === undefined) return;
      await storage.deleteText(trackId);
      const action = { label: 'Undo', onPress: () => void saveLyricsText(trackId, text) };
      showSnackbar({ kind: 'info', text: 'Lyrics file removed', action });
    } catch {
      return showError("Couldn't remove the lyrics file");
    }
    await reloadLyrics();
  }

  return { addLyricsFile, removeLyricsFile };
}

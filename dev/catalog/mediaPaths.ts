import path from 'node:path';
import type { MediaQuality } from '../../server/src/purchases/eligibility';

export const COVER_DIRECTORY = path.join(__dirname, 'covers');
const VIDEO_CLIP_PATH = path.join(__dirname, 'august-wires.mp4');
const AUDIO_EXTENSIONS = { hiRes: 'flac', k320: 'mp3' };

export function getCoverPath(coverName: string): string {
  return path.join(COVER_DIRECTORY, `${coverName}.jpg`);
}

export function getMediaPath(
  audioDirectory: string,
  compositionId: string,
  quality: MediaQuality,
): string {
  if (quality === 'video') return VIDEO_CLIP_PATH;
  return path.join(audioDirectory, `${compositionId}.${AUDIO_EXTENSIONS[quality]}`);
}

import type { MediaFormat } from '@/core/library/track';

export const DOWNLOADS_DIRECTORY = 'downloads';
export const PARTIAL_FILES_DIRECTORY = 'transfers';
export const METADATA_FILE_NAME = 'product.json';
export const COVER_FILE_NAME = 'cover.jpg';
export const THUMBNAIL_FILE_NAME = 'thumbnail.jpg';
export const CONTAINER_FILE_SUFFIX = '.otd';

export function getMemberDirectory(memberId: string): string {
  return `${DOWNLOADS_DIRECTORY}/${memberId}`;
}

export function getContainerFileName(trackId: string, quality: MediaFormat['quality']): string {
  return `${trackId}.${quality}${CONTAINER_FILE_SUFFIX}`;
}

export function getLyricsFileName(trackId: string): string {
  return `${trackId}.lyrics.json`;
}

export function getPartialFilePath(taskId: string): string {
  return `${PARTIAL_FILES_DIRECTORY}/${taskId}`;
}

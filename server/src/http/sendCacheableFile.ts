import type { Response } from 'express';

export function sendCacheableFile(
  response: Response,
  filePath: string,
  cacheControl: string,
): void {
  // By default, Express refuses a path with a dot-directory among its ancestors.
  response.sendFile(filePath, { dotfiles: 'allow', headers: { 'Cache-Control': cacheControl } });
}

import { randomUUID } from 'node:crypto';
import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import type { Config } from '../config.ts';

export const IMAGE_SIZES = ['full', 'thumbnail'] as const;

export type ImageSize = (typeof IMAGE_SIZES)[number];

const TRACK_DIRECTORY = 'tracks';
const IMAGE_DIRECTORY = 'images';
const TEMPORARY_DIRECTORY = 'tmp';

export async function createStorageDirectories({ mediaDirectory }: Config): Promise<void> {
  for (const directory of [TRACK_DIRECTORY, IMAGE_DIRECTORY, TEMPORARY_DIRECTORY]) {
    await mkdir(path.join(mediaDirectory, directory), { recursive: true });
  }
}

export function getMediaPath({ mediaDirectory }: Config, digest: string): string {
  return path.join(mediaDirectory, TRACK_DIRECTORY, digest);
}

export function getImagePath({ mediaDirectory }: Config, digest: string, size: ImageSize): string {
  return path.join(mediaDirectory, IMAGE_DIRECTORY, `${digest}-${size}.jpg`);
}

/**
 * Passes `usePath` a path on the storage's file system, from which a rename publishes a file
 * atomically, and removes whatever is left at that path afterwards.
 */
export async function withTemporaryPath<Result>(
  { mediaDirectory }: Config,
  usePath: (temporaryPath: string) => Promise<Result>,
): Promise<Result> {
  const temporaryPath = path.join(mediaDirectory, TEMPORARY_DIRECTORY, randomUUID());
  try {
    return await usePath(temporaryPath);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}

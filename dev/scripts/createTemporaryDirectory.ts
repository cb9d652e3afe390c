import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';
import { DATA_DIRECTORY } from './paths';
import { registerCleanup } from './runCommand';

/** The directory is deleted when the command ends. */
export async function createTemporaryDirectory(namePrefix: string): Promise<string> {
  await mkdir(DATA_DIRECTORY, { recursive: true });
  const directory = await mkdtemp(path.join(DATA_DIRECTORY, namePrefix));
  registerCleanup(() => rm(directory, { recursive: true }));
  return directory;
}

import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { AdminClient } from '../catalog/adminClient';
import { seedDemoCatalog } from '../catalog/seedDemoCatalog';
import { AUDIO_DIRECTORY } from './paths';

/** A second clone finds a seeded database without its media files, and so seeds it again. */
export async function seedOnce(adminClient: AdminClient, mediaDirectory: string): Promise<void> {
  const markerPath = path.join(mediaDirectory, 'seed-complete');
  await seedDemoCatalog({
    adminClient,
    audioDirectory: AUDIO_DIRECTORY,
    force: !existsSync(markerPath),
  });
  await writeFile(markerPath, '');
}

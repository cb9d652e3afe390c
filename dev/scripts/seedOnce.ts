import { existsSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { AdminClient } from '../catalog/adminClient';
import { seedDemoCatalog } from '../catalog/seedDemoCatalog';
import { MEMBER_WITH_PURCHASES } from '../catalog/testMembers';
import { AUDIO_DIRECTORY } from './paths';

/** Seeds when either the database or `mediaDirectory` is new, or the last seed was interrupted. */
export async function seedOnce(adminClient: AdminClient, mediaDirectory: string): Promise<void> {
  const markerPath = path.join(mediaDirectory, 'seed-complete');
  if (existsSync(markerPath) && (await adminClient.getMember(MEMBER_WITH_PURCHASES.memberId))) {
    return;
  }
  await rm(markerPath, { force: true });
  await seedDemoCatalog({ adminClient, audioDirectory: AUDIO_DIRECTORY });
  await writeFile(markerPath, '');
}

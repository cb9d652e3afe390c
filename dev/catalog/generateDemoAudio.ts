import { existsSync } from 'node:fs';
import { mkdir, rename, writeFile } from 'node:fs/promises';

import { getMediaPath } from './mediaPaths';
import type { Composition } from './music/composition';
import { DEMO_COMPOSITIONS } from './music/demoCompositions';
import { encodeFlac, encodeMp3 } from './music/encodeAudio';
import { renderComposition } from './music/renderComposition';

/** The encoders run in worker threads, so rendering and encoding overlap. */
const CONCURRENCY = 2;

async function writeFileAtomically(filePath: string, bytes: Uint8Array): Promise<void> {
  // The process id separates concurrent runs, such as development and tests.
  const temporaryPath = `${filePath}.${process.pid}.tmp`;
  await writeFile(temporaryPath, bytes);
  await rename(temporaryPath, filePath);
}

async function writeMissingFiles(outputDirectory: string, composition: Composition): Promise<void> {
  const missingFiles = [
    { filePath: getMediaPath(outputDirectory, composition.id, 'k320'), encode: encodeMp3 },
    { filePath: getMediaPath(outputDirectory, composition.id, 'hiRes'), encode: encodeFlac },
  ].filter(({ filePath }) => !existsSync(filePath));
  if (missingFiles.length === 0) return;

  const stereoSamples = renderComposition(composition);
  await Promise.all(
    missingFiles.map(async ({ filePath, encode }) =>
      writeFileAtomically(filePath, await encode(stereoSamples, composition.hiResSampleRateHz)),
    ),
  );
}

/** Writes the FLAC and the MP3 file of each demo composition, unless the file exists. */
export async function generateDemoAudio(outputDirectory: string): Promise<void> {
  await mkdir(outputDirectory, { recursive: true });
  const sharedIterator = DEMO_COMPOSITIONS.values();
  await Promise.all(
    Array.from({ length: CONCURRENCY }, async () => {
      for (const composition of sharedIterator) {
        await writeMissingFiles(outputDirectory, composition);
      }
    }),
  );
}

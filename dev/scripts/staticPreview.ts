import { cp } from 'node:fs/promises';
import path from 'node:path';
import express, { type Express } from 'express';
import { PUBLIC_DIRECTORY } from './paths';
import { runExpo } from './runExpo';
import type { Ports } from './settings';

const ENTRY_POINTS = ['dev/index', 'dev/controls/index'];

/** Writes a production build with Metro's URL layout, so that the same HTML files load it. */
export async function buildStaticPreview(outputDirectory: string): Promise<void> {
  await cp(PUBLIC_DIRECTORY, outputDirectory, { recursive: true });
  for (const entryPoint of ENTRY_POINTS) {
    await runExpo({
      name: `The build of ${entryPoint}.tsx`,
      args: [
        'export:embed',
        '--platform=web',
        '--dev=false',
        // Keeps the function names in the stack trace of a failed test.
        '--minify=false',
        `--entry-file=${entryPoint}.tsx`,
        `--bundle-output=${path.join(outputDirectory, `${entryPoint}.bundle`)}`,
        `--assets-dest=${outputDirectory}`,
      ],
    });
  }
}

export function createStaticPreviewServer(buildDirectory: string, ports: Ports): Express {
  return express()
    .get('/ports.json', (_request, response) => response.json(ports))
    .get('/*entryPoint.bundle', (request, response) =>
      response.type('js').sendFile(request.path, { root: buildDirectory }),
    )
    .use(express.static(buildDirectory));
}

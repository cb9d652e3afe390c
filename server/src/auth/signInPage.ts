import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { Eta } from 'eta';
import { Router } from 'express';
import { sendCacheableFile } from '../http/sendCacheableFile.ts';
import type { AuthorizationRequest } from './authSchemas.ts';

// `#assets` is declared in package.json, so it resolves alike from src/ and from dist/.
const { resolve: resolveModulePath } = createRequire(import.meta.url);

const ASSET_SPECIFIERS = {
  '/sign-in.css': '#assets/sign-in.css',
  '/icon.svg': '#assets/icon.svg',
  '/figtree.woff2': '@fontsource-variable/figtree/files/figtree-latin-wght-normal.woff2',
  '/figtree-license.txt': '@fontsource-variable/figtree/LICENSE',
};

const eta = new Eta();
const template = eta.compile(readFileSync(resolveModulePath('#assets/sign-in.eta'), 'utf8'));

interface SignInPageData {
  storeUrl: string;
  authorizationRequest: AuthorizationRequest;
  email?: string;
  errorMessage?: string;
}

export function renderSignInPage(data: SignInPageData): string {
  return eta.render(template, data);
}

export function createSignInAssetRouter(): Router {
  const router = Router();
  for (const [urlPath, specifier] of Object.entries(ASSET_SPECIFIERS)) {
    const filePath = resolveModulePath(specifier);
    router.get(urlPath, (_request, response) => {
      response.type(path.extname(urlPath));
      sendCacheableFile(response, filePath, 'public, max-age=3600');
    });
  }
  return router;
}

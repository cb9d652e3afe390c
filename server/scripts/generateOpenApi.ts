import { readFileSync, writeFileSync } from 'node:fs';
import { routes } from '../src/routes.ts';
import { createOpenApiDocument } from './createOpenApiDocument.ts';

const outputUrl = new URL('../openapi.json', import.meta.url);
const documentJson = `${JSON.stringify(createOpenApiDocument(routes), null, 2)}\n`;

if (!process.argv.includes('--check')) {
  writeFileSync(outputUrl, documentJson);
} else if (readFileSync(outputUrl, 'utf8') !== documentJson) {
  console.error('openapi.json is out of date. Run "npm run generate:openapi" in server/.');
  process.exitCode = 1;
}

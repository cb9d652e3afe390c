import { styleText } from 'node:util';
import { DEVELOPMENT_ENDPOINTS } from './settings';

export function printStartingMessage(): void {
  console.log('Starting Otodana. The first start also generates the demo music.');
}

export function printReadyMessage(serverLines: string[]): void {
  const { previewUrl, serverUrl, storeUrl } = DEVELOPMENT_ENDPOINTS;
  const lines = [
    styleText('bold', `Open the preview at ${previewUrl} in a phone-sized window.`),
    '',
    `Preview switches  ${previewUrl}/controls.html`,
    `Store website     ${storeUrl}`,
    `Server            ${serverUrl}`,
    'On a phone        "npm run android" or "npm run ios" in another terminal',
    '',
    ...serverLines,
    '',
    'Ctrl-C stops everything.',
  ];
  console.log(`\n${lines.map((line) => `  ${line}`).join('\n')}\n`);
}

import which from 'which';
import { CHROMIUM_PATH } from './settings';

const CHROMIUM_COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function findChromium(): string | undefined {
  return (CHROMIUM_PATH ? [CHROMIUM_PATH] : CHROMIUM_COMMANDS)
    .map((command) => which.sync(command, { nothrow: true }))
    .find((executablePath) => executablePath !== null);
}

import path from 'node:path';
import { styleText } from 'node:util';
import { assertMySqlAvailable } from './database';
import { SERVER_DIRECTORY } from './paths';
import { assertChromiumInstalled, assertServerPackagesInstalled } from './prerequisites';
import { runCommand } from './runCommand';
import { runProcess, type ProcessOptions } from './runProcess';
import { DATABASE_URL } from './settings';

const TEST_SUITES: ProcessOptions[] = [
  { name: 'The app test suite', args: [require.resolve('jest/bin/jest')] },
  {
    name: 'The server test suite',
    args: [path.join(SERVER_DIRECTORY, 'node_modules/vitest/vitest.mjs'), 'run'],
    cwd: SERVER_DIRECTORY,
    env: { DATABASE_URL },
  },
  { name: 'The end-to-end test suite', args: [require.resolve('@playwright/test/cli'), 'test'] },
];

void runCommand(async () => {
  assertServerPackagesInstalled();
  assertChromiumInstalled();
  await assertMySqlAvailable();

  for (const testSuite of TEST_SUITES) {
    console.log(styleText('bold', `\n${testSuite.name}\n`));
    await runProcess(testSuite);
  }
  console.log(`\nAll ${TEST_SUITES.length} test suites passed.`);
});

// Gradle and Xcode run this before they bundle a release: checkReleaseEnvironment.ts <android|ios>
import { z } from 'zod';

import { findReleaseEnvironmentErrors } from './findReleaseEnvironmentErrors';

const platform = z.enum(['android', 'ios']).parse(process.argv[2]);

for (const message of findReleaseEnvironmentErrors(platform, process.env)) {
  // Xcode lists a line with this prefix among the build errors.
  console.error(`error: ${message}`);
  process.exitCode = 1;
}

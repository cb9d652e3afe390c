const { availableParallelism } = require('node:os');

// The same zone on every machine. West of UTC, a calendar date parsed as UTC shifts by a day.
process.env.TZ = 'America/Los_Angeles';

/** A worker that renders screens holds over 1 GB. */
const MAX_WORKER_COUNT = 4;

const ESM_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@d11',
  '@gorhom',
  '@kesha-antonov',
  '@noble',
  '@scure',
  '@shopify/flash-list',
  'lucide-react-native',
];

function createProject(platform) {
  const { transform, moduleNameMapper } = require(`jest-expo/${platform}/jest-preset`);
  return {
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test', '<rootDir>/scripts'],
    transform: { ...transform, '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!${ESM_PACKAGES.join('|')})`,
      '/node_modules/(@react-native/babel-preset|react-native-(reanimated|worklets)/plugin)/',
    ],
    moduleNameMapper: {
      ...moduleNameMapper,
      '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
      '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
    },
  };
}

/** Components and native adapters run under the React Native preset of each platform. */
function createPhoneProject(platform) {
  return {
    ...createProject(platform),
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/**/*.test.tsx', '<rootDir>/src/platform/native/**/*.test.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/setUpNativeLibraries.ts'],
  };
}

/** Everything else runs in plain Node, which also proves that it needs no React render. */
function createNodeProject(displayName, directoryPattern) {
  return {
    ...createProject('ios'),
    displayName,
    testMatch: [`<rootDir>/${directoryPattern}/**/*.test.ts`],
    testPathIgnorePatterns: ['<rootDir>/src/platform/native/'],
  };
}

module.exports = {
  // The default leaves one core idle, which doubles the run time on two cores.
  maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  // A worker with a larger heap exceeds Jest's 500 ms exit timeout, which it reports as a leak.
  workerIdleMemoryLimit: '1GB',
  testTimeout: 60_000,
  projects: [
    createNodeProject('logic', '(src|test)'),
    createNodeProject('dev', '(dev|scripts)'),
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};

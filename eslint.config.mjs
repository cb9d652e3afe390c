import javascript from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

/** A directory of src/ imports only from its own layer and from the layers after it. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components', 'hooks'],
  ['player'],
  ['services'],
  ['stores'],
  ['api', 'platform', 'theme'],
  ['core'],
];
const DIRECTORIES_USING_ROUTE_TYPES = ['screens', 'components', 'hooks'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**', 'server/test/**'];

const APP_IMPORT_RESTRICTIONS = [
  { regex: '^\\.\\./(?!(\\.\\./)+modules/)', message: 'Import other directories through "@/".' },
  { regex: '^@test/', message: 'src/ must not import test code.' },
  { regex: '^@/platform/native/', message: 'Only the entry points import native adapters.' },
  {
    regex: '^(lucide-react-native|date-fns)$',
    allowTypeImports: true,
    message: 'Import the single module: Metro bundles every export of a barrel file.',
  },
];

const CORE_IMPORT_RESTRICTION = {
  regex: '^(react|expo|zustand|axios|@react-)',
  message: 'src/core is pure TypeScript, without React or I/O.',
};

function createLayerConfig(directory, higherDirectories) {
  const exception = DIRECTORIES_USING_ROUTE_TYPES.includes(directory) ? '(?!routes$)' : '';
  const patterns = [
    ...APP_IMPORT_RESTRICTIONS,
    ...(directory === 'core' ? [CORE_IMPORT_RESTRICTION] : []),
    ...higherDirectories.map((higherDirectory) => ({
      regex: `^@/${higherDirectory}/${exception}`,
      message: `src/${directory} must not import src/${higherDirectory}.`,
    })),
  ];
  return {
    files: [`src/${directory}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  globalIgnores([
    'android/',
    'ios/',
    '.data/',
    '.expo/',
    'server/dist/',
    'test-results/',
    'playwright-report/',
    '**/*.generated.ts',
  ]),
  javascript.configs.recommended,
  typescript.configs.strict,
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['{src,dev,test}/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['*.config.js'],
    languageOptions: {
      sourceType: 'commonjs',
      globals: { __dirname: 'readonly', process: 'readonly' },
    },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  LAYERS.flatMap((layer, layerIndex) =>
    layer.map((directory) => createLayerConfig(directory, LAYERS.slice(0, layerIndex).flat())),
  ),
);

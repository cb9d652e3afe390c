// Runs the steps of an Android and an iOS release build that need no platform SDK.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

import { findDevelopmentSources } from './findDevelopmentSources';

type Platform = 'android' | 'ios';

const PROJECT_ROOT = path.resolve(__dirname, '..');
const NODE_MODULES = path.join(PROJECT_ROOT, 'node_modules');
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, '.data/native-check/output');
// Metro caches transforms, with their inlined EXPO_PUBLIC_ values, under TMPDIR. A directory of its
// own keeps this check's values out of a later release build.
const TEMPORARY_DIRECTORY = path.join(PROJECT_ROOT, '.data/native-check/tmp');

const LOCAL_MODULE_NAME = 'device-media';
const HOST_ARCHITECTURE = `${process.platform}-${process.arch}`;
const HERMESC_PATHS: Record<string, string> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

function runNodeScript(scriptPath: string, scriptArguments: string[]): string {
  return execFileSync(process.execPath, [path.join(NODE_MODULES, scriptPath), ...scriptArguments], {
    cwd: PROJECT_ROOT,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', TMPDIR: TEMPORARY_DIRECTORY },
    encoding: 'utf8',
  });
}

function getBundlePath(platform: Platform): string {
  return path.join(OUTPUT_DIRECTORY, `${platform}.js`);
}

function checkBundle(platform: Platform): string {
  const sourceMapPath = `${getBundlePath(platform)}.map`;
  runNodeScript('expo/bin/cli', [
    'export:embed',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${getBundlePath(platform)}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, `${platform}-assets`)}`,
  ]);

  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  if (!sources.includes('/index.js')) {
    throw new Error(
      `${sourceMapPath} does not list /index.js, so its source paths cannot be checked`,
    );
  }
  const developmentSources = findDevelopmentSources(sources);
  if (developmentSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains development code:\n${developmentSources.join('\n')}`,
    );
  }
  return `release bundle of ${sources.length} modules, without development code`;
}

function checkBytecode(platform: Platform): string {
  const relativePath = HERMESC_PATHS[HOST_ARCHITECTURE];
  if (!relativePath) return `Hermes bytecode skipped: hermesc has no ${HOST_ARCHITECTURE} build`;

  const hermescPath = path.join(NODE_MODULES, 'hermes-compiler/hermesc', relativePath);
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  execFileSync(hermescPath, [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    bytecodePath,
    getBundlePath(platform),
  ]);
  return `Hermes bytecode of ${(statSync(bytecodePath).size / 1e6).toFixed(1)} MB`;
}

/** Every native dependency of this app supports both platforms, so an android directory marks it. */
function listNativeDependencies(): string[] {
  const { dependencies } = JSON.parse(
    readFileSync(path.join(PROJECT_ROOT, 'package.json'), 'utf8'),
  );
  return Object.keys(dependencies).filter((packageName) =>
    readdirSync(path.join(NODE_MODULES, packageName)).includes('android'),
  );
}

function listLinkedPackages(platform: Platform): string[] {
  const runAutolinking = (command: string, target: string) =>
    JSON.parse(runNodeScript('expo/bin/autolinking', [command, '--platform', target, '--json']));

  const { dependencies } = runAutolinking('react-native-config', platform);
  const { modules }: { modules: { packageName: string }[] } = runAutolinking(
    'resolve',
    platform === 'ios' ? 'apple' : platform,
  );
  return [...Object.keys(dependencies), ...modules.map(({ packageName }) => packageName)];
}

function checkAutolinking(platform: Platform): string {
  const linkedPackages = listLinkedPackages(platform);
  const expectedPackages = [...listNativeDependencies(), LOCAL_MODULE_NAME];
  const missingPackages = expectedPackages.filter((name) => !linkedPackages.includes(name));
  if (missingPackages.length > 0) {
    throw new Error(`Autolinking for ${platform} does not find ${missingPackages.join(', ')}`);
  }
  return `autolinking of ${expectedPackages.length} native packages`;
}

/** For Android, the generator also writes to react-native/ReactAndroid/build in node_modules. */
function checkCodegen(platform: Platform): string {
  const codegenDirectory = path.join(OUTPUT_DIRECTORY, `${platform}-codegen`);
  runNodeScript('react-native/scripts/generate-codegen-artifacts.js', [
    `--path=${PROJECT_ROOT}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${codegenDirectory}`,
  ]);
  const entries = readdirSync(codegenDirectory, { recursive: true, withFileTypes: true });
  return `codegen of ${entries.filter((entry) => entry.isFile()).length} files`;
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
mkdirSync(TEMPORARY_DIRECTORY, { recursive: true });

for (const platform of ['android', 'ios'] as const) {
  for (const runCheck of [checkAutolinking, checkCodegen, checkBundle, checkBytecode]) {
    console.log(`${platform}: ${runCheck(platform)}`);
  }
}

type Environment = Record<string, string | undefined>;

const URL_VARIABLES = ['EXPO_PUBLIC_SERVER_URL', 'EXPO_PUBLIC_STORE_URL'];
const ANDROID_SIGNING_VARIABLES = [
  'ANDROID_KEYSTORE_PATH',
  'ANDROID_KEYSTORE_PASSWORD',
  'ANDROID_KEY_ALIAS',
  'ANDROID_KEY_PASSWORD',
];
const ANDROID_DEBUG_KEY_ALIAS = 'androiddebugkey';

/** The app appends paths to these URLs and ships them, so no query, fragment or credentials. */
const BASE_URL_PATTERN = /^https:\/\/[^\s?#@]+$/;

function findVariableError(name: string, value: string | undefined): string | undefined {
  if (!value) return `${name} is not set.`;
  if (URL_VARIABLES.includes(name) && !(BASE_URL_PATTERN.test(value) && URL.canParse(value))) {
    return `${name} must be an https:// URL without credentials, a query or a fragment.`;
  }
  if (name === 'ANDROID_KEY_ALIAS' && value.toLowerCase() === ANDROID_DEBUG_KEY_ALIAS) {
    return `${name} "${value}" is the debug key, which must not sign a release.`;
  }
  return undefined;
}

export function findReleaseEnvironmentErrors(
  platform: 'android' | 'ios',
  environment: Environment,
): string[] {
  const names = [...URL_VARIABLES, ...(platform === 'android' ? ANDROID_SIGNING_VARIABLES : [])];
  return names.flatMap((name) => findVariableError(name, environment[name]) ?? []);
}

const DEVELOPMENT_SOURCE_PATTERN =
  /^\/(dev|test|e2e|benchmarks|server)\/|\/node_modules\/(react-native-web|react-dom)\//;

/** Returns the sources that must not ship. Each source path starts with "/", the project root. */
export function findDevelopmentSources(sourcePaths: string[]): string[] {
  return sourcePaths.filter((sourcePath) => DEVELOPMENT_SOURCE_PATTERN.test(sourcePath));
}

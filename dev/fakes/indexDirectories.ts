/** Returns the names of the files and subdirectories of each directory, by its path. */
export function indexDirectories(filePaths: Iterable<string>): Map<string, Set<string>> {
  const namesByDirectory = new Map<string, Set<string>>();
  for (const filePath of filePaths) {
    filePath.split('/').forEach((name, depth, segments) => {
      const directoryPath = segments.slice(0, depth).join('/');
      const names = namesByDirectory.get(directoryPath) ?? new Set();
      namesByDirectory.set(directoryPath, names.add(name));
    });
  }
  return namesByDirectory;
}

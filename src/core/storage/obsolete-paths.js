/** Removes a file or directory that nothing needs any more. A failure is ignored, because the next launch tries again. */
export function removeObsoletePath (fileSystem, path) {
  return fileSystem.removePath(path).catch(() => {})
}

export function createFileCache({ Paths }) {
  function clearCache() {
    for (const entry of Paths.cache.list()) {
      try {
        entry.delete();
      } catch {
        // iOS keeps protected entries of its own in the cache directory; they must not stop the remaining deletions.
      }
    }
  }
  return { clear: clearCache };
}

// The time of the last interstitial, kept in the cache so that the gap outlasts a relaunch.
// Losing it costs at most one early ad, so neither function rejects.

const getFilePath = (fileSystem) => `${fileSystem.cacheDirectory}/last-interstitial.json`

/** Resolves with milliseconds since the epoch, or with null if none is stored. */
export function readInterstitialTimeMs (fileSystem) {
  return fileSystem.readText(getFilePath(fileSystem)).then(JSON.parse).catch(() => null)
}

export function writeInterstitialTimeMs (fileSystem, timeMs) {
  return fileSystem.writeText(getFilePath(fileSystem), JSON.stringify(timeMs)).catch(() => {})
}

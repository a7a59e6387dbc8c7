// Compares a stored song with the files in its directory, which a crash can leave out of step.
import { FILE_NAME_PATTERNS, getFileName, getSongFilePath, isUndeleted, listSongFiles, listTakeFiles } from '#core/songs/index.js'

const DERIVED_FILE_PATTERNS = [FILE_NAME_PATTERNS.tuned, FILE_NAME_PATTERNS.pitchCurve, /\.peaks$/, /\.partial$/]

/** Whether the engine computed the file from a beat or a raw take. */
export function isDerivedFile (fileName) {
  return DERIVED_FILE_PATTERNS.some((pattern) => pattern.test(fileName))
}

/** Reverts each deletion whose purge has not begun. Returns `song` itself if there is none. */
export function revertDeletions (song, fileNames) {
  const isRevertible = (take) => !isUndeleted(take) && fileNames.includes(getFileName(take.rawPath))
  if (isUndeleted(song) && !song.takes.some(isRevertible)) return song
  return { ...song, deletedAt: null, takes: song.takes.map((take) => isRevertible(take) ? { ...take, deletedAt: null } : take) }
}

// Returns `take` itself if nothing is wrong, so that an intact song is not saved again.
function reconcileTake (take, hasFile) {
  if (take.state === 'recording') return take
  if (!hasFile(take.rawPath)) return { ...take, isMissing: true }

  const { tune } = take
  const tunedPath = hasFile(tune.tunedPath) ? tune.tunedPath : null
  const pitchCurvePath = hasFile(tune.pitchCurvePath) ? tune.pitchCurvePath : null
  const isIntact = tunedPath === tune.tunedPath && pitchCurvePath === tune.pitchCurvePath && tune.renderState !== 'rendering'
  if (isIntact) return take
  return { ...take, tune: { ...tune, tunedPath, pitchCurvePath, renderState: tune.renderState === 'none' ? 'none' : 'failed' } }
}

/**
 * Returns
 * - `song`, without deleted takes and with missing files and interrupted renders marked;
 * - `obsoletePaths`, the files of deleted takes and derived files that no take uses;
 * - `unlistedRawPaths`, recordings without a take, in the order of their passes. They are never obsolete.
 */
export function inspectSong (storedSong, fileNames) {
  const paths = fileNames.map((fileName) => getSongFilePath(storedSong.id, fileName))
  const hasFile = (path) => paths.includes(path)
  const takes = storedSong.takes.filter(isUndeleted).map((take) => reconcileTake(take, hasFile))
  const activeTakeId = takes.find(({ id }) => id === storedSong.activeTakeId)?.id ?? null
  const isUnchanged = storedSong.takes.every((take, index) => take === takes[index])

  const listedPaths = listSongFiles(storedSong)
  const unlistedPaths = paths.filter((path) => !listedPaths.includes(path))
  const unlistedRawPaths = unlistedPaths.filter((path) => FILE_NAME_PATTERNS.raw.test(getFileName(path)))
  const deletedTakePaths = storedSong.takes.filter((take) => !isUndeleted(take)).flatMap(listTakeFiles)

  return {
    song: isUnchanged ? storedSong : { ...storedSong, takes, activeTakeId },
    obsoletePaths: [...deletedTakePaths, ...unlistedPaths.filter((path) => isDerivedFile(getFileName(path)))],
    // Sorting by length second puts pass 9 before pass 10.
    unlistedRawPaths: unlistedRawPaths.sort().sort((first, second) => first.length - second.length)
  }
}

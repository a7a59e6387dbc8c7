// Compares a stored song with the files in its directory, which a crash can leave out of step.
import { FILE_NAME_PATTERNS, getFileName, getSongFilePath, isUndeleted, listSongFiles, listTakeFiles } from '#core/songs/index.js'

const DERIVED_FILE_PATTERNS = [FILE_NAME_PATTERNS.waveform, FILE_NAME_PATTERNS.tuned, FILE_NAME_PATTERNS.pitchCurve, /\.partial$/]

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
 * - `hasBeat`;
 * - `obsoletePaths`, the files of deleted takes and derived files that no take uses;
 * - `unlistedRawPaths`, recordings without a take, in the order of their passes. They are never obsolete.
 */
export function inspectSong (storedSong, fileNames) {
  const paths = fileNames.map((fileName) => getSongFilePath(storedSong.id, fileName))
  const hasFile = (path) => paths.includes(path)
  const takes = storedSong.takes.filter(isUndeleted).map((take) => reconcileTake(take, hasFile))
  const isUnchanged = storedSong.takes.every((take, index) => take === takes[index])

  const listedPaths = listSongFiles(storedSong)
  const findUnlistedPaths = (patterns) =>
    paths.filter((path) => !listedPaths.includes(path) && patterns.some((pattern) => pattern.test(getFileName(path))))
  const deletedTakePaths = storedSong.takes.filter((take) => !isUndeleted(take)).flatMap(listTakeFiles)

  return {
    song: isUnchanged ? storedSong : { ...storedSong, takes },
    hasBeat: hasFile(storedSong.beat.filePath),
    obsoletePaths: [...deletedTakePaths, ...findUnlistedPaths(DERIVED_FILE_PATTERNS)],
    // Sorting by length second puts pass 9 before pass 10.
    unlistedRawPaths: findUnlistedPaths([FILE_NAME_PATTERNS.raw]).sort().sort((first, second) => first.length - second.length)
  }
}

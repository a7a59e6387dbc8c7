// The files of a song. Stored paths are relative to the documents directory, which moves when iOS updates the app.

export const SONGS_DIRECTORY = 'songs'

export const FILE_NAME_PATTERNS = {
  beat: /^beat\.\w+$/,
  raw: /^take-[\w-]+\.wav$/,
  waveform: /^waveform-[\w-]+\.peaks$/,
  tuned: /^tuned-[\w-]+\.wav$/,
  pitchCurve: /^pitch-[\w-]+\.curve$/
}

export const getSongDirectory = (songId) => `${SONGS_DIRECTORY}/${songId}`
export const getSongFilePath = (songId, fileName) => `${getSongDirectory(songId)}/${fileName}`
export const getFileName = (path) => path.slice(path.lastIndexOf('/') + 1)

export const getRawPath = (songId, takeId) => getSongFilePath(songId, `take-${takeId}.wav`)
export const getWaveformPath = (songId, takeId) => getSongFilePath(songId, `waveform-${takeId}.peaks`)
export const getTunedPath = (songId, renderId) => getSongFilePath(songId, `tuned-${renderId}.wav`)
export const getPitchCurvePath = (songId, renderId) => getSongFilePath(songId, `pitch-${renderId}.curve`)

/** The engine appends the pass number and ".wav" for each later pass of a loop recording. */
export const getPassPathPrefix = (firstRawPath) => firstRawPath.replace(/\.wav$/, '-pass-')

export function listTakeFiles (take) {
  return [take.rawPath, take.waveformPath, take.tune.tunedPath, take.tune.pitchCurvePath].filter(Boolean)
}

export function listSongFiles (song) {
  return [song.beat.filePath, song.beat.waveformPath, ...song.takes.flatMap(listTakeFiles)]
}

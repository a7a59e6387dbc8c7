import { getFileName, getSongFilePath } from '#core/songs/index.js'
import { createId } from '#core/support/ids.js'

/** Returns a copy of `song` in a directory of its own, with new ids for itself, its beat and its takes. */
export function assignNewIds (song) {
  const songId = createId()
  const beatId = createId()
  const takeIds = new Map(song.takes.map((take) => [take.id, createId()]))
  const movePath = (path) => path && getSongFilePath(songId, getFileName(path))

  const copyTake = ({ tune, ...take }) => ({
    ...take,
    id: takeIds.get(take.id),
    songId,
    rawPath: movePath(take.rawPath),
    waveformPath: movePath(take.waveformPath),
    tune: { ...tune, takeId: takeIds.get(take.id), tunedPath: movePath(tune.tunedPath), pitchCurvePath: movePath(tune.pitchCurvePath) }
  })

  return {
    ...song,
    id: songId,
    beatId,
    activeTakeId: takeIds.get(song.activeTakeId) ?? null,
    // The exported file was in the cache of the phone that made the backup.
    lastExport: null,
    beat: { ...song.beat, id: beatId, songId, filePath: movePath(song.beat.filePath), waveformPath: movePath(song.beat.waveformPath) },
    takes: song.takes.map(copyTake)
  }
}

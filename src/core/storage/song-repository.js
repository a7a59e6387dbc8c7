// The songs on disk, one directory each. A song enters and leaves the songs directory in one move,
// so a crash never leaves a partial song there.
import { SONGS_DIRECTORY, getSongDirectory } from '#core/songs/index.js'

import { songSchema } from './schema.js'
import { createSerialQueue } from './serial-queue.js'
import { createSlotFiles } from './slot-files.js'

// These hold the songs that are being built and the one that is being purged. Neither outlives a launch.
const STAGING_DIRECTORY = 'staging'
const PURGE_DIRECTORY = 'purging'

export function createSongRepository (fileSystem) {
  const slotFiles = createSlotFiles(fileSystem, 'song', songSchema)
  const runSerially = createSerialQueue()
  const savedRevisions = new Map()

  const resolvePath = (relativePath) => `${fileSystem.documentsDirectory}/${relativePath}`
  const getDirectory = (songId) => resolvePath(getSongDirectory(songId))
  const getStagingDirectory = (songId) => resolvePath(`${STAGING_DIRECTORY}/${songId}`)

  async function readSong (songId) {
    try {
      const fileNames = (await fileSystem.listDirectory(getDirectory(songId))).map(({ name }) => name)
      const revision = await slotFiles.readRevision(getDirectory(songId), fileNames)
      savedRevisions.set(songId, revision)
      return { songId, song: revision.content, fileNames }
    } catch (error) {
      return { songId, error }
    }
  }

  /** Resolves with `{ songId, song, fileNames }` or `{ songId, error }` for each song. */
  async function readSongs () {
    await fileSystem.removePath(resolvePath(STAGING_DIRECTORY))
    await fileSystem.removePath(resolvePath(PURGE_DIRECTORY))
    const entries = await fileSystem.listDirectory(resolvePath(SONGS_DIRECTORY))
    return Promise.all(entries.filter(({ isDirectory }) => isDirectory).map(({ name }) => readSong(name)))
  }

  /** Resolves with the directory in which the audio files of a new song are to be put. */
  async function stageSong (songId) {
    await fileSystem.makeDirectory(getStagingDirectory(songId))
    return getStagingDirectory(songId)
  }

  async function commitStagedSongs (songs) {
    await fileSystem.makeDirectory(resolvePath(SONGS_DIRECTORY))
    // Every write precedes the first move, so that a full disk adds none of the songs.
    for (const song of songs) await slotFiles.writeRevision(getStagingDirectory(song.id), { sequence: 0, content: song })
    for (const song of songs) {
      await fileSystem.movePath(getStagingDirectory(song.id), getDirectory(song.id))
      savedRevisions.set(song.id, { sequence: 0, content: song })
    }
  }

  async function saveSong (song) {
    const savedRevision = savedRevisions.get(song.id)
    if (!savedRevision || savedRevision.content === song) return
    const revision = { sequence: savedRevision.sequence + 1, content: song }
    await slotFiles.writeRevision(getDirectory(song.id), revision)
    savedRevisions.set(song.id, revision)
  }

  async function purgeSong (songId) {
    const purgeDirectory = resolvePath(PURGE_DIRECTORY)
    await fileSystem.removePath(purgeDirectory)
    await fileSystem.movePath(getDirectory(songId), purgeDirectory)
    savedRevisions.delete(songId)
    await fileSystem.removePath(purgeDirectory)
  }

  return {
    readSongs,
    stageSong,
    commitStagedSongs,
    discardStagedSong: (songId) => fileSystem.removePath(getStagingDirectory(songId)),
    /** Writes `song` unless it is the object that was last read or written, or has been purged. */
    saveSong: (song) => runSerially(() => saveSong(song)),
    purgeSong: (songId) => runSerially(() => purgeSong(songId))
  }
}

// The songs on disk, one directory each. A song enters and leaves the songs directory in one move,
// so a crash never leaves a partial song there.
import { createCodedError } from '#core/errors.js'
import { SONGS_DIRECTORY, getSongDirectory } from '#core/songs/index.js'
import { createId } from '#core/support/ids.js'

import { removeObsoletePath } from './obsolete-paths.js'
import { songSchema } from './schema.js'
import { createSerialQueue } from './serial-queue.js'
import { createSlotFiles } from './slot-files.js'

export function createSongRepository (fileSystem) {
  const slotFiles = createSlotFiles(fileSystem, 'song', songSchema)
  const runSerially = createSerialQueue()
  const savedRevisions = new Map()

  const resolvePath = (relativePath) => `${fileSystem.documentsDirectory}/${relativePath}`
  const getDirectory = (songId) => resolvePath(getSongDirectory(songId))
  // These hold the songs that are being built and the one that is being purged. A launch removes both.
  const stagingRoot = resolvePath('staging')
  const purgeDirectory = resolvePath('purging')
  // Complete songs that have yet to be moved. A launch moves them, so a restore adds all of its songs or none.
  const commitDirectory = resolvePath('committing')

  async function finishCommit () {
    for (const { name } of await fileSystem.listDirectory(commitDirectory)) {
      await fileSystem.movePath(`${commitDirectory}/${name}`, getDirectory(name))
    }
    await removeObsoletePath(fileSystem, commitDirectory)
  }

  async function readSong (songId) {
    let fileNames = null
    try {
      fileNames = (await fileSystem.listDirectory(getDirectory(songId))).map(({ name }) => name)
      const { revision, hasInvalidSlot } = await slotFiles.readRevision(getDirectory(songId), fileNames)
      // Saving a copied directory's song would overwrite the original.
      if (revision.content.id !== songId) throw createCodedError('CORRUPT_DOCUMENT', `id is ${revision.content.id}; expected ${songId}`)
      savedRevisions.set(songId, revision)
      return { songId, fileNames, song: revision.content, hasInvalidSlot }
    } catch (error) {
      return { songId, fileNames, error }
    }
  }

  /**
   * Resolves with `{ songId, fileNames, song, hasInvalidSlot }` or `{ songId, fileNames, error }` for each directory.
   * `fileNames` is null if the directory cannot be listed.
   */
  async function readSongs () {
    await Promise.all([
      removeObsoletePath(fileSystem, stagingRoot),
      removeObsoletePath(fileSystem, purgeDirectory),
      // Songs that cannot be moved yet wait for the next launch, and the others open.
      finishCommit().catch(() => {})
    ])
    const entries = await fileSystem.listDirectory(resolvePath(SONGS_DIRECTORY))
    return Promise.all(entries.filter(({ isDirectory }) => isDirectory).map(({ name }) => readSong(name)))
  }

  /** Resolves with a new directory. The audio files of each new song go into its subdirectory `<songId>`. */
  async function createStagingDirectory () {
    const stagingDirectory = `${stagingRoot}/${createId()}`
    await fileSystem.makeDirectory(stagingDirectory)
    return stagingDirectory
  }

  async function commitStagedSongs (stagingDirectory, songs) {
    await fileSystem.makeDirectory(resolvePath(SONGS_DIRECTORY))
    for (const song of songs) await slotFiles.writeRevision(`${stagingDirectory}/${song.id}`, { sequence: 0, content: song })
    // An earlier commit that failed halfway still occupies commitDirectory.
    await finishCommit()
    await fileSystem.movePath(stagingDirectory, commitDirectory)
    await finishCommit()
    for (const song of songs) savedRevisions.set(song.id, { sequence: 0, content: song })
  }

  async function saveSong (song) {
    const savedRevision = savedRevisions.get(song.id)
    if (!savedRevision || savedRevision.content === song) return
    const revision = { sequence: savedRevision.sequence + 1, content: song }
    await slotFiles.writeRevision(getDirectory(song.id), revision)
    savedRevisions.set(song.id, revision)
  }

  async function purgeSong (songId) {
    await fileSystem.removePath(purgeDirectory)
    await fileSystem.movePath(getDirectory(songId), purgeDirectory)
    savedRevisions.delete(songId)
    await removeObsoletePath(fileSystem, purgeDirectory)
  }

  return {
    readSongs,
    createStagingDirectory,
    commitStagedSongs: (stagingDirectory, songs) => runSerially(() => commitStagedSongs(stagingDirectory, songs)),
    /** Writes `song` unless it is the object that was last read or written, or has been purged. */
    saveSong: (song) => runSerially(() => saveSong(song)),
    purgeSong: (songId) => runSerially(() => purgeSong(songId))
  }
}

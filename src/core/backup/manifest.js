// What a backup contains: a manifest of songs in their stored format, and each song's files under their stored paths.
import { z } from 'zod'

import { createCodedError } from '#core/errors.js'
import { isUndeleted, listSongFiles } from '#core/songs/index.js'
import { parseDocument, serializeDocument, songSchema } from '#core/storage/index.js'
import { isTakeUsable } from '#core/takes/index.js'

const manifestSchema = z.object({
  createdAt: z.iso.datetime(),
  songs: z.array(
    songSchema.refine((song) => isUndeleted(song) && song.takes.every(isTakeUsable), 'a song or take is deleted or unfinished')
  ).min(1)
})

const omitUnusableTakes = (song) => ({ ...song, takes: song.takes.filter(isTakeUsable) })

/** Waveforms are left out, because the engine rebuilds them on demand. */
export function listBackupFiles (song) {
  return listSongFiles(omitUnusableTakes(song)).filter((path) => !path.endsWith('.peaks'))
}

export function createManifestJson (songs) {
  return serializeDocument({ createdAt: new Date().toISOString(), songs: songs.map(omitUnusableTakes) }, manifestSchema)
}

/** Returns the songs of an archive index whose entries are exactly their files. Throws INVALID_ARCHIVE or NEWER_FORMAT. */
export function readManifestSongs ({ manifestJson, entries }) {
  const { fields, error } = parseDocument(manifestJson, manifestSchema)
  if (error) throw error.code === 'NEWER_FORMAT' ? error : createCodedError('INVALID_ARCHIVE', error.message)

  const expectedNames = fields.songs.flatMap(listBackupFiles).sort()
  const entryNames = entries.map(({ name }) => name).sort()
  if (JSON.stringify(entryNames) !== JSON.stringify(expectedNames)) {
    throw createCodedError('INVALID_ARCHIVE', `the ${entryNames.length} entries are not the ${expectedNames.length} files that the manifest lists`)
  }
  return fields.songs
}

import { getDocumentsPath, hashFile } from '#test/support/stored-files.js'

const OMITTED_FIELD_NAMES = ['id', 'songId', 'beatId', 'takeId', 'waveformPath', 'lastExport']

/** What a restore must preserve: `song` without its ids, and with the hash of each file in place of its path. */
export function describeSongContent (app, song) {
  return JSON.parse(JSON.stringify(song, (name, value) => {
    if (OMITTED_FIELD_NAMES.includes(name)) return undefined
    if (name === 'activeTakeId') return song.takes.findIndex(({ id }) => id === value)
    return name.endsWith('Path') && value ? hashFile(getDocumentsPath(app, value)) : value
  }))
}

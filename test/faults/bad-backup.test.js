import { readFileSync } from 'node:fs'
import path from 'node:path'

import { createManifestJson, listBackupFiles } from '#core/backup/index.js'
import { createTemporaryDirectory } from '#test/support/cleanup.js'
import { writeTemporaryFile } from '#test/support/files.js'
import { addTunedSong, listSongTitles } from '#test/support/scenarios.js'
import { getDocumentsPath, hashFiles } from '#test/support/stored-files.js'
import { createTestPhone, launchTestApp } from '#test/support/test-app.js'
import { restoreBackup } from '#test/support/user-actions.js'

import { encodeZip } from './support/encode-zip.js'

function encodeBackup ({ manifest, files }) {
  return encodeZip({ 'manifest.json': Buffer.from(JSON.stringify(manifest)), ...files })
}

// Each of these returns a function that turns `{ manifest, files }` into the bytes of a backup.
const editBackup = (edit) => (backup) => {
  edit(backup)
  return encodeBackup(backup)
}
const editSong = (fields) => editBackup(({ manifest }) => Object.assign(manifest.songs[0], fields))
const editTake = (fields) => editBackup(({ manifest }) => Object.assign(manifest.songs[0].takes[0], fields))
const addFiles = (addedFiles) => editBackup(({ files }) => Object.assign(files, addedFiles))
const moveRawFile = (getRawPath) => editBackup(({ manifest: { songs: [song] }, files }) => {
  const [take] = song.takes
  files[getRawPath(song)] = files[take.rawPath]
  delete files[take.rawPath]
  take.rawPath = getRawPath(song)
})

function flipAudioByte (backup) {
  const bytes = encodeBackup(backup)
  bytes[bytes.lastIndexOf('WAVE') + 1000] ^= 0xff
  return bytes
}

// Restores `encode` of a backup of the phone's one song. `outerDirectory` holds the phone, so that it shows an escaped file.
async function restoreEncodedBackup (encode, prepareApp = () => {}) {
  const outerDirectory = createTemporaryDirectory()
  const app = await launchTestApp(createTestPhone(path.join(outerDirectory, 'apps', 'truetake')))
  const song = await addTunedSong(app)
  const files = Object.fromEntries(listBackupFiles(song).map((name) => [name, readFileSync(getDocumentsPath(app, name))]))
  const archivePath = writeTemporaryFile(encode({ manifest: JSON.parse(createManifestJson([song])), files, outerDirectory }))

  const initialHashes = hashFiles(outerDirectory)
  const extractArchive = jest.spyOn(app.services.audioEngine, 'extractArchive')
  await prepareApp(app)
  const { error } = await restoreBackup(app, archivePath)
  return { error, extractArchive, titles: listSongTitles(app), initialHashes, hashes: hashFiles(outerDirectory) }
}

function expectRefusal ({ error, titles, initialHashes, hashes }, errorTitle) {
  expect(error?.title).toBe(errorTitle)
  expect(titles).toEqual(['Song'])
  expect(hashes).toEqual(initialHashes)
}

test('the backup that the other tests damage restores when it is intact', async () => {
  expect((await restoreEncodedBackup(encodeBackup)).titles).toEqual(['Song', 'Song'])
})

test.each([
  ['is empty', () => Buffer.alloc(0)],
  ['is not a zip', ({ files }) => Object.values(files)[0]],
  ['is cut off in its audio', (backup) => encodeBackup(backup).subarray(0, 100000)],
  ['is cut off in its directory', (backup) => encodeBackup(backup).subarray(0, -30)],
  ['has a bad checksum', flipAudioByte],
  ['has no manifest', ({ files }) => encodeZip(files)],
  ['has a manifest that is not JSON', addFiles({ 'manifest.json': Buffer.from([0x7b, 0xff, 0xfe]) })],
  ['has a manifest of null', addFiles({ 'manifest.json': Buffer.from('null') })],
  ['has no songs', ({ manifest }) => encodeBackup({ manifest: { ...manifest, songs: [] }, files: {} })],
  ['lists a song twice', editBackup(({ manifest }) => manifest.songs.push(manifest.songs[0]))],
  ['lacks a file', editBackup(({ manifest, files }) => delete files[manifest.songs[0].takes[0].rawPath])],
  ['has a file that its manifest does not list', addFiles({ '../../../escaped.wav': Buffer.from('x') })],
  ['has vocalDb out of range', editSong({ vocalDb: 7 })],
  ['has an empty title', editSong({ title: '' })],
  ['has a loop that ends before it starts', editSong({ loopStartMs: 2000, loopEndMs: 1000 })],
  ['has a take numbered above lastTakeNumber', editSong({ lastTakeNumber: 0 })],
  ['has nudgeMs out of range', editTake({ nudgeMs: 251 })],
  ['has a trim beyond its take', editTake({ trimEndMs: 5000 })],
  ['has an unfinished take', editTake({ state: 'recording' })],
  ['has a song id that is a path', editSong({ id: '../..' })],
  ['has a path that leaves its directory', moveRawFile((song) => `songs/${song.id}/../../../../take-escaped.wav`)],
  ['has a path with backslashes', moveRawFile((song) => `songs/${song.id}/..\\..\\take-escaped.wav`)],
  ['has an absolute path', (backup) => moveRawFile(() => `${backup.outerDirectory}/take-escaped.wav`)(backup)],
  ['has a file name too long to store', moveRawFile((song) => `songs/${song.id}/take-${'x'.repeat(300)}.wav`)]
])('a backup that %s cannot be read, and nothing is added or written', async (_, encode) => {
  expectRefusal(await restoreEncodedBackup(encode), "Backup can't be read")
})

const createEmptyFiles = (fileCount) => Object.fromEntries(Array.from({ length: fileCount }, (_, index) => [`file-${index}`, Buffer.alloc(0)]))

test.each([
  ['has a newer formatVersion', 'Made with a newer Truetake', editBackup(({ manifest }) => { manifest.formatVersion = 2 })],
  ['has more than 20,000 entries', 'Backup is too large', addFiles(createEmptyFiles(20000))],
  ['has a manifest above 16 MB', 'Backup is too large', editSong({ lyrics: 'a'.repeat(17e6) })]
])('a backup that %s is refused before extraction', async (_, errorTitle, encode) => {
  const outcome = await restoreEncodedBackup(encode)
  expectRefusal(outcome, errorTitle)
  expect(outcome.extractArchive).not.toHaveBeenCalled()
})

test.each([
  ['its copy', 100000],
  ['its extracted songs', 2100000]
])('a backup is refused before extraction when there is no room for %s', async (_, writableByteCount) => {
  const outcome = await restoreEncodedBackup(encodeBackup, (app) => app.phone.configureDevice({ writableByteCount }))
  expectRefusal(outcome, 'Not enough space')
  expect(outcome.extractArchive).not.toHaveBeenCalled()
})

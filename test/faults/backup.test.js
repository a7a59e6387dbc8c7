import { appendFileSync, copyFileSync, readdirSync, statSync, truncateSync } from 'node:fs'

import { cancelBackup, requestBackup, requestLibrarySize, requestRestore, selectBackup } from '#core/backup/index.js'
import { deleteSong, deleteTake } from '#core/deletion/index.js'
import { closeSong, getPitchCurvePath, selectListedSongs, selectSong } from '#core/songs/index.js'
import { getTakeReference } from '#core/takes/index.js'
import { applyTune } from '#core/tuning/index.js'
import { listFiles } from '#test/support/files.js'
import { expectConsistentLibrary, expectEverySongPlays } from '#test/support/library-assertions.js'
import { addTunedSong, holdEngineCall, launchWithTunedSong, listSongTitles, saveBackup } from '#test/support/scenarios.js'
import { createTakeFixture } from '#test/support/song-fixtures.js'
import { editJson, getDocumentsPath, hashFiles, listSongSlotPaths } from '#test/support/stored-files.js'
import { IS_STRESS_RUN } from '#test/support/stress-run.js'
import { launchTestApp, relaunchTestApp } from '#test/support/test-app.js'
import { createBackup, openStudio, recordTake, restoreBackup } from '#test/support/user-actions.js'

import { describeSongContent } from './support/song-content.js'

const listIds = (song) => [song.id, song.beat.id, ...song.takes.map(({ id }) => id)]

async function restoreOnNewPhone (archivePath) {
  const app = await launchTestApp()
  expect((await restoreBackup(app, archivePath)).error).toBeNull()
  return { app, songs: app.select(selectListedSongs) }
}

test('a backup is shared as a zip', async () => {
  const { app } = await launchWithTunedSong()
  const { file } = await createBackup(app)
  await app.phone.waitForFileOperations()
  expect(app.phone.dialogs.sharedFiles).toEqual([{ path: file.path, mimeType: 'application/zip' }])
})

test('the size shown before a backup is within 2 % of the file', async () => {
  const { app } = await launchWithTunedSong()
  app.dispatch(requestLibrarySize())
  const libraryByteCount = await app.waitForState((state) => selectBackup(state).libraryByteCount)
  expect(Math.abs(libraryByteCount / statSync(await saveBackup(app)).size - 1)).toBeLessThan(0.02)
})

test('a song restored on a new phone has the same fields and files', async () => {
  const { app, song } = await launchWithTunedSong()
  const { app: newApp, songs } = await restoreOnNewPhone(await saveBackup(app))
  expect(describeSongContent(newApp, songs[0])).toEqual(describeSongContent(app, song))
})

test('songs that were backed up and then purged return and play', async () => {
  const { app } = await launchWithTunedSong()
  await addTunedSong(app, 'Other')
  const archivePath = await saveBackup(app)
  app.dispatch(closeSong())
  for (const song of app.select(selectListedSongs)) app.dispatch(deleteSong(song.id))
  await expectConsistentLibrary(app)
  await restoreBackup(app, archivePath)
  expect(listSongTitles(app)).toEqual(['Other', 'Song'])
  await expectEverySongPlays(app)
})

test('the same backup restored twice gives new ids each time', async () => {
  const { app } = await launchWithTunedSong()
  const archivePath = await saveBackup(app)
  await restoreBackup(app, archivePath)
  await restoreBackup(app, archivePath)
  expect(new Set(app.select(selectListedSongs).flatMap(listIds)).size).toBe(9)
  await expectConsistentLibrary(app)
  await expectEverySongPlays(app)
})

test('a restore changes no file of the song that the backup was made from', async () => {
  const { app, song } = await launchWithTunedSong()
  const archivePath = await saveBackup(app)
  await recordTake(app)
  await expectConsistentLibrary(app)
  const hashes = hashFiles(getDocumentsPath(app, 'songs', song.id))
  await restoreBackup(app, archivePath)
  expect(hashFiles(getDocumentsPath(app, 'songs', song.id))).toEqual(hashes)
})

test('a backup leaves out a deleted take, but keeps its number used', async () => {
  const { app, take } = await launchWithTunedSong()
  app.dispatch(deleteTake(getTakeReference(take)))
  const { app: newApp, songs } = await restoreOnNewPhone(await saveBackup(app))
  expect(songs[0].takes).toEqual([])
  await openStudio(newApp, songs[0])
  expect((await recordTake(newApp)).label).toBe('T2')
})

test('a render that was running during the backup is done after the restore', async () => {
  const { app, song, take } = await launchWithTunedSong()
  holdEngineCall(app, 'renderTune')
  app.dispatch(applyTune({ ...getTakeReference(take), settings: { ...song.lastTuneSettings, strength: 100 } }))
  const { app: newApp } = await restoreOnNewPhone(await saveBackup(app))
  await expectConsistentLibrary(newApp)
  expect(newApp.select(selectListedSongs)[0].takes[0].tune).toMatchObject({ renderState: 'ready', strength: 100 })
})

test('a restore that is cut off between two songs is finished by the next launch', async () => {
  const { app: oldApp } = await launchWithTunedSong()
  await addTunedSong(oldApp, 'Other')
  const app = await launchTestApp()
  const { movePath } = app.services.fileSystem
  jest.spyOn(app.services.fileSystem, 'movePath').mockImplementationOnce(movePath).mockImplementationOnce(movePath).mockRejectedValue(new Error('EIO'))
  await restoreBackup(app, await saveBackup(oldApp))
  expect(readdirSync(getDocumentsPath(app, 'songs'))).toHaveLength(1)
  expect(listSongTitles(await relaunchTestApp(app))).toEqual(['Other', 'Song'])
})

test.each([
  ['backup', 'createArchive', requestBackup],
  ['restore', 'extractArchive', requestRestore]
])('a cancelled %s leaves no file and shows no error', async (_, engineMethod, createRequest) => {
  const { app } = await launchWithTunedSong()
  app.phone.dialogs.filesToPick.push({ uri: await saveBackup(app), name: 'backup.zip' })
  const initialPaths = listFiles(app.phone.dataDirectory)
  const engineCall = holdEngineCall(app, engineMethod)
  app.dispatch(createRequest())
  await engineCall.request
  app.dispatch(cancelBackup())
  await engineCall.release()
  expect(app.select(selectBackup)).toMatchObject({ status: 'idle', error: null })
  expect(listFiles(app.phone.dataDirectory)).toEqual(initialPaths)
})

// The raw file is sparse, and its last bytes tell it from the others.
function addLongTakeFiles (app, sourceTake, number) {
  const { songId } = sourceTake
  const take = createTakeFixture({ songId, number, durationMs: 600000, tune: { pitchCurvePath: getPitchCurvePath(songId, number) } })
  const rawPath = getDocumentsPath(app, take.rawPath)
  copyFileSync(getDocumentsPath(app, sourceTake.tune.pitchCurvePath), getDocumentsPath(app, take.tune.pitchCurvePath))
  copyFileSync(getDocumentsPath(app, sourceTake.rawPath), rawPath)
  truncateSync(rawPath, 2 * take.frameCount)
  appendFileSync(rawPath, take.id)
  return take
}

if (IS_STRESS_RUN) {
  test('a backup above 4 GB restores whole', async () => {
    const { app: firstApp, song, take } = await launchWithTunedSong()
    const takes = [take, ...Array.from({ length: 83 }, (_, index) => addLongTakeFiles(firstApp, take, index + 2))]
    editJson(listSongSlotPaths(firstApp, song.id)[0], (fields) => ({ ...fields, content: { ...song, takes, lastTakeNumber: takes.length } }))
    const app = await launchTestApp(firstApp.phone)

    const archivePath = await saveBackup(app)
    expect(statSync(archivePath).size).toBeGreaterThan(2 ** 32)
    expect((await restoreBackup(app, archivePath)).error).toBeNull()
    const restoredSong = app.select(selectListedSongs).find(({ id }) => id !== song.id)
    expect(describeSongContent(app, restoredSong)).toEqual(describeSongContent(app, app.select(selectSong, song.id)))
  })
}

import { cpSync, mkdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs'

import { addCalibrations, selectRoute } from '#core/calibration/index.js'
import { deleteSong } from '#core/deletion/index.js'
import { renameSong, selectDamagedSongs, selectSong } from '#core/songs/index.js'
import { createTemporaryPath } from '#test/support/cleanup.js'
import { expectConsistentLibrary, expectEverySongPlays, expectSongPlays } from '#test/support/library-assertions.js'
import { addTunedSong, launchWithTunedSong, listSongTitles, saveBackup } from '#test/support/scenarios.js'
import { editJson, getDocumentsPath, hashFiles, listSongSlotPaths, truncateToHalf } from '#test/support/stored-files.js'
import { launchTestApp, leaveTestApp, relaunchTestApp } from '#test/support/test-app.js'
import { getCurrentTake, restoreBackup } from '#test/support/user-actions.js'

const editSlots = (editFields) => (app, song) => listSongSlotPaths(app, song.id).forEach((slotPath) => editJson(slotPath, editFields))
const upgradeFormat = (fields) => ({ ...fields, formatVersion: 2 })

describe.each([
  ['truncated JSON files', 'Song file is damaged', (app, song) => listSongSlotPaths(app, song.id).forEach(truncateToHalf)],
  ['no JSON file', 'Song file is damaged', (app, song) => listSongSlotPaths(app, song.id).forEach((slotPath) => rmSync(slotPath))],
  ['an out-of-range value', 'Song file is damaged', editSlots((fields) => ({ ...fields, content: { ...fields.content, beatDb: 99 } }))],
  ['a missing beat', 'An audio file is missing', (app, song) => rmSync(getDocumentsPath(app, song.beat.filePath))],
  ['a newer formatVersion', 'Made with a newer Truetake', editSlots(upgradeFormat)],
  ['a newer formatVersion in its last save only', 'Made with a newer Truetake', (app, song) => editJson(listSongSlotPaths(app, song.id)[0], upgradeFormat)]
])('a song with %s', (_, errorTitle, damageSong) => {
  test('is listed with the cause, keeps every file as it is, and lets the other songs play', async () => {
    const { app, song } = await launchWithTunedSong()
    await addTunedSong(app, 'Other')
    damageSong(app, song)
    const hashes = hashFiles(getDocumentsPath(app, 'songs', song.id))

    const nextApp = await relaunchTestApp(await relaunchTestApp(app))
    expect(nextApp.select(selectDamagedSongs)).toMatchObject([{ id: song.id, error: { title: errorTitle } }])
    expect(hashFiles(getDocumentsPath(app, 'songs', song.id))).toEqual(hashes)
    expect(listSongTitles(nextApp)).toEqual(['Other'])
    await expectEverySongPlays(nextApp)
  })
})

test('a damaged song can be deleted', async () => {
  const { app, song } = await launchWithTunedSong()
  listSongSlotPaths(app, song.id).forEach(truncateToHalf)
  const nextApp = await relaunchTestApp(app)
  nextApp.dispatch(deleteSong(song.id))
  await expectConsistentLibrary(nextApp)
})

test('a song whose directory cannot be listed is not removed', async () => {
  const { app, song } = await launchWithTunedSong()
  function prepareServices ({ fileSystem }) {
    const { listDirectory } = fileSystem
    fileSystem.listDirectory = (directory) => directory.endsWith(song.id) ? Promise.reject(new Error('EIO')) : listDirectory(directory)
  }
  const thirdApp = await relaunchTestApp(await relaunchTestApp(app, { prepareServices }))
  expect(thirdApp.select(selectSong, song.id)).toEqual(song)
})

test('a copy of a song directory does not replace the song', async () => {
  const { app, song } = await launchWithTunedSong()
  cpSync(getDocumentsPath(app, 'songs', song.id), getDocumentsPath(app, 'songs', `${song.id} copy`), { recursive: true })
  app.dispatch(renameSong({ songId: song.id, title: 'Renamed' }))
  const nextApp = await relaunchTestApp(app)
  expect(listSongTitles(nextApp)).toEqual(['Renamed'])
  expect(nextApp.select(selectDamagedSongs)).toHaveLength(1)
})

test('a last save that was cut in the middle of a character gives way to the save before it', async () => {
  const { app, song } = await launchWithTunedSong()
  app.dispatch(renameSong({ songId: song.id, title: '🔥' }))
  await leaveTestApp(app)
  const [slotPath] = listSongSlotPaths(app, song.id)
  const bytes = readFileSync(slotPath)
  writeFileSync(slotPath, bytes.subarray(0, bytes.indexOf('🔥') + 2))
  expect((await relaunchTestApp(app)).select(selectSong, song.id)).toEqual(song)
})

describe('a take whose raw file is missing', () => {
  async function launchWithoutRawFile () {
    const { app, song, take } = await launchWithTunedSong()
    const movedRawPath = createTemporaryPath('raw.wav')
    renameSync(getDocumentsPath(app, take.rawPath), movedRawPath)
    return { app: await relaunchTestApp(app), song, take, movedRawPath }
  }

  test('is marked, and its song plays', async () => {
    const { app, song, take } = await launchWithoutRawFile()
    expect(getCurrentTake(app, take).isMissing).toBe(true)
    await expectSongPlays(app, song)
  })

  test('is whole again when the file returns, even after the song was saved without it', async () => {
    const { app, song, take, movedRawPath } = await launchWithoutRawFile()
    app.dispatch(renameSong({ songId: song.id, title: 'Renamed' }))
    await leaveTestApp(app)
    renameSync(movedRawPath, getDocumentsPath(app, take.rawPath))
    expect(getCurrentTake(await relaunchTestApp(app), take)).toEqual(take)
  })

  test('does not prevent a backup of its song', async () => {
    const { app } = await launchWithoutRawFile()
    expect(await restoreBackup(app, await saveBackup(app))).toMatchObject({ restoredSongCount: 1 })
  })
})

test('a take whose tuned file is missing plays raw and offers Retry', async () => {
  const { app, song, take } = await launchWithTunedSong()
  rmSync(getDocumentsPath(app, take.tune.tunedPath))
  const nextApp = await relaunchTestApp(app)
  expect(getCurrentTake(nextApp, take).tune).toMatchObject({ tunedPath: null, renderState: 'failed' })
  await expectSongPlays(nextApp, song)
})

test('calibrations of a newer formatVersion are not overwritten', async () => {
  const app = await launchTestApp()
  mkdirSync(getDocumentsPath(app, 'settings'))
  writeFileSync(getDocumentsPath(app, 'settings', 'calibrations-0.json'), JSON.stringify({ formatVersion: 2 }))
  const hashes = hashFiles(getDocumentsPath(app))
  const nextApp = await relaunchTestApp(app)
  nextApp.dispatch(addCalibrations([{ ...nextApp.select(selectRoute), offsetMs: 42, tapCount: 8, updatedAt: new Date().toISOString() }]))
  await leaveTestApp(nextApp)
  expect(hashFiles(getDocumentsPath(app))).toEqual(hashes)
})

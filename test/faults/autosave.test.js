import { rmSync } from 'node:fs'

import { addCalibrations, selectCalibrations, selectRoute } from '#core/calibration/index.js'
import { renameSong, selectSong, setLyrics } from '#core/songs/index.js'
import { selectSaveError } from '#core/storage/index.js'
import { launchWithTunedSong, listSongTitles } from '#test/support/scenarios.js'
import { getDocumentsPath, hashFiles, readStoredSong } from '#test/support/stored-files.js'
import { launchTestApp, leaveTestApp, relaunchTestApp } from '#test/support/test-app.js'
import { AUTOSAVE_LIMIT_MS, advanceTime } from '#test/support/timers.js'
import { importSong } from '#test/support/user-actions.js'

async function launchWithSong () {
  const app = await launchTestApp()
  const { id: songId } = await importSong(app)
  return { app, songId }
}

test('an edit survives a force-close 2 s later', async () => {
  const { app, songId } = await launchWithSong()
  app.dispatch(renameSong({ songId, title: 'Renamed' }))
  await advanceTime(app, AUTOSAVE_LIMIT_MS)
  expect(listSongTitles(await launchTestApp(app.phone))).toEqual(['Renamed'])
})

test('continuous edits do not postpone the save', async () => {
  const { app, songId } = await launchWithSong()
  for (let elapsedMs = 0; elapsedMs < AUTOSAVE_LIMIT_MS; elapsedMs += 100) {
    app.dispatch(setLyrics({ songId, lyrics: `typed at ${elapsedMs}` }))
    await advanceTime(app, 100)
  }
  expect(readStoredSong(app, songId).lyrics).toMatch('typed at')
})

test('a burst of edits is one write', async () => {
  const { app, songId } = await launchWithSong()
  const writeText = jest.spyOn(app.services.fileSystem, 'writeText')
  for (const lyrics of ['l', 'la', 'la l', 'la la']) app.dispatch(setLyrics({ songId, lyrics }))
  await advanceTime(app, AUTOSAVE_LIMIT_MS)
  expect(writeText).toHaveBeenCalledTimes(1)
})

test.each(['inactive', 'background'])('an edit is saved without a timer when the app becomes %s', async (appState) => {
  const { app, songId } = await launchWithSong()
  app.dispatch(renameSong({ songId, title: 'Renamed' }))
  app.services.appState.emitEvent(appState)
  await app.phone.waitForFileOperations()
  expect(readStoredSong(app, songId).title).toBe('Renamed')
})

test('an edit that arrives in the background is saved without a timer', async () => {
  const { app, songId } = await launchWithSong()
  await leaveTestApp(app)
  app.dispatch(renameSong({ songId, title: 'Renamed' }))
  await app.phone.waitForFileOperations()
  expect(readStoredSong(app, songId).title).toBe('Renamed')
})

test('an edit made during a write is saved by the next one', async () => {
  const { app, songId } = await launchWithSong()
  const { writeText } = app.services.fileSystem
  jest.spyOn(app.services.fileSystem, 'writeText').mockImplementationOnce(async (...args) => {
    await writeText(...args)
    app.dispatch(renameSong({ songId, title: 'Second' }))
  })
  app.dispatch(renameSong({ songId, title: 'First' }))
  await advanceTime(app, AUTOSAVE_LIMIT_MS)
  await advanceTime(app, AUTOSAVE_LIMIT_MS)
  expect(readStoredSong(app, songId).title).toBe('Second')
})

test('a failed write is shown until a retry succeeds', async () => {
  const { app, songId } = await launchWithSong()
  const failingWrite = jest.spyOn(app.services.fileSystem, 'writeText').mockRejectedValue(new Error('EIO'))
  app.dispatch(renameSong({ songId, title: 'Renamed' }))
  await advanceTime(app, AUTOSAVE_LIMIT_MS)
  expect(app.select(selectSaveError).title).toBe("Storage isn't responding")
  failingWrite.mockRestore()
  await advanceTime(app, AUTOSAVE_LIMIT_MS)
  expect(app.select(selectSaveError)).toBeNull()
  expect(readStoredSong(app, songId).title).toBe('Renamed')
})

test('one song that cannot be saved does not hold up another', async () => {
  const { app, songId } = await launchWithSong()
  const otherSong = await importSong(app)
  rmSync(getDocumentsPath(app, 'songs', songId), { recursive: true })
  for (const id of [songId, otherSong.id]) app.dispatch(renameSong({ songId: id, title: 'Renamed' }))
  await advanceTime(app, AUTOSAVE_LIMIT_MS)
  expect(readStoredSong(app, otherSong.id).title).toBe('Renamed')
})

test('a relaunch restores every field of a song', async () => {
  const { app, song } = await launchWithTunedSong()
  expect((await relaunchTestApp(app)).select(selectSong, song.id)).toEqual(song)
})

test('a launch without edits changes no stored file', async () => {
  const { app } = await launchWithTunedSong()
  const hashes = hashFiles(getDocumentsPath(app))
  await leaveTestApp(await relaunchTestApp(app))
  expect(hashFiles(getDocumentsPath(app))).toEqual(hashes)
})

test('a calibration survives a force-close 2 s later', async () => {
  const app = await launchTestApp()
  const calibrations = [{ ...app.select(selectRoute), offsetMs: 42, tapCount: 8, updatedAt: new Date().toISOString() }]
  app.dispatch(addCalibrations(calibrations))
  await advanceTime(app, AUTOSAVE_LIMIT_MS)
  expect((await launchTestApp(app.phone)).select(selectCalibrations)).toEqual(calibrations)
})

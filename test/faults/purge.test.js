import { existsSync } from 'node:fs'

import { deleteSong, deleteTake } from '#core/deletion/index.js'
import { requestUndo, selectVisibleSnackbars } from '#core/snackbar/index.js'
import { selectDamagedSongs } from '#core/songs/index.js'
import { getTakeReference } from '#core/takes/index.js'
import { expectConsistentLibrary } from '#test/support/library-assertions.js'
import { addTunedSong, launchWithTunedSong, listSongTitles, tapUndo } from '#test/support/scenarios.js'
import { getDocumentsPath } from '#test/support/stored-files.js'
import { launchTestApp, relaunchTestApp } from '#test/support/test-app.js'
import { AUTOSAVE_LIMIT_MS, UNDO_PERIOD_MS, advanceTime } from '#test/support/timers.js'
import { getCurrentTake, openStudio, recordTake } from '#test/support/user-actions.js'

const hasRawFile = (app, take) => existsSync(getDocumentsPath(app, take.rawPath))

describe.each([
  ['song', (take) => deleteSong(take.songId)],
  ['take', (take) => deleteTake(getTakeReference(take))]
])('a deleted %s', (_, createDeletion) => {
  async function launchAndDelete () {
    const { app, take } = await launchWithTunedSong()
    app.dispatch(createDeletion(take))
    return { app, take }
  }

  async function expectPurged (app, take) {
    expect(hasRawFile(app, take)).toBe(false)
    expect(getCurrentTake(app, take)).toBeUndefined()
    await expectConsistentLibrary(app)
  }

  async function expectKept (app, take) {
    await expectConsistentLibrary(app)
    expect(listSongTitles(app)).toEqual(['Song'])
    expect(getCurrentTake(app, take)).toEqual(take)
  }

  test('is purged when its snackbar closes', async () => {
    const { app, take } = await launchAndDelete()
    await advanceTime(app, UNDO_PERIOD_MS)
    await expectPurged(app, take)
  })

  test('is purged at the next launch if the app closes first', async () => {
    const { app, take } = await launchAndDelete()
    await expectPurged(await relaunchTestApp(app), take)
  })

  test('is purged on a full disk', async () => {
    const { app, take } = await launchAndDelete()
    await app.phone.configureDevice({ writableByteCount: 0 })
    await advanceTime(app, UNDO_PERIOD_MS)
    expect(hasRawFile(app, take)).toBe(false)
  })

  test('returns with an Undo in the last millisecond', async () => {
    const { app, take } = await launchAndDelete()
    await advanceTime(app, UNDO_PERIOD_MS - 1)
    tapUndo(app)
    await expectKept(app, take)
  })

  test('stays purged after an Undo that arrives as the purge begins', async () => {
    const { app, take } = await launchAndDelete()
    const [snackbar] = app.select(selectVisibleSnackbars)
    await jest.advanceTimersByTimeAsync(UNDO_PERIOD_MS)
    app.dispatch(requestUndo(snackbar.id))
    await app.phone.waitForFileOperations()
    await expectPurged(app, take)
  })

  test('returns with one Undo after a double tap on Delete', async () => {
    const { app, take } = await launchAndDelete()
    app.dispatch(createDeletion(take))
    tapUndo(app)
    await expectKept(app, take)
  })

  test('survives a force-close right after Undo', async () => {
    const { app, take } = await launchAndDelete()
    await advanceTime(app, AUTOSAVE_LIMIT_MS)
    tapUndo(app)
    await app.phone.waitForFileOperations()
    await expectKept(await launchTestApp(app.phone), take)
  })

  test('survives a relaunch when the save of its Undo was cut off', async () => {
    const { app, take } = await launchAndDelete()
    await advanceTime(app, AUTOSAVE_LIMIT_MS)
    await app.phone.configureDevice({ writableByteCount: 0 })
    tapUndo(app)
    const nextApp = await relaunchTestApp(app)
    await app.phone.configureDevice({ writableByteCount: -1 })
    await expectKept(nextApp, take)
  })

  test('is purged at the next launch if its files could not be removed', async () => {
    const { app, take } = await launchAndDelete()
    jest.spyOn(app.services.fileSystem, 'removePath').mockRejectedValue(new Error('EIO'))
    await advanceTime(app, UNDO_PERIOD_MS)
    await expectPurged(await relaunchTestApp(app), take)
  })

  test('does not stop a launch that cannot remove files', async () => {
    const { app, take } = await launchWithTunedSong()
    await addTunedSong(app, 'Other')
    app.dispatch(createDeletion(take))
    const prepareServices = ({ fileSystem }) => jest.spyOn(fileSystem, 'removePath').mockRejectedValue(new Error('EIO'))
    const nextApp = await relaunchTestApp(app, { prepareServices })
    expect(listSongTitles(nextApp)).toContain('Other')
    expect(nextApp.select(selectDamagedSongs)).toEqual([])
  })
})

test('a take number outlives a purge at launch', async () => {
  const { app, song, take } = await launchWithTunedSong()
  app.dispatch(deleteTake(getTakeReference(take)))
  const nextApp = await relaunchTestApp(await relaunchTestApp(app))
  await openStudio(nextApp, song)
  expect((await recordTake(nextApp)).label).toBe('T2')
})

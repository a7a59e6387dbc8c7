// Actions that overlap. Each test also ends with stored rows and files that agree.
import { requestBackup, requestRestore } from '#core/backup/index.js'
import { deleteSong, deleteTake } from '#core/deletion/index.js'
import { requestExport } from '#core/exports/index.js'
import { selectIsPlaying, startPlayback } from '#core/playback/index.js'
import { requestRecording, stopRecording } from '#core/recording/index.js'
import { closeSong, selectOpenSong } from '#core/songs/index.js'
import { DEFAULT_TUNE_SETTINGS, getTakeReference, selectTakes } from '#core/takes/index.js'
import { applyTune } from '#core/tuning/index.js'
import { expectConsistentLibrary } from '#test/support/library-assertions.js'
import { holdEngineCall, launchWithTunedSong, listSongTitles, saveBackup, tapUndo } from '#test/support/scenarios.js'
import { getDocumentsPath, hashFile } from '#test/support/stored-files.js'
import { relaunchTestApp } from '#test/support/test-app.js'
import { waitForEvent } from '#test/support/test-engine.js'
import { expireSnackbars } from '#test/support/timers.js'
import {
  FAST_CLOCK_SPEED, createBackup, exportSong, getCurrentTake, restoreBackup, startTake, stopTake, tuneTake, waitForTakeEnd, writeToneBeat
} from '#test/support/user-actions.js'

function tapApply (app, take, strength) {
  app.dispatch(applyTune({ ...getTakeReference(take), settings: { ...DEFAULT_TUNE_SETTINGS, strength } }))
}

async function purgeTake (app, take) {
  app.dispatch(deleteTake(getTakeReference(take)))
  await expireSnackbars(app)
}

async function purgeSong (app, take) {
  app.dispatch(closeSong())
  app.dispatch(deleteSong(take.songId))
  await expireSnackbars(app)
}

async function retuneTake (app, take) {
  await tuneTake(app, take, { key: 1, scale: 'majorPentatonic', strength: 100 })
  await app.phone.waitForFileOperations()
}

describe('a double tap', () => {
  test('on Record and on Stop makes one take', async () => {
    const { app } = await launchWithTunedSong()
    await startTake(app)
    app.dispatch(requestRecording())
    app.dispatch(stopRecording())
    await stopTake(app)
    await expectConsistentLibrary(app)
    expect(app.select(selectTakes)).toMatchObject([{ label: 'T1' }, { label: 'T2', state: 'complete' }])
  })

  test('that starts and stops a recording makes no take and closes the microphone', async () => {
    const { app } = await launchWithTunedSong()
    await app.phone.configureDevice({ clockLimitMs: 100 })
    const recordingCall = holdEngineCall(app, 'startRecording')
    app.dispatch(requestRecording())
    await recordingCall.request
    app.dispatch(stopRecording())
    await recordingCall.release()
    await waitForTakeEnd(app)
    await expectConsistentLibrary(app)
    expect(app.select(selectOpenSong).lastTakeNumber).toBe(1)
    expect(await app.services.audioEngine.getVirtualDeviceStatus()).toMatchObject({ isInputOpen: false })
  })

  test('on Apply renders once', async () => {
    const { app, take } = await launchWithTunedSong()
    const renderTune = jest.spyOn(app.services.audioEngine, 'renderTune')
    tapApply(app, take, 100)
    tapApply(app, take, 100)
    await expectConsistentLibrary(app)
    expect(renderTune).toHaveBeenCalledTimes(1)
  })

  test('on Export exports once', async () => {
    const { app } = await launchWithTunedSong()
    const exportMix = jest.spyOn(app.services.audioEngine, 'exportMix')
    const outcome = exportSong(app)
    app.dispatch(requestExport())
    expect((await outcome).status).toBe('finished')
    expect(exportMix).toHaveBeenCalledTimes(1)
  })

  test('on Create backup shares one file', async () => {
    const { app } = await launchWithTunedSong()
    const outcome = createBackup(app)
    app.dispatch(requestBackup())
    await outcome
    await expectConsistentLibrary(app)
    expect(app.phone.dialogs.sharedFiles).toHaveLength(1)
  })

  test('on Restore backup restores once', async () => {
    const { app } = await launchWithTunedSong()
    const archivePath = await saveBackup(app)
    const outcome = restoreBackup(app, archivePath)
    app.phone.dialogs.filesToPick.push({ uri: archivePath, name: 'backup.zip' })
    app.dispatch(requestRestore())
    await outcome
    await expectConsistentLibrary(app)
    expect(listSongTitles(app)).toEqual(['Song', 'Song'])
  })
})

describe('while a take renders', () => {
  async function startHeldRender () {
    const { app, take } = await launchWithTunedSong()
    const renderCall = holdEngineCall(app, 'renderTune')
    tapApply(app, take, 100)
    await renderCall.request
    return { app, take, finishRender: renderCall.release }
  }

  test('retuning it ends with the last settings', async () => {
    const { app, take, finishRender } = await startHeldRender()
    const renderTune = jest.spyOn(app.services.audioEngine, 'renderTune')
    tapApply(app, take, 50)
    await finishRender()
    await expectConsistentLibrary(app)
    const { tunedPath } = getCurrentTake(app, take).tune
    expect(renderTune).toHaveBeenLastCalledWith(take.id, expect.objectContaining({ strength: 50, tunedPath: expect.stringContaining(tunedPath) }))
  })

  test('deleting it and tapping Undo ends with the render ready', async () => {
    const { app, take, finishRender } = await startHeldRender()
    app.dispatch(deleteTake(getTakeReference(take)))
    tapUndo(app)
    await finishRender()
    await expectConsistentLibrary(app)
    expect(getCurrentTake(app, take).tune).toMatchObject({ renderState: 'ready', strength: 100 })
  })

  test.each([['it', purgeTake], ['its song', purgeSong]])('purging %s leaves no file', async (_, purge) => {
    const { app, take, finishRender } = await startHeldRender()
    await purge(app, take)
    await finishRender()
    await expectConsistentLibrary(app)
  })
})

describe.each([['purging', purgeTake], ['retuning', retuneTake]])('%s a take', (_, changeTake) => {
  test('while it plays lets playback run to its end', async () => {
    const { app, take } = await launchWithTunedSong()
    const playbackEnd = waitForEvent(app.services.audioEngine, 'playbackEnd')
    await app.phone.configureDevice({ clockSpeed: FAST_CLOCK_SPEED, clockLimitMs: 200 })
    const playCall = holdEngineCall(app, 'mixPlay')
    app.dispatch(startPlayback())
    await playCall.release()
    await changeTake(app, take)
    await expectConsistentLibrary(app)
    expect(app.select(selectIsPlaying)).toBe(true)
    await app.phone.configureDevice({ clockLimitMs: -1 })
    expect((await playbackEnd).reason).toBe('ended')
  })

  test('while it exports does not change the exported file', async () => {
    const { app, take } = await launchWithTunedSong()
    const expectedHash = hashFile((await exportSong(app)).report.file.path)
    const exportCall = holdEngineCall(app, 'exportMix')
    const outcome = exportSong(app)
    await changeTake(app, take)
    await exportCall.release()
    expect(hashFile((await outcome).report.file.path)).toBe(expectedHash)
    await expectConsistentLibrary(app)
  })

  test('while a recording that plays it starts does not stop the recording', async () => {
    const { app, take } = await launchWithTunedSong()
    const recordingCall = holdEngineCall(app, 'startRecording')
    const takeStart = startTake(app, { positionMs: 800 })
    await recordingCall.request
    await changeTake(app, take)
    await recordingCall.release()
    await takeStart
    expect(await stopTake(app)).toMatchObject({ label: 'T2', state: 'complete' })
    await expectConsistentLibrary(app)
  })
})

test.each([
  ['purging a take', purgeTake],
  ['purging a song', purgeSong],
  ['retuning a take', retuneTake]
])('%s during a backup leaves the backup whole', async (_, changeTake) => {
  const { app, take } = await launchWithTunedSong()
  const archiveCall = holdEngineCall(app, 'createArchive')
  const backup = saveBackup(app)
  await changeTake(app, take)
  await archiveCall.release()
  expect(await restoreBackup(app, await backup)).toMatchObject({ restoredSongCount: 1 })
  await expectConsistentLibrary(app)
})

test('a pitch curve that is written after the purge of its song does not bring the song back as damaged', async () => {
  const { app, take } = await launchWithTunedSong()
  await purgeSong(app, take)
  const pitchCurvePath = getDocumentsPath(app, take.tune.pitchCurvePath)
  await app.services.audioEngine.analyzeTake(take.id, { rawPath: writeToneBeat(), pitchCurvePath })
  await expectConsistentLibrary(await relaunchTestApp(app))
})

import { rmSync, statSync } from 'node:fs'

import { selectRecording } from '#core/recording/index.js'
import { renameSong, selectSong } from '#core/songs/index.js'
import { selectSaveError } from '#core/storage/index.js'
import { retryFailedRenders, selectLastRenderError } from '#core/tuning/index.js'
import { HEADER_BYTE_COUNT } from '#dev/audio/encode-wav.js'
import { listFiles } from '#test/support/files.js'
import { expectConsistentLibrary, expectSongPlays } from '#test/support/library-assertions.js'
import { holdEngineCall, launchWithTunedSong, listSongTitles, saveBackup, writeMp3Beat } from '#test/support/scenarios.js'
import { getCachePath, getDocumentsPath, readStoredSong } from '#test/support/stored-files.js'
import { launchTestApp } from '#test/support/test-app.js'
import { AUTOSAVE_LIMIT_MS, advanceTime } from '#test/support/timers.js'
import {
  attemptImport, createBackup, exportSong, getCurrentTake, importSong, openNewSong, openStudio, recordTake, restoreBackup,
  startTake, tuneTake, waitUntilIdle
} from '#test/support/user-actions.js'
import { waitUntil } from '#test/support/wait-until.js'
import { readWav } from '#test/support/wav-file.js'

const NO_SPACE_ERROR = { code: 'NO_SPACE', title: 'Not enough space' }

const limitDisk = (app, writableByteCount) => app.phone.configureDevice({ writableByteCount })
const fillDisk = (app) => limitDisk(app, 0)
const freeDisk = (app) => limitDisk(app, -1)

describe.each([
  ['an import', 'importBeat', (app) => attemptImport(app)],
  ['a WAV export', 'exportMix', (app) => exportSong(app, { format: 'wav' })],
  ['an M4A export', 'exportMix', (app) => exportSong(app, { format: 'm4a' })],
  ['a backup', 'createArchive', (app) => createBackup(app)],
  ['a restore', 'extractArchive', restoreBackup]
])('%s', (_, engineMethod, runActivity) => {
  async function launchWithBackup () {
    const { app } = await launchWithTunedSong()
    const archivePath = await saveBackup(app)
    return { app, archivePath, initialPaths: listFiles(app.phone.dataDirectory) }
  }

  test('is refused on a full disk, and succeeds once there is room', async () => {
    const { app, archivePath } = await launchWithBackup()
    await fillDisk(app)
    expect((await runActivity(app, archivePath)).error).toMatchObject(NO_SPACE_ERROR)
    await freeDisk(app)
    expect((await runActivity(app, archivePath)).error).toBeNull()
  })

  test('fails and leaves no file when the disk fills while it writes', async () => {
    const { app, archivePath, initialPaths } = await launchWithBackup()
    const engineCall = holdEngineCall(app, engineMethod)
    const outcome = runActivity(app, archivePath)
    await engineCall.request
    await limitDisk(app, 20000)
    await engineCall.release()
    expect((await outcome).error).toMatchObject(NO_SPACE_ERROR)
    expect(listFiles(app.phone.dataDirectory)).toEqual(initialPaths)
  })
})

test('a restore whose audio fits but whose song file does not adds nothing', async () => {
  const { app } = await launchWithTunedSong()
  const archivePath = await saveBackup(app)
  const { writeText } = app.services.fileSystem
  jest.spyOn(app.services.fileSystem, 'writeText').mockImplementationOnce((...args) => fillDisk(app).then(() => writeText(...args)))
  expect((await restoreBackup(app, archivePath)).error).toMatchObject(NO_SPACE_ERROR)
  await expectConsistentLibrary(app)
  expect(listSongTitles(app)).toEqual(['Song'])
})

describe('a render on a full disk', () => {
  async function failRender () {
    const { app, song, take } = await launchWithTunedSong()
    await limitDisk(app, 20000)
    await tuneTake(app, take, { strength: 100 })
    return { app, song, take }
  }

  test('fails and keeps the previous tuned file', async () => {
    const { app, take } = await failRender()
    expect(app.select(selectLastRenderError)).toMatchObject(NO_SPACE_ERROR)
    expect(getCurrentTake(app, take).tune).toMatchObject({ renderState: 'failed', tunedPath: take.tune.tunedPath })
    await freeDisk(app)
    await expectConsistentLibrary(app)
  })

  test('succeeds on Retry once there is room', async () => {
    const { app, song, take } = await failRender()
    await freeDisk(app)
    app.dispatch(retryFailedRenders({ songId: song.id }))
    await waitUntilIdle(app)
    expect(getCurrentTake(app, take).tune.renderState).toBe('ready')
  })
})

describe('an autosave on a full disk', () => {
  async function failSaves () {
    const { app, song } = await launchWithTunedSong()
    await fillDisk(app)
    for (const title of ['First', 'Second', 'Third']) {
      app.dispatch(renameSong({ songId: song.id, title }))
      await advanceTime(app, AUTOSAVE_LIMIT_MS)
    }
    return { app, song }
  }

  test('shows the error, and resumes by itself once there is room', async () => {
    const { app, song } = await failSaves()
    expect(app.select(selectSaveError)).toMatchObject(NO_SPACE_ERROR)
    await freeDisk(app)
    await advanceTime(app, AUTOSAVE_LIMIT_MS)
    expect(app.select(selectSaveError)).toBeNull()
    expect(readStoredSong(app, song.id).title).toBe('Third')
  })

  test('never damages the last good save, however often it fails', async () => {
    const { app, song } = await failSaves()
    expect((await launchTestApp(app.phone)).select(selectSong, song.id)).toEqual(song)
  })
})

test('a song with a WAV beat opens and plays on a full disk', async () => {
  const { app, song } = await launchWithTunedSong()
  await fillDisk(app)
  await expectSongPlays(await launchTestApp(app.phone), song)
})

describe('a take during which the disk fills', () => {
  const KEPT_MS = 900

  async function recordUntilDiskIsFull () {
    const app = await launchTestApp()
    const song = await openNewSong(app)
    await startTake(app, { durationMs: 1000 })
    const [take] = app.select(selectSong, song.id).takes
    await waitUntil(() => statSync(getDocumentsPath(app, take.rawPath)).size > KEPT_MS * 44.1 * 2 + HEADER_BYTE_COUNT)
    await app.phone.configureDevice({ writableByteCount: 0, clockLimitMs: -1 })
    await app.waitForState((state) => selectRecording(state).notice)
    return { app, take: getCurrentTake(app, take) }
  }

  test('ends, says why and keeps its audio', async () => {
    const { app, take } = await recordUntilDiskIsFull()
    expect(app.select(selectRecording).notice).toEqual({ type: 'ended', reason: 'noSpace', isTakeKept: true })
    expect(take).toMatchObject({ state: 'complete', frameCount: readWav(getDocumentsPath(app, take.rawPath)).frameCount })
    expect(take.durationMs).toBeGreaterThanOrEqual(KEPT_MS)
  })

  test('is recovered if the app closes before there is room to save it', async () => {
    const { app, take } = await recordUntilDiskIsFull()
    expect(getCurrentTake(await launchTestApp(app.phone), take)).toMatchObject({ state: 'recovered', frameCount: take.frameCount })
  })
})

describe('low space', () => {
  test('is announced as the time that still fits when a song opens', async () => {
    const app = await launchTestApp()
    const song = await importSong(app)
    await limitDisk(app, 10e6)
    await openStudio(app, song)
    const recordableMs = await app.waitForState((state) => selectRecording(state).recordableMs)
    // 10 MB hold 104 s of a take at 48 kHz.
    expect(recordableMs).toBeGreaterThan(60000)
    expect(recordableMs).toBeLessThanOrEqual(104000)
  })

  test('is announced again after the beat has been decoded into the cache', async () => {
    const app = await launchTestApp()
    const song = await importSong(app, { beatPath: writeMp3Beat(20000) })
    rmSync(getCachePath(app), { recursive: true })
    await limitDisk(app, 10e6)
    await openStudio(app, song)
    await app.phone.waitForFileOperations()
    // The decoded beat takes 7 MB.
    expect(app.select(selectRecording).recordableMs).toBeLessThanOrEqual(31000)
  })

  test('refuses a take that would end within seconds, and uses no number', async () => {
    const app = await launchTestApp()
    const song = await openNewSong(app)
    await limitDisk(app, 500000)
    await recordTake(app)
    expect(app.select(selectRecording).notice).toMatchObject({ type: 'error', error: NO_SPACE_ERROR })
    expect(app.select(selectSong, song.id)).toMatchObject({ takes: [], lastTakeNumber: 0 })
  })
})

import { existsSync, readdirSync, statSync } from 'node:fs'

import {
  cancelExport, chooseExportOption, leaveExport, requestExport, selectExport, selectExportObstacle, selectIsExporting, selectUntunedTakes
} from '#core/exports/index.js'
import { selectSongLengthMs } from '#core/mix/index.js'
import { selectIsPlaying } from '#core/playback/index.js'
import { saveFile, shareFile } from '#core/sharing/index.js'
import { closeSong, selectOpenSong } from '#core/songs/index.js'
import { getTakeReference } from '#core/takes/index.js'
import { applyTune } from '#core/tuning/index.js'
import { convertGainToDb, measureMaxDifference, measurePeak, sliceMs } from '#test/support/measurements.js'
import { holdEngineCall } from '#test/support/scenarios.js'
import { getCachePath } from '#test/support/stored-files.js'
import { exportSong, recordTake, tuneTake, writeToneBeat } from '#test/support/user-actions.js'
import { waitUntil } from '#test/support/wait-until.js'
import { readWav } from '#test/support/wav-file.js'

import { BEAT_HZ, LOW_HZ, exportChannels, exportVocalTones, listTonesAt, playFor } from './support/listening.js'
import { HARD_TUNE, RAW_CENTS, SHARP_HZ, TUNED_CENTS, exportPitchCents, launchWithSharpTake } from './support/sharp-take.js'
import { changeMix, changeTake, launchStudio, listMessages, recordTone } from './support/studio.js'

async function launchWithTake (file) {
  const app = await launchStudio(file)
  return { app, take: await recordTone(app, LOW_HZ, { startMs: 1000, endMs: 2000 }) }
}

function listExportFiles (app) {
  const directory = getCachePath(app, 'exports')
  return existsSync(directory) ? readdirSync(directory) : []
}

describe('export is unavailable', () => {
  test('until the song has a take', async () => {
    const app = await launchStudio()
    expect(app.select(selectExportObstacle)).toBe('noTakes')
    expect((await exportSong(app)).status).toBe('idle')
  })

  test('for the vocal alone while every take is muted', async () => {
    const { app, take } = await launchWithTake()
    changeTake(app, take, { muted: true })
    expect(app.select(selectExportObstacle)).toBeNull()
    app.dispatch(chooseExportOption({ content: 'vocal' }))
    expect(app.select(selectExportObstacle)).toBe('noAudibleTakes')
  })
})

describe('the report', () => {
  test('of a WAV has the values of the written 16-bit file', async () => {
    const app = await launchStudio()
    await recordTone(app, LOW_HZ, { startMs: 3000, endMs: 5000 })
    const { report: { record, file } } = await exportSong(app)
    const { bitDepth, channels } = readWav(file.path)

    expect(bitDepth).toBe(16)
    expect(file.byteCount).toBe(statSync(file.path).size)
    expect(record).toMatchObject({ lengthMs: 5000, beatLengthMs: 4000, sampleRate: 44100, channels: channels.length })
    expect(record.peakDbfs).toBeCloseTo(convertGainToDb(measurePeak(channels[0])), 2)
  })

  test('of a loud M4A has a peak of at most -1 dBFS', async () => {
    const { app } = await launchWithTake({ beatPath: writeToneBeat({ amplitude: 0.99 }) })
    const { report: { record } } = await exportSong(app, { format: 'm4a' })
    expect(record).toMatchObject({ format: 'm4a', sampleRate: 44100, lengthMs: expect.closeTo(4000, -2) })
    expect(record.peakDbfs).toBeLessThanOrEqual(-1)
  })

  test('is kept with the song', async () => {
    const { app } = await launchWithTake()
    const { report } = await exportSong(app)
    expect(app.select(selectOpenSong).lastExport).toEqual(report.record)
  })

  test('follows a progress bar that never moves back', async () => {
    const { app } = await launchWithTake()
    const progressValues = []
    app.store.subscribe(() => progressValues.push(app.select(selectExport).progress))
    await exportSong(app)
    expect(progressValues).toEqual([...progressValues].sort((first, second) => first - second))
    expect(progressValues.at(-1)).toBeGreaterThan(0.5)
  })
})

describe('the full mix', () => {
  test('passes a beat at 0 dB sample for sample, without reverb', async () => {
    const beatPath = writeToneBeat()
    const { app } = await launchWithTake({ beatPath })
    changeMix(app, { reverb: 1 })
    const [samples] = await exportChannels(app)
    expect(measureMaxDifference(sliceMs(samples, 0, 800), sliceMs(readWav(beatPath).channels[0], 0, 800))).toBe(0)
  })

  test('has the length that the Studio shows, with the reverb tail', async () => {
    const app = await launchStudio()
    await recordTake(app, { positionMs: 3500 })
    changeMix(app, { reverb: 0.15 })
    expect([(await exportSong(app)).report.record.lengthMs, app.select(selectSongLengthMs)]).toEqual([6500, 6500])
  })

  test('waits for a render that is still running', async () => {
    const { app, take } = await launchWithSharpTake()
    app.dispatch(applyTune({ ...getTakeReference(take), settings: HARD_TUNE }))
    expect(await exportPitchCents(app)).toBe(TUNED_CENTS)
  })

  test.each([['Cancel', cancelExport], ['closing the song', closeSong]])('stops waiting for a render after %s', async (description, createAction) => {
    const { app, take } = await launchWithSharpTake()
    holdEngineCall(app, 'renderTune')
    app.dispatch(applyTune({ ...getTakeReference(take), settings: HARD_TUNE }))
    const outcome = exportSong(app)
    app.dispatch(createAction())
    expect((await outcome).status).toBe('idle')
  })

  test('ignores an edit that is made while it is written', async () => {
    const { app, take } = await launchWithTake()
    const pendingChannels = exportChannels(app)
    changeTake(app, take, { muted: true })
    expect(listTonesAt((await pendingChannels)[0], 1500)).toEqual([BEAT_HZ, LOW_HZ])
  })
})

describe('the vocal alone', () => {
  test("starts at 0:00 and has the song's length, so that it lines up with the beat", async () => {
    const { app } = await launchWithTake()
    expect(await exportVocalTones(app, [500, 1500, 3500])).toEqual([[], [LOW_HZ], []])
    expect(app.select(selectExport).report.record.lengthMs).toBe(4000)
  })

  test('holds an untuned take raw', async () => {
    const { app } = await launchWithSharpTake()
    expect(await exportPitchCents(app, 'vocal')).toBe(RAW_CENTS)
  })

  test('names only the untuned takes that are heard', async () => {
    const { app } = await launchWithSharpTake()
    const coveringTake = await recordTone(app, SHARP_HZ)
    await recordTone(app, SHARP_HZ, { startMs: 3000, endMs: 4000 })
    await tuneTake(app, coveringTake)
    expect(app.select(selectUntunedTakes)).toMatchObject([{ label: 'T3' }])
  })
})

describe('an export', () => {
  test('pauses playback', async () => {
    const { app } = await launchWithTake()
    await playFor(app, 500)
    await exportSong(app)
    expect(app.select(selectIsPlaying)).toBe(false)
  })

  test('removes the file of the previous one', async () => {
    const { app } = await launchWithTake({ name: 'Midnight.wav' })
    await exportSong(app, { content: 'mix' })
    await exportSong(app, { content: 'vocal' })
    expect(listExportFiles(app)).toEqual(['Midnight (vocal).wav'])
  })

  test.each([['Cancel', cancelExport], ['leaving the screen', leaveExport]])('leaves no file and no error after %s', async (description, createAction) => {
    const { app } = await launchWithTake()
    const outcome = exportSong(app)
    app.dispatch(createAction())
    expect(await outcome).toMatchObject({ status: 'idle', error: null })
    expect(listExportFiles(app)).toEqual([])
  })

  test('fails with "Not enough space", and Retry succeeds once there is room', async () => {
    const { app } = await launchWithTake()
    await app.phone.configureDevice({ writableByteCount: 100000 })
    expect((await exportSong(app)).error.title).toBe('Not enough space')

    await app.phone.configureDevice({ writableByteCount: -1 })
    app.dispatch(requestExport())
    await app.waitForState((state) => !selectIsExporting(state))
    expect(app.select(selectExport)).toMatchObject({ status: 'finished', error: null })
  })

  test("is shared under the song's title", async () => {
    const { app } = await launchWithTake({ name: 'Midnight.wav' })
    app.dispatch(shareFile((await exportSong(app)).report.file))
    expect(await waitUntil(() => app.phone.dialogs.sharedFiles[0])).toEqual({ path: getCachePath(app, 'exports/Midnight.wav'), mimeType: 'audio/x-wav' })
  })

  test("is saved under the song's title, with a confirmation", async () => {
    const { app } = await launchWithTake({ name: 'Midnight.wav' })
    app.dispatch(saveFile((await exportSong(app)).report.file))
    expect(await waitUntil(() => listMessages(app)[0])).toBe('Saved Midnight.wav')
    expect(app.phone.dialogs.savedFiles).toMatchObject([{ fileName: 'Midnight.wav' }])
  })
})

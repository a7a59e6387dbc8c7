// The product's acceptance checks. Check 4 kills a process, so it is in test/faults.
import { execFileSync } from 'node:child_process'
import { writeFileSync } from 'node:fs'

import { saveCalibration, selectCalibrations } from '#core/calibration/index.js'
import { deleteSong, deleteTake } from '#core/deletion/index.js'
import { renameSong, selectListedSongs, selectSongsById } from '#core/songs/index.js'
import { getTakeReference } from '#core/takes/index.js'
import { createTemporaryPath } from '#test/support/cleanup.js'
import { sliceMs } from '#test/support/measurements.js'
import { measurePitchCents } from '#test/support/pitch-meter.js'
import { tapUndo } from '#test/support/scenarios.js'
import { hashFile } from '#test/support/stored-files.js'
import { launchTestApp } from '#test/support/test-app.js'
import { advanceTime, expireSnackbars } from '#test/support/timers.js'
import {
  attemptImport, createBackup, exportSong, getAbsolutePath, getCurrentTake, importSong, openDemo, openNewSong, openStudio, recordTake,
  restoreBackup, startTake, tuneTake, waitForTakeEnd, writeToneBeat
} from '#test/support/user-actions.js'
import { readWav } from '#test/support/wav-file.js'

import { tapAlong } from './support/calibrating.js'
import { BEAT_HZ, HIGH_HZ, LOW_HZ, MIDDLE_HZ, listTonesAt, playFor, playSong, waitForPlaybackEnd } from './support/listening.js'
import { changeMix, changeTake, launchStudio, listTakeLabels, recordTone } from './support/studio.js'

// MP3 frames can be concatenated, which is much faster than encoding every minute.
function writeLongMp3 (minuteCount) {
  const encoderArguments = '-v error -f lavfi -i sine=duration=6 -b:a 32k -write_xing 0 -id3v2_version 0 -f mp3 -'.split(' ')
  const path = createTemporaryPath('long.mp3')
  writeFileSync(path, Buffer.concat(Array(10 * minuteCount).fill(execFileSync('ffmpeg', encoderArguments))))
  return path
}

test('check 1: a 16-minute MP3 is rejected and creates no song', async () => {
  const app = await launchTestApp()
  const { error } = await attemptImport(app, { beatPath: writeLongMp3(16), name: 'Long.mp3' })
  expect(error.title).toBe('Beat is longer than 15 minutes')
  expect(app.select(selectListedSongs)).toEqual([])
})

test('check 2: a full-mix WAV reports 44100 Hz, the length of the beat and a peak of at most -1 dBFS', async () => {
  const beatPath = writeToneBeat({ durationMs: 3210.5, amplitude: 0.99 })
  const app = await launchStudio({ beatPath })
  await recordTake(app)
  changeMix(app, { beatDb: 6 })

  const { report } = await exportSong(app, { format: 'wav', content: 'mix' })
  expect(report.record).toMatchObject({ sampleRate: 44100, beatLengthMs: 3210 })
  expect(readWav(report.file.path).frameCount).toBe(readWav(beatPath).frameCount)
  expect(report.record.peakDbfs).toBeLessThanOrEqual(-1)
})

test('check 3: a 32 kHz beat is stored at 48 kHz with its duration unchanged', async () => {
  const app = await launchTestApp()
  const { beat } = await importSong(app, { beatPath: writeToneBeat({ durationMs: 2500, sampleRate: 32000 }) })
  expect(beat).toMatchObject({ sampleRate: 48000, convertedFromRate: 32000, durationMs: 2500 })
  expect(readWav(getAbsolutePath(app, beat.filePath))).toMatchObject({ sampleRate: 48000, frameCount: 120000 })
})

test('check 5: locking the screen completes the take, which then plays', async () => {
  const app = await launchStudio()
  await startTake(app)
  await app.phone.lockScreen()
  const take = await waitForTakeEnd(app)
  app.phone.unlockScreen()

  expect(take).toMatchObject({ state: 'complete', durationMs: 1000 })
  expect(listTonesAt(await playSong(app), 500)).toEqual([BEAT_HZ, MIDDLE_HZ])
})

test('check 6: Undo restores T2, and after T2 is deleted again the next take is T3', async () => {
  const app = await launchStudio()
  await recordTake(app)
  const deleteSecondTake = deleteTake(getTakeReference(await recordTake(app)))

  app.dispatch(deleteSecondTake)
  expect(listTakeLabels(app)).toEqual(['T1'])
  tapUndo(app)
  expect(listTakeLabels(app)).toEqual(['T1', 'T2'])

  app.dispatch(deleteSecondTake)
  await expireSnackbars(app)
  await recordTake(app)
  expect(listTakeLabels(app)).toEqual(['T1', 'T3'])
})

test('check 7: tuning the demo moves it from 30 cents sharp to A4 and leaves the raw file unchanged', async () => {
  const app = await launchTestApp()
  const { takes: [take] } = await openDemo(app)
  const rawChecksum = hashFile(getAbsolutePath(app, take.rawPath))

  const { tune } = await tuneTake(app, take, { key: 9, scale: 'chromatic', strength: 100, speedMs: 0 })
  const range = { startMs: 500, endMs: 4500, stepMs: 500 }
  const { detectedCents, tunedCents } = await app.services.audioEngine.readPitchCurve(getAbsolutePath(app, tune.pitchCurvePath), range)
  const [tunedSamples] = readWav(getAbsolutePath(app, tune.tunedPath)).channels

  expect(new Set(detectedCents.map(Math.round))).toEqual(new Set([6930]))
  expect(new Set(tunedCents.map(Math.round))).toEqual(new Set([6900]))
  expect(measurePitchCents(sliceMs(tunedSamples, 2000, 2500))).toBeCloseTo(6900, 0)
  expect(hashFile(getAbsolutePath(app, take.rawPath))).toBe(rawChecksum)
})

test('check 8: a nudge of +300 ms clamps at +250', async () => {
  const app = await launchStudio()
  const take = await recordTake(app)
  changeTake(app, take, { nudgeMs: 300 })
  expect(getCurrentTake(app, take).nudgeMs).toBe(250)
})

test('check 9: four taps are too few, and nothing is saved', async () => {
  const app = await launchTestApp()
  const run = await tapAlong(app, [40, 40, 40, 40])
  app.dispatch(saveCalibration())
  expect(run.phase).toBe('tooFewTaps')
  expect(app.select(selectCalibrations)).toEqual([])
})

test('check 10: an edited title survives a force-close after 3 s', async () => {
  const app = await launchTestApp()
  const song = await importSong(app)
  app.dispatch(renameSong({ songId: song.id, title: 'New title' }))
  await advanceTime(app, 3000)

  const relaunchedApp = await launchTestApp(app.phone)
  expect(relaunchedApp.select(selectListedSongs)).toMatchObject([{ title: 'New title' }])
})

test('check 11: two songs that are backed up and deleted return from a restore with playable audio', async () => {
  const app = await launchTestApp()
  for (const [name, frequencyHz] of [['Low.wav', LOW_HZ], ['High.wav', HIGH_HZ]]) {
    await openNewSong(app, { name })
    await recordTone(app, frequencyHz)
  }
  const { file } = await createBackup(app)
  for (const song of app.select(selectListedSongs)) app.dispatch(deleteSong(song.id))
  await expireSnackbars(app)
  await app.waitForState((state) => Object.keys(selectSongsById(state)).length === 0)

  await restoreBackup(app, file.path)
  const tonesByTitle = {}
  for (const song of app.select(selectListedSongs)) {
    await openStudio(app, song)
    tonesByTitle[song.title] = listTonesAt(await playSong(app), 1000)
  }
  expect(tonesByTitle).toEqual({ Low: [BEAT_HZ, LOW_HZ], High: [BEAT_HZ, HIGH_HZ] })
})

test('check 12: leaving and returning during playback shows no interstitial', async () => {
  const app = await launchStudio()
  await playFor(app, 500)
  await app.phone.lockScreen()
  await waitForPlaybackEnd(app)
  app.phone.unlockScreen()
  expect(app.services.adService.interstitialReasons).toEqual([])
})

// Every version of the app must open what format version 1 stored. test/fixtures/generate.js wrote these files.
import { cpSync } from 'node:fs'
import path from 'node:path'

import { selectRouteOffsetMs } from '#core/calibration/index.js'
import { selectListedSongs } from '#core/songs/index.js'
import { PROJECT_DIRECTORY } from '#dev/engine/build-addon.js'
import { expectConsistentLibrary, expectEverySongPlays } from '#test/support/library-assertions.js'
import { measurePeak, sliceMs } from '#test/support/measurements.js'
import { measurePitchCents } from '#test/support/pitch-meter.js'
import { createTestPhone, launchTestApp } from '#test/support/test-app.js'
import { exportSong, getAbsolutePath, openStudio, recordTake, restoreBackup } from '#test/support/user-actions.js'
import { readWav } from '#test/support/wav-file.js'

const FIXTURE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'test/fixtures/format-1')

const EXPECTED_SONGS = [
  {
    title: 'Night drive 🌙',
    vocalDb: -2,
    beatDb: -8.5,
    reverb: 0.05,
    loopStartMs: 1000,
    loopEndMs: 3000,
    bpm: 90.5,
    lyrics: 'First line\nSecond “line”',
    lastTuneSettings: { key: 9, scale: 'minor', strength: 100, speedMs: 0, keepVibrato: false },
    beat: { originalName: 'Night drive 🌙 Am.mp3', sampleRate: 44100, analysis: { bpm: expect.closeTo(90, 0) } },
    takes: [
      { label: 'Verse', trimStartMs: 50, trimEndMs: 450, nudgeMs: 250, routeOffsetMs: 30, gainDb: 1.5, tune: { key: 9, renderState: 'ready' } },
      { label: 'T2', isLayer: true, pan: 1, gainDb: -6 },
      { label: 'T3', muted: true }
    ]
  },
  { title: 'Resampled', beat: { sampleRate: 48000, convertedFromRate: 32000, frameCount: 4800, analysis: null }, takes: [] }
]

function launchWithLibrary () {
  const phone = createTestPhone()
  cpSync(path.join(FIXTURE_DIRECTORY, 'documents'), path.join(phone.dataDirectory, 'documents'), { recursive: true })
  return launchTestApp(phone)
}

async function launchAndRestore () {
  const app = await launchTestApp()
  await restoreBackup(app, path.join(FIXTURE_DIRECTORY, 'backup.zip'))
  return app
}

describe.each([['library', launchWithLibrary], ['backup', launchAndRestore]])('the %s', (_, launchWithFixture) => {
  async function openEditedSong () {
    const app = await launchWithFixture()
    return { app, song: await openStudio(app, app.select(selectListedSongs)[0]) }
  }

  test('opens with every field and file', async () => {
    const app = await launchWithFixture()
    expect(app.select(selectListedSongs)).toMatchObject(EXPECTED_SONGS)
    await expectConsistentLibrary(app)
  })

  test('plays', async () => {
    await expectEverySongPlays(await launchWithFixture())
  })

  test('exports its tuned take at A4, from 270 ms', async () => {
    const { app } = await openEditedSong()
    const [leftChannel] = readWav((await exportSong(app, { content: 'vocal' })).report.file.path).channels
    expect(measurePeak(sliceMs(leftChannel, 0, 260))).toBeLessThan(0.02)
    expect(measurePeak(sliceMs(leftChannel, 280, 290))).toBeGreaterThan(0.1)
    expect(Math.abs(measurePitchCents(sliceMs(leftChannel, 400, 600)) - 6900)).toBeLessThan(5)
  })

  test('has a readable pitch curve', async () => {
    const { app, song } = await openEditedSong()
    const { detectedCents, tunedCents } = await app.services.audioEngine.readPitchCurve(getAbsolutePath(app, song.takes[0].tune.pitchCurvePath))
    expect([detectedCents[25], tunedCents[25]]).toEqual([expect.closeTo(6931, -1), expect.closeTo(6900, -1)])
  })

  test('continues its take numbers', async () => {
    const { app } = await openEditedSong()
    expect((await recordTake(app)).label).toBe('T4')
  })
})

test('the calibration in the library still applies to its route', async () => {
  expect((await launchWithLibrary()).select(selectRouteOffsetMs)).toBe(30)
})

test('the library keeps its export record', async () => {
  const [song] = (await launchWithLibrary()).select(selectListedSongs)
  expect(song.lastExport).toMatchObject({ format: 'wav', content: 'mix', sampleRate: 44100, beatLengthMs: song.beat.durationMs })
})

// What a song gets when it is opened: the demo's content, key and tempo, and lyrics.
import { deleteSong } from '#core/deletion/index.js'
import { createCodedError } from '#core/errors.js'
import { formatKey } from '#core/scales.js'
import { openSong, selectListedSongs, selectOpenSong, setLyrics, setTempo } from '#core/songs/index.js'
import { retryPreparation, selectIsSongReady, selectPreparation } from '#core/studio/index.js'
import { listSuggestedKeys } from '#core/tuning/index.js'
import { concatenateSignals, createNoise, createSilence } from '#test/support/signals.js'
import { launchTestApp } from '#test/support/test-app.js'
import { advanceTime } from '#test/support/timers.js'
import { createBackup, importSong, openDemo, recordTake, restoreBackup } from '#test/support/user-actions.js'
import { waitUntil } from '#test/support/wait-until.js'
import { writeWav } from '#test/support/wav-file.js'

import { createMelody, launchStudio, listMessages } from './support/studio.js'

describe('the demo', () => {
  test('is two bars at 90 BPM with one take of 5 s', async () => {
    const demo = await openDemo(await launchTestApp())
    expect(demo).toMatchObject({ isDemo: true, bpm: 90, beat: { durationMs: 5333 }, takes: [{ label: 'T1', durationMs: 5000 }] })
  })

  test('is not generated twice', async () => {
    const app = await launchTestApp()
    await openDemo(app)
    await openDemo(app)
    expect(app.select(selectListedSongs)).toHaveLength(1)
  })

  test('can be deleted and generated again', async () => {
    const app = await launchTestApp()
    const firstDemo = await openDemo(app)
    app.dispatch(deleteSong(firstDemo.id))
    expect((await openDemo(app)).id).not.toBe(firstDemo.id)
  })
})

describe('key and tempo', () => {
  const FIRST_HIT_MS = 170
  const HIT_INTERVAL_MS = 600

  function writeDrumBeat () {
    const hit = createNoise({ durationMs: HIT_INTERVAL_MS, amplitude: 0.8 }).map((sample, index) => sample * Math.exp(-index / 1500))
    return writeWav([concatenateSignals(createSilence({ durationMs: FIRST_HIT_MS }), ...Array(20).fill(hit))])
  }

  async function recordClickTimesMs (app, positionMs) {
    const startRecording = jest.spyOn(app.services.audioEngine, 'startRecording')
    await recordTake(app, { positionMs })
    const [, , { clickTimesMs }] = startRecording.mock.lastCall
    return clickTimesMs
  }

  test('the tempo is found after an import', async () => {
    const app = await launchStudio({ beatPath: writeDrumBeat() })
    expect(app.select(selectOpenSong).bpm).toBeCloseTo(60000 / HIT_INTERVAL_MS, 0)
  })

  test('the key is among three suggestions', async () => {
    const aMinorNotesHz = [220, 261.63, 329.63, 220, 246.94, 293.66, 329.63, 349.23, 329.63, 261.63, 220, 110]
    const app = await launchStudio({ beatPath: writeWav([createMelody(...aMinorNotesHz.map((frequencyHz) => [frequencyHz, 500]))]) })
    const suggestedKeys = listSuggestedKeys(app.select(selectOpenSong).beat).map(formatKey)
    expect(suggestedKeys).toHaveLength(3)
    expect(suggestedKeys).toContain('A minor')
  })

  test('a key and a tempo in the file name win', async () => {
    const app = await launchStudio({ beatPath: writeDrumBeat(), name: 'Dark Trap F#m 140bpm.wav' })
    const { beat, bpm } = app.select(selectOpenSong)
    expect([formatKey(listSuggestedKeys(beat)[0]), bpm]).toEqual(['F# minor', 140])
  })

  test("the pre-roll's clicks fall within 25 ms of the beat's hits", async () => {
    const clickTimesMs = await recordClickTimesMs(await launchStudio({ beatPath: writeDrumBeat() }), 6000)
    const errorsMs = [6, 7, 8, 9].map((hitIndex, clickIndex) => Math.abs(clickTimesMs[clickIndex] - FIRST_HIT_MS - hitIndex * HIT_INTERVAL_MS))
    expect(Math.max(...errorsMs)).toBeLessThanOrEqual(25)
  })

  test('doubling the tempo halves the pre-roll', async () => {
    const app = await launchStudio({ beatPath: writeDrumBeat() })
    const song = app.select(selectOpenSong)
    app.dispatch(setTempo({ songId: song.id, bpm: 2 * song.bpm }))
    const clickTimesMs = await recordClickTimesMs(app, 6000)
    expect(clickTimesMs[2] - clickTimesMs[0]).toBeCloseTo(HIT_INTERVAL_MS, -2)
  })

  test('a failed analysis is reported, and the song still opens', async () => {
    const app = await launchTestApp()
    jest.spyOn(app.services.audioEngine, 'analyzeBeat').mockRejectedValue(createCodedError('INTERNAL', 'injected failure'))
    app.dispatch(openSong((await importSong(app)).id))
    expect(await waitUntil(() => listMessages(app)[0])).toBe("Couldn't find the beat's key and tempo")
    expect(app.select(selectIsSongReady)).toBe(true)
  })
})

test('a beat that cannot be prepared gives the reason, and Retry prepares it', async () => {
  const app = await launchTestApp()
  jest.spyOn(app.services.audioEngine, 'prepareAudio').mockRejectedValueOnce(createCodedError('NO_SPACE', 'injected failure'))
  app.dispatch(openSong((await importSong(app)).id))
  expect(await app.waitForState((state) => selectPreparation(state).error)).toMatchObject({ title: 'Not enough space' })
  app.dispatch(retryPreparation())
  await app.waitForState(selectIsSongReady)
  expect(app.select(selectPreparation).error).toBeNull()
})

describe('lyrics', () => {
  const lyrics = 'First line 🎤\n\nSecond line'

  async function launchWithLyrics () {
    const app = await launchTestApp()
    app.dispatch(setLyrics({ songId: (await importSong(app)).id, lyrics }))
    return app
  }

  test('are autosaved', async () => {
    const app = await launchWithLyrics()
    await advanceTime(app, 2000)
    expect((await launchTestApp(app.phone)).select(selectListedSongs)).toMatchObject([{ lyrics }])
  })

  test('are backed up', async () => {
    const { file } = await createBackup(await launchWithLyrics())
    const otherApp = await launchTestApp()
    await restoreBackup(otherApp, file.path)
    expect(otherApp.select(selectListedSongs)).toMatchObject([{ lyrics }])
  })
})

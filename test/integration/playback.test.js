import { deleteTake } from '#core/deletion/index.js'
import { pausePlayback, seekPlayback, selectCue, setIsLoopOn, startPlayback } from '#core/playback/index.js'
import { closeSong } from '#core/songs/index.js'
import { activateTake, getTakeReference } from '#core/takes/index.js'
import { convertGainToDb, measureMaxDifference, measureMaxStep, sliceMs } from '#test/support/measurements.js'
import { recordTake } from '#test/support/user-actions.js'

import {
  BEAT_HZ, HIGH_HZ, LOW_HZ, captureOutput, continueUntil, exportChannels, listTonesAt, measureToneAt, pauseSong, playFor, playSong,
  waitForPlaybackEnd
} from './support/listening.js'
import { changeMix, changeTake, connectRoute, createMelody, launchStudio, listMessages, recordTone, setLoop } from './support/studio.js'

const getPlayheadMs = (app) => app.select(selectCue).positionMs

// The voice is LOW_HZ in the first second and HIGH_HZ in the last.
async function launchWithTwoLines () {
  const app = await launchStudio()
  await recordTake(app, { durationMs: 4000, voice: createMelody([LOW_HZ, 1000], [null, 2000], [HIGH_HZ, 1000]) })
  return app
}

test('playback equals the export to within 16-bit rounding', async () => {
  const app = await launchStudio()
  await recordTone(app, LOW_HZ)
  changeTake(app, await recordTone(app, HIGH_HZ, { startMs: 500, endMs: 1000 }), { isLayer: true, pan: -0.5 })
  changeMix(app, { reverb: 0.4, vocalDb: 6 })
  const [exportedSamples] = await exportChannels(app)
  app.dispatch(seekPlayback(0))
  // Playback alone fades in at its start.
  expect(measureMaxDifference(sliceMs(await playSong(app), 50, 3950), sliceMs(exportedSamples, 50, 3950))).toBeLessThan(2 ** -14)
})

describe('the transport', () => {
  test('plays from the playhead', async () => {
    const app = await launchWithTwoLines()
    app.dispatch(seekPlayback(3000))
    expect(listTonesAt(await playSong(app), 100)).toEqual([BEAT_HZ, HIGH_HZ])
  })

  test('plays from 0:00 when the playhead is at the end', async () => {
    const app = await launchWithTwoLines()
    app.dispatch(seekPlayback(4000))
    expect(listTonesAt(await playSong(app), 100)).toEqual([BEAT_HZ, LOW_HZ])
  })

  test('follows a seek during playback', async () => {
    const app = await launchWithTwoLines()
    expect(listTonesAt(await playSong(app, () => app.dispatch(seekPlayback(3000))), 900)).toEqual([BEAT_HZ, HIGH_HZ])
  })

  test('rests where it was paused', async () => {
    const app = await launchStudio()
    await playFor(app, 1500)
    await pauseSong(app)
    expect(getPlayheadMs(app)).toBeCloseTo(1500, -2)
  })

  test('resumes where it was paused when Play follows at once', async () => {
    const app = await launchStudio()
    await playFor(app, 1500)
    app.dispatch(pausePlayback())
    app.dispatch(startPlayback())
    expect(await app.waitForState((state) => selectCue(state).positionMs)).toBeCloseTo(1500, -2)
  })

  test.each([
    ['just before', [seekPlayback(3000), pausePlayback()]],
    ['just after', [pausePlayback(), seekPlayback(3000)]]
  ])('keeps a seek that is made %s Pause', async (description, actions) => {
    const app = await launchStudio()
    await playFor(app, 500)
    actions.forEach((action) => app.dispatch(action))
    await app.services.audioEngine.getVirtualDeviceStatus()
    expect(getPlayheadMs(app)).toBe(3000)
  })

  test('returns to 0:00 at the end of the song', async () => {
    const app = await launchStudio()
    app.dispatch(seekPlayback(2000))
    await playSong(app)
    expect(getPlayheadMs(app)).toBe(0)
  })

  test.each([
    ['headphones are unplugged', (app) => connectRoute(app, 'speaker')],
    ['the app is left', (app) => app.phone.lockScreen()],
    ['a call arrives', (app) => app.phone.receiveCall()]
  ])('pauses when %s', async (description, interruptPlayback) => {
    const app = await launchStudio()
    await playFor(app, 1500)
    await interruptPlayback(app)
    await waitForPlaybackEnd(app)
    expect(getPlayheadMs(app)).toBeCloseTo(1500, -2)
  })

  test('releases the output when the Studio closes', async () => {
    const app = await launchStudio()
    await playFor(app, 500)
    app.dispatch(closeSong())
    expect(await app.services.audioEngine.getVirtualDeviceStatus()).toMatchObject({ isOutputOpen: false })
  })

  test('says why it cannot start, and keeps the playhead', async () => {
    const app = await launchStudio()
    await app.phone.configureDevice({ isUnavailable: true })
    app.dispatch(seekPlayback(1000))
    app.dispatch(startPlayback())
    await waitForPlaybackEnd(app)
    expect(listMessages(app)).toEqual([expect.stringContaining('Audio is in use')])
    expect(getPlayheadMs(app)).toBe(1000)
  })
})

describe('the loop', () => {
  test('repeats its range, wherever the playhead was', async () => {
    const app = await launchWithTwoLines()
    const readOutput = await captureOutput(app)
    setLoop(app, 2500, 3500)
    await playFor(app, 2000)
    await pauseSong(app)
    expect([200, 700, 1200, 1700].map((timeMs) => listTonesAt(readOutput(), timeMs)))
      .toEqual([[BEAT_HZ], [BEAT_HZ, HIGH_HZ], [BEAT_HZ], [BEAT_HZ, HIGH_HZ]])
  })

  test('is entered when it is set behind the position being played', async () => {
    const app = await launchWithTwoLines()
    const readOutput = await captureOutput(app)
    await playFor(app, 1500)
    setLoop(app, 100, 900)
    await app.waitForState((state) => selectCue(state).positionMs === 100)
    await continueUntil(app, 2200)
    await pauseSong(app)
    expect(listTonesAt(readOutput(), 1900)).toEqual([BEAT_HZ, LOW_HZ])
  })

  test('lets playback run on once it is switched off', async () => {
    const app = await launchWithTwoLines()
    setLoop(app, 0, 1000)
    expect(listTonesAt(await playSong(app, () => app.dispatch(setIsLoopOn(false))), 3500)).toEqual([BEAT_HZ, HIGH_HZ])
  })
})

describe('a change during playback', () => {
  test.each([['beatDb', BEAT_HZ], ['vocalDb', LOW_HZ]])('of %s is heard as that gain', async (name, frequencyHz) => {
    const app = await launchStudio()
    await recordTone(app, LOW_HZ)
    const output = await playSong(app, () => changeMix(app, { [name]: -12 }))
    expect(convertGainToDb(measureToneAt(output, 1000, frequencyHz) / measureToneAt(output, 200, frequencyHz))).toBeCloseTo(-12, 1)
  })

  test('of reverb adds a tail to the voice', async () => {
    const app = await launchStudio()
    await recordTone(app, LOW_HZ)
    expect(listTonesAt(await playSong(app, () => changeMix(app, { reverb: 1 })), 2050)).toEqual([BEAT_HZ, LOW_HZ])
  })

  test('ends at the last value of a slider drag, without a click', async () => {
    const app = await launchStudio()
    const output = await playSong(app, () => [-24, 0, -24, -6].forEach((beatDb) => changeMix(app, { beatDb })))
    expect(measureToneAt(output, 1000, BEAT_HZ)).toBeCloseTo(0.125, 2)
    expect(measureMaxStep(sliceMs(output, 400, 1000))).toBeLessThan(1.2 * measureMaxStep(sliceMs(output, 100, 400)))
  })

  test.each([
    ['mute', (app, [, upperTake]) => changeTake(app, upperTake, { muted: true })],
    ['take choice', (app, [lowerTake]) => app.dispatch(activateTake(getTakeReference(lowerTake)))],
    ['nudge', (app, [, upperTake]) => changeTake(app, upperTake, { nudgeMs: -250 })],
    ['deletion', (app, [, upperTake]) => app.dispatch(deleteTake(getTakeReference(upperTake)))]
  ])('by %s uncovers the take below', async (description, applyChange) => {
    const app = await launchStudio()
    const takes = [await recordTone(app, LOW_HZ), await recordTone(app, HIGH_HZ)]
    const output = await playSong(app, () => applyChange(app, takes))
    expect([200, 1850].map((timeMs) => listTonesAt(output, timeMs))).toEqual([[BEAT_HZ, HIGH_HZ], [BEAT_HZ, LOW_HZ]])
  })
})

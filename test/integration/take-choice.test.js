// Which take is heard after recording, tapping and trimming, measured in the export.
import { setIsNextTakeLayer } from '#core/recording/index.js'
import { activateTake, activateWholeTake, getTakeReference, getTrimmedRange, trimTake } from '#core/takes/index.js'
import { measureMaxStep, sliceMs } from '#test/support/measurements.js'
import { hashFile } from '#test/support/stored-files.js'
import { getAbsolutePath, openNewSong, recordTake } from '#test/support/user-actions.js'

import { BEAT_HZ, HIGH_HZ, LOW_HZ, MIDDLE_HZ, captureOutput, exportChannels, exportVocalTones, listTonesAt, measureToneAt } from './support/listening.js'
import { changeTake, createMelody, launchStudio, recordTone } from './support/studio.js'

const VERSE = { startMs: 0, endMs: 4000 }
const LINE = { startMs: 2000, endMs: 3000 }
const AROUND_LINE_MS = [1000, 2500, 3500]

async function launchWithVerse () {
  const app = await launchStudio()
  return { app, verse: await recordTone(app, LOW_HZ, VERSE) }
}

describe('overlapping takes', () => {
  test('a verse and a hook both play', async () => {
    const { app } = await launchWithVerse()
    await recordTone(app, HIGH_HZ, { startMs: 4500, endMs: 5500 })
    expect(await exportVocalTones(app, [3800, 5000])).toEqual([[LOW_HZ], [HIGH_HZ]])
  })

  test('the newest attempt plays alone', async () => {
    const { app } = await launchWithVerse()
    await recordTone(app, HIGH_HZ, VERSE)
    expect(await exportVocalTones(app, [2000])).toEqual([[HIGH_HZ]])
  })

  test('a tapped attempt plays alone', async () => {
    const { app, verse } = await launchWithVerse()
    await recordTone(app, HIGH_HZ, VERSE)
    app.dispatch(activateTake(getTakeReference(verse)))
    expect(await exportVocalTones(app, [2000])).toEqual([[LOW_HZ]])
  })

  test('a take in which nobody sings covers nothing', async () => {
    const { app } = await launchWithVerse()
    await recordTone(app, null, VERSE)
    expect(await exportVocalTones(app, [2000])).toEqual([[LOW_HZ]])
  })
})

describe('a punch-in', () => {
  test('replaces only its line, although its pre-roll was captured', async () => {
    const { app } = await launchWithVerse()
    await recordTone(app, HIGH_HZ, LINE)
    expect(await exportVocalTones(app, AROUND_LINE_MS)).toEqual([[LOW_HZ], [HIGH_HZ], [LOW_HZ]])
  })

  test('survives a tap on another attempt at the verse', async () => {
    const { app, verse } = await launchWithVerse()
    await recordTone(app, MIDDLE_HZ, VERSE)
    await recordTone(app, HIGH_HZ, LINE)
    app.dispatch(activateTake(getTakeReference(verse)))
    expect(await exportVocalTones(app, AROUND_LINE_MS)).toEqual([[LOW_HZ], [HIGH_HZ], [LOW_HZ]])
  })

  test('gives way to "Use whole take"', async () => {
    const { app, verse } = await launchWithVerse()
    await recordTone(app, HIGH_HZ, LINE)
    app.dispatch(activateWholeTake(getTakeReference(verse)))
    expect(await exportVocalTones(app, [2500])).toEqual([[LOW_HZ]])
  })

  test('joins the verse without a click when it is trimmed inside a note', async () => {
    const { app } = await launchWithVerse()
    const line = await recordTone(app, HIGH_HZ, LINE)
    app.dispatch(trimTake({ ...getTakeReference(line), trimStartMs: line.trimStartMs + 301, trimEndMs: line.trimEndMs - 203 }))
    const [vocal] = await exportChannels(app, 'vocal')
    expect(measureMaxStep(sliceMs(vocal, 2000, 3000))).toBeLessThan(1.3 * measureMaxStep(sliceMs(vocal, 2400, 2600)))
  })
})

describe('trim', () => {
  test('of a new take lies just outside its first and last sound', async () => {
    const app = await launchStudio()
    const take = await recordTake(app, { durationMs: 3000, voice: createMelody([null, 1000], [LOW_HZ, 1000]) })
    expect(getTrimmedRange(take)).toEqual({ startMs: expect.closeTo(920, -2), endMs: expect.closeTo(2200, -2) })
  })

  test('of a new take keeps a syllable that is sung before the record point', async () => {
    const app = await launchStudio()
    await recordTake(app, { positionMs: 3000, voiceStartMs: -400, voice: createMelody([LOW_HZ, 1000]) })
    expect(await exportVocalTones(app, [2400, 2650])).toEqual([[], [LOW_HZ]])
  })

  test('lets the take below show through', async () => {
    const { app } = await launchWithVerse()
    const upperTake = await recordTone(app, HIGH_HZ, VERSE)
    app.dispatch(trimTake({ ...getTakeReference(upperTake), trimStartMs: LINE.startMs, trimEndMs: LINE.endMs }))
    expect(await exportVocalTones(app, AROUND_LINE_MS)).toEqual([[LOW_HZ], [HIGH_HZ], [LOW_HZ]])
  })

  test('leaves the raw file unchanged', async () => {
    const { app, verse } = await launchWithVerse()
    const rawChecksum = hashFile(getAbsolutePath(app, verse.rawPath))
    app.dispatch(trimTake({ ...getTakeReference(verse), trimStartMs: 500, trimEndMs: 1500 }))
    await exportChannels(app)
    expect(hashFile(getAbsolutePath(app, verse.rawPath))).toBe(rawChecksum)
  })
})

describe('a layer', () => {
  test('that is recorded with the switch on plays with the lead', async () => {
    const { app } = await launchWithVerse()
    app.dispatch(setIsNextTakeLayer(true))
    await recordTone(app, HIGH_HZ, LINE)
    expect(await exportVocalTones(app, [2500])).toEqual([[LOW_HZ, HIGH_HZ]])
  })

  test('is sung over the lead', async () => {
    const { app } = await launchWithVerse()
    const readOutput = await captureOutput(app)
    app.dispatch(setIsNextTakeLayer(true))
    await recordTone(app, HIGH_HZ, LINE)
    expect(listTonesAt(readOutput(), 2500)).toEqual([BEAT_HZ, LOW_HZ])
  })

  test('can be made of any take afterwards', async () => {
    const { app, verse } = await launchWithVerse()
    await recordTone(app, HIGH_HZ, VERSE)
    changeTake(app, verse, { isLayer: true })
    expect(await exportVocalTones(app, [2500])).toEqual([[LOW_HZ, HIGH_HZ]])
  })

  test('has its own pan', async () => {
    const { app } = await launchWithVerse()
    changeTake(app, await recordTone(app, HIGH_HZ, LINE), { isLayer: true, pan: 1 })
    const channels = await exportChannels(app)
    expect(channels.map((samples) => listTonesAt(samples, 2500))).toEqual([[BEAT_HZ, LOW_HZ], [BEAT_HZ, LOW_HZ, HIGH_HZ]])
  })

  test('has its own level', async () => {
    const { app } = await launchWithVerse()
    changeTake(app, await recordTone(app, HIGH_HZ, LINE), { isLayer: true, gainDb: -20 })
    const [samples] = await exportChannels(app)
    expect(measureToneAt(samples, 2500, HIGH_HZ) / measureToneAt(samples, 2500, LOW_HZ)).toBeCloseTo(0.1, 2)
  })

  test('is not the default in the next song', async () => {
    const app = await launchStudio()
    app.dispatch(setIsNextTakeLayer(true))
    await openNewSong(app)
    expect((await recordTake(app)).isLayer).toBe(false)
  })
})

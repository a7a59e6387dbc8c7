import { existsSync } from 'node:fs'

import { setIsRawHeard } from '#core/playback/index.js'
import { selectOpenSongId } from '#core/songs/index.js'
import { getTakeReference } from '#core/takes/index.js'
import { applyTune, applyTuneToAllTakes, retryFailedRenders, selectLastRenderError, selectRenderProgress } from '#core/tuning/index.js'
import { getAbsolutePath, getCurrentTake, tuneTake, waitUntilIdle } from '#test/support/user-actions.js'
import { waitUntil } from '#test/support/wait-until.js'

import { exportChannels, playSong } from './support/listening.js'
import { HARD_TUNE, RAW_CENTS, SHARP_HZ, TUNED_CENTS, exportPitchCents, launchWithSharpTake, measurePitchAt } from './support/sharp-take.js'
import { recordTone } from './support/studio.js'

const SECOND_LINE = { startMs: 2500, endMs: 3500 }

async function tuneOnFullDisk (app, take, settings) {
  await app.phone.configureDevice({ writableByteCount: 0 })
  const failedTake = await tuneTake(app, take, settings)
  await app.phone.configureDevice({ writableByteCount: -1 })
  return failedTake
}

test('a new take gets its grey line without Apply, and plays raw', async () => {
  const { app, take } = await launchWithSharpTake()
  const { detectedCents, tunedCents } = await app.services.audioEngine.readPitchCurve(getAbsolutePath(app, take.tune.pitchCurvePath))
  expect([Math.round(detectedCents[100]), tunedCents[100]]).toEqual([RAW_CENTS, 0])
  expect(await exportPitchCents(app)).toBe(RAW_CENTS)
})

describe('Apply', () => {
  test.each([
    [{}, TUNED_CENTS],
    [{ strength: 50 }, 6915],
    [{ key: 10, scale: 'minorPentatonic' }, 7000]
  ])('with %j is heard at %d cents', async (settings, expectedCents) => {
    const { app, take } = await launchWithSharpTake()
    await tuneTake(app, take, { ...HARD_TUNE, ...settings })
    expect(await exportPitchCents(app)).toBe(expectedCents)
  })

  test('reports progress while it renders, and none afterwards', async () => {
    const { app, take } = await launchWithSharpTake()
    const progressValues = []
    app.store.subscribe(() => progressValues.push(app.select(selectRenderProgress)))
    await tuneTake(app, take)
    expect(Math.max(...progressValues)).toBeGreaterThan(0)
    expect(progressValues.at(-1)).toBe(0)
  })

  test('during a render replaces that render', async () => {
    const { app, take } = await launchWithSharpTake()
    app.dispatch(applyTune({ ...getTakeReference(take), settings: HARD_TUNE }))
    await tuneTake(app, take, { ...HARD_TUNE, strength: 50 })
    expect(await exportPitchCents(app)).toBe(6915)
  })

  test('starts from the raw take each time', async () => {
    const { app, take } = await launchWithSharpTake()
    await tuneTake(app, take, HARD_TUNE)
    await tuneTake(app, take, { strength: 0 })
    expect(await exportPitchCents(app)).toBe(RAW_CENTS)
  })

  test('writes a new file and removes the previous one', async () => {
    const { app, take } = await launchWithSharpTake()
    const hasTunedFile = ({ tune }) => existsSync(getAbsolutePath(app, tune.tunedPath))
    const firstResult = await tuneTake(app, take)
    const secondResult = await tuneTake(app, take, HARD_TUNE)
    await waitUntil(() => !hasTunedFile(firstResult))
    expect(hasTunedFile(secondResult)).toBe(true)
  })

  test('is heard in the running playback', async () => {
    const { app, take } = await launchWithSharpTake()
    const output = await playSong(app, () => tuneTake(app, take, HARD_TUNE))
    expect([200, 1200].map((timeMs) => measurePitchAt(output, timeMs))).toEqual([RAW_CENTS, TUNED_CENTS])
  })

  test('leaves the other existing takes raw', async () => {
    const { app } = await launchWithSharpTake()
    await tuneTake(app, await recordTone(app, SHARP_HZ, SECOND_LINE), HARD_TUNE)
    expect(await exportPitchCents(app)).toBe(RAW_CENTS)
  })

  test('also tunes each take that is recorded afterwards', async () => {
    const { app, take } = await launchWithSharpTake()
    await tuneTake(app, take, HARD_TUNE)
    await recordTone(app, SHARP_HZ, SECOND_LINE)
    expect(measurePitchAt((await exportChannels(app))[0], 3000)).toBe(TUNED_CENTS)
  })

  test('to all takes tunes every take', async () => {
    const { app, take } = await launchWithSharpTake()
    await recordTone(app, SHARP_HZ, SECOND_LINE)
    app.dispatch(applyTuneToAllTakes({ songId: take.songId, settings: HARD_TUNE }))
    await waitUntilIdle(app)
    const [samples] = await exportChannels(app)
    expect([1000, 3000].map((timeMs) => measurePitchAt(samples, timeMs))).toEqual([TUNED_CENTS, TUNED_CENTS])
  })
})

describe('a failed render', () => {
  test('sets renderState to failed and gives the reason', async () => {
    const { app, take } = await launchWithSharpTake()
    expect((await tuneOnFullDisk(app, take)).tune).toMatchObject({ renderState: 'failed', tunedPath: null })
    expect(app.select(selectLastRenderError).title).toBe('Not enough space')
  })

  test('leaves the previous tuned file in use', async () => {
    const { app, take } = await launchWithSharpTake()
    await tuneTake(app, take, HARD_TUNE)
    await tuneOnFullDisk(app, take, { strength: 50 })
    expect(await exportPitchCents(app)).toBe(TUNED_CENTS)
  })

  test('is repeated with the same settings by Retry', async () => {
    const { app, take } = await launchWithSharpTake()
    await tuneOnFullDisk(app, take, HARD_TUNE)
    app.dispatch(retryFailedRenders({ songId: app.select(selectOpenSongId) }))
    await waitUntilIdle(app)
    expect(getCurrentTake(app, take).tune.renderState).toBe('ready')
    expect(await exportPitchCents(app)).toBe(TUNED_CENTS)
  })
})

describe('the Raw/Tuned comparison', () => {
  test('switches the running playback', async () => {
    const { app, take } = await launchWithSharpTake()
    await tuneTake(app, take, HARD_TUNE)
    const output = await playSong(app, () => app.dispatch(setIsRawHeard(true)))
    expect([200, 1200].map((timeMs) => measurePitchAt(output, timeMs))).toEqual([TUNED_CENTS, RAW_CENTS])
  })

  test.each(['mix', 'vocal'])('never changes a %s export', async (content) => {
    const { app, take } = await launchWithSharpTake()
    await tuneTake(app, take, HARD_TUNE)
    app.dispatch(setIsRawHeard(true))
    expect(await exportPitchCents(app, content)).toBe(TUNED_CENTS)
  })
})

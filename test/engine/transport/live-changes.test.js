import { measureMaxDifference, measureMaxStep, sliceMs } from '#test/support/measurements.js'
import { createSilence, createSine } from '#test/support/signals.js'
import { createTestEngine } from '#test/support/test-engine.js'
import { advanceClock } from '#test/support/virtual-device.js'

import { SAMPLE_RATE, createBeatGraph, readSamples, startPlayback } from './transport-support.js'

const CHANGE_TIME_MS = 500
const MAX_CHANGE_DELAY_MS = 200
// An instant change in these tests is a step of at least 0.4.
const MAX_SMOOTH_STEP = 0.01

// Plays a beat that is 0.5 for its first second and then falls smoothly to −0.5, up to the time of the change.
async function startLevelPlayback (options) {
  const samples = createSilence({ durationMs: 3000 }).map((_, index) => Math.min(0.5, Math.max(-0.5, 1.5 - index / SAMPLE_RATE)))
  const graph = createBeatGraph(samples)
  const playback = await startPlayback(graph, { options })
  await advanceClock(playback.audioEngine, CHANGE_TIME_MS)
  return { ...playback, graph }
}

async function readOutputDuringChange ({ runToEnd, outputCapturePath }) {
  await runToEnd()
  return sliceMs(readSamples(outputCapturePath), CHANGE_TIME_MS - 10, CHANGE_TIME_MS + MAX_CHANGE_DELAY_MS)
}

describe.each([
  ['updateMix', 0.05, ({ audioEngine, graph }) => audioEngine.updateMix({ ...graph, beat: { ...graph.beat, gainDb: -20 } })],
  ['seekPlayback', -0.5, ({ audioEngine }) => audioEngine.seekPlayback(2500)]
])('%s', (_, expectedLevel, applyChange) => {
  test(`is heard within ${MAX_CHANGE_DELAY_MS} ms`, async () => {
    const playback = await startLevelPlayback()
    await applyChange(playback)
    expect((await readOutputDuringChange(playback)).at(-1)).toBeCloseTo(expectedLevel, 4)
  })

  test('makes no click', async () => {
    const playback = await startLevelPlayback()
    await applyChange(playback)
    expect(measureMaxStep(await readOutputDuringChange(playback))).toBeLessThan(MAX_SMOOTH_STEP)
  })

  test('does nothing while paused', async () => {
    const audioEngine = createTestEngine()
    await applyChange({ audioEngine, graph: createBeatGraph(createSine({ durationMs: 100 })) })
    expect(await audioEngine.getVirtualDeviceStatus()).toMatchObject({ isOutputOpen: false })
  })
})

test('updateMix with an equal graph changes no sample', async () => {
  const { audioEngine, graph, runToEnd, outputCapturePath } = await startLevelPlayback()
  await audioEngine.updateMix(graph, { loop: null })
  await runToEnd()
  expect(measureMaxDifference(sliceMs(readSamples(outputCapturePath), 0, 3000), readSamples(graph.beat.path))).toBe(0)
})

test('updateMix moves the end of the mix', async () => {
  const { audioEngine, runToEnd } = await startLevelPlayback()
  await audioEngine.updateMix(createBeatGraph(createSine({ durationMs: 1000 })))
  expect(await runToEnd()).toEqual({ positionMs: 1000, reason: 'ended' })
})

const LOOP = { startMs: 200, endMs: 900 }

test.each([
  ['sets a loop', null, { loop: LOOP }, 300],
  ['removes the loop', LOOP, { loop: null }, 1000],
  ['keeps the loop when it has no options', LOOP, undefined, 300]
])('updateMix %s', async (_, initialLoop, options, expectedPositionMs) => {
  const { audioEngine, graph } = await startLevelPlayback({ loop: initialLoop })
  await audioEngine.updateMix(graph, options)
  await advanceClock(audioEngine, 1000)
  expect(await audioEngine.pausePlayback()).toEqual({ positionMs: expectedPositionMs })
})

test('updateMix rejects another sample rate, and playback continues', async () => {
  const { audioEngine, runToEnd } = await startLevelPlayback()
  await expect(audioEngine.updateMix({ sampleRate: 48000 })).rejects.toMatchObject({ code: 'INVALID_ARGUMENT' })
  expect(await runToEnd()).toEqual({ positionMs: 3000, reason: 'ended' })
})

test('the position is the target of a seek that has not yet been heard', async () => {
  const { audioEngine } = await startLevelPlayback()
  await audioEngine.seekPlayback(2500)
  await advanceClock(audioEngine, CHANGE_TIME_MS + 10)
  expect(await audioEngine.pausePlayback()).toEqual({ positionMs: 2500 })
})

test('a seek just before the end of the mix keeps playback running', async () => {
  const { audioEngine } = await startLevelPlayback({ startMs: 2490 })
  await audioEngine.seekPlayback(0)
  await advanceClock(audioEngine, CHANGE_TIME_MS + 1000)
  const { positionMs } = await audioEngine.pausePlayback()
  expect(Math.abs(positionMs - 1000)).toBeLessThan(MAX_CHANGE_DELAY_MS)
})

test('mixPlay replaces a running playback without a playbackEnd event', async () => {
  const { audioEngine, runToEnd } = await startLevelPlayback()
  await audioEngine.mixPlay(createBeatGraph(createSine({ durationMs: 700 })))
  expect(await runToEnd()).toEqual({ positionMs: 700, reason: 'ended' })
})

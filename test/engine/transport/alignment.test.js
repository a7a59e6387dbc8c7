import { findPeakIndex, measureMaxDifference, measurePeak, sliceMs } from '#test/support/measurements.js'
import { createNoise } from '#test/support/signals.js'
import { NO_CLOCK_LIMIT, PHONE_LIKE_SETTINGS, advanceClock } from '#test/support/virtual-device.js'
import { writeWav } from '#test/support/wav-file.js'

import { SAMPLE_RATE, createBeatGraph, createImpulse, readSamples, startTake, waitForRecordedMs } from './transport-support.js'

const IMPULSE_MS = 1000
// Leaves the recorder time to notice a fault and correct it before the impulse.
const EARLY_START_MS = -9000
const CLOCK_STEP_MS = 1000

// Records a beat with one impulse from the output, starting at the song position startMs.
async function startLoopbackTake (settings, { startMs = 0, playFromMs } = {}) {
  const graph = createBeatGraph(createImpulse({ durationMs: 1100, impulseMs: IMPULSE_MS }))
  const take = await startTake({
    settings: { loopbackGain: 1, outputCapturePath: '', clockLimitMs: NO_CLOCK_LIMIT, ...settings },
    options: { graph, startMs, playFromMs, maxDurationMs: IMPULSE_MS + 400 - startMs }
  })
  return { ...take, startMs }
}

// Unlike a real clock, the fast virtual one can run many seconds ahead of the recorder and its corrections.
async function advanceClockInSteps (take, endMs) {
  for (let clockMs = CLOCK_STEP_MS; clockMs <= endMs; clockMs += CLOCK_STEP_MS) {
    await take.audioEngine.configureVirtualDevice({ clockLimitMs: clockMs })
    await waitForRecordedMs(take, clockMs - CLOCK_STEP_MS)
  }
}

async function measureLatenessMs ({ runToEnd, path, startMs }) {
  await runToEnd()
  return startMs + findPeakIndex(readSamples(path)) * 1000 / SAMPLE_RATE - IMPULSE_MS
}

describe.each([44100, 48000])('a 44.1 kHz beat on %i Hz hardware', (hardwareSampleRate) => {
  test.each([[0, 0], [30, 10], [230, 20]])('is recorded within 1 ms at %i ms of output and %i ms of input latency', async (outputLatencyMs, inputLatencyMs) => {
    const take = await startLoopbackTake({ hardwareSampleRate, outputLatencyMs, inputLatencyMs })
    expect(Math.abs(await measureLatenessMs(take))).toBeLessThan(1)
  })
})

test.each([
  ['the output starts 700 ms after the input', { outputStartDelayMs: 700 }],
  ['the input starts 300 ms after the output', { inputStartDelayMs: 300 }],
  ['callbacks have 4096 frames', { framesPerCallback: 4096, outputLatencyMs: 100 }],
  ['rates, sizes and timestamps are as irregular as on a phone', PHONE_LIKE_SETTINGS]
])('aligns within 1 ms when %s', async (_, settings) => {
  expect(Math.abs(await measureLatenessMs(await startLoopbackTake(settings)))).toBeLessThan(1)
})

test('starts the file at startMs when playback starts earlier', async () => {
  const take = await startLoopbackTake({ outputLatencyMs: 40 }, { playFromMs: -1200, startMs: 800 })
  expect(await measureLatenessMs(take)).toBe(0)
})

test('leaves unreported latency in the take, for calibration to remove', async () => {
  const take = await startLoopbackTake({ outputLatencyMs: 40, unreportedLatencyMs: 60 })
  expect(await measureLatenessMs(take)).toBe(60)
})

test('records with no latency correction when timestamps never arrive', async () => {
  const take = await startLoopbackTake({ outputLatencyMs: 40, timestampDelayMs: 3600000 })
  expect(await measureLatenessMs(take)).toBe(40)
})

test('regains the beat when the first timestamps arrive after 2 s', async () => {
  const take = await startLoopbackTake({ outputLatencyMs: 40, timestampDelayMs: 2000 }, { startMs: EARLY_START_MS })
  expect(Math.abs(await measureLatenessMs(take))).toBeLessThan(1)
})

test.each([
  [['outputGap'], 80],
  [['inputGap'], 80],
  [['inputGap'], 5],
  [['outputGap', 'inputGap'], 300]
])('stays on the beat after %j of %i ms', async (types, durationMs) => {
  const take = await startLoopbackTake({ clockLimitMs: 500 }, { startMs: EARLY_START_MS })
  await advanceClock(take.audioEngine, 500)
  await waitForRecordedMs(take, 500)
  for (const type of types) await take.audioEngine.injectDeviceFault({ type, durationMs })
  await advanceClockInSteps(take, -EARLY_START_MS)
  expect(Math.abs(await measureLatenessMs(take))).toBeLessThan(1)
})

test.each([-250, 250])('stays within 4 ms over 30 s when the input clock is %i ppm off', async (inputClockErrorPpm) => {
  const take = await startLoopbackTake({ inputClockErrorPpm, framesPerCallback: 1024, clockLimitMs: CLOCK_STEP_MS }, { startMs: -30000 })
  await advanceClockInSteps(take, 30000)
  expect(Math.abs(await measureLatenessMs(take))).toBeLessThan(4)
})

describe('with noise at the microphone', () => {
  async function startNoiseTake (settings) {
    const microphonePath = writeWav([createNoise({ durationMs: 5000 })])
    const take = await startTake({ settings: { microphonePath, ...settings }, options: { maxDurationMs: 4000 } })
    return { ...take, microphoneSamples: readSamples(microphonePath) }
  }

  test('replaces exactly the lost input with silence', async () => {
    const { audioEngine, runToEnd, path, microphoneSamples } = await startNoiseTake()
    await advanceClock(audioEngine, 1000)
    await audioEngine.injectDeviceFault({ type: 'inputGap', durationMs: 120 })
    await runToEnd()
    sliceMs(microphoneSamples, 1000, 1120).fill(0)
    expect(measureMaxDifference(readSamples(path), sliceMs(microphoneSamples, 0, 4000))).toBe(0)
  })

  test('finds a gap among jittery timestamps', async () => {
    const { audioEngine, runToEnd, path } = await startNoiseTake({ timestampJitterMs: 3 })
    await advanceClock(audioEngine, 1000)
    await audioEngine.injectDeviceFault({ type: 'inputGap', durationMs: 50 })
    await runToEnd()
    const peaks = [[997, 998], [1002, 1048], [1052, 1053]].map((rangeMs) => measurePeak(sliceMs(readSamples(path), ...rangeMs)))
    expect(peaks.map((peak) => peak > 0)).toEqual([true, false, true])
  })

  test.each([128, 1024])('inserts no silence for 25 ms of jitter at %i frames a callback', async (framesPerCallback) => {
    const { runToEnd, path, microphoneSamples } = await startNoiseTake({ timestampJitterMs: 25, framesPerCallback })
    await runToEnd()
    const takeBytes = Buffer.from(sliceMs(readSamples(path), 100, 4000).slice().buffer)
    expect(Buffer.from(microphoneSamples.buffer).includes(takeBytes)).toBe(true)
  })
})

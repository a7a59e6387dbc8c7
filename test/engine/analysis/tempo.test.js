import { createTemporaryPath } from '#test/support/cleanup.js'
import { sliceMs } from '#test/support/measurements.js'
import { concatenateSignals, createNoise, createSilence, createSine } from '#test/support/signals.js'
import { createTestEngine } from '#test/support/test-engine.js'
import { writeWav } from '#test/support/wav-file.js'

import { DRUM_PATTERNS, createDrumBeat } from './generated-music.js'

const MAX_BEAT_ERROR_MS = 15

const analyzeSamples = (samples, sampleRate) => createTestEngine().analyzeBeat(writeWav([samples], { sampleRate }))

// Compares beat i with the true beat i, so a missing or an extra beat is a large error.
function measureMaxBeatErrorMs (beatTimesMs, { bpm, firstBeatMs = 0, durationMs = 12000 }) {
  const periodMs = 60000 / bpm
  const beatCount = Math.floor((durationMs - firstBeatMs) / periodMs)
  return Math.max(...Array.from({ length: beatCount }, (_, index) => Math.abs(beatTimesMs[index] - firstBeatMs - index * periodMs)))
}

describe.each([
  ['boomBap', 87, 44100, 0],
  ['boomBap', 96.5, 48000, 310],
  ['house', 124, 44100, 130],
  ['trap', 140, 48000, 0]
])('%s at %f BPM and %i Hz', (patternName, bpm, sampleRate, firstBeatMs) => {
  const beat = { pattern: DRUM_PATTERNS[patternName], bpm, sampleRate, firstBeatMs }

  test('has its tempo found to within 0.2 BPM', async () => {
    const analysis = await analyzeSamples(createDrumBeat(beat), sampleRate)
    expect(Math.abs(analysis.bpm - bpm)).toBeLessThan(0.2)
  })

  test(`has every beat found, from ${firstBeatMs} ms on`, async () => {
    const { beatTimesMs } = await analyzeSamples(createDrumBeat(beat), sampleRate)
    expect(measureMaxBeatErrorMs(beatTimesMs, beat)).toBeLessThan(MAX_BEAT_ERROR_MS)
  })
})

test('puts the beats on the kick when the file starts with an off-beat hi-hat', async () => {
  const samples = sliceMs(createDrumBeat({ bpm: 100, durationMs: 12300 }), 300, 12300)
  const { beatTimesMs } = await analyzeSamples(samples)
  expect(measureMaxBeatErrorMs(beatTimesMs, { bpm: 100, firstBeatMs: 300 })).toBeLessThan(MAX_BEAT_ERROR_MS)
})

test.each([['intro', 0, 3900], ['break', 3900, 7900]])('continues the beats through a silent %s', async (_, startMs, endMs) => {
  const samples = createDrumBeat({ bpm: 120 })
  sliceMs(samples, startMs, endMs).fill(0)
  const { beatTimesMs } = await analyzeSamples(samples)
  expect(measureMaxBeatErrorMs(beatTimesMs, { bpm: 120 })).toBeLessThan(MAX_BEAT_ERROR_MS)
})

test('follows an edit that shifts the beats', async () => {
  const { beatTimesMs } = await analyzeSamples(concatenateSignals(createDrumBeat({ bpm: 120, durationMs: 11850 }), createDrumBeat({ bpm: 120 })))
  const timesAfterEditMs = beatTimesMs.map((timeMs) => timeMs - 11850).filter((timeMs) => timeMs > 250)
  expect(measureMaxBeatErrorMs(timesAfterEditMs, { bpm: 120, firstBeatMs: 500 })).toBeLessThan(MAX_BEAT_ERROR_MS)
})

test('does not drift over 15 minutes', async () => {
  const beat = { bpm: 93.217, pattern: DRUM_PATTERNS.boomBap, durationMs: 900000, sampleRate: 11025 }
  const { beatTimesMs } = await analyzeSamples(createDrumBeat(beat), beat.sampleRate)
  expect(measureMaxBeatErrorMs(beatTimesMs, beat)).toBeLessThan(MAX_BEAT_ERROR_MS)
})

test('finds the tempo of the two-bar demo beat', async () => {
  const audioEngine = createTestEngine()
  const beatPath = createTemporaryPath('beat.wav')
  const demo = await audioEngine.generateDemo({ beatPath, takePath: createTemporaryPath('take.wav') })
  expect((await audioEngine.analyzeBeat(beatPath)).bpm).toBeCloseTo(demo.bpm, 0)
})

test.each([
  ['silence', createSilence, 10000],
  ['noise', createNoise, 10000],
  ['a held tone', createSine, 10000],
  ['a file of 5 ms', createSine, 5]
])('finds no pulse in %s', async (_, createSignal, durationMs) => {
  expect(await analyzeSamples(createSignal({ durationMs }))).toMatchObject({ bpm: null, beatTimesMs: [] })
})

test('gives the same analysis for any thread count', async () => {
  const path = writeWav([createDrumBeat({ bpm: 100, durationMs: 20000 })])
  const [first, second] = await Promise.all([1, 3].map((threadCount) => createTestEngine({ threadCount }).analyzeBeat(path)))
  expect(first).toEqual(second)
})

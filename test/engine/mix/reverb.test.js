import { createSungPhrase } from '#dev/audio/sung-phrase.js'
import { convertGainToDb, measureMaxDifference, measurePeak, measureRms, measureToneAmplitude, sliceMs } from '#test/support/measurements.js'
import { createNoise } from '#test/support/signals.js'

import { SAMPLE_RATE, createBeatGraph, createImpulse, readSamples } from '../transport/transport-support.js'
import { INT16_STEP, createSegment, createVocalGraph, renderGraph } from './mix-support.js'

async function renderReverberation (samples, reverb = 1) {
  const channels = await renderGraph(createVocalGraph([createSegment(samples)], { reverb }))
  return channels.map((channel) => channel.map((sample, index) => sample - (samples[index] ?? 0)))
}

const renderImpulseResponse = (reverb) => renderReverberation(createImpulse({ durationMs: 20, impulseMs: 10 }), reverb)

test('leaves the beat dry', async () => {
  const graph = { ...createBeatGraph(createNoise({ durationMs: 300 })), ...createVocalGraph([], { reverb: 1 }) }
  const [left] = await renderGraph(graph)
  expect(measureMaxDifference(left, readSamples(graph.beat.path))).toBe(0)
})

test('is proportional to the amount', async () => {
  const [[full], [half]] = await Promise.all([1, 0.5].map(renderImpulseResponse))
  expect(measureRms(half) / measureRms(full)).toBeCloseTo(0.5, 2)
})

test('is slightly quieter than the voice at its maximum', async () => {
  const voice = createSungPhrase(SAMPLE_RATE).map((sample) => sample / 4)
  const [left] = await renderReverberation(voice)
  const levelDb = convertGainToDb(measureRms(left.subarray(0, voice.length)) / measureRms(voice))
  expect(levelDb).toBeGreaterThan(-6)
  expect(levelDb).toBeLessThan(0)
})

test('has decayed to the 16-bit noise floor at the end of its tail', async () => {
  const [left] = await renderReverberation(createNoise({ durationMs: 500 }))
  expect(measurePeak(sliceMs(left, 2400, 2500))).toBeLessThanOrEqual(INT16_STEP)
})

test('decays evenly, by about 4 dB in each 100 ms', async () => {
  const [left] = await renderImpulseResponse()
  const measureLevelDb = (startMs) => convertGainToDb(measureRms(sliceMs(left, startMs, startMs + 100)))
  const decaysDb = [100, 200, 300, 400, 500, 600].map((startMs) => measureLevelDb(startMs) - measureLevelDb(startMs + 100))
  expect(Math.min(...decaysDb)).toBeGreaterThan(3.5)
  expect(Math.max(...decaysDb)).toBeLessThan(5.5)
})

test('has no separate echoes', async () => {
  const tail = sliceMs((await renderImpulseResponse())[0], 100, 200)
  // The crest factor of Gaussian noise of this length is about 4.
  expect(measurePeak(tail) / measureRms(tail)).toBeLessThan(6)
})

test('has no ringing frequency', async () => {
  const tail = sliceMs((await renderImpulseResponse())[0], 500, 600)
  const amplitudes = Float32Array.from({ length: 200 }, (_, index) => measureToneAmplitude(tail, 400 + 10 * index))
  // The highest of 200 bins of noise is about 2.4 times their root mean square.
  expect(measurePeak(amplitudes) / measureRms(amplitudes)).toBeLessThan(3.5)
})

test('is uncorrelated between the channels', async () => {
  const [left, right] = await renderImpulseResponse()
  const midRms = measureRms(left.map((sample, index) => sample + right[index]))
  const sideRms = measureRms(left.map((sample, index) => sample - right[index]))
  expect(Math.abs(convertGainToDb(sideRms / midRms))).toBeLessThan(1)
})
